import asyncio

import httpx
import pytest

from images import download
from images.download import MAX_BYTE_COUNT, create_image_client, download_image
from images.errors import ImageRefusedError, ImageUnavailableError
from images.tests.samples import IMAGE_URL, PUBLIC_ADDRESS


@pytest.fixture
def client():
    return create_image_client()


def test_request_goes_to_the_checked_address_under_the_host_name(client, http_mock):
    http_mock.get().respond(content=b"image")

    download_image(client, IMAGE_URL)

    request = http_mock.calls.last.request
    assert request.url.host == PUBLIC_ADDRESS
    assert request.headers["Host"] == request.extensions["sni_hostname"] == "photos.example"


def test_relative_redirect_is_followed(client, http_mock):
    http_mock.get(path="/a.jpg").respond(302, headers={"Location": "/b.jpg"})
    http_mock.get(path="/b.jpg", headers={"Host": "photos.example"}).respond(content=b"image")

    assert download_image(client, IMAGE_URL) == b"image"


def test_redirect_loop_is_refused(client, http_mock):
    http_mock.get().respond(302, headers={"Location": IMAGE_URL})

    with pytest.raises(ImageRefusedError, match="redirects more than 3 times"):
        download_image(client, IMAGE_URL)


@pytest.mark.parametrize(
    "address",
    ["127.0.0.1", "10.0.0.5", "100.64.0.1", "169.254.0.1", "224.0.0.1", "::1", "::ffff:10.0.0.5"],
)
def test_private_address_is_refused_before_a_request(client, http_mock, addresses_by_host, address):
    addresses_by_host["photos.example"] = [PUBLIC_ADDRESS, address]

    with pytest.raises(ImageRefusedError, match="private address"):
        download_image(client, IMAGE_URL)

    assert not http_mock.calls


def test_redirect_to_a_private_address_is_refused(client, http_mock, addresses_by_host):
    addresses_by_host["internal.example"] = ["10.0.0.5"]
    http_mock.get().respond(302, headers={"Location": "http://internal.example/a.jpg"})

    with pytest.raises(ImageRefusedError, match="private address"):
        download_image(client, IMAGE_URL)

    assert http_mock.calls.call_count == 1


def test_private_host_is_read_when_the_setting_names_it(
    client, http_mock, addresses_by_host, settings
):
    settings.IMAGE_ALLOWED_PRIVATE_HOSTS = ["photos.example"]
    addresses_by_host["photos.example"] = ["10.0.0.5"]
    http_mock.get().respond(content=b"image")

    assert download_image(client, IMAGE_URL) == b"image"


@pytest.mark.parametrize(
    "url",
    [
        "ftp://photos.example/a.jpg",
        "/a.jpg",
        "",
        "https://photos.example:port/",
        "http://photos.example:99999/",
    ],
)
def test_url_that_is_not_http_is_refused(client, url):
    with pytest.raises(ImageRefusedError, match="url "):
        download_image(client, url)


def test_oversized_body_is_refused(client, http_mock):
    http_mock.get().respond(content=bytes(MAX_BYTE_COUNT + 1))

    with pytest.raises(ImageRefusedError, match="exceeds 5000000 bytes"):
        download_image(client, IMAGE_URL)


def test_download_that_reaches_the_deadline_is_retryable(http_mock, monkeypatch):
    async def wait_forever(request):
        await asyncio.Future()

    monkeypatch.setattr(download, "TIMEOUT_SECONDS", 0.05)
    http_mock.get().mock(side_effect=wait_forever)

    with pytest.raises(ImageUnavailableError, match="request exceeds"):
        download_image(create_image_client(), IMAGE_URL)


@pytest.mark.parametrize(
    ("outcome", "expected_error"),
    [
        (httpx.Response(404), ImageRefusedError),
        (httpx.Response(429), ImageUnavailableError),
        (httpx.Response(503), ImageUnavailableError),
        (httpx.ConnectTimeout("timed out"), ImageUnavailableError),
    ],
)
def test_only_a_temporary_failure_is_retryable(client, http_mock, outcome, expected_error):
    http_mock.get().mock(side_effect=[outcome])

    with pytest.raises(expected_error):
        download_image(client, IMAGE_URL)


def test_dns_failure_is_retryable(client):
    with pytest.raises(ImageUnavailableError):
        download_image(client, "https://unknown.example/a.jpg")
