"""Sample in-match stats, which converge on the recorded totals at the final whistle."""

import math
from datetime import datetime

from dev.replay import facts
from dev.replay.events import select_valid_goals
from dev.replay.facts import JsonObject
from dev.replay.match_replay import MatchReplay

MAX_POSSESSION_DEVIATION = 7


def list_stats(match: MatchReplay, at: datetime) -> list[JsonObject]:
    clock = match.get_clock(at)
    if clock.elapsed is None:
        return []
    progress = min(1, clock.elapsed / match.periods[-1].rule.last_minute)
    deviation = round(
        MAX_POSSESSION_DEVIATION * (1 - progress) * math.sin(match.id + clock.elapsed / 9)
    )
    goals = [
        goal for goal in select_valid_goals(match.list_events(at)) if goal["type"] != "OWN_GOAL"
    ]
    rows = []
    for totals in facts.FINAL_STATS[match.id]:
        is_home = totals["teamId"] == match.team_ids[0]
        row = totals | {
            key: math.floor(totals[key] * progress)
            for key in ("shots", "shotsOnTarget", "corners", "fouls")
        }
        if progress < 1:
            goal_count = sum(goal["teamId"] == totals["teamId"] for goal in goals)
            row["shotsOnTarget"] = max(row["shotsOnTarget"], goal_count)
            row["shots"] = max(row["shots"], row["shotsOnTarget"])
            row["possession"] += deviation if is_home else -deviation
        rows.append(row)
    return rows
