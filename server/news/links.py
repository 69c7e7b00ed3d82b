"""Validation and canonical form of the URLs that feeds supply."""

import hashlib
import re

import httpx

MAX_URL_LENGTH = 2000
TRACKING_PARAMETER_PATTERN = re.compile(
    r"(utm_\w+|at_\w+|ns_\w+|cmp|dcmp|ex_cid|fbclid|gclid|ocid|xtor)(=|$)", re.IGNORECASE
)


def parse_http_url(text: str) -> httpx.URL | None:
    """Return None unless `text` is an absolute http(s) URL without credentials."""
    if len(text) > MAX_URL_LENGTH:
        return None
    try:
        url = httpx.URL(text.strip())
        has_host = bool(url.host)
    except (httpx.InvalidURL, UnicodeError):
        return None
    return url if url.scheme in {"http", "https"} and has_host and not url.userinfo else None


def remove_tracking(url: httpx.URL) -> httpx.URL:
    """Drop the fragment and the campaign parameters, and leave the other parameters as written."""
    parameters = [
        parameter
        for parameter in url.query.decode().split("&")
        if parameter and not TRACKING_PARAMETER_PATTERN.match(parameter)
    ]
    return url.copy_with(query="&".join(parameters).encode() or None, fragment=None)


def calculate_item_id(url: httpx.URL) -> str:
    """Hash the parts that identify an article: not the scheme, `www.` or the parameter order."""
    host = url.netloc.decode().removeprefix("www.")
    parameters = sorted(remove_tracking(url).params.multi_items())
    canonical_url = f"{host}{url.path.rstrip('/')}?{httpx.QueryParams(tuple(parameters))}"
    return hashlib.sha256(canonical_url.encode()).hexdigest()[:32]
