import hashlib

from images.models import ImageKind, RemoteImage


def register_image(url: str, kind: ImageKind) -> RemoteImage:
    """Return the record for `url` without network access; `fetch_images` downloads it later."""
    key = hashlib.sha256(f"{kind} {url}".encode()).hexdigest()
    image, _ = RemoteImage.objects.get_or_create(key=key, defaults={"url": url, "kind": kind})
    return image
