from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from tournament.selectors.matches import get_match_detail
from tournament.serializers.errors import ErrorSerializer
from tournament.serializers.matches import MatchDetailSerializer


class MatchDetailView(APIView):
    """One match with its timeline, stats and lineups."""

    @extend_schema(
        operation_id="getMatch", responses={200: MatchDetailSerializer, 404: ErrorSerializer}
    )
    def get(self, request: Request, id: int) -> Response:
        return Response(MatchDetailSerializer(get_match_detail(id)).data)
