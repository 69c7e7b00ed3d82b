from django.shortcuts import get_object_or_404
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from tournament.models import Team
from tournament.selectors.snapshot import read_snapshot
from tournament.selectors.squad import list_squad_members
from tournament.serializers.errors import ErrorSerializer
from tournament.serializers.squad import PlayerSerializer


class SquadView(APIView):
    @extend_schema(
        operation_id="getSquad",
        responses={200: PlayerSerializer(many=True), 404: ErrorSerializer},
    )
    def get(self, request: Request, id: int) -> Response:
        """The team's current players, by shirt number, with their tournament totals."""
        with read_snapshot():
            members = list_squad_members(get_object_or_404(Team, id=id))
        return Response(PlayerSerializer(members, many=True).data)
