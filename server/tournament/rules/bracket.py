"""The knockout pairings that are certain, and who won and lost each of them."""

from dataclasses import dataclass

from tournament.rules.inputs import ROUND_OF_32, KnockoutMatch, Tournament
from tournament.rules.qualification import Certainty
from tournament.rules.slots import (
    THIRD_RANK,
    find_next_match,
    parse_feeder_slot,
    parse_group_slot,
)

TeamIds = tuple[int | None, int | None]


@dataclass(frozen=True)
class Pairing:
    """A knockout match with its effective (home, away) teams."""

    match: KnockoutMatch
    team_ids: TeamIds
    winner_id: int | None
    loser_id: int | None


def resolve_bracket(tournament: Tournament, certainty: Certainty) -> dict[int, Pairing]:
    """Return the pairings by match id. A confirmed team overrides a computed one."""
    confirmed_entries = {
        (match.stage, team_id)
        for match in tournament.knockout_matches
        for team_id in match.confirmed_team_ids
    }
    bracket: dict[int, Pairing] = {}

    def resolve_side(match: KnockoutMatch, side_index: int) -> int | None:
        if confirmed_id := match.confirmed_team_ids[side_index]:
            return confirmed_id
        if match.stage == ROUND_OF_32:
            team_id = _resolve_group_slot(match, side_index, certainty)
        else:
            is_winner, feeder_id = parse_feeder_slot(match.slots[side_index])
            team_id = bracket[feeder_id].winner_id if is_winner else bracket[feeder_id].loser_id
        # A team that the source placed elsewhere in this round cannot also play here.
        return None if (match.stage, team_id) in confirmed_entries else team_id

    for match in tournament.knockout_matches:
        home_id, away_id = resolve_side(match, 0), resolve_side(match, 1)
        # A source that lists one team in both feeder matches must not pair it with itself.
        team_ids = home_id, None if away_id == home_id else away_id
        bracket[match.id] = Pairing(match, team_ids, *_decide_match(tournament, match, team_ids))
    return bracket


def list_possible_groups(match: KnockoutMatch, side_index: int, certainty: Certainty) -> list[str]:
    """Return the groups that can still fill one side of a round of 32 match."""
    rank, groups = parse_group_slot(match.slots[side_index])
    if rank != THIRD_RANK:
        return [groups]
    winner_slot = match.slots[1 - side_index]
    return sorted({row.group_by_winner_slot[winner_slot] for row in certainty.allocations})


def _resolve_group_slot(match: KnockoutMatch, side_index: int, certainty: Certainty) -> int | None:
    rank, _ = parse_group_slot(match.slots[side_index])
    groups = list_possible_groups(match, side_index, certainty)
    return certainty.find_team_at_rank(groups[0], rank) if len(groups) == 1 else None


def _decide_match(tournament: Tournament, match: KnockoutMatch, team_ids: TeamIds) -> TeamIds:
    """Return (winner id, loser id). A confirmed pairing in the next round overrides the result."""
    if None in team_ids or match.winner_team_id not in team_ids:
        return None, None
    winner_id, loser_id = team_ids if match.winner_team_id == team_ids[0] else team_ids[::-1]
    for is_winner, unexpected_id in ((True, loser_id), (False, winner_id)):
        entry = find_next_match(tournament, match.id, is_winner=is_winner)
        if entry and set(entry[0].confirmed_team_ids) & set(team_ids) == {unexpected_id}:
            return loser_id, winner_id
    return winner_id, loser_id
