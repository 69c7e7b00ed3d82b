"""Turns an RSS or Atom document into entries of plain text and http(s) links."""

import html
import re
from dataclasses import dataclass
from datetime import datetime
from io import BytesIO

import feedparser
from django.utils.text import Truncator

from news.dates import parse_feed_date
from news.download import FeedResponse
from news.errors import FeedError
from news.links import calculate_item_id, parse_http_url, remove_tracking

MAX_ENTRY_COUNT = 200
MAX_TEXT_LENGTH = 300
# Markup that leaves a space: line breaks, block tags, and scripts or styles with their content.
BLOCK_TAG_PATTERN = re.compile(
    r"</?(br|div|li|p)\b[^<>]*>|<(script|style)\b.*?(</\2>|$)", re.IGNORECASE | re.DOTALL
)
TAG_PATTERN = re.compile(r"</?[a-z][^<>]*>", re.IGNORECASE)
# Control characters other than whitespace, zero-width spaces and text direction overrides.
INVISIBLE_PATTERN = re.compile(
    r"[\x00-\x08\x0e-\x1f\x7f-\x9f\u200b\u202a-\u202e\u2066-\u2069\ufeff]"
)


@dataclass(frozen=True)
class FeedEntry:
    id: str
    url: str
    title: str
    summary: str
    image_url: str | None
    published_at: datetime | None


def parse_feed(response: FeedResponse) -> list[FeedEntry]:
    """Return one entry per article, the first that the feed lists."""
    headers = {"content-type": response.content_type, "content-location": response.url}
    try:
        # feedparser opens a bytes argument as a file name, so the body is passed as a stream.
        feed = feedparser.parse(BytesIO(response.body), response_headers=headers)
    except (ValueError, OverflowError) as error:
        raise FeedError(f"response body is malformed: {error!r}") from error
    if not feed.get("version"):
        raise FeedError(f"response of type {response.content_type!r} is not RSS or Atom")

    entries_by_id: dict[str, FeedEntry] = {}
    for entry in filter(None, map(parse_entry, feed.entries[:MAX_ENTRY_COUNT])):
        entries_by_id.setdefault(entry.id, entry)
    return list(entries_by_id.values())


def parse_entry(entry: feedparser.FeedParserDict) -> FeedEntry | None:
    url = parse_http_url(entry.get("link", ""))
    title = convert_to_plain_text(entry.get("title", ""))
    if url is None or not title:
        return None
    # FeedParserDict.get("updated") issues a DeprecationWarning when it falls back to "published".
    date_text = entry.get("published") or dict(entry).get("updated", "")
    return FeedEntry(
        id=calculate_item_id(url),
        url=str(remove_tracking(url)),
        title=title,
        summary=convert_to_plain_text(entry.get("summary", "")),
        image_url=select_image_url(entry),
        published_at=parse_feed_date(date_text),
    )


def convert_to_plain_text(markup: str) -> str:
    text = html.unescape(TAG_PATTERN.sub("", BLOCK_TAG_PATTERN.sub(" ", markup)))
    words = INVISIBLE_PATTERN.sub("", text).split()
    return Truncator(" ".join(words)).chars(MAX_TEXT_LENGTH)


def select_image_url(entry: feedparser.FeedParserDict) -> str | None:
    """Return the widest image, with its query intact because some outlets sign it."""
    candidates = [
        *entry.get("media_thumbnail", []),
        *entry.get("media_content", []),
        *({**enclosure, "url": enclosure.get("href", "")} for enclosure in entry.enclosures),
    ]
    images = [media for media in candidates if is_image(media)]
    return max(images, key=get_width)["url"].strip() if images else None


def is_image(media: dict[str, str]) -> bool:
    media_type = media.get("type") or media.get("medium") or "image"
    return media_type.startswith("image") and parse_http_url(media.get("url", "")) is not None


def get_width(media: dict[str, str]) -> float:
    width = media.get("width", "")
    return float(width) if width.isdecimal() else 0
