"""Decides which goals count when the source's score and timeline disagree."""

from collections.abc import Sequence
from dataclasses import dataclass, replace

from ingestion.reconciliation.reviews import is_open_review
from ingestion.reconciliation.state import HOLD_SECONDS, CountedGoal, MatchHistory, TimelineEntry
from ingestion.reconciliation.timeline import get_cancelled_keys, is_same_incident
from ingestion.records import MatchRecord

# The most match minutes between a goal event and the rise in the score that reports it.
MAX_SCORE_DELAY_MINUTES = 5


@dataclass(frozen=True)
class RemovedGoal:
    goal: CountedGoal
    is_review: bool


class GoalCounter:
    """Applies one poll to the goals of `history`. Read `goals` and `removed_goals` afterwards."""

    def __init__(
        self,
        history: MatchHistory,
        entries: Sequence[TimelineEntry],
        reported: MatchRecord,
        now: float,
    ) -> None:
        self.goals = [goal for goal in history.goals if goal.team_id in reported.team_ids]
        self.removed_goals: list[RemovedGoal] = []
        self.last_goal_key = history.last_goal_key
        self._entries = {entry.key: entry for entry in entries}
        self._known_keys = {entry.key for entry in history.entries}
        self._cancelled_keys = get_cancelled_keys(entries)
        self._reported = reported
        self._now = now
        # Before the first poll fans have seen no score, so there is none to hold.
        self._hold_seconds = 0 if history.reconciled_at is None else HOLD_SECONDS

    def count_goals(self) -> None:
        self._update_goals_from_entries()
        for entry in self._list_uncounted_entries():
            if entry.key not in self._known_keys:
                self._count_new_entry(entry)
        for team_id in self._reported.team_ids:
            self._count_score_rise(team_id)
            self._attach_uncounted_entries(team_id)
            self._dispute_surplus_goals(team_id)
            self._remove_disputed_goals(team_id)

    def _update_goals_from_entries(self) -> None:
        for goal in list(self.goals):
            entry = self._get_entry(goal)
            if goal.entry_key in self._cancelled_keys:
                self._remove_goal(goal, is_review=True)
            elif entry and entry.event.is_goal and entry.event.team_id == goal.team_id:
                self._attach_entry(goal, entry)
            else:
                self._replace_goal(goal, replace(goal, entry_key=None))

    def _count_new_entry(self, entry: TimelineEntry) -> None:
        """Treat `entry` as the report of a counted goal if it can be one, else as a new goal."""
        team_id = entry.event.team_id
        unlisted_goals = [
            goal for goal in self._list_team_goals(team_id) if not self._is_listed(goal)
        ]
        recent_goals = [goal for goal in unlisted_goals if _is_near_score_rise(goal, entry)]
        missing_count = self._count_missing_goals(team_id)
        new_entry_count = sum(
            other.event.team_id == team_id and other.key not in self._known_keys
            for other in self._list_uncounted_entries()
        )
        if recent_goals:
            self._attach_entry(recent_goals[0], entry)
        elif unlisted_goals and new_entry_count > missing_count:
            nearest_goal = min(
                unlisted_goals, key=lambda goal: abs((goal.minute or 0) - entry.event.minute)
            )
            self._attach_entry(nearest_goal, entry)
        elif missing_count > 0 or not self._is_duplicate(entry):
            self._attach_entry(self._add_goal(team_id), entry)

    def _count_score_rise(self, team_id: int) -> None:
        # For one hold after a review, the score may still include the cancelled goal.
        recent_review_count = sum(
            self._now - review.changed_at < self._hold_seconds
            for review in self._list_reviews(team_id)
        )
        for _ in range(self._count_missing_goals(team_id) - recent_review_count):
            self._add_goal(team_id)

    def _attach_uncounted_entries(self, team_id: int) -> None:
        """Give a goal that has no event one that the score had overruled."""
        for entry in reversed(self._list_uncounted_entries()):
            for goal in reversed(self._list_team_goals(team_id)):
                # An old event is only the last resort: the scorer's own may still arrive.
                is_last_resort = goal.entry_key is None and goal.has_scorer_timed_out(self._now)
                if entry.event.team_id == team_id and (
                    _is_near_score_rise(goal, entry) or is_last_resort
                ):
                    self._attach_entry(goal, entry)
                    break

    def _dispute_surplus_goals(self, team_id: int) -> None:
        surplus_count = -self._count_missing_goals(team_id)
        least_certain_first = sorted(
            self._list_team_goals(team_id), key=lambda goal: (self._is_listed(goal), -goal.key)
        )
        for index, goal in enumerate(least_certain_first):
            if index >= surplus_count:
                self._replace_goal(goal, replace(goal, disputed_since=None))
            elif goal.disputed_since is None:
                self._replace_goal(goal, replace(goal, disputed_since=self._now))

    def _remove_disputed_goals(self, team_id: int) -> None:
        has_open_review = any(
            is_open_review(review, self._now) for review in self._list_reviews(team_id)
        )
        for goal in self._list_team_goals(team_id):
            if goal.disputed_since is None:
                continue
            # A goal with no event cannot be linked to its review.
            is_review = has_open_review and goal.entry_key is None
            if is_review or self._now - goal.disputed_since >= self._hold_seconds:
                self._remove_goal(goal, is_review=is_review)

    def _count_missing_goals(self, team_id: int) -> int:
        """Return the source's score minus the counted goals, or 0 if it reports no score."""
        reported_count = self._reported.get_goals(team_id)
        return 0 if reported_count is None else reported_count - len(self._list_team_goals(team_id))

    def _list_team_goals(self, team_id: int) -> list[CountedGoal]:
        return [goal for goal in self.goals if goal.team_id == team_id]

    def _list_reviews(self, team_id: int) -> list[TimelineEntry]:
        """Return the reviews of the goals of `team_id`, whichever team the review names."""
        return [
            entry
            for entry in self._entries.values()
            if entry.event.is_review
            and self._entries[entry.cancelled_key or entry.key].event.team_id == team_id
        ]

    def _list_uncounted_entries(self) -> list[TimelineEntry]:
        excluded_keys = self._cancelled_keys | {goal.entry_key for goal in self.goals}
        return [
            entry
            for entry in self._entries.values()
            if entry.event.is_goal and entry.is_listed and entry.key not in excluded_keys
        ]

    def _get_entry(self, goal: CountedGoal) -> TimelineEntry | None:
        return None if goal.entry_key is None else self._entries.get(goal.entry_key)

    def _is_listed(self, goal: CountedGoal) -> bool:
        entry = self._get_entry(goal)
        return entry is not None and entry.is_listed

    def _is_duplicate(self, entry: TimelineEntry) -> bool:
        return any(
            other.key < entry.key and is_same_incident(other.event, entry.event)
            for other in self._entries.values()
        )

    def _add_goal(self, team_id: int) -> CountedGoal:
        self.last_goal_key += 1
        goal = CountedGoal(
            key=self.last_goal_key,
            team_id=team_id,
            counted_at=self._now,
            minute=self._reported.elapsed,
            extra=self._reported.extra,
        )
        self.goals.append(goal)
        return goal

    def _attach_entry(self, goal: CountedGoal, entry: TimelineEntry) -> None:
        event = entry.event
        attached_goal = replace(
            goal,
            entry_key=entry.key,
            minute=event.minute,
            extra=event.extra,
            player_name=event.player_name,
            type=event.type,
        )
        self._replace_goal(goal, attached_goal)

    def _replace_goal(self, goal: CountedGoal, replacement: CountedGoal) -> None:
        self.goals[self.goals.index(goal)] = replacement

    def _remove_goal(self, goal: CountedGoal, *, is_review: bool) -> None:
        self.goals.remove(goal)
        self.removed_goals.append(RemovedGoal(goal, is_review))


def _is_near_score_rise(goal: CountedGoal, entry: TimelineEntry) -> bool:
    """Return whether `goal` has no event, and `entry` happened about when it was counted."""
    return goal.entry_key is None and (
        goal.minute is None or abs(goal.minute - entry.event.minute) <= MAX_SCORE_DELAY_MINUTES
    )
