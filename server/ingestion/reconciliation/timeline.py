"""Follows each incident across polls, although the source renames and omits events."""

from collections.abc import Iterable, Sequence
from dataclasses import replace
from itertools import count

from common.text import fold_name
from ingestion.reconciliation.state import HOLD_SECONDS, TimelineEntry
from ingestion.records import EventRecord, Listing
from tournament.models import EventType, Period

SHOOTOUT_EVENT_TYPES = (EventType.SHOOTOUT_GOAL, EventType.SHOOTOUT_MISS)
LAST_MINUTE_BY_PERIOD = {
    Period.FIRST_HALF: 45,
    Period.SECOND_HALF: 90,
    Period.EXTRA_TIME_FIRST_HALF: 105,
}


def merge_timeline(
    entries: Sequence[TimelineEntry], events: Listing[EventRecord], now: float
) -> list[TimelineEntry]:
    """Return an entry for each of `events`, plus the previous entries marked as missing."""
    listed_ids = {event.id for event in events.records} | events.invalid_ids
    unmatched = {entry.event.id: entry for entry in entries}
    # A similar goal after a cancelled one, such as a retaken penalty, is a new incident.
    named_ids = {event.goal_event_id for event in events.records}
    cancelled_keys = get_cancelled_keys(entries)
    renamable_ids = {
        entry.event.id for entry in entries if entry.key not in cancelled_keys
    }.difference(listed_ids, named_ids)
    new_keys = count(max((entry.key for entry in entries), default=0) + 1)

    merged = []
    for event in events.records:
        previous = unmatched.get(event.id) or next(
            (
                entry
                for entry in unmatched.values()
                if entry.event.id in renamable_ids and is_same_incident(entry.event, event)
            ),
            None,
        )
        if previous:
            del unmatched[previous.event.id]
            merged.append(replace(previous, event=event, missing_since=None))
        else:
            merged.append(TimelineEntry(key=next(new_keys), event=event, changed_at=now))
    merged += [
        replace(entry, missing_since=now)
        if entry.is_listed and entry.event.id not in listed_ids
        else entry
        for entry in unmatched.values()
    ]
    return sorted(merged, key=lambda entry: _get_sort_key(entry.event))


def remove_expired_entries(entries: Sequence[TimelineEntry], now: float) -> list[TimelineEntry]:
    """Remove entries missing for the whole hold. A cancelled goal stays with its review."""
    held_entries = [
        entry
        for entry in entries
        if entry.missing_since is None or now - entry.missing_since < HOLD_SECONDS
    ]
    retained_keys = {entry.key for entry in held_entries} | get_cancelled_keys(held_entries)
    return [entry for entry in entries if entry.key in retained_keys]


def get_cancelled_keys(entries: Iterable[TimelineEntry]) -> set[int]:
    return {entry.cancelled_key for entry in entries if entry.cancelled_key is not None}


def is_same_incident(first: EventRecord, second: EventRecord) -> bool:
    minute_difference = (first.minute + (first.extra or 0)) - (second.minute + (second.extra or 0))
    return (
        (first.type == second.type or (first.is_goal and second.is_goal))
        and first.team_id == second.team_id
        and first.kick_number == second.kick_number
        and not has_different_players(first, second)
        and abs(minute_difference) <= 1
    )


def has_different_players(first: EventRecord, second: EventRecord) -> bool:
    """Return False if either event leaves its player unidentified."""
    if first.player_id and second.player_id:
        return first.player_id != second.player_id
    if first.player_name and second.player_name:
        return fold_name(first.player_name) != fold_name(second.player_name)
    return False


def _get_sort_key(event: EventRecord) -> tuple[int, int, int, int]:
    period_index = Period.values.index(event.period or _infer_period(event))
    return period_index, event.minute, event.extra or 0, event.kick_number or 0


def _infer_period(event: EventRecord) -> str:
    if event.type in SHOOTOUT_EVENT_TYPES:
        return Period.SHOOTOUT
    return next(
        (period for period, minute in LAST_MINUTE_BY_PERIOD.items() if event.minute <= minute),
        Period.EXTRA_TIME_SECOND_HALF,
    )
