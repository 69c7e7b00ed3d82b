"""The source's group tables, from finished matches."""

from datetime import datetime

from dev.replay import facts
from dev.replay.facts import JsonObject
from dev.replay.match_replay import MatchReplay


def calculate_row(team_id: int, finished_matches: list[MatchReplay], at: datetime) -> JsonObject:
    scores = [
        match.count_goals(at) if match.team_ids[0] == team_id else match.count_goals(at)[::-1]
        for match in finished_matches
        if team_id in match.team_ids
    ]
    won = sum(scored > conceded for scored, conceded in scores)
    drawn = sum(scored == conceded for scored, conceded in scores)
    return {
        "group": facts.TEAMS[team_id]["group"],
        "teamId": team_id,
        "played": len(scores),
        "won": won,
        "drawn": drawn,
        "lost": len(scores) - won - drawn,
        "gf": sum(scored for scored, _ in scores),
        "ga": sum(conceded for _, conceded in scores),
        "points": 3 * won + drawn,
    }


def calculate_group_table(group_matches: list[MatchReplay], at: datetime) -> list[JsonObject]:
    finished_matches = [match for match in group_matches if match.get_clock(at).status == "FT"]
    is_complete = len(finished_matches) == len(group_matches)

    def get_sort_key(row: JsonObject) -> tuple[int, int, int, int]:
        team_id = row["teamId"]
        tiebreak_rank = (
            facts.FINAL_GROUP_RANKS[team_id]
            if is_complete
            else facts.TEAMS[team_id]["worldRanking"]
        )
        return -row["points"], row["ga"] - row["gf"], -row["gf"], tiebreak_rank

    team_ids = {team_id for match in group_matches for team_id in match.team_ids}
    rows = [calculate_row(team_id, finished_matches, at) for team_id in team_ids]
    return [row | {"rank": rank} for rank, row in enumerate(sorted(rows, key=get_sort_key), 1)]
