import pytest

from tournament.rules.placeholders import format_placeholder
from tournament.rules.progress import calculate_progress
from tournament.rules.projection import project_pairings
from tournament.rules.slots import load_allocations
from tournament.tests.rules.builders import (
    HEAD_TO_HEAD_RESULTS,
    A,
    B,
    C,
    build_group_stage,
    build_ordered_results,
    build_tournament,
    get_team_id,
    parse_results,
)

BRAZIL, GERMANY, FRANCE, SPAIN = 9, 17, 33, 29


def calculate_bracket(*args, **kwargs):
    return calculate_progress(build_tournament(*args, **kwargs)).bracket


def get_placeholder(match_id, side_index, *args, **kwargs):
    progress = calculate_progress(build_tournament(*args, **kwargs))
    return format_placeholder(progress, progress.bracket[match_id].match, side_index)


def test_allocation_table_has_one_row_per_set_of_eight_groups():
    assert len({row.groups for row in load_allocations() if len(row.groups) == 8}) == 495


def test_winner_slot_goes_to_team_ahead_on_head_to_head():
    bracket = calculate_bracket(parse_results("A", HEAD_TO_HEAD_RESULTS))

    assert (bracket[79].team_ids[0], bracket[73].team_ids[0]) == (A, B)


def test_thirds_are_allocated_by_the_table():
    expected = dict(zip("ABDEGIKL", "EJBDIFLK", strict=True))

    pairings = {pairing.team_ids for pairing in calculate_bracket(build_group_stage()).values()}

    assert pairings >= {(get_team_id(w, 1), get_team_id(t, 3)) for w, t in expected.items()}


def test_slot_is_filled_as_soon_as_its_team_is_certain():
    bracket = calculate_bracket(parse_results("A", "B 1-0 D, A 1-0 C, C 1-0 D, A 1-0 B"))

    assert (bracket[79].team_ids, bracket[73].team_ids) == ((A, None), (None, None))


def test_later_round_follows_feeder_ids_and_not_kickoff_order():
    bracket = calculate_bracket(build_group_stage(), winners={74: GERMANY, 77: FRANCE})

    assert (bracket[89].team_ids, bracket[90].team_ids) == ((GERMANY, FRANCE), (None, None))


def test_losing_semi_finalist_goes_to_third_place_match():
    bracket = calculate_bracket(confirmed={101: (FRANCE, SPAIN)}, winners={101: SPAIN})

    assert (bracket[103].team_ids[0], bracket[104].team_ids[0]) == (FRANCE, SPAIN)


def test_confirmed_pairing_overrides_computed_one():
    bracket = calculate_bracket(build_ordered_results("A"), confirmed={79: (B, None)})

    assert (bracket[79].team_ids[0], bracket[73].team_ids[0]) == (B, A)


def test_team_confirmed_on_the_other_side_is_not_paired_with_itself():
    bracket = calculate_bracket(build_ordered_results("A"), confirmed={73: (None, B)})

    assert bracket[73].team_ids == (None, B)


@pytest.mark.parametrize("later_pairing", [{104: (FRANCE, None)}, {103: (SPAIN, None)}])
def test_confirmed_later_pairing_overrides_who_won(later_pairing):
    confirmed = {101: (FRANCE, SPAIN)} | later_pairing

    progress = calculate_progress(build_tournament(confirmed=confirmed, winners={101: SPAIN}))

    assert (progress.is_eliminated(FRANCE), progress.is_eliminated(SPAIN)) == (False, True)


def test_confirmed_later_pairing_eliminates_no_team_before_full_time():
    confirmed = {101: (FRANCE, SPAIN), 104: (SPAIN, None)}

    assert not calculate_progress(build_tournament(confirmed=confirmed)).is_eliminated(FRANCE)


@pytest.mark.parametrize(
    ("match_id", "side_index", "expected_text"),
    [
        (75, 0, "Winner of Group F"),
        (75, 1, "Runner-up of Group C"),
        (74, 1, "Third in Group A/B/C/D/F"),
        (89, 0, "Winner of match 74"),
        (101, 1, "Winner of quarter-final 2"),
        (103, 0, "Loser of semi-final 1"),
        (104, 1, "Winner of semi-final 2"),
    ],
)
def test_placeholder_names_the_slot_before_any_result(match_id, side_index, expected_text):
    assert get_placeholder(match_id, side_index) == expected_text


@pytest.mark.parametrize(
    ("match_id", "expected_text"), [(104, "France or Spain"), (103, "Loser of France v Spain")]
)
def test_placeholder_names_both_teams_of_known_feeder(match_id, expected_text):
    assert get_placeholder(match_id, 0, confirmed={101: (FRANCE, SPAIN)}) == expected_text


def test_placeholder_omits_group_whose_third_is_out():
    results = build_ordered_results("A") | build_ordered_results("BCDEFGHI", third_margin=2)

    assert get_placeholder(82, 1, results) == "Third in Group H/I/J"


def test_placeholder_is_none_for_known_team():
    assert get_placeholder(76, 0, confirmed={76: (BRAZIL, None)}) is None


@pytest.mark.parametrize("results", [{}, build_group_stage()], ids=["before", "after"])
def test_projection_is_empty_outside_group_stage(results):
    assert project_pairings(calculate_progress(build_tournament(results))) == {}


def test_projection_follows_live_score():
    progress = calculate_progress(build_tournament(live=parse_results("A", "C 1-0 D")))

    assert project_pairings(progress)[79][0] == C
