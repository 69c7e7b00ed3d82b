"""Mails the administrators once when a service keeps failing, and once when it recovers."""

import logging
from datetime import timedelta

from django.core.mail import mail_admins
from django.utils import timezone

from alerts.models import Outage

logger = logging.getLogger(__name__)

REPORT_AFTER = timedelta(minutes=1)


def record_failure(service: str, detail: str) -> None:
    now = timezone.now()
    outage, _ = Outage.objects.get_or_create(service=service, defaults={"started_at": now})
    # The conditional update lets exactly one of several concurrent workers send the mail.
    unreported = Outage.objects.filter(
        service=service, is_reported=False, started_at__lte=now - REPORT_AFTER
    )
    if unreported.update(is_reported=True):
        _send_mail(
            f"{service} is failing",
            f"{service} has failed since {outage.started_at:%Y-%m-%d %H:%M:%S %Z}.\n\n{detail}",
        )


def record_success(service: str) -> None:
    outage = Outage.objects.filter(service=service).first()
    if outage is None:
        return
    deleted_count, _ = outage.delete()
    if deleted_count and outage.is_reported:
        _send_mail(
            f"{service} has recovered",
            f"{service} works again. It had failed since {outage.started_at:%Y-%m-%d %H:%M:%S %Z}.",
        )


def _send_mail(subject: str, message: str) -> None:
    try:
        mail_admins(subject, message)
    except OSError:
        # A mail server failure must not stop the poll or the send that reports the outage.
        logger.exception("Mail with subject %r was not sent", subject)
