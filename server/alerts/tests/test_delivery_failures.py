import random

import httpx
import pytest
from django.contrib.auth.models import User
from django.core.management import call_command

from alerts.batches import DEVICE_IDS_PER_BATCH
from alerts.delivery import MAX_RETRY_DELAY_SECONDS, send_due_alerts
from alerts.models import SPOILER_DELAYS_SECONDS, Device, DevicePlatform
from alerts.outbox import count_pending_alerts, enqueue_alerts
from alerts.tests.factories import CORRECTION, GOAL, KICKOFF, DeviceFactory
from tournament.tests.factories import MatchFactory

pytestmark = pytest.mark.usefixtures("clock")


def send_for_duration(clock, duration_seconds, step_seconds=1):
    for _ in range(duration_seconds // step_seconds):
        clock.shift(step_seconds)
        send_due_alerts()


@pytest.mark.parametrize(
    "failure",
    [
        httpx.ReadTimeout("timed out"),
        httpx.ConnectError("refused"),
        httpx.Response(503),
        httpx.Response(302),
        httpx.Response(200, text="<html>Bad gateway</html>"),
        httpx.Response(200, json={"logs": ["not an entry"]}),
        httpx.Response(200, json={"logs": [{"type": "failed-push", "token": "", "error": "x"}]}),
    ],
)
def test_failed_request_is_retried(match, relay_route, clock, failure):
    relay_route.side_effect = [failure, httpx.Response(200, json={"logs": []})]
    DeviceFactory()
    enqueue_alerts(match, [GOAL])

    first_count = send_due_alerts()
    clock.shift(1)

    assert (first_count, send_due_alerts()) == (0, 1)


def test_successful_reply_without_logs_is_not_repeated(match, relay_route, clock):
    relay_route.respond(json={"success": "ok", "counts": 1})
    DeviceFactory()
    enqueue_alerts(match, [GOAL])

    send_for_duration(clock, 5)

    assert relay_route.call_count == 1


def test_pass_attempts_each_batch_once_while_relay_times_out(match, relay_route, clock):
    def raise_timeout(request):
        clock.shift(15)
        raise httpx.ReadTimeout("timed out")

    relay_route.side_effect = raise_timeout
    for index in range(1, 4):
        DeviceFactory(id=index * DEVICE_IDS_PER_BATCH)
    enqueue_alerts(match, [GOAL])

    send_due_alerts()

    assert relay_route.call_count == 3


def test_command_retries_without_waiting_for_the_retry_delay(match, relay):
    device = DeviceFactory()
    relay.failing_request_tokens = {device.token}
    enqueue_alerts(match, [GOAL, CORRECTION])
    send_due_alerts()
    relay.failing_request_tokens = set()

    call_command("send_alerts")

    assert relay.list_received_types(device) == ["GOAL", "CORRECTION"]


def test_command_keeps_the_spoiler_delay(match, relay):
    DeviceFactory(spoiler_delay_seconds=30)
    enqueue_alerts(match, [GOAL])

    call_command("send_alerts")

    assert relay.deliveries == []


def test_retry_delay_doubles_up_to_its_limit(match, relay, clock):
    relay.failing_request_tokens = {DeviceFactory().token}
    enqueue_alerts(match, [GOAL])

    attempt_times = []
    for elapsed_seconds in range(50):
        send_due_alerts()
        if len(relay.notifications) > len(attempt_times):
            attempt_times.append(elapsed_seconds)
        clock.shift(1)

    assert attempt_times == [0, 1, 3, 7, 15, 31, 47]


def test_failing_batch_does_not_block_another_batch(match, relay):
    relay.failing_request_tokens = {DeviceFactory(id=1).token}
    device = DeviceFactory(id=DEVICE_IDS_PER_BATCH)
    enqueue_alerts(match, [GOAL, CORRECTION])

    send_due_alerts()

    assert relay.list_received_types(device) == ["GOAL", "CORRECTION"]


def test_failing_token_does_not_block_its_batch(match, relay):
    relay.errors_by_token = {DeviceFactory(id=1).token: "ServiceUnavailable"}
    device = DeviceFactory(id=2)
    enqueue_alerts(match, [GOAL, CORRECTION])

    send_due_alerts()

    assert relay.list_received_types(device) == ["GOAL", "CORRECTION"]


def test_failed_alert_does_not_block_another_match(match, relay):
    device = DeviceFactory()
    relay.failing_request_tokens = {device.token}
    enqueue_alerts(match, [GOAL])
    send_due_alerts()
    relay.failing_request_tokens = set()
    enqueue_alerts(MatchFactory(), [KICKOFF])

    send_due_alerts()

    assert relay.list_received_types(device) == ["KICKOFF"]


def test_android_failure_does_not_repeat_ios_pushes(match, relay, clock):
    relay.failing_request_tokens = {DeviceFactory(id=1, platform=DevicePlatform.ANDROID).token}
    ios_device = DeviceFactory(id=2)
    enqueue_alerts(match, [GOAL])

    send_for_duration(clock, 5)

    assert relay.list_received_types(ios_device) == ["GOAL"]


def test_correction_waits_for_the_retry_of_its_goal(match, relay, clock):
    device = DeviceFactory()
    relay.errors_by_token = {device.token: "ServiceUnavailable"}
    enqueue_alerts(match, [GOAL])
    send_for_duration(clock, 4)
    relay.errors_by_token = {}
    enqueue_alerts(match, [CORRECTION])

    send_for_duration(clock, 6)

    assert relay.list_received_types(device) == ["GOAL", "CORRECTION"]


def test_expired_alert_does_not_block_a_later_one(match, relay, clock):
    device = DeviceFactory()
    enqueue_alerts(match, [KICKOFF])
    clock.shift(600)
    enqueue_alerts(match, [GOAL])

    send_due_alerts()

    assert relay.list_received_types(device) == ["GOAL"]


@pytest.mark.parametrize("seed", range(5))
def test_random_failures_deliver_each_alert_once_and_in_order(match, relay, clock, seed):
    generator = random.Random(seed)
    devices = [
        DeviceFactory(
            id=device_id,
            platform=generator.choice(DevicePlatform.values),
            spoiler_delay_seconds=generator.choice(SPOILER_DELAYS_SECONDS[:2]),
        )
        for device_id in generator.sample(range(1, 2 * DEVICE_IDS_PER_BATCH), 10)
    ]
    tokens = [device.token for device in devices]
    drafts = generator.choices([KICKOFF, GOAL, CORRECTION], k=6)

    for draft in drafts:
        relay.failing_request_tokens = set(generator.sample(tokens, 1))
        relay.errors_by_token = dict.fromkeys(generator.sample(tokens, 3), "ServiceUnavailable")
        enqueue_alerts(match, [draft])
        send_for_duration(clock, 10, step_seconds=5)
    relay.failing_request_tokens, relay.errors_by_token = set(), {}
    send_for_duration(clock, 4 * MAX_RETRY_DELAY_SECONDS, step_seconds=MAX_RETRY_DELAY_SECONDS)

    expected_types = [draft.type for draft in drafts]
    assert [relay.list_received_types(device) for device in devices] == [expected_types] * 10


@pytest.mark.parametrize(
    "error",
    [
        "Unregistered",
        "BadDeviceToken",
        "NotRegistered",
        "Requested entity was not found.",
        "The registration token is not a valid FCM registration token",
    ],
)
def test_dead_token_deletes_its_device_and_user(match, relay, error):
    relay.errors_by_token = {DeviceFactory().token: error}
    live_device = DeviceFactory()
    enqueue_alerts(match, [GOAL])

    send_due_alerts()

    assert (Device.objects.get(), User.objects.get()) == (live_device, live_device.user)


def test_dead_token_is_not_retried(match, relay):
    relay.errors_by_token = {DeviceFactory().token: "Unregistered"}
    enqueue_alerts(match, [GOAL])

    send_due_alerts()

    assert count_pending_alerts() == 0


def test_token_in_a_relay_error_is_not_logged(match, relay, caplog):
    token = DeviceFactory().token
    relay.errors_by_token = {token: f'Post "https://apns.test/3/device/{token}": EOF'}
    enqueue_alerts(match, [GOAL])

    send_due_alerts()

    assert "EOF" in caplog.text
    assert token not in caplog.text


def test_relay_outage_and_recovery_are_mailed_once_each(match, relay, clock, admin_outbox):
    relay.failing_request_tokens = {DeviceFactory().token}
    enqueue_alerts(match, [GOAL])

    send_for_duration(clock, 160, step_seconds=20)
    relay.failing_request_tokens = set()
    send_for_duration(clock, 40, step_seconds=20)

    assert [mail.subject for mail in admin_outbox] == [
        "[Pennant] Push relay is failing",
        "[Pennant] Push relay has recovered",
    ]


@pytest.mark.parametrize(("device_count", "expected_mail_count"), [(1, 0), (20, 1)])
def test_rejection_of_every_token_is_an_outage_only_for_many_tokens(
    match, relay, clock, admin_outbox, device_count, expected_mail_count
):
    devices = [DeviceFactory(id=index + 1, team=match.home_team) for index in range(device_count)]
    relay.errors_by_token = {device.token: "ExpiredProviderToken" for device in devices}
    enqueue_alerts(match, [GOAL])

    send_for_duration(clock, 100, step_seconds=20)

    assert len(admin_outbox) == expected_mail_count
