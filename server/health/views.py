from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from health.checks import HealthStatus, check_health
from health.serializers import HealthSerializer


class HealthView(APIView):
    """The state of the database, Redis, the match source and the alert outbox."""

    @extend_schema(
        operation_id="getHealth", responses={200: HealthSerializer, 503: HealthSerializer}
    )
    def get(self, request: Request) -> Response:
        health = check_health()
        return Response(
            HealthSerializer(health).data,
            status=503 if health.status == HealthStatus.DOWN else 200,
            headers={"Cache-Control": "no-store"},
        )
