from dataclasses import dataclass
from io import BytesIO

from PIL import Image, ImageOps

from images.errors import ImageRefusedError
from images.models import ImageKind

ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP", "GIF")
MAX_PIXEL_COUNT = 25_000_000
MAX_SIZE_BY_KIND: dict[str, tuple[int, int]] = {
    ImageKind.PORTRAIT: (384, 384),
    ImageKind.THUMBNAIL: (1080, 1080),
}
JPEG_QUALITY = 82


@dataclass(frozen=True)
class ResizedImage:
    content: bytes
    extension: str


def resize_image(content: bytes, kind: str) -> ResizedImage:
    """Decode and re-encode `content`, so that only pixels are served and no metadata."""
    image = _decode_image(content)
    image.thumbnail(MAX_SIZE_BY_KIND[kind], Image.Resampling.LANCZOS)
    image.info.clear()
    output = BytesIO()
    if image.mode == "RGBA":
        image.save(output, "PNG")
        return ResizedImage(output.getvalue(), "png")
    image.save(output, "JPEG", quality=JPEG_QUALITY)
    return ResizedImage(output.getvalue(), "jpg")


def _decode_image(content: bytes) -> Image.Image:
    try:
        image = Image.open(BytesIO(content), formats=ACCEPTED_FORMATS)
        # Image.open reads only the header, so this check precedes any pixel allocation.
        if image.width * image.height <= MAX_PIXEL_COUNT:
            upright_image = ImageOps.exif_transpose(image)
            return upright_image.convert("RGBA" if image.has_transparency_data else "RGB")
    # Pillow's decoders and EXIF parser raise many unrelated exception types for damaged input.
    except Exception as error:
        raise ImageRefusedError(f"content is not a readable image: {error!r}") from error
    raise ImageRefusedError(
        f"image size {image.width}x{image.height} exceeds {MAX_PIXEL_COUNT} pixels"
    )
