import pytest

from tournament.models import TournamentState
from tournament.tests.rules.builders import build_group_stage, parse_results
from tournament.tests.stored_results import store_scores

pytestmark = pytest.mark.usefixtures("loaded_tournament")

MEXICO_URL = "/api/v1/teams/1/journey"


@pytest.mark.parametrize("team_id", [0, 49, 10**30])
def test_get_journey_returns_404_for_unknown_team(api_client, team_id):
    assert api_client.get(f"/api/v1/teams/{team_id}/journey").status_code == 404


def test_get_journey_returns_tournament_version(api_client):
    assert api_client.get(MEXICO_URL).json()["version"] == TournamentState.objects.get().version


def test_get_journey_returns_played_step(api_client):
    store_scores({1: (2, 0)})

    assert api_client.get(MEXICO_URL).json()["steps"][0] == {
        "matchId": 1,
        "stage": "GROUP",
        "state": "PLAYED",
        "side": "HOME",
        "opponentTeamId": 2,
        "opponentPlaceholder": None,
        "projectedOpponentTeamId": None,
        "outcome": "WIN",
    }


def test_get_journey_returns_outlook_before_last_group_match(api_client):
    store_scores(parse_results("A", "A 1-0 B, C 1-0 D, A 1-0 C, B 1-0 D"))

    assert api_client.get(MEXICO_URL).json()["outlook"] == {
        "lastMatch": {
            "matchId": 53,
            "scenarios": [
                {"outcome": outcome, "verdict": "THROUGH", "text": "Through as group winners"}
                for outcome in ("WIN", "DRAW", "LOSS")
            ],
        },
        "thirdPlace": None,
    }


@pytest.mark.parametrize("results", [{}, build_group_stage()], ids=["no result", "72 results"])
def test_get_journey_runs_six_queries(api_client, django_assert_num_queries, results):
    store_scores(results)

    with django_assert_num_queries(6):
        api_client.get(MEXICO_URL)
