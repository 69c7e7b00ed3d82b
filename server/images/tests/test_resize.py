from io import BytesIO

import pytest
from PIL import ExifTags, Image

from images.errors import ImageRefusedError
from images.models import ImageKind
from images.resize import resize_image
from images.tests.samples import encode_image


def open_resized(content, kind=ImageKind.PORTRAIT):
    return Image.open(BytesIO(resize_image(content, kind).content))


@pytest.mark.parametrize(
    ("kind", "size", "expected_size"),
    [
        (ImageKind.PORTRAIT, (800, 600), (384, 288)),
        (ImageKind.PORTRAIT, (100, 120), (100, 120)),
        (ImageKind.THUMBNAIL, (2160, 1200), (1080, 600)),
    ],
)
def test_image_is_reduced_to_fit_and_never_enlarged(kind, size, expected_size):
    assert open_resized(encode_image(size), kind).size == expected_size


def test_transparency_is_kept():
    assert open_resized(encode_image(mode="RGBA", image_format="PNG")).mode == "RGBA"


def test_exif_orientation_is_applied_and_removed():
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6

    resized = open_resized(encode_image((200, 100), exif=exif))

    assert (resized.size, dict(resized.getexif())) == ((100, 200), {})


@pytest.mark.parametrize(
    "content",
    [b"", b"<html></html>", b"<svg/>", encode_image()[:700], encode_image(image_format="TIFF")],
    ids=["empty", "html", "svg", "truncated", "tiff"],
)
def test_content_that_is_no_accepted_image_is_refused(content):
    with pytest.raises(ImageRefusedError, match="not a readable image"):
        resize_image(content, ImageKind.PORTRAIT)


def test_excessive_pixel_count_is_refused():
    content = encode_image((5001, 5000), mode="1", image_format="PNG")

    with pytest.raises(ImageRefusedError, match="5001x5000 exceeds"):
        resize_image(content, ImageKind.PORTRAIT)
