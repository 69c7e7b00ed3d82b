from django.core.management.base import BaseCommand

from images.jobs import fetch_pending_images


class Command(BaseCommand):
    help = "Run one pass of the image job now."

    def handle(self, *args: object, **options: object) -> None:
        self.stdout.write(f"Stored {fetch_pending_images()} images")
