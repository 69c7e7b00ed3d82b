"""Seeded random tournaments, checked against the brute-force oracle."""

from collections import Counter
from functools import cache
from itertools import accumulate
from random import Random

import pytest

from tournament.rules.journey_types import Verdict
from tournament.rules.progress import calculate_progress
from tournament.rules.projection import project_pairings
from tournament.rules.tables import calculate_table
from tournament.tests.rules import oracle
from tournament.tests.rules.builders import GROUP_FIXTURES, KICKOFF_BATCHES, build_tournament

# Few distinct scores produce deep ties; the last set produces very wide margins.
GOAL_COUNT_SETS = [(0, 1), (0, 0, 1, 1, 2, 3), (0, 0, 0, 1), (0, 1, 2, 12, 25)]
SEEDS = range(len(GOAL_COUNT_SETS))


def generate_matches(seed):
    """Return a random score, and random conduct deductions by team id, for each group match."""
    random = Random(seed)
    goal_counts = GOAL_COUNT_SETS[seed % len(GOAL_COUNT_SETS)]
    return {
        row["id"]: (
            tuple(random.choices(goal_counts, k=2)),
            {row[side]: -random.choice((0, 0, 1, 4)) for side in ("homeTeamId", "awayTeamId")},
        )
        for row in GROUP_FIXTURES
    }


def build_state(matches, finished_ids):
    conduct = Counter()
    for match_id in finished_ids:
        conduct.update(matches[match_id][1])
    return build_tournament({id_: matches[id_][0] for id_ in finished_ids}, conduct=conduct)


def generate_states(seed):
    """Return the tournament after each batch of kick-offs."""
    matches = generate_matches(seed)
    return [build_state(matches, finished_ids) for finished_ids in accumulate(KICKOFF_BATCHES)]


@cache
def calculate_history(seed):
    return [calculate_progress(state) for state in generate_states(seed)]


@pytest.mark.parametrize("seed", SEEDS)
def test_no_verdict_is_contradicted_by_the_final_qualifiers(seed):
    history = calculate_history(seed)
    qualifier_ids = oracle.list_qualifiers(history[-1].tournament)

    for progress in history:
        for team_id, verdict in progress.certainty.verdicts.items():
            assert verdict is not (Verdict.OUT if team_id in qualifier_ids else Verdict.THROUGH)


@pytest.mark.parametrize("seed", SEEDS)
def test_every_team_is_decided_after_the_group_stage(seed):
    assert Verdict.DEPENDS not in calculate_history(seed)[-1].certainty.verdicts.values()


@pytest.mark.parametrize("seed", SEEDS)
def test_filled_slot_never_changes(seed):
    history = calculate_history(seed)

    for progress in history:
        for match_id, pairing in progress.bracket.items():
            final_ids = history[-1].bracket[match_id].team_ids
            assert all(pairing.team_ids[side] in (None, final_ids[side]) for side in (0, 1))


@pytest.mark.parametrize("seed", SEEDS)
def test_projection_has_32_distinct_teams(seed):
    for progress in calculate_history(seed)[:-1]:
        assert len({id_ for pair in project_pairings(progress).values() for id_ in pair}) == 32


def test_official_order_equals_oracle():
    for matches in map(generate_matches, range(100)):
        for group in build_state(matches, matches).groups:
            order = [row.team_id for row in calculate_table(group, {})]
            assert order == oracle.finish_group(group).order


@pytest.mark.parametrize("seed", SEEDS)
def test_prospects_cover_random_endings(seed):
    random = Random(seed)
    goal_counts = GOAL_COUNT_SETS[seed]
    prospects = {
        group: progress.certainty.prospects[group.name]
        for progress in calculate_history(seed)
        for group in progress.tournament.groups
    }

    for group in prospects:
        finishes = prospects[group].finishes
        active_ids = [team_id for match in group.remaining_matches for team_id in match.team_ids]
        for _ in range(60):
            scores = {m.id: random.choices(goal_counts, k=2) for m in group.remaining_matches}
            penalised_ids = random.sample(active_ids, min(len(active_ids), 1))
            ending = oracle.finish_group(group, scores, penalised_ids)
            assert all(rank in finishes[id_].ranks for rank, id_ in enumerate(ending.order, 1))
            worst, best = finishes[ending.order[2]].third_records
            assert worst <= ending.third_record <= best


@pytest.mark.parametrize("seed", SEEDS[:2])
def test_verdicts_are_neither_earlier_nor_later_than_enumeration(seed):
    for progress in calculate_history(seed)[-4:]:
        for team_id, verdict in progress.certainty.verdicts.items():
            endings = oracle.enumerate_endings(progress.tournament.get_group(team_id))
            verdicts = set(map(oracle.create_judge(progress.tournament, team_id), endings))
            assert verdict == (verdicts.pop() if len(verdicts) == 1 else Verdict.DEPENDS)
