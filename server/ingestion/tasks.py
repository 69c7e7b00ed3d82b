from celery import shared_task
from django.conf import settings

from ingestion import poll
from ingestion.source.json_source import get_match_source
from tournament.selectors.snapshot import get_tournament_state
from tournament.services.progress import warm_progress_cache


@shared_task
def poll_source() -> None:
    if settings.MATCH_SOURCE_URL:
        poll.poll_source(get_match_source(settings.MATCH_SOURCE_URL, settings.MATCH_SOURCE_TOKEN))
        # After the pass has released its locks, so that the next goal does not wait for it.
        warm_progress_cache(get_tournament_state().version)
