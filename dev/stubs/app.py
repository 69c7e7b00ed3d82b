from starlette.applications import Starlette
from starlette.exceptions import HTTPException
from starlette.middleware import Middleware
from starlette.middleware.cors import CORSMiddleware
from starlette.requests import Request
from starlette.responses import JSONResponse, Response
from starlette.routing import Mount

from dev.stubs import control, feeds, images, relay, source
from dev.stubs.faults import FaultMiddleware
from dev.stubs.state import StubState


def render_error(request: Request, error: Exception) -> Response:
    assert isinstance(error, HTTPException)
    return JSONResponse({"detail": error.detail}, error.status_code)


def create_app(state: StubState) -> Starlette:
    app = Starlette(
        routes=[
            Mount(
                "/source", routes=source.routes, middleware=[Middleware(FaultMiddleware, "source")]
            ),
            Mount("/relay", routes=relay.routes, middleware=[Middleware(FaultMiddleware, "relay")]),
            Mount("/feeds", routes=feeds.routes, middleware=[Middleware(FaultMiddleware, "feeds")]),
            Mount("/images", routes=images.routes),
            Mount("/control", routes=control.routes),
        ],
        middleware=[Middleware(CORSMiddleware, allow_origins=["*"], allow_methods=["*"])],
        exception_handlers={HTTPException: render_error},
    )
    state.replay.timestamp_shift = state.clock.get_timestamp_shift()
    app.state.stub = state
    return app
