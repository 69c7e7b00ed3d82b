"""Rules for a match's status, clock and result."""

from dataclasses import replace
from datetime import datetime, timedelta

from ingestion.reconciliation.state import MatchState
from ingestion.records import EventRecord, Listing, MatchRecord
from tournament.models import STARTED_STATUSES, MatchStatus

REGULATION_MINUTES = 90
# Stands for the length of a match whose end the server did not observe.
ASSUMED_MATCH_DURATION = timedelta(hours=3)


def has_kicked_off(reported: MatchRecord) -> bool:
    if reported.status == MatchStatus.SUSPENDED:
        # Weather can suspend a match before its first minute.
        return bool(reported.elapsed or reported.home_goals or reported.away_goals)
    return reported.status in STARTED_STATUSES


def is_rescheduled(previous: MatchRecord, reported: MatchRecord, now: datetime) -> bool:
    """Return whether an abandoned match starts again from the beginning at a new time."""
    return (
        reported.status == MatchStatus.SCHEDULED
        and previous.status in (MatchStatus.POSTPONED, MatchStatus.SUSPENDED)
        and reported.kickoff_utc > now
    )


def is_regression(previous: MatchRecord, reported: MatchRecord) -> bool:
    """Return whether the source reports a started match as one that has not been played."""
    return reported.status == MatchStatus.SCHEDULED or (
        reported.status == MatchStatus.POSTPONED and previous.status == MatchStatus.FT
    )


def is_result_unknown(
    previous: MatchRecord, reported: MatchRecord, events: Listing[EventRecord] | None
) -> bool:
    """Return whether a finished match would count as 0-0 only for lack of any score or event."""
    return (
        reported.status == MatchStatus.FT
        and previous.home_goals is None
        and reported.home_goals is None
        and reported.winner_team_id is None
        and not (events and events.records)
    )


def build_unstarted_summary(reported: MatchRecord) -> MatchRecord:
    return MatchRecord(
        id=reported.id,
        kickoff_utc=reported.kickoff_utc,
        status=reported.status,
        home_team_id=reported.home_team_id,
        away_team_id=reported.away_team_id,
    )


def build_started_summary(
    previous: MatchState, reported: MatchRecord, home_goals: int, away_goals: int
) -> MatchRecord:
    """Combine the counted score with `reported`, keeping the values that it leaves null."""
    clock = previous.summary if reported.elapsed is None else reported
    keeps_shootout = reported.home_pens is None and home_goals == away_goals
    shootout = previous.summary if keeps_shootout else reported
    summary = replace(
        reported,
        elapsed=clock.elapsed,
        extra=clock.extra,
        home_goals=home_goals,
        away_goals=away_goals,
        home_pens=shootout.home_pens,
        away_pens=shootout.away_pens,
        winner_team_id=None,
    )
    if summary.status != MatchStatus.FT:
        return summary
    if not previous.is_knockout:
        return replace(summary, winner_team_id=_find_leader_id(summary))
    # The counted score can be held above the source's, so the source's result has priority.
    result = summary if reported.home_goals is None or keeps_shootout else reported
    if winner_team_id := reported.winner_team_id or _find_leader_id(result):
        return replace(summary, winner_team_id=winner_team_id)
    return replace(summary, status=_infer_playing_status(summary))


def calculate_finished_at(
    previous: MatchState, summary: MatchRecord, now: datetime
) -> datetime | None:
    if summary.status != MatchStatus.FT:
        return None
    if previous.finished_at:
        return previous.finished_at
    if previous.history.has_kicked_off and not previous.history.is_outdated(now.timestamp()):
        return now
    return min(now, summary.kickoff_utc + ASSUMED_MATCH_DURATION)


def _find_leader_id(match: MatchRecord) -> int | None:
    home_result = (match.home_goals or 0, match.home_pens or 0)
    away_result = (match.away_goals or 0, match.away_pens or 0)
    if home_result == away_result:
        return None
    return match.home_team_id if home_result > away_result else match.away_team_id


def _infer_playing_status(summary: MatchRecord) -> str:
    """Return the status of a knockout match that the source reports as FT with no winner."""
    if summary.home_pens is not None:
        return MatchStatus.PEN
    return MatchStatus.ET if (summary.elapsed or 0) > REGULATION_MINUTES else MatchStatus.LIVE_2H
