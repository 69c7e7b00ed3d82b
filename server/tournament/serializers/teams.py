from typing import Any

from rest_framework import serializers

from tournament.models import Qualification


class TeamSerializer(serializers.Serializer[Any]):
    id = serializers.IntegerField()
    name = serializers.CharField()
    code = serializers.CharField()
    flagCode = serializers.CharField(source="flag_code")
    flagUrl = serializers.CharField(source="flag_url", allow_null=True)
    primaryColor = serializers.CharField(source="primary_color")
    secondaryColor = serializers.CharField(source="secondary_color")
    group = serializers.CharField()
    eliminated = serializers.BooleanField()
    qualification = serializers.ChoiceField(Qualification.choices)
    aliases = serializers.ListField(child=serializers.CharField())
    worldRanking = serializers.IntegerField(source="world_ranking")


class StandingSerializer(serializers.Serializer[Any]):
    group = serializers.CharField(source="team.group")
    teamId = serializers.IntegerField(source="team_id")
    rank = serializers.IntegerField(
        help_text="Row order: points, goal difference, goals for, the provider's rank."
    )
    officialRank = serializers.IntegerField(
        source="official_rank", help_text="Order under the official rules, head-to-head first."
    )
    thirdPlaceRank = serializers.IntegerField(
        source="third_place_rank",
        allow_null=True,
        help_text="1 to 12 for the team whose officialRank is 3.",
    )
    played = serializers.IntegerField()
    won = serializers.IntegerField()
    drawn = serializers.IntegerField()
    lost = serializers.IntegerField()
    gf = serializers.IntegerField()
    ga = serializers.IntegerField()
    points = serializers.IntegerField()
    isLive = serializers.BooleanField(source="is_live")
