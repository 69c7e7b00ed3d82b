"""Conditional GET requests, bounded in time and size."""

from dataclasses import dataclass
from datetime import timedelta
from time import monotonic

import httpx
from django.utils import timezone
from django.utils.http import parse_http_date_safe

from ingestion.source.protocol import SourceError

TIMEOUT_SECONDS = 5.0
MAX_REPLY_BYTES = 2 * 1024 * 1024
MAX_RETRY_AFTER_SECONDS = 10 * 60


@dataclass(frozen=True)
class CachedReply:
    body: bytes
    etag: str


class SourceHttpClient:
    def __init__(self, base_url: str, token: str) -> None:
        self._client = httpx.Client(
            base_url=base_url,
            headers={"Authorization": f"Bearer {token}"} if token else {},
            timeout=TIMEOUT_SECONDS,
        )
        self._replies_by_path: dict[str, CachedReply] = {}

    def fetch_body(self, path: str) -> bytes:
        """Return the current body of `path`. After a 304, that is the previous body."""
        cached_reply = self._replies_by_path.get(path)
        # Last-Modified is not used: its one-second resolution can hide a change.
        headers = {"If-None-Match": cached_reply.etag} if cached_reply else {}
        deadline = monotonic() + TIMEOUT_SECONDS
        try:
            with self._client.stream("GET", path, headers=headers) as response:
                body = _read_body(response, path, deadline)
        except httpx.HTTPError as error:
            raise SourceError(f"GET {path} failed: {error!r}") from error

        if cached_reply and response.status_code == httpx.codes.NOT_MODIFIED:
            return cached_reply.body
        if response.status_code != httpx.codes.OK:
            retry_after = parse_retry_after(response.headers.get("Retry-After", ""))
            raise SourceError(f"GET {path} returned status {response.status_code}", retry_after)
        # httpx raises for a request header that is not ASCII.
        if (etag := response.headers.get("ETag")) and etag.isascii():
            self._replies_by_path[path] = CachedReply(body, etag)
        return body


def parse_retry_after(value: str) -> timedelta:
    """Convert delay-seconds or an HTTP date to a duration, which is zero for any other value."""
    if value.isdecimal():
        seconds = float(value)
    elif timestamp := parse_http_date_safe(value):
        seconds = max(timestamp - timezone.now().timestamp(), 0)
    else:
        seconds = 0
    return timedelta(seconds=min(seconds, MAX_RETRY_AFTER_SECONDS))


def _read_body(response: httpx.Response, path: str, deadline: float) -> bytes:
    body = bytearray()
    for chunk in response.iter_bytes():
        body += chunk
        if len(body) > MAX_REPLY_BYTES:
            raise SourceError(f"GET {path} returned more than {MAX_REPLY_BYTES} bytes")
        # httpx restarts its timeout with every chunk, so it never ends a slow-drip reply.
        if monotonic() > deadline:
            raise SourceError(f"GET {path} took longer than {TIMEOUT_SECONDS} seconds")
    return bytes(body)
