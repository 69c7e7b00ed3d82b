"""Loads the facts that are known before the tournament from `tournament/seed/`."""

import json
from pathlib import Path
from typing import Any

from django.db import models, transaction

from tournament.models import Match, Player, Team, Venue
from tournament.services.progress import recompute_progress
from tournament.services.versions import (
    bump_tournament_version,
    calculate_next_version,
    lock_tournament_state,
)

SEED_DIRECTORY = Path(__file__).resolve().parent.parent / "seed"

Row = dict[str, Any]


@transaction.atomic
def load_tournament() -> int:
    """Load the seed files and return the number of rows written.

    Matches and players are only inserted: once they exist, the match source owns them.
    """
    lock_tournament_state()
    row_count = (
        upsert_rows(Team, read_teams())
        + upsert_rows(Venue, read_venues())
        + insert_missing_rows(Match, read_fixtures())
        + insert_missing_rows(Player, read_players())
    )
    has_progress_changed = recompute_progress()
    if row_count or has_progress_changed:
        bump_tournament_version()
    return row_count


def upsert_rows(model: type[models.Model], rows: list[Row]) -> int:
    fields = [field for field in rows[0] if field != "id"]
    stored_rows = list(model._default_manager.values("id", *fields))
    changed = [model(**row) for row in rows if row not in stored_rows]
    model._default_manager.bulk_create(
        changed, update_conflicts=True, unique_fields=["id"], update_fields=fields
    )
    return len(changed)


def insert_missing_rows(model: type[models.Model], rows: list[Row]) -> int:
    stored_ids = set(model._default_manager.values_list("id", flat=True))
    missing = [model(**row) for row in rows if row["id"] not in stored_ids]
    model._default_manager.bulk_create(missing)
    return len(missing)


def read_seed(file_name: str) -> list[Row]:
    records: list[Row] = json.loads((SEED_DIRECTORY / file_name).read_bytes())
    return records


def read_teams() -> list[Row]:
    return [
        {
            "id": record["id"],
            "name": record["name"],
            "code": record["code"],
            "flag_code": record["flagCode"],
            "group": record["group"],
            "primary_color": record["primaryColor"],
            "secondary_color": record["secondaryColor"],
            "world_ranking": record["worldRanking"],
            "aliases": record["aliases"],
        }
        for record in read_seed("teams.json")
    ]


def read_venues() -> list[Row]:
    return [
        {"id": record["id"], "name": record["tournamentName"], "city": record["city"]}
        for record in read_seed("venues.json")
    ]


def read_fixtures() -> list[Row]:
    revision = calculate_next_version(0)
    return [
        {
            "id": record["id"],
            "stage": record["stage"],
            "group": record["group"],
            "kickoff_utc": record["kickoffUtc"],
            "venue_id": record["venueId"],
            "home_slot": record["homeSlot"],
            "away_slot": record["awaySlot"],
            "home_team_id": record["homeTeamId"],
            "away_team_id": record["awayTeamId"],
            "revision": revision,
        }
        for record in read_seed("fixtures.json")
    ]


def read_players() -> list[Row]:
    return [
        {
            "id": record["id"],
            "team_id": record["teamId"],
            "name": record["name"],
            "short_name": record["shortName"],
            "number": record["number"],
            "position": record["position"],
            "date_of_birth": record["dateOfBirth"],
            "club": record["club"],
        }
        for record in read_seed("players.json")
    ]
