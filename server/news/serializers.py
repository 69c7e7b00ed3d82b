from rest_framework import serializers

from news.models import NewsItem
from tournament.models import Team


class NewsQuerySerializer(serializers.Serializer[None]):
    teamId = serializers.IntegerField(
        source="team_id", required=False, help_text="The nation whose stories come first."
    )

    def validate_teamId(self, team_id: int) -> int:
        if not Team.objects.filter(id=team_id).exists():
            raise serializers.ValidationError(f"teamId must be the id of a team, got {team_id}")
        return team_id


class NewsItemSerializer(serializers.Serializer[NewsItem]):
    id = serializers.CharField()
    outlet = serializers.CharField()
    title = serializers.CharField()
    url = serializers.CharField()
    imageUrl = serializers.CharField(source="image.public_url", allow_null=True)
    publishedAt = serializers.DateTimeField(source="published_at")
    teamTags = serializers.ListField(source="team_ids", child=serializers.IntegerField())


class NewsSerializer(serializers.Serializer[dict[str, object]]):
    items = NewsItemSerializer(many=True)
    allFeedsFailed = serializers.BooleanField(source="all_feeds_failed")
