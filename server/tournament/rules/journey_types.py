"""Output records of the journey and outlook rules."""

from dataclasses import dataclass
from enum import StrEnum


class JourneyStatus(StrEnum):
    NOT_STARTED = "NOT_STARTED"
    GROUP_STAGE = "GROUP_STAGE"
    WAITING = "WAITING"
    KNOCKOUT = "KNOCKOUT"
    KNOCKED_OUT = "KNOCKED_OUT"
    THIRD_PLACE_MATCH = "THIRD_PLACE_MATCH"
    PLACED = "PLACED"
    CHAMPIONS = "CHAMPIONS"


class StageState(StrEnum):
    PASSED = "PASSED"
    CURRENT = "CURRENT"
    UPCOMING = "UPCOMING"
    ELIMINATED = "ELIMINATED"
    UNREACHED = "UNREACHED"


class StepState(StrEnum):
    PLAYED = "PLAYED"
    NEXT = "NEXT"
    FUTURE = "FUTURE"


class Side(StrEnum):
    HOME = "HOME"
    AWAY = "AWAY"


class Outcome(StrEnum):
    WIN = "WIN"
    DRAW = "DRAW"
    LOSS = "LOSS"


class Verdict(StrEnum):
    THROUGH = "THROUGH"
    OUT = "OUT"
    DEPENDS = "DEPENDS"


@dataclass(frozen=True)
class JourneyStage:
    stage: str
    state: StageState


@dataclass(frozen=True)
class JourneyStep:
    match_id: int
    stage: str
    state: StepState
    side: Side
    opponent_team_id: int | None
    opponent_placeholder: str | None
    projected_opponent_team_id: int | None
    outcome: Outcome | None


@dataclass(frozen=True)
class ProjectedRoute:
    group_rank: int
    is_current: bool
    is_possible: bool
    possible_match_ids: list[int]
    steps: list[JourneyStep]


@dataclass(frozen=True)
class OutlookScenario:
    outcome: Outcome
    verdict: Verdict
    text: str


@dataclass(frozen=True)
class LastMatchOutlook:
    match_id: int
    scenarios: list[OutlookScenario]


@dataclass(frozen=True)
class ThirdPlaceOutlook:
    rank: int
    required_group_count: int
    open_groups: list[str]
    text: str


@dataclass(frozen=True)
class Outlook:
    last_match: LastMatchOutlook | None = None
    third_place: ThirdPlaceOutlook | None = None


@dataclass(frozen=True)
class Journey:
    team_id: int
    status: JourneyStatus
    stage: str
    group_rank: int | None
    is_group_rank_certain: bool
    final_position: int | None
    wins_to_title: int | None
    champion_team_id: int | None
    next_match_id: int | None
    last_match_id: int | None
    stages: list[JourneyStage]
    steps: list[JourneyStep]
    projected_routes: list[ProjectedRoute]
    outlook: Outlook | None
