"""The cache, the sockets and the Redis subscription together, on real services."""

import asyncio
from contextlib import asynccontextmanager
from datetime import timedelta

import httpx
import pytest
from asgiref.testing import ApplicationCommunicator
from channels.db import database_sync_to_async
from channels.testing import WebsocketCommunicator
from django.core.handlers.asgi import ASGIHandler
from django.db import OperationalError, connection
from django.utils import timezone

from live import cache, feed
from live.application import create_application
from live.changes import publish_change
from live.consumers import MAX_INBOUND_MESSAGE_BYTES
from tournament.models import Match, MatchStatus, TournamentState
from tournament.tests.factories import MatchFactory

pytestmark = pytest.mark.django_db(transaction=True)

TIMEOUT_SECONDS = 20
HOST_HEADERS = [(b"host", b"testserver")]


@pytest.fixture(autouse=True)
def live_match(transactional_db):
    return MatchFactory(status=MatchStatus.LIVE_1H, home_goals=0, away_goals=0)


@pytest.fixture(autouse=True)
def disable_expiry(monkeypatch):
    """Leave the Redis message as the only way for a change to reach a reader."""
    monkeypatch.setattr(cache, "EXPIRY_SECONDS", 3600)
    monkeypatch.setattr(feed, "RECHECK_INTERVAL_SECONDS", 3600)


@pytest.fixture
def enable_recheck(disable_expiry, monkeypatch):
    """Leave the periodic render as the only way for a change to reach a reader."""

    async def block_forever(on_change):
        await asyncio.Future()

    monkeypatch.setattr("live.application.listen_for_changes", block_forever)
    monkeypatch.setattr(feed, "RECHECK_INTERVAL_SECONDS", 0.05)


@pytest.fixture
async def application(live_match, disable_expiry):
    application = create_application(ASGIHandler(), {"/api/v1/live": []})
    lifespan = ApplicationCommunicator(application, {"type": "lifespan"})
    await lifespan.send_input({"type": "lifespan.startup"})
    await lifespan.receive_output(TIMEOUT_SECONDS)
    yield application
    await lifespan.send_input({"type": "lifespan.shutdown"})
    await lifespan.receive_output(TIMEOUT_SECONDS)


@pytest.fixture
def client(application):
    transport = httpx.ASGITransport(application)
    return httpx.AsyncClient(transport=transport, base_url="http://testserver")


@asynccontextmanager
async def open_socket(application):
    socket = WebsocketCommunicator(application, "/api/v1/live", HOST_HEADERS)
    await socket.connect(TIMEOUT_SECONDS)
    yield socket
    await socket.disconnect(timeout=TIMEOUT_SECONDS)


@database_sync_to_async
def store_goal():
    Match.objects.update(home_goals=1)


async def receive_home_goals(socket):
    document = await socket.receive_json_from(TIMEOUT_SECONDS)
    return document["matches"][0]["homeGoals"]


async def test_socket_sends_the_http_document_on_connect(application, client):
    response = await client.get("/api/v1/live")

    async with open_socket(application) as socket:
        assert await socket.receive_from(TIMEOUT_SECONDS) == response.text


async def test_published_change_reaches_every_socket(application):
    async with open_socket(application) as first, open_socket(application) as second:
        await receive_home_goals(first)
        await receive_home_goals(second)

        await store_goal()
        publish_change()

        assert [await receive_home_goals(first), await receive_home_goals(second)] == [1, 1]


async def test_cache_is_invalidated_before_sockets_are_notified(application, client):
    async with open_socket(application) as socket:
        await receive_home_goals(socket)
        await client.get("/api/v1/live")

        await store_goal()
        publish_change()
        await receive_home_goals(socket)

        assert (await client.get("/api/v1/live")).json()["matches"][0]["homeGoals"] == 1


async def test_unchanged_document_is_not_sent_again(application):
    async with open_socket(application) as socket:
        await receive_home_goals(socket)

        publish_change()

        assert await socket.receive_nothing(0.3)


async def test_stalled_client_does_not_delay_another(application):
    has_stalled = asyncio.Event()

    async def run_with_blocked_send(scope, receive, send):
        async def block_after_handshake(message):
            if message["type"] == "websocket.send":
                has_stalled.set()
                await asyncio.Future()
            await send(message)

        await application(scope, receive, block_after_handshake)

    async with open_socket(run_with_blocked_send), open_socket(application) as socket:
        await has_stalled.wait()
        await receive_home_goals(socket)

        await store_goal()
        publish_change()

        assert await receive_home_goals(socket) == 1


async def test_recheck_sends_a_change_whose_message_was_lost(enable_recheck, application):
    async with open_socket(application) as socket:
        await receive_home_goals(socket)

        await store_goal()

        assert await receive_home_goals(socket) == 1


async def test_recheck_that_finds_a_change_invalidates_the_cache(
    enable_recheck, application, client
):
    async with open_socket(application) as socket:
        await receive_home_goals(socket)
        await client.get("/api/v1/live")

        await store_goal()
        await receive_home_goals(socket)

        assert (await client.get("/api/v1/live")).json()["matches"][0]["homeGoals"] == 1


async def test_recheck_reports_a_stale_source(enable_recheck, application):
    an_hour_ago = timezone.now() - timedelta(hours=1)
    async with open_socket(application) as socket:
        await receive_home_goals(socket)

        await database_sync_to_async(TournamentState.objects.create)(
            last_polled_at=an_hour_ago, source_fresh_until=an_hour_ago
        )

        assert (await socket.receive_json_from(TIMEOUT_SECONDS))["sourceStaleSince"] is not None


async def test_feed_recovers_from_a_database_error(enable_recheck, application, monkeypatch):
    render_live_document = feed.render_live_document

    def fail_once():
        monkeypatch.setattr(feed, "render_live_document", render_live_document)
        Match.objects.update(home_goals=1)
        connection.close()
        raise OperationalError("connection lost")

    async with open_socket(application) as socket:
        await receive_home_goals(socket)

        monkeypatch.setattr(feed, "render_live_document", fail_once)

        assert await receive_home_goals(socket) == 1


async def test_oversized_message_closes_the_socket(application):
    async with open_socket(application) as socket:
        await receive_home_goals(socket)

        await socket.send_to(text_data="x" * (MAX_INBOUND_MESSAGE_BYTES + 1))

        assert (await socket.receive_output(TIMEOUT_SECONDS))["code"] == 1009


@pytest.mark.parametrize(
    ("path", "host"), [("/api/v1/unknown", b"testserver"), ("/api/v1/live", b"other.example")]
)
async def test_handshake_with_unknown_path_or_host_is_refused(application, path, host):
    socket = WebsocketCommunicator(application, path, [(b"host", host)])

    is_connected, _ = await socket.connect(TIMEOUT_SECONDS)

    assert not is_connected


async def test_cached_response_is_refused_to_a_host_outside_allowed_hosts(client):
    await client.get("/api/v1/live")

    response = await client.get("/api/v1/live", headers={"Host": "other.example"})

    assert response.status_code == 400
