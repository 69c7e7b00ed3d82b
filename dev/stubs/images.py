"""Serves the drawn portraits and thumbnails."""

from io import BytesIO

from PIL import Image
from starlette.requests import Request
from starlette.responses import Response
from starlette.routing import Route

from dev.stubs.drawing import draw_portrait, draw_thumbnail


def create_jpeg_response(image: Image.Image) -> Response:
    buffer = BytesIO()
    image.save(buffer, "JPEG", quality=92)
    return Response(buffer.getvalue(), media_type="image/jpeg")


def get_portrait(request: Request) -> Response:
    return create_jpeg_response(draw_portrait(request.path_params["player_id"]))


def get_thumbnail(request: Request) -> Response:
    team_ids = [int(team_id) for team_id in request.path_params["team_ids"].split("-")]
    return create_jpeg_response(draw_thumbnail(team_ids))


routes = [
    Route("/portraits/{player_id:int}.jpg", get_portrait),
    Route("/thumbnails/{team_ids}.jpg", get_thumbnail),
]
