from django.conf import settings
from django.core.management.base import BaseCommand

from ingestion.poll import poll_source
from ingestion.source.json_source import get_match_source


class Command(BaseCommand):
    help = "Run one full pass over the match source now."

    def handle(self, *args: object, **options: object) -> None:
        if not settings.MATCH_SOURCE_URL:
            self.stdout.write("MATCH_SOURCE_URL is unset, so there is no source to poll")
            return
        source = get_match_source(settings.MATCH_SOURCE_URL, settings.MATCH_SOURCE_TOKEN)
        if poll_pass := poll_source(source, force=True):
            self.stdout.write(
                f"Read {poll_pass.report_count or 0} matches;"
                f" {len(poll_pass.errors)} requests failed"
            )
