"""Who is certainly through to the round of 32, or certainly out, from finished results only."""

from collections.abc import Mapping
from dataclasses import dataclass
from functools import lru_cache

from tournament.rules.inputs import Group, Tournament
from tournament.rules.journey_types import Verdict
from tournament.rules.prospects import (
    MAX_RECORD,
    Finish,
    GroupProspects,
    calculate_prospects,
    create_unconstrained_prospects,
    keep_finished_results,
)
from tournament.rules.slots import THIRD_RANK, Allocation, find_confirmed_ranks, load_allocations
from tournament.rules.tables import QUALIFYING_THIRD_COUNT, calculate_table
from tournament.rules.tie_breaks import Record, RecordRange

QUALIFYING_TEAM_COUNT = 32


@dataclass(frozen=True)
class ThirdPlaceField:
    """Bounds on the record of each group's third-placed team.

    No match involves two groups, so all groups can reach their best or worst bound together.
    """

    records_by_group: dict[str, RecordRange]

    def compare_record(self, group: str, record: Record) -> tuple[list[str], list[str]]:
        """Return the other groups whose third must end above `record`, and those that might."""
        rivals = {name: bounds for name, bounds in self.records_by_group.items() if name != group}
        return (
            [name for name, (worst, _) in rivals.items() if worst > record],
            [name for name, (worst, best) in rivals.items() if worst <= record < best],
        )

    def judge_record(self, group: str, record: Record) -> Verdict:
        above_groups, open_groups = self.compare_record(group, record)
        if len(above_groups) >= QUALIFYING_THIRD_COUNT:
            return Verdict.OUT
        if len(above_groups) + len(open_groups) < QUALIFYING_THIRD_COUNT:
            return Verdict.THROUGH
        return Verdict.DEPENDS

    def judge_finish(self, group: str, finish: Finish) -> frozenset[Verdict]:
        """Return the verdicts that `finish` allows. DEPENDS means third, awaiting other groups."""
        verdicts = {self.judge_record(group, record) for record in finish.third_records or ()}
        if min(finish.ranks) < THIRD_RANK:
            verdicts.add(Verdict.THROUGH)
        if max(finish.ranks) > THIRD_RANK:
            verdicts.add(Verdict.OUT)
        return frozenset(verdicts)


@dataclass(frozen=True)
class Certainty:
    """`allocations` holds the rows of the third-place table that are still possible."""

    prospects: dict[str, GroupProspects]
    third_place_field: ThirdPlaceField
    verdicts: dict[int, Verdict]
    allocations: list[Allocation]

    def find_team_at_rank(self, group: str, rank: int) -> int | None:
        finishes = self.prospects[group].finishes
        return next((id_ for id_, finish in finishes.items() if finish.ranks == {rank}), None)


def combine_verdicts(verdicts: frozenset[Verdict]) -> Verdict:
    return next(iter(verdicts)) if len(verdicts) == 1 else Verdict.DEPENDS


def determine_certainty(tournament: Tournament) -> Certainty:
    """Memoised on the finished results and the confirmed pairings, so a live goal costs nothing."""
    return calculate_certainty(
        tuple(map(keep_finished_results, tournament.groups)),
        frozenset(find_confirmed_ranks(tournament).items()),
    )


@lru_cache(maxsize=4)
def calculate_certainty(
    groups: tuple[Group, ...], confirmed_rank_items: frozenset[tuple[int, int]]
) -> Certainty:
    confirmed_ranks = dict(confirmed_rank_items)
    prospects = {group.name: _reconcile_prospects(group, confirmed_ranks) for group in groups}
    # A confirmed third-placed team has taken one of the eight places, whatever its record.
    field = ThirdPlaceField(
        {
            group.name: RecordRange(MAX_RECORD, MAX_RECORD)
            if THIRD_RANK in map(confirmed_ranks.get, group.team_ids)
            else prospects[group.name].third_records
            for group in groups
        }
    )
    verdicts = {}
    for group in groups:
        for team_id, finish in prospects[group.name].finishes.items():
            if team_id in confirmed_ranks:
                verdicts[team_id] = Verdict.THROUGH
            elif len(confirmed_ranks) == QUALIFYING_TEAM_COUNT:
                verdicts[team_id] = Verdict.OUT
            else:
                verdicts[team_id] = combine_verdicts(field.judge_finish(group.name, finish))
    return Certainty(prospects, field, verdicts, _list_possible_allocations(field))


def _reconcile_prospects(group: Group, confirmed_ranks: Mapping[int, int]) -> GroupProspects:
    """Return the group's prospects, corrected where a confirmed rank contradicts its results."""
    prospects = calculate_prospects(group)
    if all(
        confirmed_ranks[team_id] in finish.ranks
        for team_id, finish in prospects.finishes.items()
        if team_id in confirmed_ranks
    ):
        return prospects
    if group.remaining_matches:
        return create_unconstrained_prospects(group)
    finishes = {
        row.team_id: Finish(
            frozenset({row.official_rank}),
            RecordRange(row.record, row.record) if row.official_rank == THIRD_RANK else None,
        )
        for row in calculate_table(group, confirmed_ranks)
    }
    return GroupProspects([], finishes)


def _list_possible_allocations(field: ThirdPlaceField) -> list[Allocation]:
    """A row is possible if each of its groups' thirds can end above each of the others."""
    records = field.records_by_group
    return [
        allocation
        for allocation in load_allocations()
        if min(records[group].best for group in allocation.groups)
        >= max(records[group].worst for group in records.keys() - allocation.groups)
    ]
