"""The mutable state that the stubs share with the control endpoints."""

from dataclasses import dataclass, field

from starlette.requests import HTTPConnection
from starlette.websockets import WebSocket

from dev.replay.facts import JsonObject
from dev.replay.tournament_replay import TournamentReplay
from dev.stubs.clock import ReplayClock


@dataclass
class StubState:
    clock: ReplayClock
    portrait_team_ids: set[int]
    replay: TournamentReplay = field(default_factory=TournamentReplay)
    fault_by_service: dict[str, str | None] = field(default_factory=dict)
    push_messages: list[JsonObject] = field(default_factory=list)
    dead_tokens: set[str] = field(default_factory=set)
    device_sockets: set[WebSocket] = field(default_factory=set)


def get_state(connection: HTTPConnection) -> StubState:
    state: StubState = connection.app.state.stub
    return state
