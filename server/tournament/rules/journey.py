"""A team's route through the tournament, and where on it the team is."""

from tournament.rules.inputs import (
    FINAL,
    GROUP_STAGE,
    ROUND_OF_32,
    THIRD_PLACE_MATCH,
    TITLE_STAGES,
)
from tournament.rules.journey_steps import StepBuilder
from tournament.rules.journey_types import (
    Journey,
    JourneyStage,
    JourneyStatus,
    JourneyStep,
    Outcome,
    StageState,
    StepState,
    Verdict,
)
from tournament.rules.outlook import build_outlook
from tournament.rules.progress import Progress

QUALIFYING_RANKS = (1, 2, 3)
FINAL_POSITIONS: dict[tuple[str, Outcome | None], int] = {
    (FINAL, Outcome.WIN): 1,
    (FINAL, Outcome.LOSS): 2,
    (THIRD_PLACE_MATCH, Outcome.WIN): 3,
    (THIRD_PLACE_MATCH, Outcome.LOSS): 4,
}


def build_journey(progress: Progress, team_id: int) -> Journey:
    group = progress.tournament.get_group(team_id)
    row = next(row for row in progress.tables[group.name] if row.team_id == team_id)
    group_rank = row.official_rank if group.has_started else None
    builder = StepBuilder(progress, team_id)
    steps = builder.build_steps()
    status = _determine_status(progress, team_id, steps, has_played=row.played > 0)
    stage = _determine_stage(status, steps)
    played_match_ids = [step.match_id for step in steps if step.state is StepState.PLAYED]
    has_routes = steps[-1].stage == GROUP_STAGE and status is not JourneyStatus.KNOCKED_OUT
    routes = [builder.build_projected_route(r, group_rank) for r in QUALIFYING_RANKS if has_routes]
    final = next(pairing for pairing in progress.bracket.values() if pairing.match.stage == FINAL)
    remaining_stage_count = len(TITLE_STAGES) - TITLE_STAGES.index(stage)
    return Journey(
        team_id=team_id,
        status=status,
        stage=stage,
        group_rank=group_rank,
        is_group_rank_certain=(
            progress.certainty.find_team_at_rank(group.name, row.official_rank) == team_id
        ),
        final_position=_find_final_position(steps),
        wins_to_title=remaining_stage_count if status is JourneyStatus.KNOCKOUT else None,
        champion_team_id=final.winner_id,
        next_match_id=next((step.match_id for step in steps if step.state is StepState.NEXT), None),
        last_match_id=played_match_ids[-1] if played_match_ids else None,
        stages=_build_stages(stage, status, is_eliminated=progress.is_eliminated(team_id)),
        steps=steps,
        projected_routes=routes,
        outlook=build_outlook(progress, team_id),
    )


def _find_final_position(steps: list[JourneyStep]) -> int | None:
    return FINAL_POSITIONS.get((steps[-1].stage, steps[-1].outcome))


def _determine_status(
    progress: Progress, team_id: int, steps: list[JourneyStep], *, has_played: bool
) -> JourneyStatus:
    if final_position := _find_final_position(steps):
        return JourneyStatus.CHAMPIONS if final_position == 1 else JourneyStatus.PLACED
    if steps[-1].stage == THIRD_PLACE_MATCH:
        return JourneyStatus.THIRD_PLACE_MATCH
    if progress.is_eliminated(team_id):
        return JourneyStatus.KNOCKED_OUT
    if not has_played:
        return JourneyStatus.NOT_STARTED
    if any(step.stage == GROUP_STAGE and step.outcome is None for step in steps):
        return JourneyStatus.GROUP_STAGE
    is_through = progress.certainty.verdicts[team_id] is Verdict.THROUGH
    return JourneyStatus.KNOCKOUT if is_through else JourneyStatus.WAITING


def _determine_stage(status: JourneyStatus, steps: list[JourneyStep]) -> str:
    title_steps = [step for step in steps if step.stage in TITLE_STAGES]
    step = next((step for step in title_steps if step.outcome is None), title_steps[-1])
    is_awaiting_slot = status is JourneyStatus.KNOCKOUT and step.stage == GROUP_STAGE
    return ROUND_OF_32 if is_awaiting_slot else step.stage


def _build_stages(stage: str, status: JourneyStatus, *, is_eliminated: bool) -> list[JourneyStage]:
    if is_eliminated:
        current_state, later_state = StageState.ELIMINATED, StageState.UNREACHED
    elif status is JourneyStatus.CHAMPIONS:
        current_state = later_state = StageState.PASSED
    else:
        current_state, later_state = StageState.CURRENT, StageState.UPCOMING
    index = TITLE_STAGES.index(stage)
    return [
        *(JourneyStage(name, StageState.PASSED) for name in TITLE_STAGES[:index]),
        JourneyStage(stage, current_state),
        *(JourneyStage(name, later_state) for name in TITLE_STAGES[index + 1 :]),
    ]
