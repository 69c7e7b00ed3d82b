import gzip

import httpx
import pytest

from news import download
from news.download import MAX_BYTE_COUNT, TIMEOUT_SECONDS, download_feed
from news.errors import FeedError
from news.tests.feeds import FEED_URL


def download_unconditionally():
    return download_feed(FEED_URL, etag="", last_modified="")


def test_redirect_is_followed(respx_mock):
    respx_mock.get(FEED_URL).respond(301, headers={"Location": "/feeds/moved"})
    respx_mock.get("http://127.0.0.1/feeds/moved").respond(content=b"<rss/>")

    assert download_unconditionally().body == b"<rss/>"


def test_request_has_a_timeout(respx_mock):
    route = respx_mock.get(FEED_URL).respond()

    download_unconditionally()

    assert route.calls.last.request.extensions["timeout"]["read"] == TIMEOUT_SECONDS


def test_size_limit_applies_to_the_decompressed_body(respx_mock):
    respx_mock.get(FEED_URL).respond(
        content=gzip.compress(b" " * (MAX_BYTE_COUNT + 1)), headers={"Content-Encoding": "gzip"}
    )

    with pytest.raises(FeedError, match="exceeds 2000000 bytes"):
        download_unconditionally()


def test_slow_response_ends_at_the_deadline(respx_mock, monkeypatch):
    monkeypatch.setattr(download, "TIMEOUT_SECONDS", -1)
    respx_mock.get(FEED_URL).mock(httpx.Response(200, content=iter([b"<rss>", b"</rss>"])))

    with pytest.raises(FeedError, match="download exceeds"):
        download_unconditionally()


def test_validator_that_cannot_be_sent_is_omitted(respx_mock):
    route = respx_mock.get(FEED_URL).respond()

    download_feed(FEED_URL, etag='"é"', last_modified="")

    assert "If-None-Match" not in route.calls.last.request.headers
