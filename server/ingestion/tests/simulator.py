"""Drives reconcile_match with no database."""

import json
from dataclasses import asdict, replace
from datetime import UTC, datetime, timedelta

from ingestion.reconciliation.match import reconcile_match
from ingestion.reconciliation.public_timeline import build_public_timeline
from ingestion.reconciliation.state import MatchHistory, MatchState
from ingestion.records import EventRecord, Listing, MatchRecord

HOME, AWAY = 1, 2
KICKOFF = datetime(2026, 6, 11, 19, tzinfo=UTC)
FIXTURE = MatchRecord(
    id=1, kickoff_utc=KICKOFF, status="SCHEDULED", home_team_id=HOME, away_team_id=AWAY
)


def build_event(event_id, event_type, minute=23, player_name="P", team_id=HOME, **fields):
    return EventRecord(
        id=event_id,
        type=event_type,
        minute=minute,
        player_name=player_name,
        team_id=team_id,
        **fields,
    )


def build_goal(event_id="e1", *args, **fields):
    return build_event(event_id, "GOAL", *args, **fields)


def build_review(event_id="v1", minute=25, *args, **fields):
    return build_event(event_id, "VAR_DISALLOWED", minute, *args, **fields)


class MatchSimulator:
    def __init__(self, *, is_knockout=False):
        self.state = MatchState(summary=FIXTURE, is_knockout=is_knockout)
        self.now = KICKOFF
        self.drafts = []
        self.result = None
        self._report = None

    def poll(self, score, *events, after_seconds=1, has_timeline=True, invalid_ids=(), **fields):
        """Report `score` and `events`; the match is in its 25th minute unless `fields` differ."""
        home_goals, away_goals = score or (None, None)
        defaults = {"status": "LIVE_1H", "elapsed": 25}
        record = replace(FIXTURE, home_goals=home_goals, away_goals=away_goals, **defaults | fields)
        self._report = record, Listing(events, frozenset(invalid_ids)) if has_timeline else None
        self._reconcile_report(after_seconds)

    def repeat_poll(self, seconds):
        for _ in range(seconds):
            self._reconcile_report(1)

    def _reconcile_report(self, after_seconds):
        self.now += timedelta(seconds=after_seconds)
        self.result = reconcile_match(self.state, *self._report, self.now)
        stored_json = json.dumps(asdict(self.result.state.history))
        history = MatchHistory.from_json(json.loads(stored_json))
        self.state = replace(self.result.state, history=history)
        self.drafts += self.result.alert_drafts

    @property
    def score(self):
        return self.state.summary.home_goals, self.state.summary.away_goals

    @property
    def alerts(self):
        return [
            (draft.type, draft.player_name, draft.home_goals, draft.away_goals)
            for draft in self.drafts
        ]

    @property
    def timeline(self):
        return build_public_timeline(self.state)

    @property
    def event_ids(self):
        return [item.event.id for item in self.timeline]

    @property
    def cancelled_ids(self):
        return [item.event.id for item in self.timeline if item.is_cancelled]
