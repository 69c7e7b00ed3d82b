"""One live match on real processes. Each test scores a goal during a fault, then ends the fault."""

import pytest

from dev.faults.clients import PollingClient, SocketClient
from dev.faults.stack import FaultStack
from dev.faults.waiting import wait_until

MATCH_ID = 69
HOME_TEAM_ID = 38
TOKEN_BY_PLATFORM = {"IOS": "a" * 64, "ANDROID": "b" * 64}


def get_score(match):
    return match["homeGoals"], match["awayGoals"]


def find_score(document):
    matches = document["matches"] if document else []
    return next((get_score(match) for match in matches if match["id"] == MATCH_ID), None)


class LiveMatch:
    """Algeria v Austria, with a socket client, a polling client and two registered devices."""

    def __init__(self, stack, socket_client):
        self.stack = stack
        self.socket_client = socket_client
        self.polling_client = PollingClient(stack.api_client)
        self.score = get_score(stack.stub_client.get(f"/source/matches/{MATCH_ID}").json()["match"])
        self.expected_titles = []

    def score_goal(self):
        self.stack.send_control("goal", matchId=MATCH_ID, teamId=HOME_TEAM_ID)
        self._expect_alert("Goal!", goal_change=1)

    def disallow_goal(self):
        self.stack.send_control("disallow-goal", matchId=MATCH_ID)
        self._expect_alert("No goal:", goal_change=-1)

    def list_received_titles(self, token):
        """Return the titles in order, with repeats of one eventId collapsed as on a phone."""
        messages = self.stack.stub_client.get("/control/push-messages").json()
        titles = {
            message["data"]["eventId"]: message["title"]
            for message in messages
            if message["token"] == token
        }
        return list(titles.values())

    def wait_for_score(self):
        wait_until(
            lambda: find_score(self.polling_client.fetch_document()) == self.score,
            f"the polling client has {self.score}",
        )
        wait_until(
            lambda: find_score(self.socket_client.document) == self.score,
            f"the socket client has {self.score}",
        )

    def assert_recovery(self):
        self.wait_for_score()
        wait_until(
            lambda: all(
                len(self.list_received_titles(token)) >= len(self.expected_titles)
                for token in TOKEN_BY_PLATFORM.values()
            ),
            f"each device has {len(self.expected_titles)} alerts",
        )
        for token in TOKEN_BY_PLATFORM.values():
            assert self.list_received_titles(token) == self.expected_titles

    def _expect_alert(self, prefix, goal_change):
        self.score = (self.score[0] + goal_change, self.score[1])
        self.expected_titles.append(f"{prefix} Algeria {self.score[0]}–{self.score[1]} Austria")


@pytest.fixture(scope="module")
def stack(tmp_path_factory):
    stack = FaultStack(tmp_path_factory.mktemp("stack"))
    try:
        stack.start()
        yield stack
    finally:
        stack.stop()


@pytest.fixture(scope="module")
def live_match(stack):
    preferences = {"notifyKickoff": True, "notifyGoals": True, "notifyVar": True}
    for platform, token in TOKEN_BY_PLATFORM.items():
        device = {"token": token, "platform": platform, "teamId": HOME_TEAM_ID, "scope": "MY_TEAM"}
        stack.api_client.post("/api/v1/devices", json=device | preferences).raise_for_status()
    socket_client = SocketClient(stack.socket_url)
    try:
        live_match = LiveMatch(stack, socket_client)
        live_match.wait_for_score()
        yield live_match
    finally:
        socket_client.stop()


def test_goal_arrives_with_no_fault(live_match):
    live_match.score_goal()

    live_match.assert_recovery()


@pytest.mark.parametrize("service_name", ["worker", "beat", "api", "redis"])
def test_goal_arrives_after_restart(stack, live_match, service_name):
    service = getattr(stack, service_name)

    service.kill()
    live_match.score_goal()
    service.start()

    live_match.assert_recovery()


def test_goal_arrives_after_worker_is_killed_during_poll(stack, live_match):
    stack.send_control("fault", service="source", fault="hang")
    wait_until(stack.has_stalled_transaction, "the worker waits for the source")
    live_match.score_goal()

    stack.worker.kill()
    stack.send_control("fault", service="source", fault=None)
    stack.worker.start()

    live_match.assert_recovery()


def test_alert_arrives_after_worker_and_redis_are_killed_during_send(stack, live_match):
    stack.send_control("fault", service="relay", fault="hang")
    live_match.score_goal()
    wait_until(stack.has_stalled_transaction, "the worker waits for the relay")

    stack.worker.kill()
    stack.redis.kill()
    stack.send_control("fault", service="relay", fault=None)
    stack.redis.start()
    stack.worker.start()

    live_match.assert_recovery()


def test_goal_stored_while_redis_is_down_reaches_clients(stack, live_match):
    stack.redis.kill()
    live_match.score_goal()
    stack.run_commands("poll_source")

    stack.redis.start()

    live_match.assert_recovery()


def test_goal_arrives_after_database_outage(stack, live_match):
    stack.disconnect_database()
    live_match.score_goal()
    stack.worker.wait_for_new_log("OperationalError")

    stack.reconnect_database()

    live_match.assert_recovery()


@pytest.mark.parametrize(
    ("service", "fault", "expected_log"),
    [
        ("source", "hang", "exceeds 5 seconds"),
        ("source", "error", "returned status 503"),
        ("source", "empty", "must be JSON"),
        ("relay", "hang", "Timeout"),
        ("relay", "error", "503"),
    ],
)
def test_goal_arrives_after_external_outage(stack, live_match, service, fault, expected_log):
    stack.send_control("fault", service=service, fault=fault)
    live_match.score_goal()
    stack.worker.wait_for_new_log(expected_log)

    stack.send_control("fault", service=service, fault=None)

    live_match.assert_recovery()


def test_correction_follows_its_goal_after_relay_outage(stack, live_match):
    stack.send_control("fault", service="relay", fault="error")
    live_match.score_goal()
    live_match.wait_for_score()
    live_match.disallow_goal()
    live_match.wait_for_score()

    stack.send_control("fault", service="relay", fault=None)

    live_match.assert_recovery()


def test_concurrent_pollers_send_each_alert_once(stack, live_match):
    stack.second_worker.start()
    stack.second_worker.wait_for_new_log("[queues]")

    live_match.score_goal()
    stack.run_commands("poll_source")

    live_match.assert_recovery()
