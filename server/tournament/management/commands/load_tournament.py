from typing import Any

from django.core.management.base import BaseCommand

from tournament.services.seeding import load_tournament


class Command(BaseCommand):
    help = "Load teams, venues, fixtures and squads. Keeps results and the match source's changes."

    def handle(self, *args: Any, verbosity: int, **options: Any) -> None:
        row_count = load_tournament()
        if verbosity:
            self.stdout.write(f"Loaded the tournament: {row_count} rows written.")
