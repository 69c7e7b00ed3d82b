import logging
from datetime import timedelta

from django.utils import timezone

from alerts.devices import delete_devices
from alerts.models import Alert, AlertBatch, Device

logger = logging.getLogger(__name__)

ALERT_RETENTION = timedelta(days=7)
# An app that is opened renews its registration once a day. The limit outlasts the tournament.
DEVICE_RETENTION = timedelta(days=90)
# Django loads the users that it deletes, so one run takes a bounded number.
MAX_DEVICES_PER_RUN = 20_000


def delete_stale_records() -> None:
    now = timezone.now()
    expired_count, _ = AlertBatch.objects.filter(alert__expires_at__lte=now).delete()
    if expired_count:
        logger.warning("%d alert batches expired before they were delivered", expired_count)
    Alert.objects.filter(expires_at__lt=now - ALERT_RETENTION).delete()
    stale_devices = Device.objects.filter(updated_at__lt=now - DEVICE_RETENTION)
    delete_devices(stale_devices[:MAX_DEVICES_PER_RUN])
