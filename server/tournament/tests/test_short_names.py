import pytest

from tournament.models import Player
from tournament.short_names import derive_short_name


@pytest.mark.parametrize(
    ("name", "team_code", "expected"),
    [
        ("Harry Kane", "ENG", "Kane"),
        ("Virgil van Dijk", "NED", "Van Dijk"),
        ("Micky van de Ven", "NED", "Van de Ven"),
        ("Ben Waine", "NZL", "Waine"),
        ("Son Heung-min", "KOR", "Son"),
        ("Jens Castrop", "KOR", "Castrop"),
        ("Vinícius Júnior", "BRA", "Vinícius Júnior"),
        ("Rodri", "ESP", "Rodri"),
        ("  Harry   Kane ", "ENG", "Kane"),
    ],
)
def test_short_name_is_the_name_that_fans_write(name, team_code, expected):
    assert derive_short_name(name, team_code, []) == expected


@pytest.mark.parametrize(
    ("name", "team_code", "teammate_name", "expected"),
    [
        ("Dean Henderson", "ENG", "Jordan Henderson", "D. Henderson"),
        ("Mario Pašalić", "CRO", "Marco Pašalić", "Mario Pašalić"),
        ("Joan Garcia", "ESP", "Eric García", "J. Garcia"),
        ("Kim Min-jae", "KOR", "Kim Seung-gyu", "Kim Min-jae"),
        ("Pedro Gabriel", "BRA", "Gabriel", "P. Gabriel"),
    ],
)
def test_short_name_differs_from_that_of_a_teammate(name, team_code, teammate_name, expected):
    assert derive_short_name(name, team_code, [teammate_name]) == expected


def test_seeded_short_names_are_unique_within_each_squad(loaded_tournament):
    assert len(set(Player.objects.values_list("team_id", "short_name"))) == 1248
