from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from tournament.selectors.tournament import get_tournament
from tournament.serializers.tournament import TournamentSerializer


class TournamentView(APIView):
    """Teams, matches and standings as one consistent snapshot."""

    @extend_schema(operation_id="getTournament", responses=TournamentSerializer)
    def get(self, request: Request) -> Response:
        return Response(TournamentSerializer(get_tournament()).data)
