from django.urls import path

from news.views import NewsView

urlpatterns = [path("news", NewsView.as_view())]
