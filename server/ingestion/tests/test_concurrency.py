from concurrent.futures import ThreadPoolExecutor
from threading import Event

import pytest
from django.db import OperationalError, connection

from alerts.models import Alert
from ingestion.poll import poll_source
from ingestion.source.json_source import JsonMatchSource
from ingestion.tests.fake_source import SOURCE_URL, build_event_json

pytestmark = pytest.mark.django_db(transaction=True)

WAIT_TIMEOUT_SECONDS = 30


class PausingSource(JsonMatchSource):
    """Stops in the middle of a pass until the test sets `may_resume`."""

    def __init__(self):
        super().__init__(SOURCE_URL, "")
        self.has_paused = Event()
        self.may_resume = Event()
        self.backend_pid = None

    def fetch_matches(self):
        self.backend_pid = connection.connection.info.backend_pid
        self.has_paused.set()
        self.may_resume.wait(WAIT_TIMEOUT_SECONDS)
        return super().fetch_matches()


def poll_on_own_connection(match_source):
    try:
        return poll_source(match_source, force=True)
    finally:
        connection.close()


@pytest.fixture
def paused_poller(poll_match, source):
    """A poller that holds the lock, with a goal waiting at the source."""
    source.report_match(1, "LIVE_1H", (1, 0), [build_event_json()])
    pausing_source = PausingSource()
    with ThreadPoolExecutor() as executor:
        future = executor.submit(poll_on_own_connection, pausing_source)
        pausing_source.has_paused.wait(WAIT_TIMEOUT_SECONDS)
        yield pausing_source, future
        pausing_source.may_resume.set()


@pytest.mark.usefixtures("paused_poller")
def test_scheduled_poll_is_skipped_while_another_runs(run_poll):
    assert run_poll() is None


def test_two_forced_polls_store_one_alert(paused_poller, run_poll):
    pausing_source, first_poll = paused_poller

    with ThreadPoolExecutor() as executor:
        second_poll = executor.submit(poll_on_own_connection, JsonMatchSource(SOURCE_URL, ""))
        pausing_source.may_resume.set()

    assert first_poll.result().report_count == second_poll.result().report_count == 1
    assert Alert.objects.count() == 1


def test_poller_that_loses_its_connection_leaves_no_lock(paused_poller, run_poll, get_score):
    pausing_source, first_poll = paused_poller
    with connection.cursor() as cursor:
        arguments = [pausing_source.backend_pid, WAIT_TIMEOUT_SECONDS * 1000]
        cursor.execute("SELECT pg_terminate_backend(%s, %s)", arguments)

    run_poll()

    assert get_score() == (1, 0)
    pausing_source.may_resume.set()
    assert isinstance(first_poll.exception(), OperationalError)
