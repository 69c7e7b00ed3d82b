"""The matches on a team's route: those it has, and those it could have."""

from dataclasses import replace

from tournament.rules.forecast import get_outcome
from tournament.rules.inputs import GROUP_STAGE, Group, GroupMatch, KnockoutMatch
from tournament.rules.journey_types import (
    JourneyStep,
    Outcome,
    ProjectedRoute,
    Side,
    StepState,
    Verdict,
)
from tournament.rules.placeholders import format_placeholder
from tournament.rules.progress import Progress
from tournament.rules.projection import project_pairings, select_allocation
from tournament.rules.scores import list_exact_scores
from tournament.rules.slots import (
    THIRD_RANK,
    Allocation,
    find_next_match,
    load_allocations,
    parse_group_slot,
)

SIDES = (Side.HOME, Side.AWAY)


class StepBuilder:
    def __init__(self, progress: Progress, team_id: int) -> None:
        self.progress = progress
        self.team_id = team_id
        self.group: Group = progress.tournament.get_group(team_id)
        self.projections = project_pairings(progress)

    def build_steps(self) -> list[JourneyStep]:
        steps = [
            self._build_group_step(match)
            for match in self.group.matches
            if self.team_id in match.team_ids
        ]
        for pairing in self.progress.bracket.values():
            if self.team_id in pairing.team_ids:
                side_index = pairing.team_ids.index(self.team_id)
                steps.append(self._build_knockout_step(pairing.match, side_index))
        if steps[-1].outcome is not Outcome.LOSS:
            steps += self._build_later_steps(steps[-1].match_id)
        next_step = next((step for step in steps if step.outcome is None), None)
        return [
            replace(step, state=StepState.NEXT) if step is next_step else step for step in steps
        ]

    def build_projected_route(self, rank: int, current_rank: int | None) -> ProjectedRoute:
        allocations = self._filter_allocations(self.progress.certainty.allocations, rank)
        # A third place that cannot qualify still shows the route that it would have had.
        shown_allocations = allocations or self._filter_allocations(list(load_allocations()), rank)
        entry = self._find_entry(select_allocation(self.progress, shown_allocations), rank)
        return ProjectedRoute(
            group_rank=rank,
            is_current=rank == current_rank,
            is_possible=self._can_qualify_at_rank(rank),
            possible_match_ids=sorted({self._find_entry(row, rank)[0].id for row in allocations}),
            steps=[self._build_knockout_step(*entry), *self._build_later_steps(entry[0].id)],
        )

    def _can_qualify_at_rank(self, rank: int) -> bool:
        certainty = self.progress.certainty
        finish = certainty.prospects[self.group.name].finishes[self.team_id]
        if rank == THIRD_RANK and finish.third_records:
            best_record = finish.third_records.best
            verdict = certainty.third_place_field.judge_record(self.group.name, best_record)
            return verdict is not Verdict.OUT
        return rank in finish.ranks

    def _filter_allocations(self, allocations: list[Allocation], rank: int) -> list[Allocation]:
        if rank != THIRD_RANK:
            # The slots of the top two are the same in every row.
            return allocations[:1]
        return [row for row in allocations if self.group.name in row.groups]

    def _find_entry(self, allocation: Allocation, rank: int) -> tuple[KnockoutMatch, int]:
        """Return the round of 32 match and the side index for finishing at `rank`."""
        return next(
            (match, side_index)
            for match in self.progress.tournament.first_round_matches
            for side_index, slot in enumerate(match.slots)
            if self.group.name in slot
            and parse_group_slot(slot)[0] == rank
            and allocation.get_slot_group(match, side_index) == self.group.name
        )

    def _build_later_steps(self, match_id: int) -> list[JourneyStep]:
        steps = []
        while entry := find_next_match(self.progress.tournament, match_id, is_winner=True):
            steps.append(self._build_knockout_step(*entry))
            match_id = entry[0].id
        return steps

    def _build_group_step(self, match: GroupMatch) -> JourneyStep:
        side_index = match.team_ids.index(self.team_id)
        scores = list_exact_scores([match])
        return JourneyStep(
            match_id=match.id,
            stage=GROUP_STAGE,
            state=StepState.PLAYED if match.is_finished else StepState.FUTURE,
            side=SIDES[side_index],
            opponent_team_id=match.team_ids[1 - side_index],
            opponent_placeholder=None,
            projected_opponent_team_id=None,
            outcome=get_outcome(scores[0], self.team_id) if match.is_finished else None,
        )

    def _build_knockout_step(self, match: KnockoutMatch, side_index: int) -> JourneyStep:
        pairing = self.progress.bracket[match.id]
        opponent_id = pairing.team_ids[1 - side_index]
        projection = None if opponent_id else self.projections.get(match.id)
        outcome = {pairing.winner_id: Outcome.WIN, pairing.loser_id: Outcome.LOSS}.get(self.team_id)
        return JourneyStep(
            match_id=match.id,
            stage=match.stage,
            state=StepState.PLAYED if outcome else StepState.FUTURE,
            side=SIDES[side_index],
            opponent_team_id=opponent_id,
            opponent_placeholder=format_placeholder(self.progress, match, 1 - side_index),
            projected_opponent_team_id=projection[1 - side_index] if projection else None,
            outcome=outcome,
        )
