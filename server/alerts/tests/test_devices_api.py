from datetime import timedelta

import pytest
from django.contrib.auth.models import User
from django.utils import timezone

from alerts.models import Device
from tournament.tests.factories import TeamFactory

DEVICES_URL = "/api/v1/devices"
CURRENT_DEVICE_URL = "/api/v1/devices/me"
REFRESH_URL = "/api/v1/devices/refresh"


@pytest.fixture
def body(db):
    return {
        "token": "first-token",
        "platform": "IOS",
        "teamId": TeamFactory().id,
        "scope": "MY_TEAM",
        "notifyKickoff": True,
        "notifyGoals": True,
        "notifyVar": False,
    }


@pytest.fixture
def credentials(api_client, body):
    return api_client.post(DEVICES_URL, body).json()


def build_headers(credentials):
    return {"Authorization": f"Bearer {credentials['access']}"}


def patch_device(api_client, credentials, changes):
    return api_client.patch(CURRENT_DEVICE_URL, changes, headers=build_headers(credentials))


def test_post_stores_the_registration(api_client, body):
    credentials = api_client.post(DEVICES_URL, body).json()

    stored = patch_device(api_client, credentials, {}).json()

    assert stored | {"token": Device.objects.get().token} == body | {"spoilerDelaySeconds": 0}


def test_device_user_cannot_sign_in_with_a_password(credentials):
    assert not User.objects.get().has_usable_password()


def test_post_with_a_known_token_updates_its_registration(api_client, body, credentials):
    device_id = Device.objects.get().id

    api_client.post(DEVICES_URL, body | {"scope": "ALL"})

    assert list(Device.objects.values_list("id", "scope")) == [(device_id, "ALL")]


def test_post_with_a_known_token_revokes_earlier_credentials(api_client, body, credentials):
    api_client.post(DEVICES_URL, body)

    assert patch_device(api_client, credentials, {}).status_code == 401


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("token", ""),
        ("token", "x" * 1025),
        ("token", "two words"),
        ("token", "nul\x00"),
        ("platform", "WEB"),
        ("teamId", 999),
        ("teamId", 10**30),
        ("teamId", "Brazil"),
        ("teamId", None),
        ("scope", "SOME"),
        ("notifyGoals", "maybe"),
        ("spoilerDelaySeconds", 45),
    ],
)
def test_invalid_value_returns_400_naming_the_field(api_client, body, field, value):
    response = api_client.post(DEVICES_URL, body | {field: value})

    assert (response.status_code, list(response.json())) == (400, [field])


def test_empty_body_returns_400_naming_every_required_field(api_client, body):
    assert api_client.post(DEVICES_URL, {}).json().keys() == body.keys()


def test_patch_changes_only_the_given_fields(api_client, credentials):
    before = patch_device(api_client, credentials, {"spoilerDelaySeconds": 60}).json()
    team = TeamFactory()

    patch_device(api_client, credentials, {"teamId": team.id})

    assert patch_device(api_client, credentials, {}).json() == before | {"teamId": team.id}


def test_patch_with_a_rotated_token_keeps_one_registration(api_client, credentials):
    patch_device(api_client, credentials, {"token": "rotated-token"})

    assert Device.objects.get().token == "rotated-token"


def test_patch_renews_the_registration(api_client, clock, credentials):
    clock.shift(timedelta(minutes=5))

    patch_device(api_client, credentials, {})

    assert Device.objects.get().updated_at == timezone.now()


def test_patch_leaves_other_devices_unchanged(api_client, body, credentials):
    api_client.post(DEVICES_URL, body | {"token": "second-token"})

    patch_device(api_client, credentials, {"scope": "ALL"})

    assert Device.objects.get(token="second-token").scope == "MY_TEAM"


@pytest.mark.parametrize("caller_token", ["first-token", "second-token"])
def test_credential_selects_its_own_device(api_client, body, caller_token):
    credentials_by_token = {
        token: api_client.post(DEVICES_URL, body | {"token": token}).json()
        for token in ("first-token", "second-token")
    }

    patch_device(api_client, credentials_by_token[caller_token], {"scope": "ALL"})

    assert Device.objects.get(scope="ALL").token == caller_token


def test_patch_cannot_take_the_token_of_another_device(api_client, body, credentials):
    api_client.post(DEVICES_URL, body | {"token": "second-token"})

    response = patch_device(api_client, credentials, {"token": "second-token"})

    assert (response.status_code, list(response.json())) == (400, ["token"])


def test_delete_removes_only_the_caller(api_client, body, credentials):
    api_client.post(DEVICES_URL, body | {"token": "second-token"})

    api_client.delete(CURRENT_DEVICE_URL, headers=build_headers(credentials))

    assert User.objects.get().device.token == "second-token"


@pytest.mark.parametrize("method", ["PATCH", "DELETE"])
@pytest.mark.parametrize("headers", [{}, {"Authorization": "Bearer not-a-jwt"}])
def test_request_without_a_valid_credential_returns_401(api_client, credentials, method, headers):
    assert api_client.generic(method, CURRENT_DEVICE_URL, headers=headers).status_code == 401


def test_expired_access_token_returns_401(api_client, clock, credentials):
    clock.shift(timedelta(days=1))

    assert patch_device(api_client, credentials, {}).status_code == 401


def test_refresh_returns_a_working_access_token(api_client, clock, credentials):
    clock.shift(timedelta(days=1))

    refreshed = api_client.post(REFRESH_URL, {"refresh": credentials["refresh"]}).json()

    assert patch_device(api_client, refreshed, {}).status_code == 200


def test_refresh_for_a_deleted_user_returns_401(api_client, credentials):
    User.objects.all().delete()

    assert api_client.post(REFRESH_URL, {"refresh": credentials["refresh"]}).status_code == 401


def test_address_may_register_100_devices_a_second(api_client, clock, body):
    status_codes = [
        api_client.post(DEVICES_URL, body | {"token": f"token-{index}"}).status_code
        for index in range(101)
    ]

    assert status_codes == [201] * 100 + [429]


def test_throttled_device_does_not_throttle_another_at_its_address(
    api_client, clock, body, credentials
):
    other_credentials = api_client.post(DEVICES_URL, body | {"token": "second-token"}).json()
    for _ in range(60):
        patch_device(api_client, credentials, {})

    assert patch_device(api_client, credentials, {}).status_code == 429
    assert patch_device(api_client, other_credentials, {}).status_code == 200


def test_rejected_request_logs_no_token(api_client, body, credentials, caplog):
    patch_device(api_client, credentials, {"token": body["token"], "scope": "SOME"})

    assert CURRENT_DEVICE_URL in caplog.text
    assert body["token"] not in caplog.text
    assert credentials["access"] not in caplog.text
