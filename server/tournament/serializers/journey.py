from rest_framework import serializers

from tournament.models import Stage
from tournament.rules.journey_types import (
    Journey,
    JourneyStage,
    JourneyStatus,
    JourneyStep,
    Outcome,
    ProjectedRoute,
    Side,
    StageState,
    StepState,
)
from tournament.serializers.outlook import OutlookSerializer


class JourneyStageSerializer(serializers.Serializer[JourneyStage]):
    stage = serializers.ChoiceField(Stage.choices)
    state = serializers.ChoiceField(
        list(StageState),
        help_text="ELIMINATED marks the stage in which the team went out, and UNREACHED each "
        "later one. Every stage of the champions is PASSED.",
    )


class JourneyStepSerializer(serializers.Serializer[JourneyStep]):
    matchId = serializers.IntegerField(source="match_id")
    stage = serializers.ChoiceField(Stage.choices)
    state = serializers.ChoiceField(
        list(StepState),
        help_text="NEXT is the team's first unfinished match, whether in progress or not. "
        "A FUTURE knockout step applies only if the team wins the steps before it.",
    )
    side = serializers.ChoiceField(list(Side), help_text="The team's side of the match.")
    opponentTeamId = serializers.IntegerField(source="opponent_team_id", allow_null=True)
    opponentPlaceholder = serializers.CharField(
        source="opponent_placeholder",
        allow_null=True,
        help_text='Display text such as "France or Morocco". Null once opponentTeamId is known.',
    )
    projectedOpponentTeamId = serializers.IntegerField(
        source="projected_opponent_team_id",
        allow_null=True,
        help_text="The round of 32 opponent as the tables stand, while opponentTeamId is null.",
    )
    outcome = serializers.ChoiceField(
        list(Outcome),
        allow_null=True,
        help_text="Null until the match is finished. A shoot-out counts as WIN or LOSS.",
    )


class ProjectedRouteSerializer(serializers.Serializer[ProjectedRoute]):
    groupRank = serializers.IntegerField(source="group_rank", help_text="1, 2 or 3.")
    isCurrent = serializers.BooleanField(
        source="is_current",
        help_text="The team holds groupRank as the table stands. False on every route while the "
        "team is fourth or its group has not started.",
    )
    isPossible = serializers.BooleanField(
        source="is_possible",
        help_text="False once finished results rule out qualifying at groupRank.",
    )
    possibleMatchIds = serializers.ListField(
        source="possible_match_ids",
        child=serializers.IntegerField(),
        help_text="Every round of 32 match that groupRank can lead to. Third place can have "
        "several; steps follow the one that applies as the tables stand.",
    )
    steps = JourneyStepSerializer(many=True, help_text="Round of 32 to final, all FUTURE.")


class JourneySerializer(serializers.Serializer[Journey]):
    """A team's route through the tournament."""

    version = serializers.SerializerMethodField(help_text="The tournament version.")
    teamId = serializers.IntegerField(source="team_id")
    status = serializers.ChoiceField(
        list(JourneyStatus),
        help_text="NOT_STARTED: the team's first match has not kicked off. "
        "GROUP_STAGE: it has a group match left and is not out; it may be through already. "
        "WAITING: it has played its group matches and depends on other results. "
        "KNOCKOUT: it is through and still in; nextMatchId is null until its slot is known. "
        "KNOCKED_OUT: it is out before the semi-finals; it may have a group match left. "
        "THIRD_PLACE_MATCH: it lost a semi-final and the third-place match is unfinished. "
        "PLACED: it finished second, third or fourth. "
        "CHAMPIONS: it won the final.",
    )
    stage = serializers.ChoiceField(
        Stage.choices,
        help_text="The current stage, or the stage in which the team went out. Never THIRD.",
    )
    groupRank = serializers.IntegerField(
        source="group_rank",
        allow_null=True,
        help_text="Official rank in the group, live scores included. Null until the group starts.",
    )
    isGroupRankCertain = serializers.BooleanField(
        source="is_group_rank_certain", help_text="No remaining result can change groupRank."
    )
    finalPosition = serializers.IntegerField(
        source="final_position", allow_null=True, help_text="1 to 4 for CHAMPIONS and PLACED."
    )
    winsToTitle = serializers.IntegerField(
        source="wins_to_title", allow_null=True, help_text="1 to 5 for KNOCKOUT, otherwise null."
    )
    championTeamId = serializers.IntegerField(
        source="champion_team_id",
        allow_null=True,
        help_text="The winner of the final. Set for every team once the tournament is over.",
    )
    nextMatchId = serializers.IntegerField(
        source="next_match_id", allow_null=True, help_text="The match of the NEXT step."
    )
    lastMatchId = serializers.IntegerField(
        source="last_match_id", allow_null=True, help_text="The match of the last PLAYED step."
    )
    stages = JourneyStageSerializer(
        many=True, help_text="Always six: GROUP, R32, R16, QF, SF and FINAL."
    )
    steps = JourneyStepSerializer(
        many=True,
        help_text="The three group matches, then the knockout matches once the team's round of "
        "32 slot is certain: up to the final, or up to its defeat. A losing semi-finalist's "
        "steps end with the third-place match.",
    )
    projectedRoutes = ProjectedRouteSerializer(
        source="projected_routes",
        many=True,
        help_text="The routes for finishing first, second and third. Empty once the team is out "
        "or steps holds its knockout matches.",
    )
    outlook = OutlookSerializer(
        allow_null=True, help_text="What the team needs. Null when neither part applies."
    )

    def get_version(self, journey: Journey) -> int:
        version: int = self.context["version"]
        return version
