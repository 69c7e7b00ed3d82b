from django.urls import path

from alerts.views import CurrentDeviceView, DeviceRefreshView, DeviceRegistrationView

urlpatterns = [
    path("devices", DeviceRegistrationView.as_view()),
    path("devices/me", CurrentDeviceView.as_view()),
    path("devices/refresh", DeviceRefreshView.as_view()),
]
