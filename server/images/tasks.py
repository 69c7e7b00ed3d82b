from celery import shared_task

from images.jobs import delete_unused_images, fetch_pending_images


@shared_task
def fetch_images() -> None:
    fetch_pending_images()


@shared_task
def prune_images() -> None:
    delete_unused_images()
