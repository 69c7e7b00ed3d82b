from datetime import timedelta

import pytest

from ingestion.invalid_records import log_once
from ingestion.poll import poll_source
from ingestion.source.json_source import JsonMatchSource
from ingestion.tests.fake_source import SOURCE_URL, FakeSource
from ingestion.tests.simulator import KICKOFF, MatchSimulator


@pytest.fixture(autouse=True)
def reset_logged_messages():
    log_once.cache_clear()


@pytest.fixture
def simulator():
    """A match that the server has seen in progress at 0-0."""
    simulator = MatchSimulator()
    simulator.poll((0, 0))
    return simulator


@pytest.fixture
def clock(time_machine):
    """Frozen at the kick-off time of match 1, Mexico v South Africa."""
    time_machine.move_to(KICKOFF, tick=False)
    return time_machine


@pytest.fixture
def full_source(loaded_tournament, respx_mock):
    """A source that lists all 104 matches as scheduled."""
    source = FakeSource()
    respx_mock.get(url__startswith=SOURCE_URL).mock(side_effect=source)
    return source


@pytest.fixture
def source(full_source):
    """A source that lists only match 1."""
    full_source.keep_matches(1)
    return full_source


@pytest.fixture
def run_poll(clock):
    match_source = JsonMatchSource(SOURCE_URL, token="")

    def run_poll(after_seconds=1, force=False):
        clock.shift(timedelta(seconds=after_seconds))
        return poll_source(match_source, force=force)

    return run_poll


@pytest.fixture
def poll_match(source, run_poll):
    """Report a score and events for match 1, which the server has seen in progress at 0-0."""

    def poll_match(score, *events, status="LIVE_1H", after_seconds=1, **fields):
        source.report_match(1, status, score, events, **{"elapsed": 24} | fields)
        run_poll(after_seconds)

    poll_match((0, 0))
    return poll_match


@pytest.fixture
def get_detail(api_client):
    return lambda match_id=1: api_client.get(f"/api/v1/matches/{match_id}").json()


@pytest.fixture
def get_score(get_detail):
    def get_score(match_id=1):
        match = get_detail(match_id)["match"]
        return match["homeGoals"], match["awayGoals"]

    return get_score
