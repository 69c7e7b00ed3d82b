from django.db import models
from django.utils import timezone


class ImageKind(models.TextChoices):
    PORTRAIT = "PORTRAIT"
    THUMBNAIL = "THUMBNAIL"


class RemoteImage(models.Model):
    """An image at a third-party URL, and the resized copy that this server stores."""

    # A digest of kind and URL, because a URL can exceed the size limit of an index entry.
    key = models.CharField(max_length=64, primary_key=True)
    url = models.TextField()
    kind = models.CharField(max_length=16, choices=ImageKind.choices)
    file = models.FileField(upload_to="images", blank=True)
    attempt_count = models.PositiveSmallIntegerField(default=0)
    # Null once the image is stored or permanently refused.
    next_attempt_at = models.DateTimeField(null=True, default=timezone.now, db_index=True)
    last_error = models.TextField(blank=True)
    registered_at = models.DateTimeField(default=timezone.now)

    def __str__(self) -> str:
        return self.url

    @property
    def public_url(self) -> str | None:
        return self.file.url if self.file else None
