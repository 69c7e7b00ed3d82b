"""Input records of the rules. All are hashable, so that results can be memoised on them."""

from dataclasses import dataclass

GROUP_STAGE = "GROUP"
ROUND_OF_32 = "R32"
QUARTER_FINAL = "QF"
SEMI_FINAL = "SF"
THIRD_PLACE_MATCH = "THIRD"
FINAL = "FINAL"
TITLE_STAGES = (GROUP_STAGE, ROUND_OF_32, "R16", QUARTER_FINAL, SEMI_FINAL, FINAL)


@dataclass(frozen=True)
class GroupTeam:
    id: int
    name: str
    world_ranking: int
    conduct_score: int = 0
    provider_rank: int | None = None


@dataclass(frozen=True)
class GroupMatch:
    """A group match. `score` is (home goals, away goals), or None before kick-off."""

    id: int
    home_team_id: int
    away_team_id: int
    score: tuple[int, int] | None = None
    is_finished: bool = False

    @property
    def team_ids(self) -> tuple[int, int]:
        return self.home_team_id, self.away_team_id


@dataclass(frozen=True)
class Group:
    """Four teams and their six matches, in kick-off order."""

    name: str
    teams: tuple[GroupTeam, ...]
    matches: tuple[GroupMatch, ...]

    @property
    def team_ids(self) -> list[int]:
        return [team.id for team in self.teams]

    @property
    def remaining_matches(self) -> list[GroupMatch]:
        return [match for match in self.matches if not match.is_finished]

    @property
    def has_started(self) -> bool:
        return any(match.score for match in self.matches)


@dataclass(frozen=True)
class KnockoutMatch:
    """A knockout match. Pairs are (home, away); `winner_team_id` is None until full time.

    `confirmed_team_ids` is the pairing that the source reports. It overrides the computed one.
    """

    id: int
    stage: str
    slots: tuple[str, str]
    confirmed_team_ids: tuple[int | None, int | None] = (None, None)
    winner_team_id: int | None = None


@dataclass(frozen=True)
class Tournament:
    """`knockout_matches` is ordered by id, so a match comes after its feeder matches."""

    groups: tuple[Group, ...]
    knockout_matches: tuple[KnockoutMatch, ...]

    @property
    def team_names(self) -> dict[int, str]:
        return {team.id: team.name for group in self.groups for team in group.teams}

    @property
    def first_round_matches(self) -> list[KnockoutMatch]:
        return [match for match in self.knockout_matches if match.stage == ROUND_OF_32]

    def get_group(self, team_id: int) -> Group:
        return next(group for group in self.groups if team_id in group.team_ids)
