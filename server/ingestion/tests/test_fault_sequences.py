"""Properties of reconcile_match over random sequences of source faults."""

from collections import defaultdict
from dataclasses import replace

from hypothesis import given, settings
from hypothesis import strategies as st

from ingestion.tests.simulator import (
    AWAY,
    HOME,
    MatchSimulator,
    build_event,
    build_goal,
    build_review,
)

LONGER_THAN_ANY_TIMER = 45


class FaultyMatch:
    """Plays real incidents, reports each with faults, and records the alerts that fans expect."""

    def __init__(self):
        self.simulator = MatchSimulator()
        self.minute = 11
        self.events = []
        self.valid_goals = []
        self.expected_alerts = []
        self.send_report(self.get_report())

    def get_score(self):
        home_goals = sum(goal.team_id == HOME for goal in self.valid_goals)
        return home_goals, len(self.valid_goals) - home_goals

    def get_report(self):
        return self.get_score(), list(self.events)

    def send_report(self, report, **options):
        self.simulator.poll(report[0], *report[1], elapsed=self.minute, **options)

    def score_goal(self, team_id):
        goal = build_goal(f"e{self.minute}", self.minute, f"P{self.minute}", team_id)
        self.events.append(goal)
        self.valid_goals.append(goal)
        self.expected_alerts.append(("GOAL", goal.player_name, *self.get_score()))

    def cancel_goal(self, method):
        goal = self.valid_goals.pop()
        goal_event_id = goal.id if "named" in method.split() else None
        if "review" in method:
            review = build_review(f"v{self.minute}", goal.minute, goal.player_name, goal.team_id)
            self.events.append(replace(review, goal_event_id=goal_event_id))
        if "deleted" in method:
            self.events.remove(goal)
        self.expected_alerts.append(("CORRECTION", goal.player_name, *self.get_score()))

    def revise_goal(self, fields):
        goal = self.valid_goals[-1]
        values = {"id": f"r{self.minute}", "player_name": f"R{self.minute}", "type": "OWN_GOAL"}
        self.valid_goals[-1] = replace(goal, **{name: values[name] for name in fields})
        self.events[self.events.index(goal)] = self.valid_goals[-1]

    def play_incident(self, action, argument, faults):
        if action != "score_goal" and not self.valid_goals:
            return
        self.minute += 6
        # Keeps the timeline from being empty, which would count as an omission.
        self.events.append(build_event(f"c{self.minute}", "SUB", self.minute))
        old_score, old_events = self.get_report()
        getattr(self, action)(argument)
        new_score, new_events = self.get_report()
        reports = {
            "stale": (old_score, old_events),
            "current": (new_score, new_events),
            "score first": (new_score, old_events),
            "timeline first": (old_score, new_events),
            "null": (None, []),
        }
        for fault in faults:
            if fault == "scheduled":
                self.send_report(reports["null"], status="SCHEDULED")
            elif fault == "no detail":
                self.send_report(reports["current"], has_timeline=False)
            else:
                self.send_report(reports[fault])
        self.send_report(reports["current"])
        self.send_report(reports["current"], after_seconds=LONGER_THAN_ANY_TIMER)


CANCELLATION_METHODS = [
    "named review",
    "named review deleted",
    "review",
    "review deleted",
    "deleted",
]
FAULTS = ["stale", "current", "score first", "timeline first", "null", "scheduled", "no detail"]
teams = st.sampled_from([HOME, AWAY])
faults = st.lists(st.sampled_from(FAULTS), max_size=6)
incidents = st.one_of(
    st.tuples(st.just("score_goal"), teams, faults),
    st.tuples(st.just("cancel_goal"), st.sampled_from(CANCELLATION_METHODS), faults),
    st.tuples(
        st.just("revise_goal"), st.sets(st.sampled_from(["id", "player_name", "type"])), faults
    ),
)

arbitrary_events = st.builds(
    build_event,
    st.sampled_from("abcdef"),
    st.sampled_from(["GOAL", "GOAL", "OWN_GOAL", "VAR_DISALLOWED", "YELLOW"]),
    minute=st.integers(10, 25),
    player_name=st.sampled_from(["", "P", "Q"]),
    team_id=teams,
    goal_event_id=st.none() | st.sampled_from("abc"),
)
scores = st.tuples(st.integers(0, 3), st.integers(0, 3))
arbitrary_reports = st.lists(
    st.tuples(
        scores | st.none(),
        st.lists(arbitrary_events, max_size=5, unique_by=lambda event: event.id),
        st.integers(0, 25),
    ),
    max_size=8,
)


def send_reports(reports):
    simulator = MatchSimulator()
    simulator.poll((0, 0))
    for score, events, seconds in reports:
        simulator.poll(score, *events, after_seconds=seconds)
    return simulator


def send_final_report(simulator, score, events):
    for _ in range(4):
        simulator.poll(score, *events, after_seconds=20)


@settings(max_examples=200)
@given(st.lists(incidents, max_size=8))
def test_each_incident_sends_exactly_its_alert_despite_brief_faults(incidents):
    match = FaultyMatch()

    for incident in incidents:
        match.play_incident(*incident)

    assert match.simulator.alerts == match.expected_alerts


@given(arbitrary_reports, st.lists(teams, min_size=1, max_size=4))
def test_score_and_timeline_converge_after_any_reports(reports, scoring_teams):
    goals = [
        build_goal("abcd"[index], 10 + 4 * index, "P", team_id)
        for index, team_id in enumerate(scoring_teams)
    ]
    score = scoring_teams.count(HOME), scoring_teams.count(AWAY)
    simulator = send_reports(reports)

    send_final_report(simulator, score, goals)

    assert simulator.score == score
    assert [item.event for item in simulator.timeline] == goals
    assert not simulator.result.has_running_timer


@given(arbitrary_reports, scores)
def test_alerts_add_up_to_final_score_after_any_reports(reports, score):
    simulator = send_reports(reports)

    send_final_report(simulator, score, [])

    types_by_goal = defaultdict(list)
    for draft in simulator.drafts:
        types_by_goal[draft.team_id, draft.goal_key].append(draft.type)
    assert all(types in (["GOAL"], ["GOAL", "CORRECTION"]) for types in types_by_goal.values())
    standing_teams = [team_id for (team_id, _), types in types_by_goal.items() if len(types) == 1]
    assert (standing_teams.count(HOME), standing_teams.count(AWAY)) == score
