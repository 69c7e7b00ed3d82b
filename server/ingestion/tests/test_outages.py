from datetime import timedelta

import httpx
import pytest

from tournament.models import Match

OUTAGE = {"/matches": httpx.ConnectError("Connection refused")}


@pytest.fixture
def get_stale_since(api_client):
    return lambda: api_client.get("/api/v1/live").json()["sourceStaleSince"]


def test_source_is_stale_from_31_seconds_of_failure_until_recovery(
    poll_match, source, run_poll, get_stale_since
):
    source.overrides = OUTAGE
    run_poll(after_seconds=31)
    assert get_stale_since() is None

    run_poll()
    assert get_stale_since() == "2026-06-11T19:00:01Z"

    source.overrides = {}
    run_poll()
    assert get_stale_since() is None


def test_source_is_fresh_between_slow_polls(source, run_poll, clock, get_stale_since):
    clock.move_to(Match.objects.get(id=1).kickoff_utc - timedelta(days=1), tick=False)
    run_poll()

    clock.shift(timedelta(seconds=60))

    assert get_stale_since() is None


def test_administrators_get_one_mail_for_outage_and_one_for_recovery(source, run_poll, mailoutbox):
    for overrides in (OUTAGE, {}):
        source.overrides = overrides
        for _ in range(3):
            run_poll(after_seconds=60)

    assert [mail.subject for mail in mailoutbox] == [
        "[Pennant] Match source is failing",
        "[Pennant] Match source has recovered",
    ]
