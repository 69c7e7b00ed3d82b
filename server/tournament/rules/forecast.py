"""What a win, a draw or a defeat in its last group match means for a team."""

from collections.abc import Callable
from dataclasses import dataclass
from itertools import takewhile
from math import inf

from tournament.rules.inputs import Group, GroupMatch
from tournament.rules.journey_types import Outcome, Verdict
from tournament.rules.qualification import Certainty
from tournament.rules.scores import Bounds, ScoreRange


@dataclass(frozen=True)
class Case:
    """One scenario from the team's side.

    `other_outcome` is that of the home team of the group's other remaining match. It is None
    unless there is exactly one such match.
    """

    margin: Bounds
    other_outcome: Outcome | None
    ranks: frozenset[int]
    verdicts: frozenset[Verdict]


@dataclass(frozen=True)
class Condition:
    """Met by any of `other_outcomes`, and also by the team's own margin being in `margin`."""

    other_outcomes: frozenset[Outcome]
    margin: Bounds | None

    def covers(self, case: Case) -> bool:
        return case.other_outcome in self.other_outcomes or (
            self.margin is not None and self.margin.low <= case.margin.low <= self.margin.high
        )


@dataclass(frozen=True)
class Forecast:
    """A condition is sufficient, not necessary. `other_cases` meet neither `through` nor `out`."""

    outcome: Outcome
    other_matches: list[GroupMatch]
    ranks: frozenset[int]
    verdicts: frozenset[Verdict]
    group_win: Condition | None
    through: Condition | None
    out: Condition | None
    other_cases: list[Case]


def forecast_outcome(
    certainty: Certainty, group: Group, team_id: int, outcome: Outcome
) -> Forecast:
    """`team_id` must have exactly one match left, and `group` must have scenarios."""
    cases = _list_cases(certainty, group, team_id, outcome)
    is_win = outcome is Outcome.WIN
    through = _find_condition(cases, lambda case: case.verdicts == {Verdict.THROUGH}, is_win)
    out = _find_condition(cases, lambda case: case.verdicts == {Verdict.OUT}, not is_win)
    conditions = [condition for condition in (through, out) if condition]
    return Forecast(
        outcome=outcome,
        other_matches=[match for match in group.remaining_matches if team_id not in match.team_ids],
        ranks=frozenset(rank for case in cases for rank in case.ranks),
        verdicts=frozenset(verdict for case in cases for verdict in case.verdicts),
        group_win=_find_condition(cases, lambda case: case.ranks == {1}, is_win),
        through=through,
        out=out,
        other_cases=[case for case in cases if not any(item.covers(case) for item in conditions)],
    )


def get_outcome(score: ScoreRange, team_id: int) -> Outcome:
    if score.is_draw:
        return Outcome.DRAW
    return Outcome.WIN if score.winner_id == team_id else Outcome.LOSS


def _list_cases(certainty: Certainty, group: Group, team_id: int, outcome: Outcome) -> list[Case]:
    matches = group.remaining_matches
    # The source can confirm a team that its results alone leave undecided.
    is_through = certainty.verdicts[team_id] is Verdict.THROUGH
    cases = []
    for scenario in certainty.prospects[group.name].scenarios:
        own_score = next(score for score in scenario.scores if score.has_team(team_id))
        if get_outcome(own_score, team_id) is not outcome:
            continue
        other_outcomes = [
            get_outcome(score, match.home_team_id)
            for match, score in zip(matches, scenario.scores, strict=True)
            if score is not own_score
        ]
        finish = scenario.finishes[team_id]
        verdicts = certainty.third_place_field.judge_finish(group.name, finish)
        cases.append(
            Case(
                own_score.margin,
                other_outcomes[0] if len(other_outcomes) == 1 else None,
                finish.ranks,
                frozenset({Verdict.THROUGH}) if is_through else verdicts,
            )
        )
    return cases


def _find_condition(
    cases: list[Case], predicate: Callable[[Case], bool], prefers_wide_margin: bool
) -> Condition | None:
    """Return the outcomes of the other match, and the run of margins, that ensure `predicate`."""
    failures = [case for case in cases if not predicate(case)]
    other_outcomes = frozenset(
        case.other_outcome for case in cases if case.other_outcome
    ).difference(case.other_outcome for case in failures)
    failing_margins = {case.margin for case in failures}
    margins = sorted({case.margin for case in cases}, reverse=prefers_wide_margin)
    run = list(takewhile(lambda margin: margin not in failing_margins, margins))
    # A margin is worth stating only if it adds a case, and if its limit is an exact margin.
    adds_case = any(
        case.margin in run and case.other_outcome not in other_outcomes for case in cases
    )
    if adds_case and min(run).high < inf:
        return Condition(other_outcomes, Bounds(min(run).low, max(run).high))
    return Condition(other_outcomes, None) if other_outcomes else None
