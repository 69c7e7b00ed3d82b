from django.contrib.postgres.fields import ArrayField
from django.db import models
from django.db.models import F, Q

from tournament.models.choices import Position, Qualification

HEX_COLOR_PATTERN = r"^#[0-9A-Fa-f]{6}$"


class Team(models.Model):
    id = models.PositiveIntegerField(primary_key=True)
    name = models.TextField(unique=True)
    code = models.CharField(max_length=3, unique=True)
    flag_code = models.TextField()
    flag_url = models.URLField(null=True)
    primary_color = models.CharField(max_length=7)
    secondary_color = models.CharField(max_length=7)
    group = models.CharField(max_length=1)
    aliases = ArrayField(models.TextField(), default=list)
    world_ranking = models.PositiveSmallIntegerField()
    eliminated = models.BooleanField(default=False)
    qualification = models.TextField(choices=Qualification, default=Qualification.UNDECIDED)

    class Meta:
        constraints = [
            models.CheckConstraint(name="team_group_valid", condition=Q(group__regex=r"^[A-L]$")),
            models.CheckConstraint(
                name="team_colors_valid",
                condition=Q(
                    primary_color__regex=HEX_COLOR_PATTERN, secondary_color__regex=HEX_COLOR_PATTERN
                ),
            ),
            models.CheckConstraint(
                name="team_qualification_valid", condition=Q(qualification__in=Qualification.values)
            ),
        ]


class Standing(models.Model):
    team = models.OneToOneField(Team, models.CASCADE, primary_key=True, related_name="standing")
    # Row order: points, goal difference, goals for, provider_rank.
    rank = models.PositiveSmallIntegerField()
    # Order under the official rules, which apply head-to-head results first.
    official_rank = models.PositiveSmallIntegerField()
    provider_rank = models.PositiveSmallIntegerField(null=True)
    third_place_rank = models.PositiveSmallIntegerField(null=True)
    played = models.PositiveSmallIntegerField(default=0)
    won = models.PositiveSmallIntegerField(default=0)
    drawn = models.PositiveSmallIntegerField(default=0)
    lost = models.PositiveSmallIntegerField(default=0)
    gf = models.PositiveSmallIntegerField(default=0)
    ga = models.PositiveSmallIntegerField(default=0)
    points = models.PositiveSmallIntegerField(default=0)
    conduct_score = models.SmallIntegerField(default=0)
    is_live = models.BooleanField(default=False)

    class Meta:
        constraints = [
            models.CheckConstraint(
                name="standing_ranks_valid",
                condition=Q(rank__range=(1, 4), official_rank__range=(1, 4)),
            ),
            models.CheckConstraint(
                name="standing_results_sum_to_played",
                condition=Q(played=F("won") + F("drawn") + F("lost")),
            ),
        ]


class Player(models.Model):
    id = models.PositiveIntegerField(primary_key=True)
    team = models.ForeignKey(Team, models.CASCADE, related_name="players")
    name = models.TextField()
    short_name = models.TextField()
    number = models.PositiveSmallIntegerField(null=True)
    position = models.TextField(choices=Position)
    date_of_birth = models.DateField(null=True)
    # The match source reports an age and no date of birth.
    source_age = models.PositiveSmallIntegerField(null=True)
    club = models.TextField()
    rating = models.FloatField(null=True)
    # A replaced player keeps the row, because events and lineups refer to the id.
    is_in_squad = models.BooleanField(default=True)
    photo = models.ForeignKey(
        "images.RemoteImage", models.SET_NULL, null=True, related_name="players"
    )

    class Meta:
        constraints = [
            models.CheckConstraint(
                name="player_position_valid", condition=Q(position__in=Position.values)
            ),
            models.CheckConstraint(name="player_rating_valid", condition=Q(rating__range=(0, 10))),
            models.CheckConstraint(
                name="player_age_known",
                condition=Q(date_of_birth__isnull=False) | Q(source_age__isnull=False),
            ),
        ]
