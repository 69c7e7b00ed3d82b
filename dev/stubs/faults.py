"""Replaces a stub's responses while a fault is injected."""

import asyncio

from starlette.requests import HTTPConnection
from starlette.responses import HTMLResponse, Response
from starlette.types import ASGIApp, Receive, Scope, Send

from dev.stubs.state import get_state

SERVICES = ("source", "relay", "feeds")
FAULTS = ("hang", "error", "empty")
HANG_CHECK_INTERVAL_SECONDS = 0.1


class FaultMiddleware:
    def __init__(self, app: ASGIApp, service: str) -> None:
        self.app = app
        self.service = service

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        fault_by_service = get_state(HTTPConnection(scope)).fault_by_service
        fault = fault_by_service.get(self.service) if scope["type"] == "http" else None
        while fault == "hang" and fault_by_service[self.service] == "hang":
            await asyncio.sleep(HANG_CHECK_INTERVAL_SECONDS)
        if fault is None:
            await self.app(scope, receive, send)
        elif fault == "empty":
            await Response(media_type="application/json")(scope, receive, send)
        else:
            await HTMLResponse("<h1>Service Unavailable</h1>", 503)(scope, receive, send)
