import os
import re
import runpy
import secrets
import subprocess
import sys
from unittest.mock import Mock

import pytest
from django.conf import settings
from django.core.management import call_command
from kombu.exceptions import OperationalError

from alerts.tasks import send_alerts
from config.celery import app as celery_app


def read_example_environment():
    text = (settings.BASE_DIR / ".env.example").read_text()
    return dict(re.findall(r'^(\w+)="?(.*?)"?$', text, re.MULTILINE))


def run_python(arguments, **environment):
    return subprocess.run(
        [sys.executable, *arguments],
        cwd=settings.BASE_DIR,
        env={"PATH": os.environ["PATH"], **read_example_environment(), **environment},
        capture_output=True,
        text=True,
    )


def test_example_environment_passes_the_deployment_checks():
    process = run_python(
        ["manage.py", "check", "--deploy", "--fail-level=WARNING"],
        SECRET_KEY=secrets.token_urlsafe(50),
    )

    assert process.returncode == 0, process.stderr


def test_server_refuses_to_start_with_an_empty_secret_key():
    process = run_python(["-c", "import config.asgi"])

    assert "Set the SECRET_KEY environment variable" in process.stderr


@pytest.mark.parametrize(
    ("allowed_hosts", "is_redirected"),
    [("", False), ("127.0.0.1,localhost", False), ("localhost,api.example.com", True), ("*", True)],
)
def test_https_is_required_by_default_unless_every_host_is_loopback(
    monkeypatch, allowed_hosts, is_redirected
):
    monkeypatch.delenv("SECURE_SSL_REDIRECT")
    monkeypatch.setenv("ALLOWED_HOSTS", allowed_hosts)

    values = runpy.run_path(settings.BASE_DIR / "config" / "settings.py")

    assert values["SECURE_SSL_REDIRECT"] == is_redirected


def test_example_environment_lists_every_variable_that_settings_read():
    source = (settings.BASE_DIR / "config" / "settings.py").read_text()

    names = set(re.findall(r'(?:env\.\w+|os\.environ\.get)\(\s*"(\w+)"', source))

    assert names == set(read_example_environment())


def test_task_publication_fails_without_a_retry_when_redis_is_down(unreachable_redis_url):
    connection = celery_app.connection_for_write(unreachable_redis_url)
    establish_connection = Mock(wraps=connection.transport.establish_connection)
    connection.transport.establish_connection = establish_connection

    with pytest.raises(OperationalError):
        send_alerts.apply_async(connection=connection, retry=False)

    assert establish_connection.call_count == 1


def test_every_scheduled_task_exists():
    celery_app.loader.import_default_modules()

    assert set(settings.CELERY_BEAT_SCHEDULE) <= set(celery_app.tasks)


@pytest.mark.django_db
def test_migrations_match_the_models():
    call_command("makemigrations", check=True, dry_run=True)
