"""Connects the response cache and the sockets of one ASGI process to its Redis subscription."""

import asyncio
from collections.abc import Collection, Mapping

from channels.routing import ProtocolTypeRouter

from live.asgi_types import Application, Receive, Scope, Send
from live.cache import ResponseCache
from live.consumers import LiveConsumer
from live.feed import LiveFeed
from live.subscription import listen_for_changes


def create_application(
    http_application: Application, cached_routes: Mapping[str, Collection[str]]
) -> Application:
    cache = ResponseCache(http_application, cached_routes)
    feed = LiveFeed(on_unannounced_change=cache.invalidate)

    def handle_change() -> None:
        # The cache goes first: a phone that the socket notifies refetches over HTTP at once.
        cache.invalidate()
        feed.request_refresh()

    async def handle_lifespan(scope: Scope, receive: Receive, send: Send) -> None:
        await receive()
        async with asyncio.TaskGroup() as task_group:
            tasks = [
                task_group.create_task(listen_for_changes(handle_change)),
                task_group.create_task(feed.refresh_forever()),
            ]
            await send({"type": "lifespan.startup.complete"})
            await receive()
            for task in tasks:
                task.cancel()
        await send({"type": "lifespan.shutdown.complete"})

    return ProtocolTypeRouter(
        {"http": cache, "websocket": LiveConsumer.as_asgi(feed=feed), "lifespan": handle_lifespan}
    )
