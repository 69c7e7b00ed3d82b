from dataclasses import replace

import pytest

from tournament.rules.conduct import Card, calculate_conduct_scores

YELLOW = Card(match_id=1, team_id=1, player_id=101)
DIRECT_RED = replace(YELLOW, is_red=True)
SECOND_YELLOW = replace(DIRECT_RED, is_second_yellow=True)
OFFICIAL_YELLOW = replace(YELLOW, player_id=None)


@pytest.mark.parametrize(
    ("cards", "expected_score"),
    [
        pytest.param([], 0, id="no card"),
        pytest.param([YELLOW], -1, id="yellow"),
        pytest.param([YELLOW, SECOND_YELLOW], -3, id="second yellow"),
        pytest.param([YELLOW, YELLOW, DIRECT_RED], -3, id="two yellows and an unflagged red"),
        pytest.param([DIRECT_RED], -4, id="direct red"),
        pytest.param([YELLOW, DIRECT_RED], -5, id="yellow and direct red"),
        pytest.param([YELLOW, replace(YELLOW, match_id=2)], -2, id="yellows in two matches"),
        pytest.param([OFFICIAL_YELLOW, OFFICIAL_YELLOW], -2, id="two team officials"),
    ],
)
def test_calculate_conduct_scores_deducts_once_per_person_per_match(cards, expected_score):
    assert calculate_conduct_scores(cards)[1] == expected_score
