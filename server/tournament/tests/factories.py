from datetime import UTC, date, datetime

from factory import LazyAttribute, SelfAttribute, Sequence, SubFactory
from factory.django import DjangoModelFactory

from tournament import models

# Above every seeded id, so that factories also work beside the loaded tournament.
FIRST_ID = 10_000


class TeamFactory(DjangoModelFactory):
    class Meta:
        model = models.Team

    id = Sequence(lambda index: FIRST_ID + index)
    name = Sequence(lambda index: f"Team {index}")
    code = Sequence(lambda index: f"{index % 0x1000:03x}")
    flag_code = "mx"
    primary_color = "#006847"
    secondary_color = "#CE1126"
    group = "A"
    world_ranking = Sequence(lambda index: index + 1)


class StandingFactory(DjangoModelFactory):
    class Meta:
        model = models.Standing

    team = SubFactory(TeamFactory)
    rank = 1
    official_rank = SelfAttribute("rank")


class PlayerFactory(DjangoModelFactory):
    class Meta:
        model = models.Player

    id = Sequence(lambda index: FIRST_ID + index)
    team = SubFactory(TeamFactory)
    name = Sequence(lambda index: f"Player {index}")
    short_name = LazyAttribute(lambda player: player.name.split()[-1])
    number = Sequence(lambda index: index % 26 + 1)
    position = models.Position.MF
    date_of_birth = date(2000, 1, 1)
    club = "Club"


class VenueFactory(DjangoModelFactory):
    class Meta:
        model = models.Venue
        django_get_or_create = ["id"]

    id = FIRST_ID
    name = "Test Stadium"
    city = "Test City"


class MatchFactory(DjangoModelFactory):
    class Meta:
        model = models.Match

    id = Sequence(lambda index: FIRST_ID + index)
    stage = models.Stage.GROUP
    group = LazyAttribute(lambda match: "A" if match.stage == models.Stage.GROUP else None)
    kickoff_utc = datetime(2026, 6, 11, 19, tzinfo=UTC)
    venue = SubFactory(VenueFactory)
    home_team = SubFactory(TeamFactory)
    away_team = SubFactory(TeamFactory)


class MatchEventFactory(DjangoModelFactory):
    class Meta:
        model = models.MatchEvent

    match = SubFactory(MatchFactory)
    source_id = Sequence(lambda index: f"e{index}")
    sequence = Sequence(lambda index: index)
    minute = 23
    type = models.EventType.GOAL
    team = SelfAttribute("match.home_team")


class MatchStatsFactory(DjangoModelFactory):
    class Meta:
        model = models.MatchStats

    match = SubFactory(MatchFactory)
    team = SelfAttribute("match.home_team")
    possession = 50
    shots = 10
    shots_on_target = 4
    corners = 5
    fouls = 12


class MatchLineupFactory(DjangoModelFactory):
    class Meta:
        model = models.MatchLineup

    match = SubFactory(MatchFactory)
    team = SelfAttribute("match.home_team")
    formation = "4-3-3"
    starter_player_ids = list(range(1, 12))
