"""Player ids here are not foreign keys: the source can name a player before its squad list does."""

from django.contrib.postgres.fields import ArrayField
from django.db import models
from django.db.models import Q
from django.utils import timezone

from tournament.models.choices import EventType, Period
from tournament.models.matches import Match
from tournament.models.teams import Team


class MatchEvent(models.Model):
    match = models.ForeignKey(Match, models.CASCADE, related_name="events")
    source_id = models.TextField()
    # The index in the match's timeline.
    sequence = models.PositiveSmallIntegerField()
    period = models.TextField(choices=Period, null=True)
    minute = models.PositiveSmallIntegerField()
    extra = models.PositiveSmallIntegerField(null=True)
    type = models.TextField(choices=EventType)
    # For OWN_GOAL, the team that is credited with the goal.
    team = models.ForeignKey(Team, models.PROTECT, related_name="events")
    # Null on a card that a team official received.
    player_id = models.PositiveIntegerField(null=True)
    player_name = models.TextField(default="")
    assist_player_id = models.PositiveIntegerField(null=True)
    assist_name = models.TextField(null=True)
    player_off_id = models.PositiveIntegerField(null=True)
    player_off_name = models.TextField(null=True)
    second_yellow = models.BooleanField(default=False)
    kick_number = models.PositiveSmallIntegerField(null=True)
    is_cancelled = models.BooleanField(default=False)
    # For VAR_DISALLOWED, the source_id of the goal that it cancels.
    goal_event_id = models.TextField(null=True)
    # For a goal, the score after it.
    home_goals = models.PositiveSmallIntegerField(null=True)
    away_goals = models.PositiveSmallIntegerField(null=True)

    class Meta:
        constraints = [
            models.UniqueConstraint(name="event_source_id_unique", fields=["match", "source_id"]),
            models.CheckConstraint(name="event_type_valid", condition=Q(type__in=EventType.values)),
            models.CheckConstraint(
                name="event_period_valid", condition=Q(period__in=Period.values)
            ),
        ]


class MatchStats(models.Model):
    match = models.ForeignKey(Match, models.CASCADE, related_name="stats")
    team = models.ForeignKey(Team, models.PROTECT, related_name="+")
    possession = models.PositiveSmallIntegerField()
    shots = models.PositiveSmallIntegerField()
    shots_on_target = models.PositiveSmallIntegerField()
    corners = models.PositiveSmallIntegerField()
    fouls = models.PositiveSmallIntegerField()

    class Meta:
        constraints = [
            models.UniqueConstraint(name="stats_team_unique", fields=["match", "team"]),
            models.CheckConstraint(name="stats_possession_valid", condition=Q(possession__lte=100)),
        ]


class MatchLineup(models.Model):
    match = models.ForeignKey(Match, models.CASCADE, related_name="lineups")
    team = models.ForeignKey(Team, models.PROTECT, related_name="lineups")
    formation = models.TextField()
    captain_player_id = models.PositiveIntegerField(null=True)
    starter_player_ids = ArrayField(models.PositiveIntegerField())
    bench_player_ids = ArrayField(models.PositiveIntegerField(), default=list)
    published_at = models.DateTimeField(default=timezone.now)

    class Meta:
        constraints = [models.UniqueConstraint(name="lineup_team_unique", fields=["match", "team"])]
