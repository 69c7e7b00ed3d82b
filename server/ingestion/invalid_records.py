import logging
import reprlib
from functools import lru_cache

from django.utils import timezone

logger = logging.getLogger(__name__)

REPEAT_INTERVAL_SECONDS = 60 * 60


def log_invalid_field(location: str, field_name: str, value: object, reason: str) -> None:
    """Log a skipped record. Every poll meets it again, so a process repeats the line hourly."""
    message = f"Skipped {location}: {field_name} is {reprlib.repr(value)}. {reason}"
    log_once(message, int(timezone.now().timestamp()) // REPEAT_INTERVAL_SECONDS)


@lru_cache(maxsize=4096)
def log_once(message: str, interval_index: int) -> None:
    """`interval_index` is only a part of the cache key."""
    logger.warning("%s", message)
