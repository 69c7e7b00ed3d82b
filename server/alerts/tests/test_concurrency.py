"""Tests with real commits, threads and processes, against a relay on loopback."""

import json
import os
import subprocess
import sys
import threading
from collections import Counter
from concurrent.futures import ThreadPoolExecutor
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer
from urllib.parse import urlsplit

import pytest
from django.contrib.auth.models import User
from django.db import connection, transaction

from alerts.batches import DEVICE_IDS_PER_BATCH
from alerts.delivery import send_due_alerts
from alerts.devices import register_device
from alerts.models import AlertBatch, Device
from alerts.outbox import enqueue_alerts
from alerts.tests.factories import CORRECTION, GOAL, DeviceFactory

pytestmark = pytest.mark.django_db(transaction=True)

TIMEOUT_SECONDS = 60


class RelayHandler(BaseHTTPRequestHandler):
    def do_POST(self):
        body = json.loads(self.rfile.read(int(self.headers["Content-Length"])))
        [notification] = body["notifications"]
        [token] = notification["tokens"]
        self.server.pushes.append((token, notification["data"]["body"]["type"]))
        if token == self.server.stalled_token:
            self.server.stalled_token = None
            self.server.has_stalled.set()
            self.server.may_respond.wait(TIMEOUT_SECONDS)
        self.send_response(200)
        self.end_headers()
        self.wfile.write(b'{"logs": []}')


class RelayServer(ThreadingHTTPServer):
    """Records each push, and stalls the first request for `stalled_token`."""

    def __init__(self):
        super().__init__(("127.0.0.1", 0), RelayHandler)
        self.pushes = []
        self.stalled_token = None
        self.has_stalled = threading.Event()
        self.may_respond = threading.Event()


@pytest.fixture
def relay_server(settings):
    with RelayServer() as server:
        threading.Thread(target=server.serve_forever, args=[0.01]).start()
        settings.PUSH_RELAY_URL = f"http://127.0.0.1:{server.server_port}"
        yield server
        server.may_respond.set()
        server.shutdown()


@pytest.fixture
def tokens(db):
    """The tokens of three devices, each in its own batch."""
    return [DeviceFactory(id=index * DEVICE_IDS_PER_BATCH + 1).token for index in range(3)]


def run_and_close_connection(function, **arguments):
    try:
        return function(**arguments)
    finally:
        connection.close()


def start_worker_process(settings):
    database_url = urlsplit(os.environ["DATABASE_URL"])
    environment = os.environ | {
        "DJANGO_SETTINGS_MODULE": "config.settings",
        "DATABASE_URL": database_url._replace(path=connection.settings_dict["NAME"]).geturl(),
        "PUSH_RELAY_URL": settings.PUSH_RELAY_URL,
    }
    command = [sys.executable, "manage.py", "send_alerts"]
    return subprocess.Popen(command, cwd=settings.BASE_DIR, env=environment)


def wait_for_row_locks():
    with transaction.atomic():
        list(AlertBatch.objects.select_for_update())


def test_killed_worker_loses_nothing_and_repeats_only_the_batch_in_flight(
    match, tokens, relay_server, settings
):
    enqueue_alerts(match, [GOAL])
    relay_server.stalled_token = tokens[1]
    with start_worker_process(settings) as worker:
        has_stalled = relay_server.has_stalled.wait(TIMEOUT_SECONDS)
        worker.kill()
    assert has_stalled
    wait_for_row_locks()

    send_due_alerts()

    push_counts = Counter(token for token, _ in relay_server.pushes)
    assert [push_counts[token] for token in tokens] == [1, 2, 1]


def test_second_worker_skips_a_stalled_batch_and_its_successors(match, tokens, relay_server):
    enqueue_alerts(match, [GOAL, CORRECTION])
    relay_server.stalled_token = tokens[0]

    with ThreadPoolExecutor() as executor:
        executor.submit(run_and_close_connection, send_due_alerts)
        assert relay_server.has_stalled.wait(TIMEOUT_SECONDS)
        send_due_alerts()
        pushes_during_stall = list(relay_server.pushes)
        relay_server.may_respond.set()

    assert pushes_during_stall == [
        (tokens[0], "GOAL"),
        (tokens[1], "GOAL"),
        (tokens[2], "GOAL"),
        (tokens[1], "CORRECTION"),
        (tokens[2], "CORRECTION"),
    ]


def test_concurrent_registrations_of_one_token_leave_one_device_and_one_user(match):
    fields = {
        "token": "shared-token",
        "platform": "IOS",
        "team": match.home_team,
        "scope": "ALL",
        "notify_kickoff": True,
        "notify_goals": True,
        "notify_var": True,
    }

    with ThreadPoolExecutor(4) as executor:
        futures = [
            executor.submit(run_and_close_connection, register_device, **fields) for _ in range(12)
        ]

    assert {future.result().id for future in futures} == {Device.objects.get().id}
    assert User.objects.count() == 1
