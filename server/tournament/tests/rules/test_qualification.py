import pytest

from tournament.rules.journey_types import Verdict
from tournament.rules.prospects import calculate_prospects, keep_finished_results
from tournament.rules.qualification import determine_certainty
from tournament.tests.rules.builders import (
    GROUP_NAMES,
    A,
    B,
    C,
    D,
    build_group,
    build_group_stage,
    build_ordered_results,
    build_tournament,
    get_team_id,
    parse_results,
    replace_first_group,
)


def get_verdict(tournament, team_id):
    return determine_certainty(tournament).verdicts[team_id]


def get_possible_ranks(group, team_id):
    return calculate_prospects(keep_finished_results(group)).finishes[team_id].ranks


def test_no_team_is_decided_before_any_result():
    assert set(determine_certainty(build_tournament()).verdicts.values()) == {Verdict.DEPENDS}


@pytest.mark.parametrize(
    ("team_id", "expected_verdict"),
    [(A, Verdict.THROUGH), (B, Verdict.THROUGH), (C, Verdict.DEPENDS), (D, Verdict.OUT)],
)
def test_finished_group_leaves_only_its_third_undecided(team_id, expected_verdict):
    assert get_verdict(build_tournament(build_ordered_results("A")), team_id) is expected_verdict


@pytest.mark.parametrize(
    ("better_groups", "expected_verdict"),
    [("BCDEFGH", Verdict.DEPENDS), ("BCDEFGHI", Verdict.OUT)],
)
def test_third_is_out_once_eight_thirds_are_better(better_groups, expected_verdict):
    results = build_ordered_results("A") | build_ordered_results(better_groups, third_margin=2)

    assert get_verdict(build_tournament(results), C) is expected_verdict


@pytest.mark.parametrize(
    ("worse_groups", "expected_verdict"), [("BCD", Verdict.DEPENDS), ("BCDE", Verdict.THROUGH)]
)
def test_third_is_through_once_four_thirds_are_worse(worse_groups, expected_verdict):
    results = build_ordered_results("A", third_margin=2) | build_ordered_results(worse_groups)

    assert get_verdict(build_tournament(results), C) is expected_verdict


def test_unfinished_group_counts_when_its_third_must_be_better():
    two_point_third = parse_results("A", "A 1-0 B, A 1-0 C, A 2-0 D, B 0-0 C, B 1-0 D, C 0-0 D")
    three_teams_on_three_points = parse_results("I", "A 1-0 B, C 1-0 D, B 1-0 C, A 1-0 D")
    results = two_point_third | build_ordered_results("BCDEFGH") | three_teams_on_three_points

    assert get_verdict(build_tournament(results), C) is Verdict.OUT


def test_team_is_out_early_when_it_lost_to_both_teams_that_it_can_catch():
    results = parse_results("A", "B 1-0 D, A 1-0 C, C 1-0 D, A 1-0 B")

    assert get_verdict(build_tournament(results), D) is Verdict.OUT


@pytest.mark.parametrize(
    ("results", "team_id"),
    [
        pytest.param("A 0-0 B, A 40-0 C, A 1-0 D, B 1-0 D, C 1-0 D", B, id="at home"),
        pytest.param("A 0-0 B, B 40-0 C, B 1-0 D, A 1-0 C, C 1-0 D", A, id="away"),
    ],
)
def test_rank_stays_possible_when_it_needs_a_margin_of_40(results, team_id):
    assert 1 in get_possible_ranks(build_group(results), team_id)


def test_rank_is_certain_when_three_way_tie_cannot_put_team_last():
    group = build_group("A 3-0 B, C 1-0 A, A 1-0 D, B 1-0 D, C 1-0 D")

    assert get_possible_ranks(group, A) == {1, 2}


def test_conduct_score_is_not_final_for_team_with_match_left():
    group = build_group("A 1-0 B, C 1-0 D, A 1-0 C, B 1-0 D", conduct={B: -20})
    scenario = next(
        scenario
        for scenario in calculate_prospects(group).scenarios
        if all(score.is_draw for score in scenario.scores)
    )

    assert scenario.finishes[B].ranks == {2, 3}


def test_live_score_decides_nothing():
    group = build_group("A 1-0 B, A 1-0 C, A 1-0 D, B 1-0 C, B 1-0 D", live="C 9-0 D")

    assert get_verdict(replace_first_group(build_tournament(), group), D) is Verdict.DEPENDS


def test_live_goal_reuses_memoised_certainty():
    results = build_ordered_results("A")
    before_goal = determine_certainty(build_tournament(results, live={3: (0, 0)}))

    assert determine_certainty(build_tournament(results, live={3: (1, 0)})) is before_goal


def test_confirmed_team_is_through_whatever_its_results():
    tournament = build_tournament(build_ordered_results("A"), confirmed={73: (D, None)})

    assert get_verdict(tournament, D) is Verdict.THROUGH


def test_confirmed_runner_up_moves_the_teams_below_it_down():
    tournament = build_tournament(build_ordered_results("A"), confirmed={73: (D, None)})

    assert (get_verdict(tournament, B), get_verdict(tournament, C)) == ("DEPENDS", "OUT")


def test_confirmed_rank_that_contradicts_unfinished_group_leaves_the_rest_undecided():
    results = parse_results("A", "B 1-0 D, A 1-0 C, C 1-0 D, A 1-0 B")
    tournament = build_tournament(results, confirmed={79: (D, None)})

    assert get_verdict(tournament, A) is Verdict.DEPENDS


def test_confirmed_ninth_best_third_displaces_the_eighth():
    results = build_group_stage("BDEFIJK") | parse_results("L", "C 2-1 D")
    eighth_id = get_team_id("L", 3)

    assert get_verdict(build_tournament(results), eighth_id) is Verdict.THROUGH
    assert get_verdict(build_tournament(results, confirmed={74: (None, C)}), eighth_id) == "OUT"


def test_team_is_out_when_all_32_places_are_confirmed_without_it():
    third_groups = iter("DFEKBIJL")
    confirmed = {
        match.id: tuple(
            get_team_id(next(third_groups) if slot[0] == "3" else slot[1], int(slot[0]))
            for slot in match.slots
        )
        for match in build_tournament().first_round_matches
    }

    verdicts = determine_certainty(build_tournament(confirmed=confirmed)).verdicts

    assert {verdicts[get_team_id(name, 4)] for name in GROUP_NAMES} == {Verdict.OUT}
