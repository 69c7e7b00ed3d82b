from celery import shared_task
from django.conf import settings

from ingestion import poll
from ingestion.source.json_source import get_match_source


@shared_task
def poll_source() -> None:
    if settings.MATCH_SOURCE_URL:
        poll.poll_source(get_match_source(settings.MATCH_SOURCE_URL, settings.MATCH_SOURCE_TOKEN))
