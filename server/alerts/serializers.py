from typing import Any

from django.contrib.auth.models import User
from rest_framework import serializers
from rest_framework_simplejwt.exceptions import InvalidToken
from rest_framework_simplejwt.serializers import TokenRefreshSerializer

from alerts.models import (
    MAX_TOKEN_LENGTH,
    SPOILER_DELAYS_SECONDS,
    AlertScope,
    Device,
    DevicePlatform,
)
from tournament.models import Team


class DeviceSerializer(serializers.Serializer[Device]):
    # Printable ASCII covers APNs and FCM tokens, and bounds the size of the index entry.
    token = serializers.RegexField(r"^[!-~]+$", max_length=MAX_TOKEN_LENGTH, write_only=True)
    platform = serializers.ChoiceField(DevicePlatform.choices)
    teamId = serializers.PrimaryKeyRelatedField(
        source="team", queryset=Team.objects.all(), pk_field=serializers.IntegerField()
    )
    scope = serializers.ChoiceField(AlertScope.choices)
    notifyKickoff = serializers.BooleanField(source="notify_kickoff")
    notifyGoals = serializers.BooleanField(source="notify_goals")
    notifyVar = serializers.BooleanField(source="notify_var")
    spoilerDelaySeconds = serializers.ChoiceField(
        SPOILER_DELAYS_SECONDS, source="spoiler_delay_seconds", default=0
    )


class DeviceCredentialsSerializer(serializers.Serializer[dict[str, str]]):
    access = serializers.CharField()
    refresh = serializers.CharField()


class DeviceRefreshSerializer(TokenRefreshSerializer):
    def validate(self, attrs: dict[str, Any]) -> dict[str, str]:
        try:
            return super().validate(attrs)
        except User.DoesNotExist:
            raise InvalidToken("The registration for `refresh` no longer exists.") from None
