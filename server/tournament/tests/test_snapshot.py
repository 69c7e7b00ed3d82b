from concurrent.futures import ThreadPoolExecutor

import pytest
from django.db import connection

from tournament.selectors.snapshot import get_tournament_state, read_snapshot
from tournament.services.versions import bump_tournament_version


def bump_version_and_disconnect():
    bump_tournament_version()
    connection.close()


@pytest.mark.django_db(transaction=True)
def test_snapshot_does_not_see_a_concurrent_commit():
    with read_snapshot():
        version_before = get_tournament_state().version
        with ThreadPoolExecutor() as executor:
            executor.submit(bump_version_and_disconnect).result()
        version_inside = get_tournament_state().version

    assert version_before == version_inside < get_tournament_state().version
