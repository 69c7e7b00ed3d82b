from datetime import UTC, datetime

import pytest

from tournament.models import EventType, Stage
from tournament.tests.factories import (
    MatchEventFactory,
    MatchFactory,
    StandingFactory,
    TeamFactory,
)

pytestmark = pytest.mark.django_db

URL = "/api/v1/tournament"


def test_tournament_is_empty_before_loading(api_client):
    assert api_client.get(URL).json() == {
        "version": 0,
        "teams": [],
        "matches": [],
        "standings": [],
        "projectedPairings": [],
    }


def test_matches_are_ordered_by_kickoff_and_not_by_id(api_client):
    MatchFactory(id=89, kickoff_utc=datetime(2026, 7, 4, 21, tzinfo=UTC))
    MatchFactory(id=90, kickoff_utc=datetime(2026, 7, 4, 17, tzinfo=UTC))

    matches = api_client.get(URL).json()["matches"]

    assert [match["id"] for match in matches] == [90, 89]


def test_standings_are_ordered_by_group_and_rank(api_client):
    StandingFactory(team__group="B", rank=1)
    StandingFactory(team__group="A", rank=2, official_rank=1)
    StandingFactory(team__group="A", rank=1, official_rank=2)

    standings = api_client.get(URL).json()["standings"]

    assert [(row["group"], row["rank"]) for row in standings] == [("A", 1), ("A", 2), ("B", 1)]


def test_projected_pairings_list_only_matches_with_a_projection(api_client):
    home, away = TeamFactory.create_batch(2)
    MatchFactory(id=73, stage=Stage.R32, projected_home_team=home, projected_away_team=away)
    MatchFactory(id=74, stage=Stage.R32)

    pairings = api_client.get(URL).json()["projectedPairings"]

    assert pairings == [{"matchId": 73, "homeTeamId": home.id, "awayTeamId": away.id}]


@pytest.mark.parametrize(
    ("event", "expected_count"),
    [
        ({"type": EventType.RED, "player_id": 1}, 1),
        ({"type": EventType.RED, "player_id": None}, 0),
        ({"type": EventType.RED, "player_id": 1, "is_cancelled": True}, 0),
        ({"type": EventType.YELLOW, "player_id": 1}, 0),
    ],
)
def test_red_card_count_is_the_number_of_players_sent_off(api_client, event, expected_count):
    match = MatchFactory()
    MatchEventFactory(match=match, team=match.away_team, **event)

    [row] = api_client.get(URL).json()["matches"]

    assert (row["homeRedCards"], row["awayRedCards"]) == (0, expected_count)


def test_full_tournament_takes_four_queries(
    api_client, loaded_tournament, django_assert_num_queries
):
    with django_assert_num_queries(4):
        api_client.get(URL)
