from typing import Any

from django.conf import settings
from django.core.management.base import BaseCommand

from alerts.delivery import send_due_alerts
from alerts.outbox import count_pending_alerts


class Command(BaseCommand):
    help = "Sends every alert that is due to the push relay."

    def handle(self, *args: Any, **options: Any) -> None:
        if not settings.PUSH_RELAY_URL:
            self.stdout.write("PUSH_RELAY_URL is not set, so no alert is sent.")
            return
        sent_count = send_due_alerts()
        self.stdout.write(f"Pushes sent: {sent_count}. Alerts pending: {count_pending_alerts()}.")
