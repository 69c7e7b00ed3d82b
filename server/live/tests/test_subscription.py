import asyncio
from urllib.parse import urlsplit
from uuid import uuid4

import pytest

from live import subscription
from live.changes import connect_to_redis, get_channel_name, publish_change

TIMEOUT_SECONDS = 20


class RedisProxy:
    """Forwards to Redis, so that a test can cut connections without restarting the server."""

    def __init__(self, redis_url):
        self._upstream = urlsplit(redis_url)
        self._writers = []
        self._port = 0

    @property
    def url(self):
        credentials, separator, _ = self._upstream.netloc.rpartition("@")
        netloc = f"{credentials}{separator}127.0.0.1:{self._port}"
        return self._upstream._replace(netloc=netloc).geturl()

    async def start(self):
        self._server = await asyncio.start_server(self._forward_connection, "127.0.0.1", self._port)
        self._port = self._server.sockets[0].getsockname()[1]

    def stop(self):
        self._server.close()
        for writer in self._writers:
            writer.close()

    async def _forward_connection(self, client_reader, client_writer):
        reader, writer = await asyncio.open_connection(
            self._upstream.hostname, self._upstream.port or 6379
        )
        self._writers += [client_writer, writer]
        await asyncio.gather(copy_stream(client_reader, writer), copy_stream(reader, client_writer))


async def copy_stream(reader, writer):
    while data := await reader.read(4096):
        writer.write(data)


@pytest.fixture
async def proxy(settings):
    proxy = RedisProxy(settings.REDIS_URL)
    await proxy.start()
    settings.REDIS_URL = proxy.url
    settings.REDIS_KEY_PREFIX = f"test_{uuid4()}:"
    yield proxy
    proxy.stop()


@pytest.fixture
async def changes(proxy, monkeypatch):
    """A queue with one item for each on_change call after the first subscription."""
    monkeypatch.setattr(subscription, "RECONNECT_DELAY_SECONDS", 0.01)
    changes = asyncio.Queue()
    listener = asyncio.create_task(
        subscription.listen_for_changes(lambda: changes.put_nowait(True))
    )
    await asyncio.wait_for(changes.get(), TIMEOUT_SECONDS)
    yield changes
    listener.cancel()
    await asyncio.wait([listener])


async def test_published_change_calls_the_listener(changes):
    await asyncio.to_thread(publish_change)

    assert await asyncio.wait_for(changes.get(), TIMEOUT_SECONDS)


async def test_restored_subscription_counts_as_a_change(proxy, changes):
    proxy.stop()
    await asyncio.sleep(0.1)

    await proxy.start()

    assert await asyncio.wait_for(changes.get(), TIMEOUT_SECONDS)


async def test_deployment_with_another_prefix_has_no_subscriber(changes, settings):
    settings.REDIS_KEY_PREFIX = f"test_{uuid4()}:"

    with connect_to_redis() as client:
        subscriber_count = await asyncio.to_thread(client.publish, get_channel_name(), "")

    assert subscriber_count == 0


def test_publish_change_logs_a_redis_failure(settings, caplog, unreachable_redis_url):
    settings.REDIS_URL = unreachable_redis_url

    publish_change()

    assert "Publishing to channel" in caplog.text
