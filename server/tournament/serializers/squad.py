from typing import Any

from rest_framework import serializers

from tournament.models import EventType, Position
from tournament.rules.player_totals import PlayerEvent, PlayerTotals


class PlayerGoalSerializer(serializers.Serializer[PlayerEvent]):
    matchId = serializers.IntegerField(source="match_id")
    minute = serializers.IntegerField()
    extra = serializers.IntegerField(allow_null=True)
    type = serializers.ChoiceField(EventType.choices)


class PlayerMatchIdsSerializer(serializers.Serializer[PlayerTotals]):
    """For each total, one match id per occurrence. A client can leave out a live match with it."""

    appearances = serializers.ListField(
        source="sorted_appearance_match_ids", child=serializers.IntegerField()
    )
    assists = serializers.ListField(source="assist_match_ids", child=serializers.IntegerField())
    yellow = serializers.ListField(source="yellow_match_ids", child=serializers.IntegerField())
    red = serializers.ListField(source="red_match_ids", child=serializers.IntegerField())


class PlayerSerializer(serializers.Serializer[Any]):
    id = serializers.IntegerField(source="player.id")
    teamId = serializers.IntegerField(source="player.team_id")
    name = serializers.CharField(source="player.name")
    shortName = serializers.CharField(source="player.short_name")
    number = serializers.IntegerField(source="player.number", allow_null=True)
    position = serializers.ChoiceField(Position.choices, source="player.position")
    age = serializers.IntegerField()
    club = serializers.CharField(source="player.club", allow_blank=True)
    photoUrl = serializers.CharField(
        source="photo_url", allow_null=True, help_text="A path on this server."
    )
    appearances = serializers.IntegerField(source="totals.appearances")
    goals = serializers.IntegerField(source="totals.goals")
    assists = serializers.IntegerField(source="totals.assists")
    rating = serializers.FloatField(source="player.rating", allow_null=True)
    yellow = serializers.IntegerField(source="totals.yellow")
    red = serializers.IntegerField(source="totals.red")
    goalEvents = PlayerGoalSerializer(source="totals.goal_events", many=True)
    matchIds = PlayerMatchIdsSerializer(source="totals")
