import mimetypes
from http import HTTPStatus

from django.core.files.storage import default_storage
from django.http import Http404, HttpRequest, HttpResponse, JsonResponse
from django.utils.cache import patch_cache_control
from django.views.decorators.http import require_safe

MEDIA_MAX_AGE_SECONDS = 365 * 24 * 60 * 60


@require_safe
def serve_media(request: HttpRequest, name: str) -> HttpResponse:
    """Serve a resized image. The content of a stored name never changes."""
    try:
        with default_storage.open(name) as file:
            response = HttpResponse(file.read(), content_type=mimetypes.guess_type(name)[0])
    except FileNotFoundError:
        raise Http404 from None
    patch_cache_control(response, public=True, max_age=MEDIA_MAX_AGE_SECONDS, immutable=True)
    return response


def handle_bad_request(request: HttpRequest, exception: Exception) -> JsonResponse:
    return JsonResponse({"detail": "Bad request."}, status=HTTPStatus.BAD_REQUEST)


def handle_not_found(request: HttpRequest, exception: Exception) -> JsonResponse:
    return JsonResponse({"detail": "Not found."}, status=HTTPStatus.NOT_FOUND)


def handle_server_error(request: HttpRequest) -> JsonResponse:
    return JsonResponse({"detail": "Server error."}, status=HTTPStatus.INTERNAL_SERVER_ERROR)
