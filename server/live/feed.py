"""The current live document of this process, shared by all of its sockets."""

import asyncio
import logging
from collections.abc import Callable
from contextlib import closing, suppress

from django.db import connection
from rest_framework.renderers import JSONRenderer

from live.selectors import get_live
from live.serializers import LiveSerializer

logger = logging.getLogger(__name__)

# No message announces that the source went stale, and Redis can lose one.
RECHECK_INTERVAL_SECONDS = 5


class LiveFeed:
    def __init__(self, on_unannounced_change: Callable[[], None]) -> None:
        self._on_unannounced_change = on_unannounced_change
        self._document = ""
        self._document_changed = asyncio.Event()
        self._refresh_requested = asyncio.Event()

    def request_refresh(self) -> None:
        self._refresh_requested.set()

    async def wait_for_document(self, previous: str) -> str:
        """Return the newest document once it differs from `previous`.

        A slow reader skips documents instead of queueing them, so it needs no buffer.
        """
        while self._document == previous:
            await self._document_changed.wait()
        return self._document

    async def refresh_forever(self) -> None:
        while True:
            try:
                await self._refresh_document()
            except Exception:
                logger.exception("Rendering the live document failed; sockets keep the last one")
            with suppress(TimeoutError):
                async with asyncio.timeout(RECHECK_INTERVAL_SECONDS):
                    await self._refresh_requested.wait()

    async def _refresh_document(self) -> None:
        was_requested = self._refresh_requested.is_set()
        self._refresh_requested.clear()
        # Not database_sync_to_async: its one thread also serves every connect and disconnect.
        document = await asyncio.to_thread(render_live_document)
        if document != self._document:
            if not was_requested:
                self._on_unannounced_change()
            self._document = document
            self._document_changed.set()
            self._document_changed.clear()


def render_live_document() -> str:
    with closing(connection):
        return JSONRenderer().render(LiveSerializer(get_live()).data).decode()
