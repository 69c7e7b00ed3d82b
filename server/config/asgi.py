import os

from django.conf import settings
from django.core.asgi import get_asgi_application

from config.body_limit import BodyLimitMiddleware

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings")
django_application = get_asgi_application()

# This imports models, which need the app registry that get_asgi_application() loads.
from live.application import create_application  # noqa: E402

# Reads that are identical for every fan: a path pattern and the query parameters of its view.
CACHED_ROUTES = {
    r"/api/v1/(live|tournament|matches/\d+|teams/\d+/(squad|journey))": [],
    r"/api/v1/news": ["teamId"],
}

application = create_application(
    BodyLimitMiddleware(django_application, settings.MAX_REQUEST_BODY_BYTES), CACHED_ROUTES
)
