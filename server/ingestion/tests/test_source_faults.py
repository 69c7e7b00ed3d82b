"""Faults that real match sources have shown, from the HTTP reply to the API and the outbox."""

from datetime import timedelta

import httpx
import pytest

from alerts.models import Alert
from ingestion.tests.fake_source import build_event_json
from ingestion.tests.simulator import KICKOFF
from tournament.models import Match, Team

GOAL = build_event_json()
REVIEW = build_event_json("v1", "VAR_DISALLOWED", minute=24)
GOAL_TITLE = "Goal! Mexico 1–0 South Africa"
CORRECTION_TITLE = "No goal: Mexico 0–0 South Africa"
KNOCKOUT_ID = 73


def list_titles():
    return list(Alert.objects.values_list("title", flat=True))


def list_types():
    return list(Alert.objects.values_list("type", flat=True))


@pytest.fixture
def poll_knockout(full_source, run_poll, clock):
    """Report on Mexico v South Africa in the round of 32, which has kicked off."""
    full_source.keep_matches(KNOCKOUT_ID)
    clock.move_to(Match.objects.get(id=KNOCKOUT_ID).kickoff_utc, tick=False)

    def poll_knockout(status, score, *events, **fields):
        teams = {"homeTeamId": 1, "awayTeamId": 2}
        full_source.report_match(KNOCKOUT_ID, status, score, events, **teams, **fields)
        run_poll()

    poll_knockout("LIVE_1H", (0, 0), elapsed=1)
    return poll_knockout


@pytest.mark.parametrize(
    "first_report", [((0, 0), GOAL), ((1, 0),)], ids=["event first", "score first"]
)
def test_goal_reported_in_two_polls_sends_one_alert_with_scorer(poll_match, first_report):
    poll_match(*first_report)
    poll_match((1, 0), GOAL)
    poll_match((1, 0), GOAL, after_seconds=60)

    assert list(Alert.objects.values_list("title", "body")) == [
        (GOAL_TITLE, "Julián Quiñones 23' for Mexico")
    ]


def test_goal_without_scorer_sends_one_nameless_alert_after_20_seconds(poll_match):
    poll_match((1, 0))
    poll_match((1, 0), after_seconds=19)
    assert list_titles() == []

    poll_match((1, 0), after_seconds=1)
    poll_match((1, 0), GOAL)

    assert list(Alert.objects.values_list("title", "body")) == [(GOAL_TITLE, "Goal 24' for Mexico")]


def test_goal_with_changed_id_stays_one_goal(poll_match, get_detail):
    renamed_goal = build_event_json("e9", minute=24)

    poll_match((1, 0), GOAL)
    poll_match((1, 0), renamed_goal)
    assert [event["id"] for event in get_detail()["events"]] == ["e9"]

    poll_match((1, 0), renamed_goal, after_seconds=60)
    assert list_titles() == [GOAL_TITLE]


def test_flapping_goal_stays_visible_and_sends_one_alert(poll_match, get_score):
    scores = []
    for report in [((1, 0), GOAL), ((0, 0),), ((1, 0), GOAL), ((0, 0),), ((1, 0), GOAL)]:
        poll_match(*report, after_seconds=10)
        scores.append(get_score())

    assert scores == [(1, 0)] * 5
    assert list_titles() == [GOAL_TITLE]


def test_deleted_goal_is_corrected_after_15_seconds(poll_match, get_score, get_detail):
    poll_match((1, 0), GOAL)
    poll_match((0, 0))
    poll_match((0, 0), after_seconds=14)
    assert get_score() == (1, 0)

    poll_match((0, 0), after_seconds=1)

    assert get_score() == (0, 0)
    assert get_detail()["events"] == []
    assert list_titles() == [GOAL_TITLE, CORRECTION_TITLE]


def test_corrected_goal_that_returns_sends_third_alert(poll_match, get_score):
    poll_match((1, 0), GOAL)
    poll_match((0, 0))
    poll_match((0, 0), after_seconds=15)

    poll_match((1, 0), GOAL)

    assert get_score() == (1, 0)
    assert list_titles() == [GOAL_TITLE, CORRECTION_TITLE, GOAL_TITLE]
    assert Alert.objects.values("event_id").distinct().count() == 3


def test_correction_has_collapse_id_of_its_goal(poll_match):
    poll_match((1, 0), GOAL)
    poll_match((0, 0), GOAL, REVIEW)

    goal_alert, correction = Alert.objects.all()
    assert (correction.title, correction.collapse_id) == (CORRECTION_TITLE, goal_alert.collapse_id)


@pytest.mark.parametrize(
    "new_events",
    [[GOAL, REVIEW], [GOAL, REVIEW | {"goalEventId": "e1"}], [REVIEW]],
    ids=["goal and review", "goal and review that names it", "review alone"],
)
def test_review_of_unannounced_goal_keeps_earlier_goal(poll_match, get_detail, new_events):
    earlier_goal = build_event_json("e0", minute=18)
    poll_match((1, 0), earlier_goal)

    poll_match((1, 0), earlier_goal, *new_events)
    poll_match((1, 0), earlier_goal, *new_events, after_seconds=30)

    events = get_detail()["events"]
    assert [event["id"] for event in events if not event["isCancelled"]] == ["e0", "v1"]
    assert list_titles() == [GOAL_TITLE]


