import re
from datetime import UTC, datetime, timedelta, timezone, tzinfo
from zoneinfo import ZoneInfo

from dateutil import parser

UTC_OFFSET_HOURS_BY_ABBREVIATION = {
    "AEDT": 11,
    "AEST": 10,
    "BST": 1,
    "CDT": -5,
    "CEST": 2,
    "CET": 1,
    "CST": -6,
    "EDT": -4,
    "MDT": -6,
    "MST": -7,
    "PDT": -7,
    "PST": -8,
}
# ESPN writes EST all year for New York time.
NEW_YORK_ABBREVIATIONS = {"EST", "ET"}
# dateutil reads "GMT+1" in the POSIX sense, as one hour behind UTC.
OFFSET_PREFIX_PATTERN = re.compile(r"(GMT|UTC) ?(?=[+-]\d)")
YEAR_FIRST_PATTERN = re.compile(r"\s*\d{4}")


def parse_feed_date(text: str) -> datetime | None:
    """Return the instant in UTC, or None when `text` is incomplete, ambiguous or not a date."""
    text = OFFSET_PREFIX_PATTERN.sub(" ", text.upper())
    is_year_first = bool(YEAR_FIRST_PATTERN.match(text))
    try:
        # The readings differ only if a date part is absent, or day and month are interchangeable.
        first_reading = parse_date(text, datetime(2000, 1, 1, tzinfo=UTC), is_day_first=False)
        second_reading = parse_date(
            text, datetime(2004, 3, 2, tzinfo=UTC), is_day_first=not is_year_first
        )
    except (ValueError, ArithmeticError):
        return None
    return first_reading if first_reading == second_reading else None


def parse_date(text: str, default: datetime, *, is_day_first: bool) -> datetime:
    parsed = parser.parse(text, default=default, dayfirst=is_day_first, tzinfos=resolve_time_zone)
    return parsed.astimezone(UTC)


def resolve_time_zone(abbreviation: str | None, offset_seconds: int | None) -> tzinfo:
    if offset_seconds is not None:
        return timezone(timedelta(seconds=offset_seconds))
    if abbreviation in {None, "UT"}:
        return UTC
    if abbreviation in NEW_YORK_ABBREVIATIONS:
        return ZoneInfo("America/New_York")
    if abbreviation in UTC_OFFSET_HOURS_BY_ABBREVIATION:
        return timezone(timedelta(hours=UTC_OFFSET_HOURS_BY_ABBREVIATION[abbreviation]))
    raise ValueError(f"Unknown time zone abbreviation {abbreviation!r}")
