"""ASGI middleware that answers public reads from process memory, in front of Django."""

import asyncio
import re
import time
from collections.abc import Collection, Mapping
from dataclasses import dataclass
from http import HTTPStatus
from urllib.parse import parse_qsl, urlencode

from live.asgi_types import Application, Receive, Scope, Send
from live.responses import CacheableResponse, Response, capture_response

# Bounds the effect of a lost change message. Rendering every URL again takes seconds of CPU.
EXPIRY_SECONDS = 30
# About four times the number of distinct public URLs.
MAX_ENTRY_COUNT = 1024

# Scheme, host, path and query. Django validates the first two before anything is stored.
Key = tuple[str, bytes, str, bytes]


@dataclass(frozen=True)
class Entry:
    # The task and not its result, so that concurrent requests share one render, and so that
    # invalidate() also discards a render that read the database before the change.
    render: asyncio.Task[CacheableResponse | Response]
    expires_at: float


class ResponseCache:
    def __init__(self, application: Application, routes: Mapping[str, Collection[str]]) -> None:
        """`routes` maps a path pattern to the query parameters that its view reads."""
        self._application = application
        self._routes = [(re.compile(pattern), names) for pattern, names in routes.items()]
        self._entries: dict[Key, Entry] = {}

    def invalidate(self) -> None:
        self._entries.clear()

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        query = self._get_cached_query(scope)
        if query is None:
            await self._application(scope, receive, send)
            return

        headers = dict(scope["headers"])
        key = (scope["scheme"], headers.get(b"host", b""), scope["path"], query)
        entry = self._entries.get(key)
        if entry is None or (entry.render.done() and entry.expires_at <= time.monotonic()):
            entry = self._start_render(key, scope)

        # Without the shield, one cancelled request would cancel the render for all of them.
        result = await asyncio.shield(entry.render)
        response = result if isinstance(result, Response) else result.select_variant(headers)
        # Outer middleware may append to the list of headers, so it gets a copy.
        await send(
            {
                "type": "http.response.start",
                "status": response.status,
                "headers": [*response.headers],
            }
        )
        await send({"type": "http.response.body", "body": response.body})

    def _get_cached_query(self, scope: Scope) -> bytes | None:
        """Return the part of the query that the view reads, or None for an uncached request."""
        if scope["method"] in {"GET", "HEAD"}:
            for pattern, names in self._routes:
                if pattern.fullmatch(scope["path"]):
                    return filter_query(scope["query_string"], names)
        return None

    def _start_render(self, key: Key, scope: Scope) -> Entry:
        self._entries.pop(key, None)
        if len(self._entries) >= MAX_ENTRY_COUNT:
            del self._entries[next(iter(self._entries))]
        render = asyncio.create_task(self._render_response(key, scope))
        entry = self._entries[key] = Entry(render, time.monotonic() + EXPIRY_SECONDS)
        return entry

    async def _render_response(self, key: Key, scope: Scope) -> CacheableResponse | Response:
        _, host, _, query = key
        # Django sees only what is in the key, so one client's headers cannot affect another.
        shared_scope = scope | {
            "method": "GET",
            "headers": [(b"host", host)],
            "query_string": query,
        }
        try:
            response = await capture_response(self._application, shared_scope)
        except Exception:
            self._entries.pop(key, None)
            raise
        if response.status == HTTPStatus.OK:
            return CacheableResponse(response)
        self._entries.pop(key, None)
        return response


def filter_query(query: bytes, names: Collection[str]) -> bytes:
    if not query or not names:
        return b""
    values = dict(parse_qsl(query.decode("latin-1"), keep_blank_values=True))
    return urlencode({name: values[name] for name in names if name in values}).encode()
