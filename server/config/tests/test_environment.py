import pytest
from django.core.exceptions import ImproperlyConfigured

from config.environment import (
    parse_bearer_token,
    parse_interval_seconds,
    parse_news_feeds,
    parse_service_url,
)


@pytest.mark.parametrize(
    ("value", "expected"), [("", ""), (" https://feed.test/v1/ ", "https://feed.test/v1")]
)
def test_service_url_is_normalised(value, expected):
    assert parse_service_url("MATCH_SOURCE_URL", value) == expected


@pytest.mark.parametrize("value", ["ftp://feed", "feed.test", "http://:80"])
def test_invalid_service_url_error_names_variable_and_value(value):
    with pytest.raises(ImproperlyConfigured, match=f"MATCH_SOURCE_URL .* got '{value}'"):
        parse_service_url("MATCH_SOURCE_URL", value)


def test_token_read_from_a_file_loses_its_newline():
    assert parse_bearer_token("MATCH_SOURCE_TOKEN", "s3cr3t\n") == "s3cr3t"


@pytest.mark.parametrize("value", ["s3cr3t\nline", "s3cr3té"])
def test_invalid_token_error_names_variable_and_omits_value(value):
    with pytest.raises(ImproperlyConfigured, match="MATCH_SOURCE_TOKEN") as error:
        parse_bearer_token("MATCH_SOURCE_TOKEN", value)

    assert "s3cr3t" not in str(error.value)


def test_news_feeds_keep_spaces_in_names_and_queries_in_urls():
    feeds = parse_news_feeds("First Outlet=http://a.test/rss?id=1, Second = http://b.test/,")

    assert feeds == {"First Outlet": "http://a.test/rss?id=1", "Second": "http://b.test/"}


@pytest.mark.parametrize(
    "value",
    ["http://a.test", "=http://a.test", "A=file:///feed", "A=http://a.test,A=http://b.test"],
)
def test_invalid_news_feeds_are_refused(value):
    with pytest.raises(ImproperlyConfigured, match="NEWS_FEEDS"):
        parse_news_feeds(value)


@pytest.mark.parametrize("value", ["0", "-1", "nan", "inf", "fast"])
def test_invalid_interval_error_names_variable_and_value(value):
    with pytest.raises(ImproperlyConfigured, match=f"INTERVAL .* got '{value}'"):
        parse_interval_seconds("INTERVAL", value)
