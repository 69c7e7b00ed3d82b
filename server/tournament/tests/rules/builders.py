"""Rule inputs for tests: the seeded schedule with chosen results, and a lone group."""

import json
from dataclasses import replace
from itertools import groupby

from tournament.rules.inputs import Group, GroupMatch, GroupTeam, KnockoutMatch, Tournament
from tournament.rules.slots import ALLOCATION_PATH

TEAMS = json.loads(ALLOCATION_PATH.with_name("teams.json").read_text(encoding="utf-8"))
FIXTURES = json.loads(ALLOCATION_PATH.with_name("fixtures.json").read_text(encoding="utf-8"))
GROUP_FIXTURES = sorted(
    (fixture for fixture in FIXTURES if fixture["group"]), key=lambda row: row["kickoffUtc"]
)
# The ids of the group matches in kick-off order, simultaneous ones together.
KICKOFF_BATCHES = [
    [fixture["id"] for fixture in fixtures]
    for _, fixtures in groupby(GROUP_FIXTURES, key=lambda row: row["kickoffUtc"])
]
GROUP_NAMES = "ABCDEFGHIJKL"
A, B, C, D = 1, 2, 3, 4
# A and B have 6 points. B has the better goal difference, and A won their match.
HEAD_TO_HEAD_RESULTS = "A 1-0 B, A 1-0 C, D 1-0 A, B 4-0 C, B 3-0 D, C 0-0 D"


def build_tournament(results=(), *, live=(), conduct=(), winners=(), confirmed=()):
    """`conduct` is keyed by team id, and every other mapping by match id."""
    results, live, conduct, winners, confirmed = map(
        dict, (results, live, conduct, winners, confirmed)
    )
    groups = tuple(
        Group(
            name,
            tuple(
                GroupTeam(row["id"], row["name"], row["worldRanking"], conduct.get(row["id"], 0))
                for row in TEAMS
                if row["group"] == name
            ),
            tuple(
                GroupMatch(
                    row["id"],
                    row["homeTeamId"],
                    row["awayTeamId"],
                    score=results.get(row["id"], live.get(row["id"])),
                    is_finished=row["id"] in results,
                )
                for row in GROUP_FIXTURES
                if row["group"] == name
            ),
        )
        for name in GROUP_NAMES
    )
    knockout_matches = tuple(
        KnockoutMatch(
            row["id"],
            row["stage"],
            (row["homeSlot"], row["awaySlot"]),
            confirmed.get(row["id"], (None, None)),
            winners.get(row["id"]),
        )
        for row in FIXTURES
        if not row["group"]
    )
    return Tournament(groups, knockout_matches)


def get_team_id(group_name, position):
    """Return the id of the group's team at `position`, 1 to 4, in seed order."""
    return GROUP_NAMES.index(group_name) * 4 + position


def parse_results(group_name, text):
    """Parse "A 1-0 B, C 0-0 D" into scores by match id. A to D are the group's teams."""
    results = {}
    for item in filter(None, text.split(", ")):
        first, score, second = item.split()
        goals = {
            get_team_id(group_name, "ABCD".index(letter) + 1): int(count)
            for letter, count in zip((first, second), score.split("-"), strict=True)
        }
        fixture = next(
            row for row in GROUP_FIXTURES if {row["homeTeamId"], row["awayTeamId"]} == set(goals)
        )
        results[fixture["id"]] = (goals[fixture["homeTeamId"]], goals[fixture["awayTeamId"]])
    return results


def build_ordered_results(group_names, third_margin=1):
    """Finish each group in seed order, with a third on 3 points who won by `third_margin`."""
    text = f"A 1-0 B, A 1-0 C, A 1-0 D, B 1-0 C, B 1-0 D, C {third_margin}-0 D"
    return {
        match_id: score
        for name in group_names
        for match_id, score in parse_results(name, text).items()
    }


def build_group_stage(qualified_third_groups="BDEFIJKL"):
    """Finish every group in seed order, with the best thirds in `qualified_third_groups`."""
    return build_ordered_results(GROUP_NAMES) | build_ordered_results(qualified_third_groups, 2)


def build_group(text, *, live="", conduct=(), provider_ranks=()):
    """Return group A with teams named A to D, whose ids and world rankings are 1 to 4."""
    tournament = build_tournament(parse_results("A", text), live=parse_results("A", live))
    teams = tuple(
        GroupTeam(id_, name, id_, dict(conduct).get(id_, 0), dict(provider_ranks).get(id_))
        for id_, name in enumerate("ABCD", start=1)
    )
    return replace(tournament.groups[0], teams=teams)


def replace_first_group(tournament, group):
    return replace(tournament, groups=(group, *tournament.groups[1:]))
