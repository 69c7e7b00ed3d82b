from django.urls import path

from health.views import HealthView

urlpatterns = [path("healthz", HealthView.as_view())]
