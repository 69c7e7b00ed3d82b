import asyncio
import logging
from collections.abc import Callable

from django.conf import settings
from redis import RedisError
from redis.asyncio import Redis

from live.changes import REDIS_TIMEOUT_SECONDS, get_channel_name

logger = logging.getLogger(__name__)

RECONNECT_DELAY_SECONDS = 1


def create_client() -> Redis:
    # A subscription is idle for hours, so TCP keepalive and not a timeout detects a dead peer.
    return Redis.from_url(
        settings.REDIS_URL,
        socket_connect_timeout=REDIS_TIMEOUT_SECONDS,
        socket_keepalive=True,
        socket_timeout=None,
    )


async def listen_for_changes(on_change: Callable[[], None]) -> None:
    """Hold this process's one Redis subscription, and restore it whenever it is lost."""
    while True:
        try:
            async with create_client() as client, client.pubsub() as subscription:
                await subscription.subscribe(get_channel_name())
                # The subscribe confirmation counts as a change: it covers any missed message.
                async for _ in subscription.listen():
                    on_change()
        except RedisError as error:
            logger.warning("Subscription to channel %s failed: %s", get_channel_name(), error)
        await asyncio.sleep(RECONNECT_DELAY_SECONDS)
