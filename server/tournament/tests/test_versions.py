from datetime import UTC, datetime

import pytest
import time_machine

from tournament.services.versions import calculate_next_version

NOW = datetime(2026, 6, 11, 19, tzinfo=UTC)
NOW_MS = int(NOW.timestamp() * 1000)


@pytest.mark.parametrize(
    ("previous", "expected"),
    [(0, NOW_MS), (NOW_MS, NOW_MS + 1), (NOW_MS + 5000, NOW_MS + 5001)],
    ids=["database reset", "same millisecond", "clock set back"],
)
def test_next_version_exceeds_every_earlier_one(previous, expected):
    with time_machine.travel(NOW, tick=False):
        assert calculate_next_version(previous) == expected
