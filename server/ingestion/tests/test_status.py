from datetime import timedelta

import pytest

from ingestion.tests.simulator import AWAY, HOME, KICKOFF, MatchSimulator, build_goal

GOAL = build_goal()
FULL_TIME = {"status": "FT", "elapsed": 90}
KICKOFF_ALERT = ("KICKOFF", "", 0, 0)


@pytest.fixture
def last_minute():
    """A 1-0 match that the server has seen in its 90th minute."""
    simulator = MatchSimulator()
    simulator.poll((1, 0), GOAL, status="LIVE_2H", elapsed=90)
    return simulator


def test_flapping_status_sends_one_kickoff_alert():
    simulator = MatchSimulator()

    for status in ["SCHEDULED", "LIVE_1H", "SCHEDULED", "LIVE_1H"]:
        simulator.poll(None, status=status, elapsed=None)

    assert (simulator.score, simulator.alerts) == ((0, 0), [KICKOFF_ALERT])


def test_match_first_seen_long_after_kickoff_sends_no_kickoff_alert():
    simulator = MatchSimulator()
    simulator.poll(None, status="SCHEDULED", elapsed=None)

    simulator.poll((0, 0), elapsed=11)

    assert simulator.alerts == []


def test_match_suspended_before_its_start_sends_kickoff_alert_later():
    simulator = MatchSimulator()
    simulator.poll((0, 0), status="SUSPENDED", elapsed=None)

    simulator.poll((0, 0), elapsed=1)

    assert simulator.alerts == [KICKOFF_ALERT]


def test_scheduled_match_has_no_score():
    simulator = MatchSimulator()

    simulator.poll((0, 0), status="SCHEDULED", elapsed=0)

    assert simulator.score == (None, None)


def test_match_that_finishes_with_no_known_score_is_not_a_draw():
    simulator = MatchSimulator()

    simulator.poll(None, **FULL_TIME)

    assert (simulator.state.summary.status, simulator.score) == ("SCHEDULED", (None, None))


def test_null_clock_keeps_previous_clock(simulator):
    simulator.poll((0, 0), status="SUSPENDED", elapsed=None)

    assert simulator.state.summary.elapsed == 25


def test_abandoned_match_with_new_date_starts_again(simulator):
    simulator.poll((1, 0), GOAL)
    simulator.poll(None, status="POSTPONED")
    assert simulator.score == (1, 0)

    simulator.poll(None, status="SCHEDULED", kickoff_utc=KICKOFF + timedelta(days=1))

    assert (simulator.score, simulator.event_ids) == ((None, None), [])


def test_suspended_match_reported_as_scheduled_with_past_kickoff_keeps_score(simulator):
    simulator.poll((1, 0), GOAL, status="SUSPENDED")

    simulator.poll(None, status="SCHEDULED")

    assert (simulator.state.summary.status, simulator.score) == ("SUSPENDED", (1, 0))


@pytest.mark.parametrize("status", ["SCHEDULED", "POSTPONED"])
def test_finished_match_ignores_unplayed_status(last_minute, status):
    last_minute.poll((1, 0), GOAL, **FULL_TIME)

    last_minute.poll(None, status=status)

    assert (last_minute.state.summary.status, last_minute.score) == ("FT", (1, 0))


def test_goal_reported_with_final_whistle_sends_alert(last_minute):
    last_minute.poll((1, 1), GOAL, build_goal("e2", 90, "Q", AWAY), **FULL_TIME)

    assert last_minute.alerts == [("GOAL", "Q", 1, 1)]


def test_match_that_ended_during_downtime_sends_no_goal_alert(last_minute):
    last_minute.poll((2, 0), GOAL, build_goal("e2", 90), **FULL_TIME, after_seconds=30 * 60)

    assert (last_minute.score, last_minute.alerts) == ((2, 0), [])


def test_result_revised_next_day_changes_winner_without_alert(last_minute):
    last_minute.poll((1, 0), GOAL, **FULL_TIME)
    assert last_minute.state.summary.winner_team_id == HOME

    last_minute.poll((0, 3), **FULL_TIME, after_seconds=24 * 60 * 60)
    last_minute.repeat_poll(30)

    assert (last_minute.score, last_minute.state.summary.winner_team_id) == ((0, 3), AWAY)
    assert (last_minute.event_ids, last_minute.alerts) == ([], [])


def test_finish_time_is_when_server_saw_final_whistle(last_minute):
    last_minute.poll((1, 0), GOAL, **FULL_TIME)
    expected_time = last_minute.now

    last_minute.repeat_poll(5)

    assert last_minute.state.finished_at == expected_time


def test_unobserved_finish_time_is_estimated_from_kickoff():
    simulator = MatchSimulator()

    simulator.poll((0, 0), **FULL_TIME, after_seconds=24 * 60 * 60)

    assert simulator.state.finished_at == KICKOFF + timedelta(hours=3)


@pytest.mark.parametrize(
    ("fields", "expected_status"),
    [
        ({"elapsed": 90}, "LIVE_2H"),
        ({"elapsed": 120}, "ET"),
        ({"elapsed": 120, "home_pens": 3, "away_pens": 3}, "PEN"),
    ],
)
def test_knockout_match_without_winner_is_not_finished(fields, expected_status):
    simulator = MatchSimulator(is_knockout=True)

    simulator.poll((1, 1), status="FT", **fields)

    assert simulator.state.summary.status == expected_status


def test_goal_in_hold_does_not_decide_knockout_match():
    simulator = MatchSimulator(is_knockout=True)
    simulator.poll((1, 0), GOAL, status="LIVE_2H", elapsed=90)

    simulator.poll((0, 0), **FULL_TIME)

    assert simulator.state.summary.winner_team_id is None


def test_null_shootout_score_keeps_result():
    simulator = MatchSimulator(is_knockout=True)
    simulator.poll((1, 1), status="FT", home_pens=3, away_pens=4)

    simulator.poll((1, 1), status="FT")

    summary = simulator.state.summary
    assert (summary.status, summary.away_pens, summary.winner_team_id) == ("FT", 4, AWAY)
