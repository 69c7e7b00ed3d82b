"""Everything that follows from the results: the entry point of the rules."""

from dataclasses import dataclass

from tournament.rules.bracket import Pairing, resolve_bracket
from tournament.rules.inputs import THIRD_PLACE_MATCH, Tournament
from tournament.rules.journey_types import Verdict
from tournament.rules.qualification import Certainty, determine_certainty
from tournament.rules.slots import find_confirmed_ranks
from tournament.rules.tables import TableRow, calculate_table, rank_third_placed_teams


@dataclass(frozen=True)
class Progress:
    """`tables` and `third_place_ranks` are keyed by group, and `bracket` by match id."""

    tournament: Tournament
    tables: dict[str, list[TableRow]]
    third_place_ranks: dict[str, int]
    certainty: Certainty
    bracket: dict[int, Pairing]

    def is_eliminated(self, team_id: int) -> bool:
        """True after a group exit or any knockout defeat, a semi-final or the final included."""
        pairings = [pairing for pairing in self.bracket.values() if team_id in pairing.team_ids]
        if not pairings:
            return self.certainty.verdicts[team_id] is Verdict.OUT
        return pairings[-1].loser_id == team_id or pairings[-1].match.stage == THIRD_PLACE_MATCH


def calculate_progress(tournament: Tournament) -> Progress:
    confirmed_ranks = find_confirmed_ranks(tournament)
    tables = {group.name: calculate_table(group, confirmed_ranks) for group in tournament.groups}
    certainty = determine_certainty(tournament)
    return Progress(
        tournament,
        tables,
        rank_third_placed_teams(tables, confirmed_ranks),
        certainty,
        resolve_bracket(tournament, certainty),
    )
