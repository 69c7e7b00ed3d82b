import pytest

from ingestion.tests.simulator import AWAY, MatchSimulator, build_goal, build_review

GOAL = build_goal()
REVIEW = build_review()
NAMING_REVIEW = build_review(goal_event_id="e1")
GOAL_AND_CORRECTION = [("GOAL", "P", 1, 0), ("CORRECTION", "P", 0, 0)]


@pytest.mark.parametrize(
    "report",
    [
        pytest.param(((0, 0), GOAL, NAMING_REVIEW), id="named, goal kept"),
        pytest.param(((0, 0), NAMING_REVIEW), id="named, goal deleted"),
        pytest.param(((1, 0), GOAL, NAMING_REVIEW), id="named, score late"),
        pytest.param(((0, 0), GOAL, REVIEW), id="unnamed, goal kept"),
        pytest.param(((0, 0), REVIEW), id="unnamed, goal deleted"),
        pytest.param(((1, 0), REVIEW), id="unnamed, goal deleted, score late"),
        pytest.param(
            ((1, 0), GOAL, build_review(team_id=AWAY, goal_event_id="e1")),
            id="named, credited to defending team, score late",
        ),
    ],
)
def test_review_cancels_goal_at_once(simulator, report):
    simulator.poll((1, 0), GOAL)

    simulator.poll(*report)

    assert (simulator.score, simulator.cancelled_ids) == ((0, 0), ["e1"])
    assert simulator.alerts == GOAL_AND_CORRECTION
    assert simulator.drafts[-1].is_review


def test_review_matches_scorer_whose_name_lacks_accents(simulator):
    goal = build_goal(player_name="Julián Quiñones")
    simulator.poll((1, 0), goal)

    simulator.poll((0, 0), goal, build_review(player_name="JULIAN QUINONES"))

    assert simulator.cancelled_ids == ["e1"]


def test_unnamed_review_waits_until_source_drops_goal(simulator):
    simulator.poll((1, 0), GOAL)
    simulator.poll((1, 0), GOAL, REVIEW)
    assert simulator.score == (1, 0)

    simulator.poll((0, 0), GOAL, REVIEW, after_seconds=30)

    assert simulator.alerts == GOAL_AND_CORRECTION


def test_deleted_goal_stays_in_timeline_with_its_review(simulator):
    simulator.poll((1, 0), GOAL)

    simulator.poll((0, 0), REVIEW)
    simulator.repeat_poll(120)

    goal, review = simulator.timeline
    assert (goal.is_cancelled, review.event.goal_event_id) == (True, "e1")


def test_stale_reply_does_not_restore_cancelled_goal(simulator):
    simulator.poll((1, 0), GOAL)
    simulator.poll((0, 0), REVIEW)

    simulator.poll((1, 0), GOAL)

    assert (simulator.score, simulator.alerts) == ((0, 0), GOAL_AND_CORRECTION)


def test_overturned_review_restores_goal(simulator):
    simulator.poll((1, 0), GOAL)
    simulator.poll((0, 0), GOAL, NAMING_REVIEW)

    simulator.poll((1, 0), GOAL, after_seconds=60)
    simulator.repeat_poll(30)

    assert (simulator.event_ids, simulator.cancelled_ids) == (["e1"], [])
    assert simulator.alerts == [*GOAL_AND_CORRECTION, ("GOAL", "P", 1, 0)]


def test_score_that_keeps_cancelled_goal_wins_after_hold(simulator):
    simulator.poll((1, 0), GOAL)

    simulator.poll((1, 0), GOAL, NAMING_REVIEW)
    simulator.repeat_poll(15)

    assert simulator.score == (1, 0)


def test_review_cancels_goal_that_has_no_event(simulator):
    simulator.poll((1, 0))
    simulator.repeat_poll(20)

    simulator.poll((0, 0), REVIEW)

    assert simulator.alerts == [("GOAL", "", 1, 0), ("CORRECTION", "", 0, 0)]


def test_retaken_penalty_is_new_goal(simulator):
    simulator.poll((1, 0), GOAL)
    simulator.poll((0, 0), REVIEW)

    simulator.poll((1, 0), REVIEW, build_goal("e2", minute=24))

    assert simulator.alerts == [*GOAL_AND_CORRECTION, ("GOAL", "P", 1, 0)]


def test_review_with_changed_id_sends_no_second_correction(simulator):
    simulator.poll((1, 0), GOAL)
    simulator.poll((0, 0), GOAL, REVIEW)

    simulator.poll((0, 0), GOAL, build_review("v9"))

    assert (simulator.event_ids, simulator.alerts) == (["e1", "v9"], GOAL_AND_CORRECTION)


@pytest.mark.parametrize(
    "other_goal",
    [build_goal(player_name="Q"), build_goal(minute=5), build_goal(minute=26)],
    ids=["other player", "long before", "after"],
)
def test_unnamed_review_keeps_unrelated_goal_that_flaps(simulator, other_goal):
    simulator.poll((1, 0), other_goal)

    simulator.poll((0, 0), REVIEW)

    assert (simulator.score, simulator.cancelled_ids) == ((1, 0), [])


def test_old_review_keeps_goal_that_flaps(simulator):
    simulator.poll((1, 0), GOAL, REVIEW)

    simulator.poll((0, 0), REVIEW, after_seconds=60)

    assert simulator.score == (1, 0)


def test_review_corrects_goal_scored_before_first_report():
    simulator = MatchSimulator()
    simulator.poll((1, 0), GOAL)

    simulator.poll((0, 0), GOAL, NAMING_REVIEW)

    assert simulator.alerts == [("CORRECTION", "P", 0, 0)]
