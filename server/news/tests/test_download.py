import pytest

from news.download import MAX_BYTE_COUNT, download_feed
from news.errors import FeedError
from news.tests.feeds import FEED_URL


def download_unconditionally():
    return download_feed(FEED_URL, etag="", last_modified="")


def test_redirect_is_followed(respx_mock):
    respx_mock.get(FEED_URL).respond(301, headers={"Location": "/feeds/moved"})
    respx_mock.get("http://127.0.0.1/feeds/moved").respond(content=b"<rss/>")

    assert download_unconditionally().body == b"<rss/>"


def test_oversized_feed_is_an_error(respx_mock):
    respx_mock.get(FEED_URL).respond(content=bytes(MAX_BYTE_COUNT + 1))

    with pytest.raises(FeedError, match="exceeds 2000000 bytes"):
        download_unconditionally()


def test_validator_that_cannot_be_sent_is_omitted(respx_mock):
    route = respx_mock.get(FEED_URL).respond()

    download_feed(FEED_URL, etag='"é"', last_modified="")

    assert "If-None-Match" not in route.calls.last.request.headers
