import asyncio
import gzip
import socket
import ssl
from concurrent.futures import ThreadPoolExecutor
from contextlib import suppress
from time import sleep

import httpx
import pytest

from common.http_client import BodyTooLargeError, BoundedHttpClient

URL = "https://service.test/"
MAX_BYTE_COUNT = 1000
COMPRESSED_BODY = gzip.compress(b" " * (MAX_BYTE_COUNT + 1))


def fetch_reply(url=URL, timeout_seconds=30, **options):
    client = BoundedHttpClient(timeout_seconds=timeout_seconds, max_byte_count=MAX_BYTE_COUNT)
    return client.fetch_reply(url, **options)


def send_endless_reply(server, prefix):
    """Send `prefix`, then single bytes until the client disconnects."""
    with suppress(OSError), server.accept()[0] as connection:
        connection.sendall(prefix)
        while True:
            connection.sendall(b"a")
            sleep(0.05)


async def generate_endless_body():
    while True:
        await asyncio.sleep(0)
        yield b" " * 100


@pytest.mark.parametrize(
    "prefix",
    [b"HTTP/1.1 200 OK\r\nX-Padding: ", b"HTTP/1.1 200 OK\r\n\r\n"],
    ids=["header", "body"],
)
def test_reply_that_arrives_byte_by_byte_ends_at_deadline(prefix):
    with socket.create_server(("127.0.0.1", 0)) as server, ThreadPoolExecutor() as executor:
        server.settimeout(5)
        executor.submit(send_endless_reply, server, prefix)

        with pytest.raises(httpx.TimeoutException, match=r"exceeds 0\.5 seconds"):
            fetch_reply(f"http://127.0.0.1:{server.getsockname()[1]}", timeout_seconds=0.5)


def test_tls_error_is_raised_as_httpx_error(respx_mock):
    respx_mock.get(URL).side_effect = ssl.SSLError("bad record mac")

    with pytest.raises(httpx.ReadError, match="bad record mac"):
        fetch_reply()


def test_endless_body_is_refused_at_size_limit(respx_mock):
    respx_mock.get(URL).return_value = httpx.Response(200, content=generate_endless_body())

    with pytest.raises(BodyTooLargeError, match="exceeds 1000 bytes"):
        fetch_reply()


def test_size_limit_applies_after_decompression(respx_mock):
    respx_mock.get(URL).respond(content=COMPRESSED_BODY, headers={"Content-Encoding": "gzip"})

    with pytest.raises(BodyTooLargeError):
        fetch_reply()


def test_body_is_not_decompressed_when_request_declines_compression(respx_mock):
    respx_mock.get(URL).respond(content=COMPRESSED_BODY, headers={"Content-Encoding": "gzip"})

    assert fetch_reply(headers={"Accept-Encoding": "identity"}).body == COMPRESSED_BODY
