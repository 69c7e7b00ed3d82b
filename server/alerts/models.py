import uuid

from django.conf import settings
from django.contrib.postgres.fields import ArrayField
from django.db import models

from alerts.drafts import AlertType

SPOILER_DELAYS_SECONDS = (0, 30, 60, 120)
MAX_TOKEN_LENGTH = 1024


class DevicePlatform(models.TextChoices):
    IOS = "IOS"
    ANDROID = "ANDROID"


class AlertScope(models.TextChoices):
    MY_TEAM = "MY_TEAM"
    ALL = "ALL"


class Device(models.Model):
    """One push token and its preferences. Deleting `user` deletes the registration."""

    user = models.OneToOneField(settings.AUTH_USER_MODEL, models.CASCADE, related_name="device")
    token = models.CharField(max_length=MAX_TOKEN_LENGTH, unique=True)
    platform = models.TextField(choices=DevicePlatform)
    team = models.ForeignKey("tournament.Team", models.PROTECT, related_name="+")
    scope = models.TextField(choices=AlertScope)
    notify_kickoff = models.BooleanField()
    notify_goals = models.BooleanField()
    notify_var = models.BooleanField()
    spoiler_delay_seconds = models.PositiveSmallIntegerField(default=0)
    updated_at = models.DateTimeField(auto_now=True)

    class Meta:
        indexes = [models.Index(name="device_delay_id", fields=["spoiler_delay_seconds", "id"])]
        constraints = [
            models.CheckConstraint(
                condition=models.Q(spoiler_delay_seconds__in=SPOILER_DELAYS_SECONDS),
                name="device_spoiler_delay_is_supported",
            ),
        ]


class Alert(models.Model):
    """One message in the outbox. Within a match, `id` is the delivery order."""

    event_id = models.UUIDField(default=uuid.uuid4, unique=True)
    match = models.ForeignKey("tournament.Match", models.CASCADE, related_name="alerts")
    type = models.TextField(choices=[(item.value, item.name) for item in AlertType])
    title = models.TextField()
    body = models.TextField()
    collapse_id = models.TextField()
    expires_at = models.DateTimeField()

    class Meta:
        ordering = ["id"]


class AlertBatch(models.Model):
    """An alert still owed to the devices of one id range and one spoiler delay."""

    alert = models.ForeignKey(Alert, models.CASCADE, related_name="batches")
    spoiler_delay_seconds = models.PositiveSmallIntegerField()
    first_device_id = models.BigIntegerField()
    due_at = models.DateTimeField()
    failure_count = models.PositiveSmallIntegerField(default=0)
    # Null until the first attempt; after it, the devices that have not been reached.
    remaining_device_ids = ArrayField(models.BigIntegerField(), null=True)

    class Meta:
        constraints = [
            models.UniqueConstraint(
                fields=["first_device_id", "spoiler_delay_seconds", "alert"],
                name="alert_batch_is_unique",
            ),
        ]


class Outage(models.Model):
    """A service that has failed since `started_at` with no success in between."""

    service = models.TextField(primary_key=True)
    started_at = models.DateTimeField()
    is_reported = models.BooleanField(default=False)
