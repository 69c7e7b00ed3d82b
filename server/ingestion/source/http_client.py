"""Authenticated and conditional GET requests to the match source."""

from datetime import timedelta

import httpx
from django.utils import timezone
from django.utils.http import parse_http_date_safe

from common.http_client import BoundedHttpClient, Reply
from ingestion.source.protocol import SourceError

TIMEOUT_SECONDS = 5
MAX_REPLY_BYTES = 2 * 1024 * 1024
MAX_RETRY_AFTER_SECONDS = 10 * 60


class SourceHttpClient:
    def __init__(self, base_url: str, token: str) -> None:
        self._client = BoundedHttpClient(
            timeout_seconds=TIMEOUT_SECONDS,
            max_byte_count=MAX_REPLY_BYTES,
            base_url=base_url,
            headers={"Authorization": f"Bearer {token}"} if token else {},
        )
        self._replies_by_path: dict[str, Reply] = {}

    def fetch_body(self, path: str) -> bytes:
        """Return the current body of `path`. After a 304, that is the previous body."""
        cached_reply = self._replies_by_path.get(path)
        # Last-Modified is not used: its one-second resolution can hide a change.
        headers = {"If-None-Match": cached_reply.headers["ETag"]} if cached_reply else {}
        try:
            reply = self._client.fetch_reply(path, headers=headers)
        except httpx.HTTPError as error:
            raise SourceError(f"GET {path} failed: {error!r}") from error

        if cached_reply and reply.status_code == httpx.codes.NOT_MODIFIED:
            return cached_reply.body
        if reply.status_code != httpx.codes.OK:
            retry_after = parse_retry_after(reply.headers.get("Retry-After", ""))
            raise SourceError(f"GET {path} returned status {reply.status_code}", retry_after)
        # httpx raises for a request header that is not ASCII.
        if (etag := reply.headers.get("ETag")) and etag.isascii():
            self._replies_by_path[path] = reply
        return reply.body


def parse_retry_after(value: str) -> timedelta:
    """Convert delay-seconds or an HTTP date to a duration, which is zero for any other value."""
    if value.isdecimal():
        seconds = float(value)
    elif timestamp := parse_http_date_safe(value):
        seconds = max(timestamp - timezone.now().timestamp(), 0)
    else:
        seconds = 0
    return timedelta(seconds=min(seconds, MAX_RETRY_AFTER_SECONDS))
