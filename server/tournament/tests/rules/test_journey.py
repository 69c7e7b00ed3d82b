import pytest

from tournament.rules.journey import build_journey
from tournament.rules.journey_types import JourneyStatus, Outcome, Side, StepState
from tournament.rules.progress import calculate_progress
from tournament.tests.rules.builders import (
    A,
    B,
    C,
    D,
    build_group_stage,
    build_ordered_results,
    build_tournament,
    get_team_id,
    parse_results,
)

RIVAL = get_team_id("E", 3)
QUARTER_FINAL_WON = {79: A, 92: A, 99: A}
CLEAR_LEADER = parse_results("A", "A 1-0 B, C 1-0 D, A 1-0 C, B 1-0 D")


def calculate_journey(team_id, *args, **kwargs):
    return build_journey(calculate_progress(build_tournament(*args, **kwargs)), team_id)


def calculate_knockout_journey(winners):
    """Return the journey of A, the winner of group A, who meets RIVAL in each of `winners`."""
    confirmed = dict.fromkeys(winners, (A, RIVAL))
    return calculate_journey(A, build_group_stage(), winners=winners, confirmed=confirmed)


@pytest.mark.parametrize(
    ("results", "team_id", "expected_status", "expected_stage"),
    [
        ({}, A, JourneyStatus.NOT_STARTED, "GROUP"),
        (parse_results("A", "A 1-0 B"), A, JourneyStatus.GROUP_STAGE, "GROUP"),
        (CLEAR_LEADER, A, JourneyStatus.GROUP_STAGE, "GROUP"),
        (CLEAR_LEADER, D, JourneyStatus.KNOCKED_OUT, "GROUP"),
        (build_ordered_results("A"), B, JourneyStatus.KNOCKOUT, "R32"),
        (build_ordered_results("A"), C, JourneyStatus.WAITING, "GROUP"),
    ],
)
def test_status_follows_group_results(results, team_id, expected_status, expected_stage):
    journey = calculate_journey(team_id, results)

    assert (journey.status, journey.stage) == (expected_status, expected_stage)


@pytest.mark.parametrize(
    ("winners", "expected_status", "expected_stage", "expected_position"),
    [
        ({79: A}, JourneyStatus.KNOCKOUT, "R16", None),
        ({79: RIVAL}, JourneyStatus.KNOCKED_OUT, "R32", None),
        (QUARTER_FINAL_WON | {102: RIVAL}, JourneyStatus.THIRD_PLACE_MATCH, "SF", None),
        (QUARTER_FINAL_WON | {102: A, 104: RIVAL}, JourneyStatus.PLACED, "FINAL", 2),
        (QUARTER_FINAL_WON | {102: A, 104: A}, JourneyStatus.CHAMPIONS, "FINAL", 1),
    ],
)
def test_status_follows_knockout_results(
    winners, expected_status, expected_stage, expected_position
):
    journey = calculate_knockout_journey(winners)

    assert (journey.status, journey.stage) == (expected_status, expected_stage)
    assert journey.final_position == expected_position


@pytest.mark.parametrize(
    ("winners", "expected_states"),
    [
        ({79: A}, ["PASSED"] * 2 + ["CURRENT"] + ["UPCOMING"] * 3),
        ({79: RIVAL}, ["PASSED", "ELIMINATED"] + ["UNREACHED"] * 4),
        (QUARTER_FINAL_WON | {102: A, 104: A}, ["PASSED"] * 6),
    ],
)
def test_stages_mark_progress(winners, expected_states):
    assert [stage.state for stage in calculate_knockout_journey(winners).stages] == expected_states


def test_wins_to_title_counts_remaining_rounds():
    assert calculate_knockout_journey({79: A, 92: A}).wins_to_title == 3


def test_steps_continue_to_the_final():
    steps = calculate_knockout_journey({79: A}).steps[3:]

    assert [(step.match_id, step.state, step.side) for step in steps] == [
        (79, StepState.PLAYED, Side.HOME),
        (92, StepState.NEXT, Side.HOME),
        (99, StepState.FUTURE, Side.AWAY),
        (102, StepState.FUTURE, Side.HOME),
        (104, StepState.FUTURE, Side.AWAY),
    ]


def test_steps_end_at_a_defeat():
    step = calculate_knockout_journey({79: RIVAL}).steps[-1]

    assert (step.match_id, step.outcome, step.opponent_team_id) == (79, Outcome.LOSS, RIVAL)


def test_steps_of_losing_semi_finalist_end_with_third_place_match():
    journey = calculate_knockout_journey(QUARTER_FINAL_WON | {102: RIVAL})

    assert [step.match_id for step in journey.steps[-2:]] == [102, 103]
    assert (journey.last_match_id, journey.next_match_id) == (102, 103)


def test_future_step_has_placeholder_for_unknown_opponent():
    step = calculate_knockout_journey({79: A}).steps[4]

    assert (step.opponent_team_id, step.opponent_placeholder) == (None, "England or Uzbekistan")


def test_live_match_is_next_and_has_no_outcome():
    step = calculate_journey(A, live={1: (2, 0)}).steps[0]

    assert (step.state, step.outcome) == (StepState.NEXT, None)


def test_team_that_is_out_early_keeps_its_last_match():
    journey = calculate_journey(D, CLEAR_LEADER)

    assert (journey.next_match_id, journey.projected_routes) == (53, [])


def test_qualified_third_has_no_next_match_until_its_slot_is_known():
    results = build_ordered_results("A", third_margin=2) | build_ordered_results("BCDE")

    journey = calculate_journey(C, results)

    assert (journey.status, journey.stage) == (JourneyStatus.KNOCKOUT, "R32")
    assert journey.next_match_id is None


def test_group_rank_is_none_before_the_group_starts():
    assert calculate_journey(A).group_rank is None


@pytest.mark.parametrize(("team_id", "is_certain"), [(A, True), (B, False)])
def test_group_rank_is_certain_only_when_no_result_can_change_it(team_id, is_certain):
    assert calculate_journey(team_id, CLEAR_LEADER).is_group_rank_certain is is_certain


def test_routes_list_the_slots_of_each_rank():
    routes = calculate_journey(A).projected_routes

    assert [route.possible_match_ids for route in routes] == [[79], [73], [74, 82]]


def test_route_runs_from_round_of_32_to_final():
    route = calculate_journey(A).projected_routes[1]

    assert [step.match_id for step in route.steps] == [73, 90, 97, 101, 104]


def test_current_route_follows_live_score():
    routes = calculate_journey(B, live=parse_results("A", "B 1-0 A")).projected_routes

    assert [route.is_current for route in routes] == [True, False, False]


def test_route_is_impossible_for_rank_out_of_reach():
    routes = calculate_journey(B, CLEAR_LEADER).projected_routes

    assert [route.is_possible for route in routes] == [False, True, True]


def test_third_place_route_is_impossible_when_a_third_cannot_qualify():
    results = parse_results("A", "A 1-0 B, A 1-0 C, A 1-0 D, B 0-0 D, C 0-0 D")
    results |= build_ordered_results("BCDEFGHI")

    route = calculate_journey(B, results).projected_routes[2]

    assert (route.is_possible, route.possible_match_ids) == (False, [])


def test_route_projects_opponent_from_live_table():
    live = parse_results("B", "C 2-0 A, D 1-0 B")

    step = calculate_journey(A, live=live).projected_routes[1].steps[0]

    assert (step.opponent_team_id, step.projected_opponent_team_id) == (None, get_team_id("B", 4))
