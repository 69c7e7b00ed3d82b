from dataclasses import dataclass
from datetime import datetime

from tournament.models import IN_PROGRESS_STATUSES, Match
from tournament.selectors.matches import select_matches
from tournament.selectors.snapshot import get_tournament_state, read_snapshot


@dataclass(frozen=True)
class Live:
    version: int
    source_stale_since: datetime | None
    matches: list[Match]


@read_snapshot()
def get_live() -> Live:
    state = get_tournament_state()
    return Live(
        version=state.version,
        source_stale_since=state.source_stale_since,
        matches=list(select_matches().filter(status__in=IN_PROGRESS_STATUSES)),
    )
