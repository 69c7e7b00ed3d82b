from datetime import UTC, datetime, timedelta

import feedparser
import pytest
from starlette.testclient import TestClient

from dev.replay.facts import CHECKPOINT_TIMES
from dev.replay.headlines import OUTLETS
from dev.stubs.app import create_app
from dev.stubs.clock import ReplayClock
from dev.stubs.state import StubState

PUSH_DATA = {"eventId": "1", "matchId": "69", "type": "GOAL"}
ALERT_TEXT = {"tokens": ["token-1"], "title": "Goal", "message": "1-0"}
IOS_NOTIFICATION = ALERT_TEXT | {"platform": 1, "collapse_id": "c", "data": {"body": PUSH_DATA}}
ANDROID_NOTIFICATION = ALERT_TEXT | {
    "platform": 2,
    "android": {"notification": {"tag": "c"}},
    "data": PUSH_DATA,
}


@pytest.fixture
def client():
    clock = ReplayClock(CHECKPOINT_TIMES["last-group-matchday"], is_paused=True)
    with TestClient(create_app(StubState(clock, portrait_team_ids={37}))) as client:
        yield client


def get_match(client, match_id):
    return client.get(f"/source/matches/{match_id}").json()["match"]


def list_headline_titles(client):
    feeds = [client.get(f"/feeds/{outlet_id}.xml").text for outlet_id in OUTLETS]
    return [entry.title for feed in feeds for entry in feedparser.parse(feed).entries]


def test_checkpoint_is_shifted_to_now_with_kickoff_on_five_minute_boundary(client):
    kickoff = datetime.fromisoformat(get_match(client, 69)["kickoffUtc"])

    assert (kickoff.minute % 5, kickoff.second) == (0, 0)
    assert timedelta(minutes=26) <= datetime.now(UTC) - kickoff < timedelta(minutes=32)


def test_source_answers_304_to_current_etag(client):
    etag = client.get("/source/matches").headers["ETag"]

    assert client.get("/source/matches", headers={"If-None-Match": etag}).status_code == 304


def test_appended_goal_raises_score(client):
    client.post("/control/goal", json={"matchId": 69, "teamId": 39})

    assert get_match(client, 69)["awayGoals"] == 1


def test_disallowed_goal_reverts_score(client):
    client.post("/control/disallow-goal", json={"matchId": 70})

    assert get_match(client, 70)["awayGoals"] == 0


def test_goal_for_finished_match_is_refused(client):
    response = client.post("/control/goal", json={"matchId": 1})

    assert response.json() == {"detail": "matchId must be one of [69, 70], got 1"}


def test_advance_moves_match_clock(client):
    client.post("/control/advance", json={"minutes": 10})

    assert get_match(client, 69)["elapsed"] == 37


def test_full_time_override_names_winner(client):
    client.post("/control/match-clock", json={"matchId": 70, "status": "FT", "elapsed": 90})

    assert get_match(client, 70)["winnerTeamId"] == 37


@pytest.mark.parametrize(("fault", "expected_status"), [("error", 503), ("empty", 200)])
def test_fault_replaces_source_response(client, fault, expected_status):
    client.post("/control/fault", json={"service": "source", "fault": fault})

    response = client.get("/source/matches")

    assert response.status_code == expected_status
    assert "kickoffUtc" not in response.text


@pytest.mark.parametrize("notification", [IOS_NOTIFICATION, ANDROID_NOTIFICATION])
def test_relay_forwards_notification_to_device(client, notification):
    with client.websocket_connect("/relay/devices/token-1") as socket:
        client.post("/relay/api/push", json={"notifications": [notification]})

        message = socket.receive_json()

    assert message == {"title": "Goal", "body": "1-0", "collapseId": "c", "data": PUSH_DATA}


def test_relay_reports_dead_token(client):
    client.post("/control/dead-token", json={"token": "token-1"})

    response = client.post("/relay/api/push", json={"notifications": [IOS_NOTIFICATION]})

    assert [failure["token"] for failure in response.json()["logs"]] == ["token-1"]


def test_feeds_report_match_only_after_it_ends(client):
    titles_during_match = list_headline_titles(client)
    client.post("/control/advance", json={"minutes": 180})

    new_titles = set(list_headline_titles(client)) - set(titles_during_match)

    assert any("Argentina" in title and "Jordan" in title for title in new_titles)


def test_photo_url_serves_image(client):
    players = client.get("/source/players").json()
    photo_url = next(player["photoUrl"] for player in players if player["photoUrl"])

    assert client.get(photo_url).headers["Content-Type"] == "image/jpeg"
