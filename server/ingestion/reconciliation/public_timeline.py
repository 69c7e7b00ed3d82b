"""The timeline that fans see, derived from a match's history."""

from dataclasses import dataclass, replace

from ingestion.reconciliation.drafts import count_score
from ingestion.reconciliation.state import CountedGoal, MatchState
from ingestion.reconciliation.timeline import get_cancelled_keys
from ingestion.records import EventRecord


@dataclass(frozen=True)
class PublicEvent:
    event: EventRecord
    is_cancelled: bool = False
    # For a goal that counts, the score after it.
    home_goals: int | None = None
    away_goals: int | None = None


def build_public_timeline(state: MatchState) -> list[PublicEvent]:
    """Return the events in match order, without the goals that the source's score overruled."""
    entries, goals = state.history.entries, state.history.goals
    event_ids_by_key: dict[int | None, str] = {entry.key: entry.event.id for entry in entries}
    goals_by_entry_key = {goal.entry_key: goal for goal in goals}
    goals_without_event = [goal for goal in goals if goal.entry_key is None]
    cancelled_keys = get_cancelled_keys(entries)

    timeline = []
    preceding_goals: list[CountedGoal] = []
    for entry in entries:
        event = replace(entry.event, goal_event_id=event_ids_by_key.get(entry.cancelled_key))
        if goal := goals_by_entry_key.get(entry.key):
            preceding_goals.append(goal)
            score_goals = preceding_goals + [
                other for other in goals_without_event if other.key < goal.key
            ]
            timeline.append(PublicEvent(event, False, *count_score(score_goals, state.summary)))
        elif entry.key in cancelled_keys or not event.is_goal:
            timeline.append(PublicEvent(event, is_cancelled=entry.key in cancelled_keys))
    return timeline
