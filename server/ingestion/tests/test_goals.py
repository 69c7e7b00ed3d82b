from dataclasses import replace

import pytest

from ingestion.tests.simulator import AWAY, MatchSimulator, build_event, build_goal

GOAL = build_goal()
GOAL_ALERT = ("GOAL", "P", 1, 0)


@pytest.mark.parametrize("goal_type", ["GOAL", "OWN_GOAL", "PENALTY_GOAL"])
def test_alert_describes_goal(simulator, goal_type):
    simulator.poll((0, 1), build_event("e1", goal_type, minute=45, extra=2, team_id=AWAY))

    (draft,) = simulator.drafts
    assert (draft.goal_type, draft.team_id, draft.minute, draft.extra) == (goal_type, AWAY, 45, 2)


def test_two_goals_in_one_poll_each_have_their_own_score(simulator):
    simulator.poll((1, 1), build_goal("e2", 24, "Q", AWAY), GOAL)

    assert simulator.alerts == [GOAL_ALERT, ("GOAL", "Q", 1, 1)]


def test_goal_event_raises_score_at_once(simulator):
    simulator.poll((0, 0), GOAL)

    assert simulator.score == (1, 0)


def test_goal_event_that_score_never_confirms_is_corrected(simulator):
    simulator.poll((0, 0), GOAL)
    simulator.repeat_poll(60)

    assert (simulator.score, simulator.event_ids) == ((0, 0), [])
    assert simulator.alerts == [GOAL_ALERT, ("CORRECTION", "P", 0, 0)]


def test_overruled_goal_counts_when_score_confirms_it(simulator):
    simulator.poll((0, 0), GOAL)
    simulator.repeat_poll(60)

    simulator.poll((1, 0), GOAL)

    assert (simulator.event_ids, simulator.alerts[-1]) == (["e1"], GOAL_ALERT)


def test_old_overruled_goal_is_not_credited_for_later_score_rise(simulator):
    old_goal = build_goal("e0", minute=3)
    simulator.poll((0, 0), old_goal)
    simulator.repeat_poll(60)

    simulator.poll((1, 0), old_goal)
    simulator.poll((1, 0), old_goal, build_goal("e1", 25, "Q"))

    assert (simulator.event_ids, simulator.alerts[2:]) == (["e1"], [("GOAL", "Q", 1, 0)])


def test_deleted_event_that_score_still_counts_sends_no_correction(simulator):
    card = build_event("c1", "YELLOW")
    simulator.poll((1, 0), GOAL, card)

    simulator.poll((1, 0), card)
    simulator.repeat_poll(60)

    assert (simulator.score, simulator.event_ids) == ((1, 0), ["c1"])
    assert simulator.alerts == [GOAL_ALERT]


def test_brief_score_rise_without_event_sends_no_alert(simulator):
    simulator.poll((1, 0))
    simulator.poll((0, 0), after_seconds=10)
    simulator.repeat_poll(60)

    assert (simulator.score, simulator.alerts) == ((0, 0), [])


def test_alert_waits_for_name_in_nameless_event(simulator):
    simulator.poll((1, 0), build_goal(player_name=""))
    simulator.poll((1, 0), GOAL)

    assert simulator.alerts == [GOAL_ALERT]


def test_alerts_keep_order_when_earlier_scorer_is_late(simulator):
    equaliser = build_goal("e2", 25, "Q", AWAY)

    simulator.poll((1, 0))
    simulator.poll((1, 1), equaliser)
    simulator.poll((1, 1), GOAL, equaliser)

    assert simulator.alerts == [GOAL_ALERT, ("GOAL", "Q", 1, 1)]


@pytest.mark.parametrize(
    "revision",
    [
        {"player_name": "Q"},
        {"type": "OWN_GOAL", "player_name": "Q"},
        {"minute": 21},
        {"id": "e9", "type": "PENALTY_GOAL"},
        {"id": "e9", "player_name": "Q", "minute": 12},
    ],
    ids=str,
)
def test_revised_goal_updates_timeline_without_alert(simulator, revision):
    revised_goal = replace(GOAL, **revision)
    simulator.poll((1, 0), GOAL)

    simulator.poll((1, 0), revised_goal)

    assert [item.event for item in simulator.timeline] == [revised_goal]
    assert simulator.alerts == [GOAL_ALERT]


def test_id_change_in_same_poll_as_new_goal_alerts_only_new_goal(simulator):
    simulator.poll((1, 0), GOAL)

    simulator.poll((2, 0), build_goal("e8", 12, "R"), build_goal("e9", 25, "Q"))

    assert simulator.alerts == [GOAL_ALERT, ("GOAL", "Q", 2, 0)]


def test_goal_listed_under_two_ids_counts_once(simulator):
    simulator.poll((1, 0), GOAL)

    simulator.poll((1, 0), GOAL, build_goal("e9"))

    assert (simulator.score, simulator.event_ids) == ((1, 0), ["e1"])
    assert simulator.alerts == [GOAL_ALERT]


def test_second_goal_by_same_player_in_same_minute_counts_with_score(simulator):
    simulator.poll((1, 0), GOAL)

    simulator.poll((2, 0), GOAL, build_goal("e2"))

    assert simulator.alerts == [GOAL_ALERT, ("GOAL", "P", 2, 0)]


def test_goal_moved_to_other_team_never_alerts_wrong_score(simulator):
    simulator.poll((1, 0), GOAL)

    simulator.poll((0, 1), replace(GOAL, team_id=AWAY))
    simulator.repeat_poll(15)

    assert simulator.alerts == [GOAL_ALERT, ("CORRECTION", "P", 0, 1), ("GOAL", "P", 0, 1)]


def test_score_updates_while_timeline_is_unavailable(simulator):
    simulator.poll((1, 0), GOAL)

    simulator.poll((2, 0), has_timeline=False)
    simulator.repeat_poll(20)

    assert simulator.event_ids == ["e1"]
    assert simulator.alerts == [GOAL_ALERT, ("GOAL", "", 2, 0)]


def test_first_report_takes_source_score_without_hold():
    simulator = MatchSimulator()

    simulator.poll((1, 0), GOAL, build_goal("e2", 24, "Q"))

    assert (simulator.score, simulator.alerts) == ((1, 0), [])


@pytest.mark.parametrize(
    "gap", [{"after_seconds": 11 * 60}, {"elapsed": 40}], ids=["wall clock", "match clock"]
)
def test_nameless_goals_after_gap_send_one_alert(simulator, gap):
    simulator.poll((2, 1), **gap)
    simulator.repeat_poll(30)

    assert simulator.alerts == [("GOAL", "", 2, 1)]


def test_timer_runs_only_until_hold_ends(simulator):
    simulator.poll((1, 0), GOAL)
    simulator.poll((0, 0))
    assert simulator.result.has_running_timer

    simulator.repeat_poll(15)

    assert not simulator.result.has_running_timer
