"""Assigns wall-clock times to the periods of a match.

The facts hold no wall-clock times and no announced added time. The durations below are chosen so
that the recorded times of the checkpoints hold.
"""

from dataclasses import dataclass
from datetime import datetime, timedelta

from dev.replay.facts import JsonObject

MINUTE = timedelta(minutes=1)
SHOOTOUT_FIRST_KICK_DELAY = timedelta(seconds=210)
SHOOTOUT_KICK_INTERVAL = timedelta(seconds=67)
SHOOTOUT_END_DELAY = timedelta(seconds=5)
SUSPENSIONS_AT_HALF_TIME = {42: timedelta(hours=2)}


@dataclass(frozen=True)
class MatchClock:
    status: str
    elapsed: int | None = None
    extra: int | None = None


@dataclass(frozen=True)
class PeriodRule:
    name: str
    status: str
    last_minute: int
    first_minute: int | None = None  # None while the clock is stopped.
    minimum_added_minutes: int = 0
    duration: timedelta = timedelta()  # Only for a stopped clock.


FIRST_HALF = PeriodRule("1H", "LIVE_1H", 45, first_minute=1, minimum_added_minutes=5)
HALF_TIME = PeriodRule("HT", "HT", 45, duration=17 * MINUTE)
SECOND_HALF = PeriodRule("2H", "LIVE_2H", 90, first_minute=46, minimum_added_minutes=6)
EXTRA_TIME = [
    PeriodRule("ET_BREAK", "ET", 90, duration=7 * MINUTE),
    PeriodRule("ET1", "ET", 105, first_minute=91, minimum_added_minutes=2),
    PeriodRule("ET_HT", "ET", 105, duration=3 * MINUTE),
    PeriodRule("ET2", "ET", 120, first_minute=106, minimum_added_minutes=2),
]


@dataclass(frozen=True)
class Period:
    rule: PeriodRule
    start: datetime
    end: datetime

    def get_clock(self, at: datetime) -> MatchClock:
        rule = self.rule
        if rule.first_minute is None:
            return MatchClock(rule.status, rule.last_minute)
        minute = rule.first_minute + (at - self.start) // MINUTE
        if minute <= rule.last_minute:
            return MatchClock(rule.status, minute)
        return MatchClock(rule.status, rule.last_minute, minute - rule.last_minute)


def list_period_rules(match: JsonObject, events: list[JsonObject]) -> list[PeriodRule]:
    rules = [FIRST_HALF, HALF_TIME]
    if suspension := SUSPENSIONS_AT_HALF_TIME.get(match["id"]):
        rules.append(PeriodRule("SUSPENSION", "SUSPENDED", 45, duration=suspension))
    rules.append(SECOND_HALF)
    if match["extraTimeScore"]:
        rules.extend(EXTRA_TIME)
    if kick_count := sum(event["period"] == "PEN" for event in events):
        last_kick_delay = SHOOTOUT_FIRST_KICK_DELAY + (kick_count - 1) * SHOOTOUT_KICK_INTERVAL
        rules.append(PeriodRule("PEN", "PEN", 120, duration=last_kick_delay + SHOOTOUT_END_DELAY))
    return rules


def calculate_duration(rule: PeriodRule, events: list[JsonObject]) -> timedelta:
    if rule.first_minute is None:
        return rule.duration
    last_event_extra: int = max(
        (event["extra"] or 0 for event in events if event["period"] == rule.name), default=0
    )
    added_minutes = max(rule.minimum_added_minutes, last_event_extra + 1)
    return (rule.last_minute - rule.first_minute + 1 + added_minutes) * MINUTE


def schedule_periods(match: JsonObject, events: list[JsonObject]) -> list[Period]:
    start = datetime.fromisoformat(match["delayedKickoffUtc"] or match["kickoffUtc"])
    periods = []
    for rule in list_period_rules(match, events):
        periods.append(Period(rule, start, start + calculate_duration(rule, events)))
        start = periods[-1].end
    return periods
