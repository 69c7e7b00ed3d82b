"""A match source for respx, whose JSON the test edits."""

import hashlib
import json

import httpx

from tournament.models import Match

SOURCE_URL = "https://source.test/v1"


class FakeSource:
    def __init__(self):
        self.matches = {match.id: build_match_json(match) for match in Match.objects.order_by("id")}
        self.details = {match_id: {} for match_id in self.matches}
        self.standings = []
        self.players = []
        # A response or an exception that replaces the reply for a path.
        self.overrides = {}
        self.requested_paths = []
        self.not_modified_count = 0

    def __call__(self, request):
        path = request.url.path.removeprefix("/v1")
        self.requested_paths.append(path)
        if isinstance(override := self.overrides.get(path), Exception):
            raise override
        if override:
            return override
        body = json.dumps(self._build_json(path)).encode()
        etag = f'"{hashlib.sha256(body).hexdigest()}"'
        if request.headers.get("If-None-Match") == etag:
            self.not_modified_count += 1
            return httpx.Response(304)
        return httpx.Response(200, content=body, headers={"ETag": etag})

    def report_match(self, match_id, status, score=None, events=(), **fields):
        home_goals, away_goals = score or (None, None)
        self.matches[match_id] |= {
            "status": status,
            "homeGoals": home_goals,
            "awayGoals": away_goals,
            **fields,
        }
        self.details[match_id]["events"] = list(events)

    def keep_matches(self, *match_ids):
        self.matches = {match_id: self.matches[match_id] for match_id in match_ids}

    def _build_json(self, path):
        match path.split("/")[1:]:
            case ["matches"]:
                return list(self.matches.values())
            case ["matches", match_id]:
                return {"match": self.matches[int(match_id)], **self.details[int(match_id)]}
            case ["standings"]:
                return self.standings
            case ["players"]:
                return self.players


def build_match_json(match):
    return {
        "id": match.id,
        "kickoffUtc": match.kickoff_utc.isoformat(),
        "status": "SCHEDULED",
        "homeTeamId": match.home_team_id,
        "awayTeamId": match.away_team_id,
    }


def build_event_json(event_id="e1", event_type="GOAL", **fields):
    """An event of Mexico, the home team of match 1."""
    defaults = {"teamId": 1, "minute": 23, "playerId": 116, "playerName": "Julián Quiñones"}
    return {"id": event_id, "type": event_type, **defaults, **fields}


def build_lineup_json(team_id=1, **fields):
    starter_ids = [team_id * 100 + number for number in range(1, 12)]
    return {"teamId": team_id, "formation": "4-3-3", "starterPlayerIds": starter_ids, **fields}


def build_stats_json(team_id=1, **fields):
    counts = {"possession": 61, "shots": 16, "shotsOnTarget": 4, "corners": 3, "fouls": 12}
    return {"teamId": team_id, **counts, **fields}
