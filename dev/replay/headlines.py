"""Sample headlines of four invented outlets, derived from the recorded matches."""

import random
from collections import Counter
from collections.abc import Iterator
from dataclasses import dataclass
from datetime import datetime, timedelta

from dev.replay import facts
from dev.replay.events import select_valid_goals
from dev.replay.match_replay import MatchReplay
from dev.replay.tournament_replay import TournamentReplay

OUTLETS = {
    "touchline-times": "Touchline Times",
    "the-far-post": "The Far Post",
    "matchday-wire": "Matchday Wire",
    "floodlight-sport": "Floodlight Sport",
}
THUMBNAIL_PROBABILITY = 0.85

CAMP_TEMPLATES = [
    (
        "{team} settle into base camp as Group {group} draws near",
        "Five questions {team} must answer before their opener",
        "{team} guide: the squad, the system and the route out of Group {group}",
    ),
    (
        "{player} sets the tone as {team} step up preparations",
        "Why {player} could be the key to {team}'s summer",
        "{player} back in full training in a boost for {team}",
    ),
]
PREVIEW_TEMPLATES = (
    "{home} v {away}: the battles that will decide it in {city}",
    "{home} and {away} fans fill {city} ahead of kick-off",
    "How {away} can hurt {home}: a tactical preview",
)
TEAM_NEWS_TEMPLATE = "Team news: {home} line up in a {formation} against {away}"
REPORT_TEMPLATES = {
    "shootout": ("{winner} hold their nerve to beat {loser} on penalties",),
    "extra time": ("{winner} outlast {loser} {score} after extra time",),
    "draw": (
        "{winner} and {loser} share the points in {score} draw",
        "Nothing between {winner} and {loser} in {city}",
    ),
    "narrow": (
        "{winner} edge {loser} {score} in {city}",
        "{winner} dig deep to see off {loser}",
        "{winner} survive {loser} test to win {score}",
    ),
    "wide": (
        "{winner} sweep {loser} aside in {score} win",
        "Ruthless {winner} too strong for {loser} in {city}",
    ),
}
SCORER_TEMPLATES = (
    "A goal to remember for {player} and {team}",
    "How {player} found the space to score for {team}",
    "Player ratings: {player} stands out for {team}",
)


@dataclass(frozen=True)
class Headline:
    id: str
    outlet_id: str
    title: str
    published_at: datetime
    thumbnail_team_ids: tuple[int, ...]


def create_headline(
    headline_id: str,
    published_at: datetime,
    team_ids: tuple[int, ...],
    templates: tuple[str, ...],
    **fields: str,
) -> Headline:
    generator = random.Random(headline_id)
    return Headline(
        id=headline_id,
        outlet_id=generator.choice(list(OUTLETS)),
        title=generator.choice(templates).format(**fields),
        published_at=published_at + timedelta(minutes=generator.randint(2, 25)),
        thumbnail_team_ids=team_ids if generator.random() < THUMBNAIL_PROBABILITY else (),
    )


def get_team_name(team_id: int) -> str:
    name: str = facts.TEAMS[team_id]["name"]
    return name


def get_city(match: MatchReplay) -> str:
    city: str = facts.VENUES[match.record["venueId"]]["city"]
    return city


def generate_camp_headlines(opening_time: datetime) -> Iterator[Headline]:
    for team_id, team in facts.TEAMS.items():
        for index, templates in enumerate(CAMP_TEMPLATES):
            yield create_headline(
                f"camp-{team_id}-{index}",
                opening_time - timedelta(days=1 + index, hours=1, minutes=25 * team_id),
                (team_id,),
                templates,
                team=team["name"],
                group=team["group"],
                player=facts.PLAYERS[team_id * 100 + 10]["name"],
            )


def generate_preview_headlines(match: MatchReplay, pairing_time: datetime) -> Iterator[Headline]:
    home, away = map(get_team_name, match.team_ids)
    fields = {"home": home, "away": away, "city": get_city(match)}
    preview_time = max(pairing_time, match.scheduled_start - timedelta(hours=26))
    yield create_headline(
        f"preview-{match.id}", preview_time, match.team_ids, PREVIEW_TEMPLATES, **fields
    )
    yield create_headline(
        f"team-news-{match.id}",
        match.lineup_time,
        match.team_ids[:1],
        (TEAM_NEWS_TEMPLATE,),
        formation=facts.LINEUPS[match.id][0]["formation"],
        **fields,
    )


def classify_result(match: MatchReplay) -> str:
    if match.record["homePens"] is not None:
        return "shootout"
    if match.record["extraTimeScore"]:
        return "extra time"
    margin = abs(match.record["homeGoals"] - match.record["awayGoals"])
    return {0: "draw", 1: "narrow"}.get(margin, "wide")


def generate_report_headlines(match: MatchReplay) -> Iterator[Headline]:
    is_away_win = match.record["winnerTeamId"] == match.team_ids[1]
    winner_id, loser_id = match.team_ids[::-1] if is_away_win else match.team_ids
    yield create_headline(
        f"report-{match.id}",
        match.end,
        (winner_id, loser_id),
        REPORT_TEMPLATES[classify_result(match)],
        winner=get_team_name(winner_id),
        loser=get_team_name(loser_id),
        score="-".join(map(str, sorted(match.count_goals(match.end), reverse=True))),
        city=get_city(match),
    )
    goals = select_valid_goals(match.list_events(match.end))
    goal_counts = Counter(goal["playerId"] for goal in goals if goal["type"] != "OWN_GOAL")
    for player_id, _ in goal_counts.most_common(1):
        player = facts.PLAYERS[player_id]
        yield create_headline(
            f"scorer-{match.id}",
            match.end + timedelta(hours=3),
            (player["teamId"],),
            SCORER_TEMPLATES,
            player=player["name"],
            team=get_team_name(player["teamId"]),
        )


def list_headlines(replay: TournamentReplay) -> list[Headline]:
    """Return the headlines of the whole tournament, newest first."""
    opening_time = min(match.start for match in replay.matches.values())
    headlines = list(generate_camp_headlines(opening_time))
    for match in replay.matches.values():
        slots = [slot for slot in (match.record["homeSlot"], match.record["awaySlot"]) if slot]
        pairing_time = max(
            map(replay.get_slot_decision_time, slots), default=opening_time - timedelta(days=2)
        )
        headlines.extend(generate_preview_headlines(match, pairing_time))
        headlines.extend(generate_report_headlines(match))
    return sorted(headlines, key=lambda headline: headline.published_at, reverse=True)
