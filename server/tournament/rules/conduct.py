from collections import Counter, defaultdict
from collections.abc import Iterable
from dataclasses import dataclass

YELLOW_DEDUCTION = 1
SECOND_YELLOW_DEDUCTION = 3
DIRECT_RED_DEDUCTION = 4


@dataclass(frozen=True)
class Card:
    """A card. `player_id` is None for a team official."""

    match_id: int
    team_id: int
    player_id: int | None
    is_red: bool = False
    is_second_yellow: bool = False


def calculate_conduct_scores(cards: Iterable[Card]) -> Counter[int]:
    """Return the conduct score by team id: zero or less, one deduction per person per match."""
    scores: Counter[int] = Counter()
    cards_by_player: defaultdict[tuple[int, int, int], list[Card]] = defaultdict(list)
    for card in cards:
        if card.player_id is None:
            # Officials have no id, so each of their cards counts as another person's.
            scores[card.team_id] -= _calculate_deduction([card])
        else:
            cards_by_player[card.team_id, card.match_id, card.player_id].append(card)
    for (team_id, _, _), player_cards in cards_by_player.items():
        scores[team_id] -= _calculate_deduction(player_cards)
    return scores


def _calculate_deduction(cards: list[Card]) -> int:
    yellow_count = sum(not card.is_red for card in cards)
    if yellow_count > 1 or any(card.is_second_yellow for card in cards):
        return SECOND_YELLOW_DEDUCTION
    has_red = any(card.is_red for card in cards)
    return yellow_count * YELLOW_DEDUCTION + has_red * DIRECT_RED_DEDUCTION
