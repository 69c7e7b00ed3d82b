from datetime import UTC, datetime

import pytest

from alerts.tests.fake_relay import FakeRelay
from tournament.tests.factories import MatchFactory, TeamFactory


@pytest.fixture
def match(db):
    return MatchFactory(home_team=TeamFactory(name="Brazil"), away_team=TeamFactory(name="Japan"))


@pytest.fixture
def clock(time_machine):
    time_machine.move_to(datetime(2026, 6, 29, 18, tzinfo=UTC), tick=False)
    return time_machine


@pytest.fixture
def relay_route(settings, respx_mock):
    settings.PUSH_RELAY_URL = "http://relay.test/gorush"
    return respx_mock.post("http://relay.test/gorush/api/push")


@pytest.fixture
def relay(relay_route):
    fake_relay = FakeRelay()
    relay_route.side_effect = fake_relay
    return fake_relay


@pytest.fixture
def admin_outbox(db, settings, mailoutbox):
    settings.ADMINS = [("Operator", "operator@example.com")]
    return mailoutbox
