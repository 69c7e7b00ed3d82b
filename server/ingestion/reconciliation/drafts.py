"""Turns changes to the counted goals into alerts."""

from collections.abc import Sequence
from dataclasses import replace

from alerts.drafts import AlertDraft, AlertType
from ingestion.reconciliation.goals import RemovedGoal
from ingestion.reconciliation.state import CountedGoal, TimelineEntry
from ingestion.records import MatchRecord
from tournament.models import MatchStatus

LAST_KICKOFF_ALERT_MINUTE = 10


def draft_kickoff_alerts(summary: MatchRecord) -> list[AlertDraft]:
    is_recent = (
        summary.status == MatchStatus.LIVE_1H
        and (summary.elapsed or 0) <= LAST_KICKOFF_ALERT_MINUTE
    )
    return [AlertDraft(AlertType.KICKOFF)] if is_recent else []


def draft_corrections(
    removed_goals: Sequence[RemovedGoal], goals: Sequence[CountedGoal], summary: MatchRecord
) -> list[AlertDraft]:
    return [
        replace(
            _draft_alert(AlertType.CORRECTION, removed.goal, goals, summary),
            is_review=removed.is_review,
        )
        for removed in removed_goals
        if not removed.goal.is_alert_pending
    ]


def draft_goal_alerts(
    goals: Sequence[CountedGoal], entries: Sequence[TimelineEntry], summary: MatchRecord, now: float
) -> tuple[list[CountedGoal], list[AlertDraft]]:
    """Return the updated goals, and the alerts that are due in the order of counting."""
    listed_keys = {entry.key for entry in entries if entry.is_listed}
    updated_goals = list(goals)
    drafts = []
    for index, goal in enumerate(goals):
        is_disputed = goal.disputed_since is not None
        if goal.is_alert_pending:
            is_withdrawn = is_disputed and goal.entry_key not in listed_keys
            if is_withdrawn or not (goal.player_name or goal.has_scorer_timed_out(now)):
                break
            drafts.append(_draft_alert(AlertType.GOAL, goal, goals[: index + 1], summary))
            updated_goals[index] = replace(goal, is_alert_pending=False)
        # The score in each later alert depends on whether this goal stands.
        if is_disputed:
            break
    return updated_goals, drafts


def skip_goal_alerts(goals: Sequence[CountedGoal]) -> list[CountedGoal]:
    return [replace(goal, is_alert_pending=False) for goal in goals]


def count_score(goals: Sequence[CountedGoal], match: MatchRecord) -> tuple[int, int]:
    home_goals = sum(goal.team_id == match.home_team_id for goal in goals)
    return home_goals, len(goals) - home_goals


def _draft_alert(
    alert_type: AlertType,
    goal: CountedGoal,
    score_goals: Sequence[CountedGoal],
    summary: MatchRecord,
) -> AlertDraft:
    home_goals, away_goals = count_score(score_goals, summary)
    return AlertDraft(
        type=alert_type,
        goal_key=str(goal.key),
        home_goals=home_goals,
        away_goals=away_goals,
        team_id=goal.team_id,
        player_name=goal.player_name,
        minute=goal.minute,
        extra=goal.extra,
        goal_type=goal.type,
    )
