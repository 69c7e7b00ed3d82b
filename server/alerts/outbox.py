"""The interface through which other apps queue alerts."""

import hashlib
from collections.abc import Sequence
from datetime import timedelta

from django.db import transaction
from django.utils import timezone

from alerts.batches import create_batches, select_unexpired_batches
from alerts.drafts import AlertDraft
from alerts.models import Alert
from alerts.tasks import send_alerts
from alerts.text import format_body, format_title
from tournament.models import Match

ALERT_LIFETIME = timedelta(minutes=10)


def enqueue_alerts(match: Match, drafts: Sequence[AlertDraft]) -> None:
    """Store `drafts` in order. Call it inside the transaction that stores the match's change."""
    if not drafts:
        return
    alerts = Alert.objects.bulk_create(
        Alert(
            match=match,
            type=draft.type,
            title=format_title(match, draft),
            body=format_body(match, draft),
            collapse_id=_derive_collapse_id(match.id, draft.goal_key),
            expires_at=timezone.now() + ALERT_LIFETIME,
        )
        for draft in drafts
    )
    if create_batches(alerts):
        # The periodic sweep sends the alerts if the broker is down, so a failure is only logged.
        transaction.on_commit(lambda: send_alerts.apply_async(retry=False), robust=True)


def count_pending_alerts() -> int:
    """Count alerts that some device is owed now. One held for a spoiler delay does not count."""
    batches = select_unexpired_batches().exclude(failure_count=0, due_at__gt=timezone.now())
    return batches.values("alert_id").distinct().count()


def _derive_collapse_id(match_id: int, goal_key: str) -> str:
    # APNs limits the collapse id to 64 bytes.
    return f"{match_id}-{hashlib.sha256(goal_key.encode()).hexdigest()[:16]}"
