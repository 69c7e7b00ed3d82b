from drf_spectacular.utils import OpenApiResponse, extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from news.selectors import have_all_feeds_failed, list_news_items
from news.serializers import NewsQuerySerializer, NewsSerializer


class NewsView(APIView):
    @extend_schema(
        operation_id="getNews",
        summary="Stories of the last 14 days, the nation's first",
        parameters=[NewsQuerySerializer],
        responses={200: NewsSerializer, 400: OpenApiResponse(description="teamId is not a team")},
    )
    def get(self, request: Request) -> Response:
        query = NewsQuerySerializer(data=request.query_params)
        query.is_valid(raise_exception=True)
        news = {
            "items": list_news_items(query.validated_data.get("team_id")),
            "all_feeds_failed": have_all_feeds_failed(),
        }
        return Response(NewsSerializer(news).data)
