"""The answer to "What do we need?"."""

from tournament.rules.forecast import forecast_outcome
from tournament.rules.forecast_text import format_forecast, join_words
from tournament.rules.inputs import Group
from tournament.rules.journey_types import (
    LastMatchOutlook,
    Outcome,
    Outlook,
    OutlookScenario,
    ThirdPlaceOutlook,
    Verdict,
)
from tournament.rules.progress import Progress
from tournament.rules.qualification import combine_verdicts
from tournament.rules.slots import THIRD_RANK
from tournament.rules.tables import QUALIFYING_THIRD_COUNT

MAX_NAMED_GROUP_COUNT = 4


def build_outlook(progress: Progress, team_id: int) -> Outlook | None:
    certainty = progress.certainty
    group = progress.tournament.get_group(team_id)
    verdict = certainty.verdicts[team_id]
    match_ids = [match.id for match in group.remaining_matches if team_id in match.team_ids]
    if len(match_ids) == 1 and verdict != Verdict.OUT and certainty.prospects[group.name].scenarios:
        scenarios = [_build_scenario(progress, group, team_id, outcome) for outcome in Outcome]
        return Outlook(last_match=LastMatchOutlook(match_ids[0], scenarios))
    is_third = certainty.find_team_at_rank(group.name, THIRD_RANK) == team_id
    if not match_ids and is_third and verdict is Verdict.DEPENDS:
        return Outlook(third_place=_build_third_place_outlook(progress, group.name))
    return None


def _build_scenario(
    progress: Progress, group: Group, team_id: int, outcome: Outcome
) -> OutlookScenario:
    forecast = forecast_outcome(progress.certainty, group, team_id, outcome)
    text = format_forecast(forecast, progress.tournament.team_names)
    return OutlookScenario(outcome, combine_verdicts(forecast.verdicts), text)


def _build_third_place_outlook(progress: Progress, group: str) -> ThirdPlaceOutlook:
    record = progress.tables[group][THIRD_RANK - 1].record
    above_groups, open_groups = progress.certainty.third_place_field.compare_record(group, record)
    required_count = len(above_groups) + len(open_groups) - (QUALIFYING_THIRD_COUNT - 1)
    return ThirdPlaceOutlook(
        rank=progress.third_place_ranks[group],
        required_group_count=required_count,
        open_groups=open_groups,
        text=_format_requirement(required_count, open_groups),
    )


def _format_requirement(required_count: int, groups: list[str]) -> str:
    if len(groups) == 1:
        subject = f"Group {groups[0]}"
    elif len(groups) <= MAX_NAMED_GROUP_COUNT:
        subject = f"Groups {join_words(groups)}"
    else:
        subject = f"{len(groups)} unfinished groups"
    if required_count < len(groups):
        subject = f"{required_count} of {subject}"
    verb = "ends" if required_count == 1 else "end"
    return f"Through if {subject} {verb} with a worse third-placed team"
