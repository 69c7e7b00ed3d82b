import pytest

from tournament.models import EventType, Match, MatchStatus, Qualification, Standing, Team
from tournament.services.progress import recompute_progress
from tournament.tests.factories import MatchEventFactory
from tournament.tests.rules.builders import (
    HEAD_TO_HEAD_RESULTS,
    A,
    B,
    C,
    D,
    build_ordered_results,
    parse_results,
)
from tournament.tests.stored_results import store_scores

pytestmark = pytest.mark.usefixtures("loaded_tournament")

RUNNER_UP_OF_B = 6


def store_knockout_result(winner_id, status=MatchStatus.FT):
    """Decide match 73, which is B against RUNNER_UP_OF_B."""
    store_scores(build_ordered_results("AB"))
    Match.objects.filter(id=73).update(winner_team_id=winner_id)
    store_scores({73: (1, 1)}, status)


def list_eliminated_ids():
    return set(Team.objects.filter(eliminated=True).values_list("id", flat=True))


def test_recompute_progress_returns_false_when_nothing_changed():
    assert recompute_progress() is False


def test_recompute_progress_returns_true_after_a_live_goal():
    store_scores({1: (0, 0)}, MatchStatus.LIVE_1H)

    assert store_scores({1: (1, 0)}, MatchStatus.LIVE_1H) is True


def test_standing_stores_totals_and_both_orders():
    store_scores(parse_results("A", HEAD_TO_HEAD_RESULTS))

    fields = ("rank", "official_rank", "played", "won", "drawn", "lost", "gf", "ga", "points")
    assert Standing.objects.values_list(*fields).get(team=B) == (1, 2, 3, 2, 0, 1, 7, 1, 6)


def test_standing_rank_uses_stored_provider_rank():
    for team_id, provider_rank in {A: 4, B: 3, C: 2, D: 1}.items():
        Standing.objects.filter(team=team_id).update(provider_rank=provider_rank)

    recompute_progress()

    assert Standing.objects.get(team=D).rank == 1


@pytest.mark.parametrize(
    ("status", "expected_played", "expected_is_live"),
    [
        (MatchStatus.LIVE_2H, 1, True),
        (MatchStatus.SUSPENDED, 1, True),
        (MatchStatus.FT, 1, False),
        (MatchStatus.POSTPONED, 0, False),
    ],
)
def test_standing_counts_match_by_status(status, expected_played, expected_is_live):
    store_scores({1: (1, 0)}, status)

    standing = Standing.objects.get(team=A)
    assert (standing.played, standing.is_live) == (expected_played, expected_is_live)


@pytest.mark.parametrize(
    ("status", "expected_score"), [(MatchStatus.FT, -4), (MatchStatus.LIVE_2H, 0)]
)
def test_conduct_score_counts_cards_of_finished_matches(status, expected_score):
    MatchEventFactory(match=Match.objects.get(id=1), type=EventType.RED, player_id=101)

    store_scores({1: (0, 0)}, status)

    assert Standing.objects.get(team=A).conduct_score == expected_score


def test_finished_group_sets_qualification():
    store_scores(build_ordered_results("A"))

    assert dict(Team.objects.filter(group="A").values_list("id", "qualification")) == {
        A: Qualification.THROUGH,
        B: Qualification.THROUGH,
        C: Qualification.UNDECIDED,
        D: Qualification.OUT,
    }


def test_live_scores_eliminate_no_team():
    store_scores(build_ordered_results("A"), MatchStatus.LIVE_2H)

    assert list_eliminated_ids() == set()


def test_full_time_without_a_score_eliminates_no_team():
    Match.objects.filter(group="A").update(status=MatchStatus.FT)

    recompute_progress()

    assert list_eliminated_ids() == set()


def test_revised_group_result_moves_the_elimination():
    store_scores(build_ordered_results("A"))

    store_scores(parse_results("A", "C 0-1 D"))

    assert list_eliminated_ids() == {C}


def test_reopened_match_withdraws_the_pairing():
    store_scores(build_ordered_results("A"))

    store_scores(parse_results("A", "B 1-0 C"), MatchStatus.LIVE_2H)

    match = Match.objects.get(id=73)
    assert (match.home_team_id, match.home_placeholder) == (None, "Runner-up of Group A")


def test_source_pairing_reinstates_team_computed_as_out():
    Match.objects.filter(id=73).update(source_home_team_id=D)

    store_scores(build_ordered_results("A"))

    assert (Match.objects.get(id=73).home_team_id, list_eliminated_ids()) == (D, {C})


def test_new_pairing_raises_only_the_revisions_of_changed_matches():
    revisions = dict(Match.objects.values_list("id", "revision"))

    store_scores(build_ordered_results("A"))

    assert {match.id for match in Match.objects.all() if match.revision > revisions[match.id]} == {
        73,
        79,
    }


def test_live_score_stores_projected_pairing():
    store_scores(parse_results("A", "B 1-0 A"), MatchStatus.LIVE_1H)

    assert Match.objects.get(id=79).projected_home_team_id == B


@pytest.mark.parametrize(
    ("status", "expected_eliminated"), [(MatchStatus.FT, True), (MatchStatus.PEN, False)]
)
def test_knockout_loser_is_eliminated_only_at_full_time(status, expected_eliminated):
    store_knockout_result(RUNNER_UP_OF_B, status)

    assert Team.objects.get(id=B).eliminated is expected_eliminated


def test_revised_knockout_result_swaps_the_team_that_advances():
    store_knockout_result(RUNNER_UP_OF_B)

    store_knockout_result(B)

    assert Match.objects.get(id=90).home_team_id == B
    assert list_eliminated_ids() & {B, RUNNER_UP_OF_B} == {RUNNER_UP_OF_B}


def test_played_knockout_match_keeps_its_teams_when_a_group_result_is_revised():
    store_knockout_result(B)

    store_scores(parse_results("A", "B 0-1 C"))

    assert Match.objects.get(id=73).home_team_id == B
