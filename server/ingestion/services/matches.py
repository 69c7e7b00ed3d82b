"""Stores the source's match reports, with their alerts."""

import logging
from collections.abc import Sequence
from dataclasses import asdict, fields
from datetime import datetime

from django.db import transaction

from alerts.outbox import enqueue_alerts
from common.rows import assign_fields
from ingestion.invalid_records import log_invalid_field
from ingestion.models import MatchTracker
from ingestion.reconciliation.match import reconcile_match
from ingestion.reconciliation.public_timeline import build_public_timeline
from ingestion.reconciliation.state import MatchHistory, MatchState
from ingestion.records import MatchDetailRecord, MatchRecord
from ingestion.schedule import calculate_digest
from ingestion.services.changes import ChangeLevel
from ingestion.services.match_details import save_events, save_lineups, save_stats
from ingestion.services.reports import (
    MatchReport,
    complete_player_names,
    complete_teams,
    remove_other_teams,
    validate_teams,
)
from tournament.models import Match, Stage, Team
from tournament.services.versions import calculate_next_version

logger = logging.getLogger(__name__)

CLOCK_FIELDS = {"elapsed", "extra"}


def store_reports(reports: Sequence[MatchReport], now: datetime) -> ChangeLevel:
    """Store each report atomically. The caller holds the tournament state lock."""
    match_ids = [report.summary.id for report in reports]
    matches = Match.objects.prefetch_related("events", "stats", "lineups").in_bulk(match_ids)
    trackers = MatchTracker.objects.in_bulk(match_ids)
    team_ids = set(Team.objects.values_list("id", flat=True))
    level = ChangeLevel.NONE
    for report in reports:
        match = matches[report.summary.id]
        tracker = trackers.get(match.id) or MatchTracker(match=match)
        try:
            with transaction.atomic():
                match_level = _store_report(report, match, tracker, team_ids, now)
        except Exception:
            # The tracker is rolled back too, so the next pass retries this match.
            logger.exception("Storing match %s failed", match.id)
        else:
            level = max(level, match_level)
    return level


def _store_report(
    report: MatchReport, match: Match, tracker: MatchTracker, team_ids: set[int], now: datetime
) -> ChangeLevel:
    record = complete_teams(report.match, match)
    level = ChangeLevel.NONE
    if validate_teams(record, match, team_ids):
        level = _apply_record(record, report.detail, match, tracker, now)
    tracker.summary_digest = calculate_digest(report.summary)
    tracker.detail_read_at = now if report.detail else None
    tracker.save()
    return level


def _apply_record(
    record: MatchRecord,
    detail: MatchDetailRecord | None,
    match: Match,
    tracker: MatchTracker,
    now: datetime,
) -> ChangeLevel:
    previous = _load_state(match, tracker)
    events = None
    if detail:
        events = complete_player_names(remove_other_teams(detail.events, record, "events"))
    result = reconcile_match(previous, record, events, now)
    if result.discard_reason:
        log_invalid_field(f"match {match.id}", "status", record.status, result.discard_reason)
        return ChangeLevel.NONE

    level = _save_match(match, result.state, detail)
    enqueue_alerts(match, result.alert_drafts)
    tracker.history = asdict(result.state.history)
    tracker.has_running_timer = result.has_running_timer
    return level


def _load_state(match: Match, tracker: MatchTracker) -> MatchState:
    values = {field.name: getattr(match, field.name) for field in fields(MatchRecord)}
    return MatchState(
        summary=MatchRecord(**values),
        is_knockout=match.stage != Stage.GROUP,
        finished_at=match.finished_at,
        history=MatchHistory.from_json(tracker.history),
    )


def _save_match(match: Match, state: MatchState, detail: MatchDetailRecord | None) -> ChangeLevel:
    levels = [_assign_summary(match, state), save_events(match, build_public_timeline(state))]
    if detail:
        stats = remove_other_teams(detail.stats, state.summary, "stats")
        lineups = remove_other_teams(detail.lineups, state.summary, "lineups")
        levels += [save_stats(match, stats.records), save_lineups(match, lineups.records)]
    if max(levels) > ChangeLevel.NONE:
        match.revision = calculate_next_version(match.revision)
        match.save()
    return max(levels)


def _assign_summary(match: Match, state: MatchState) -> ChangeLevel:
    values = asdict(state.summary) | {"finished_at": state.finished_at}
    if state.is_knockout:
        values["source_home_team_id"] = state.summary.home_team_id
        values["source_away_team_id"] = state.summary.away_team_id
    if len(state.summary.team_ids) < 2:
        # recompute_progress completes a partial pairing from the bracket.
        del values["home_team_id"], values["away_team_id"]
    changed_names = assign_fields(match, values)
    if not changed_names:
        return ChangeLevel.NONE
    return ChangeLevel.RESPONSE if changed_names <= CLOCK_FIELDS else ChangeLevel.PROGRESS
