from datetime import timedelta
from io import StringIO

import httpx
import pytest
from django.core.management import call_command

from ingestion import tasks
from ingestion.tests.fake_source import SOURCE_URL, build_event_json
from ingestion.tests.simulator import KICKOFF
from tournament.models import Match, MatchEvent
from tournament.rules.qualification import calculate_certainty
from tournament.services.progress import warm_progress_cache

SLOW_PATHS = ["/matches", "/standings", "/players"]
LIVE_PATHS = ["/matches", "/matches/1"]
DAY_SECONDS = 24 * 60 * 60
GOAL = build_event_json()


@pytest.fixture
def list_paths(source, run_poll):
    """Run a poll and return the paths that it requested."""
    Match.objects.exclude(id=1).update(kickoff_utc=KICKOFF + timedelta(days=30))

    def list_paths(**options):
        source.requested_paths.clear()
        run_poll(**options)
        return source.requested_paths.copy()

    return list_paths


@pytest.fixture
def start_polling(clock, list_paths):
    def start_polling(minutes_before_kickoff):
        clock.move_to(KICKOFF - timedelta(minutes=minutes_before_kickoff), tick=False)
        list_paths()

    return start_polling


def test_idle_source_is_polled_every_minute(start_polling, list_paths):
    start_polling(minutes_before_kickoff=120)

    assert list_paths(after_seconds=59) == []
    assert list_paths(after_seconds=1) == SLOW_PATHS


def test_detail_is_read_every_minute_while_lineups_are_due(start_polling, list_paths):
    start_polling(minutes_before_kickoff=90)

    assert list_paths(after_seconds=1) == []
    assert "/matches/1" in list_paths(after_seconds=59)


@pytest.mark.parametrize("minutes_before_kickoff", [10, 0, -300])
def test_match_about_to_start_is_read_on_every_poll(
    start_polling, list_paths, minutes_before_kickoff
):
    start_polling(minutes_before_kickoff)

    assert list_paths() == LIVE_PATHS


def test_postponed_match_is_not_read_on_every_poll(source, list_paths):
    source.report_match(1, "POSTPONED")
    list_paths()

    assert list_paths() == []


def test_live_rate_ends_30_minutes_after_final_whistle(poll_match, list_paths):
    poll_match((0, 0), status="FT")
    list_paths(after_seconds=30 * 60 - 1)

    assert list_paths() == LIVE_PATHS
    assert list_paths() == []


def test_changed_summary_triggers_detail_request(source, start_polling, list_paths):
    start_polling(minutes_before_kickoff=600)

    source.matches[1]["kickoffUtc"] = "2026-06-12T19:00:00Z"

    assert "/matches/1" in list_paths(after_seconds=60)


def test_hold_expires_while_source_answers_not_modified(source, poll_match, run_poll, get_score):
    poll_match((1, 0), GOAL)
    poll_match((0, 0))
    source.not_modified_count = 0

    run_poll(after_seconds=15)

    assert (source.not_modified_count, get_score()) == (2, (0, 0))


def test_hold_expires_outside_live_window(poll_match, list_paths, get_score):
    poll_match((1, 0), GOAL, status="FT")
    poll_match((0, 0), status="FT", after_seconds=DAY_SECONDS)

    list_paths(after_seconds=15)

    assert get_score() == (0, 0)


def test_scorer_revised_next_day_is_stored(poll_match):
    poll_match((1, 0), GOAL, status="FT")

    poll_match((1, 0), GOAL | {"playerId": 109}, status="FT", after_seconds=DAY_SECONDS)

    assert MatchEvent.objects.get().player_id == 109


def test_failed_detail_request_is_repeated_in_next_full_pass(source, start_polling, list_paths):
    source.overrides = {"/matches/1": httpx.Response(500)}
    start_polling(minutes_before_kickoff=600)

    assert "/matches/1" in list_paths(after_seconds=60)


def test_failed_idle_poll_is_repeated_after_5_seconds(source, start_polling, list_paths):
    source.overrides = {"/matches": httpx.ConnectError("Connection refused")}
    start_polling(minutes_before_kickoff=600)

    assert list_paths(after_seconds=4) == []
    assert list_paths(after_seconds=1) == ["/matches"]


@pytest.mark.parametrize("path", ["/matches", "/matches/1", "/standings"])
def test_retry_after_pauses_all_requests(source, list_paths, path):
    source.overrides = {path: httpx.Response(429, headers={"Retry-After": "30"})}

    assert list_paths()[-1] == path
    assert list_paths(after_seconds=29) == []
    assert list_paths(after_seconds=1) != []


def test_command_runs_full_pass_whatever_the_schedule(settings, source, start_polling):
    settings.MATCH_SOURCE_URL = SOURCE_URL
    start_polling(minutes_before_kickoff=600)
    source.requested_paths.clear()

    call_command("poll_source", stdout=StringIO())

    assert source.requested_paths == SLOW_PATHS


def test_task_follows_schedule(settings, source, start_polling):
    settings.MATCH_SOURCE_URL = SOURCE_URL
    start_polling(minutes_before_kickoff=0)
    source.requested_paths.clear()

    tasks.poll_source()

    assert source.requested_paths == LIVE_PATHS


def test_first_goal_after_task_has_run_enumerates_no_scenarios(settings, poll_match):
    settings.MATCH_SOURCE_URL = SOURCE_URL
    calculate_certainty.cache_clear()
    warm_progress_cache.cache_clear()
    tasks.poll_source()
    miss_count = calculate_certainty.cache_info().misses

    poll_match((1, 0), GOAL)

    assert calculate_certainty.cache_info().misses == miss_count


def test_task_logs_that_no_tournament_is_loaded(db, settings, respx_mock, caplog):
    settings.MATCH_SOURCE_URL = SOURCE_URL
    respx_mock.get(f"{SOURCE_URL}/matches").respond(json=[])

    tasks.poll_source()

    assert caplog.messages == ["The match list has no valid record of a loaded match"]


def test_command_reports_failed_source_and_does_not_raise(settings, source):
    settings.MATCH_SOURCE_URL = SOURCE_URL
    source.overrides = {"/matches": httpx.Response(503)}
    output = StringIO()

    call_command("poll_source", stdout=output)

    assert output.getvalue() == "Read 0 matches; 1 requests failed\n"


def test_command_says_when_source_is_unset():
    output = StringIO()

    call_command("poll_source", stdout=output)

    assert "MATCH_SOURCE_URL is unset" in output.getvalue()
