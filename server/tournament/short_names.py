"""The name that fits under a shirt. Seeded players carry their own; this names the rest."""

from collections.abc import Iterable

from common.text import fold_name

SURNAME_PARTICLES = frozenset(
    {"abu", "al", "bani", "ben", "da", "de", "del", "den", "der", "di", "dos", "el", "la", "lo"}
    | {"mac", "st.", "ten", "ter", "van", "von"}
)
GENERATIONAL_SUFFIXES = frozenset({"jr", "junior"})
FAMILY_NAME_FIRST_TEAM_CODES = frozenset({"KOR"})


def derive_short_name(name: str, team_code: str, teammate_names: Iterable[str]) -> str:
    """Return the shortest form of `name` that is no form of any name in `teammate_names`."""
    taken_forms = {
        fold_name(form)
        for teammate_name in teammate_names
        for form in _list_name_forms(teammate_name, team_code)
    }
    forms = _list_name_forms(name, team_code)
    return next((form for form in forms if fold_name(form) not in taken_forms), forms[-1])


def _list_name_forms(name: str, team_code: str) -> list[str]:
    """Return the forms of `name`, shortest first; the last is the full name."""
    words = name.split()
    full_name = " ".join(words)
    if len(words) < 2:
        return [full_name]
    # A Korean name ends in a hyphenated given name; other players of that team use Western order.
    if team_code in FAMILY_NAME_FIRST_TEAM_CODES and "-" in words[-1]:
        return [words[0], full_name]
    surname_index = _find_surname_index(words)
    if surname_index == 0:
        return [full_name]
    surname = " ".join(words[surname_index:])
    return [surname[0].upper() + surname[1:], f"{words[0][0]}. {surname}", full_name]


def _find_surname_index(words: list[str]) -> int:
    index = len(words) - 1
    if fold_name(words[index]) in GENERATIONAL_SUFFIXES:
        index -= 1
    while index > 1 and words[index - 1].lower() in SURNAME_PARTICLES:
        index -= 1
    return index
