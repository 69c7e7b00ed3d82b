from io import StringIO

import pytest
import schemathesis
from django.conf import settings
from django.core.handlers.wsgi import WSGIHandler
from django.core.management import call_command
from hypothesis import HealthCheck
from hypothesis import settings as hypothesis_settings
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from tournament.models import Match, MatchStatus
from tournament.tests.factories import MatchEventFactory, MatchLineupFactory, MatchStatsFactory

SCHEMA_PATH = settings.BASE_DIR / "openapi.yaml"
CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_schema_conformance,
]

schema = schemathesis.openapi.from_path(SCHEMA_PATH)
schema.app = WSGIHandler()


@pytest.fixture
def live_match(transactional_db, loaded_tournament):
    Match.objects.filter(id=1).update(status=MatchStatus.LIVE_1H, home_goals=1, away_goals=0)
    for factory in [MatchEventFactory, MatchStatsFactory, MatchLineupFactory]:
        factory(match=Match.objects.get(id=1))


@pytest.fixture
def device_headers(live_match, api_client):
    device = {
        "token": "registered-token",
        "platform": "ANDROID",
        "teamId": 1,
        "scope": "ALL",
        "notifyKickoff": True,
        "notifyGoals": True,
        "notifyVar": True,
    }
    return {"Authorization": f"Bearer {api_client.post('/api/v1/devices', device).data['access']}"}


def test_openapi_file_matches_the_code():
    generated = StringIO()

    call_command("spectacular", validate=True, fail_on_warn=True, stdout=generated)

    assert generated.getvalue() == SCHEMA_PATH.read_text(), "Run `npm run generate:api`"


@schema.parametrize()
@hypothesis_settings(max_examples=30, suppress_health_check=list(HealthCheck))
def test_generated_request_gets_a_documented_response(case, device_headers):
    # An undeclared method has no documented response.
    is_declared = case.method.upper() == case.operation.method.upper()

    case.call_and_validate(
        headers=device_headers, checks=CHECKS if is_declared else [not_a_server_error]
    )


@pytest.mark.parametrize("path", ["matches/{id}", "teams/{id}/squad", "teams/{id}/journey"])
def test_response_for_an_existing_id_matches_the_schema(live_match, path):
    case = schema[f"/api/v1/{path}"]["GET"].Case(path_parameters={"id": 1})

    assert case.call_and_validate(checks=CHECKS).status_code == 200
