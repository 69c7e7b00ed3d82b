import logging
from dataclasses import dataclass, field

from django.conf import settings
from django.db import DatabaseError, models
from django.utils import timezone
from redis import RedisError

from alerts.outbox import count_pending_alerts
from live.changes import connect_to_redis
from tournament.selectors.snapshot import get_tournament_state

logger = logging.getLogger(__name__)


class HealthStatus(models.TextChoices):
    OK = "OK"
    DEGRADED = "DEGRADED"
    DOWN = "DOWN"


@dataclass
class Health:
    is_redis_up: bool
    is_database_up: bool = False
    is_source_stale: bool = False
    last_poll_age_seconds: int | None = None
    outbox_backlog: int | None = None
    disabled_jobs: list[str] = field(default_factory=list)

    @property
    def status(self) -> HealthStatus:
        if not (self.is_database_up and self.is_redis_up):
            return HealthStatus.DOWN
        return HealthStatus.DEGRADED if self.is_source_stale else HealthStatus.OK


def check_health() -> Health:
    health = Health(is_redis_up=ping_redis(), disabled_jobs=list_disabled_jobs())
    try:
        state = get_tournament_state()
        health.outbox_backlog = count_pending_alerts()
    except DatabaseError as error:
        logger.warning("Health check of the database failed: %s", error)
        return health

    health.is_database_up = True
    if state.last_polled_at:
        health.last_poll_age_seconds = int((timezone.now() - state.last_polled_at).total_seconds())
        health.is_source_stale = state.source_stale_since is not None
    else:
        health.is_source_stale = bool(settings.MATCH_SOURCE_URL)
    return health


def ping_redis() -> bool:
    try:
        with connect_to_redis() as client:
            client.ping()
    except RedisError as error:
        logger.warning("Health check of Redis failed: %s", error)
        return False
    return True


def list_disabled_jobs() -> list[str]:
    setting_by_job = {
        "poll_source": settings.MATCH_SOURCE_URL,
        "send_alerts": settings.PUSH_RELAY_URL,
        "fetch_news": settings.NEWS_FEEDS,
    }
    return [job for job, setting in setting_by_job.items() if not setting]
