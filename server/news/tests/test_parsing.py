from datetime import UTC, datetime

import pytest

from news.errors import FeedError
from news.parsing import MAX_ENTRY_COUNT, MAX_TEXT_LENGTH
from news.tests.feeds import build_rss, build_rss_item, parse_body

ACCENTED_ITEM = build_rss_item(title="Côte d’Ivoire edge Curaçao")
ATOM_FEED = """<?xml version="1.0" encoding="utf-8"?>
<feed xmlns="http://www.w3.org/2005/Atom">
  <title>Football</title>
  <entry>
    <title type="html">Côte d&amp;rsquo;Ivoire &lt;b&gt;edge&lt;/b&gt; Curaçao</title>
    <link rel="self" href="https://outlet.example/a.atom"/>
    <link rel="alternate" href="https://outlet.example/a"/>
    <updated>2026-06-20T18:00:00+01:00</updated>
  </entry>
</feed>"""


def parse_item(**fields):
    [entry] = parse_body(build_rss(build_rss_item(**fields)))
    return entry


def test_rss_item_gives_title_link_and_time():
    entry = parse_item(link="https://outlet.example/a?at_medium=RSS")

    assert (entry.title, entry.url, entry.published_at) == (
        "England beat Croatia",
        "https://outlet.example/a",
        datetime(2026, 6, 20, 17, tzinfo=UTC),
    )


def test_atom_gives_the_same_entries_as_rss():
    assert parse_body(ATOM_FEED, "application/atom+xml") == parse_body(build_rss(ACCENTED_ITEM))


@pytest.mark.parametrize("content_type", ["application/rss+xml", "text/xml", "text/plain", ""])
@pytest.mark.parametrize(
    ("declared_encoding", "codec"),
    [
        ("utf-8", "utf-8-sig"),
        ("utf-16", "utf-16"),
        ("utf-16", "utf-16-be"),
        ("windows-1252", "cp1252"),
        ("utf-8", "cp1252"),
    ],
)
def test_other_encodings_give_the_same_entries(declared_encoding, codec, content_type):
    body = build_rss(ACCENTED_ITEM, encoding=declared_encoding).encode(codec)

    assert parse_body(body, content_type) == parse_body(build_rss(ACCENTED_ITEM))


@pytest.mark.parametrize("line_end", ["\r\n", "\r", "  \n\n", ""])
def test_other_line_ends_give_the_same_entries(line_end):
    body = build_rss(ACCENTED_ITEM)

    assert parse_body(body.replace("\n", line_end)) == parse_body(body)


def test_unescaped_ampersand_does_not_lose_the_feed():
    body = build_rss(build_rss_item(title="Bosnia & Herzegovina win")).replace("&amp;", "&")

    assert [entry.title for entry in parse_body(body)] == ["Bosnia & Herzegovina win"]


@pytest.mark.parametrize(
    ("markup", "expected_title"),
    [
        ("<b>England</b> win<script>alert(1)</script>", "England win"),
        ("England win<img src=x onerror=alert(1)>", "England win"),
        ("England<br/>win", "England win"),
        ("Kane &amp; Saka &#8216;fit&#8217;", "Kane & Saka ‘fit’"),
        ("  England\n\twin\u00a0again\u202e ", "England win again"),
        ("Why 3 < 4 and 5 > 4", "Why 3 < 4 and 5 > 4"),
    ],
)
def test_title_is_plain_text(markup, expected_title):
    assert parse_item(title=markup).title == expected_title


def test_long_title_is_truncated():
    assert len(parse_item(title="England " * 100).title) == MAX_TEXT_LENGTH


@pytest.mark.parametrize(
    "fields", [{"link": "javascript:alert(1)"}, {"link": ""}, {"title": ""}, {"title": "<b></b>"}]
)
def test_unusable_item_is_skipped_and_the_others_are_kept(fields):
    body = build_rss(build_rss_item(**fields), build_rss_item(link="https://outlet.example/b"))

    assert [entry.url for entry in parse_body(body)] == ["https://outlet.example/b"]


def test_relative_link_is_resolved_against_the_feed():
    assert parse_item(link="/story?id=1").url == "http://127.0.0.1/story?id=1"


@pytest.mark.parametrize(
    ("media_xml", "expected_url"),
    [
        ('<media:thumbnail url="https://i.example/a.jpg"/>', "https://i.example/a.jpg"),
        ('<enclosure type="image/jpg" url="https://i.example/a.jpg"/>', "https://i.example/a.jpg"),
        (
            '<media:content width="140" url="https://i.example/a?w=140&amp;s=1"/>'
            '<media:content width="700" url="https://i.example/a?w=700&amp;s=2"/>'
            '<media:content width="460" url="https://i.example/a?w=460&amp;s=3"/>',
            "https://i.example/a?w=700&s=2",
        ),
        ('<enclosure type="audio/mpeg" url="https://i.example/a.mp3"/>', None),
        ('<media:content medium="video" url="https://i.example/a.mp4"/>', None),
        ('<media:thumbnail url="data:image/png;base64,AA"/>', None),
        ("<media:thumbnail/><enclosure/>", None),
        ("", None),
    ],
)
def test_image_is_the_widest_http_image(media_xml, expected_url):
    assert parse_item(extra_xml=media_xml).image_url == expected_url


def test_entry_count_is_bounded():
    links = [f"https://outlet.example/{index}" for index in range(MAX_ENTRY_COUNT + 1)]

    entries = parse_body(build_rss(*(build_rss_item(link=link) for link in links)))

    assert len(entries) == MAX_ENTRY_COUNT


def test_feed_without_items_is_not_a_failure():
    assert parse_body(build_rss()) == []


@pytest.mark.parametrize("body", ["", "<html><body>Maintenance</body></html>", '{"items": []}'])
def test_other_documents_raise_feed_error(body):
    with pytest.raises(FeedError, match="not RSS or Atom"):
        parse_body(body)
