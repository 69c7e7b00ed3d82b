from dataclasses import dataclass

from tournament.models import Match, Standing, Team
from tournament.selectors.matches import select_matches
from tournament.selectors.snapshot import get_tournament_state, read_snapshot


@dataclass(frozen=True)
class Tournament:
    version: int
    teams: list[Team]
    matches: list[Match]
    standings: list[Standing]

    @property
    def projected_matches(self) -> list[Match]:
        return [
            match
            for match in self.matches
            if match.projected_home_team_id and match.projected_away_team_id
        ]


@read_snapshot()
def get_tournament() -> Tournament:
    return Tournament(
        version=get_tournament_state().version,
        teams=list(Team.objects.order_by("id")),
        matches=list(select_matches()),
        standings=list(Standing.objects.select_related("team").order_by("team__group", "rank")),
    )
