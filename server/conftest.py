import pytest
from django.core.cache import cache
from django.core.management import call_command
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
def loaded_tournament(db):
    """The 48 teams, 104 fixtures and 1,248 players, with no result."""
    call_command("load_tournament", verbosity=0)
