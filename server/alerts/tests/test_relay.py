import pytest
from django.utils import timezone

from alerts.models import Alert, DevicePlatform
from alerts.outbox import enqueue_alerts
from alerts.relay import post_alert
from alerts.tests.factories import GOAL


@pytest.fixture
def alert(match, clock):
    enqueue_alerts(match, [GOAL])
    return Alert.objects.get()


def test_ios_notification_has_the_gorush_format(alert, relay):
    post_alert(alert, DevicePlatform.IOS, ["ios-token"])

    assert relay.notifications == [
        {
            "tokens": ["ios-token"],
            "platform": 1,
            "title": "Goal! Brazil 1–0 Japan",
            "message": "Casemiro 56'",
            "priority": "high",
            "topic": "app.pennant.fan",
            "collapse_id": alert.collapse_id,
            "expiration": timezone.now().timestamp() + 600,
            "sound": "default",
            "data": {
                "body": {"eventId": str(alert.event_id), "matchId": alert.match_id, "type": "GOAL"}
            },
        }
    ]


def test_android_notification_has_the_gorush_format(alert, relay):
    post_alert(alert, DevicePlatform.ANDROID, ["android-token"])

    assert relay.notifications == [
        {
            "tokens": ["android-token"],
            "platform": 2,
            "title": "Goal! Brazil 1–0 Japan",
            "message": "Casemiro 56'",
            "priority": "high",
            "data": {
                "eventId": str(alert.event_id),
                "matchId": str(alert.match_id),
                "type": "GOAL",
            },
            "android": {
                "collapse_key": alert.collapse_id,
                "priority": "high",
                "ttl": "600s",
                "notification": {"channel_id": "GOAL", "tag": alert.collapse_id},
            },
        }
    ]


def test_android_ttl_is_the_remaining_lifetime(alert, relay, clock):
    clock.shift(120)

    post_alert(alert, DevicePlatform.ANDROID, ["android-token"])

    assert relay.notifications[0]["android"]["ttl"] == "480s"


def test_tokens_are_split_into_notifications_of_500(alert, relay):
    post_alert(alert, DevicePlatform.IOS, [str(index) for index in range(1001)])

    assert [len(item["tokens"]) for item in relay.notifications] == [500, 500, 1]
