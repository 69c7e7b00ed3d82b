import json
from http import HTTPStatus

from live.asgi_types import Application, Message, Receive, Scope, Send


class BodyLimitMiddleware:
    """Refuses a large request body early. Django spools all of it to disk before checking it."""

    def __init__(self, application: Application, max_byte_count: int) -> None:
        self._application = application
        self._max_byte_count = max_byte_count

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        byte_count = 0

        async def receive_within_limit() -> Message:
            nonlocal byte_count
            message = await receive()
            byte_count += len(message.get("body", b""))
            if byte_count > self._max_byte_count:
                # On a disconnect, Django closes its spool file and sends no response.
                return {"type": "http.disconnect"}
            return message

        await self._application(scope, receive_within_limit, send)
        if byte_count > self._max_byte_count:
            await self._send_refusal(send)

    async def _send_refusal(self, send: Send) -> None:
        detail = f"The request body exceeds {self._max_byte_count} bytes."
        await send(
            {
                "type": "http.response.start",
                "status": HTTPStatus.REQUEST_ENTITY_TOO_LARGE,
                "headers": [(b"content-type", b"application/json"), (b"connection", b"close")],
            }
        )
        await send({"type": "http.response.body", "body": json.dumps({"detail": detail}).encode()})
