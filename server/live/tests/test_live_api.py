from datetime import UTC, datetime, timedelta

import pytest
import time_machine

from tournament.models import MatchStatus, TournamentState
from tournament.services.versions import bump_tournament_version
from tournament.tests.factories import MatchFactory

pytestmark = pytest.mark.django_db

URL = "/api/v1/live"


def test_live_lists_only_matches_in_progress(api_client):
    for status in MatchStatus:
        MatchFactory(status=status)

    statuses = {match["status"] for match in api_client.get(URL).json()["matches"]}

    assert statuses == {"LIVE_1H", "HT", "LIVE_2H", "ET", "PEN", "SUSPENDED"}


def test_live_has_the_version_of_the_snapshot(api_client):
    bump_tournament_version()

    version = api_client.get(URL).json()["version"]

    assert version == api_client.get("/api/v1/tournament").json()["version"] > 0


@pytest.mark.parametrize(("age_seconds", "expected"), [(30, None), (31, "2026-06-11T19:00:00Z")])
def test_source_is_stale_once_its_deadline_has_passed(api_client, age_seconds, expected):
    polled_at = datetime(2026, 6, 11, 19, tzinfo=UTC)
    TournamentState.objects.create(
        last_polled_at=polled_at, source_fresh_until=polled_at + timedelta(seconds=30)
    )

    with time_machine.travel(polled_at + timedelta(seconds=age_seconds), tick=False):
        assert api_client.get(URL).json()["sourceStaleSince"] == expected


@pytest.mark.parametrize("match_count", [1, 8])
def test_live_query_count_is_constant(api_client, django_assert_num_queries, match_count):
    MatchFactory.create_batch(match_count, status=MatchStatus.LIVE_1H)

    with django_assert_num_queries(2):
        api_client.get(URL)
