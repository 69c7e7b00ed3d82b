from django.db import models


class Stage(models.TextChoices):
    GROUP = "GROUP"
    R32 = "R32"
    R16 = "R16"
    QF = "QF"
    SF = "SF"
    THIRD = "THIRD"
    FINAL = "FINAL"


class MatchStatus(models.TextChoices):
    SCHEDULED = "SCHEDULED"
    LIVE_1H = "LIVE_1H"
    HT = "HT"
    LIVE_2H = "LIVE_2H"
    ET = "ET"
    PEN = "PEN"
    FT = "FT"
    POSTPONED = "POSTPONED"
    SUSPENDED = "SUSPENDED"


class EventType(models.TextChoices):
    GOAL = "GOAL"
    OWN_GOAL = "OWN_GOAL"
    PENALTY_GOAL = "PENALTY_GOAL"
    YELLOW = "YELLOW"
    RED = "RED"
    SUB = "SUB"
    VAR_DISALLOWED = "VAR_DISALLOWED"
    SHOOTOUT_GOAL = "SHOOTOUT_GOAL"
    SHOOTOUT_MISS = "SHOOTOUT_MISS"


class Period(models.TextChoices):
    FIRST_HALF = "1H"
    HALF_TIME = "HT"
    SECOND_HALF = "2H"
    EXTRA_TIME_BREAK = "ET_BREAK"
    EXTRA_TIME_FIRST_HALF = "ET1"
    EXTRA_TIME_HALF_TIME = "ET_HT"
    EXTRA_TIME_SECOND_HALF = "ET2"
    SHOOTOUT = "PEN"
    POST_MATCH = "POST_MATCH"


class Position(models.TextChoices):
    GK = "GK"
    DF = "DF"
    MF = "MF"
    FW = "FW"


class Qualification(models.TextChoices):
    """Whether a team is certain to reach, or to miss, the round of 32."""

    UNDECIDED = "UNDECIDED"
    THROUGH = "THROUGH"
    OUT = "OUT"


IN_PROGRESS_STATUSES = (
    MatchStatus.LIVE_1H,
    MatchStatus.HT,
    MatchStatus.LIVE_2H,
    MatchStatus.ET,
    MatchStatus.PEN,
    MatchStatus.SUSPENDED,
)
STARTED_STATUSES = (*IN_PROGRESS_STATUSES, MatchStatus.FT)
GOAL_EVENT_TYPES = (EventType.GOAL, EventType.OWN_GOAL, EventType.PENALTY_GOAL)
