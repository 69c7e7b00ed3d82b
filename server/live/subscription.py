import asyncio
import logging
from collections.abc import Callable

from django.conf import settings
from redis import RedisError
from redis.asyncio import Redis

from live.changes import get_channel_name

logger = logging.getLogger(__name__)

RECONNECT_DELAY_SECONDS = 1


async def listen_for_changes(on_change: Callable[[], None]) -> None:
    """Hold this process's one Redis subscription, and restore it whenever it is lost."""
    while True:
        try:
            async with (
                Redis.from_url(settings.REDIS_URL, socket_keepalive=True) as client,
                client.pubsub() as subscription,
            ):
                await subscription.subscribe(get_channel_name())
                # The subscribe confirmation counts as a change: it covers any missed message.
                async for _ in subscription.listen():
                    on_change()
        except RedisError as error:
            logger.warning("Subscription to channel %s failed: %s", get_channel_name(), error)
        await asyncio.sleep(RECONNECT_DELAY_SECONDS)
