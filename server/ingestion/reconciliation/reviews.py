"""Decides which goal each VAR_DISALLOWED event cancels."""

from collections.abc import Sequence
from dataclasses import replace

from ingestion.reconciliation.state import TimelineEntry
from ingestion.reconciliation.timeline import get_cancelled_keys, has_different_players
from ingestion.records import MatchRecord

# How long a review that names no goal waits for the source to drop one.
OPEN_REVIEW_SECONDS = 60
# The most match minutes between a goal and a review that does not name it.
MAX_REVIEW_DELAY_MINUTES = 15


def link_reviews(
    entries: Sequence[TimelineEntry], reported: MatchRecord, now: float
) -> list[TimelineEntry]:
    linked_entries = list(entries)
    for index, entry in enumerate(entries):
        cancelled_key = _find_cancelled_key(entry, linked_entries, reported, now)
        if cancelled_key != entry.cancelled_key:
            linked_entries[index] = replace(entry, cancelled_key=cancelled_key, changed_at=now)
    return linked_entries


def is_open_review(entry: TimelineEntry, now: float) -> bool:
    return (
        entry.event.is_review
        and entry.cancelled_key is None
        and now - entry.changed_at < OPEN_REVIEW_SECONDS
    )


def _find_cancelled_key(
    review: TimelineEntry, entries: Sequence[TimelineEntry], reported: MatchRecord, now: float
) -> int | None:
    if not review.event.is_review:
        return None
    goals = [entry for entry in entries if entry.event.is_goal]
    for goal in goals:
        if goal.event.id == review.event.goal_event_id:
            return goal.key
    if any(goal.key == review.cancelled_key for goal in goals):
        return review.cancelled_key
    return _find_dropped_key(review, entries, reported) if is_open_review(review, now) else None


def _find_dropped_key(
    review: TimelineEntry, entries: Sequence[TimelineEntry], reported: MatchRecord
) -> int | None:
    """Return the latest matching goal that the source's timeline or score has dropped."""
    team_id = review.event.team_id
    cancelled_keys = get_cancelled_keys(entries)
    team_goals = [
        entry
        for entry in entries
        if entry.event.is_goal
        and entry.event.team_id == team_id
        and entry.key not in cancelled_keys
    ]
    reported_count = reported.get_goals(team_id)
    listed_count = sum(goal.is_listed for goal in team_goals)
    has_score_dropped = reported_count is not None and reported_count < listed_count
    for goal in reversed(team_goals):
        if (
            (has_score_dropped or not goal.is_listed)
            and not has_different_players(goal.event, review.event)
            and 0 <= review.event.minute - goal.event.minute <= MAX_REVIEW_DELAY_MINUTES
        ):
            return goal.key
    return None
