"""A brute-force reference for the official rules. It shares no logic with tournament.rules."""

from functools import cache
from itertools import groupby, product
from typing import NamedTuple

MARGINS = (*range(-10, 11), -20, 20)
LOSER_GOAL_COUNTS = (0, 1, 12)
SCORELINES = [
    (goals + max(margin, 0), goals + max(-margin, 0))
    for margin in MARGINS
    for goals in LOSER_GOAL_COUNTS
]
CONDUCT_PENALTY = -99


class Ending(NamedTuple):
    """Scores by remaining match id, team ids in official order, and the third's record."""

    scores: dict
    order: list
    third_record: tuple


def tally_results(team_ids, results):
    """Return [points, goal difference, goals for] over the matches among `team_ids`."""
    totals = {team_id: [0, 0, 0] for team_id in team_ids}
    for home_id, away_id, home_goals, away_goals in results:
        if home_id in totals and away_id in totals:
            sides = (home_id, home_goals, away_goals), (away_id, away_goals, home_goals)
            for team_id, scored, conceded in sides:
                totals[team_id][0] += 3 if scored > conceded else scored == conceded
                totals[team_id][1] += scored - conceded
                totals[team_id][2] += scored
    return totals


def split_by_key(team_ids, key):
    return [list(tied) for _, tied in groupby(sorted(team_ids, key=key, reverse=True), key=key)]


def break_tie(team_ids, results, records):
    if len(team_ids) == 1:
        return team_ids
    subsets = split_by_key(team_ids, tally_results(team_ids, results).get)
    if len(subsets) == 1:
        return sorted(team_ids, key=records.get, reverse=True)
    return [team_id for subset in subsets for team_id in break_tie(subset, results, records)]


def finish_group(group, scores=(), penalised_ids=()):
    """Return the ending in which the remaining matches have `scores`."""
    scores = dict(scores)
    results = [(*match.team_ids, *scores.get(match.id, match.score)) for match in group.matches]
    totals = tally_results(group.team_ids, results)
    records = {
        team.id: (
            *totals[team.id],
            team.conduct_score + CONDUCT_PENALTY * (team.id in penalised_ids),
            -team.world_ranking,
        )
        for team in group.teams
    }
    subsets = split_by_key(group.team_ids, lambda team_id: totals[team_id][0])
    order = [team_id for subset in subsets for team_id in break_tie(subset, results, records)]
    return Ending(scores, order, records[order[2]])


@cache
def enumerate_endings(group):
    """Return the endings of a group with at most two matches left, with and without new cards."""
    match_ids = [match.id for match in group.remaining_matches]
    active_ids = {team_id for match in group.remaining_matches for team_id in match.team_ids}
    endings = []
    for scorelines in product(SCORELINES, repeat=len(match_ids)):
        scores = dict(zip(match_ids, scorelines, strict=True))
        ending = finish_group(group, scores)
        endings.append(ending)
        if ending.order[2] in active_ids:
            endings.append(finish_group(group, scores, {ending.order[2]}))
    return endings


@cache
def find_third_record_limits(group):
    records = [ending.third_record for ending in enumerate_endings(group)]
    return min(records), max(records)


def create_judge(tournament, team_id):
    """Return a function from an ending of the team's group to THROUGH, OUT or DEPENDS."""
    limits = [
        find_third_record_limits(group)
        for group in tournament.groups
        if team_id not in group.team_ids
    ]

    def judge_ending(ending):
        rank = ending.order.index(team_id) + 1
        if rank != 3:
            return "THROUGH" if rank < 3 else "OUT"
        if sum(worst > ending.third_record for worst, _ in limits) >= 8:
            return "OUT"
        return "THROUGH" if sum(best > ending.third_record for _, best in limits) < 8 else "DEPENDS"

    return judge_ending


def list_qualifiers(tournament):
    """Return the ids of the 32 teams that qualify from a completed group stage."""
    endings = [finish_group(group) for group in tournament.groups]
    endings.sort(key=lambda ending: ending.third_record, reverse=True)
    return {
        team_id
        for index, ending in enumerate(endings)
        for team_id in ending.order[: 3 if index < 8 else 2]
    }
