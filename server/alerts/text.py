"""The words of a notification."""

from alerts.drafts import AlertDraft, AlertType
from tournament.models import EventType, Match, Stage, Team
from tournament.rules.team_names import add_article

KNOCKOUT_STAGE_NAMES: dict[str, str] = {
    Stage.R32: "Round of 32",
    Stage.R16: "Round of 16",
    Stage.QF: "Quarter-final",
    Stage.SF: "Semi-final",
    Stage.THIRD: "Third-place match",
    Stage.FINAL: "Final",
}
GOAL_TYPE_NAMES: dict[str | None, str] = {
    EventType.OWN_GOAL: "own goal",
    EventType.PENALTY_GOAL: "penalty",
}
# APNs and FCM refuse a payload over 4 KB, and the name comes from the source.
MAX_PLAYER_NAME_LENGTH = 80


def format_title(match: Match, draft: AlertDraft) -> str:
    home = _get_side_name(match.home_team, match.home_placeholder)
    away = _get_side_name(match.away_team, match.away_placeholder)
    score = f"{home} {draft.home_goals}–{draft.away_goals} {away}"
    match draft.type:
        case AlertType.KICKOFF:
            return f"Kick-off: {home} v {away}"
        case AlertType.GOAL:
            return f"Goal! {score}"
        case AlertType.CORRECTION:
            return f"No goal: {score}"


def format_body(match: Match, draft: AlertDraft) -> str:
    match draft.type:
        case AlertType.KICKOFF:
            stage_name = KNOCKOUT_STAGE_NAMES.get(match.stage, f"Group {match.group}")
            return f"{stage_name} · {match.venue.city}"
        case AlertType.GOAL:
            return _describe_goal(match, draft)
        case AlertType.CORRECTION:
            reason = "Disallowed after video review" if draft.is_review else "Withdrawn"
            return f"{reason}: {_describe_goal(match, draft)}"


def _describe_goal(match: Match, draft: AlertDraft) -> str:
    """Return, for example, "Harry Kane 45+2' (penalty) for England", without unknown parts."""
    parts = [draft.player_name[:MAX_PLAYER_NAME_LENGTH] or "Goal"]
    if draft.minute is not None:
        parts.append(f"{draft.minute}+{draft.extra}'" if draft.extra else f"{draft.minute}'")
    if draft.goal_type in GOAL_TYPE_NAMES:
        parts.append(f"({GOAL_TYPE_NAMES[draft.goal_type]})")
    for team in (match.home_team, match.away_team):
        if team and team.id == draft.team_id:
            parts.append(f"for {add_article(team.name)}")
    return " ".join(parts)


def _get_side_name(team: Team | None, placeholder: str | None) -> str | None:
    return team.name if team else placeholder
