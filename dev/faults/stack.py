"""The real server and the stubs, with a Redis process and a database that only they use."""

import os
import secrets
import subprocess
import sys
from pathlib import Path
from urllib.parse import urlsplit

import httpx

from dev.faults.service import SERVER_DIRECTORY, Service, find_free_port
from dev.faults.waiting import wait_until
from dev.stack.storage import connect_to_postgres, execute_on_database

CHECKPOINT = "last-group-matchday"
REQUEST_TIMEOUT_SECONDS = 30
CELERY = ["celery", "--app=config"]
WORKER = [*CELERY, "worker", "--queues=poll,alerts", "--pool=threads", "--concurrency=4"]


class FaultStack:
    def __init__(self, directory: Path) -> None:
        api_port, stub_port, redis_port = find_free_port(), find_free_port(), find_free_port()
        api_url, stub_url = f"http://127.0.0.1:{api_port}", f"http://127.0.0.1:{stub_port}"
        self.api_client = httpx.Client(base_url=api_url, timeout=REQUEST_TIMEOUT_SECONDS)
        self.stub_client = httpx.Client(base_url=stub_url, timeout=REQUEST_TIMEOUT_SECONDS)
        self.socket_url = f"ws://127.0.0.1:{api_port}/api/v1/live"

        self._directory = directory
        self._postgres = connect_to_postgres(os.environ["DATABASE_URL"])
        self._database_name = f"pennant_faults_{secrets.token_hex(4)}_test"
        database_url = urlsplit(os.environ["DATABASE_URL"])._replace(path=self._database_name)
        self._environment = os.environ | {
            "PYTHONPATH": str(SERVER_DIRECTORY.parent),
            "DJANGO_SETTINGS_MODULE": "config.settings",
            "DATABASE_URL": database_url.geturl(),
            "REDIS_URL": f"redis://127.0.0.1:{redis_port}",
            "SECRET_KEY": secrets.token_urlsafe(48),
            "ALLOWED_HOSTS": "127.0.0.1",
            "SECURE_SSL_REDIRECT": "false",
            "MEDIA_ROOT": str(directory / "media"),
            "MATCH_SOURCE_URL": f"{stub_url}/source",
            "PUSH_RELAY_URL": f"{stub_url}/relay",
        }

        # With no persistence, Redis is empty after every start.
        redis_options = ["--bind", "127.0.0.1", "--port", str(redis_port), "--save", ""]
        self.redis = self._create_service("redis", ["redis-server", *redis_options])
        self.stubs = self._create_python_service(
            "stubs", ["dev.stubs", f"--port={stub_port}", f"--checkpoint={CHECKPOINT}", "--paused"]
        )
        self.api = self._create_python_service(
            "api", ["uvicorn", "config.asgi:application", f"--port={api_port}", "--no-access-log"]
        )
        self.beat = self._create_python_service(
            "beat", [*CELERY, "beat", f"--schedule={directory / 'schedule'}"]
        )
        self.worker = self._create_python_service("worker", [*WORKER, "--hostname=first"])
        self.second_worker = self._create_python_service(
            "second-worker", [*WORKER, "--hostname=second"]
        )

    def start(self) -> None:
        execute_on_database(self._postgres, "CREATE DATABASE {}", self._database_name)
        self.redis.start()
        self.stubs.start()
        wait_until(lambda: is_serving(self.stub_client, "/source/matches"), "the stubs answer")
        self.run_commands("migrate", "load_tournament", "poll_source")
        for service in (self.api, self.beat, self.worker):
            service.start()
        wait_until(lambda: is_serving(self.api_client, "/healthz"), "the API answers")

    def stop(self) -> None:
        self.api_client.close()
        self.stub_client.close()
        for service in (self.beat, self.worker, self.second_worker, self.api, self.stubs):
            service.kill()
        self.redis.kill()
        statement = "DROP DATABASE IF EXISTS {} WITH (FORCE)"
        execute_on_database(self._postgres, statement, self._database_name)
        self._postgres.close()

    def run_commands(self, *commands: str) -> None:
        subprocess.run(
            [sys.executable, "-m", "dev.stack.commands", *commands],
            cwd=SERVER_DIRECTORY,
            env=self._environment,
            check=True,
        )

    def send_control(self, command: str, **body: object) -> None:
        self.stub_client.post(f"/control/{command}", json=body).raise_for_status()

    def disconnect_database(self) -> None:
        """Close this stack's connections and refuse new ones, as a restarting server does."""
        statement = "ALTER DATABASE {} ALLOW_CONNECTIONS false"
        execute_on_database(self._postgres, statement, self._database_name)
        self._postgres.execute(
            "SELECT pg_terminate_backend(pid) FROM pg_stat_activity"
            " WHERE datname = %s AND usename = current_user",
            [self._database_name],
        )

    def reconnect_database(self) -> None:
        statement = "ALTER DATABASE {} ALLOW_CONNECTIONS true"
        execute_on_database(self._postgres, statement, self._database_name)

    def has_stalled_transaction(self) -> bool:
        """Return whether a process holds its row locks while it waits for an HTTP reply."""
        cursor = self._postgres.execute(
            "SELECT 1 FROM pg_stat_activity WHERE datname = %s AND state = 'idle in transaction'"
            " AND state_change < now() - interval '2 seconds'",
            [self._database_name],
        )
        return cursor.fetchone() is not None

    def _create_service(self, name: str, command: list[str]) -> Service:
        return Service(command, self._environment, self._directory / f"{name}.log")

    def _create_python_service(self, name: str, module_arguments: list[str]) -> Service:
        return self._create_service(name, [sys.executable, "-m", *module_arguments])


def is_serving(client: httpx.Client, path: str) -> bool:
    try:
        return client.get(path).is_success
    except httpx.TransportError:
        return False
