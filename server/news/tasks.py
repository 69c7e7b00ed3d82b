from celery import shared_task

from news.jobs import fetch_feeds


@shared_task
def fetch_news() -> None:
    fetch_feeds()
