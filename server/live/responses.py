"""A Django response held in memory, with its compressed and conditional variants."""

import asyncio
import gzip
import hashlib
import re
from dataclasses import dataclass
from http import HTTPStatus

from live.asgi_types import Application, Headers, Message, Scope

# Phones revalidate every time; a CDN collapses a burst of requests into one per second.
CACHE_CONTROL = b"public, max-age=0, s-maxage=1"
ACCEPTS_GZIP_PATTERN = re.compile(rb"\bgzip\b(?!\s*;\s*q=0(\.0*)?\s*(,|$))", re.IGNORECASE)


@dataclass(frozen=True)
class Response:
    status: int
    headers: Headers
    body: bytes


class CacheableResponse:
    def __init__(self, response: Response) -> None:
        self._entity_tag = b'"%b"' % hashlib.sha256(response.body).hexdigest()[:16].encode()
        cache_headers = [
            # Weak, because the plain and the compressed body share it.
            (b"etag", b"W/" + self._entity_tag),
            (b"cache-control", CACHE_CONTROL),
            (b"vary", b"Accept-Encoding"),
        ]
        headers = cache_headers + [
            (name, value)
            for name, value in response.headers
            if name.lower() not in {b"content-length", b"vary"}
        ]
        self._not_modified = Response(HTTPStatus.NOT_MODIFIED, cache_headers, b"")
        self._plain = build_response(headers, response.body)
        self._compressed = build_response(
            [*headers, (b"content-encoding", b"gzip")], gzip.compress(response.body, mtime=0)
        )

    def select_variant(self, request_headers: dict[bytes, bytes]) -> Response:
        if self._entity_tag in request_headers.get(b"if-none-match", b""):
            return self._not_modified
        if ACCEPTS_GZIP_PATTERN.search(request_headers.get(b"accept-encoding", b"")):
            return self._compressed
        return self._plain


def build_response(headers: Headers, body: bytes) -> Response:
    return Response(HTTPStatus.OK, [*headers, (b"content-length", b"%d" % len(body))], body)


async def capture_response(application: Application, scope: Scope) -> Response:
    """Run a request with no body through `application` and return what it sent."""
    # Django waits on this queue for a disconnect, so it must block once it is empty.
    received: asyncio.Queue[Message] = asyncio.Queue()
    received.put_nowait({"type": "http.request"})
    sent: list[Message] = []

    async def collect_message(message: Message) -> None:
        sent.append(message)

    await application(scope, received.get, collect_message)
    start, *chunks = sent
    body = b"".join(chunk.get("body", b"") for chunk in chunks)
    return Response(start["status"], start["headers"], body)
