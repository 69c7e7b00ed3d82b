import logging
import reprlib

logger = logging.getLogger(__name__)


def log_invalid_field(location: str, field_name: str, value: object, reason: str) -> None:
    """Write the one log line for a record that is skipped. Long values are truncated."""
    logger.warning("Skipped %s: %s is %s. %s", location, field_name, reprlib.repr(value), reason)
