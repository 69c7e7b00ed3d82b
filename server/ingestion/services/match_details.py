"""Writes a match's events, stats and lineups. Each function returns whether a row changed."""

from collections.abc import Sequence
from dataclasses import asdict

from ingestion.reconciliation.public_timeline import PublicEvent
from ingestion.records import LineupRecord, StatsRecord
from ingestion.services.changes import assign_fields
from tournament.models import Match, MatchEvent, MatchLineup, MatchStats


def save_events(match: Match, timeline: Sequence[PublicEvent]) -> bool:
    rows = [_build_event_values(item, sequence) for sequence, item in enumerate(timeline)]
    stored_events = sorted(match.events.all(), key=lambda event: event.sequence)
    if len(rows) == len(stored_events) and all(
        getattr(event, name) == value
        for event, row in zip(stored_events, rows, strict=True)
        for name, value in row.items()
    ):
        return False
    if stored_events:
        match.events.all().delete()
    MatchEvent.objects.bulk_create(MatchEvent(match=match, **row) for row in rows)
    return True


def save_stats(match: Match, records: Sequence[StatsRecord]) -> bool:
    stored_rows = {row.team_id: row for row in match.stats.all()}
    changes = [
        _save_row(stored_rows.get(record.team_id) or MatchStats(match=match), record)
        for record in records
    ]
    return any(changes)


def save_lineups(match: Match, records: Sequence[LineupRecord]) -> bool:
    stored_rows = {row.team_id: row for row in match.lineups.all()}
    changes = [
        _save_row(stored_rows.get(record.team_id) or MatchLineup(match=match), record)
        for record in records
    ]
    return any(changes)


def _save_row(row: MatchStats | MatchLineup, record: StatsRecord | LineupRecord) -> bool:
    changed_names = assign_fields(row, asdict(record))
    if changed_names:
        row.save()
    return bool(changed_names)


def _build_event_values(item: PublicEvent, sequence: int) -> dict[str, object]:
    values = dict(vars(item.event))
    return {
        "source_id": values.pop("id"),
        "sequence": sequence,
        "is_cancelled": item.is_cancelled,
        "home_goals": item.home_goals,
        "away_goals": item.away_goals,
        **values,
    }
