"""Knockout slots: "1A", "2B", "3ABCDF" (a third-placed team of those groups), "W73", "L101"."""

import json
from dataclasses import dataclass
from functools import cache
from pathlib import Path

from tournament.rules.inputs import KnockoutMatch, Tournament

THIRD_RANK = 3
ALLOCATION_PATH = Path(__file__).parent.parent / "seed" / "third-place-allocation.json"


@dataclass(frozen=True)
class Allocation:
    """The opponents of the group winners, for one set of eight qualified third-placed teams."""

    groups: frozenset[str]
    group_by_winner_slot: dict[str, str]

    def get_slot_group(self, match: KnockoutMatch, side_index: int) -> str:
        """Return the group that fills one side of a round of 32 match."""
        rank, groups = parse_group_slot(match.slots[side_index])
        if rank == THIRD_RANK:
            return self.group_by_winner_slot[match.slots[1 - side_index]]
        return groups


@cache
def load_allocations() -> tuple[Allocation, ...]:
    """Return the 495 rows of the regulations' table."""
    return tuple(
        Allocation(
            frozenset(row["qualifiedGroups"]),
            {slot: third[1] for slot, third in row["opponentByWinnerSlot"].items()},
        )
        for row in json.loads(ALLOCATION_PATH.read_text(encoding="utf-8"))
    )


def parse_group_slot(slot: str) -> tuple[int, str]:
    """Return the rank and the group letters of a round of 32 slot."""
    return int(slot[0]), slot[1:]


def parse_feeder_slot(slot: str) -> tuple[bool, int]:
    """Return whether a later round's slot takes the winner, and the id of its feeder match."""
    return slot[0] == "W", int(slot[1:])


def find_next_match(
    tournament: Tournament, match_id: int, *, is_winner: bool
) -> tuple[KnockoutMatch, int] | None:
    """Return the match and the side index to which the winner or loser of `match_id` goes."""
    slot = f"{'W' if is_winner else 'L'}{match_id}"
    for match in tournament.knockout_matches:
        if slot in match.slots:
            return match, match.slots.index(slot)
    return None


def find_confirmed_ranks(tournament: Tournament) -> dict[int, int]:
    """Return the group rank, by team id, that each confirmed round of 32 pairing implies."""
    ranks = {}
    for match in tournament.first_round_matches:
        for team_id in filter(None, match.confirmed_team_ids):
            # The group identifies the slot, because a source can swap home and away.
            for rank, groups in map(parse_group_slot, match.slots):
                if tournament.get_group(team_id).name in groups:
                    ranks[team_id] = rank
    return ranks
