"""The rules against the real results, with the source's knockout pairings withheld."""

from functools import cache

import pytest

from dev.replay import facts
from dev.tests.real_results import build_real_tournament, list_match_ids_through, read_expected
from tournament.rules.journey_types import Verdict
from tournament.rules.progress import calculate_progress
from tournament.tests.rules.builders import KICKOFF_BATCHES


@cache
def calculate_progress_after(match_id):
    return calculate_progress(build_real_tournament(list_match_ids_through(match_id)))


def calculate_final_progress():
    return calculate_progress_after(KICKOFF_BATCHES[-1][0])


def test_each_elimination_happens_at_the_deciding_matches():
    deciding_match_ids = {}
    for batch in KICKOFF_BATCHES:
        for team_id in filter(calculate_progress_after(batch[0]).is_eliminated, facts.TEAMS):
            deciding_match_ids.setdefault(team_id, batch)

    assert deciding_match_ids == {
        row["teamId"]: row["eliminatedAfterMatchIds"] for row in read_expected("group-eliminations")
    }


def test_only_real_qualifiers_are_ever_through():
    eliminated_ids = {row["teamId"] for row in read_expected("group-eliminations")}

    through_ids = {
        team_id
        for batch in KICKOFF_BATCHES
        for team_id, verdict in calculate_progress_after(batch[0]).certainty.verdicts.items()
        if verdict is Verdict.THROUGH
    }

    assert through_ids == facts.TEAMS.keys() - eliminated_ids


def test_final_tables_equal_real_ones():
    fields = ("teamId", "rank", "won", "drawn", "lost", "points", "gf", "conductScore")

    rows = [
        (
            *(row.team_id, row.official_rank, row.won, row.drawn, row.lost),
            *(row.record.points, row.record.goals_for, row.record.conduct_score),
        )
        for table in calculate_final_progress().tables.values()
        for row in table
    ]

    assert rows == [tuple(row[name] for name in fields) for row in read_expected("group-tables")]


def test_third_place_ranking_equals_real_one():
    assert calculate_final_progress().third_place_ranks == {
        row["group"]: row["rank"] for row in read_expected("third-place-ranking")
    }


def test_round_of_32_equals_real_one():
    bracket = calculate_final_progress().bracket

    for match in facts.MATCHES.values():
        if match["stage"] == "R32":
            assert bracket[match["id"]].team_ids == (match["homeTeamId"], match["awayTeamId"])


@pytest.mark.parametrize(
    "expected", read_expected("order-differences"), ids=lambda row: row["group"]
)
def test_interim_table_has_both_orders(expected):
    table = calculate_progress_after(expected["afterMatchIds"][0]).tables[expected["group"]]

    display_order = [row.team_id for row in sorted(table, key=lambda row: row.rank)]
    assert [row.team_id for row in table] == expected["officialOrder"]
    assert display_order == expected["goalDifferenceFirstOrder"]
