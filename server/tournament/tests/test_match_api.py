import pytest

from tournament.tests.factories import (
    MatchEventFactory,
    MatchFactory,
    MatchLineupFactory,
    MatchStatsFactory,
    PlayerFactory,
)

pytestmark = pytest.mark.django_db


@pytest.fixture
def match():
    return MatchFactory()


def get_detail(api_client, match):
    return api_client.get(f"/api/v1/matches/{match.id}").json()


def test_detail_has_the_match_as_the_snapshot_does(api_client, match):
    expected_match = api_client.get("/api/v1/tournament").json()["matches"][0]

    assert get_detail(api_client, match)["match"] == expected_match


def test_events_are_in_timeline_order(api_client, match):
    MatchEventFactory(match=match, source_id="a", sequence=1)
    MatchEventFactory(match=match, source_id="b", sequence=0)

    assert [event["id"] for event in get_detail(api_client, match)["events"]] == ["b", "a"]


def test_event_has_the_short_name_of_its_player(api_client, match):
    player = PlayerFactory(name="Virgil van Dijk", short_name="Van Dijk")
    MatchEventFactory(match=match, player_id=player.id, player_name=player.name)

    assert get_detail(api_client, match)["events"][0]["playerShortName"] == "Van Dijk"


def test_event_of_an_unknown_player_uses_the_full_name_as_short_name(api_client, match):
    MatchEventFactory(match=match, player_id=1, player_name="New Player")

    assert get_detail(api_client, match)["events"][0]["playerShortName"] == "New Player"


def test_detail_has_only_the_stats_and_lineups_of_its_match(api_client, match):
    for owner in [match, MatchFactory()]:
        MatchStatsFactory(match=owner)
        MatchLineupFactory(match=owner)

    detail = get_detail(api_client, match)

    assert [row["matchId"] for row in detail["stats"] + detail["lineups"]] == [match.id, match.id]


@pytest.mark.parametrize("match_id", [105, 10**30])
def test_unknown_match_returns_not_found(api_client, match_id):
    assert api_client.get(f"/api/v1/matches/{match_id}").status_code == 404


@pytest.mark.parametrize("event_count", [1, 30])
def test_detail_query_count_is_constant(api_client, match, django_assert_num_queries, event_count):
    MatchEventFactory.create_batch(event_count, match=match, player_id=PlayerFactory().id)

    with django_assert_num_queries(4):
        get_detail(api_client, match)
