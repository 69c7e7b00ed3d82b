"""All 104 real results through the database and the API, with no pairing from the source."""

from dev.replay import facts
from dev.tests.real_results import read_expected
from tournament.models import Match, Team
from tournament.tests.stored_results import store_scores

STAGE_ORDER = ("GROUP", "R32", "R16", "QF", "SF", "THIRD", "FINAL")


def store_real_results():
    """Store one stage at a time, so that each round's teams are computed from the one before."""
    for stage in STAGE_ORDER:
        matches = [match for match in facts.MATCHES.values() if match["stage"] == stage]
        for match in matches:
            Match.objects.filter(id=match["id"]).update(winner_team_id=match["winnerTeamId"])
        store_scores({match["id"]: (match["homeGoals"], match["awayGoals"]) for match in matches})


def summarise_journey(journey):
    knockout_losses = (
        step["matchId"]
        for step in journey["steps"]
        if step["stage"] != "GROUP" and step["outcome"] == "LOSS"
    )
    return {
        "groupRank": journey["groupRank"],
        "stageReached": journey["stage"],
        "finalPosition": journey["finalPosition"],
        "knockoutLossMatchId": next(knockout_losses, None),
        "matches": [summarise_step(step) for step in journey["steps"]],
    }


def summarise_step(step):
    match = facts.MATCHES[step["matchId"]]
    goals = [match["homeGoals"], match["awayGoals"]]
    goals_for, goals_against = goals if step["side"] == "HOME" else reversed(goals)
    return {
        "matchId": step["matchId"],
        "stage": step["stage"],
        "opponentTeamId": step["opponentTeamId"],
        "goalsFor": goals_for,
        "goalsAgainst": goals_against,
        "outcome": step["outcome"][0],
    }


def test_all_48_journeys_equal_real_ones(loaded_tournament, api_client):
    store_real_results()

    for expected in read_expected("journeys"):
        journey = api_client.get(f"/api/v1/teams/{expected.pop('teamId')}/journey").json()
        del expected["code"]
        for match in expected["matches"]:
            del match["decidedBy"]
        assert summarise_journey(journey) == expected


def test_only_the_champions_are_not_eliminated_after_the_final(loaded_tournament):
    store_real_results()

    assert [team.name for team in Team.objects.filter(eliminated=False)] == ["Spain"]
