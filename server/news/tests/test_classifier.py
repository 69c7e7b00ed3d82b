import pytest
from django.core.management import call_command
from django.db import transaction

from news.classifier import StoryClassifier
from tournament.models import Player, Team


@pytest.fixture(scope="module")
def seeded_rows(django_db_setup, django_db_blocker):
    """The seeded teams and players, loaded once and rolled back."""
    with django_db_blocker.unblock(), transaction.atomic():
        call_command("load_tournament", verbosity=0)
        rows = list(Team.objects.all()), list(Player.objects.all())
        transaction.set_rollback(True)
    return rows


@pytest.fixture(scope="module")
def classify_title(seeded_rows):
    teams, players = seeded_rows
    classifier = StoryClassifier(teams, players)
    codes_by_id = {team.id: team.code for team in teams}

    def classify_to_codes(title, summary=""):
        team_ids = classifier.classify_story(title, summary)
        return None if team_ids is None else [codes_by_id[team_id] for team_id in team_ids]

    return classify_to_codes


@pytest.mark.parametrize(
    ("title", "expected_codes"),
    [
        ("Jordan Henderson returns for England", ["ENG"]),
        ("Jordan hold Austria", ["JOR", "AUT"]),
        ("Ivory Coast edge Curacao", ["CIV", "CUW"]),
        ("Côte d’Ivoire edge Curaçao", ["CIV", "CUW"]),
        ("JORDAN HOLD AUSTRIA", ["JOR", "AUT"]),
        ("Jordan Hold Austria", ["JOR", "AUT"]),
        ("  jordan   hold austria ", ["JOR", "AUT"]),
        ("Jordan, Henderson and the gap to England", ["JOR", "ENG"]),
        ("Jordan Rhodes backs Scotland", ["SCO"]),
        ("Jordan World Cup debut ends in defeat", ["JOR"]),
        ("Michael Jordan visits USMNT camp", ["USA"]),
        ("U.S. stun Turkey", ["USA", "TUR"]),
        ("Socceroos' late show sinks Paraguay's hopes", ["AUS", "PAR"]),
        ("South Korea 2-1 South Africa: Korea go through", ["KOR", "RSA"]),
        ("Bosnia-Herzegovina reach last 32", ["BIH"]),
        ("Who will be the new England captain?", ["ENG"]),
        ("England arrive in Mexico City", ["ENG"]),
        ("Arsenal's Saka fires England past Ghana", ["ENG", "GHA"]),
        ("Tuchel signs England contract", ["ENG"]),
    ],
)
def test_nations_are_tagged_by_name_and_alias(classify_title, title, expected_codes):
    assert classify_title(title) == expected_codes


@pytest.mark.parametrize(
    ("title", "expected_codes"),
    [
        ("Mbappe scores twice", ["FRA"]),
        ("Odegaard and Haaland fit to start", ["NOR"]),
        ("Van Dijk: we were not good enough", ["NED"]),
        ("Kenan Yildiz limps out of training", ["TUR"]),
        ("Son Heung-min breaks record", ["KOR"]),
        ("Jordan Ayew hails team spirit", ["GHA"]),
        ("World Cup: Emiliano Martínez injured", []),
        ("World Cup: Emiliano Martínez saves Argentina", ["ARG"]),
        ("Son of a legend just wants room at the World Cup", []),
    ],
)
def test_only_unambiguous_squad_names_tag_a_nation(classify_title, title, expected_codes):
    assert classify_title(title) == expected_codes


@pytest.mark.parametrize(
    ("title", "summary"),
    [
        ("New Mexico fans head to New England", ""),
        ("England women name squad", ""),
        ("England name squad", "Sarina Wiegman picks 23 for the Women's World Cup qualifiers."),
        ("Spain U21s beat France", ""),
        ("Brazil to host 2027 World Cup draw", ""),
        ("Chelsea lift Club World Cup", ""),
        ("England beat Australia in T20 World Cup", ""),
        ("Arsenal agree £60m deal for Spain midfielder Zubimendi", ""),
        ("Liverpool sign World Cup star Wirtz", ""),
        ("Transfer news: Brazil winger on the move", ""),
        ("Bellingham scores as Real Madrid beat Getafe", ""),
        ("Haaland out for a month", "The Manchester City striker has an ankle injury."),
        ("Red Devils appoint new coach", ""),
        ("Saudi Pro League fixtures released", ""),
        ("North Korea name coach", ""),
        ("Bolton appoint Ferguson", ""),
    ],
)
def test_story_about_something_else_is_dropped(classify_title, title, summary):
    assert classify_title(title, summary) is None


def test_tournament_story_needs_no_nation(classify_title):
    assert classify_title("World Cup ticket prices fall") == []


def test_summary_supplies_the_tags_when_the_title_has_none(classify_title):
    assert classify_title("Five things we learned", "Japan impressed against Sweden.") == [
        "JPN",
        "SWE",
    ]


def test_summary_adds_no_tag_to_those_of_the_title(classify_title):
    assert classify_title("England name their team", "They face Croatia, who beat Ghana.") == [
        "ENG"
    ]


def test_every_nation_is_tagged_by_its_name(classify_title, seeded_rows):
    teams, _ = seeded_rows

    assert [classify_title(f"{team.name} win") for team in teams] == [[team.code] for team in teams]


def test_no_full_name_tags_another_nation(classify_title, seeded_rows):
    teams, players = seeded_rows
    codes_by_id = {team.id: team.code for team in teams}

    mistagged_names = [
        player.name
        for player in players
        if classify_title(f"World Cup: {player.name} scores")
        not in ([], [codes_by_id[player.team_id]])
    ]

    assert mistagged_names == []
