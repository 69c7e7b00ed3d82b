from django.conf import settings
from django.core.management.base import BaseCommand

from news.jobs import fetch_feeds


class Command(BaseCommand):
    help = "Run one pass of the news job now."

    def handle(self, *args: object, **options: object) -> None:
        if not settings.NEWS_FEEDS:
            self.stdout.write("NEWS_FEEDS is unset, so there is no feed to fetch")
            return
        result = fetch_feeds()
        self.stdout.write(
            f"Stored {result.stored_count} items;"
            f" {result.failed_feed_count} of {len(settings.NEWS_FEEDS)} feeds failed"
        )
