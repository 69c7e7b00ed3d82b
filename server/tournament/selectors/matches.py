from dataclasses import dataclass

from django.db.models import Count, F, OuterRef, Q, QuerySet, Subquery
from django.db.models.functions import Coalesce
from django.shortcuts import get_object_or_404

from tournament.models import EventType, Match, MatchEvent, MatchLineup, MatchStats, Player
from tournament.selectors.snapshot import read_snapshot


@dataclass(frozen=True)
class MatchDetail:
    match: Match
    events: list[MatchEvent]
    stats: list[MatchStats]
    lineups: list[MatchLineup]


def select_matches() -> QuerySet[Match]:
    """Return matches in kick-off order, with everything that MatchSerializer reads."""
    return (
        Match.objects.select_related("venue")
        .annotate(
            home_red_cards=count_red_cards("home_team"),
            away_red_cards=count_red_cards("away_team"),
        )
        .order_by("kickoff_utc", "id")
    )


def count_red_cards(team_field: str) -> Count:
    # A card with no player_id is a team official's, and leaves the team with eleven players.
    return Count(
        "events",
        filter=Q(
            events__type=EventType.RED,
            events__team=F(team_field),
            events__player_id__isnull=False,
            events__is_cancelled=False,
        ),
    )


@read_snapshot()
def get_match_detail(match_id: int) -> MatchDetail:
    match = get_object_or_404(select_matches(), id=match_id)
    short_name = Subquery(Player.objects.filter(id=OuterRef("player_id")).values("short_name"))
    events = match.events.annotate(player_short_name=Coalesce(short_name, "player_name"))
    return MatchDetail(
        match=match,
        events=list(events.order_by("sequence")),
        stats=list(match.stats.order_by("team_id")),
        lineups=list(match.lineups.order_by("team_id")),
    )
