"""The real tournament, from the source's HTTP replies to the API and the push relay."""

from collections import Counter, defaultdict
from dataclasses import dataclass
from datetime import timedelta

import httpx
import pytest
import respx
import time_machine
from django.core.management import call_command
from django.db import transaction
from django.test import override_settings
from django.utils import timezone
from rest_framework.test import APIClient

from alerts.delivery import send_due_alerts
from alerts.tests.factories import DeviceFactory
from alerts.tests.fake_relay import FakeRelay
from dev.replay import facts
from dev.replay.events import GOAL_TYPES
from dev.replay.tournament_replay import TournamentReplay
from dev.tests.real_results import read_expected
from ingestion.poll import poll_source
from ingestion.source.json_source import JsonMatchSource
from tournament.models import Team

SOURCE_URL = "http://source.test"
RELAY_URL = "http://relay.test"
AFTER_FINAL = facts.CHECKPOINT_TIMES["after-final"]
RESULT_FIELDS = (
    "homeTeamId",
    "awayTeamId",
    "homeGoals",
    "awayGoals",
    "homePens",
    "awayPens",
    "winnerTeamId",
)
TOTAL_FIELDS = ("appearances", "goals", "assists", "yellow", "red")


@dataclass
class ReplayOutcome:
    matches: list
    players: list
    # The title and text of each push, by match id and alert type.
    alerts: dict


def serve_replay(router, replay):
    """Answer source requests with the state of `replay` at the current time."""

    def build_json(path, now):
        match path.split("/")[1:]:
            case ["matches"]:
                return replay.list_matches(now)
            case ["matches", match_id]:
                return replay.get_match_detail(int(match_id), now)
        # Both lists may be empty, and building them at every step would dominate the run time.
        if now < AFTER_FINAL:
            return []
        return replay.list_standings(now) if path == "/standings" else replay.list_players(now)

    router.get(url__startswith=SOURCE_URL).mock(
        side_effect=lambda request: httpx.Response(
            200, json=build_json(request.url.path, timezone.now())
        )
    )


def list_step_times(replay):
    """Return when each match kicks off, changes its score, and has its last event."""
    times = {facts.CHECKPOINT_TIMES["before-opening"], AFTER_FINAL}
    for match in replay.matches.values():
        times |= {match.start, match.end + timedelta(minutes=1)}
        times |= {
            timed_event.time
            for timed_event in match.timed_events
            if timed_event.event["type"] in {*GOAL_TYPES, "VAR_DISALLOWED"}
        }
    return sorted(times)


def read_outcome(relay):
    client = APIClient()
    alerts = defaultdict(list)
    for _, push in relay.deliveries:
        data = push["data"]["body"]
        alerts[int(data["matchId"]), data["type"]].append((push["title"], push["message"]))
    return ReplayOutcome(
        matches=client.get("/api/v1/tournament").json()["matches"],
        players=[
            player
            for team_id in facts.TEAMS
            for player in client.get(f"/api/v1/teams/{team_id}/squad").json()
        ],
        alerts=dict(alerts),
    )


def run_replay(replay, step_times):
    """Poll at each of `step_times` for a device that follows all matches, then roll back."""
    relay = FakeRelay()
    source = JsonMatchSource(SOURCE_URL, token="")
    with (
        transaction.atomic(),
        override_settings(PUSH_RELAY_URL=RELAY_URL),
        respx.mock(assert_all_called=False) as router,
        time_machine.travel(step_times[0], tick=False) as clock,
    ):
        serve_replay(router, replay)
        router.post(url__startswith=RELAY_URL).mock(side_effect=relay)
        call_command("load_tournament", verbosity=0)
        DeviceFactory(team=Team.objects.get(id=1))
        for step_time in step_times:
            clock.move_to(step_time)
            poll_source(source)
            send_due_alerts()
        outcome = read_outcome(relay)
        transaction.set_rollback(True)
    return outcome


@pytest.fixture(scope="module")
def first_poll_after_final(django_db_setup, django_db_blocker):
    with django_db_blocker.unblock():
        return run_replay(TournamentReplay(), [AFTER_FINAL])


@pytest.fixture(scope="module")
def whole_replay(django_db_setup, django_db_blocker):
    replay = TournamentReplay()
    with django_db_blocker.unblock():
        return run_replay(replay, list_step_times(replay))


