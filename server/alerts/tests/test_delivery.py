import pytest
from django.core.management import call_command

from alerts.batches import DEVICE_IDS_PER_BATCH
from alerts.delivery import send_due_alerts
from alerts.models import AlertScope, Device
from alerts.outbox import count_pending_alerts, enqueue_alerts
from alerts.tasks import send_alerts
from alerts.tests.factories import CORRECTION, GOAL, KICKOFF, DeviceFactory
from tournament.tests.factories import MatchFactory, TeamFactory


def test_alerts_arrive_in_match_order(match, relay):
    device = DeviceFactory()
    enqueue_alerts(match, [KICKOFF, GOAL])
    enqueue_alerts(match, [CORRECTION])

    send_due_alerts()

    assert relay.list_received_types(device) == ["KICKOFF", "GOAL", "CORRECTION"]


def test_second_pass_sends_nothing(match, relay):
    DeviceFactory()
    enqueue_alerts(match, [GOAL])

    assert [send_due_alerts(), send_due_alerts()] == [1, 0]


def test_my_team_scope_selects_followers_of_either_side(match, relay):
    home_follower = DeviceFactory(scope=AlertScope.MY_TEAM, team=match.home_team)
    away_follower = DeviceFactory(scope=AlertScope.MY_TEAM, team=match.away_team)
    DeviceFactory(scope=AlertScope.MY_TEAM)
    enqueue_alerts(match, [GOAL])

    send_due_alerts()

    assert {token for token, _ in relay.deliveries} == {home_follower.token, away_follower.token}


def test_follower_of_a_losing_semi_finalist_is_alerted_to_the_third_place_match(db, relay):
    team = TeamFactory(eliminated=True)
    third_place_match = MatchFactory(id=103, stage="THIRD", home_team=team)
    device = DeviceFactory(scope=AlertScope.MY_TEAM, team=team)
    enqueue_alerts(third_place_match, [KICKOFF])

    send_due_alerts()

    assert relay.list_received_types(device) == ["KICKOFF"]


@pytest.mark.parametrize(
    ("toggle", "expected_types"),
    [
        ("notify_kickoff", ["GOAL", "CORRECTION"]),
        ("notify_goals", ["KICKOFF", "CORRECTION"]),
        ("notify_var", ["KICKOFF", "GOAL"]),
    ],
)
def test_toggle_that_is_off_excludes_its_type(match, relay, toggle, expected_types):
    device = DeviceFactory(**{toggle: False})
    enqueue_alerts(match, [KICKOFF, GOAL, CORRECTION])

    send_due_alerts()

    assert relay.list_received_types(device) == expected_types


def test_devices_at_batch_boundaries_receive_one_push_each(match, relay):
    size = DEVICE_IDS_PER_BATCH
    devices = [DeviceFactory(id=device_id) for device_id in (size - 1, size, size + 1, 3 * size)]
    enqueue_alerts(match, [GOAL])

    send_due_alerts()

    assert [relay.list_received_types(device) for device in devices] == [["GOAL"]] * 4


@pytest.mark.parametrize("device_count", [1, 30])
def test_query_count_does_not_grow_with_devices(
    match, relay, django_assert_num_queries, device_count
):
    for device_id in range(1, device_count + 1):
        DeviceFactory(id=device_id, team=match.home_team)
    enqueue_alerts(match, [GOAL])

    with django_assert_num_queries(10):
        send_due_alerts()


@pytest.mark.parametrize("delay_seconds", [30, 60, 120])
def test_push_is_held_for_the_spoiler_delay(match, relay, clock, delay_seconds):
    DeviceFactory(spoiler_delay_seconds=delay_seconds)
    enqueue_alerts(match, [GOAL])

    clock.shift(delay_seconds - 1)
    count_before_delay = send_due_alerts()
    clock.shift(1)

    assert (count_before_delay, send_due_alerts()) == (0, 1)


def test_spoiler_delay_does_not_hold_other_devices(match, relay):
    DeviceFactory(spoiler_delay_seconds=30)
    device = DeviceFactory()
    enqueue_alerts(match, [GOAL, CORRECTION])

    send_due_alerts()

    assert [token for token, _ in relay.deliveries] == [device.token] * 2


def test_goal_cancelled_inside_the_delay_arrives_before_its_correction(match, relay, clock):
    device = DeviceFactory(spoiler_delay_seconds=30)
    enqueue_alerts(match, [GOAL])
    clock.shift(10)
    enqueue_alerts(match, [CORRECTION])

    clock.shift(20)
    send_due_alerts()
    types_after_goal_delay = relay.list_received_types(device)
    clock.shift(10)
    send_due_alerts()

    assert types_after_goal_delay == ["GOAL"]
    assert relay.list_received_types(device) == ["GOAL", "CORRECTION"]


def test_held_push_is_not_sent_after_the_device_is_deleted(match, relay, clock):
    DeviceFactory(spoiler_delay_seconds=30)
    enqueue_alerts(match, [GOAL])
    Device.objects.all().delete()

    clock.shift(30)

    assert send_due_alerts() == 0


@pytest.mark.parametrize(("age_seconds", "expected_count"), [(599, 1), (600, 0)])
def test_alert_expires_after_ten_minutes(match, relay, clock, age_seconds, expected_count):
    DeviceFactory()
    enqueue_alerts(match, [GOAL])

    clock.shift(age_seconds)

    assert send_due_alerts() == expected_count


def test_alert_stays_pending_without_a_relay_url(match, settings):
    settings.PUSH_RELAY_URL = ""
    DeviceFactory()
    enqueue_alerts(match, [GOAL])

    send_due_alerts()

    assert count_pending_alerts() == 1


def test_task_sends_due_alerts(match, relay):
    device = DeviceFactory()
    enqueue_alerts(match, [GOAL])

    send_alerts()

    assert relay.list_received_types(device) == ["GOAL"]


def test_command_reports_what_it_sent(match, relay, capsys):
    DeviceFactory()
    enqueue_alerts(match, [KICKOFF, GOAL])

    call_command("send_alerts")

    assert capsys.readouterr().out == "Sent 2 pushes; 0 alerts are pending\n"
