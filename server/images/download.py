"""Downloads from URLs that third parties supply, without reaching the private network."""

import ipaddress
import socket

import httpx
from django.conf import settings

from common.http_client import BodyTooLargeError, BoundedHttpClient
from images.errors import ImageRefusedError, ImageUnavailableError

MAX_BYTE_COUNT = 5_000_000
MAX_REDIRECT_COUNT = 3
TIMEOUT_SECONDS = 10
PORT_RANGE = range(65_536)
RETRYABLE_CLIENT_ERRORS = frozenset({httpx.codes.REQUEST_TIMEOUT, httpx.codes.TOO_MANY_REQUESTS})


def create_image_client() -> BoundedHttpClient:
    return BoundedHttpClient(
        timeout_seconds=TIMEOUT_SECONDS,
        max_byte_count=MAX_BYTE_COUNT,
        # Without compression, MAX_BYTE_COUNT bounds memory use as well as the transfer.
        headers={"Accept": "image/jpeg, image/png, image/webp", "Accept-Encoding": "identity"},
        # Requests name an IP address, so a pooled connection could belong to another host.
        limits=httpx.Limits(max_keepalive_connections=0),
        trust_env=False,
    )


def download_image(client: BoundedHttpClient, url: str) -> bytes:
    try:
        return _follow_redirects(client, httpx.URL(url))
    except (httpx.InvalidURL, UnicodeError) as error:
        raise ImageRefusedError(f"url is malformed: {error}") from error
    except BodyTooLargeError as error:
        raise ImageRefusedError(str(error)) from error
    except (httpx.HTTPError, OSError) as error:
        raise ImageUnavailableError(f"request failed: {error!r}") from error


def _follow_redirects(client: BoundedHttpClient, url: httpx.URL) -> bytes:
    for _ in range(MAX_REDIRECT_COUNT + 1):
        # Connect to the checked address: a second DNS lookup could return a private one.
        reply = client.fetch_reply(
            url.copy_with(host=_resolve_permitted_address(url)),
            headers={"Host": url.netloc.decode()},
            extensions={"sni_hostname": url.raw_host.decode()},
        )
        if not (httpx.codes.is_redirect(reply.status_code) and "Location" in reply.headers):
            _check_status(reply.status_code)
            return reply.body
        url = url.join(reply.headers["Location"])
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
