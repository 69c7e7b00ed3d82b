from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from live.selectors import get_live
from live.serializers import LiveSerializer


class LiveView(APIView):
    """The matches in progress. A WebSocket at this path sends the same document on each change."""

    @extend_schema(operation_id="getLive", responses=LiveSerializer)
    def get(self, request: Request) -> Response:
        return Response(LiveSerializer(get_live()).data)
