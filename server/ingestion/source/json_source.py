from collections.abc import Callable
from functools import cache
from typing import Any

from ingestion.records import (
    Listing,
    MatchDetailRecord,
    MatchRecord,
    PlayerRecord,
    Record,
    StandingRecord,
)
from ingestion.source import parsing
from ingestion.source.http_client import SourceHttpClient
from ingestion.source.protocol import MatchSource


class JsonMatchSource:
    """The MatchSource for the JSON format in docs/match-source.md."""

    def __init__(self, base_url: str, token: str) -> None:
        self._client = SourceHttpClient(base_url, token)
        self._parsed_bodies_by_path: dict[str, tuple[bytes, Any]] = {}

    def fetch_matches(self) -> Listing[MatchRecord]:
        return self._fetch_parsed("/matches", parsing.parse_matches)

    def fetch_match_detail(self, match_id: int) -> MatchDetailRecord:
        return self._fetch_parsed(f"/matches/{match_id}", parsing.parse_match_detail)

    def fetch_standings(self) -> Listing[StandingRecord]:
        return self._fetch_parsed("/standings", parsing.parse_standings)

    def fetch_players(self) -> Listing[PlayerRecord]:
        return self._fetch_parsed("/players", parsing.parse_players)

    def _fetch_parsed(self, path: str, parse_body: Callable[[str, bytes], Record]) -> Record:
        """Parse each body once, because most polls receive the previous one."""
        body = self._client.fetch_body(path)
        previous = self._parsed_bodies_by_path.get(path)
        result: Record = previous[1] if previous and previous[0] == body else parse_body(path, body)
        self._parsed_bodies_by_path[path] = (body, result)
        return result


@cache
def get_match_source(base_url: str, token: str) -> MatchSource:
    """Return one instance per process, which keeps its connections and ETags between polls."""
    return JsonMatchSource(base_url, token)
