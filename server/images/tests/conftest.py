import socket

import pytest
import respx

from images.tests.samples import PUBLIC_ADDRESS


@pytest.fixture(autouse=True)
def addresses_by_host(monkeypatch):
    """Replace DNS with a table. Database hosts are absent from it and resolve as usual."""
    table = {"photos.example": [PUBLIC_ADDRESS]}
    resolve_with_system = socket.getaddrinfo

    def resolve_host(host, port, *args, **kwargs):
        if host in table:
            return [(0, socket.SOCK_STREAM, 0, "", (address, 0)) for address in table[host]]
        if host.endswith(".example"):
            raise socket.gaierror(f"unknown host {host!r}")
        return resolve_with_system(host, port, *args, **kwargs)

    monkeypatch.setattr(socket, "getaddrinfo", resolve_host)
    return table


@pytest.fixture(autouse=True)
def http_mock():
    """Intercept every HTTP request, so that no test opens a connection."""
    with respx.mock(assert_all_called=False) as router:
        yield router
