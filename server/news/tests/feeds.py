"""Builders for feed documents."""

from xml.sax.saxutils import escape

from news.download import FeedResponse
from news.parsing import parse_feed

FEED_URL = "http://127.0.0.1/feeds/first"
PUBLISHED_TEXT = "Sat, 20 Jun 2026 17:00:00 GMT"


def build_rss_item(
    title="England beat Croatia",
    link="https://outlet.example/a",
    date=PUBLISHED_TEXT,
    extra_xml="",
):
    date_xml = f"<pubDate>{date}</pubDate>" if date else ""
    return (
        f"<item>\n<title>{escape(title)}</title>\n<link>{escape(link)}</link>\n"
        f"{date_xml}{extra_xml}\n</item>\n"
    )


def build_rss(*items, encoding="utf-8"):
    return (
        f'<?xml version="1.0" encoding="{encoding}"?>\n'
        '<rss version="2.0" xmlns:media="http://search.yahoo.com/mrss/">\n'
        f"<channel>\n<title>Football</title>\n{''.join(items)}</channel>\n</rss>\n"
    )


def parse_body(body, content_type="application/rss+xml"):
    content = body.encode() if isinstance(body, str) else body
    return parse_feed(FeedResponse(FEED_URL, content, content_type, etag="", last_modified=""))
