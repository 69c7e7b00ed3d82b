from collections.abc import Callable
from functools import cache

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

    def fetch_matches(self) -> Listing[MatchRecord]:
        return self._fetch_parsed("/matches", parsing.parse_matches)

    def fetch_match_detail(self, match_id: int) -> MatchDetailRecord:
        return self._fetch_parsed(f"/matches/{match_id}", parsing.parse_match_detail)

    def fetch_standings(self) -> Listing[StandingRecord]:
        return self._fetch_parsed("/standings", parsing.parse_standings)

    def fetch_players(self) -> Listing[PlayerRecord]:
        return self._fetch_parsed("/players", parsing.parse_players)

    def _fetch_parsed(self, path: str, parse_body: Callable[[str, bytes], Record]) -> Record:
        return parse_body(path, self._client.fetch_body(path))


@cache
def get_match_source(base_url: str, token: str) -> MatchSource:
    """Return one instance per process, which keeps its connections and ETags between polls."""
    return JsonMatchSource(base_url, token)
