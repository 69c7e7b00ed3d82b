from django.conf import settings
from django.utils import timezone

from news.models import RETENTION_PERIOD, FeedState, NewsItem

MAX_SECTION_ITEM_COUNT = 30


def list_news_items(team_id: int | None) -> list[NewsItem]:
    """Return the newest stories about `team_id`, then the newest of the others."""
    items = (
        NewsItem.objects.filter(published_at__gte=timezone.now() - RETENTION_PERIOD)
        .select_related("image")
        .order_by("-published_at", "id")
    )
    if team_id is None:
        return list(items[:MAX_SECTION_ITEM_COUNT])
    return [
        *items.filter(team_ids__contains=[team_id])[:MAX_SECTION_ITEM_COUNT],
        *items.exclude(team_ids__contains=[team_id])[:MAX_SECTION_ITEM_COUNT],
    ]


def have_all_feeds_failed() -> bool:
    urls = set(settings.NEWS_FEEDS.values())
    failing_count = FeedState.objects.filter(url__in=urls, is_failing=True).count()
    return bool(urls) and failing_count == len(urls)
