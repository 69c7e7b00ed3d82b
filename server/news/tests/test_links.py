import pytest
from hypothesis import given
from hypothesis import strategies as st

from news.links import calculate_item_id, parse_http_url, remove_tracking


def calculate_id(text):
    return calculate_item_id(parse_http_url(text))


@pytest.mark.parametrize(
    "text",
    [
        "http://outlet.example/a?id=1&page=2",
        "https://www.outlet.example/a?id=1&page=2",
        "HTTPS://OUTLET.EXAMPLE/a?id=1&page=2",
        "https://outlet.example:443/a/?id=1&page=2",
        "https://outlet.example/%61?page=2&id=1",
        "https://outlet.example/a?at_medium=RSS&id=1&at_campaign=rss&page=2#comments",
        " https://outlet.example/a?id=1&page=2&CMP=share\n",
    ],
)
def test_spellings_of_one_url_have_one_id(text):
    assert calculate_id(text) == calculate_id("https://outlet.example/a?id=1&page=2")


@pytest.mark.parametrize(
    "text",
    [
        "https://outlet.example/a?id=2",
        "https://outlet.example/A?id=1",
        "https://other.example/a?id=1",
    ],
)
def test_different_articles_have_different_ids(text):
    assert calculate_id(text) != calculate_id("https://outlet.example/a?id=1")


def test_remove_tracking_keeps_other_parameters_as_written():
    url = parse_http_url("https://outlet.example/a?utm_source=rss&q=a%20b&amp&cmpt=1#0")

    assert str(remove_tracking(url)) == "https://outlet.example/a?q=a%20b&amp&cmpt=1"


@pytest.mark.parametrize(
    "text",
    [
        "",
        "javascript:alert(1)",
        "data:text/html,story",
        "ftp://outlet.example/a",
        "https:///a",
        "https://outlet.example:port/a",
        "https://outlet.example@other.example/a",
        f"https://outlet.example/{'a' * 2000}",
    ],
)
def test_parse_http_url_rejects_other_text(text):
    assert parse_http_url(text) is None


@given(st.text())
def test_any_accepted_url_keeps_its_id_without_tracking(suffix):
    url = parse_http_url(f"https://{suffix}") or parse_http_url("https://outlet.example")

    assert calculate_item_id(remove_tracking(url)) == calculate_item_id(url)
