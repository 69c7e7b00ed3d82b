from django.urls import include, path, re_path

from config.views import serve_media

urlpatterns = [
    path("api/v1/", include("tournament.urls")),
    path("api/v1/", include("live.urls")),
    path("api/v1/", include("alerts.urls")),
    path("api/v1/", include("news.urls")),
    path("", include("health.urls")),
    re_path(r"^media/(?P<name>images/[\w-]{1,100}\.[a-z]{3,4})$", serve_media),
]

handler400 = "config.views.handle_bad_request"
handler404 = "config.views.handle_not_found"
handler500 = "config.views.handle_server_error"
