"""How one group can still end.

The scores of each remaining match are partitioned into ranges, with no upper limit on goals.
A scenario takes one range per match, so the scenarios together cover every possible ending.
"""

from collections.abc import Iterable
from dataclasses import dataclass, replace
from functools import lru_cache
from itertools import product
from math import inf

from tournament.rules.inputs import Group, GroupMatch
from tournament.rules.scores import (
    ANY_GOAL_COUNT,
    Bounds,
    ScoreRange,
    create_score_range,
    list_exact_scores,
)
from tournament.rules.slots import THIRD_RANK
from tournament.rules.tie_breaks import (
    Record,
    RecordRange,
    calculate_rank_ranges,
    calculate_record_range,
)

# Margins up to this one have a range each, and all greater ones share a range. The keys are
# counts of remaining matches. With more than four, no team has played twice.
MAX_EXACT_MARGIN = {0: 0, 1: 20, 2: 8, 3: 0, 4: 0}
MIN_RECORD = Record(-inf, 0, 0, 0, 0)
MAX_RECORD = Record(inf, 0, 0, 0, 0)


@dataclass(frozen=True)
class Finish:
    """A team's possible ranks. `third_records` bounds its record if third, and is None if never."""

    ranks: frozenset[int]
    third_records: RecordRange | None


@dataclass(frozen=True)
class Scenario:
    """One score range per remaining match, and the resulting finish by team id."""

    scores: tuple[ScoreRange, ...]
    finishes: dict[int, Finish]


@dataclass(frozen=True)
class GroupProspects:
    scenarios: list[Scenario]
    finishes: dict[int, Finish]

    @property
    def third_records(self) -> RecordRange:
        """Bounds on the record of whichever team finishes third."""
        return _merge_record_ranges(_list_third_records(self.finishes.values()))


def keep_finished_results(group: Group) -> Group:
    """Remove all that certainty must not depend on, so that it is also no part of a memo key."""
    return Group(
        group.name,
        tuple(replace(team, provider_rank=None) for team in group.teams),
        tuple(
            match if match.is_finished else replace(match, score=None) for match in group.matches
        ),
    )


def create_unconstrained_prospects(group: Group) -> GroupProspects:
    finish = Finish(frozenset(range(1, len(group.teams) + 1)), RecordRange(MIN_RECORD, MAX_RECORD))
    return GroupProspects([], dict.fromkeys(group.team_ids, finish))


@lru_cache(maxsize=48)
def calculate_prospects(group: Group) -> GroupProspects:
    """`group` comes from `keep_finished_results`."""
    max_exact_margin = MAX_EXACT_MARGIN.get(len(group.remaining_matches))
    if max_exact_margin is None:
        return create_unconstrained_prospects(group)
    results = list_exact_scores(group.matches)
    partitions = [_partition_scores(match, max_exact_margin) for match in group.remaining_matches]
    scenarios = [
        Scenario(scores, _calculate_finishes(group, [*results, *scores]))
        for scores in product(*partitions)
    ]
    finishes = {
        team_id: _merge_finishes([scenario.finishes[team_id] for scenario in scenarios])
        for team_id in group.team_ids
    }
    return GroupProspects(scenarios, finishes)


def _partition_scores(match: GroupMatch, max_exact_margin: int) -> list[ScoreRange]:
    margins = [
        Bounds(-inf, -max_exact_margin - 1),
        *(Bounds(margin, margin) for margin in range(-max_exact_margin, max_exact_margin + 1)),
        Bounds(max_exact_margin + 1, inf),
    ]
    return [create_score_range(match, margin, ANY_GOAL_COUNT) for margin in margins]


def _calculate_finishes(group: Group, scores: list[ScoreRange]) -> dict[int, Finish]:
    ranks = calculate_rank_ranges(group.teams, scores)
    return {
        team.id: Finish(
            frozenset(ranks[team.id]),
            calculate_record_range(team, scores) if THIRD_RANK in ranks[team.id] else None,
        )
        for team in group.teams
    }


def _merge_finishes(finishes: list[Finish]) -> Finish:
    records = _list_third_records(finishes)
    return Finish(
        frozenset(rank for finish in finishes for rank in finish.ranks),
        _merge_record_ranges(records) if records else None,
    )


def _list_third_records(finishes: Iterable[Finish]) -> list[RecordRange]:
    return [finish.third_records for finish in finishes if finish.third_records]


def _merge_record_ranges(ranges: list[RecordRange]) -> RecordRange:
    return RecordRange(min(worst for worst, _ in ranges), max(best for _, best in ranges))
