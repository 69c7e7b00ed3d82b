from celery import shared_task

from alerts.delivery import send_due_alerts
from alerts.pruning import delete_stale_records


@shared_task
def send_alerts() -> None:
    send_due_alerts()


@shared_task
def prune_alerts() -> None:
    delete_stale_records()
