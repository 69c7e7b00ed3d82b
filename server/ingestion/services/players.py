"""Applies the source's squad changes, photos and ratings."""

from collections import Counter
from collections.abc import Iterable, Mapping, Sequence

from django.db import transaction

from common.rows import assign_fields
from common.text import fold_name
from images.models import ImageKind, RemoteImage
from images.services import register_images
from ingestion.invalid_records import log_invalid_field
from ingestion.records import Listing, PlayerRecord
from ingestion.services.changes import ChangeLevel, propagate_change
from tournament.models import Player, Team
from tournament.services.versions import lock_tournament_state
from tournament.short_names import derive_short_name

# The smallest squad that the regulations allow. A shorter list is incomplete, and removes nobody.
MIN_SQUAD_SIZE = 23
UPDATED_FIELDS = [
    "team",
    "name",
    "short_name",
    "number",
    "position",
    "date_of_birth",
    "source_age",
    "club",
    "rating",
    "is_in_squad",
    "photo",
]


@transaction.atomic
def store_players(listing: Listing[PlayerRecord]) -> None:
    lock_tournament_state()
    team_codes = dict(Team.objects.values_list("id", "code"))
    players = Player.objects.in_bulk()
    records = _remove_unknown_teams(listing.records, team_codes)
    photo_urls = [record.photo_url for record in records if record.photo_url]
    photos = register_images(photo_urls, ImageKind.PORTRAIT)

    changed_players = []
    for record in records:
        player = players.setdefault(record.id, Player(id=record.id))
        values = _build_values(record, player, photos.get(record.photo_url))
        # A different spelling of the same name keeps the curated name and short name.
        if fold_name(record.name) != fold_name(player.name) or not player.name:
            values |= _build_identity(record, team_codes[record.team_id], players.values())
        if assign_fields(player, values):
            changed_players.append(player)
    for player in _list_replaced_players(players.values(), listing):
        player.is_in_squad = False
        changed_players.append(player)

    if changed_players:
        Player.objects.bulk_create(
            changed_players,
            update_conflicts=True,
            unique_fields=["id"],
            update_fields=UPDATED_FIELDS,
        )
        propagate_change(ChangeLevel.VERSION)


def _remove_unknown_teams(
    records: Sequence[PlayerRecord], team_codes: Mapping[int, str]
) -> list[PlayerRecord]:
    for record in records:
        if record.team_id not in team_codes:
            location = f"player {record.id}"
            log_invalid_field(location, "teamId", record.team_id, "No team has this id.")
    return [record for record in records if record.team_id in team_codes]


def _build_values(
    record: PlayerRecord, player: Player, photo: RemoteImage | None
) -> dict[str, object]:
    return {
        "team_id": record.team_id,
        "number": record.number or player.number,
        "position": record.position,
        "source_age": record.age,
        "club": record.club or player.club,
        "rating": record.rating,
        "is_in_squad": True,
        "photo_id": photo.pk if photo else None,
    }


def _build_identity(
    record: PlayerRecord, team_code: str, players: Iterable[Player]
) -> dict[str, object]:
    """Return the fields for a new player, who may have taken over the id of a replaced one."""
    teammate_names = [
        name
        for player in players
        if player.team_id == record.team_id and player.id != record.id
        for name in (player.name, player.short_name)
    ]
    return {
        "name": record.name,
        "short_name": derive_short_name(record.name, team_code, teammate_names),
        "date_of_birth": None,
        "number": record.number,
        "club": record.club,
    }


def _list_replaced_players(
    players: Iterable[Player], listing: Listing[PlayerRecord]
) -> list[Player]:
    squad_sizes = Counter(record.team_id for record in listing.records)
    listed_ids = {str(record.id) for record in listing.records} | listing.invalid_ids
    return [
        player
        for player in players
        if player.is_in_squad
        and squad_sizes[player.team_id] >= MIN_SQUAD_SIZE
        and str(player.id) not in listed_ids
    ]
