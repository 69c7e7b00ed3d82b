from datetime import timedelta

from django.contrib.postgres.fields import ArrayField
from django.db import models

RETENTION_PERIOD = timedelta(days=14)


class NewsItem(models.Model):
    # A digest of the canonical URL.
    id = models.CharField(max_length=32, primary_key=True)
    outlet = models.TextField()
    title = models.TextField()
    url = models.TextField()
    image = models.ForeignKey(
        "images.RemoteImage", models.SET_NULL, null=True, related_name="news_items"
    )
    published_at = models.DateTimeField(db_index=True)
    # In order of first mention.
    team_ids = ArrayField(models.PositiveIntegerField(), default=list)


class FeedState(models.Model):
    """The result of the last request for one entry of NEWS_FEEDS."""

    url = models.TextField(primary_key=True)
    etag = models.TextField(default="")
    last_modified = models.TextField(default="")
    is_failing = models.BooleanField(default=False)
    # The entries of the last readable response that have no date, or one in the future.
    undated_item_ids = ArrayField(models.CharField(max_length=32), default=list)
