"""The source's players, with sample ratings."""

import random
from collections import defaultdict
from datetime import date, datetime
from statistics import fmean

from dateutil.relativedelta import relativedelta

from dev.replay import facts
from dev.replay.events import select_valid_goals
from dev.replay.facts import JsonObject
from dev.replay.match_replay import MatchReplay

LAST_RATED_SUBSTITUTION_MINUTE = 80
MAX_RATING = 9.9
WIN_BONUS = 0.4
GOAL_BONUS = 0.9
ASSIST_BONUS = 0.5


def rate_players(match: MatchReplay) -> dict[int, float]:
    events = match.list_events(match.end)
    player_ids = [
        player_id for lineup in facts.LINEUPS[match.id] for player_id in lineup["starterPlayerIds"]
    ] + [
        event["playerId"]
        for event in events
        if event["type"] == "SUB" and event["minute"] <= LAST_RATED_SUBSTITUTION_MINUTE
    ]
    goals = [goal for goal in select_valid_goals(events) if goal["type"] != "OWN_GOAL"]
    winner_id = match.get_leader_id(match.end)
    generator = random.Random(match.id)
    return {
        player_id: min(
            MAX_RATING,
            generator.uniform(6.0, 7.2)
            + WIN_BONUS * (facts.PLAYERS[player_id]["teamId"] == winner_id)
            + GOAL_BONUS * sum(goal["playerId"] == player_id for goal in goals)
            + ASSIST_BONUS * sum(goal.get("assistPlayerId") == player_id for goal in goals),
        )
        for player_id in player_ids
    }


def list_players(finished_matches: list[MatchReplay], at: datetime) -> list[JsonObject]:
    ratings: dict[int, list[float]] = defaultdict(list)
    for match in finished_matches:
        for player_id, rating in rate_players(match).items():
            ratings[player_id].append(rating)
    return [
        {key: player[key] for key in ("id", "teamId", "name", "number", "position", "club")}
        | {
            "age": relativedelta(at.date(), date.fromisoformat(player["dateOfBirth"])).years,
            "photoUrl": None,
            "rating": round(fmean(ratings[player_id]), 1) if player_id in ratings else None,
        }
        for player_id, player in facts.PLAYERS.items()
    ]
