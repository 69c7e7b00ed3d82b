"""Group tables and the third-place ranking as they stand, live scores included."""

from collections.abc import Mapping
from dataclasses import dataclass

from tournament.rules.inputs import Group, GroupTeam
from tournament.rules.scores import ScoreRange, list_exact_scores
from tournament.rules.slots import THIRD_RANK
from tournament.rules.tie_breaks import Record, calculate_rank_ranges, calculate_record_range

QUALIFYING_THIRD_COUNT = 8


@dataclass(frozen=True)
class TableRow:
    team_id: int
    rank: int
    official_rank: int
    won: int
    drawn: int
    lost: int
    record: Record
    is_live: bool

    @property
    def played(self) -> int:
        return self.won + self.drawn + self.lost


def calculate_table(group: Group, confirmed_ranks: Mapping[int, int]) -> list[TableRow]:
    """Return the rows in official order. A team in `confirmed_ranks` takes that official rank.

    `TableRow.rank` is the display order: points, goal difference, goals for, provider's rank.
    """
    scores = list_exact_scores(group.matches)
    teams = _sort_officially(group, scores, confirmed_ranks)
    records = {team.id: calculate_record_range(team, scores).best for team in teams}

    def get_display_key(team: GroupTeam) -> tuple[float, ...]:
        record = records[team.id]
        provider_rank = team.provider_rank or teams.index(team) + 1
        return -record.points, -record.goal_difference, -record.goals_for, provider_rank

    display_order = sorted(teams, key=get_display_key)
    live_matches = [match for match in group.remaining_matches if match.score]
    return [
        TableRow(
            team_id=team.id,
            rank=display_order.index(team) + 1,
            official_rank=official_rank,
            won=sum(not score.is_draw and score.winner_id == team.id for score in scores),
            drawn=sum(score.is_draw and score.has_team(team.id) for score in scores),
            lost=sum(not score.is_draw and score.loser_id == team.id for score in scores),
            record=records[team.id],
            is_live=any(team.id in match.team_ids for match in live_matches),
        )
        for official_rank, team in enumerate(teams, start=1)
    ]


def rank_third_placed_teams(
    tables: Mapping[str, list[TableRow]], confirmed_ranks: Mapping[int, int]
) -> dict[str, int]:
    """Return the rank of each group's third-placed team. A confirmed one ranks in the top eight."""
    thirds = {group: rows[THIRD_RANK - 1] for group, rows in tables.items()}
    groups = sorted(thirds, key=lambda group: thirds[group].record, reverse=True)
    confirmed_first = sorted(groups, key=lambda group: thirds[group].team_id not in confirmed_ranks)
    groups.sort(key=lambda group: group not in confirmed_first[:QUALIFYING_THIRD_COUNT])
    return {group: rank for rank, group in enumerate(groups, start=1)}


def _sort_officially(
    group: Group, scores: list[ScoreRange], confirmed_ranks: Mapping[int, int]
) -> list[GroupTeam]:
    rank_ranges = calculate_rank_ranges(group.teams, scores)
    teams = sorted(group.teams, key=lambda team: rank_ranges[team.id].start)
    confirmed_teams = [team for team in teams if team.id in confirmed_ranks]
    order = [team for team in teams if team.id not in confirmed_ranks]
    for team in sorted(confirmed_teams, key=lambda team: confirmed_ranks[team.id]):
        order.insert(confirmed_ranks[team.id] - 1, team)
    return order
