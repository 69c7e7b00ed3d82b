import hashlib
from collections.abc import Iterable

from images.models import ImageKind, RemoteImage


def register_images(urls: Iterable[str], kind: ImageKind) -> dict[str, RemoteImage]:
    """Return the record of each URL without network access; `fetch_images` downloads them later."""
    urls_by_key = {hashlib.sha256(f"{kind} {url}".encode()).hexdigest(): url for url in urls}
    RemoteImage.objects.bulk_create(
        [RemoteImage(key=key, url=url, kind=kind) for key, url in urls_by_key.items()],
        ignore_conflicts=True,
    )
    return {image.url: image for image in RemoteImage.objects.filter(key__in=urls_by_key)}


def register_image(url: str, kind: ImageKind) -> RemoteImage:
    return register_images([url], kind)[url]
