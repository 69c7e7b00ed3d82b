from typing import Any

from rest_framework import serializers

from tournament.models import EventType, MatchStatus, Period, Stage


class MatchSerializer(serializers.Serializer[Any]):
    id = serializers.IntegerField()
    stage = serializers.ChoiceField(Stage.choices)
    group = serializers.CharField(allow_null=True)
    kickoffUtc = serializers.DateTimeField(source="kickoff_utc")
    venue = serializers.CharField(source="venue.name")
    city = serializers.CharField(source="venue.city")
    homeTeamId = serializers.IntegerField(source="home_team_id", allow_null=True)
    awayTeamId = serializers.IntegerField(source="away_team_id", allow_null=True)
    homeSlot = serializers.CharField(source="home_slot", allow_null=True)
    awaySlot = serializers.CharField(source="away_slot", allow_null=True)
    homePlaceholder = serializers.CharField(source="home_placeholder", allow_null=True)
    awayPlaceholder = serializers.CharField(source="away_placeholder", allow_null=True)
    status = serializers.ChoiceField(MatchStatus.choices)
    elapsed = serializers.IntegerField(allow_null=True)
    extra = serializers.IntegerField(allow_null=True)
    homeGoals = serializers.IntegerField(source="home_goals", allow_null=True)
    awayGoals = serializers.IntegerField(source="away_goals", allow_null=True)
    homePens = serializers.IntegerField(source="home_pens", allow_null=True)
    awayPens = serializers.IntegerField(source="away_pens", allow_null=True)
    winnerTeamId = serializers.IntegerField(source="winner_team_id", allow_null=True)
    homeRedCards = serializers.IntegerField(source="home_red_cards")
    awayRedCards = serializers.IntegerField(source="away_red_cards")
    revision = serializers.IntegerField(
        help_text="Rises with any change to the match, its events, its stats or its lineups."
    )


class MatchEventSerializer(serializers.Serializer[Any]):
    id = serializers.CharField(source="source_id", help_text="Unique within the match.")
    matchId = serializers.IntegerField(source="match_id")
    period = serializers.ChoiceField(Period.choices, allow_null=True)
    minute = serializers.IntegerField()
    extra = serializers.IntegerField(allow_null=True)
    type = serializers.ChoiceField(EventType.choices)
    teamId = serializers.IntegerField(
        source="team_id", help_text="For OWN_GOAL, the team that is credited with the goal."
    )
    playerId = serializers.IntegerField(source="player_id", allow_null=True)
    playerName = serializers.CharField(source="player_name", help_text="Empty if unknown.")
    playerShortName = serializers.CharField(source="player_short_name")
    assistPlayerId = serializers.IntegerField(source="assist_player_id", allow_null=True)
    assistName = serializers.CharField(source="assist_name", allow_null=True)
    playerOffId = serializers.IntegerField(source="player_off_id", allow_null=True)
    playerOffName = serializers.CharField(source="player_off_name", allow_null=True)
    secondYellow = serializers.BooleanField(source="second_yellow")
    kickNumber = serializers.IntegerField(source="kick_number", allow_null=True)
    isCancelled = serializers.BooleanField(source="is_cancelled")
    goalEventId = serializers.CharField(source="goal_event_id", allow_null=True)
    homeGoals = serializers.IntegerField(source="home_goals", allow_null=True)
    awayGoals = serializers.IntegerField(source="away_goals", allow_null=True)


class MatchStatsSerializer(serializers.Serializer[Any]):
    matchId = serializers.IntegerField(source="match_id")
    teamId = serializers.IntegerField(source="team_id")
    possession = serializers.IntegerField()
    shots = serializers.IntegerField()
    shotsOnTarget = serializers.IntegerField(source="shots_on_target")
    corners = serializers.IntegerField()
    fouls = serializers.IntegerField()


class MatchLineupSerializer(serializers.Serializer[Any]):
    matchId = serializers.IntegerField(source="match_id")
    teamId = serializers.IntegerField(source="team_id")
    formation = serializers.CharField()
    captainPlayerId = serializers.IntegerField(source="captain_player_id", allow_null=True)
    starterPlayerIds = serializers.ListField(
        source="starter_player_ids", child=serializers.IntegerField()
    )
    benchPlayerIds = serializers.ListField(
        source="bench_player_ids", child=serializers.IntegerField()
    )
    publishedAt = serializers.DateTimeField(source="published_at")


class MatchDetailSerializer(serializers.Serializer[Any]):
    match = MatchSerializer()
    events = MatchEventSerializer(many=True)
    stats = MatchStatsSerializer(many=True)
    lineups = MatchLineupSerializer(many=True)
