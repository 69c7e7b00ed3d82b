from collections import Counter

from tournament.models import (
    STARTED_STATUSES,
    EventType,
    Match,
    MatchEvent,
    MatchStatus,
    Stage,
    Standing,
    Team,
)
from tournament.rules.conduct import Card, calculate_conduct_scores
from tournament.rules.inputs import Group, GroupMatch, GroupTeam, KnockoutMatch, Tournament


class TournamentRows:
    """The stored teams, standings and matches, read in a constant number of queries."""

    def __init__(self) -> None:
        self.teams = list(Team.objects.order_by("group", "id"))
        self.standings = Standing.objects.in_bulk()
        self.matches = list(Match.objects.order_by("id"))
        self.conduct_scores = _read_conduct_scores()

    def build_rule_input(self) -> Tournament:
        group_names = sorted({team.group for team in self.teams})
        return Tournament(
            groups=tuple(map(self._build_group, group_names)),
            knockout_matches=tuple(
                _build_knockout_match(match) for match in self.matches if match.stage != Stage.GROUP
            ),
        )

    def _build_group(self, name: str) -> Group:
        matches = [match for match in self.matches if match.group == name]
        matches.sort(key=lambda match: match.kickoff_utc)
        return Group(
            name,
            teams=tuple(self._build_team(team) for team in self.teams if team.group == name),
            matches=tuple(map(_build_group_match, matches)),
        )

    def _build_team(self, team: Team) -> GroupTeam:
        standing = self.standings.get(team.id)
        return GroupTeam(
            team.id,
            team.name,
            team.world_ranking,
            conduct_score=self.conduct_scores[team.id],
            provider_rank=standing.provider_rank if standing else None,
        )


def _read_conduct_scores() -> Counter[int]:
    # Only finished matches count: a card in a live match does not raise the tournament version.
    rows = MatchEvent.objects.filter(
        type__in=(EventType.YELLOW, EventType.RED),
        is_cancelled=False,
        match__stage=Stage.GROUP,
        match__status=MatchStatus.FT,
    ).values_list("match_id", "team_id", "player_id", "type", "second_yellow")
    return calculate_conduct_scores(
        Card(match_id, team_id, player_id, event_type == EventType.RED, is_second_yellow)
        for match_id, team_id, player_id, event_type, is_second_yellow in rows
    )


def _has_started(match: Match) -> bool:
    return match.status in STARTED_STATUSES


def _build_group_match(match: Match) -> GroupMatch:
    if match.home_team_id is None or match.away_team_id is None:
        raise ValueError(f"Group match {match.id} must have a home_team and an away_team")
    return GroupMatch(
        match.id,
        match.home_team_id,
        match.away_team_id,
        score=(match.home_goals or 0, match.away_goals or 0) if _has_started(match) else None,
        # Without a score, full time must not count as a 0-0 result.
        is_finished=match.status == MatchStatus.FT and match.home_goals is not None,
    )


def _build_knockout_match(match: Match) -> KnockoutMatch:
    if match.home_slot is None or match.away_slot is None:
        raise ValueError(f"Knockout match {match.id} must have a home_slot and an away_slot")
    home_id, away_id = match.source_home_team_id, match.source_away_team_id
    if _has_started(match):
        # Once a match is played, a revision of an earlier result cannot change who played it.
        home_id, away_id = home_id or match.home_team_id, away_id or match.away_team_id
    return KnockoutMatch(
        match.id,
        match.stage,
        slots=(match.home_slot, match.away_slot),
        confirmed_team_ids=(home_id, away_id),
        winner_team_id=match.winner_team_id if match.status == MatchStatus.FT else None,
    )
