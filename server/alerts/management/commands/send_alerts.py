from django.conf import settings
from django.core.management.base import BaseCommand

from alerts.batches import expedite_retries
from alerts.delivery import send_due_alerts
from alerts.outbox import count_pending_alerts


class Command(BaseCommand):
    help = "Run one pass of the alert job now, including the retries that are not due yet."

    def handle(self, *args: object, **options: object) -> None:
        if not settings.PUSH_RELAY_URL:
            self.stdout.write("PUSH_RELAY_URL is unset, so there is no relay to send to")
            return
        expedite_retries()
        sent_count = send_due_alerts()
        self.stdout.write(f"Sent {sent_count} pushes; {count_pending_alerts()} alerts are pending")
