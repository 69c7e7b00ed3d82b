"""Checks what the source reports about a match against the stored fixture."""

from dataclasses import dataclass, replace
from typing import TypeVar

from ingestion.invalid_records import log_invalid_field
from ingestion.reconciliation.summary import has_kicked_off
from ingestion.records import (
    EventRecord,
    LineupRecord,
    Listing,
    MatchDetailRecord,
    MatchRecord,
    StatsRecord,
)
from tournament.models import Match, Player, Stage

TeamRecord = TypeVar("TeamRecord", EventRecord, StatsRecord, LineupRecord)


@dataclass(frozen=True)
class MatchReport:
    # The match's record in the source's list.
    summary: MatchRecord
    # None if the request for it failed.
    detail: MatchDetailRecord | None

    @property
    def match(self) -> MatchRecord:
        """The detail's record if it has one: it is newer, and agrees with the events."""
        record = self.detail.match if self.detail else None
        return record if record and record.id == self.summary.id else self.summary


def complete_teams(record: MatchRecord, match: Match) -> MatchRecord:
    """Fill in stored teams, except in a future knockout match, where null means undecided."""
    has_started = match.home_goals is not None or has_kicked_off(record)
    if match.stage != Stage.GROUP and not has_started:
        return record
    return replace(
        record,
        home_team_id=record.home_team_id or match.home_team_id,
        away_team_id=record.away_team_id or match.away_team_id,
    )


def validate_teams(record: MatchRecord, match: Match, all_team_ids: set[int]) -> bool:
    """Return whether the teams of `record` can play `match`, and log the field if they cannot."""
    is_group_match = match.stage == Stage.GROUP
    allowed_ids = {match.home_team_id, match.away_team_id} if is_group_match else all_team_ids
    location = f"match {record.id}"
    for name, team_id in (("homeTeamId", record.home_team_id), ("awayTeamId", record.away_team_id)):
        is_undecided = team_id is None and not has_kicked_off(record)
        if team_id not in allowed_ids and not is_undecided:
            log_invalid_field(location, name, team_id, "Expected a team that can play this match.")
            return False
    if record.home_team_id and record.home_team_id == record.away_team_id:
        log_invalid_field(location, "awayTeamId", record.away_team_id, "It equals homeTeamId.")
        return False
    if record.winner_team_id not in (None, *record.team_ids):
        log_invalid_field(location, "winnerTeamId", record.winner_team_id, "Expected either team.")
        return False
    return True


def remove_other_teams(
    listing: Listing[TeamRecord], match: MatchRecord, listing_name: str
) -> Listing[TeamRecord]:
    """Treat each record of a team that does not play `match` as invalid."""
    records, invalid_ids = [], set(listing.invalid_ids)
    for record in listing.records:
        if record.team_id in match.team_ids:
            records.append(record)
            continue
        location = f"a record in the {listing_name} of match {match.id}"
        log_invalid_field(location, "teamId", record.team_id, "Expected either team.")
        if isinstance(record, EventRecord):
            invalid_ids.add(record.id)
    return Listing(tuple(records), frozenset(invalid_ids))


def complete_player_names(events: Listing[EventRecord]) -> Listing[EventRecord]:
    """Take the name from the squad where an event identifies its player only by id."""
    player_ids = [
        event.player_id for event in events.records if event.player_id and not event.player_name
    ]
    names: dict[int | None, str] = dict(
        Player.objects.filter(id__in=player_ids).values_list("id", "name")
    )
    records = tuple(
        replace(event, player_name=event.player_name or names.get(event.player_id, ""))
        for event in events.records
    )
    return replace(events, records=records)
