import pytest

from tournament.rules.progress import calculate_progress
from tournament.rules.tables import calculate_table
from tournament.tests.rules.builders import (
    GROUP_NAMES,
    HEAD_TO_HEAD_RESULTS,
    A,
    B,
    C,
    D,
    build_group,
    build_ordered_results,
    build_tournament,
    get_team_id,
    parse_results,
)

ALL_DRAWN = "A 0-0 B, A 0-0 C, A 0-0 D, B 0-0 C, B 0-0 D, C 0-0 D"


def list_official_order(group, confirmed_ranks=()):
    return [row.team_id for row in calculate_table(group, dict(confirmed_ranks))]


def list_display_order(group):
    return [row.team_id for row in sorted(calculate_table(group, {}), key=lambda row: row.rank)]


def test_display_order_puts_goal_difference_before_head_to_head():
    assert list_display_order(build_group(HEAD_TO_HEAD_RESULTS)) == [B, A, D, C]


def test_display_order_puts_goals_for_before_provider_rank():
    group = build_group("A 0-0 B, C 1-1 D", provider_ranks={A: 1, B: 2, C: 3, D: 4})

    assert list_display_order(group) == [C, D, A, B]


def test_display_order_uses_provider_rank_for_level_teams():
    group = build_group(ALL_DRAWN, provider_ranks={A: 4, B: 2, C: 1, D: 3})

    assert list_display_order(group) == [C, B, D, A]


def test_display_order_uses_official_order_without_provider_rank():
    assert list_display_order(build_group(ALL_DRAWN, conduct={A: -1})) == [B, C, D, A]


@pytest.mark.parametrize(
    ("results", "expected_order"),
    [
        pytest.param(HEAD_TO_HEAD_RESULTS, [A, B, D, C], id="head-to-head points"),
        pytest.param(
            "A 1-0 B, B 3-0 C, C 1-0 A, A 9-0 D, B 1-0 D, C 9-0 D",
            [B, A, C, D],
            id="head-to-head goal difference",
        ),
        pytest.param(
            "A 0-0 B, B 2-2 C, C 1-1 A, A 9-0 D, B 5-0 D, C 1-0 D",
            [C, B, A, D],
            id="head-to-head goals",
        ),
        pytest.param(
            "B 1-0 A, A 3-1 C, C 2-0 B, A 1-0 D, B 1-0 D, C 9-0 D",
            [A, C, B, D],
            id="three teams separated at once",
        ),
        pytest.param(
            "B 2-1 A, A 1-0 C, C 1-0 B, A 9-0 D, B 1-0 D, C 1-0 D",
            [B, A, C, D],
            id="head-to-head applied again to the teams still level",
        ),
        pytest.param(
            "A 0-0 B, A 1-0 C, A 1-0 D, B 2-0 C, B 1-0 D, D 1-0 C",
            [B, A, D, C],
            id="overall goal difference",
        ),
        pytest.param(
            "A 0-0 B, A 1-0 C, A 1-0 D, B 2-1 C, B 1-0 D, D 1-0 C",
            [B, A, D, C],
            id="overall goals",
        ),
        pytest.param(ALL_DRAWN, [A, B, C, D], id="world ranking"),
    ],
)
def test_official_order_applies_tie_break(results, expected_order):
    assert list_official_order(build_group(results)) == expected_order


def test_official_order_puts_conduct_score_before_world_ranking():
    group = build_group(ALL_DRAWN, conduct={A: -3, B: -2, C: -1})

    assert list_official_order(group) == [D, C, B, A]


def test_official_order_gives_confirmed_team_its_rank():
    assert list_official_order(build_group(ALL_DRAWN), {C: 1, A: 3}) == [C, B, A, D]


def test_table_counts_live_score():
    leader = calculate_table(build_group("A 1-1 B", live="A 3-1 C"), {})[0]

    assert (leader.team_id, leader.played, leader.won, leader.drawn, leader.lost) == (A, 2, 1, 1, 0)
    assert leader.record[:3] == (4, 2, 4)


def test_table_marks_only_teams_in_live_match():
    table = calculate_table(build_group("B 1-0 D", live="A 0-0 C"), {})

    assert {row.team_id for row in table if row.is_live} == {A, C}


def test_third_place_ranking_orders_by_points_then_difference_then_goals_then_conduct():
    results = (
        build_ordered_results(GROUP_NAMES)
        | parse_results("L", "B 0-0 C, B 5-0 D")
        | parse_results("K", "C 2-0 D")
        | parse_results("J", "C 2-1 D")
    )
    conduct = {get_team_id(name, 3): -1 for name in GROUP_NAMES if name != "I"}

    ranks = calculate_progress(build_tournament(results, conduct=conduct)).third_place_ranks

    assert [ranks[name] for name in "LKJI"] == [1, 2, 3, 4]
