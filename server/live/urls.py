from django.urls import path

from live.views import LiveView

urlpatterns = [path("live", LiveView.as_view())]
