"""Endpoints through which tests and the developer menu change what the stubs serve."""

from collections.abc import Awaitable, Callable, Collection
from datetime import timedelta
from typing import Any

from starlette.exceptions import HTTPException
from starlette.requests import Request
from starlette.responses import JSONResponse, Response
from starlette.routing import Route

from dev.replay import facts
from dev.replay.events import create_review, select_valid_goals
from dev.replay.facts import JsonObject
from dev.replay.match_replay import MatchReplay
from dev.replay.periods import MatchClock
from dev.stubs.faults import FAULTS, SERVICES
from dev.stubs.state import StubState, get_state

LIVE_STATUSES = ("LIVE_1H", "HT", "LIVE_2H", "ET", "PEN", "SUSPENDED")
STATUSES = ("SCHEDULED", *LIVE_STATUSES, "FT", "POSTPONED")

Command = Callable[[StubState, JsonObject], JsonObject]


def read_choice(body: JsonObject, key: str, choices: Collection[Any], default: Any = None) -> Any:
    value = body.get(key, default)
    if value not in choices:
        raise HTTPException(400, f"{key} must be one of {list(choices)}, got {value!r}")
    return value


def find_live_match(state: StubState, body: JsonObject) -> MatchReplay:
    now = state.clock.get_time()
    live_match_ids = [
        match.id
        for match in state.replay.matches.values()
        if match.get_clock(now).status in LIVE_STATUSES
    ]
    if not live_match_ids:
        raise HTTPException(400, "No match is in progress")
    return state.replay.matches[read_choice(body, "matchId", live_match_ids, live_match_ids[0])]


def get_event_time_fields(state: StubState, match: MatchReplay) -> JsonObject:
    clock = match.get_clock(state.clock.get_time())
    return {"period": None, "minute": clock.elapsed, "extra": clock.extra}


def append_goal(state: StubState, body: JsonObject) -> JsonObject:
    match = find_live_match(state, body)
    team_id = read_choice(body, "teamId", match.team_ids, match.team_ids[0])
    lineup = next(lineup for lineup in facts.LINEUPS[match.id] if lineup["teamId"] == team_id)
    starter_ids = lineup["starterPlayerIds"]
    player_id = read_choice(
        body, "playerId", starter_ids + lineup["benchPlayerIds"], starter_ids[-1]
    )
    goal = get_event_time_fields(state, match) | {
        "id": f"{match.id}-control-{len(match.timed_events)}",
        "matchId": match.id,
        "type": "GOAL",
        "teamId": team_id,
        "playerId": player_id,
        "playerName": facts.PLAYERS[player_id]["name"],
    }
    match.add_event(state.clock.get_time(), goal)
    return goal


def disallow_goal(state: StubState, body: JsonObject) -> JsonObject:
    match = find_live_match(state, body)
    goals = select_valid_goals(match.list_events(state.clock.get_time()))
    if not goals:
        raise HTTPException(400, f"Match {match.id} has no goal to disallow")
    review = create_review(goals[-1], **get_event_time_fields(state, match))
    match.add_event(state.clock.get_time(), review)
    return review


def set_match_clock(state: StubState, body: JsonObject) -> JsonObject:
    match = state.replay.matches[read_choice(body, "matchId", state.replay.matches)]
    status = read_choice(body, "status", STATUSES)
    match.clock_override = MatchClock(status, body.get("elapsed"), body.get("extra"))
    return state.replay.get_match(match.id, state.clock.get_time())


def advance_time(state: StubState, body: JsonObject) -> JsonObject:
    minutes = body.get("minutes")
    if not isinstance(minutes, int | float) or minutes < 0:
        raise HTTPException(400, f"minutes must be a non-negative number, got {minutes!r}")
    state.clock.set_time(state.clock.get_time() + timedelta(minutes=minutes))
    state.replay.timestamp_shift = state.clock.get_timestamp_shift()
    return {"replayTime": state.clock.get_time().isoformat()}


def set_paused(state: StubState, body: JsonObject) -> JsonObject:
    state.clock.set_paused(read_choice(body, "isPaused", (True, False)))
    return {}


def set_fault(state: StubState, body: JsonObject) -> JsonObject:
    service = read_choice(body, "service", SERVICES)
    state.fault_by_service[service] = read_choice(body, "fault", (*FAULTS, None))
    return {}


def add_dead_token(state: StubState, body: JsonObject) -> JsonObject:
    state.dead_tokens.add(body["token"])
    return {}


def create_endpoint(command: Command) -> Callable[[Request], Awaitable[Response]]:
    async def run_command(request: Request) -> Response:
        body = await request.json() if await request.body() else {}
        return JSONResponse(command(get_state(request), body))

    return run_command


async def list_push_messages(request: Request) -> Response:
    return JSONResponse(get_state(request).push_messages)


COMMANDS: dict[str, Command] = {
    "/goal": append_goal,
    "/disallow-goal": disallow_goal,
    "/match-clock": set_match_clock,
    "/advance": advance_time,
    "/pause": set_paused,
    "/fault": set_fault,
    "/dead-token": add_dead_token,
}

routes = [
    *(
        Route(path, create_endpoint(command), methods=["POST"])
        for path, command in COMMANDS.items()
    ),
    Route("/push-messages", list_push_messages),
]
