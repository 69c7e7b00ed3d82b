from datetime import datetime

from django.db import models
from django.db.models import Q
from django.utils import timezone


class TournamentState(models.Model):
    """The single row that versions the tournament and that every writer locks first."""

    SINGLETON_ID = 1

    id = models.PositiveSmallIntegerField(primary_key=True, default=SINGLETON_ID)
    version = models.PositiveBigIntegerField(default=0)
    last_polled_at = models.DateTimeField(null=True)
    # A deadline and not a flag, so that a stopped poller also makes the source stale.
    source_fresh_until = models.DateTimeField(null=True)

    class Meta:
        constraints = [models.CheckConstraint(name="tournament_state_singleton", condition=Q(id=1))]

    @property
    def source_stale_since(self) -> datetime | None:
        if self.source_fresh_until and timezone.now() > self.source_fresh_until:
            return self.last_polled_at
        return None
