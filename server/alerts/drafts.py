"""What ingestion hands to the outbox. Imports no Django, so pure functions can build it."""

from dataclasses import dataclass
from enum import StrEnum


class AlertType(StrEnum):
    KICKOFF = "KICKOFF"
    GOAL = "GOAL"
    CORRECTION = "CORRECTION"


@dataclass(frozen=True)
class AlertDraft:
    """The facts of one alert. For a CORRECTION, the goal fields describe the cancelled goal."""

    type: AlertType
    # Shared by a goal and its correction, so that the second replaces the first in the tray.
    goal_key: str = ""
    # The score after the goal, or after its cancellation.
    home_goals: int = 0
    away_goals: int = 0
    # The team credited with the goal.
    team_id: int | None = None
    player_name: str = ""
    minute: int | None = None
    extra: int | None = None
    # The match event type: GOAL, OWN_GOAL or PENALTY_GOAL.
    goal_type: str | None = None
    # Whether a video review cancelled the goal, as opposed to the source withdrawing it.
    is_review: bool = False
