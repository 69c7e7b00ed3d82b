from datetime import UTC, date, datetime, timedelta

import pytest
import time_machine
from django.utils import timezone

from images.jobs import delete_unused_images
from images.models import ImageKind
from images.services import register_image
from tournament.models import EventType, MatchStatus
from tournament.tests.factories import (
    MatchEventFactory,
    MatchFactory,
    MatchLineupFactory,
    PlayerFactory,
)

pytestmark = pytest.mark.django_db


@pytest.fixture
def player():
    return PlayerFactory()


@pytest.fixture
def get_squad(api_client, player):
    return lambda: api_client.get(f"/api/v1/teams/{player.team_id}/squad").json()


def test_unknown_team_is_not_found(api_client):
    assert api_client.get("/api/v1/teams/999/squad").status_code == 404


def test_replaced_player_is_not_listed(get_squad, player):
    PlayerFactory(team=player.team, is_in_squad=False)

    assert [member["id"] for member in get_squad()] == [player.id]


@pytest.mark.parametrize(
    ("status", "expected_appearances"),
    [(MatchStatus.SCHEDULED, 0), (MatchStatus.POSTPONED, 0), (MatchStatus.LIVE_1H, 1)],
)
def test_lineup_is_an_appearance_from_kickoff(get_squad, player, status, expected_appearances):
    match = MatchFactory(home_team=player.team, status=status)
    MatchLineupFactory(match=match, starter_player_ids=[player.id])

    assert get_squad()[0]["appearances"] == expected_appearances


def test_goal_is_listed_with_its_match_and_minute(get_squad, player):
    match = MatchFactory(away_team=player.team)
    MatchEventFactory(match=match, team=player.team, player_id=player.id, minute=90, extra=4)

    assert get_squad()[0]["goalEvents"] == [
        {"matchId": match.id, "minute": 90, "extra": 4, "type": EventType.GOAL}
    ]


@pytest.mark.parametrize(
    ("total_name", "event_type", "role", "expected_count"),
    [
        ("appearances", EventType.SUB, "player_id", 1),
        ("assists", EventType.GOAL, "assist_player_id", 2),
        ("yellow", EventType.YELLOW, "player_id", 2),
        ("red", EventType.RED, "player_id", 2),
    ],
)
def test_total_lists_one_match_id_per_occurrence(
    get_squad, player, total_name, event_type, role, expected_count
):
    match = MatchFactory(home_team=player.team)
    MatchEventFactory.create_batch(2, match=match, type=event_type, **{role: player.id})

    assert get_squad()[0]["matchIds"][total_name] == [match.id] * expected_count


def test_cancelled_goal_is_not_counted(get_squad, player):
    MatchEventFactory(match__home_team=player.team, player_id=player.id, is_cancelled=True)

    assert get_squad()[0]["goals"] == 0


@pytest.mark.parametrize(("day", "expected_age"), [(14, 25), (15, 26)])
def test_age_rises_on_the_birthday(get_squad, player, day, expected_age):
    player.date_of_birth = date(2000, 6, 15)
    player.save()

    with time_machine.travel(datetime(2026, 6, day, 12, tzinfo=UTC)):
        assert get_squad()[0]["age"] == expected_age


def test_age_comes_from_the_source_without_a_date_of_birth(get_squad, player):
    player.date_of_birth = None
    player.source_age = 19
    player.save()

    assert get_squad()[0]["age"] == 19


@pytest.mark.parametrize(
    ("file_name", "expected_url"), [("", None), ("images/a.jpg", "/media/images/a.jpg")]
)
def test_photo_url_names_only_a_stored_copy(get_squad, player, file_name, expected_url):
    player.photo = register_image("https://photos.example/a.jpg", ImageKind.PORTRAIT)
    player.photo.file = file_name
    player.photo.save()
    player.save()

    assert get_squad()[0]["photoUrl"] == expected_url


def test_query_count_is_independent_of_squad_size(get_squad, player, django_assert_num_queries):
    photo = register_image("https://photos.example/a.jpg", ImageKind.PORTRAIT)
    for teammate in PlayerFactory.create_batch(5, team=player.team, photo=photo):
        MatchEventFactory(match__home_team=player.team, player_id=teammate.id)

    with django_assert_num_queries(4):
        get_squad()


def test_photo_of_a_player_survives_pruning(player):
    player.photo = register_image("https://photos.example/a.jpg", ImageKind.PORTRAIT)
    player.save()

    with time_machine.travel(timezone.now() + timedelta(days=30)):
        assert delete_unused_images() == 0
