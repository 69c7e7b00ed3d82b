from dataclasses import replace

import pytest

from alerts.tests.factories import CORRECTION, GOAL, KICKOFF
from alerts.text import MAX_PLAYER_NAME_LENGTH, format_body, format_title
from tournament.models import Stage


@pytest.mark.parametrize(
    ("draft", "expected_title"),
    [
        (KICKOFF, "Kick-off: Brazil v Japan"),
        (replace(GOAL, home_goals=2, away_goals=1), "Goal! Brazil 2–1 Japan"),
        (CORRECTION, "No goal: Brazil 0–0 Japan"),
    ],
)
def test_title_uses_the_score_of_the_draft(match, draft, expected_title):
    assert format_title(match, draft) == expected_title


@pytest.mark.parametrize(
    ("draft", "expected_body"),
    [
        (GOAL, "Casemiro 56' for Brazil"),
        (replace(GOAL, minute=90, extra=6), "Casemiro 90+6' for Brazil"),
        (replace(GOAL, goal_type="PENALTY_GOAL"), "Casemiro 56' (penalty) for Brazil"),
        (replace(GOAL, goal_type="OWN_GOAL"), "Casemiro 56' (own goal) for Brazil"),
        (replace(GOAL, player_name="", minute=None), "Goal for Brazil"),
        (CORRECTION, "Disallowed after video review: Casemiro 56' for Brazil"),
        (replace(CORRECTION, is_review=False), "Withdrawn: Casemiro 56' for Brazil"),
    ],
)
def test_body_describes_the_goal(match, draft, expected_body):
    assert format_body(match, replace(draft, team_id=match.home_team_id)) == expected_body


def test_body_adds_the_article_to_a_team_name(match):
    match.home_team.name = "United States"

    body = format_body(match, replace(GOAL, player_name="Pulisic", team_id=match.home_team_id))

    assert body == "Pulisic 56' for the United States"


@pytest.mark.parametrize(
    ("stage", "expected_body"),
    [(Stage.GROUP, "Group A · Test City"), (Stage.QF, "Quarter-final · Test City")],
)
def test_kickoff_body_names_the_stage_and_the_city(match, stage, expected_body):
    match.stage = stage

    assert format_body(match, KICKOFF) == expected_body


def test_title_uses_the_placeholder_of_an_unknown_team(match):
    match.away_team = None
    match.away_placeholder = "Winner of Group F"

    assert format_title(match, KICKOFF) == "Kick-off: Brazil v Winner of Group F"


def test_body_truncates_an_oversized_player_name(match):
    body = format_body(match, replace(GOAL, player_name="x" * 5000))

    assert body == "x" * MAX_PLAYER_NAME_LENGTH + " 56'"
