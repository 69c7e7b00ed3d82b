from datetime import UTC, datetime

import pytest
from hypothesis import given
from hypothesis import strategies as st

from news.dates import parse_feed_date


@pytest.mark.parametrize(
    "text",
    [
        "Sat, 20 Jun 2026 18:00:00 BST",
        "Sat, 20 Jun 2026 17:00:00 GMT",
        "Sat, 20 Jun 2026 17:00:00 UT",
        "sat, 20 jun 2026 18:00:00 bst",
        "Sat, 20 Jun 2026 13:00:00 EST",
        "Sat, 20 Jun 2026 13:00:00 EDT",
        "Sat, 20 Jun 2026 19:00:00 CEST",
        "Sat, 20 Jun 2026 22:45:00 +0545",
        "Sat, 20 Jun 26 17:00 Z",
        "Sat Jun 20 2026 18:00:00 GMT+0100",
        "Saturday, June 20th, 2026 5:00 PM",
        "  20 June 2026  17:00\r\n",
        "2026-06-20T17:00:00Z",
        "2026-06-20T10:00:00.000-07:00",
        "2026-06-20 17:00:00",
        "20/06/2026 17:00",
        "06/20/2026 17:00",
        "20.06.2026 17:00",
    ],
)
def test_date_spellings_give_the_same_instant(text):
    assert parse_feed_date(text) == datetime(2026, 6, 20, 17, tzinfo=UTC)


def test_iso_date_is_read_month_first():
    assert parse_feed_date("2026-07-06T00:00:00Z") == datetime(2026, 7, 6, tzinfo=UTC)


def test_est_is_standard_time_in_winter():
    assert parse_feed_date("10 Jan 2026 12:00 EST") == datetime(2026, 1, 10, 17, tzinfo=UTC)


@pytest.mark.parametrize(
    "text",
    [
        "",
        "yesterday",
        "Sat 18:00",
        "20 June",
        "06/07/2026 17:00",
        "31 Jun 2026 17:00 GMT",
        "20 Jun 2026 17:00 XYZ",
        "20 Jun 2026 17:00 +9900",
    ],
)
def test_incomplete_or_ambiguous_date_is_none(text):
    assert parse_feed_date(text) is None


@given(st.text(alphabet="0123456789 :/.+-TZJunGM", max_size=30))
def test_any_text_gives_a_utc_instant_or_none(text):
    instant = parse_feed_date(text)

    assert instant is None or instant.tzinfo is UTC
