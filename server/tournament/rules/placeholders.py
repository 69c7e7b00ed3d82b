"""Display text for a knockout slot whose team is not known."""

from tournament.rules.bracket import list_possible_groups
from tournament.rules.inputs import QUARTER_FINAL, ROUND_OF_32, SEMI_FINAL, KnockoutMatch
from tournament.rules.progress import Progress
from tournament.rules.slots import parse_feeder_slot, parse_group_slot

RANK_LABELS = {1: "Winner of", 2: "Runner-up of", 3: "Third in"}
NUMBERED_STAGE_LABELS = {QUARTER_FINAL: "quarter-final", SEMI_FINAL: "semi-final"}


def format_placeholder(progress: Progress, match: KnockoutMatch, side_index: int) -> str | None:
    """Return None if the team on that side of `match` is known."""
    if progress.bracket[match.id].team_ids[side_index]:
        return None
    if match.stage == ROUND_OF_32:
        rank, _ = parse_group_slot(match.slots[side_index])
        groups = list_possible_groups(match, side_index, progress.certainty)
        return f"{RANK_LABELS[rank]} Group {'/'.join(groups)}"

    is_winner, feeder_id = parse_feeder_slot(match.slots[side_index])
    feeder = progress.bracket[feeder_id]
    home_id, away_id = feeder.team_ids
    if home_id and away_id:
        names = progress.tournament.team_names
        home, away = names[home_id], names[away_id]
        return f"{home} or {away}" if is_winner else f"Loser of {home} v {away}"
    return f"{'Winner' if is_winner else 'Loser'} of {_format_match_name(progress, feeder.match)}"


def _format_match_name(progress: Progress, match: KnockoutMatch) -> str:
    if match.stage not in NUMBERED_STAGE_LABELS:
        return f"match {match.id}"
    matches = [item for item in progress.tournament.knockout_matches if item.stage == match.stage]
    return f"{NUMBERED_STAGE_LABELS[match.stage]} {matches.index(match) + 1}"
