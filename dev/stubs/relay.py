"""A push relay that accepts gorush requests and delivers to fake gateways over WebSocket."""

from starlette.requests import Request
from starlette.responses import JSONResponse, Response
from starlette.routing import Route, WebSocketRoute
from starlette.websockets import WebSocket

from dev.replay.facts import JsonObject
from dev.stubs.state import StubState, get_state

IOS_PLATFORM = 1


def convert_notification(notification: JsonObject) -> JsonObject:
    is_ios = notification["platform"] == IOS_PLATFORM
    return {
        "title": notification["title"],
        "body": notification["message"],
        "collapseId": (
            notification["collapse_id"]
            if is_ios
            else notification["android"]["notification"]["tag"]
        ),
        "data": notification["data"]["body"] if is_ios else notification["data"],
    }


async def deliver_message(state: StubState, token: str, message: JsonObject) -> None:
    state.push_messages.append(message | {"token": token})
    for socket in list(state.device_sockets):
        if socket.path_params["token"] == token:
            await socket.send_json(message)


async def accept_notifications(request: Request) -> Response:
    state = get_state(request)
    token_count = 0
    failures = []
    for notification in (await request.json())["notifications"]:
        message = convert_notification(notification)
        token_count += len(notification["tokens"])
        for token in notification["tokens"]:
            if token in state.dead_tokens:
                failures.append({"type": "failed-push", "token": token, "error": "Unregistered"})
            else:
                await deliver_message(state, token, message)
    return JSONResponse({"success": "ok", "counts": token_count, "logs": failures})


async def connect_device(socket: WebSocket) -> None:
    device_sockets = get_state(socket).device_sockets
    await socket.accept()
    device_sockets.add(socket)
    try:
        async for _ in socket.iter_text():
            pass
    finally:
        device_sockets.remove(socket)


routes = [
    Route("/api/push", accept_notifications, methods=["POST"]),
    WebSocketRoute("/devices/{token}", connect_device),
]
