from datetime import timedelta
from io import StringIO

import httpx
import pytest
import time_machine
from django.core.management import call_command
from django.utils import timezone

from images.jobs import RETRY_DELAYS, delete_unused_images, fetch_pending_images
from images.models import ImageKind, RemoteImage
from images.services import register_image
from images.tests.samples import IMAGE_URL, encode_image

pytestmark = pytest.mark.django_db


@pytest.fixture
def image():
    return register_image(IMAGE_URL, ImageKind.PORTRAIT)


@pytest.fixture
def stored_image(image, http_mock):
    http_mock.get().respond(content=encode_image())
    fetch_pending_images()
    image.refresh_from_db()
    return image


def fetch_on_each_day(day_count):
    for day_index in range(day_count):
        with time_machine.travel(timezone.now() + timedelta(days=day_index, hours=day_index)):
            fetch_pending_images()


def test_stored_image_has_a_path_on_this_server(stored_image):
    assert stored_image.public_url == f"/media/images/{stored_image.key}.jpg"


def test_url_is_fetched_once_however_often_it_is_registered(stored_image, http_mock):
    register_image(IMAGE_URL, ImageKind.PORTRAIT)

    fetch_on_each_day(2)

    assert http_mock.calls.call_count == 1


def test_refused_image_is_not_retried(image, http_mock):
    http_mock.get().respond(html="<html></html>")

    fetch_on_each_day(2)

    image.refresh_from_db()
    assert (image.public_url, http_mock.calls.call_count) == (None, 1)


def test_refused_image_does_not_stop_the_others(image, http_mock):
    register_image("not a URL", ImageKind.THUMBNAIL)
    http_mock.get().respond(content=encode_image())

    assert fetch_pending_images() == 1


def test_unavailable_image_is_stored_by_a_later_pass(image, http_mock):
    http_mock.get().side_effect = [httpx.Response(503), httpx.Response(200, content=encode_image())]

    fetch_on_each_day(2)

    image.refresh_from_db()
    assert image.public_url is not None


def test_retries_are_limited(image, http_mock):
    http_mock.get().respond(503)

    fetch_on_each_day(10)

    assert http_mock.calls.call_count == len(RETRY_DELAYS) + 1


def test_command_reports_the_stored_count(image, http_mock):
    http_mock.get().respond(content=encode_image())
    output = StringIO()

    call_command("fetch_images", stdout=output)

    assert output.getvalue() == "Stored 1 images\n"


def test_unused_image_is_deleted_with_its_file(stored_image):
    with time_machine.travel(timezone.now() + timedelta(hours=2)):
        delete_unused_images()

    assert not RemoteImage.objects.exists()
    assert not stored_image.file.storage.exists(stored_image.file.name)


def test_newly_registered_image_is_kept(image):
    assert delete_unused_images() == 0
