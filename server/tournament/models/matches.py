from django.db import models
from django.db.models import F, Q

from tournament.models.choices import MatchStatus, Stage
from tournament.models.teams import Team


class Venue(models.Model):
    id = models.PositiveSmallIntegerField(primary_key=True)
    name = models.TextField(unique=True)
    city = models.TextField()


class Match(models.Model):
    # The official match number.
    id = models.PositiveIntegerField(primary_key=True)
    stage = models.TextField(choices=Stage)
    group = models.CharField(max_length=1, null=True)
    kickoff_utc = models.DateTimeField()
    venue = models.ForeignKey(Venue, models.PROTECT, related_name="matches")

    # A knockout slot: "1A", "2B", "3ABCDF", "W73" or "L101".
    home_slot = models.TextField(null=True)
    away_slot = models.TextField(null=True)
    home_placeholder = models.TextField(null=True)
    away_placeholder = models.TextField(null=True)
    # The effective pairing: the source's if it has one, otherwise computed from the slots.
    home_team = models.ForeignKey(Team, models.PROTECT, null=True, related_name="home_matches")
    away_team = models.ForeignKey(Team, models.PROTECT, null=True, related_name="away_matches")
    source_home_team = models.ForeignKey(Team, models.PROTECT, null=True, related_name="+")
    source_away_team = models.ForeignKey(Team, models.PROTECT, null=True, related_name="+")
    # The round of 32 pairing if the group tables, live scores included, were final.
    projected_home_team = models.ForeignKey(Team, models.PROTECT, null=True, related_name="+")
    projected_away_team = models.ForeignKey(Team, models.PROTECT, null=True, related_name="+")

    status = models.TextField(choices=MatchStatus, default=MatchStatus.SCHEDULED)
    elapsed = models.PositiveSmallIntegerField(null=True)
    extra = models.PositiveSmallIntegerField(null=True)
    home_goals = models.PositiveSmallIntegerField(null=True)
    away_goals = models.PositiveSmallIntegerField(null=True)
    home_pens = models.PositiveSmallIntegerField(null=True)
    away_pens = models.PositiveSmallIntegerField(null=True)
    winner_team = models.ForeignKey(Team, models.PROTECT, null=True, related_name="+")
    finished_at = models.DateTimeField(null=True)
    # Rises with any change to the match, its events, its stats or its lineups.
    revision = models.PositiveBigIntegerField(default=0)

    class Meta:
        constraints = [
            models.CheckConstraint(name="match_stage_valid", condition=Q(stage__in=Stage.values)),
            models.CheckConstraint(
                name="match_status_valid", condition=Q(status__in=MatchStatus.values)
            ),
            models.CheckConstraint(
                name="match_group_only_in_group_stage",
                condition=Q(stage=Stage.GROUP, group__isnull=False)
                | (~Q(stage=Stage.GROUP) & Q(group__isnull=True)),
            ),
            models.CheckConstraint(
                name="match_teams_differ",
                condition=Q(home_team__lt=F("away_team")) | Q(home_team__gt=F("away_team")),
            ),
            models.CheckConstraint(
                name="match_goals_set_together",
                condition=Q(home_goals__isnull=True, away_goals__isnull=True)
                | Q(home_goals__isnull=False, away_goals__isnull=False),
            ),
            models.CheckConstraint(
                name="match_pens_set_together",
                condition=Q(home_pens__isnull=True, away_pens__isnull=True)
                | Q(home_pens__isnull=False, away_pens__isnull=False),
            ),
            models.CheckConstraint(
                name="match_winner_is_participant",
                condition=Q(winner_team=F("home_team")) | Q(winner_team=F("away_team")),
            ),
        ]
