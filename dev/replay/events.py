"""Converts the recorded events of a match to source events with wall-clock times."""

from collections import Counter
from dataclasses import dataclass
from datetime import datetime, timedelta

from dev.replay import facts
from dev.replay.facts import JsonObject
from dev.replay.periods import MINUTE, SHOOTOUT_FIRST_KICK_DELAY, SHOOTOUT_KICK_INTERVAL, Period

GOAL_TYPES = {"GOAL", "PENALTY_GOAL", "OWN_GOAL"}
SCORE_FIELDS = {"homeGoals", "awayGoals", "homePens", "awayPens"}
FIRST_EVENT_DELAY = timedelta(seconds=14)
EVENT_INTERVAL = timedelta(seconds=4)


@dataclass(frozen=True)
class TimedEvent:
    time: datetime
    event: JsonObject


def create_review(goal: JsonObject, **fields: object) -> JsonObject:
    review_fields = {"id": f"{goal['id']}-review", "type": "VAR_DISALLOWED"}
    assist_fields = {"assistPlayerId": None, "assistName": None}
    return goal | review_fields | assist_fields | {"goalEventId": goal["id"]} | fields


def expand_disallowed_goal(record: JsonObject) -> list[JsonObject]:
    """Return the goal and its review, which follows at least one minute later."""
    minute = record["minute"] or record["reviewMinute"]
    shared_keys = ("id", "matchId", "period", "extra", "teamId", "playerId", "playerName")
    goal = {key: record[key] for key in shared_keys} | {"type": "GOAL", "minute": minute}
    if minute == 90:
        return [goal, create_review(goal, extra=(record["extra"] or 0) + 1)]
    return [goal, create_review(goal, minute=max(record["reviewMinute"], minute + 1))]


def list_recorded_events(match_id: int) -> list[JsonObject]:
    events = [
        {key: value for key, value in event.items() if key not in SCORE_FIELDS}
        for event in facts.EVENTS[match_id]
    ]
    for record in facts.DISALLOWED_GOALS[match_id]:
        events.extend(expand_disallowed_goal(record))
    for index, card in enumerate(facts.TEAM_OFFICIAL_CARDS[match_id], start=1):
        events.append(
            card | {"id": f"{match_id}-official-{index}", "playerId": None, "playerName": ""}
        )
    return events


def calculate_minute_start(event: JsonObject, periods: list[Period]) -> datetime:
    if event["period"] == "POST_MATCH":
        return periods[-1].end
    period = next(period for period in periods if period.rule.name == event["period"])
    if period.rule.first_minute is None:
        return period.start
    minute: int = event["minute"] + (event["extra"] or 0)
    return period.start + (minute - period.rule.first_minute) * MINUTE


def schedule_events(events: list[JsonObject], periods: list[Period]) -> list[TimedEvent]:
    event_count_by_minute: Counter[datetime] = Counter()
    timed_events = []
    for event in events:
        minute_start = calculate_minute_start(event, periods)
        index = event_count_by_minute[minute_start]
        event_count_by_minute[minute_start] += 1
        if event["period"] == "PEN":
            delay = SHOOTOUT_FIRST_KICK_DELAY + index * SHOOTOUT_KICK_INTERVAL
        else:
            delay = FIRST_EVENT_DELAY + index * EVENT_INTERVAL
        timed_events.append(TimedEvent(minute_start + delay, event))
    return sorted(timed_events, key=lambda timed_event: timed_event.time)


def select_valid_goals(events: list[JsonObject]) -> list[JsonObject]:
    cancelled_ids = {event.get("goalEventId") for event in events}
    return [
        event
        for event in events
        if event["type"] in GOAL_TYPES and event["id"] not in cancelled_ids
    ]
