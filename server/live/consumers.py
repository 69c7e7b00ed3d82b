import asyncio
from contextlib import suppress

from channels.generic.websocket import AsyncWebsocketConsumer
from django.conf import settings
from django.http.request import split_domain_port, validate_host

from live.feed import LiveFeed

SOCKET_PATH = "/api/v1/live"
MAX_INBOUND_MESSAGE_BYTES = 1024
CLOSE_CODE_MESSAGE_TOO_BIG = 1009


class LiveConsumer(AsyncWebsocketConsumer):
    """Sends the live document on connect and on each change. Inbound messages mean nothing."""

    def __init__(self, feed: LiveFeed) -> None:
        super().__init__()
        self._feed = feed
        self._sender: asyncio.Task[None] | None = None

    async def connect(self) -> None:
        host = dict(self.scope["headers"]).get(b"host", b"").decode("latin-1")
        domain, _ = split_domain_port(host)
        if self.scope["path"] != SOCKET_PATH or not validate_host(domain, settings.ALLOWED_HOSTS):
            await self.close()
            return
        await self.accept()
        # One task per socket, so that a client that stops reading blocks only itself.
        self._sender = asyncio.create_task(self._send_documents())

    async def receive(self, text_data: str | None = None, bytes_data: bytes | None = None) -> None:
        message = bytes_data or (text_data or "").encode()
        if len(message) > MAX_INBOUND_MESSAGE_BYTES:
            self._stop_sending()
            await self.close(CLOSE_CODE_MESSAGE_TOO_BIG)

    async def disconnect(self, code: int) -> None:
        self._stop_sending()

    def _stop_sending(self) -> None:
        if self._sender:
            self._sender.cancel()

    async def _send_documents(self) -> None:
        document = ""
        # An ASGI server raises OSError for a send that races with the client's disconnect.
        with suppress(OSError):
            while True:
                document = await self._feed.wait_for_document(document)
                await self.send(text_data=document)
