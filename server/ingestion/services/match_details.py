"""Writes a match's events, stats and lineups."""

from collections.abc import Sequence
from dataclasses import asdict, fields

from common.rows import assign_fields
from ingestion.reconciliation.public_timeline import PublicEvent
from ingestion.records import EventRecord, LineupRecord, StatsRecord
from ingestion.services.changes import ChangeLevel
from tournament.models import IN_PROGRESS_STATUSES, Match, MatchEvent, MatchLineup, MatchStats

# The fields that have one name in EventRecord and in MatchEvent.
SHARED_EVENT_FIELDS = [field.name for field in fields(EventRecord) if field.name != "id"]


def save_events(match: Match, timeline: list[PublicEvent]) -> ChangeLevel:
    stored_rows = sorted(match.events.all(), key=lambda row: row.sequence)
    stored_timeline = [_read_event_row(row) for row in stored_rows]
    if stored_timeline == timeline:
        return ChangeLevel.NONE
    if stored_rows:
        match.events.all().delete()
    MatchEvent.objects.bulk_create(
        _build_event_row(match, item, sequence) for sequence, item in enumerate(timeline)
    )
    if match.status not in IN_PROGRESS_STATUSES:
        # A card in a finished match changes the conduct score, and with it the standings.
        return ChangeLevel.PROGRESS
    has_same_goals = _select_goals(stored_timeline) == _select_goals(timeline)
    return ChangeLevel.RESPONSE if has_same_goals else ChangeLevel.VERSION


def save_stats(match: Match, records: Sequence[StatsRecord]) -> ChangeLevel:
    stored_rows = {row.team_id: row for row in match.stats.all()}
    if match.home_goals is None:
        # Only an abandoned match that starts again has stats and no score.
        changes = [bool(row.delete()) for row in stored_rows.values()]
    else:
        changes = [
            _save_row(stored_rows.get(record.team_id) or MatchStats(match=match), record)
            for record in records
        ]
    if not any(changes):
        return ChangeLevel.NONE
    return ChangeLevel.RESPONSE if match.status in IN_PROGRESS_STATUSES else ChangeLevel.VERSION


def save_lineups(match: Match, records: Sequence[LineupRecord]) -> ChangeLevel:
    stored_rows = {row.team_id: row for row in match.lineups.all()}
    changes = [
        _save_row(stored_rows.get(record.team_id) or MatchLineup(match=match), record)
        for record in records
    ]
    return ChangeLevel.VERSION if any(changes) else ChangeLevel.NONE


def _save_row(row: MatchStats | MatchLineup, record: StatsRecord | LineupRecord) -> bool:
    changed_names = assign_fields(row, asdict(record))
    if changed_names:
        row.save()
    return bool(changed_names)


def _select_goals(timeline: Sequence[PublicEvent]) -> list[PublicEvent]:
    return [item for item in timeline if item.event.is_goal]


def _read_event_row(row: MatchEvent) -> PublicEvent:
    values = {name: getattr(row, name) for name in SHARED_EVENT_FIELDS}
    event = EventRecord(id=row.source_id, **values)
    return PublicEvent(event, row.is_cancelled, row.home_goals, row.away_goals)


def _build_event_row(match: Match, item: PublicEvent, sequence: int) -> MatchEvent:
    return MatchEvent(
        match=match,
        source_id=item.event.id,
        sequence=sequence,
        is_cancelled=item.is_cancelled,
        home_goals=item.home_goals,
        away_goals=item.away_goals,
        **{name: getattr(item.event, name) for name in SHARED_EVENT_FIELDS},
    )
