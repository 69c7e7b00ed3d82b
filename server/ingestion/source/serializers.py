"""Field rules of the source's JSON format. Each serializer validates one record."""

import math
from typing import Any

from rest_framework import serializers

from ingestion.records import (
    EventRecord,
    LineupRecord,
    MatchRecord,
    PlayerRecord,
    StandingRecord,
    StatsRecord,
)
from tournament.models import EventType, MatchStatus, Period, Position

MAX_ID = 2**31 - 1
MAX_TEXT_LENGTH = 200
MAX_URL_LENGTH = 2048
MAX_MINUTE = 150
MAX_GOAL_COUNT = 50
MAX_STAT_COUNT = 200
STARTER_COUNT = 11
MAX_BENCH_COUNT = 20


class IdField(serializers.IntegerField):
    def __init__(self, **options: Any) -> None:
        super().__init__(min_value=1, max_value=MAX_ID, **options)


class CountField(serializers.IntegerField):
    def __init__(self, max_value: int, **options: Any) -> None:
        super().__init__(min_value=0, max_value=max_value, **options)


class TextField(serializers.CharField):
    def __init__(self, **options: Any) -> None:
        super().__init__(max_length=MAX_TEXT_LENGTH, **options)

    def to_internal_value(self, data: Any) -> str:
        return " ".join(super().to_internal_value(data).split())


class EnumField(serializers.ChoiceField):
    def to_internal_value(self, data: Any) -> Any:
        return super().to_internal_value(str(data).strip().upper())


class RecordSerializer(serializers.Serializer[Any]):
    """Treats null and blank values as absent, so that the record's default applies."""

    def to_internal_value(self, data: Any) -> Any:
        if isinstance(data, dict):
            data = {name: value for name, value in data.items() if value not in (None, "")}
        return super().to_internal_value(data)


class MatchSerializer(RecordSerializer):
    id = IdField()
    kickoffUtc = serializers.DateTimeField(source="kickoff_utc")
    status = EnumField(MatchStatus.values)
    homeTeamId = IdField(source="home_team_id", required=False)
    awayTeamId = IdField(source="away_team_id", required=False)
    elapsed = CountField(MAX_MINUTE, required=False)
    extra = CountField(MAX_MINUTE, required=False)
    homeGoals = CountField(MAX_GOAL_COUNT, source="home_goals", required=False)
    awayGoals = CountField(MAX_GOAL_COUNT, source="away_goals", required=False)
    homePens = CountField(MAX_GOAL_COUNT, source="home_pens", required=False)
    awayPens = CountField(MAX_GOAL_COUNT, source="away_pens", required=False)
    winnerTeamId = IdField(source="winner_team_id", required=False)

    def validate(self, attrs: dict[str, Any]) -> MatchRecord:
        for pair in (("homeGoals", "awayGoals"), ("homePens", "awayPens")):
            absent_names = [name for name in pair if self.fields[name].source not in attrs]
            if len(absent_names) == 1:
                message = f"{pair[0]} and {pair[1]} must be set together."
                raise serializers.ValidationError({absent_names[0]: message})
        return MatchRecord(**attrs)


class EventSerializer(RecordSerializer):
    id = TextField()
    type = EnumField(EventType.values)
    teamId = IdField(source="team_id")
    minute = CountField(MAX_MINUTE)
    extra = CountField(MAX_MINUTE, required=False)
    period = EnumField(Period.values, required=False)
    playerId = IdField(source="player_id", required=False)
    playerName = TextField(source="player_name", required=False, allow_blank=True)
    assistPlayerId = IdField(source="assist_player_id", required=False)
    assistName = TextField(source="assist_name", required=False, allow_blank=True)
    playerOffId = IdField(source="player_off_id", required=False)
    playerOffName = TextField(source="player_off_name", required=False, allow_blank=True)
    secondYellow = serializers.BooleanField(source="second_yellow", required=False)
    kickNumber = CountField(2 * MAX_GOAL_COUNT, source="kick_number", required=False)
    goalEventId = TextField(source="goal_event_id", required=False)

    def validate(self, attrs: dict[str, Any]) -> EventRecord:
        return EventRecord(**attrs)


class StatsSerializer(RecordSerializer):
    teamId = IdField(source="team_id")
    possession = CountField(100)
    shots = CountField(MAX_STAT_COUNT)
    shotsOnTarget = CountField(MAX_STAT_COUNT, source="shots_on_target")
    corners = CountField(MAX_STAT_COUNT)
    fouls = CountField(MAX_STAT_COUNT)

    def validate(self, attrs: dict[str, Any]) -> StatsRecord:
        return StatsRecord(**attrs)


class LineupSerializer(RecordSerializer):
    teamId = IdField(source="team_id")
    formation = serializers.RegexField(r"^[1-9](-[1-9]){1,4}$")
    captainPlayerId = IdField(source="captain_player_id", required=False)
    starterPlayerIds = serializers.ListField(source="starter_player_ids", child=IdField())
    benchPlayerIds = serializers.ListField(
        source="bench_player_ids", child=IdField(), max_length=MAX_BENCH_COUNT, default=list
    )

    def validate_starterPlayerIds(self, player_ids: list[int]) -> list[int]:
        if not len(player_ids) == len(set(player_ids)) == STARTER_COUNT:
            raise serializers.ValidationError(f"Expected {STARTER_COUNT} different ids.")
        return player_ids

    def validate(self, attrs: dict[str, Any]) -> LineupRecord:
        return LineupRecord(**attrs)


class StandingSerializer(RecordSerializer):
    teamId = IdField(source="team_id")
    rank = serializers.IntegerField(min_value=1, max_value=4)

    def validate(self, attrs: dict[str, Any]) -> StandingRecord:
        return StandingRecord(**attrs)


class PlayerSerializer(RecordSerializer):
    id = IdField()
    teamId = IdField(source="team_id")
    name = TextField()
    position = EnumField(Position.values)
    age = CountField(99)
    club = TextField(required=False, allow_blank=True)
    number = CountField(99, required=False)
    photoUrl = serializers.CharField(
        source="photo_url", max_length=MAX_URL_LENGTH, required=False, allow_blank=True
    )
    rating = serializers.FloatField(min_value=0, max_value=10, required=False)

    def validate_rating(self, rating: float) -> float:
        if math.isnan(rating):
            raise serializers.ValidationError("A valid number is required.")
        return rating

    def validate(self, attrs: dict[str, Any]) -> PlayerRecord:
        return PlayerRecord(**attrs)
