from django.urls import include, path

urlpatterns = [
    path("api/v1/", include("tournament.urls")),
    path("api/v1/", include("live.urls")),
    path("api/v1/", include("alerts.urls")),
    path("api/v1/", include("news.urls")),
    path("", include("health.urls")),
]
