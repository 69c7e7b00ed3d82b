"""Sends the outbox to the push relay."""

import logging
from collections import defaultdict
from dataclasses import dataclass, field
from datetime import datetime, timedelta

from django.conf import settings
from django.db import transaction
from django.utils import timezone

from alerts.batches import claim_next_batch, find_blocked_device_ids, select_recipients
from alerts.devices import delete_devices
from alerts.models import AlertBatch, Device
from alerts.outages import record_failure, record_success
from alerts.relay import RelayError, post_alert

logger = logging.getLogger(__name__)

RELAY_SERVICE = "Push relay"
MAX_RETRY_DELAY_SECONDS = 16


@dataclass
class BatchOutcome:
    sent_count: int = 0
    failed_ids: list[int] = field(default_factory=list)
    # Devices that were skipped because they are still owed an earlier alert.
    deferred_ids: list[int] = field(default_factory=list)
    dead_tokens: set[str] = field(default_factory=set)
    relay_error: RelayError | None = None


def send_due_alerts() -> int:
    """Send batches until none is due, and return the number of pushes that the relay accepted.

    Any number of workers can run this at once.
    """
    if not settings.PUSH_RELAY_URL:
        return 0
    sent_count = 0
    dead_tokens: set[str] = set()
    started_at = timezone.now()
    while outcome := _process_next_batch(started_at):
        sent_count += outcome.sent_count
        dead_tokens |= outcome.dead_tokens
        if outcome.relay_error:
            record_failure(RELAY_SERVICE, str(outcome.relay_error))
        elif outcome.sent_count:
            record_success(RELAY_SERVICE)
    # Deleting users takes longer than sending, so it waits until every due batch is out.
    delete_devices(Device.objects.filter(token__in=dead_tokens))
    return sent_count


@transaction.atomic
def _process_next_batch(pass_started_at: datetime) -> BatchOutcome | None:
    batch = claim_next_batch(pass_started_at)
    if batch is None:
        return None
    outcome = _send_batch(batch)
    if outcome.failed_ids or outcome.deferred_ids:
        _reschedule_batch(batch, outcome)
    else:
        batch.delete()
    return outcome


def _send_batch(batch: AlertBatch) -> BatchOutcome:
    outcome = BatchOutcome()
    blocked_ids = find_blocked_device_ids(batch)
    recipients = select_recipients(batch).values_list("id", "platform", "token")
    recipients_by_platform: defaultdict[str, dict[str, int]] = defaultdict(dict)
    for device_id, platform, token in recipients:
        if device_id in blocked_ids:
            outcome.deferred_ids.append(device_id)
        else:
            recipients_by_platform[platform][token] = device_id

    # One request per platform, so that an FCM failure does not repeat the APNs pushes.
    for platform, ids_by_token in recipients_by_platform.items():
        try:
            result = post_alert(batch.alert, platform, list(ids_by_token))
        except RelayError as error:
            logger.warning("Alert %s failed for %s: %s", batch.alert.event_id, platform, error)
            outcome.relay_error = error
            outcome.failed_ids += ids_by_token.values()
            continue
        outcome.sent_count += len(ids_by_token) - len(result.dead_tokens | result.retry_tokens)
        outcome.dead_tokens |= result.dead_tokens
        outcome.failed_ids += [
            ids_by_token[token] for token in result.retry_tokens if token in ids_by_token
        ]
    return outcome


def _reschedule_batch(batch: AlertBatch, outcome: BatchOutcome) -> None:
    delay_seconds = 1
    if outcome.failed_ids:
        delay_seconds = min(2**batch.failure_count, MAX_RETRY_DELAY_SECONDS)
        batch.failure_count += 1
    batch.due_at = timezone.now() + timedelta(seconds=delay_seconds)
    batch.remaining_device_ids = outcome.failed_ids + outcome.deferred_ids
    batch.save()
