from tournament.models.choices import (
    GOAL_EVENT_TYPES,
    IN_PROGRESS_STATUSES,
    STARTED_STATUSES,
    EventType,
    MatchStatus,
    Period,
    Position,
    Qualification,
    Stage,
)
from tournament.models.match_details import MatchEvent, MatchLineup, MatchStats
from tournament.models.matches import Match, Venue
from tournament.models.state import TournamentState
from tournament.models.teams import Player, Standing, Team

__all__ = [
    "GOAL_EVENT_TYPES",
    "IN_PROGRESS_STATUSES",
    "STARTED_STATUSES",
    "EventType",
    "Match",
    "MatchEvent",
    "MatchLineup",
    "MatchStats",
    "MatchStatus",
    "Period",
    "Player",
    "Position",
    "Qualification",
    "Stage",
    "Standing",
    "Team",
    "TournamentState",
    "Venue",
]
