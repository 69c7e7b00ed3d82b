from django.apps import AppConfig

from images.signals import images_stored
from live.changes import publish_change


def publish_stored_images(**_signal_arguments: object) -> None:
    publish_change()


class LiveConfig(AppConfig):
    name = "live"

    def ready(self) -> None:
        images_stored.connect(publish_stored_images)
