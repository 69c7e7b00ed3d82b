from dataclasses import dataclass
from functools import cache

import httpx

from common.http_client import BoundedHttpClient
from news.errors import FeedError

MAX_BYTE_COUNT = 2_000_000
TIMEOUT_SECONDS = 10
REQUEST_HEADERS = {
    "Accept": "application/rss+xml, application/atom+xml, application/xml, text/xml, */*;q=0.1",
    "User-Agent": "Pennant feed reader",
}


@dataclass(frozen=True)
class FeedResponse:
    url: str
    body: bytes
    content_type: str
    etag: str
    last_modified: str


def download_feed(url: str, *, etag: str, last_modified: str) -> FeedResponse | None:
    """Return None when the feed has not changed since the response with these validators."""
    validators = {"If-None-Match": etag, "If-Modified-Since": last_modified}
    headers = {name: value for name, value in validators.items() if value and value.isascii()}
    try:
        reply = get_feed_client().fetch_reply(url, headers=headers)
    except httpx.HTTPError as error:
        raise FeedError(f"request failed: {error!r}") from error
    if reply.status_code == httpx.codes.NOT_MODIFIED:
        return None
    if reply.status_code != httpx.codes.OK:
        raise FeedError(f"response status is {reply.status_code}")
    return FeedResponse(
        url=str(reply.url),
        body=reply.body,
        content_type=reply.headers.get("Content-Type", ""),
        etag=reply.headers.get("ETag", ""),
        last_modified=reply.headers.get("Last-Modified", ""),
    )


@cache
def get_feed_client() -> BoundedHttpClient:
    return BoundedHttpClient(
        timeout_seconds=TIMEOUT_SECONDS,
        max_byte_count=MAX_BYTE_COUNT,
        headers=REQUEST_HEADERS,
        follow_redirects=True,
    )
