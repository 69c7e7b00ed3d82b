"""A forecast in a fan's words."""

from collections import defaultdict
from collections.abc import Mapping, Set
from math import inf

from tournament.rules.forecast import Condition, Forecast
from tournament.rules.journey_types import Outcome, Verdict
from tournament.rules.scores import Bounds
from tournament.rules.team_names import add_article

THROUGH_TEXTS = {
    frozenset({1}): "Through as group winners",
    frozenset({2}): "Through as runners-up",
    frozenset({3}): "Through as one of the best third-placed teams",
}
OTHER_MATCH_TEMPLATES = {
    frozenset({Outcome.WIN}): "{home} beat {away}",
    frozenset({Outcome.DRAW}): "{home} draw with {away}",
    frozenset({Outcome.LOSS}): "{away} beat {home}",
    frozenset({Outcome.WIN, Outcome.DRAW}): "{away} don’t beat {home}",
    frozenset({Outcome.LOSS, Outcome.DRAW}): "{home} don’t beat {away}",
    frozenset({Outcome.WIN, Outcome.LOSS}): "{home} don’t draw with {away}",
}


def format_forecast(forecast: Forecast, team_names: Mapping[int, str]) -> str:
    def format_condition(condition: Condition) -> str:
        clauses = []
        if condition.other_outcomes:
            home, away = (team_names[team_id] for team_id in forecast.other_matches[0].team_ids)
            template = OTHER_MATCH_TEMPLATES[condition.other_outcomes]
            clauses.append(template.format(home=add_article(home), away=add_article(away)))
        if condition.margin:
            clauses.append(_format_margin(forecast.outcome, condition.margin))
        return f"if {', or if '.join(clauses)}"

    if forecast.verdicts == {Verdict.OUT}:
        return "Out"
    if forecast.verdicts == {Verdict.THROUGH}:
        if forecast.group_win and forecast.ranks != {1}:
            return f"Through, and top of the group {format_condition(forecast.group_win)}"
        return THROUGH_TEXTS.get(forecast.ranks, "Through")

    other_verdicts = {verdict for case in forecast.other_cases for verdict in case.verdicts}
    through = f"Through {format_condition(forecast.through)}" if forecast.through else None
    out = f"Out {format_condition(forecast.out)}" if forecast.out else None
    if Verdict.THROUGH not in forecast.verdicts:
        sentences = [_capitalise(_format_open_result(forecast, forecast.verdicts, team_names)), out]
    elif other_verdicts <= {Verdict.OUT}:
        sentences = [through, "Otherwise out"]
    elif other_verdicts == {Verdict.THROUGH}:
        sentences = [out, "Otherwise through"]
    else:
        text = _format_open_result(forecast, other_verdicts, team_names)
        sentences = [through, out, f"Otherwise {text}" if through or out else _capitalise(text)]
    return ". ".join(filter(None, sentences))


def join_words(words: list[str]) -> str:
    return " and ".join(filter(None, [", ".join(words[:-1]), words[-1]]))


def _format_margin(outcome: Outcome, margin: Bounds) -> str:
    verb = "win" if outcome is Outcome.WIN else "lose"
    if margin.high == inf:
        return f"we {verb} by {margin.low} or more"
    if margin.high == 1:
        return f"we {verb} by only 1 goal"
    return f"we {verb} by no more than {margin.high}"


def _format_open_result(
    forecast: Forecast, verdicts: Set[Verdict], team_names: Mapping[int, str]
) -> str:
    """Describe the cases that no condition covers. `verdicts` sets the best and worst result."""
    factors = _list_deciding_factors(forecast, team_names)
    if Verdict.THROUGH not in verdicts:
        rank = "third at best" if Verdict.OUT in verdicts else "third"
        return f"{rank}: it then depends on {join_words([*factors, 'other groups'])}"
    if Verdict.DEPENDS in verdicts:
        factors.append("perhaps other groups")
    return f"it depends on {join_words(factors)}"


def _list_deciding_factors(forecast: Forecast, team_names: Mapping[int, str]) -> list[str]:
    """Return what, inside the group, separates the cases that no condition covers."""
    cases = forecast.other_cases
    if all(case.verdicts == {Verdict.DEPENDS} for case in cases):
        return []
    if len(forecast.other_matches) > 1:
        return ["the group’s other results"]
    verdict_sets: defaultdict[Outcome | None, set[frozenset[Verdict]]] = defaultdict(set)
    for case in cases:
        verdict_sets[case.other_outcome].add(case.verdicts)
    factors = []
    if len({frozenset(sets) for sets in verdict_sets.values()}) > 1:
        factors.append(" v ".join(team_names[id_] for id_ in forecast.other_matches[0].team_ids))
    margins_matter = any(len(sets) > 1 for sets in verdict_sets.values())
    return [*factors, "goal margins" if margins_matter else "tie-breaks"]


def _capitalise(text: str) -> str:
    # str.capitalize would lower the case of team names.
    return text[0].upper() + text[1:]
