"""The state of one match at any time."""

from datetime import datetime, timedelta

from dev.replay import facts
from dev.replay.events import (
    TimedEvent,
    list_recorded_events,
    schedule_events,
    select_valid_goals,
)
from dev.replay.facts import JsonObject
from dev.replay.periods import MatchClock, schedule_periods

LINEUP_LEAD_TIME = timedelta(hours=1)
DELAY_ANNOUNCEMENT_LAG = timedelta(minutes=10)
UNSTARTED_STATUSES = {"SCHEDULED", "POSTPONED"}


class MatchReplay:
    def __init__(self, record: JsonObject) -> None:
        self.record = record
        self.id: int = record["id"]
        self.team_ids: tuple[int, int] = (record["homeTeamId"], record["awayTeamId"])
        events = list_recorded_events(self.id)
        self.periods = schedule_periods(record, events)
        self.timed_events = schedule_events(events, self.periods)
        self.scheduled_start = datetime.fromisoformat(record["kickoffUtc"])
        self.start = self.periods[0].start
        self.end = self.periods[-1].end
        self.lineup_time = self.scheduled_start - LINEUP_LEAD_TIME
        self.clock_override: MatchClock | None = None

    def get_announced_kickoff(self, at: datetime) -> datetime:
        is_delay_known = at >= self.scheduled_start + DELAY_ANNOUNCEMENT_LAG
        return self.start if is_delay_known else self.scheduled_start

    def get_clock(self, at: datetime) -> MatchClock:
        if self.clock_override:
            return self.clock_override
        if at < self.start:
            return MatchClock("SCHEDULED")
        if at >= self.end:
            return MatchClock("FT", self.periods[-1].rule.last_minute)
        return next(period for period in self.periods if at < period.end).get_clock(at)

    def list_events(self, at: datetime) -> list[JsonObject]:
        return [timed_event.event for timed_event in self.timed_events if timed_event.time <= at]

    def add_event(self, at: datetime, event: JsonObject) -> None:
        self.timed_events.append(TimedEvent(at, event))
        self.timed_events.sort(key=lambda timed_event: timed_event.time)

    def count_by_team(self, events: list[JsonObject]) -> tuple[int, int]:
        home_count = sum(event["teamId"] == self.team_ids[0] for event in events)
        return home_count, len(events) - home_count

    def count_goals(self, at: datetime) -> tuple[int, int]:
        return self.count_by_team(select_valid_goals(self.list_events(at)))

    def count_shootout_goals(self, at: datetime) -> tuple[int, int]:
        events = self.list_events(at)
        return self.count_by_team([event for event in events if event["type"] == "SHOOTOUT_GOAL"])

    def get_leader_id(self, at: datetime) -> int | None:
        home_result, away_result = zip(
            self.count_goals(at), self.count_shootout_goals(at), strict=True
        )
        if home_result == away_result:
            return None
        return self.team_ids[0] if home_result > away_result else self.team_ids[1]

    def get_state(self, at: datetime) -> JsonObject:
        """Return the fields of the source's Match that change during play."""
        clock = self.get_clock(at)
        has_started = clock.status not in UNSTARTED_STATUSES
        has_shootout = clock.status == "PEN" or any(self.count_shootout_goals(at))
        goals = self.count_goals(at) if has_started else (None, None)
        pens = self.count_shootout_goals(at) if has_shootout else (None, None)
        return {
            "status": clock.status,
            "elapsed": clock.elapsed,
            "extra": clock.extra,
            "homeGoals": goals[0],
            "awayGoals": goals[1],
            "homePens": pens[0],
            "awayPens": pens[1],
            "winnerTeamId": self.get_leader_id(at) if clock.status == "FT" else None,
        }

    def list_lineups(self, at: datetime) -> list[JsonObject]:
        return facts.LINEUPS[self.id] if at >= self.lineup_time else []

    def list_change_times(self) -> set[datetime]:
        """Return when the lineups, kick-off time, status or timeline change."""
        times = {self.lineup_time, self.end}
        times.update(period.start for period in self.periods)
        times.update(timed_event.time for timed_event in self.timed_events)
        if self.start != self.scheduled_start:
            times.add(self.scheduled_start + DELAY_ANNOUNCEMENT_LAG)
        return times
