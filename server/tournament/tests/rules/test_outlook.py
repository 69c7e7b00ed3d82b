from dataclasses import replace

import pytest

from tournament.rules.journey_types import Outcome, ThirdPlaceOutlook, Verdict
from tournament.rules.outlook import build_outlook
from tournament.rules.progress import calculate_progress
from tournament.tests.rules.builders import (
    A,
    B,
    C,
    D,
    build_group,
    build_ordered_results,
    build_tournament,
    parse_results,
    replace_first_group,
)

WIN, DRAW, LOSS = Outcome
# A v D and B v C remain after each of these.
CLEAR_LEADER = "A 1-0 B, C 1-0 D, A 1-0 C, B 1-0 D"
TWO_LEADERS = "A 1-1 B, C 0-0 D, A 1-0 C, B 1-0 D"
TWO_WINNERS = "A 1-0 B, D 1-0 C, A 1-0 C, D 1-0 B"
LEADER_AND_DRAWS = "A 1-0 B, C 0-0 D, A 1-0 C, B 0-0 D"
# The third has 4 points and a goal difference of +19.
STRONG_THIRDS = "A 1-0 B, A 1-0 C, A 1-0 D, B 0-0 C, B 30-0 D, C 20-0 D"


def calculate_outlook(team_id, results, other_results=(), **options):
    group = build_group(results, **options)
    tournament = replace_first_group(build_tournament(other_results), group)
    return build_outlook(calculate_progress(tournament), team_id)


def get_scenario(team_id, outcome, results, other_results=()):
    scenarios = calculate_outlook(team_id, results, other_results).last_match.scenarios
    return next(scenario for scenario in scenarios if scenario.outcome is outcome)


@pytest.mark.parametrize(
    ("results", "team_id", "outcome", "expected_verdict", "expected_text"),
    [
        (CLEAR_LEADER, A, LOSS, Verdict.THROUGH, "Through as group winners"),
        (CLEAR_LEADER, B, WIN, Verdict.THROUGH, "Through as runners-up"),
        (CLEAR_LEADER, B, LOSS, Verdict.DEPENDS, "Third: it then depends on other groups"),
        (
            CLEAR_LEADER,
            B,
            DRAW,
            Verdict.DEPENDS,
            "It depends on tie-breaks and perhaps other groups",
        ),
        (TWO_LEADERS, A, WIN, Verdict.THROUGH, "Through, and top of the group if B don’t beat C"),
        (
            TWO_LEADERS,
            A,
            LOSS,
            Verdict.DEPENDS,
            "It depends on B v C, goal margins and perhaps other groups",
        ),
        (
            TWO_LEADERS,
            D,
            WIN,
            Verdict.DEPENDS,
            "Through if C don’t beat B, or if we win by 2 or more. "
            "Otherwise it depends on goal margins and perhaps other groups",
        ),
        (
            TWO_LEADERS,
            D,
            DRAW,
            Verdict.DEPENDS,
            "Third at best: it then depends on B v C, tie-breaks and other groups. Out if C beat B",
        ),
        (TWO_WINNERS, B, LOSS, Verdict.OUT, "Out"),
        (
            LEADER_AND_DRAWS,
            B,
            WIN,
            Verdict.DEPENDS,
            "Through if D don’t beat A. Otherwise third: it then depends on other groups",
        ),
        (
            LEADER_AND_DRAWS,
            D,
            DRAW,
            Verdict.DEPENDS,
            "Through if B draw with C. Otherwise third: it then depends on other groups",
        ),
    ],
)
def test_scenario_states_what_the_outcome_means(
    results, team_id, outcome, expected_verdict, expected_text
):
    scenario = get_scenario(team_id, outcome, results)

    assert (scenario.verdict, scenario.text) == (expected_verdict, expected_text)


