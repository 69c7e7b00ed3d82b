"""Splits an alert's audience into batches and keeps each device's alerts in match order.

A batch covers a fixed range of device ids. A device is therefore in the same range for every
alert, so order needs enforcing only among the batches of one match, one range and one delay, and
all others can be sent in parallel.
"""

from datetime import datetime, timedelta

from django.db.models import Exists, Max, Min, OuterRef, Q, QuerySet
from django.utils import timezone

from alerts.drafts import AlertType
from alerts.models import SPOILER_DELAYS_SECONDS, Alert, AlertBatch, AlertScope, Device

DEVICE_IDS_PER_BATCH = 5000
IS_RETRY = Q(remaining_device_ids__isnull=False)
TOGGLE_FIELDS: dict[str, str] = {
    AlertType.KICKOFF: "notify_kickoff",
    AlertType.GOAL: "notify_goals",
    AlertType.CORRECTION: "notify_var",
}


def create_batches(alerts: list[Alert]) -> list[AlertBatch]:
    now = timezone.now()
    return AlertBatch.objects.bulk_create(
        AlertBatch(
            alert=alert,
            spoiler_delay_seconds=delay_seconds,
            first_device_id=first_device_id,
            due_at=now + timedelta(seconds=delay_seconds),
        )
        for delay_seconds in SPOILER_DELAYS_SECONDS
        for first_device_id in _list_range_starts(delay_seconds)
        for alert in alerts
    )


def select_unexpired_batches() -> QuerySet[AlertBatch]:
    return AlertBatch.objects.filter(alert__expires_at__gt=timezone.now())


def expedite_retries() -> None:
    """Make every batch that waits for a retry due now. Spoiler delays stay."""
    AlertBatch.objects.filter(IS_RETRY).update(due_at=timezone.now())


def claim_next_batch(pass_started_at: datetime) -> AlertBatch | None:
    """Lock the next due batch until the transaction ends.

    The row lock is the claim: PostgreSQL releases it when a worker dies, so no lease has to expire.
    A retry that falls due after `pass_started_at` is left, or a failing relay would never let the
    pass end.
    """
    unattempted_predecessors = select_unexpired_batches().filter(
        alert__match_id=OuterRef("alert__match_id"),
        alert_id__lt=OuterRef("alert_id"),
        first_device_id=OuterRef("first_device_id"),
        spoiler_delay_seconds=OuterRef("spoiler_delay_seconds"),
        remaining_device_ids=None,
    )
    return (
        select_unexpired_batches()
        .filter(~Exists(unattempted_predecessors), due_at__lte=timezone.now())
        .exclude(IS_RETRY, due_at__gt=pass_started_at)
        .alias(is_retry=IS_RETRY)
        .select_related("alert__match")
        .select_for_update(of=["self"], skip_locked=True)
        # Retries come last, so that a relay timeout on one does not delay first attempts.
        .order_by("is_retry", "alert_id", "first_device_id")
        .first()
    )


def select_recipients(batch: AlertBatch) -> QuerySet[Device]:
    match = batch.alert.match
    devices = Device.objects.filter(
        Q(scope=AlertScope.ALL) | Q(team_id__in=[match.home_team_id, match.away_team_id]),
        Q((TOGGLE_FIELDS[batch.alert.type], True)),
    )
    if batch.remaining_device_ids is not None:
        return devices.filter(id__in=batch.remaining_device_ids)
    return devices.filter(
        spoiler_delay_seconds=batch.spoiler_delay_seconds,
        id__gte=batch.first_device_id,
        id__lt=batch.first_device_id + DEVICE_IDS_PER_BATCH,
    )


def find_blocked_device_ids(batch: AlertBatch) -> set[int]:
    """Return the devices of `batch` that are still owed an earlier alert of the same match."""
    predecessors = select_unexpired_batches().filter(
        alert__match_id=batch.alert.match_id,
        alert_id__lt=batch.alert_id,
        first_device_id=batch.first_device_id,
    )
    return {
        device_id
        for device_ids in predecessors.values_list("remaining_device_ids", flat=True)
        for device_id in device_ids or []
    }


def _list_range_starts(delay_seconds: int) -> range:
    bounds = Device.objects.filter(spoiler_delay_seconds=delay_seconds).aggregate(
        lowest=Min("id"), highest=Max("id")
    )
    if bounds["lowest"] is None:
        return range(0)
    first_start = bounds["lowest"] - bounds["lowest"] % DEVICE_IDS_PER_BATCH
    return range(first_start, bounds["highest"] + 1, DEVICE_IDS_PER_BATCH)
