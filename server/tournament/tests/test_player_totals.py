import pytest

from tournament.rules.player_totals import PlayerEvent, calculate_player_totals

PLAYER_ID = 7


def calculate_totals(*events, starter_ids_by_match_id=None):
    return calculate_player_totals(starter_ids_by_match_id or {}, events)[PLAYER_ID]


def create_event(event_type, **overrides):
    return PlayerEvent(match_id=1, type=event_type, minute=60, **overrides)


def test_each_start_is_an_appearance():
    totals = calculate_totals(starter_ids_by_match_id={1: [PLAYER_ID], 2: [PLAYER_ID], 3: [8]})

    assert totals.appearances == 2


@pytest.mark.parametrize(
    ("event_type", "role", "expected_appearances"),
    [
        ("SUB", "player_id", 1),
        ("SUB", "player_off_id", 1),
        ("OWN_GOAL", "player_id", 1),
        ("GOAL", "assist_player_id", 1),
        ("YELLOW", "player_id", 0),
    ],
)
def test_event_is_an_appearance_only_on_the_pitch(event_type, role, expected_appearances):
    totals = calculate_totals(create_event(event_type, **{role: PLAYER_ID}))

    assert totals.appearances == expected_appearances


def test_starter_who_scores_has_one_appearance():
    totals = calculate_totals(
        create_event("GOAL", player_id=PLAYER_ID), starter_ids_by_match_id={1: [PLAYER_ID]}
    )

    assert totals.appearances == 1


@pytest.mark.parametrize(
    ("event_type", "expected_goals"),
    [
        ("GOAL", 1),
        ("PENALTY_GOAL", 1),
        ("OWN_GOAL", 0),
        ("SHOOTOUT_GOAL", 0),
        ("VAR_DISALLOWED", 0),
    ],
)
def test_goals_exclude_own_goals_and_shootout_kicks(event_type, expected_goals):
    assert calculate_totals(create_event(event_type, player_id=PLAYER_ID)).goals == expected_goals


def test_assist_counts_when_the_scorer_is_unknown():
    assert calculate_totals(create_event("GOAL", assist_player_id=PLAYER_ID)).assists == 1


def test_cards_are_counted_by_colour():
    cards = [create_event(card, player_id=PLAYER_ID) for card in ("YELLOW", "YELLOW", "RED")]

    totals = calculate_totals(*cards)

    assert (totals.yellow, totals.red) == (2, 1)


def test_card_of_a_team_official_belongs_to_no_player():
    assert calculate_player_totals({}, [create_event("YELLOW")]) == {}
