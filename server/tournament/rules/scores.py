"""Scores that are known exactly or only within bounds, and the totals that follow from them.

A `calculate_max_*_lead` function bounds one team's total minus another's. Bounding the
difference, and not each total, keeps it exact for goals that both share, as in a mutual draw.
With None for one team, it bounds the other team's total, or the negation of that total.
"""

from collections.abc import Iterable
from math import inf
from typing import NamedTuple

from tournament.rules.inputs import GroupMatch

WIN_POINTS = 3
DRAW_POINTS = 1


class Bounds(NamedTuple):
    low: float
    high: float

    def maximise(self, weight: int) -> float:
        """Return the maximum of `weight` times a value within the bounds."""
        if weight == 0:
            return 0
        return weight * (self.high if weight > 0 else self.low)


ANY_GOAL_COUNT = Bounds(0, inf)


class ScoreRange(NamedTuple):
    """A set of scores with one outcome. In a draw, `winner_id` is the home team."""

    winner_id: int
    loser_id: int
    margin: Bounds
    loser_goals: Bounds

    @property
    def is_draw(self) -> bool:
        return self.margin.high == 0

    def has_team(self, team_id: int | None) -> bool:
        return team_id == self.winner_id or team_id == self.loser_id


def create_score_range(match: GroupMatch, home_margin: Bounds, loser_goals: Bounds) -> ScoreRange:
    """`home_margin` is home goals minus away goals. Its bounds must have the same sign."""
    if home_margin.low >= 0:
        return ScoreRange(match.home_team_id, match.away_team_id, home_margin, loser_goals)
    away_margin = Bounds(-home_margin.high, -home_margin.low)
    return ScoreRange(match.away_team_id, match.home_team_id, away_margin, loser_goals)


def list_exact_scores(matches: Iterable[GroupMatch]) -> list[ScoreRange]:
    """Return the score of each match that has one."""
    scores = []
    for match in matches:
        if match.score:
            margin, goals = match.score[0] - match.score[1], min(match.score)
            scores.append(create_score_range(match, Bounds(margin, margin), Bounds(goals, goals)))
    return scores


def count_points(scores: list[ScoreRange], team_id: int) -> int:
    points = 0
    for score in scores:
        if score.is_draw:
            points += DRAW_POINTS * score.has_team(team_id)
        elif score.winner_id == team_id:
            points += WIN_POINTS
    return points


def calculate_max_goal_difference_lead(
    scores: list[ScoreRange], team_id: int | None, rival_id: int | None
) -> float:
    lead: float = 0
    for winner_id, loser_id, margin, _ in scores:
        team_sign = (team_id == winner_id) - (team_id == loser_id)
        rival_sign = (rival_id == winner_id) - (rival_id == loser_id)
        lead += margin.maximise(team_sign - rival_sign)
    return lead


def calculate_max_goal_lead(
    scores: list[ScoreRange], team_id: int | None, rival_id: int | None
) -> float:
    lead: float = 0
    for score in scores:
        lead += score.loser_goals.maximise(score.has_team(team_id) - score.has_team(rival_id))
        lead += score.margin.maximise((team_id == score.winner_id) - (rival_id == score.winner_id))
    return lead
