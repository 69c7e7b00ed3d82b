"""Clients that follow the live document as the app does."""

import json
from contextlib import suppress
from threading import Event, Thread

import httpx
from websockets.exceptions import WebSocketException
from websockets.sync.client import connect

from dev.replay.facts import JsonObject

RETRY_INTERVAL_SECONDS = 0.2


class SocketClient:
    """Keeps the latest document, and reconnects only when the server closes the socket."""

    def __init__(self, url: str) -> None:
        self.document: JsonObject | None = None
        self._url = url
        self._is_stopped = Event()
        self._thread = Thread(target=self._receive_documents)
        self._thread.start()

    def stop(self) -> None:
        self._is_stopped.set()
        self._thread.join()

    def _receive_documents(self) -> None:
        while not self._is_stopped.wait(RETRY_INTERVAL_SECONDS):
            with suppress(OSError, WebSocketException), connect(self._url) as socket:
                while not self._is_stopped.is_set():
                    with suppress(TimeoutError):
                        self.document = json.loads(socket.recv(RETRY_INTERVAL_SECONDS))


class PollingClient:
    """Sends conditional requests, and keeps the latest document when one fails."""

    def __init__(self, api_client: httpx.Client) -> None:
        self._api_client = api_client
        self._headers: dict[str, str] = {}
        self._document: JsonObject | None = None

    def fetch_document(self) -> JsonObject | None:
        with suppress(httpx.TransportError):
            response = self._api_client.get("/api/v1/live", headers=self._headers)
            if response.is_success:
                self._document = response.json()
                self._headers = {"If-None-Match": response.headers["ETag"]}
        return self._document
