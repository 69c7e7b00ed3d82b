from unittest.mock import patch

import pytest

from images import jobs
from images.models import ImageKind
from images.services import register_image
from images.tests.samples import IMAGE_URL, encode_image

pytestmark = pytest.mark.django_db


@pytest.mark.parametrize(
    ("content", "expected_count"), [(encode_image(), 1), (b"<html>", 0)], ids=["stored", "refused"]
)
def test_image_pass_publishes_a_change_only_when_it_stores_an_image(content, expected_count):
    register_image(IMAGE_URL, ImageKind.PORTRAIT)

    with (
        patch.object(jobs, "download_image", return_value=content),
        patch("live.apps.publish_change") as publish_change,
    ):
        jobs.fetch_pending_images()

    assert publish_change.call_count == expected_count
