import logging
from dataclasses import dataclass
from datetime import datetime

from django.conf import settings
from django.db import transaction
from django.utils import timezone

from images.models import ImageKind
from images.services import register_image
from live.changes import publish_change
from news.classifier import StoryClassifier
from news.download import download_feed
from news.errors import FeedError
from news.models import RETENTION_PERIOD, FeedState, NewsItem
from news.parsing import FeedEntry, parse_feed
from news.selectors import have_all_feeds_failed
from tournament.models import Player, Team

logger = logging.getLogger(__name__)


@dataclass
class FetchResult:
    stored_count: int = 0
    failed_feed_count: int = 0


def fetch_feeds() -> FetchResult:
    """Read every feed of NEWS_FEEDS once, then delete the expired items."""
    result = FetchResult()
    teams = list(Team.objects.all())
    if not teams:
        # Stories stored now would have no tags, and a 304 response would never correct them.
        logger.warning("No teams are stored, so no feed was fetched: run load_tournament")
        return result

    classifier = StoryClassifier(teams, list(Player.objects.filter(is_in_squad=True)))
    had_all_feeds_failed = have_all_feeds_failed()
    for outlet, url in settings.NEWS_FEEDS.items():
        try:
            result.stored_count += fetch_feed(outlet, url, classifier)
        except FeedError as error:
            logger.warning("Skipped the feed of %s: %s", outlet, error)
            FeedState.objects.filter(url=url).update(is_failing=True)
            result.failed_feed_count += 1

    deleted_count = delete_expired_items()
    if result.stored_count or deleted_count or had_all_feeds_failed != have_all_feeds_failed():
        transaction.on_commit(publish_change)
    return result


def fetch_feed(outlet: str, url: str, classifier: StoryClassifier) -> int:
    """Return the number of items that were added or edited."""
    state, _ = FeedState.objects.get_or_create(url=url)
    response = download_feed(url, etag=state.etag, last_modified=state.last_modified)
    entries = []
    if response is not None:
        entries = parse_feed(response)
        state.etag, state.last_modified = response.etag, response.last_modified
        state.undated_item_ids = list_undated_ids(entries)
    state.is_failing = False
    # The validators commit with the items, or a 304 response could hide items never stored.
    with transaction.atomic():
        state.save()
        return store_entries(outlet, entries, classifier)


def list_undated_ids(entries: list[FeedEntry]) -> list[str]:
    now = timezone.now()
    return [entry.id for entry in entries if entry.published_at is None or entry.published_at > now]


def delete_expired_items() -> int:
    """Keep an undated item while a feed lists it, or the next pass would store it as new."""
    states = FeedState.objects.filter(url__in=settings.NEWS_FEEDS.values())
    listed_ids = [item_id for state in states for item_id in state.undated_item_ids]
    expired_items = NewsItem.objects.filter(published_at__lt=timezone.now() - RETENTION_PERIOD)
    deleted_count, _ = expired_items.exclude(id__in=listed_ids).delete()
    return deleted_count


def store_entries(outlet: str, entries: list[FeedEntry], classifier: StoryClassifier) -> int:
    now = timezone.now()
    stored_items = NewsItem.objects.select_related("image").in_bulk(entry.id for entry in entries)
    items = []
    for entry in entries:
        stored_item = stored_items.get(entry.id)
        if stored_item and not is_edited(stored_item, outlet, entry):
            continue
        team_ids = classifier.classify_story(entry.title, entry.summary)
        # An entry with no date, or a date in the future, takes the time when it was first seen.
        published_at = min(entry.published_at or now, now)
        if team_ids is not None and published_at >= now - RETENTION_PERIOD:
            items.append(build_item(outlet, entry, team_ids, published_at))

    NewsItem.objects.bulk_create(
        items,
        update_conflicts=True,
        unique_fields=["id"],
        update_fields=["title", "team_ids", "image"],
    )
    return len(items)


def is_edited(item: NewsItem, outlet: str, entry: FeedEntry) -> bool:
    """Only the outlet that first listed an article edits it, so two feeds cannot alternate."""
    image_url = item.image.url if item.image else None
    return item.outlet == outlet and (item.title, image_url) != (entry.title, entry.image_url)


def build_item(
    outlet: str, entry: FeedEntry, team_ids: list[int], published_at: datetime
) -> NewsItem:
    return NewsItem(
        id=entry.id,
        outlet=outlet,
        title=entry.title,
        url=entry.url,
        image=register_image(entry.image_url, ImageKind.THUMBNAIL) if entry.image_url else None,
        published_at=published_at,
        team_ids=team_ids,
    )
