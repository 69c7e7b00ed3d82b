from drf_spectacular.utils import OpenApiResponse, extend_schema, extend_schema_view
from rest_framework import status
from rest_framework.exceptions import ValidationError
from rest_framework.generics import get_object_or_404
from rest_framework.permissions import IsAuthenticated
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView
from rest_framework_simplejwt.authentication import JWTAuthentication
from rest_framework_simplejwt.tokens import RefreshToken
from rest_framework_simplejwt.views import TokenRefreshView

from alerts.devices import TokenInUseError, delete_devices, register_device, update_device
from alerts.models import Device
from alerts.serializers import (
    DeviceCredentialsSerializer,
    DeviceRefreshSerializer,
    DeviceSerializer,
)
from alerts.throttles import AddressThrottle, DeviceThrottle

INVALID = {400: OpenApiResponse(dict, "The messages for each invalid field.")}
UNAUTHORIZED = {401: OpenApiResponse(dict, "The credential has expired or has been revoked.")}
THROTTLED = {429: OpenApiResponse(dict, "The rate limit is exceeded. See `Retry-After`.")}


class DeviceRegistrationView(APIView):
    throttle_classes = [AddressThrottle]

    @extend_schema(
        operation_id="registerDevice",
        request=DeviceSerializer,
        responses={201: DeviceCredentialsSerializer, **INVALID, **THROTTLED},
    )
    def post(self, request: Request) -> Response:
        """Registers a push token. A known token's registration is replaced."""
        serializer = DeviceSerializer(data=request.data)
        serializer.is_valid(raise_exception=True)
        refresh = RefreshToken.for_user(register_device(**serializer.validated_data).user)
        credentials = {"access": str(refresh.access_token), "refresh": str(refresh)}
        return Response(DeviceCredentialsSerializer(credentials).data, status.HTTP_201_CREATED)


class CurrentDeviceView(APIView):
    authentication_classes = [JWTAuthentication]
    permission_classes = [IsAuthenticated]
    throttle_classes = [DeviceThrottle]

    @extend_schema(
        operation_id="updateDevice",
        request=DeviceSerializer,
        responses={200: DeviceSerializer, **INVALID, **UNAUTHORIZED, **THROTTLED},
    )
    def patch(self, request: Request) -> Response:
        """Changes the given fields of the caller's registration."""
        device = self._get_device()
        serializer = DeviceSerializer(data=request.data, partial=True)
        serializer.is_valid(raise_exception=True)
        try:
            update_device(device, **serializer.validated_data)
        except TokenInUseError:
            raise ValidationError({"token": ["Another registration holds this token."]}) from None
        return Response(DeviceSerializer(device).data)

    @extend_schema(operation_id="deleteDevice", responses={204: None, **UNAUTHORIZED, **THROTTLED})
    def delete(self, request: Request) -> Response:
        """Deletes the caller's registration and revokes its credentials."""
        delete_devices(Device.objects.filter(id=self._get_device().id))
        return Response(status=status.HTTP_204_NO_CONTENT)

    def _get_device(self) -> Device:
        return get_object_or_404(Device, user=self.request.user)


@extend_schema_view(
    post=extend_schema(
        operation_id="refreshDeviceCredentials",
        description="Exchanges a refresh token for a new access token.",
        responses={200: DeviceRefreshSerializer, **INVALID, **UNAUTHORIZED, **THROTTLED},
    )
)
class DeviceRefreshView(TokenRefreshView):
    serializer_class = DeviceRefreshSerializer
    throttle_classes = [AddressThrottle]
