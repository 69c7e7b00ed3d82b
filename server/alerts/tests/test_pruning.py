from datetime import timedelta

from django.contrib.auth.models import User

from alerts.models import Alert, AlertBatch
from alerts.outbox import ALERT_LIFETIME, enqueue_alerts
from alerts.pruning import ALERT_RETENTION, DEVICE_RETENTION
from alerts.tasks import prune_alerts
from alerts.tests.factories import GOAL, KICKOFF, DeviceFactory


def test_prune_deletes_only_expired_batches(match, clock):
    DeviceFactory()
    enqueue_alerts(match, [KICKOFF])
    clock.shift(ALERT_LIFETIME)
    enqueue_alerts(match, [GOAL])

    prune_alerts()

    assert AlertBatch.objects.get().alert.type == "GOAL"


def test_prune_deletes_only_alerts_past_retention(match, clock):
    enqueue_alerts(match, [KICKOFF])
    clock.shift(timedelta(days=1))
    enqueue_alerts(match, [GOAL])
    clock.shift(ALERT_RETENTION)

    prune_alerts()

    assert Alert.objects.get().type == "GOAL"


def test_prune_deletes_only_devices_past_retention(db, clock):
    DeviceFactory()
    clock.shift(timedelta(days=1))
    recent_device = DeviceFactory()
    clock.shift(DEVICE_RETENTION)

    prune_alerts()

    assert User.objects.get() == recent_device.user
