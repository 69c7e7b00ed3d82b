from collections.abc import Mapping
from functools import lru_cache

from django.db import models, transaction

from common.rows import assign_fields
from tournament.models import Match, Qualification, Standing, Team
from tournament.rules.journey_types import Verdict
from tournament.rules.placeholders import format_placeholder
from tournament.rules.progress import Progress, calculate_progress
from tournament.rules.projection import project_pairings
from tournament.rules.qualification import determine_certainty
from tournament.rules.slots import THIRD_RANK
from tournament.selectors.progress import TournamentRows
from tournament.selectors.snapshot import read_snapshot
from tournament.services.versions import calculate_next_version

QUALIFICATION_BY_VERDICT = {
    Verdict.THROUGH: Qualification.THROUGH,
    Verdict.OUT: Qualification.OUT,
    Verdict.DEPENDS: Qualification.UNDECIDED,
}


@transaction.atomic(savepoint=False)
def recompute_progress() -> bool:
    """Derive standings, qualification and the bracket from the stored results.

    The caller holds the tournament state lock, and bumps the version if this returns True,
    which it does when any row changed.
    """
    rows = TournamentRows()
    progress = calculate_progress(rows.build_rule_input())
    changes = [
        *_save_standings(progress, rows.standings),
        *_save_teams(progress, rows.teams),
        *_save_pairings(progress, rows.matches),
    ]
    return any(changes)


@lru_cache(maxsize=1)
def warm_progress_cache(version: int) -> None:
    """Memoise the group scenarios in this process, once per tournament `version`.

    Enumerating them is the slow part of recompute_progress, and a live goal does not change them.
    """
    with read_snapshot():
        tournament = TournamentRows().build_rule_input()
    # There is no group before load_tournament has run.
    if tournament.groups:
        determine_certainty(tournament)


def _save_standings(progress: Progress, standings: Mapping[int, Standing]) -> list[bool]:
    changes = []
    for group, table in progress.tables.items():
        for row in table:
            is_third = row.official_rank == THIRD_RANK
            values = {
                "rank": row.rank,
                "official_rank": row.official_rank,
                "third_place_rank": progress.third_place_ranks[group] if is_third else None,
                "played": row.played,
                "won": row.won,
                "drawn": row.drawn,
                "lost": row.lost,
                "gf": row.record.goals_for,
                "ga": row.record.goals_for - row.record.goal_difference,
                "points": row.record.points,
                "conduct_score": row.record.conduct_score,
                "is_live": row.is_live,
            }
            if standing := standings.get(row.team_id):
                changes.append(_save_fields(standing, assign_fields(standing, values)))
            else:
                Standing.objects.create(team_id=row.team_id, **values)
                changes.append(True)
    return changes


def _save_teams(progress: Progress, teams: list[Team]) -> list[bool]:
    changes = []
    for team in teams:
        values = {
            "qualification": QUALIFICATION_BY_VERDICT[progress.certainty.verdicts[team.id]],
            "eliminated": progress.is_eliminated(team.id),
        }
        changes.append(_save_fields(team, assign_fields(team, values)))
    return changes


def _save_pairings(progress: Progress, matches: list[Match]) -> list[bool]:
    projections = project_pairings(progress)
    changes = []
    for match in matches:
        if pairing := progress.bracket.get(match.id):
            projected_home_id, projected_away_id = projections.get(match.id, (None, None))
            values = {
                "home_team_id": pairing.team_ids[0],
                "away_team_id": pairing.team_ids[1],
                "home_placeholder": format_placeholder(progress, pairing.match, 0),
                "away_placeholder": format_placeholder(progress, pairing.match, 1),
            }
            if changed_names := assign_fields(match, values):
                match.revision = calculate_next_version(match.revision)
                changed_names.add("revision")
            # A projection is not part of the match response, so it leaves the revision alone.
            changed_names |= assign_fields(
                match,
                {
                    "projected_home_team_id": projected_home_id,
                    "projected_away_team_id": projected_away_id,
                },
            )
            changes.append(_save_fields(match, changed_names))
    return changes


def _save_fields(row: models.Model, field_names: set[str]) -> bool:
    if field_names:
        row.save(update_fields=field_names)
    return bool(field_names)
