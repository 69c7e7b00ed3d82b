"""Client for a push relay that speaks the request format of gorush."""

import logging
import re
from dataclasses import dataclass, field
from functools import cache
from typing import Any

import httpx
from django.conf import settings
from django.utils import timezone

from alerts.models import Alert, DevicePlatform

logger = logging.getLogger(__name__)

# With `core.sync`, the relay replies only after APNs or FCM has answered for every token.
TIMEOUT = httpx.Timeout(15, connect=3)
# The relay drops a larger notification and still answers 200.
MAX_TOKENS_PER_NOTIFICATION = 500
# From this count on, a reply that rejects every token points at the credentials or the transport.
MIN_TOKEN_COUNT_FOR_OUTAGE = 20
DEAD_TOKEN_PATTERN = re.compile(
    "Unregistered|BadDeviceToken|NotRegistered"
    "|Requested entity was not found|not a valid FCM registration token"
)
TOKEN_PATTERN = re.compile(r"[\w:-]{32,}")


class RelayError(Exception):
    """The request failed as a whole. The message contains no token."""


@dataclass
class RelayResult:
    dead_tokens: set[str] = field(default_factory=set)
    retry_tokens: set[str] = field(default_factory=set)


def post_alert(alert: Alert, platform: str, tokens: list[str]) -> RelayResult:
    fields = _build_fields(alert, platform)
    notifications = [
        {**fields, "tokens": tokens[start : start + MAX_TOKENS_PER_NOTIFICATION]}
        for start in range(0, len(tokens), MAX_TOKENS_PER_NOTIFICATION)
    ]
    try:
        response = _get_client(settings.PUSH_RELAY_URL).post(
            "api/push", json={"notifications": notifications}
        )
    except httpx.HTTPError as error:
        raise RelayError(f"POST api/push raised {error!r}") from error
    if not response.is_success:
        raise RelayError(f"POST api/push returned status {response.status_code}")
    return _classify_failures(_parse_failures(response), len(tokens))


@cache
def _get_client(base_url: str) -> httpx.Client:
    # Building a client loads the TLS trust store, which would delay every alert.
    return httpx.Client(base_url=base_url, timeout=TIMEOUT)


def _build_fields(alert: Alert, platform: str) -> dict[str, Any]:
    common = {"title": alert.title, "message": alert.body, "priority": "high"}
    # FCM accepts only strings as data values.
    data = {"eventId": str(alert.event_id), "matchId": str(alert.match_id), "type": alert.type}
    if platform == DevicePlatform.IOS:
        return common | {
            "platform": 1,
            "topic": settings.IOS_BUNDLE_ID,
            "collapse_id": alert.collapse_id,
            "expiration": int(alert.expires_at.timestamp()),
            "sound": "default",
            # expo-notifications on iOS exposes only the `body` key as the notification's data.
            "data": {"body": data | {"matchId": alert.match_id}},
        }
    ttl_seconds = max(0, round((alert.expires_at - timezone.now()).total_seconds()))
    # `topic` must stay absent here: FCM would broadcast to it.
    return common | {
        "platform": 2,
        "data": data,
        "android": {
            "collapse_key": alert.collapse_id,
            "priority": "high",
            "ttl": f"{ttl_seconds}s",
            "notification": {"channel_id": alert.type, "tag": alert.collapse_id},
        },
    }


def _parse_failures(response: httpx.Response) -> dict[str, str]:
    """Return the error for each failed token. The empty token stands for the whole request."""
    try:
        return {
            str(entry.get("token") or ""): str(entry.get("error"))
            for entry in response.json().get("logs") or []
            if entry["type"] == "failed-push"
        }
    except (AttributeError, KeyError, TypeError, ValueError) as error:
        raise RelayError("POST api/push returned a body that is not a gorush reply") from error


def _classify_failures(errors_by_token: dict[str, str], token_count: int) -> RelayResult:
    if "" in errors_by_token:
        raise RelayError(f"The relay rejected the request: {_redact_tokens(errors_by_token[''])}")
    dead_tokens = {
        token for token, error in errors_by_token.items() if DEAD_TOKEN_PATTERN.search(error)
    }
    retry_tokens = errors_by_token.keys() - dead_tokens
    if retry_tokens:
        first_error = _redact_tokens(errors_by_token[min(retry_tokens)])
        message = f"The relay rejected {len(retry_tokens)} of {token_count} tokens: {first_error}"
        if len(retry_tokens) == token_count >= MIN_TOKEN_COUNT_FOR_OUTAGE:
            raise RelayError(message)
        logger.warning(message)
    return RelayResult(dead_tokens, retry_tokens)


def _redact_tokens(error: str) -> str:
    # A transport error from APNs quotes the request URL, which ends with the token.
    return TOKEN_PATTERN.sub("<token>", error)
