from collections.abc import Iterator
from contextlib import contextmanager

from django.db import connection, transaction

from tournament.models import TournamentState


@contextmanager
def read_snapshot() -> Iterator[None]:
    """Make every query in the block see the same committed state, without blocking writers."""
    # PostgreSQL accepts an isolation level only before the first query of a transaction.
    is_outermost = not connection.in_atomic_block
    with transaction.atomic(savepoint=False):
        if is_outermost:
            with connection.cursor() as cursor:
                cursor.execute("SET TRANSACTION ISOLATION LEVEL REPEATABLE READ, READ ONLY")
        yield


def get_tournament_state() -> TournamentState:
    return TournamentState.objects.first() or TournamentState()
