from enum import IntEnum

from django.db import transaction

from live.changes import publish_change
from tournament.services.progress import recompute_progress
from tournament.services.versions import bump_tournament_version


class ChangeLevel(IntEnum):
    """How far a write reaches. Each level includes the ones below it."""

    NONE = 0
    # A public response changed.
    RESPONSE = 1
    # Phones must refetch the tournament.
    VERSION = 2
    # Standings, qualification or pairings can change.
    PROGRESS = 3


def propagate_change(level: ChangeLevel) -> None:
    """Call at the end of the writing transaction, with the tournament state locked."""
    if level >= ChangeLevel.PROGRESS:
        recompute_progress()
    if level >= ChangeLevel.VERSION:
        bump_tournament_version()
    if level >= ChangeLevel.RESPONSE:
        transaction.on_commit(publish_change)
