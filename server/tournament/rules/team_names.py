NAMES_WITH_ARTICLE = frozenset({"Netherlands", "United States"})


def add_article(team_name: str) -> str:
    """Return the form for the middle of a sentence: "the Netherlands", "Brazil".

    A score line, a fixture ("Netherlands v Japan") and a slot label take the bare name.
    """
    return f"the {team_name}" if team_name in NAMES_WITH_ARTICLE else team_name
