import pytest

from ingestion.records import Listing, PlayerRecord
from ingestion.services.players import store_players
from tournament.models import Player, TournamentState

QUINONES_ID = 116


@pytest.fixture
def squad(loaded_tournament):
    """Mexico's squad as the source reports it, by player id."""
    fields = ("id", "team_id", "name", "number", "position", "club")
    rows = Player.objects.filter(team_id=1).values(*fields)
    return {row["id"]: row | {"age": 25} for row in rows}


def store_squad(squad, invalid_ids=()):
    records = tuple(PlayerRecord(**values) for values in squad.values())
    store_players(Listing(records, frozenset(invalid_ids)))


def count_squad():
    return Player.objects.filter(team_id=1, is_in_squad=True).count()


def test_rating_and_photo_are_stored(squad):
    squad[QUINONES_ID] |= {"rating": 7.4, "photo_url": "https://images.test/116.jpg"}

    store_squad(squad)

    player = Player.objects.get(id=QUINONES_ID)
    assert (player.rating, player.photo.url) == (7.4, "https://images.test/116.jpg")


def test_version_rises_only_with_a_change(squad):
    versions = [TournamentState.objects.get().version]
    for _ in range(2):
        store_squad(squad)
        versions.append(TournamentState.objects.get().version)

    assert versions[0] < versions[1] == versions[2]


def test_replacement_joins_and_replaced_player_leaves(squad):
    squad[199] = squad.pop(QUINONES_ID) | {"id": 199, "name": "Hirving Lozano"}

    store_squad(squad)

    assert Player.objects.get(id=199, is_in_squad=True).short_name == "Lozano"
    assert not Player.objects.get(id=QUINONES_ID).is_in_squad


def test_replacement_with_reused_id_drops_previous_identity(squad):
    squad[QUINONES_ID]["name"] = "Hirving Lozano"

    store_squad(squad)

    player = Player.objects.get(id=QUINONES_ID)
    assert (player.short_name, player.date_of_birth, player.source_age) == ("Lozano", None, 25)


@pytest.mark.parametrize(
    ("stored_name", "reported_name"),
    [("Julián Quiñones", "JULIAN QUINONES"), ("Martin Ødegaard", "Martin Odegaard")],
)
def test_name_without_accents_keeps_stored_name(squad, stored_name, reported_name):
    Player.objects.filter(id=QUINONES_ID).update(name=stored_name)
    squad[QUINONES_ID]["name"] = reported_name

    store_squad(squad)

    assert Player.objects.get(id=QUINONES_ID).name == stored_name


def test_absent_number_keeps_stored_number(squad):
    del squad[QUINONES_ID]["number"]

    store_squad(squad)

    assert Player.objects.get(id=QUINONES_ID).number == 16


def test_replacement_with_reused_id_inherits_no_club_or_number(squad):
    squad[QUINONES_ID] |= {"name": "Hirving Lozano", "club": "", "number": None}

    store_squad(squad)

    player = Player.objects.get(id=QUINONES_ID)
    assert (player.club, player.number) == ("", None)


@pytest.mark.parametrize("listed_count", [0, 22])
def test_incomplete_list_removes_nobody(squad, listed_count):
    store_squad(dict(list(squad.items())[:listed_count]))

    assert count_squad() == 26


def test_player_with_invalid_record_stays_in_squad(squad):
    del squad[QUINONES_ID]

    store_squad(squad, invalid_ids=[str(QUINONES_ID)])

    assert count_squad() == 26


def test_player_of_unknown_team_keeps_last_state(squad, caplog):
    squad[QUINONES_ID]["team_id"] = 999

    store_squad(squad)

    assert count_squad() == 26
    assert "teamId is 999" in caplog.text
