"""A forecast in a fan's words."""

from collections import defaultdict
from collections.abc import Mapping
from math import inf

from tournament.rules.forecast import Condition, Forecast
from tournament.rules.journey_types import Outcome, Verdict
from tournament.rules.scores import Bounds

THROUGH_TEXTS = {
    frozenset({1}): "Through as group winners",
    frozenset({2}): "Through as runners-up",
    frozenset({3}): "Through as one of the best third-placed teams",
}
OTHER_MATCH_TEMPLATES = {
    frozenset({Outcome.WIN}): "{home} beat {away}",
    frozenset({Outcome.DRAW}): "{home} and {away} draw",
    frozenset({Outcome.LOSS}): "{away} beat {home}",
    frozenset({Outcome.WIN, Outcome.DRAW}): "{away} don't beat {home}",
    frozenset({Outcome.LOSS, Outcome.DRAW}): "{home} don't beat {away}",
    frozenset({Outcome.WIN, Outcome.LOSS}): "{home} and {away} don't draw",
}


def format_forecast(forecast: Forecast, team_names: Mapping[int, str]) -> str:
    def format_condition(condition: Condition) -> str:
        clauses = []
        if condition.other_outcomes:
            home, away = (team_names[team_id] for team_id in forecast.other_matches[0].team_ids)
            template = OTHER_MATCH_TEMPLATES[condition.other_outcomes]
            clauses.append(template.format(home=home, away=away))
        if condition.margin:
            clauses.append(_format_margin(forecast.outcome, condition.margin))
        return f"if {', or if '.join(clauses)}"

    if forecast.verdicts == {Verdict.OUT}:
        return "Out"
    if forecast.verdicts == {Verdict.THROUGH}:
        if forecast.group_win and forecast.ranks != {1}:
            return f"Through, and top of the group {format_condition(forecast.group_win)}"
        return THROUGH_TEXTS.get(forecast.ranks, "Through")

    sentences = []
    if forecast.through:
        sentences.append(f"Through {format_condition(forecast.through)}")
    if forecast.through and _collect_other_verdicts(forecast) == set():
        return f"{sentences[0]}. Otherwise out"
    if forecast.out:
        sentences.append(f"Out {format_condition(forecast.out)}")
    remainder = _format_other_cases(forecast)
    sentences.append(f"Otherwise {remainder}" if sentences else remainder.capitalize())
    return ". ".join(sentences)


def _collect_other_verdicts(forecast: Forecast) -> set[Verdict]:
    return {verdict for case in forecast.other_cases for verdict in case.verdicts}


def _format_margin(outcome: Outcome, margin: Bounds) -> str:
    verb = "win" if outcome is Outcome.WIN else "lose"
    if margin.high == inf:
        return f"we {verb} by {margin.low} or more"
    if margin.high == 1:
        return f"we {verb} by only 1 goal"
    return f"we {verb} by no more than {margin.high}"


def _format_other_cases(forecast: Forecast) -> str:
    verdicts = _collect_other_verdicts(forecast)
    if verdicts == {Verdict.OUT}:
        return "out"
    if verdicts == {Verdict.THROUGH}:
        return "through"
    if verdicts == {Verdict.DEPENDS}:
        return "third: it then depends on other groups"
    factor = _format_deciding_factor(forecast)
    if Verdict.THROUGH not in verdicts:
        return f"third at best: it then depends on {factor} and other groups"
    if Verdict.DEPENDS in verdicts:
        return f"it depends on {factor}, and perhaps on other groups"
    return f"it depends on {factor}"


def _format_deciding_factor(forecast: Forecast) -> str:
    if len(forecast.other_matches) > 1:
        return "the group's other results"
    verdict_sets = defaultdict(set)
    for case in forecast.other_cases:
        verdict_sets[case.other_outcome].add(case.verdicts)
    margins_matter = any(len(sets) > 1 for sets in verdict_sets.values())
    return "goal margins" if margins_matter else "goals scored"
