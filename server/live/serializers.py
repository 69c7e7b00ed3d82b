from typing import Any

from rest_framework import serializers

from tournament.serializers.matches import MatchSerializer


class LiveSerializer(serializers.Serializer[Any]):
    version = serializers.IntegerField(help_text="The current version of the tournament snapshot.")
    sourceStaleSince = serializers.DateTimeField(
        source="source_stale_since",
        allow_null=True,
        help_text="The time of the last successful poll, once the next one is overdue.",
    )
    matches = MatchSerializer(many=True)
