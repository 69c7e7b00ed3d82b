import time
from dataclasses import dataclass

import httpx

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
    headers = REQUEST_HEADERS | {
        name: value for name, value in validators.items() if value and value.isascii()
    }
    deadline = time.monotonic() + TIMEOUT_SECONDS
    try:
        with httpx.stream(
            "GET", url, headers=headers, timeout=TIMEOUT_SECONDS, follow_redirects=True
        ) as response:
            if response.status_code == httpx.codes.NOT_MODIFIED:
                return None
            if response.status_code != httpx.codes.OK:
                raise FeedError(f"response status is {response.status_code}")
            return FeedResponse(
                url=str(response.url),
                body=read_body(response, deadline),
                content_type=response.headers.get("Content-Type", ""),
                etag=response.headers.get("ETag", ""),
                last_modified=response.headers.get("Last-Modified", ""),
            )
    except httpx.HTTPError as error:
        raise FeedError(f"request failed: {error!r}") from error


def read_body(response: httpx.Response, deadline: float) -> bytes:
    body = bytearray()
    for chunk in response.iter_bytes():
        body += chunk
        if len(body) > MAX_BYTE_COUNT:
            raise FeedError(f"response body exceeds {MAX_BYTE_COUNT} bytes")
        # The httpx timeout applies to each read, so it never ends a slow but steady response.
        if time.monotonic() > deadline:
            raise FeedError(f"download exceeds {TIMEOUT_SECONDS} seconds")
    return bytes(body)
