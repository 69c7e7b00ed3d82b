"""GET requests to third parties, bounded in total time and in size."""

import asyncio
from dataclasses import dataclass
from functools import cache
from ssl import SSLContext, SSLError
from threading import Thread
from typing import Any

import httpx


class BodyTooLargeError(httpx.HTTPError):
    pass


@dataclass(frozen=True)
class Reply:
    # The URL after any redirects.
    url: httpx.URL
    status_code: int
    headers: httpx.Headers
    body: bytes


class BoundedHttpClient:
    """A blocking, thread-safe client. `options` are those of httpx.AsyncClient.

    httpx restarts its timeout with every byte, so it never ends a reply whose headers or body
    arrive slowly. Only an asynchronous request can be cancelled at a deadline.
    """

    def __init__(self, *, timeout_seconds: float, max_byte_count: int, **options: Any) -> None:
        self._timeout_seconds = timeout_seconds
        self._max_byte_count = max_byte_count
        self._client = httpx.AsyncClient(timeout=None, verify=_get_ssl_context(), **options)
        self._event_loop = _get_event_loop()

    def fetch_reply(self, url: httpx.URL | str, **options: Any) -> Reply:
        """Return the reply, whatever its status, or raise httpx.HTTPError."""
        request = self._client.build_request("GET", url, **options)
        coroutine = self._send_request(request)
        return asyncio.run_coroutine_threadsafe(coroutine, self._event_loop).result()

    async def _send_request(self, request: httpx.Request) -> Reply:
        try:
            async with asyncio.timeout(self._timeout_seconds):
                response = await self._client.send(request, stream=True)
                body = await self._read_body(response)
        except TimeoutError:
            message = f"request exceeds {self._timeout_seconds} seconds"
            raise httpx.TimeoutException(message) from None
        # httpx does not wrap a TLS error that follows the handshake.
        except SSLError as error:
            raise httpx.ReadError(str(error)) from error
        return Reply(response.url, response.status_code, response.headers, body)

    async def _read_body(self, response: httpx.Response) -> bytes:
        # One compressed chunk can expand far beyond the limit, so a caller can decline compression.
        is_raw = response.request.headers["Accept-Encoding"] == "identity"
        body = bytearray()
        try:
            async for chunk in response.aiter_raw() if is_raw else response.aiter_bytes():
                body += chunk
                if len(body) > self._max_byte_count:
                    raise BodyTooLargeError(f"response body exceeds {self._max_byte_count} bytes")
        finally:
            await response.aclose()
        return bytes(body)


@cache
def _get_ssl_context() -> SSLContext:
    return httpx.create_ssl_context()


@cache
def _get_event_loop() -> asyncio.AbstractEventLoop:
    """Start the loop on first use and not on import, because a thread does not survive a fork."""
    event_loop = asyncio.new_event_loop()
    Thread(target=event_loop.run_forever, name="http-client", daemon=True).start()
    return event_loop
