"""The real tournament as rule inputs, with the source's knockout pairings withheld."""

from dev.replay import facts
from tournament.rules.conduct import Card, calculate_conduct_scores
from tournament.tests.rules.builders import KICKOFF_BATCHES, build_tournament


def read_expected(name):
    return facts.read_records(facts.DATA_DIRECTORY / "expected" / f"{name}.json")


def build_real_tournament(finished_match_ids):
    matches = [facts.MATCHES[match_id] for match_id in finished_match_ids]
    group_matches = [match for match in matches if match["group"]]
    cards = [
        Card(
            event["matchId"],
            event["teamId"],
            event.get("playerId"),
            is_red=event["type"] == "RED",
            is_second_yellow=bool(event.get("secondYellow")),
        )
        for match in group_matches
        for event in facts.EVENTS[match["id"]] + facts.TEAM_OFFICIAL_CARDS[match["id"]]
        if event["type"] in ("YELLOW", "RED")
    ]
    return build_tournament(
        {match["id"]: (match["homeGoals"], match["awayGoals"]) for match in group_matches},
        conduct=calculate_conduct_scores(cards),
        winners={match["id"]: match["winnerTeamId"] for match in matches},
    )


def list_match_ids_before(match_id):
    """Return the ids of the group matches that kick off before group match `match_id`."""
    return [id_ for batch in KICKOFF_BATCHES[: _find_batch_index(match_id)] for id_ in batch]


def list_match_ids_through(match_id):
    """Return the ids of the group matches that kick off no later than group match `match_id`."""
    return list_match_ids_before(match_id) + KICKOFF_BATCHES[_find_batch_index(match_id)]


def _find_batch_index(match_id):
    return next(index for index, batch in enumerate(KICKOFF_BATCHES) if match_id in batch)
