"""Notifies every ASGI process, through Redis, that a public response has changed."""

import logging

import redis
from django.conf import settings

logger = logging.getLogger(__name__)

REDIS_TIMEOUT_SECONDS = 1


def get_channel_name() -> str:
    return f"{settings.REDIS_KEY_PREFIX}changes"


def connect_to_redis() -> redis.Redis:
    return redis.Redis.from_url(
        settings.REDIS_URL,
        socket_connect_timeout=REDIS_TIMEOUT_SECONDS,
        socket_timeout=REDIS_TIMEOUT_SECONDS,
    )


def publish_change() -> None:
    """Call after the commit. If the message is lost, readers see the change seconds later."""
    try:
        with connect_to_redis() as client:
            client.publish(get_channel_name(), "")
    except redis.RedisError as error:
        logger.warning("Publishing to channel %s failed: %s", get_channel_name(), error)
