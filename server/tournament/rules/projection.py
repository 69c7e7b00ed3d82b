"""The round of 32 as the tables stand, live scores included."""

from collections.abc import Sequence

from tournament.rules.inputs import KnockoutMatch
from tournament.rules.progress import Progress
from tournament.rules.slots import Allocation, parse_group_slot


def select_allocation(progress: Progress, allocations: Sequence[Allocation]) -> Allocation:
    """Return the row of `allocations` whose third-placed teams currently rank highest."""
    ranks = progress.third_place_ranks
    return min(allocations, key=lambda row: sorted(ranks[group] for group in row.groups))


def project_pairings(progress: Progress) -> dict[int, tuple[int, int]]:
    """Return (home, away) team ids by match id. Empty before and after the group stage."""
    groups = progress.tournament.groups
    has_started = any(group.has_started for group in groups)
    if not has_started or not any(group.remaining_matches for group in groups):
        return {}
    allocation = select_allocation(progress, progress.certainty.allocations)
    return {
        match.id: (
            _project_team(progress, allocation, match, 0),
            _project_team(progress, allocation, match, 1),
        )
        for match in progress.tournament.first_round_matches
    }


def _project_team(
    progress: Progress, allocation: Allocation, match: KnockoutMatch, side_index: int
) -> int:
    rank, _ = parse_group_slot(match.slots[side_index])
    table = progress.tables[allocation.get_slot_group(match, side_index)]
    return progress.bracket[match.id].team_ids[side_index] or table[rank - 1].team_id
