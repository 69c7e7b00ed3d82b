import logging
from http import HTTPStatus
from typing import Any

from django.db import OperationalError
from redis import RedisError
from rest_framework.response import Response
from rest_framework.views import exception_handler

logger = logging.getLogger(__name__)

RETRY_AFTER_SECONDS = 5


def handle_api_exception(error: Exception, context: dict[str, Any]) -> Response | None:
    """Answer 503 while PostgreSQL or Redis is unreachable, so that 500 means a defect."""
    if not isinstance(error, OperationalError | RedisError):
        return exception_handler(error, context)
    logger.warning("Request for %s failed: %r", context["request"].path, error)
    return Response(
        {"detail": "The service is temporarily unavailable."},
        status=HTTPStatus.SERVICE_UNAVAILABLE,
        headers={"Retry-After": str(RETRY_AFTER_SECONDS)},
    )
