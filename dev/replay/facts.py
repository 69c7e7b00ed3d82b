"""The recorded facts of the tournament, indexed for the replay."""

import json
from collections import defaultdict
from datetime import datetime
from pathlib import Path
from typing import Any

JsonObject = dict[str, Any]

DATA_DIRECTORY = Path(__file__).parent / "data"
SEED_DIRECTORY = Path(__file__).parents[2] / "server" / "tournament" / "seed"


def read_records(path: Path) -> list[JsonObject]:
    records: list[JsonObject] = json.loads(path.read_text(encoding="utf-8"))
    return records


def index_by_id(path: Path) -> dict[int, JsonObject]:
    return {record["id"]: record for record in read_records(path)}


def group_by_match_id(path: Path) -> dict[int, list[JsonObject]]:
    records_by_match_id: dict[int, list[JsonObject]] = defaultdict(list)
    for record in read_records(path):
        records_by_match_id[record["matchId"]].append(record)
    return records_by_match_id


TEAMS = index_by_id(SEED_DIRECTORY / "teams.json")
VENUES = index_by_id(SEED_DIRECTORY / "venues.json")
PLAYERS = index_by_id(SEED_DIRECTORY / "players.json")
MATCHES = index_by_id(DATA_DIRECTORY / "matches.json")
EVENTS = group_by_match_id(DATA_DIRECTORY / "events.json")
DISALLOWED_GOALS = group_by_match_id(DATA_DIRECTORY / "disallowed-goals.json")
TEAM_OFFICIAL_CARDS = group_by_match_id(DATA_DIRECTORY / "team-official-cards.json")
LINEUPS = group_by_match_id(DATA_DIRECTORY / "lineups.json")
FINAL_STATS = group_by_match_id(DATA_DIRECTORY / "stats.json")
FINAL_GROUP_RANKS: dict[int, int] = {
    row["teamId"]: row["rank"]
    for row in read_records(DATA_DIRECTORY / "expected" / "group-tables.json")
}
CHECKPOINT_TIMES: dict[str, datetime] = {
    checkpoint["id"]: datetime.fromisoformat(checkpoint["timeUtc"])
    for checkpoint in read_records(DATA_DIRECTORY / "replay-checkpoints.json")
}
