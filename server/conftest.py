import socket

import pytest
from django.apps import apps
from django.core.cache import cache
from django.core.management import call_command
from django.db import connection
from hypothesis import settings as hypothesis_settings
from rest_framework.test import APIClient

hypothesis_settings.register_profile("seeded", derandomize=True, deadline=None, database=None)
hypothesis_settings.load_profile("seeded")


@pytest.fixture(autouse=True)
def isolate_storage(settings, tmp_path):
    settings.MEDIA_ROOT = str(tmp_path / "media")
    cache.clear()


@pytest.fixture
def api_client():
    return APIClient()


@pytest.fixture
def unreachable_redis_url():
    with socket.socket() as closed_port:
        closed_port.bind(("127.0.0.1", 0))
        yield f"redis://127.0.0.1:{closed_port.getsockname()[1]}"


@pytest.fixture(scope="session")
def tournament_dumps():
    """The COPY data of each table that load_tournament fills, once a test has run the command."""
    return {}


@pytest.fixture
def loaded_tournament(db, tournament_dumps):
    """The 48 teams, 104 fixtures and 1,248 players, with no result."""
    with connection.cursor() as cursor:
        if tournament_dumps:
            for table, dump in tournament_dumps.items():
                with cursor.copy(f"COPY {table} FROM STDIN") as copy:
                    copy.write(dump)
            return
        call_command("load_tournament", verbosity=0)
        for model in apps.get_app_config("tournament").get_models():
            with cursor.copy(f"COPY {model._meta.db_table} TO STDOUT") as copy:
                tournament_dumps[model._meta.db_table] = b"".join(copy)
