"""Decides whether a story is about this tournament, and which nations it concerns."""

import re
from collections import defaultdict
from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from enum import Enum, auto

from common.text import remove_accents
from news import vocabulary
from tournament.models import Player, Team

Phrase = tuple[str, ...]

# Punctuation that separates phrases is a token, so that no phrase is matched across it.
TOKEN_PATTERN = re.compile(r"\w+|[,:;!?()|–—]")


class Kind(Enum):
    NATION = auto()
    PLAYER = auto()
    CLUB = auto()
    TOURNAMENT = auto()
    OTHER_COMPETITION = auto()
    TRANSFER = auto()
    DEAL = auto()
    UNRELATED = auto()


@dataclass(frozen=True)
class Mention:
    kind: Kind
    team_id: int | None = None


class StoryClassifier:
    def __init__(self, teams: Sequence[Team], players: Sequence[Player]) -> None:
        # A later entry replaces an earlier one with the same phrase.
        self.mentions_by_phrase = {
            **index_phrases((player.club for player in players), Mention(Kind.CLUB)),
            **index_players(players),
            **index_nations(teams),
            **index_phrases(vocabulary.CLUB_PHRASES, Mention(Kind.CLUB)),
            **index_phrases(vocabulary.TOURNAMENT_PHRASES, Mention(Kind.TOURNAMENT)),
            **index_phrases(vocabulary.OTHER_COMPETITION_PHRASES, Mention(Kind.OTHER_COMPETITION)),
            **index_phrases(vocabulary.TRANSFER_PHRASES, Mention(Kind.TRANSFER)),
            **index_phrases(vocabulary.DEAL_PHRASES, Mention(Kind.DEAL)),
            **index_phrases(vocabulary.UNRELATED_PHRASES, Mention(Kind.UNRELATED)),
        }
        self.max_phrase_length = max(map(len, self.mentions_by_phrase))

    def classify_story(self, title: str, summary: str) -> list[int] | None:
        """Return the ids of the story's nations, or None if it is not about this tournament."""
        title_mentions = self.find_mentions(title)
        summary_mentions = self.find_mentions(summary)
        is_relevant = is_tournament_story(
            title_kinds={mention.kind for mention in title_mentions},
            summary_kinds={mention.kind for mention in summary_mentions},
        )
        if not is_relevant:
            return None
        return list_team_ids(title_mentions) or list_team_ids(summary_mentions)

    def find_mentions(self, text: str) -> list[Mention]:
        """Scan left to right. The longest phrase wins, so "Jordan Henderson" hides "Jordan"."""
        tokens = split_tokens(text)
        mentions = []
        index = 0
        while index < len(tokens):
            length, mention = self.match_longest_phrase(tokens, index)
            if mention:
                mentions.append(mention)
            index += length
        return mentions

    def match_longest_phrase(self, tokens: list[str], index: int) -> tuple[int, Mention | None]:
        for length in range(min(self.max_phrase_length, len(tokens) - index), 0, -1):
            phrase_tokens = tokens[index : index + length]
            mention = self.mentions_by_phrase.get(fold_case(phrase_tokens))
            if mention is None or (mention.kind is Kind.UNRELATED and has_adjective(phrase_tokens)):
                continue
            if mention.kind is Kind.NATION and is_given_name(tokens, index):
                return length, None
            return length, mention
        return 1, None


def is_tournament_story(title_kinds: set[Kind], summary_kinds: set[Kind]) -> bool:
    if title_kinds & {Kind.OTHER_COMPETITION, Kind.TRANSFER}:
        return False
    if {Kind.CLUB, Kind.DEAL} <= title_kinds:
        return False
    if Kind.TOURNAMENT in title_kinds:
        return True
    if Kind.OTHER_COMPETITION in summary_kinds:
        return False
    if Kind.NATION in title_kinds or Kind.TOURNAMENT in summary_kinds:
        return True
    # Every squad player also plays for a club, so a player counts only where no club is named.
    kinds = title_kinds | summary_kinds
    return bool(kinds & {Kind.NATION, Kind.PLAYER}) and not kinds & {Kind.CLUB, Kind.TRANSFER}


def list_team_ids(mentions: list[Mention]) -> list[int]:
    return list(dict.fromkeys(mention.team_id for mention in mentions if mention.team_id))


def has_adjective(phrase_tokens: list[str]) -> bool:
    """Tell "the new England captain" from "New England"."""
    return phrase_tokens[0].islower() and phrase_tokens[-1].istitle()


def is_given_name(tokens: list[str], index: int) -> bool:
    """Recognise "Jordan Nobbs", unless the text capitalises every word."""
    if tokens[index] not in vocabulary.GIVEN_NAMES or index + 1 == len(tokens):
        return False
    next_token = tokens[index + 1]
    is_sentence_case = any(token.islower() and len(token) > 3 for token in tokens)
    return is_sentence_case and next_token.istitle() and next_token != "World"


def index_nations(teams: Sequence[Team]) -> dict[Phrase, Mention]:
    return {
        parse_phrase(name): Mention(Kind.NATION, team.id)
        for team in teams
        for name in [team.name, *team.aliases]
    }


def index_players(players: Sequence[Player]) -> dict[Phrase, Mention]:
    """Index full and short names. A name that occurs in two squads identifies no nation."""
    team_ids_by_phrase: dict[Phrase, set[int]] = defaultdict(set)
    for player in players:
        full_name = parse_phrase(player.name)
        for phrase in [full_name, parse_phrase(player.short_name), *zip(full_name, strict=True)]:
            team_ids_by_phrase[phrase].add(player.team_id)

    ambiguous_names = set(map(parse_phrase, vocabulary.AMBIGUOUS_SHORT_NAMES))
    mentions_by_phrase = {}
    for player in players:
        for phrase in {parse_phrase(player.name), parse_phrase(player.short_name)}:
            is_unique = len(team_ids_by_phrase[phrase]) == 1 and phrase not in ambiguous_names
            mentions_by_phrase[phrase] = (
                Mention(Kind.PLAYER, player.team_id) if is_unique else Mention(Kind.UNRELATED)
            )
    return mentions_by_phrase


def index_phrases(texts: Iterable[str], mention: Mention) -> dict[Phrase, Mention]:
    return {parse_phrase(text): mention for text in texts}


def parse_phrase(text: str) -> Phrase:
    return fold_case(split_tokens(text))


def fold_case(tokens: list[str]) -> Phrase:
    return tuple(token.casefold() for token in tokens)


def split_tokens(text: str) -> list[str]:
    """Split into words without accents, and keep their case."""
    return TOKEN_PATTERN.findall(remove_accents(text))
