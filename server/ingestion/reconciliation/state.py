"""What the server remembers about a match between polls. Times are Unix timestamps."""

from dataclasses import dataclass, replace
from datetime import datetime
from typing import Any, Self

from ingestion.records import EventRecord, MatchRecord

# How long a lower score or a missing event must persist before it counts.
HOLD_SECONDS = 15
# How long a goal alert waits for the scorer's name.
SCORER_TIMEOUT_SECONDS = 20
# After a longer gap between polls, by wall clock or match clock, missed alerts are not sent.
MAX_GAP_MINUTES = 10


@dataclass(frozen=True, kw_only=True)
class TimelineEntry:
    """An event that the source lists or has recently listed."""

    # Identifies the incident even if the source changes the event's id.
    key: int
    event: EventRecord
    # When it was first listed or, for a review, when it cancelled a goal.
    changed_at: float
    missing_since: float | None = None
    # For a review, the key of the goal entry that it cancels.
    cancelled_key: int | None = None

    @property
    def is_listed(self) -> bool:
        return self.missing_since is None


@dataclass(frozen=True, kw_only=True)
class CountedGoal:
    """One goal of the score that fans see."""

    key: int
    team_id: int
    counted_at: float
    # None while only the source's score reports the goal.
    entry_key: int | None = None
    minute: int | None = None
    extra: int | None = None
    player_name: str = ""
    type: str | None = None
    # Since when the source's score has been too low to include it.
    disputed_since: float | None = None
    is_alert_pending: bool = True

    def has_scorer_timed_out(self, now: float) -> bool:
        return now - self.counted_at >= SCORER_TIMEOUT_SECONDS


@dataclass(frozen=True, kw_only=True)
class MatchHistory:
    entries: tuple[TimelineEntry, ...] = ()
    # In the order in which they were counted.
    goals: tuple[CountedGoal, ...] = ()
    last_goal_key: int = 0
    has_kicked_off: bool = False
    reconciled_at: float | None = None

    def is_outdated(self, now: float) -> bool:
        return self.reconciled_at is None or now - self.reconciled_at > MAX_GAP_MINUTES * 60

    @classmethod
    def from_json(cls, data: dict[str, Any]) -> Self:
        """The inverse of `dataclasses.asdict`."""
        entries = tuple(
            TimelineEntry(**entry | {"event": EventRecord(**entry["event"])})
            for entry in data.get("entries", ())
        )
        goals = tuple(CountedGoal(**goal) for goal in data.get("goals", ()))
        return replace(cls(**data), entries=entries, goals=goals)


@dataclass(frozen=True, kw_only=True)
class MatchState:
    # The match as fans see it.
    summary: MatchRecord
    is_knockout: bool
    finished_at: datetime | None = None
    history: MatchHistory = MatchHistory()
