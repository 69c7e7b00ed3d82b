from rest_framework import serializers

from tournament.rules.journey_types import (
    LastMatchOutlook,
    Outcome,
    Outlook,
    OutlookScenario,
    ThirdPlaceOutlook,
    Verdict,
)


class OutlookScenarioSerializer(serializers.Serializer[OutlookScenario]):
    outcome = serializers.ChoiceField(list(Outcome))
    verdict = serializers.ChoiceField(
        list(Verdict), help_text="THROUGH and OUT hold for every score of every remaining match."
    )
    text = serializers.CharField(
        help_text="Display text of one to three sentences, with no final full stop: "
        '"Through if Japan don\'t beat Sweden. Otherwise out".'
    )


class LastMatchOutlookSerializer(serializers.Serializer[LastMatchOutlook]):
    matchId = serializers.IntegerField(source="match_id")
    scenarios = OutlookScenarioSerializer(many=True, help_text="WIN, DRAW and LOSS, in order.")


class ThirdPlaceOutlookSerializer(serializers.Serializer[ThirdPlaceOutlook]):
    rank = serializers.IntegerField(
        help_text="Rank among the twelve third-placed teams as the tables stand. Eight qualify."
    )
    requiredGroupCount = serializers.IntegerField(
        source="required_group_count",
        help_text="How many of openGroups must end with a worse third-placed team.",
    )
    openGroups = serializers.ListField(
        source="open_groups",
        child=serializers.CharField(),
        help_text="The unfinished groups whose third-placed team can end above or below the team.",
    )
    text = serializers.CharField(
        help_text='Display text: "Through if 2 of Groups J, K and L end with a worse '
        'third-placed team".'
    )


class OutlookSerializer(serializers.Serializer[Outlook]):
    """Exactly one of the two parts is set."""

    lastMatch = LastMatchOutlookSerializer(
        source="last_match",
        allow_null=True,
        help_text="Set before and during the team's last group match, unless it is already out.",
    )
    thirdPlace = ThirdPlaceOutlookSerializer(
        source="third_place",
        allow_null=True,
        help_text="Set while the team has finished third and waits for other groups.",
    )
