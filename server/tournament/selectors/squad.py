from dataclasses import dataclass, fields

from dateutil.relativedelta import relativedelta
from django.db.models import Q
from django.utils import timezone

from tournament.models import STARTED_STATUSES, MatchEvent, Player, Team
from tournament.rules.player_totals import PlayerEvent, PlayerTotals, calculate_player_totals


@dataclass(frozen=True)
class SquadMember:
    player: Player
    totals: PlayerTotals

    @property
    def age(self) -> int | None:
        if self.player.date_of_birth is None:
            return self.player.source_age
        return relativedelta(timezone.now().date(), self.player.date_of_birth).years

    @property
    def photo_url(self) -> str | None:
        return self.player.photo.public_url if self.player.photo else None


def list_squad_members(team: Team) -> list[SquadMember]:
    # A lineup is published before kick-off, and is no appearance until then.
    lineups = team.lineups.filter(match__status__in=STARTED_STATUSES)
    # Filtered by match and not by team, because an own goal carries the opponent's team id.
    event_rows = (
        MatchEvent.objects.filter(Q(match__home_team=team) | Q(match__away_team=team))
        .filter(is_cancelled=False)
        .order_by("match__kickoff_utc", "sequence")
        .values(*(event_field.name for event_field in fields(PlayerEvent)))
    )
    totals_by_player_id = calculate_player_totals(
        dict(lineups.values_list("match_id", "starter_player_ids")),
        (PlayerEvent(**row) for row in event_rows),
    )
    players = team.players.filter(is_in_squad=True).select_related("photo").order_by("number", "id")
    return [SquadMember(player, totals_by_player_id[player.id]) for player in players]
