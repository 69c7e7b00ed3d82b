from collections import defaultdict
from collections.abc import Iterable, Mapping
from dataclasses import dataclass, field

SCORING_EVENT_TYPES = frozenset({"GOAL", "PENALTY_GOAL"})
# A card is absent from this set because a player on the bench can receive one.
ON_PITCH_EVENT_TYPES = SCORING_EVENT_TYPES | {"OWN_GOAL", "SUB", "SHOOTOUT_GOAL", "SHOOTOUT_MISS"}


@dataclass(frozen=True)
class PlayerEvent:
    match_id: int
    type: str
    minute: int
    extra: int | None = None
    player_id: int | None = None
    assist_player_id: int | None = None
    player_off_id: int | None = None


@dataclass
class PlayerTotals:
    appearance_match_ids: set[int] = field(default_factory=set)
    goal_events: list[PlayerEvent] = field(default_factory=list)
    # A match id occurs once for each assist or card in that match.
    assist_match_ids: list[int] = field(default_factory=list)
    yellow_match_ids: list[int] = field(default_factory=list)
    red_match_ids: list[int] = field(default_factory=list)

    @property
    def sorted_appearance_match_ids(self) -> list[int]:
        return sorted(self.appearance_match_ids)

    @property
    def appearances(self) -> int:
        return len(self.appearance_match_ids)

    @property
    def goals(self) -> int:
        return len(self.goal_events)

    @property
    def assists(self) -> int:
        return len(self.assist_match_ids)

    @property
    def yellow(self) -> int:
        return len(self.yellow_match_ids)

    @property
    def red(self) -> int:
        return len(self.red_match_ids)


def calculate_player_totals(
    starter_ids_by_match_id: Mapping[int, Iterable[int]], events: Iterable[PlayerEvent]
) -> defaultdict[int, PlayerTotals]:
    """Return totals by player id, from the started matches and the events that still stand."""
    totals: defaultdict[int, PlayerTotals] = defaultdict(PlayerTotals)
    for match_id, starter_ids in starter_ids_by_match_id.items():
        for player_id in starter_ids:
            totals[player_id].appearance_match_ids.add(match_id)

    for event in events:
        if event.type in ON_PITCH_EVENT_TYPES:
            for on_pitch_id in (event.player_id, event.assist_player_id, event.player_off_id):
                if on_pitch_id is not None:
                    totals[on_pitch_id].appearance_match_ids.add(event.match_id)
        if event.type in SCORING_EVENT_TYPES and event.assist_player_id is not None:
            totals[event.assist_player_id].assist_match_ids.append(event.match_id)
        if event.player_id is None:
            continue
        if event.type in SCORING_EVENT_TYPES:
            totals[event.player_id].goal_events.append(event)
        elif event.type == "YELLOW":
            totals[event.player_id].yellow_match_ids.append(event.match_id)
        elif event.type == "RED":
            totals[event.player_id].red_match_ids.append(event.match_id)
    return totals
