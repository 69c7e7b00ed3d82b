"""The official order, as a comparison that also accepts scores known only within bounds.

On exact scores each answer is exact. On score ranges it covers every score in them, and can
also include an order that no single score gives.
"""

from collections.abc import Iterator
from itertools import permutations, product
from math import inf
from typing import NamedTuple

from tournament.rules.inputs import GroupTeam
from tournament.rules.scores import (
    ANY_GOAL_COUNT,
    ScoreRange,
    calculate_max_goal_difference_lead,
    calculate_max_goal_lead,
    count_points,
)

LEVEL = (0, 0, 0)


class Record(NamedTuple):
    """The criteria that order third-placed teams. A greater record ranks higher."""

    points: float
    goal_difference: float
    goals_for: float
    conduct_score: float
    negated_world_ranking: float


class RecordRange(NamedTuple):
    worst: Record
    best: Record


def calculate_record_range(team: GroupTeam, scores: list[ScoreRange]) -> RecordRange:
    points = count_points(scores, team.id)
    return RecordRange(
        worst=Record(
            points,
            -calculate_max_goal_difference_lead(scores, None, team.id),
            -calculate_max_goal_lead(scores, None, team.id),
            _get_min_conduct_score(team, scores),
            -team.world_ranking,
        ),
        best=Record(
            points,
            calculate_max_goal_difference_lead(scores, team.id, None),
            calculate_max_goal_lead(scores, team.id, None),
            team.conduct_score,
            -team.world_ranking,
        ),
    )


def calculate_rank_ranges(
    teams: tuple[GroupTeam, ...], scores: list[ScoreRange]
) -> dict[int, range]:
    """Return the official ranks that each team can have, by team id."""
    points = {team.id: count_points(scores, team.id) for team in teams}
    best_ranks = dict.fromkeys(points, 1)
    worst_ranks = dict.fromkeys(points, 1)
    for team, rival in permutations(teams, 2):
        if points[team.id] == points[rival.id]:
            tied_ids = {team_id for team_id in points if points[team_id] == points[team.id]}
            can_rank_higher = _can_win_tie(team, rival, tied_ids, scores)
        else:
            can_rank_higher = points[team.id] > points[rival.id]
        if can_rank_higher:
            worst_ranks[rival.id] += 1
        else:
            best_ranks[team.id] += 1
    return {team_id: range(best_ranks[team_id], worst_ranks[team_id] + 1) for team_id in points}


def _can_win_tie(
    team: GroupTeam, rival: GroupTeam, tied_ids: set[int], scores: list[ScoreRange]
) -> bool:
    mutual_scores = [
        score for score in scores if score.winner_id in tied_ids and score.loser_id in tied_ids
    ]
    lead = _calculate_max_head_to_head_lead(mutual_scores, team.id, rival.id)
    if lead != LEVEL:
        return lead > LEVEL
    # Head-to-head applies again to a smaller set of teams that is still level.
    return any(
        _can_lead_overall(team, rival, scores)
        if level_ids == tied_ids
        else _can_win_tie(team, rival, level_ids, scores)
        for level_ids in _generate_level_sets(team.id, rival.id, tied_ids, mutual_scores)
    )


def _calculate_max_head_to_head_lead(
    mutual_scores: list[ScoreRange], team_id: int, rival_id: int
) -> tuple[float, float, float]:
    return (
        count_points(mutual_scores, team_id) - count_points(mutual_scores, rival_id),
        calculate_max_goal_difference_lead(mutual_scores, team_id, rival_id),
        calculate_max_goal_lead(mutual_scores, team_id, rival_id),
    )


def _generate_level_sets(
    team_id: int, rival_id: int, tied_ids: set[int], mutual_scores: list[ScoreRange]
) -> Iterator[set[int]]:
    """Yield each set of teams that head-to-head can leave level with `team_id` and `rival_id`."""
    memberships = []
    for other_id in tied_ids - {team_id, rival_id}:
        leads = (
            _calculate_max_head_to_head_lead(mutual_scores, team_id, other_id),
            _calculate_max_head_to_head_lead(mutual_scores, other_id, team_id),
        )
        options: list[set[int]] = []
        if min(leads) >= LEVEL:
            options.append({other_id})
        if max(leads) > LEVEL:
            options.append(set())
        memberships.append(options)
    for members in product(*memberships):
        yield {team_id, rival_id}.union(*members)


def _can_lead_overall(team: GroupTeam, rival: GroupTeam, scores: list[ScoreRange]) -> bool:
    lead = (
        calculate_max_goal_difference_lead(scores, team.id, rival.id),
        calculate_max_goal_lead(scores, team.id, rival.id),
        team.conduct_score - _get_min_conduct_score(rival, scores),
        rival.world_ranking - team.world_ranking,
    )
    return lead > (0, 0, 0, 0)


def _get_min_conduct_score(team: GroupTeam, scores: list[ScoreRange]) -> float:
    """A team with a match left can receive any number of further cards."""
    has_match_left = any(
        score.loser_goals == ANY_GOAL_COUNT and score.has_team(team.id) for score in scores
    )
    return -inf if has_match_left else team.conduct_score