def test_score_survives_empty_scheduled_and_html_replies(source, run_poll, get_detail):
    source.report_match(1, "LIVE_2H", (2, 1), [GOAL], elapsed=70)
    run_poll()
    expected_detail = get_detail()
    scheduled = [source.matches[1] | {"status": "SCHEDULED", "homeGoals": None, "awayGoals": None}]
    faults = [
        {"/matches": httpx.Response(200)},
        {"/matches": httpx.Response(200, json=[])},
        {
            "/matches": httpx.Response(200, json=scheduled),
            "/matches/1": httpx.Response(200, json={"match": scheduled[0], "events": []}),
        },
        {"/matches": httpx.Response(200, html="<h1>Bad gateway</h1>")},
        {},
    ]

    for overrides in faults:
        source.overrides = overrides
        run_poll(after_seconds=20)
        run_poll(after_seconds=20)
        assert get_detail() == expected_detail

    assert list_titles() == []


@pytest.mark.parametrize(
    ("field", "value"), [("status", "ABANDONED"), ("homeGoals", "two"), ("homeTeamId", 999)]
)
def test_one_invalid_record_of_104_is_the_only_one_skipped(
    full_source, run_poll, caplog, field, value
):
    for match in full_source.matches.values():
        match["kickoffUtc"] = "2026-08-01T12:00:00Z"
    full_source.matches[7][field] = value

    run_poll()

    assert list(Match.objects.exclude(kickoff_utc__month=8).values_list("id", flat=True)) == [7]
    (message,) = caplog.messages
    assert f"{field} is {value!r}" in message


def test_empty_database_sends_no_alert_for_40_finished_matches(full_source, run_poll):
    for match_id in range(1, 41):
        goal = build_event_json(teamId=full_source.matches[match_id]["homeTeamId"])
        full_source.report_match(match_id, "FT", (2, 0), [goal], elapsed=90)

    run_poll()
    run_poll(after_seconds=30)

    assert Match.objects.filter(status="FT", home_goals=2).count() == 40
    assert list_titles() == []


def test_three_goals_during_downtime_send_one_alert_with_current_score(poll_match):
    goals = [
        build_event_json("e1", minute=30),
        build_event_json("e2", minute=35, teamId=2, playerId=209, playerName="Lyle Foster"),
        build_event_json("e3", minute=44),
    ]

    poll_match((2, 1), *goals, elapsed=45, after_seconds=30 * 60)
    poll_match((2, 1), *goals, elapsed=45, after_seconds=30)

    assert list_titles() == ["Goal! Mexico 2–1 South Africa"]


def test_shootout_kicks_are_not_goals(poll_knockout, get_detail):
    kicks = [
        build_event_json(f"k{n}", "SHOOTOUT_GOAL", minute=120, teamId=2 - n % 2, kickNumber=n)
        for n in range(1, 8)
    ]
    poll_knockout("ET", (1, 1), elapsed=120)
    Alert.objects.all().delete()

    poll_knockout("PEN", (1, 1), *kicks, homePens=4, awayPens=3)
    poll_knockout("FT", (1, 1), *kicks, homePens=4, awayPens=3)

    match = get_detail(KNOCKOUT_ID)["match"]
    fields = ("status", "homeGoals", "awayGoals", "homePens", "awayPens", "winnerTeamId")
    assert [match[field] for field in fields] == ["FT", 1, 1, 4, 3, 1]
    assert list_titles() == []


def test_level_knockout_match_reported_as_finished_stays_live(poll_knockout, get_detail):
    poll_knockout("LIVE_2H", (1, 1), elapsed=90)

    poll_knockout("FT", (1, 1), elapsed=90)
    assert get_detail(KNOCKOUT_ID)["match"]["status"] == "LIVE_2H"
    assert not Team.objects.filter(eliminated=True).exists()

    poll_knockout("ET", (1, 1), elapsed=91)
    assert get_detail(KNOCKOUT_ID)["match"]["status"] == "ET"
    assert list_types() == ["KICKOFF"]


def test_suspended_match_keeps_score_and_sends_no_second_kickoff(source, run_poll, get_detail):
    for status, score, events in [("LIVE_1H", (0, 0), []), ("LIVE_1H", (1, 0), [GOAL])]:
        source.report_match(1, status, score, events, elapsed=2)
        run_poll()

    source.report_match(1, "SUSPENDED", elapsed=None)
    run_poll()
    run_poll(after_seconds=60)
    detail = get_detail()
    source.report_match(1, "LIVE_1H", (1, 0), [GOAL], elapsed=3)
    run_poll()

    assert (detail["match"]["status"], detail["match"]["homeGoals"]) == ("SUSPENDED", 1)
    assert [event["id"] for event in detail["events"]] == ["e1"]
    assert list_types() == ["KICKOFF", "GOAL"]


def test_delayed_match_sends_kickoff_alert_only_when_it_starts(source, run_poll, get_detail):
    run_poll(after_seconds=10 * 60)
    source.matches[1]["kickoffUtc"] = (KICKOFF + timedelta(hours=1)).isoformat()
    run_poll()
    assert get_detail()["match"]["kickoffUtc"] == "2026-06-11T20:00:00Z"
    assert list_types() == []

    source.report_match(1, "LIVE_1H", (0, 0), elapsed=1)
    run_poll(after_seconds=50 * 60)

    assert list_types() == ["KICKOFF"]
