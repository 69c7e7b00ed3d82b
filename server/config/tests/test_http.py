from io import BytesIO
from unittest.mock import Mock

import httpx
import pytest
from django.core.files.base import ContentFile
from django.core.files.storage import default_storage
from django.db import OperationalError, connection

from config.asgi import application


@pytest.fixture
def asgi_client():
    transport = httpx.ASGITransport(application)
    return httpx.AsyncClient(transport=transport, base_url="http://testserver")


def test_unknown_path_returns_json(api_client):
    response = api_client.get("/api/v1/unknown")

    assert (response.status_code, response.json()) == (404, {"detail": "Not found."})


@pytest.mark.django_db
def test_server_error_returns_json_and_sends_no_mail(api_client, mailoutbox):
    api_client.raise_request_exception = False

    with connection.execute_wrapper(Mock(side_effect=RuntimeError)):
        response = api_client.get("/api/v1/live")

    assert (response.status_code, response.json()) == (500, {"detail": "Server error."})
    assert mailoutbox == []


@pytest.mark.django_db
def test_unreachable_database_returns_service_unavailable(api_client):
    with connection.execute_wrapper(Mock(side_effect=OperationalError("connection lost"))):
        response = api_client.get("/api/v1/live")

    assert (response.status_code, response["Retry-After"]) == (503, "5")


def test_unreachable_redis_returns_service_unavailable(api_client, settings, unreachable_redis_url):
    backend = "django.core.cache.backends.redis.RedisCache"
    settings.CACHES = {"default": {"BACKEND": backend, "LOCATION": unreachable_redis_url}}

    assert api_client.post("/api/v1/devices", {}).status_code == 503


def test_deeply_nested_json_returns_bad_request(api_client):
    response = api_client.post("/api/v1/devices", "[" * 16_000, content_type="application/json")

    assert response.status_code == 400


@pytest.mark.parametrize(("excess_byte_count", "expected_status"), [(0, 400), (1, 413)])
async def test_body_is_refused_above_the_limit(
    asgi_client, settings, excess_byte_count, expected_status
):
    body = b"{}".ljust(settings.MAX_REQUEST_BODY_BYTES + excess_byte_count)

    response = await asgi_client.post(
        "/api/v1/devices", content=body, headers={"Content-Type": "application/json"}
    )

    assert response.status_code == expected_status


async def test_chunked_body_is_refused_at_the_first_byte_over_the_limit(asgi_client, settings):
    body = BytesIO(b" " * 2 * settings.MAX_REQUEST_BODY_BYTES)

    async def generate_chunks():
        while chunk := body.read(1):
            yield chunk

    response = await asgi_client.post("/api/v1/devices", content=generate_chunks())

    assert (response.status_code, body.tell()) == (413, settings.MAX_REQUEST_BODY_BYTES + 1)


@pytest.mark.django_db(transaction=True)
async def test_every_public_read_is_cached(loaded_tournament, asgi_client):
    paths = ["live", "tournament", "matches/1", "teams/1/squad", "teams/1/journey", "news?teamId=1"]

    responses = {path: await asgi_client.get(f"/api/v1/{path}") for path in paths}

    assert [path for path, response in responses.items() if "ETag" in response.headers] == paths


def test_stored_image_is_served_as_immutable(api_client):
    name = default_storage.save("images/portrait.webp", ContentFile(b"content"))

    response = api_client.get(default_storage.url(name))

    assert (response.content, response["Content-Type"]) == (b"content", "image/webp")
    assert response["Cache-Control"] == "public, max-age=31536000, immutable"


@pytest.mark.parametrize("path", ["images/missing.webp", "images/", "images/../private.txt"])
def test_media_path_that_is_not_a_stored_image_returns_not_found(api_client, path):
    default_storage.save("images/portrait.webp", ContentFile(b"content"))
    default_storage.save("private.txt", ContentFile(b"content"))

    assert api_client.get(f"/media/{path}").status_code == 404
