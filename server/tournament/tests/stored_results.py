from tournament.models import Match, MatchStatus
from tournament.services.progress import recompute_progress


def store_scores(scores, status=MatchStatus.FT):
    """Store (home goals, away goals) by match id, and return the result of recomputing."""
    for match_id, (home_goals, away_goals) in scores.items():
        Match.objects.filter(id=match_id).update(
            status=status, home_goals=home_goals, away_goals=away_goals
        )
    return recompute_progress()
