from rest_framework import serializers

from health.checks import Health, HealthStatus


class HealthSerializer(serializers.Serializer[Health]):
    status = serializers.ChoiceField(HealthStatus.choices)
    isDatabaseUp = serializers.BooleanField(source="is_database_up")
    isRedisUp = serializers.BooleanField(source="is_redis_up")
    isSourceStale = serializers.BooleanField(source="is_source_stale")
    lastPollAgeSeconds = serializers.IntegerField(source="last_poll_age_seconds", allow_null=True)
    outboxBacklog = serializers.IntegerField(source="outbox_backlog", allow_null=True)
    disabledJobs = serializers.ListField(
        source="disabled_jobs",
        child=serializers.CharField(),
        help_text="Jobs that are off because their URL setting is empty.",
    )
