"""The match source."""

from starlette.exceptions import HTTPException
from starlette.requests import Request
from starlette.responses import JSONResponse, Response
from starlette.routing import Route

from dev.stubs.responses import apply_etag
from dev.stubs.state import get_state

# Every ninth player has no portrait, so that the initials fallback is always on screen.
MISSING_PORTRAIT_INTERVAL = 9


async def list_matches(request: Request) -> Response:
    state = get_state(request)
    return apply_etag(request, JSONResponse(state.replay.list_matches(state.clock.get_time())))


async def get_match_detail(request: Request) -> Response:
    state = get_state(request)
    match_id = request.path_params["match_id"]
    if match_id not in state.replay.matches:
        raise HTTPException(404)
    detail = state.replay.get_match_detail(match_id, state.clock.get_time())
    return apply_etag(request, JSONResponse(detail))


async def list_standings(request: Request) -> Response:
    state = get_state(request)
    return apply_etag(request, JSONResponse(state.replay.list_standings(state.clock.get_time())))


async def list_players(request: Request) -> Response:
    state = get_state(request)
    players = state.replay.list_players(state.clock.get_time())
    for player in players:
        if player["teamId"] in state.portrait_team_ids and player["id"] % MISSING_PORTRAIT_INTERVAL:
            player["photoUrl"] = f"{request.base_url}images/portraits/{player['id']}.jpg"
    return apply_etag(request, JSONResponse(players))


routes = [
    Route("/matches", list_matches),
    Route("/matches/{match_id:int}", get_match_detail),
    Route("/standings", list_standings),
    Route("/players", list_players),
]
