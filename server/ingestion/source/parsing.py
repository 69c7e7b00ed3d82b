"""Converts reply bodies to records. An invalid record is logged and skipped."""

import json
import reprlib
from functools import lru_cache
from typing import Any

from rest_framework.exceptions import ValidationError
from rest_framework.serializers import as_serializer_error

from ingestion.invalid_records import log_invalid_field
from ingestion.records import Listing, MatchDetailRecord, MatchRecord, PlayerRecord, StandingRecord
from ingestion.source import serializers
from ingestion.source.protocol import SourceError

MAX_RECORD_COUNT = 2000

MATCH_SERIALIZER = serializers.MatchSerializer()
EVENT_SERIALIZER = serializers.EventSerializer()
STATS_SERIALIZER = serializers.StatsSerializer()
LINEUP_SERIALIZER = serializers.LineupSerializer()
STANDING_SERIALIZER = serializers.StandingSerializer()
PLAYER_SERIALIZER = serializers.PlayerSerializer()


def parse_matches(path: str, body: bytes) -> Listing[MatchRecord]:
    return _parse_listing(_decode_json(path, body), MATCH_SERIALIZER, path, "id")


def parse_standings(path: str, body: bytes) -> Listing[StandingRecord]:
    items = _decode_json(path, body)
    return _parse_listing(items, STANDING_SERIALIZER, path, "teamId")


def parse_players(path: str, body: bytes) -> Listing[PlayerRecord]:
    return _parse_listing(_decode_json(path, body), PLAYER_SERIALIZER, path, "id")


def parse_match_detail(path: str, body: bytes) -> MatchDetailRecord:
    detail = _decode_json(path, body)
    if not isinstance(detail, dict) or "match" not in detail:
        raise SourceError(f"{path} must be an object with a match, got {reprlib.repr(detail)}")
    events, stats, lineups = detail.get("events"), detail.get("stats"), detail.get("lineups")
    return MatchDetailRecord(
        match=_parse_record(detail["match"], MATCH_SERIALIZER, f"{path} match"),
        events=_parse_listing(events or [], EVENT_SERIALIZER, f"{path} events", "id"),
        stats=_parse_listing(stats or [], STATS_SERIALIZER, f"{path} stats", "teamId"),
        lineups=_parse_listing(lineups or [], LINEUP_SERIALIZER, f"{path} lineups", "teamId"),
    )


def _decode_json(path: str, body: bytes) -> Any:
    try:
        return json.loads(body)
    except (ValueError, RecursionError) as error:
        raise SourceError(f"{path} must be JSON, got {body[:60]!r}") from error


def _parse_listing(
    items: Any, serializer: serializers.RecordSerializer, location: str, id_field: str
) -> Listing[Any]:
    if not isinstance(items, list) or len(items) > MAX_RECORD_COUNT:
        raise SourceError(
            f"{location} must be an array of at most {MAX_RECORD_COUNT} records,"
            f" got {reprlib.repr(items)}"
        )
    records_by_id: dict[object, Any] = {}
    invalid_ids = set()
    for item in items:
        raw_id = item.get(id_field) if isinstance(item, dict) else None
        record_location = f"{location} record with {id_field} {reprlib.repr(raw_id)}"
        record = _parse_record(item, serializer, record_location)
        if record is None:
            invalid_ids.add(str(raw_id).strip())
            continue
        record_id = getattr(record, str(serializer.fields[id_field].source))
        if record_id in records_by_id:
            log_invalid_field(record_location, id_field, raw_id, "An earlier record has this id.")
        else:
            records_by_id[record_id] = record
    return Listing(tuple(records_by_id.values()), frozenset(invalid_ids))


def _parse_record(item: Any, serializer: serializers.RecordSerializer, location: str) -> Any:
    if not isinstance(item, dict):
        log_invalid_field(location, "the record", item, "Expected an object.")
        return None
    try:
        return _validate_record(json.dumps(item), serializer)
    except ValidationError as error:
        field_name, messages = next(iter(as_serializer_error(error).items()))
        # A list field reports its errors in a dictionary keyed by index.
        reason = messages[0] if isinstance(messages, list) else "An item is invalid."
        log_invalid_field(location, field_name, item.get(field_name), reason)
        return None


@lru_cache(maxsize=2 * MAX_RECORD_COUNT)
def _validate_record(item_json: str, serializer: serializers.RecordSerializer) -> Any:
    """Memoised, because a reply repeats nearly all records of the previous one."""
    return serializer.run_validation(json.loads(item_json))
