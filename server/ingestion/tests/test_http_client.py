import socket
from datetime import timedelta

import httpx
import pytest

from ingestion.source import http_client
from ingestion.source.http_client import MAX_REPLY_BYTES, SourceHttpClient
from ingestion.source.protocol import SourceError
from ingestion.tests.fake_source import SOURCE_URL


@pytest.fixture
def route(respx_mock):
    return respx_mock.get(f"{SOURCE_URL}/matches")


def fetch_matches_body(token=""):
    return SourceHttpClient(SOURCE_URL, token).fetch_body("/matches")


@pytest.mark.parametrize(("token", "expected_header"), [("secret", "Bearer secret"), ("", None)])
def test_request_carries_token(route, token, expected_header):
    fetch_matches_body(token)

    assert route.calls.last.request.headers.get("Authorization") == expected_header


def test_not_modified_reply_returns_previous_body(route):
    route.side_effect = [
        httpx.Response(200, content=b"[1]", headers={"ETag": '"a"'}),
        httpx.Response(304),
    ]
    client = SourceHttpClient(SOURCE_URL, "")

    bodies = [client.fetch_body("/matches"), client.fetch_body("/matches")]

    assert bodies == [b"[1]", b"[1]"]
    assert route.calls.last.request.headers["If-None-Match"] == '"a"'


def test_etag_that_is_not_ascii_is_ignored(route):
    route.return_value = httpx.Response(200, content=b"[1]", headers=[(b"ETag", b'"\xe9"')])
    client = SourceHttpClient(SOURCE_URL, "")
    client.fetch_body("/matches")

    assert client.fetch_body("/matches") == b"[1]"


@pytest.mark.parametrize("status_code", [302, 304, 401, 404, 500])
def test_unexpected_status_is_error(route, status_code):
    route.respond(status_code)

    with pytest.raises(SourceError, match=f"GET /matches returned status {status_code}"):
        fetch_matches_body()


@pytest.mark.usefixtures("clock")
@pytest.mark.parametrize(
    ("header", "expected_seconds"),
    [
        ("30", 30),
        ("Thu, 11 Jun 2026 19:02:00 GMT", 120),
        ("Thu, 11 Jun 2026 18:00:00 GMT", 0),
        ("9" * 400, 600),
        ("soon", 0),
    ],
    ids=["seconds", "date", "past date", "capped", "invalid"],
)
def test_error_carries_retry_after(route, header, expected_seconds):
    route.respond(429, headers={"Retry-After": header})

    with pytest.raises(SourceError) as error:
        fetch_matches_body()

    assert error.value.retry_after == timedelta(seconds=expected_seconds)


def test_oversized_reply_is_error(route):
    route.respond(content=bytes(MAX_REPLY_BYTES + 1))

    with pytest.raises(SourceError, match=f"exceeds {MAX_REPLY_BYTES} bytes"):
        fetch_matches_body()


def test_silent_server_times_out(monkeypatch):
    monkeypatch.setattr(http_client, "TIMEOUT_SECONDS", 0.05)

    with socket.create_server(("127.0.0.1", 0)) as server:
        client = SourceHttpClient(f"http://127.0.0.1:{server.getsockname()[1]}", "")
        with pytest.raises(SourceError, match="Timeout"):
            client.fetch_body("/matches")
