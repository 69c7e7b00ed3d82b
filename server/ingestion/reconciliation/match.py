"""Reconciles what the server knows about a match with the source's latest report."""

from dataclasses import dataclass, field, replace
from datetime import datetime, timedelta

from alerts.drafts import AlertDraft
from ingestion.reconciliation import drafts, summary
from ingestion.reconciliation.goals import GoalCounter
from ingestion.reconciliation.reviews import link_reviews
from ingestion.reconciliation.state import MAX_GAP_MINUTES, MatchHistory, MatchState, TimelineEntry
from ingestion.reconciliation.timeline import (
    get_cancelled_keys,
    merge_timeline,
    remove_expired_entries,
)
from ingestion.records import EventRecord, Listing, MatchRecord

# How long after the final whistle a match is polled at the live rate and can send alerts.
POST_MATCH_WINDOW = timedelta(minutes=30)


@dataclass(frozen=True)
class Reconciliation:
    state: MatchState
    alert_drafts: list[AlertDraft] = field(default_factory=list)
    # Whether the same report can give a different result later, because a timer is running.
    has_running_timer: bool = False
    # Set if the report's status is implausible, in which case `state` is the previous one.
    discard_reason: str | None = None


def reconcile_match(
    previous: MatchState,
    reported: MatchRecord,
    events: Listing[EventRecord] | None,
    now: datetime,
) -> Reconciliation:
    """Return the next state and its alerts. `events` is None if the timeline is unavailable."""
    history = previous.history
    if not history.has_kicked_off and not summary.has_kicked_off(reported):
        return _reset_match(previous, reported, now)
    if summary.is_rescheduled(previous.summary, reported, now):
        return _reset_match(previous, reported, now)
    if summary.is_regression(previous.summary, reported):
        return Reconciliation(previous, discard_reason="The match has already started.")
    if summary.is_result_unknown(previous.summary, reported, events):
        return Reconciliation(previous, discard_reason="No score has been reported.")
    return _reconcile_started_match(previous, reported, events, now)


def _reset_match(previous: MatchState, reported: MatchRecord, now: datetime) -> Reconciliation:
    history = MatchHistory(
        last_goal_key=previous.history.last_goal_key, reconciled_at=now.timestamp()
    )
    unstarted_summary = summary.build_unstarted_summary(reported)
    return Reconciliation(
        replace(previous, summary=unstarted_summary, finished_at=None, history=history)
    )


def _reconcile_started_match(
    previous: MatchState, reported: MatchRecord, events: Listing[EventRecord] | None, now: datetime
) -> Reconciliation:
    timestamp = now.timestamp()
    entries = _update_entries(previous.history, reported, events, timestamp)
    counter = GoalCounter(previous.history, entries, reported, timestamp)
    counter.count_goals()
    goals = counter.goals
    score = drafts.count_score(goals, reported)
    match = summary.build_started_summary(previous, reported, *score)
    is_after_gap = _is_after_gap(previous, reported, timestamp)
    finished_at = summary.calculate_finished_at(previous, match, now)

    is_first_report = previous.history.reconciled_at is None
    is_closed = finished_at is not None and now - finished_at > POST_MATCH_WINDOW
    if is_first_report or is_closed or (is_after_gap and finished_at):
        goals = drafts.skip_goal_alerts(goals)
    elif is_after_gap:
        goals = drafts.skip_goal_alerts(goals[:-1]) + goals[-1:]
    goals, goal_drafts = drafts.draft_goal_alerts(goals, entries, match, timestamp)
    alert_drafts = [
        *([] if previous.history.has_kicked_off else drafts.draft_kickoff_alerts(match)),
        *([] if is_closed else drafts.draft_corrections(counter.removed_goals, goals, match)),
        *goal_drafts,
    ]

    history = MatchHistory(
        entries=tuple(entries),
        goals=tuple(goals),
        last_goal_key=counter.last_goal_key,
        has_kicked_off=True,
        reconciled_at=timestamp,
    )
    state = replace(previous, summary=match, finished_at=finished_at, history=history)
    return Reconciliation(
        state,
        alert_drafts=alert_drafts[-1:] if is_after_gap else alert_drafts,
        has_running_timer=_has_running_timer(state, reported),
    )


def _update_entries(
    history: MatchHistory, reported: MatchRecord, events: Listing[EventRecord] | None, now: float
) -> list[TimelineEntry]:
    entries = [entry for entry in history.entries if entry.event.team_id in reported.team_ids]
    # With any score but 0-0, an empty timeline is an omission and not a deletion of every event.
    if events and (events.records or reported.home_goals == reported.away_goals == 0):
        entries = merge_timeline(entries, events, now)
    return remove_expired_entries(link_reviews(entries, reported, now), now)


def _is_after_gap(previous: MatchState, reported: MatchRecord, now: float) -> bool:
    clock_minutes = (reported.elapsed or 0) - (previous.summary.elapsed or 0)
    return clock_minutes > MAX_GAP_MINUTES or previous.history.is_outdated(now)


def _has_running_timer(state: MatchState, reported: MatchRecord) -> bool:
    entries = state.history.entries
    cancelled_keys = get_cancelled_keys(entries)
    return (
        any(goal.is_alert_pending for goal in state.history.goals)
        or any(not entry.is_listed and entry.key not in cancelled_keys for entry in entries)
        or any(
            reported.get_goals(team_id) not in (None, state.summary.get_goals(team_id))
            for team_id in reported.team_ids
        )
    )
