from datetime import UTC, datetime

import pytest

from tournament.models import Match, MatchStatus, Player, Stage, Standing, Team, Venue
from tournament.selectors.snapshot import get_tournament_state
from tournament.services.seeding import load_tournament

pytestmark = pytest.mark.usefixtures("loaded_tournament")


def test_load_creates_the_whole_tournament():
    row_counts = [model.objects.count() for model in [Team, Venue, Match, Player, Standing]]

    assert row_counts == [48, 16, 104, 1248, 48]


def test_load_stores_no_result():
    assert set(Match.objects.values_list("status", "home_goals", "winner_team")) == {
        (MatchStatus.SCHEDULED, None, None)
    }


def test_load_stores_no_knockout_team():
    knockout_matches = Match.objects.exclude(stage=Stage.GROUP)

    assert set(knockout_matches.values_list("home_team", "away_team")) == {(None, None)}


def test_second_load_changes_nothing(api_client):
    expected_snapshot = api_client.get("/api/v1/tournament").json()

    row_count = load_tournament()

    assert (row_count, api_client.get("/api/v1/tournament").json()) == (0, expected_snapshot)


@pytest.mark.parametrize(
    ("model", "row_id", "fields"),
    [
        (Match, 1, {"status": MatchStatus.FT, "home_goals": 2, "away_goals": 0}),
        (Match, 79, {"kickoff_utc": datetime(2026, 7, 1, 2, tzinfo=UTC)}),
        (Player, 101, {"name": "Late Replacement", "rating": 7.5}),
        (Player, 102, {"is_in_squad": False}),
    ],
)
def test_second_load_keeps_what_the_source_changed(model, row_id, fields):
    model.objects.filter(id=row_id).update(**fields)

    load_tournament()

    assert model.objects.values(*fields).get(id=row_id) == fields


def test_load_applies_a_changed_team_seed():
    Team.objects.filter(code="MEX").update(primary_color="#000000")

    load_tournament()

    assert Team.objects.get(code="MEX").primary_color == "#006847"


def test_load_that_writes_a_row_raises_the_version():
    previous_version = get_tournament_state().version
    Player.objects.filter(id=101).delete()

    load_tournament()

    assert get_tournament_state().version > previous_version
