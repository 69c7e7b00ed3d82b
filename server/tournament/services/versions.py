from django.db import transaction
from django.utils import timezone

from tournament.models import TournamentState


def calculate_next_version(previous: int) -> int:
    """Return a value above `previous` for a tournament version or a match revision.

    It follows the clock, so that it also exceeds what phones cached before a database restore.
    """
    return max(previous + 1, int(timezone.now().timestamp() * 1000))


def lock_tournament_state() -> TournamentState:
    """Block other writers until the current transaction ends. Every writer calls this first."""
    state, _ = TournamentState.objects.select_for_update().get_or_create(
        id=TournamentState.SINGLETON_ID
    )
    return state


@transaction.atomic
def bump_tournament_version() -> None:
    state = lock_tournament_state()
    state.version = calculate_next_version(state.version)
    state.save(update_fields=["version"])
