from typing import Any

from rest_framework import serializers

from tournament.serializers.matches import MatchSerializer
from tournament.serializers.teams import StandingSerializer, TeamSerializer


class ProjectedPairingSerializer(serializers.Serializer[Any]):
    matchId = serializers.IntegerField(source="id")
    homeTeamId = serializers.IntegerField(source="projected_home_team_id")
    awayTeamId = serializers.IntegerField(source="projected_away_team_id")


class TournamentSerializer(serializers.Serializer[Any]):
    version = serializers.IntegerField(
        help_text="Rises with a score, status, pairing, schedule or squad, not with the clock."
    )
    teams = TeamSerializer(many=True)
    matches = MatchSerializer(many=True)
    standings = StandingSerializer(many=True)
    projectedPairings = ProjectedPairingSerializer(
        source="projected_matches",
        many=True,
        help_text="The round of 32 as it stands during the group stage, live scores included.",
    )
