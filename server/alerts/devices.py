"""Writes to device registrations. Each device signs in as its own anonymous user."""

import uuid
from typing import Any

from django.contrib.auth.models import User
from django.db import connection, transaction
from django.db.models import QuerySet
from django.utils import timezone

from alerts.models import Device


class TokenInUseError(Exception):
    """Another registration holds the push token."""


@transaction.atomic
def register_device(token: str, **fields: Any) -> Device:
    """Create the registration for `token`, or replace it and revoke its earlier credentials.

    A replaced registration keeps its id, so that it stays in the batches that are pending.
    """
    _lock_token(token)
    previous_user_id = Device.objects.filter(token=token).values_list("user_id", flat=True).first()
    user = User.objects.create_user(username=uuid.uuid4().hex)
    device, _ = Device.objects.update_or_create(token=token, defaults={"user": user, **fields})
    if previous_user_id is not None:
        User.objects.filter(id=previous_user_id).delete()
    return device


@transaction.atomic
def update_device(device: Device, **fields: Any) -> None:
    if "token" in fields:
        _lock_token(fields["token"])
        if Device.objects.filter(token=fields["token"]).exclude(id=device.id).exists():
            raise TokenInUseError
    # Filtering by user leaves the row alone if a concurrent registration has replaced it.
    Device.objects.filter(user_id=device.user_id).update(**fields, updated_at=timezone.now())
    for name, value in fields.items():
        setattr(device, name, value)


def delete_devices(devices: QuerySet[Device]) -> None:
    User.objects.filter(id__in=devices.values("user_id")).delete()


def _lock_token(token: str) -> None:
    # Without this, concurrent writers would violate the unique index, and PostgreSQL's error
    # message would put the token in the log.
    with connection.cursor() as cursor:
        cursor.execute("SELECT pg_advisory_xact_lock(hashtext(%s))", [token])
