"""Each nation's outlook before its last real group match, against a brute-force enumeration.

The claims are parsed from the display text, so the test covers what a fan reads.
"""

import re
from functools import cache
from math import inf

import pytest

from dev.replay import facts
from dev.tests.real_results import (
    build_real_tournament,
    list_match_ids_before,
    list_match_ids_through,
    read_expected,
)
from tournament.rules.outlook import build_outlook
from tournament.rules.progress import calculate_progress
from tournament.tests.rules import oracle
from tournament.tests.rules.builders import GROUP_FIXTURES, KICKOFF_BATCHES

ELIMINATIONS = {row["teamId"]: row for row in read_expected("group-eliminations")}
EARLY_EXIT_IDS = [id_ for id_, row in ELIMINATIONS.items() if row["timing"] == "BEFORE_LAST_MATCH"]
CONTENDER_IDS = sorted(facts.TEAMS.keys() - EARLY_EXIT_IDS)
LAST_MATCH_IDS = {
    fixture[side]: fixture["id"]
    for fixture in GROUP_FIXTURES
    for side in ("homeTeamId", "awayTeamId")
}
OUTCOME_SIGNS = {"WIN": 1, "DRAW": 0, "LOSS": -1}
# The goal margins, of the first team named or of "we", that satisfy a clause.
CLAUSE_MARGINS = {
    r"we win by (?P<goals>\d+) or more": lambda goals: (goals, inf),
    r"we lose by (?P<goals>\d+) or more": lambda goals: (-inf, -goals),
    r"we win by (only|no more than) (?P<goals>\d+)( goal)?": lambda goals: (1, goals),
    r"we lose by (only|no more than) (?P<goals>\d+)( goal)?": lambda goals: (-goals, -1),
    r"(the )?(?P<team>.+) don’t beat .+": lambda _: (-inf, 0),
    r"(the )?(?P<team>.+) beat .+": lambda _: (1, inf),
    r"(the )?(?P<team>.+)(?<!don’t) draw with .+": lambda _: (0, 0),
}
# The verdicts and the ranks that a statement allows, by its first words.
CLAIMS = {
    "through as group winners": ({"THROUGH"}, {1}),
    "through as runners-up": ({"THROUGH"}, {2}),
    "through as one of the best third-placed teams": ({"THROUGH"}, {3}),
    "top of the group": ({"THROUGH"}, {1}),
    "through": ({"THROUGH"}, {1, 2, 3}),
    "out": ({"OUT"}, {3, 4}),
    "third at best": ({"DEPENDS", "OUT"}, {3, 4}),
    "third:": ({"DEPENDS"}, {3}),
    "it depends": ({"THROUGH", "DEPENDS", "OUT"}, {1, 2, 3, 4}),
}


@cache
def calculate_progress_before(match_id):
    return calculate_progress(build_real_tournament(list_match_ids_before(match_id)))


def get_margin(scores, team_id):
    match_id = LAST_MATCH_IDS[team_id]
    margin = scores[match_id][0] - scores[match_id][1]
    return margin if facts.MATCHES[match_id]["homeTeamId"] == team_id else -margin


@cache
def parse_clause(clause, team_id):
    """Return the id of the team that `clause` is about, and the limits of its margin."""
    pattern = next(pattern for pattern in CLAUSE_MARGINS if re.fullmatch(pattern, clause))
    fields = re.fullmatch(pattern, clause).groupdict()
    if "team" in fields:
        team_id = next(id_ for id_, team in facts.TEAMS.items() if team["name"] == fields["team"])
    return team_id, *CLAUSE_MARGINS[pattern](int(fields.get("goals", 0)))


@cache
def parse_text(text, team_id):
    """Return (claim, condition clauses, whether it starts with "Otherwise") per statement."""
    statements = []
    for sentence in re.split(r"\. |(?<=Through), and ", text):
        subject, *clauses = re.split(r"(?:, or)? if ", sentence)
        claim = subject.lower().removeprefix("otherwise ")
        statements.append(
            (
                next(allowed for prefix, allowed in CLAIMS.items() if claim.startswith(prefix)),
                [parse_clause(clause, team_id) for clause in clauses],
                subject.startswith("Otherwise"),
            )
        )
    return statements


def list_claims(scenarios, team_id, scores):
    """Return the (verdicts, ranks) that the outlook promises for `scores`."""
    margin = get_margin(scores, team_id)
    scenario = next(s for s in scenarios if OUTCOME_SIGNS[s.outcome] == (margin > 0) - (margin < 0))
    claims = []
    for claim, clauses, is_fallback in parse_text(scenario.text, team_id):
        is_met = any(low <= get_margin(scores, id_) <= high for id_, low, high in clauses)
        if is_met or not (clauses or (is_fallback and claims)):
            claims.append(claim)
    if scenario.verdict != "DEPENDS":
        claims.append(CLAIMS[scenario.verdict.lower()])
    return claims


def get_scenarios(team_id):
    progress = calculate_progress_before(LAST_MATCH_IDS[team_id])
    return build_outlook(progress, team_id).last_match.scenarios


@pytest.mark.parametrize("team_id", CONTENDER_IDS)
def test_statements_hold_for_every_enumerated_scoreline(team_id):
    tournament = calculate_progress_before(LAST_MATCH_IDS[team_id]).tournament
    scenarios = get_scenarios(team_id)
    judge_ending = oracle.create_judge(tournament, team_id)

    for ending in oracle.enumerate_endings(tournament.get_group(team_id)):
        for verdicts, ranks in list_claims(scenarios, team_id, ending.scores):
            assert judge_ending(ending) in verdicts, ending
            assert ending.order.index(team_id) + 1 in ranks, ending


@pytest.mark.parametrize("team_id", CONTENDER_IDS)
def test_statements_agree_with_what_happened(team_id):
    scores = {id_: (match["homeGoals"], match["awayGoals"]) for id_, match in facts.MATCHES.items()}
    real_verdict = "OUT" if team_id in ELIMINATIONS else "THROUGH"

    claims = list_claims(get_scenarios(team_id), team_id, scores)

    assert claims
    for verdicts, ranks in claims:
        assert verdicts & {real_verdict, "DEPENDS"}
        assert facts.FINAL_GROUP_RANKS[team_id] in ranks


@pytest.mark.parametrize("team_id", EARLY_EXIT_IDS)
def test_nation_that_is_already_out_has_no_outlook(team_id):
    assert build_outlook(calculate_progress_before(LAST_MATCH_IDS[team_id]), team_id) is None


def test_waiting_third_qualifies_exactly_when_its_requirement_is_met():
    final_ranks = {row["group"]: row["rank"] for row in read_expected("third-place-ranking")}
    checked_ids = set()

    for batch in (batch for batch in KICKOFF_BATCHES if len(batch) == 2):
        progress = calculate_progress(build_real_tournament(list_match_ids_through(batch[0])))
        for team_id, team in facts.TEAMS.items():
            is_waiting = LAST_MATCH_IDS[team_id] in list_match_ids_through(batch[0])
            if is_waiting and (outlook := build_outlook(progress, team_id)):
                groups = outlook.third_place.open_groups
                worse_count = sum(final_ranks[name] > final_ranks[team["group"]] for name in groups)
                is_met = worse_count >= outlook.third_place.required_group_count
                assert is_met is (team_id not in ELIMINATIONS)
                checked_ids.add(team["code"])

    assert checked_ids >= {"SCO", "KOR", "IRN", "SEN"}
