from dataclasses import replace
from unittest.mock import patch

import pytest
from django.db import transaction

from alerts.models import Alert
from alerts.outbox import ALERT_LIFETIME, count_pending_alerts, enqueue_alerts
from alerts.tasks import send_alerts
from alerts.tests.factories import CORRECTION, GOAL, KICKOFF, DeviceFactory


def test_correction_has_the_collapse_id_of_its_goal(match):
    enqueue_alerts(match, [GOAL, CORRECTION])

    goal, correction = Alert.objects.all()
    assert correction.collapse_id == goal.collapse_id


def test_correction_has_its_own_event_id(match):
    enqueue_alerts(match, [GOAL, CORRECTION])

    goal, correction = Alert.objects.all()
    assert correction.event_id != goal.event_id


def test_kickoff_and_each_goal_have_distinct_collapse_ids(match):
    enqueue_alerts(match, [KICKOFF, GOAL, replace(GOAL, goal_key="e2")])

    assert len({alert.collapse_id for alert in Alert.objects.all()}) == 3


def test_collapse_id_fits_the_apns_limit_for_a_long_goal_key(match):
    enqueue_alerts(match, [replace(GOAL, goal_key="é" * 200)])

    assert len(Alert.objects.get().collapse_id.encode()) <= 64


def test_rollback_discards_the_alert(match):
    with transaction.atomic():
        enqueue_alerts(match, [GOAL])
        transaction.set_rollback(True)

    assert not Alert.objects.exists()


def test_send_task_is_queued_on_commit(match, django_capture_on_commit_callbacks):
    DeviceFactory()

    with (
        patch.object(send_alerts, "apply_async") as apply_async,
        django_capture_on_commit_callbacks(execute=True),
    ):
        enqueue_alerts(match, [GOAL])
        call_count_before_commit = apply_async.call_count

    assert (call_count_before_commit, apply_async.call_count) == (0, 1)


def test_broker_failure_leaves_the_alert_pending(match, django_capture_on_commit_callbacks):
    DeviceFactory()

    with (
        patch.object(send_alerts, "apply_async", side_effect=ConnectionError),
        django_capture_on_commit_callbacks(execute=True),
    ):
        enqueue_alerts(match, [GOAL])

    assert count_pending_alerts() == 1


@pytest.mark.parametrize(
    ("elapsed_seconds", "expected_count"), [(29, 0), (30, 1), (ALERT_LIFETIME.seconds, 0)]
)
def test_alert_is_pending_from_its_delay_until_it_expires(
    match, clock, elapsed_seconds, expected_count
):
    DeviceFactory(spoiler_delay_seconds=30)
    enqueue_alerts(match, [GOAL])

    clock.shift(elapsed_seconds)

    assert count_pending_alerts() == expected_count
