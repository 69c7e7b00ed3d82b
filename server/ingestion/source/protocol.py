from datetime import timedelta
from typing import Protocol

from ingestion.records import Listing, MatchDetailRecord, MatchRecord, PlayerRecord, StandingRecord


class SourceError(Exception):
    """The source gave no usable reply. `retry_after` is the pause that it asked for."""

    def __init__(self, message: str, retry_after: timedelta = timedelta()) -> None:
        super().__init__(message)
        self.retry_after = retry_after


class MatchSource(Protocol):
    """A match data provider.

    Each method returns the provider's current data, changed or not, or raises SourceError.
    Methods are called from several threads and must not use the database.
    """

    def fetch_matches(self) -> Listing[MatchRecord]: ...

    def fetch_match_detail(self, match_id: int) -> MatchDetailRecord: ...

    def fetch_standings(self) -> Listing[StandingRecord]: ...

    def fetch_players(self) -> Listing[PlayerRecord]: ...