def select_fields(records, id_field, fields):
    return {record[id_field]: [record[field] for field in fields] for record in records}


def format_score(match_id, home_goals, away_goals):
    match = facts.MATCHES[match_id]
    home_team, away_team = facts.TEAMS[match["homeTeamId"]], facts.TEAMS[match["awayTeamId"]]
    return f"{home_team['name']} {home_goals}–{away_goals} {away_team['name']}"


def list_goal_alerts(outcome, match_id, alert_type):
    """Return the title of each alert, and the player that its text names."""
    players = [
        event["playerName"] for event in facts.EVENTS[match_id] + facts.DISALLOWED_GOALS[match_id]
    ]
    return [
        (title, max((name for name in players if name in text), key=len, default=None))
        for title, text in outcome.alerts.get((match_id, alert_type), [])
    ]


def list_real_goals(match_id):
    return [event for event in facts.EVENTS[match_id] if event["type"] in GOAL_TYPES]


def calculate_score_before(disallowed_goal):
    minute = disallowed_goal["minute"] or disallowed_goal["reviewMinute"]
    scores = [
        (goal["homeGoals"], goal["awayGoals"])
        for goal in list_real_goals(disallowed_goal["matchId"])
        if (goal["minute"], goal["extra"] or 0) <= (minute, disallowed_goal["extra"] or 0)
    ]
    return scores[-1] if scores else (0, 0)


def list_expected_goal_alerts(match_id):
    goals = [
        (goal["playerName"], goal["homeGoals"], goal["awayGoals"])
        for goal in list_real_goals(match_id)
    ]
    for goal in facts.DISALLOWED_GOALS[match_id]:
        home_goals, away_goals = calculate_score_before(goal)
        is_home = goal["teamId"] == facts.MATCHES[match_id]["homeTeamId"]
        alert = (goal["playerName"], home_goals + is_home, away_goals + (not is_home))
        goals.insert(home_goals + away_goals, alert)
    return [(f"Goal! {format_score(match_id, *score)}", name) for name, *score in goals]


pytestmark = pytest.mark.django_db
for_both_runs = pytest.mark.parametrize("run_name", ["first_poll_after_final", "whole_replay"])


@for_both_runs
def test_api_has_all_104_real_results(request, run_name):
    matches = request.getfixturevalue(run_name).matches

    assert select_fields(matches, "id", ("status", "elapsed", *RESULT_FIELDS)) == {
        match_id: ["FT", 120 if match["extraTimeScore"] else 90, *map(match.get, RESULT_FIELDS)]
        for match_id, match in facts.MATCHES.items()
    }


@for_both_runs
def test_api_has_real_totals_of_all_1248_players(request, run_name):
    players = request.getfixturevalue(run_name).players

    expected_totals = select_fields(read_expected("player-totals"), "playerId", TOTAL_FIELDS)
    assert select_fields(players, "id", TOTAL_FIELDS) == expected_totals


def test_first_poll_after_final_sends_no_alert(first_poll_after_final):
    assert first_poll_after_final.alerts == {}


def test_device_gets_no_other_alert(whole_replay):
    counts = Counter()
    for (_, alert_type), alerts in whole_replay.alerts.items():
        counts[alert_type] += len(alerts)

    assert counts == {"KICKOFF": 104, "GOAL": 308 + 6, "CORRECTION": 6}


def test_device_gets_kickoff_alert_for_every_match(whole_replay):
    assert {(match_id, "KICKOFF") for match_id in facts.MATCHES} <= whole_replay.alerts.keys()


def test_device_gets_every_goal_with_scorer_and_score_in_order(whole_replay):
    assert {
        match_id: list_goal_alerts(whole_replay, match_id, "GOAL") for match_id in facts.MATCHES
    } == {match_id: list_expected_goal_alerts(match_id) for match_id in facts.MATCHES}


def test_device_gets_correction_for_every_disallowed_goal(whole_replay):
    for match_id in facts.MATCHES:
        assert list_goal_alerts(whole_replay, match_id, "CORRECTION") == [
            (
                f"No goal: {format_score(match_id, *calculate_score_before(goal))}",
                goal["playerName"],
            )
            for goal in facts.DISALLOWED_GOALS[match_id]
        ]