@pytest.mark.parametrize(
    ("results", "team_id", "outcome", "expected_text"),
    [
        (LEADER_AND_DRAWS, D, DRAW, "Through if B draw with C. Otherwise out"),
        (
            "A 3-0 B, C 0-0 D, A 0-0 C, B 3-1 D",
            A,
            LOSS,
            "Out if B don’t draw with C, or if we lose by 5 or more. Otherwise through",
        ),
        (
            "A 3-0 B, C 0-0 D, A 2-1 C, B 3-0 D",
            D,
            WIN,
            "Out if we win by no more than 2. Otherwise it depends on B v C and goal margins",
        ),
        (
            "A 1-1 B, C 0-0 D, A 0-0 C, B 3-0 D",
            A,
            DRAW,
            "Through if B beat C. Out if C beat B. Otherwise it depends on tie-breaks",
        ),
    ],
)
def test_scenario_omits_other_groups_when_third_place_cannot_qualify(
    results, team_id, outcome, expected_text
):
    other_results = {}
    for name in "BCDEFGHI":
        other_results |= parse_results(name, STRONG_THIRDS)

    assert get_scenario(team_id, outcome, results, other_results).text == expected_text


@pytest.mark.parametrize(
    ("outcome", "expected_text"),
    [
        (WIN, "Through, and top of the group if the Netherlands don’t beat the United States"),
        (LOSS, "It depends on Netherlands v United States, goal margins and perhaps other groups"),
    ],
)
def test_scenario_adds_the_article_except_in_a_fixture_name(outcome, expected_text):
    group = build_group(TWO_LEADERS)
    names = {B: "Netherlands", C: "United States"}
    teams = tuple(replace(team, name=names.get(team.id, team.name)) for team in group.teams)
    tournament = replace_first_group(build_tournament(), replace(group, teams=teams))

    scenarios = build_outlook(calculate_progress(tournament), A).last_match.scenarios

    assert {item.outcome: item.text for item in scenarios}[outcome] == expected_text


def test_scenario_states_margin_that_overturns_a_goal_difference():
    scenario = get_scenario(B, WIN, "A 0-0 B, C 1-0 D, A 3-0 C, B 1-0 D, A 1-0 D")

    assert scenario.text == "Through, and top of the group if we win by 4 or more"


def test_scenario_names_no_condition_while_two_other_matches_remain():
    scenario = get_scenario(A, LOSS, "A 1-0 B, C 0-0 D, A 0-0 C")

    assert scenario.text == "It depends on the group’s other results and perhaps other groups"


def test_outlook_is_unchanged_during_the_match():
    assert calculate_outlook(B, CLEAR_LEADER, live="B 0-3 C") == calculate_outlook(B, CLEAR_LEADER)


@pytest.mark.parametrize(
    ("results", "team_id"),
    [
        pytest.param("A 1-0 B, C 1-0 D", A, id="two matches left"),
        pytest.param(CLEAR_LEADER, D, id="already out"),
        pytest.param(f"{CLEAR_LEADER}, A 1-0 D, B 1-0 C", A, id="finished and through"),
    ],
)
def test_outlook_is_none(results, team_id):
    assert calculate_outlook(team_id, results) is None


@pytest.mark.parametrize(
    ("better_groups", "worse_groups", "expected_rank", "expected_count", "expected_subject"),
    [
        ("", "", 1, 4, "4 of 11 unfinished groups end"),
        ("BCDEFG", "HI", 7, 2, "2 of Groups J, K and L end"),
        ("BCDEFG", "HIJ", 7, 1, "1 of Groups K and L ends"),
        ("BCDEFGH", "IJ", 8, 2, "Groups K and L end"),
        ("BCDEFGH", "IJK", 8, 1, "Group L ends"),
    ],
)
def test_waiting_third_gets_rank_and_required_group_count(
    better_groups, worse_groups, expected_rank, expected_count, expected_subject
):
    results = (
        build_ordered_results("A", third_margin=2)
        | build_ordered_results(better_groups, third_margin=3)
        | build_ordered_results(worse_groups)
    )

    outlook = build_outlook(calculate_progress(build_tournament(results)), C)

    assert outlook.third_place == ThirdPlaceOutlook(
        rank=expected_rank,
        required_group_count=expected_count,
        open_groups=[name for name in "BCDEFGHIJKL" if name not in better_groups + worse_groups],
        text=f"Through if {expected_subject} with a worse third-placed team",
    )
