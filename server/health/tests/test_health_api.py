from datetime import UTC, datetime, timedelta

import pytest
import time_machine
from django.db import OperationalError, connection

from tournament.models import TournamentState

pytestmark = pytest.mark.django_db

URL = "/healthz"
POLLED_AT = datetime(2026, 6, 11, 19, tzinfo=UTC)


def test_health_names_the_jobs_that_have_no_url(api_client, settings):
    settings.PUSH_RELAY_URL = "http://relay.test"

    assert api_client.get(URL).json() == {
        "status": "OK",
        "isDatabaseUp": True,
        "isRedisUp": True,
        "isSourceStale": False,
        "lastPollAgeSeconds": None,
        "outboxBacklog": 0,
        "disabledJobs": ["poll_source", "fetch_news"],
    }


@pytest.mark.parametrize(("age_seconds", "expected_status"), [(10, "OK"), (90, "DEGRADED")])
def test_health_follows_the_age_of_the_last_poll(api_client, age_seconds, expected_status):
    TournamentState.objects.create(
        last_polled_at=POLLED_AT, source_fresh_until=POLLED_AT + timedelta(seconds=30)
    )

    with time_machine.travel(POLLED_AT + timedelta(seconds=age_seconds), tick=False):
        response = api_client.get(URL)

    assert response.status_code == 200
    assert response.data["status"] == expected_status
    assert response.data["lastPollAgeSeconds"] == age_seconds


def test_source_that_never_answered_degrades_health(api_client, settings):
    settings.MATCH_SOURCE_URL = "http://source.test"

    assert api_client.get(URL).data["status"] == "DEGRADED"


def test_unreachable_redis_returns_service_unavailable(api_client, settings, unreachable_redis_url):
    settings.REDIS_URL = unreachable_redis_url

    response = api_client.get(URL)

    assert (response.status_code, response.data["isRedisUp"]) == (503, False)


def test_unreachable_database_returns_service_unavailable(api_client):
    def fail_query(*arguments):
        raise OperationalError("connection lost")

    with connection.execute_wrapper(fail_query):
        response = api_client.get(URL)

    assert (response.status_code, response.data["isDatabaseUp"]) == (503, False)


def test_health_is_not_redirected_to_https(api_client, settings):
    settings.SECURE_SSL_REDIRECT = True

    assert api_client.get(URL).status_code == 200
