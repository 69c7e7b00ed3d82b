import logging
import time
from concurrent.futures import Future, ThreadPoolExecutor
from datetime import timedelta

from django.core.files.base import ContentFile
from django.db import transaction
from django.db.models import Exists, ForeignObjectRel, OuterRef
from django.utils import timezone

from common.http_client import BoundedHttpClient
from images.download import create_image_client, download_image
from images.errors import ImageRefusedError, ImageUnavailableError
from images.models import RemoteImage
from images.resize import ResizedImage, resize_image
from images.signals import images_stored

logger = logging.getLogger(__name__)

BATCH_SIZE = 16
THREAD_COUNT = 4
# News shares the queue, so a pass starts no batch after this time.
PASS_DURATION_SECONDS = 20
RETRY_DELAYS = (timedelta(minutes=5), timedelta(hours=1), timedelta(hours=6), timedelta(days=1))
# An image is registered before the row that refers to it is saved.
PRUNE_GRACE_PERIOD = timedelta(hours=1)


def fetch_pending_images() -> int:
    """Download, resize and store the images that are due. Return how many were stored."""
    deadline = time.monotonic() + PASS_DURATION_SECONDS
    stored_count = 0
    client = create_image_client()
    with ThreadPoolExecutor(THREAD_COUNT) as executor:
        while time.monotonic() < deadline and (images := _claim_due_images()):
            futures = [executor.submit(_fetch_resized_image, client, image) for image in images]
            stored_count += sum(map(_record_outcome, images, futures))
    if stored_count:
        images_stored.send(sender=RemoteImage)
    return stored_count


def delete_unused_images() -> int:
    """Delete each image that no row refers to, with its file. Return how many were deleted."""
    images = RemoteImage.objects.filter(registered_at__lt=timezone.now() - PRUNE_GRACE_PERIOD)
    # The referring models are in higher layers, so they are found by reflection.
    for relation in RemoteImage._meta.get_fields(include_hidden=True):
        if isinstance(relation, ForeignObjectRel):
            references = relation.field.model._default_manager.filter(
                **{relation.field.name: OuterRef("pk")}
            )
            images = images.exclude(Exists(references))
    deleted_count = 0
    for image in images:
        image.file.delete(save=False)
        image.delete()
        deleted_count += 1
    return deleted_count


@transaction.atomic
def _claim_due_images() -> list[RemoteImage]:
    """Schedule each retry before the attempt, so overlapping passes and crashes repeat nothing."""
    now = timezone.now()
    due_images = RemoteImage.objects.filter(next_attempt_at__lte=now).order_by("-registered_at")
    images = list(due_images.select_for_update(skip_locked=True)[:BATCH_SIZE])
    for image in images:
        has_retry = image.attempt_count < len(RETRY_DELAYS)
        image.next_attempt_at = now + RETRY_DELAYS[image.attempt_count] if has_retry else None
        image.attempt_count += 1
    RemoteImage.objects.bulk_update(images, ["next_attempt_at", "attempt_count"])
    return images


def _fetch_resized_image(client: BoundedHttpClient, image: RemoteImage) -> ResizedImage:
    return resize_image(download_image(client, image.url), image.kind)


def _record_outcome(image: RemoteImage, future: Future[ResizedImage]) -> bool:
    try:
        resized = future.result()
    except (ImageRefusedError, ImageUnavailableError) as error:
        logger.warning("Image %r was not stored: %s", image.url, error)
        image.last_error = str(error)
        if isinstance(error, ImageRefusedError):
            image.next_attempt_at = None
    else:
        file_name = f"{image.key}.{resized.extension}"
        image.file.save(file_name, ContentFile(resized.content), save=False)
        image.last_error = ""
        image.next_attempt_at = None
    image.save()
    return bool(image.file)
