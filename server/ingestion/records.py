"""What a match source reports, independent of its wire format."""

from dataclasses import dataclass
from datetime import datetime
from typing import Generic, TypeVar

from tournament.models import GOAL_EVENT_TYPES, EventType

Record = TypeVar("Record")


@dataclass(frozen=True)
class Listing(Generic[Record]):
    records: tuple[Record, ...] = ()
    # Ids of invalid records. They keep their stored state, unlike records that are absent.
    invalid_ids: frozenset[str] = frozenset()


@dataclass(frozen=True, kw_only=True)
class MatchRecord:
    id: int
    kickoff_utc: datetime
    status: str
    home_team_id: int | None = None
    away_team_id: int | None = None
    elapsed: int | None = None
    extra: int | None = None
    home_goals: int | None = None
    away_goals: int | None = None
    home_pens: int | None = None
    away_pens: int | None = None
    winner_team_id: int | None = None

    @property
    def team_ids(self) -> list[int]:
        return [
            team_id for team_id in (self.home_team_id, self.away_team_id) if team_id is not None
        ]

    def get_goals(self, team_id: int) -> int | None:
        return self.home_goals if team_id == self.home_team_id else self.away_goals


@dataclass(frozen=True, kw_only=True)
class EventRecord:
    id: str
    type: str
    team_id: int
    minute: int
    extra: int | None = None
    period: str | None = None
    player_id: int | None = None
    player_name: str = ""
    assist_player_id: int | None = None
    assist_name: str | None = None
    player_off_id: int | None = None
    player_off_name: str | None = None
    second_yellow: bool = False
    kick_number: int | None = None
    goal_event_id: str | None = None

    @property
    def is_goal(self) -> bool:
        return self.type in GOAL_EVENT_TYPES

    @property
    def is_review(self) -> bool:
        return self.type == EventType.VAR_DISALLOWED


@dataclass(frozen=True, kw_only=True)
class StatsRecord:
    team_id: int
    possession: int
    shots: int
    shots_on_target: int
    corners: int
    fouls: int


@dataclass(frozen=True, kw_only=True)
class LineupRecord:
    team_id: int
    formation: str
    starter_player_ids: list[int]
    bench_player_ids: list[int]
    captain_player_id: int | None = None


@dataclass(frozen=True, kw_only=True)
class MatchDetailRecord:
    # None if the reply's match is invalid.
    match: MatchRecord | None
    events: Listing[EventRecord]
    stats: Listing[StatsRecord]
    lineups: Listing[LineupRecord]


@dataclass(frozen=True, kw_only=True)
class StandingRecord:
    team_id: int
    rank: int


@dataclass(frozen=True, kw_only=True)
class PlayerRecord:
    id: int
    team_id: int
    name: str
    position: str
    age: int
    club: str = ""
    number: int | None = None
    photo_url: str = ""
    rating: float | None = None
