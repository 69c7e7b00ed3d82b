"""Parsers for environment variables that need more validation than django-environ gives."""

import re
from urllib.parse import urlsplit

from django.core.exceptions import ImproperlyConfigured


def parse_required_value(name: str, value: str) -> str:
    if not value.strip():
        raise ImproperlyConfigured(f"Set the {name} environment variable")
    return value


def parse_service_url(name: str, value: str) -> str:
    """Return a base URL without its trailing slash, or "" when the variable is unset."""
    url = value.strip().rstrip("/")
    if url:
        validate_http_url(name, url)
    return url


def parse_bearer_token(name: str, value: str) -> str:
    """Refuse an invalid header value here, because httpx would quote it in logs and mail."""
    token = value.strip()
    if not re.fullmatch(r"[!-~]*", token):
        raise ImproperlyConfigured(f"{name} must be printable ASCII with no whitespace")
    return token


def parse_news_feeds(value: str) -> dict[str, str]:
    """Parse `Outlet=url,Outlet=url` into feed URLs by outlet name."""
    feeds = {}
    for entry in filter(str.strip, value.split(",")):
        outlet, _, url = (part.strip() for part in entry.partition("="))
        if not outlet or not url:
            raise ImproperlyConfigured(f"NEWS_FEEDS entries must be Outlet=url, got {entry!r}")
        if outlet in feeds:
            raise ImproperlyConfigured(f"NEWS_FEEDS names the outlet {outlet!r} twice")
        validate_http_url(f"NEWS_FEEDS[{outlet!r}]", url)
        feeds[outlet] = url
    return feeds


def parse_interval_seconds(name: str, value: str) -> float:
    error = ImproperlyConfigured(f"{name} must be a positive number, got {value!r}")
    try:
        seconds = float(value)
    except ValueError:
        raise error from None
    if not 0 < seconds < float("inf"):
        raise error
    return seconds


def validate_http_url(name: str, url: str) -> None:
    parts = urlsplit(url)
    if parts.scheme not in {"http", "https"} or not parts.hostname:
        raise ImproperlyConfigured(f"{name} must be an http(s) URL, got {url!r}")
