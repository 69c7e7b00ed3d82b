"""Downloads from URLs that third parties supply, without reaching the private network."""

import ipaddress
import socket
import time

import httpx
from django.conf import settings

from images.errors import ImageRefusedError, ImageUnavailableError

MAX_BYTE_COUNT = 5_000_000
MAX_REDIRECT_COUNT = 3
TIMEOUT_SECONDS = 10
PORT_RANGE = range(65_536)
RETRYABLE_CLIENT_ERRORS = frozenset({httpx.codes.REQUEST_TIMEOUT, httpx.codes.TOO_MANY_REQUESTS})


def create_image_client() -> httpx.Client:
    return httpx.Client(
        timeout=TIMEOUT_SECONDS,
        # Without compression, MAX_BYTE_COUNT bounds memory use as well as the transfer.
        headers={"Accept": "image/jpeg, image/png, image/webp", "Accept-Encoding": "identity"},
        # Requests name an IP address, so a pooled connection could belong to another host.
        limits=httpx.Limits(max_keepalive_connections=0),
        trust_env=False,
    )


def download_image(client: httpx.Client, url: str) -> bytes:
    try:
        return _follow_redirects(client, httpx.URL(url))
    except (httpx.InvalidURL, UnicodeError) as error:
        raise ImageRefusedError(f"url is malformed: {error}") from error
    except (httpx.HTTPError, OSError) as error:
        raise ImageUnavailableError(f"request failed: {error!r}") from error


def _follow_redirects(client: httpx.Client, url: httpx.URL) -> bytes:
    deadline = time.monotonic() + TIMEOUT_SECONDS
    for _ in range(MAX_REDIRECT_COUNT + 1):
        # Connect to the checked address: a second DNS lookup could return a private one.
        with client.stream(
            "GET",
            url.copy_with(host=_resolve_permitted_address(url)),
            headers={"Host": url.netloc.decode()},
            extensions={"sni_hostname": url.raw_host.decode()},
        ) as response:
            if not response.has_redirect_location:
                _check_status(response.status_code)
                return _read_body(response, deadline)
            url = url.join(response.headers["Location"])
    raise ImageRefusedError(f"url redirects more than {MAX_REDIRECT_COUNT} times")


def _resolve_permitted_address(url: httpx.URL) -> str:
    if url.scheme not in {"http", "https"} or not url.host or (url.port or 0) not in PORT_RANGE:
        raise ImageRefusedError(f"url must be an http(s) URL, got {str(url)!r}")
    records = socket.getaddrinfo(url.raw_host.decode(), None, type=socket.SOCK_STREAM)
    addresses = [ipaddress.ip_address(record[4][0]) for record in records]
    if url.host not in settings.IMAGE_ALLOWED_PRIVATE_HOSTS:
        for address in addresses:
            if not address.is_global or address.is_multicast or address.is_reserved:
                raise ImageRefusedError(
                    f"host {url.host!r} resolves to the private address {address}"
                    " and is not in IMAGE_ALLOWED_PRIVATE_HOSTS"
                )
    # IPv4 first, because many servers have no IPv6 route.
    return str(min(addresses, key=lambda address: address.version))


def _check_status(status_code: int) -> None:
    if httpx.codes.is_server_error(status_code) or status_code in RETRYABLE_CLIENT_ERRORS:
        raise ImageUnavailableError(f"response status is {status_code}")
    if status_code != httpx.codes.OK:
        raise ImageRefusedError(f"response status is {status_code}")


def _read_body(response: httpx.Response, deadline: float) -> bytes:
    body = bytearray()
    for chunk in response.iter_raw():
        body += chunk
        if len(body) > MAX_BYTE_COUNT:
            raise ImageRefusedError(f"response body exceeds {MAX_BYTE_COUNT} bytes")
        if time.monotonic() > deadline:
            raise ImageUnavailableError(f"download exceeds {TIMEOUT_SECONDS} seconds")
    return bytes(body)
