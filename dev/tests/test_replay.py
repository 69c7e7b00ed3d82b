from datetime import timedelta

import pytest

from dev.replay import facts
from dev.replay.facts import CHECKPOINT_TIMES
from dev.replay.tournament_replay import TournamentReplay

SECOND = timedelta(seconds=1)
RESULT_KEYS = ("homeTeamId", "awayTeamId", "homeGoals", "awayGoals", "homePens", "awayPens")


@pytest.fixture(scope="module")
def replay():
    return TournamentReplay()


def select_fields(record, keys):
    return tuple(record[key] for key in keys)


@pytest.mark.parametrize(
    ("checkpoint", "match_id", "expected"),
    [
        ("before-opening", 1, ("SCHEDULED", None, None, None, None)),
        ("last-group-matchday", 69, ("LIVE_1H", 27, None, 0, 0)),
        ("last-group-matchday", 70, ("LIVE_1H", 27, None, 0, 1)),
        ("two-live-matches", 69, ("LIVE_2H", 90, 4, 3, 2)),
        ("two-live-matches", 70, ("LIVE_2H", 90, 4, 1, 3)),
        ("penalty-shootout", 74, ("PEN", 120, None, 1, 1)),
        ("knockout-added-time", 75, ("LIVE_2H", 90, 1, 1, 0)),
        ("team-eliminated", 91, ("FT", 90, None, 1, 2)),
        ("after-final", 104, ("FT", 120, None, 1, 0)),
    ],
)
def test_checkpoint_agrees_with_its_description(replay, checkpoint, match_id, expected):
    match = replay.get_match(match_id, CHECKPOINT_TIMES[checkpoint])

    assert (
        select_fields(match, ("status", "elapsed", "extra", "homeGoals", "awayGoals")) == expected
    )


def test_replay_ends_with_every_recorded_result(replay):
    keys = ("id", *RESULT_KEYS, "winnerTeamId")

    matches = replay.list_matches(CHECKPOINT_TIMES["after-final"])

    assert [select_fields(match, keys) for match in matches] == [
        select_fields(record, keys) for record in facts.MATCHES.values()
    ]


def test_replay_ends_with_recorded_stats(replay):
    detail = replay.get_match_detail(74, CHECKPOINT_TIMES["after-final"])

    assert detail["stats"] == facts.FINAL_STATS[74]


def test_replay_ends_with_recorded_group_ranks(replay):
    standings = replay.list_standings(CHECKPOINT_TIMES["after-final"])

    assert {row["teamId"]: row["rank"] for row in standings} == facts.FINAL_GROUP_RANKS


def test_events_keep_their_recorded_order(replay):
    for match_id, match in replay.matches.items():
        expected_ids = [event["id"] for event in facts.EVENTS[match_id]]

        event_ids = [event["id"] for event in match.list_events(CHECKPOINT_TIMES["after-final"])]

        assert [event_id for event_id in event_ids if event_id in expected_ids] == expected_ids


def test_knockout_team_is_hidden_until_its_feeder_match_ends(replay):
    feeder_end = replay.matches[74].end

    assert replay.get_match(89, feeder_end - SECOND)["homeTeamId"] is None
    assert replay.get_match(89, feeder_end)["homeTeamId"] == facts.MATCHES[74]["winnerTeamId"]


def test_third_placed_team_is_hidden_until_group_stage_ends(replay):
    match = replay.get_match(74, CHECKPOINT_TIMES["two-live-matches"])

    assert (match["homeTeamId"], match["awayTeamId"]) == (facts.MATCHES[74]["homeTeamId"], None)


def test_lineups_appear_one_hour_before_kickoff(replay):
    publication_time = replay.matches[1].start - timedelta(hours=1)

    assert replay.get_match_detail(1, publication_time - SECOND)["lineups"] == []
    assert len(replay.get_match_detail(1, publication_time)["lineups"]) == 2


def test_delayed_kickoff_moves_only_after_its_scheduled_time(replay):
    match = replay.matches[79]

    assert replay.get_match(79, match.scheduled_start)["kickoffUtc"] == "2026-07-01T01:00:00Z"
    assert replay.get_match(79, match.start - SECOND)["kickoffUtc"] == "2026-07-01T02:00:00Z"


def test_disallowed_goal_counts_until_its_review(replay):
    match = replay.matches[39]
    review = next(item for item in match.timed_events if item.event["type"] == "VAR_DISALLOWED")

    assert sum(match.count_goals(review.time - SECOND)) == 1
    assert sum(match.count_goals(review.time)) == 0


def test_shootout_reveals_one_kick_at_a_time(replay):
    detail = replay.get_match_detail(74, CHECKPOINT_TIMES["penalty-shootout"])

    kick_numbers = [event["kickNumber"] for event in detail["events"] if event["period"] == "PEN"]
    assert kick_numbers == [1, 2, 3, 4, 5]


def test_no_player_is_rated_before_opening_match(replay):
    players = replay.list_players(CHECKPOINT_TIMES["before-opening"])

    assert {player["rating"] for player in players} == {None}


def test_change_times_separate_every_goal_of_a_match(replay):
    change_times = replay.list_change_times()

    goal_totals = {sum(replay.matches[69].count_goals(time)) for time in change_times}

    assert goal_totals == set(range(7))
