from django.shortcuts import get_object_or_404
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from tournament.models import Team
from tournament.rules.journey import build_journey
from tournament.rules.progress import calculate_progress
from tournament.selectors.progress import TournamentRows
from tournament.selectors.snapshot import get_tournament_state, read_snapshot
from tournament.serializers.errors import ErrorSerializer
from tournament.serializers.journey import JourneySerializer


class JourneyView(APIView):
    """A team's matches from group to final, its projected routes and what it needs."""

    @extend_schema(
        operation_id="getJourney", responses={200: JourneySerializer, 404: ErrorSerializer}
    )
    def get(self, request: Request, id: int) -> Response:
        with read_snapshot():
            team = get_object_or_404(Team, id=id)
            version = get_tournament_state().version
            tournament = TournamentRows().build_rule_input()
        journey = build_journey(calculate_progress(tournament), team.id)
        return Response(JourneySerializer(journey, context={"version": version}).data)
