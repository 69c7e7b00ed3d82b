from datetime import datetime, timedelta

from django.conf import settings

from ingestion.schedule import FULL_PASS_INTERVAL
from ingestion.services.changes import ChangeLevel
from tournament.models import TournamentState

# How long after a missed poll fans are told that the data may be out of date.
STALE_AFTER = timedelta(seconds=30)


def mark_source_fresh(state: TournamentState, now: datetime, *, is_live: bool) -> ChangeLevel:
    was_stale = state.source_stale_since is not None
    live_interval = timedelta(seconds=settings.SOURCE_POLL_INTERVAL_SECONDS)
    interval = live_interval if is_live else max(live_interval, FULL_PASS_INTERVAL)
    state.last_polled_at = now
    state.source_fresh_until = now + interval + STALE_AFTER
    state.save(update_fields=["last_polled_at", "source_fresh_until"])
    return ChangeLevel.RESPONSE if was_stale else ChangeLevel.NONE
