from ingestion.tests.simulator import AWAY, build_event, build_goal, build_review

CARD = build_event("c1", "YELLOW")


def test_events_are_in_match_order_whatever_the_source_order(simulator):
    events = [
        build_event("added time", "YELLOW", minute=45, extra=2),
        build_event("half-time", "RED", minute=45, period="HT"),
        build_event("second half", "SUB", minute=46),
        build_event("last minute", "SUB", minute=120, extra=1),
        build_event("kick 1", "SHOOTOUT_MISS", minute=120, kick_number=1),
        build_event("kick 2", "SHOOTOUT_GOAL", minute=120, kick_number=2),
        build_event("after", "YELLOW", minute=120, period="POST_MATCH"),
    ]

    simulator.poll((0, 0), *reversed(events))

    assert simulator.event_ids == [event.id for event in events]


def test_each_goal_has_score_after_it_without_cancelled_goals(simulator):
    simulator.poll(
        (1, 1),
        build_goal("e1", 5),
        build_goal("e2", 10),
        build_review("v1", 11, goal_event_id="e2"),
        build_goal("e3", 20, team_id=AWAY),
    )

    scores = [(item.home_goals, item.away_goals) for item in simulator.timeline]
    assert scores == [(1, 0), (None, None), (None, None), (1, 1)]


def test_score_after_goal_includes_earlier_goal_without_event(simulator):
    simulator.poll((1, 0))
    simulator.poll((1, 1), build_goal(team_id=AWAY))

    (item,) = simulator.timeline
    assert (item.home_goals, item.away_goals) == (1, 1)


def test_deleted_card_is_removed_after_hold(simulator):
    simulator.poll((0, 0), CARD)
    simulator.poll((0, 0))
    simulator.repeat_poll(14)
    assert simulator.event_ids == ["c1"]

    simulator.repeat_poll(1)

    assert simulator.event_ids == []


def test_card_with_changed_id_is_listed_once(simulator):
    simulator.poll((0, 0), CARD)

    simulator.poll((0, 0), build_event("c9", "YELLOW"))

    assert simulator.event_ids == ["c9"]


def test_event_that_became_invalid_keeps_last_state(simulator):
    simulator.poll((0, 0), CARD)

    simulator.poll((0, 0), invalid_ids=["c1"])
    simulator.repeat_poll(60)

    assert simulator.event_ids == ["c1"]


def test_empty_timeline_with_goals_in_score_deletes_nothing(simulator):
    simulator.poll((1, 0), CARD, build_goal())

    simulator.poll((1, 0))
    simulator.repeat_poll(60)

    assert simulator.event_ids == ["c1", "e1"]
