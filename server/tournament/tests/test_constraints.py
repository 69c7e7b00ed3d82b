import pytest
from django.db import IntegrityError

from tournament.models import Stage, TournamentState
from tournament.tests.factories import (
    MatchEventFactory,
    MatchFactory,
    MatchStatsFactory,
    PlayerFactory,
    StandingFactory,
    TeamFactory,
)

pytestmark = pytest.mark.django_db


@pytest.mark.parametrize(
    ("create_row", "fields", "constraint_name"),
    [
        (TeamFactory, {"group": "M"}, "team_group_valid"),
        (TeamFactory, {"primary_color": "green"}, "team_colors_valid"),
        (StandingFactory, {"rank": 5}, "standing_ranks_valid"),
        (StandingFactory, {"played": 1}, "standing_results_sum_to_played"),
        (PlayerFactory, {"position": "ST"}, "player_position_valid"),
        (PlayerFactory, {"rating": 10.1}, "player_rating_valid"),
        (PlayerFactory, {"date_of_birth": None}, "player_age_known"),
        (MatchFactory, {"status": "ABANDONED"}, "match_status_valid"),
        (MatchFactory, {"stage": Stage.FINAL, "group": "A"}, "match_group_only_in_group_stage"),
        (MatchFactory, {"home_goals": 1}, "match_goals_set_together"),
        (MatchFactory, {"away_pens": 1}, "match_pens_set_together"),
        (MatchEventFactory, {"type": "CORNER"}, "event_type_valid"),
        (MatchStatsFactory, {"possession": 101}, "stats_possession_valid"),
        (TournamentState.objects.create, {"id": 2}, "tournament_state_singleton"),
    ],
)
def test_database_rejects_an_invalid_row(create_row, fields, constraint_name):
    with pytest.raises(IntegrityError, match=constraint_name):
        create_row(**fields)


def test_team_cannot_play_itself():
    team = TeamFactory()

    with pytest.raises(IntegrityError, match="match_teams_differ"):
        MatchFactory(home_team=team, away_team=team)


def test_winner_must_be_a_participant():
    with pytest.raises(IntegrityError, match="match_winner_is_participant"):
        MatchFactory(winner_team=TeamFactory())


def test_event_id_is_unique_only_within_a_match():
    event = MatchEventFactory(source_id="e1")
    MatchEventFactory(source_id="e1")

    with pytest.raises(IntegrityError, match="event_source_id_unique"):
        MatchEventFactory(source_id="e1", match=event.match)
