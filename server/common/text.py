import unicodedata

# Letters that Unicode does not decompose into a base letter and an accent.
LETTER_REPLACEMENTS = str.maketrans({"ø": "o", "Ø": "O", "ı": "i", "đ": "d", "Đ": "D", "ʻ": "'"})


def remove_accents(text: str) -> str:
    decomposed = unicodedata.normalize("NFKD", text.translate(LETTER_REPLACEMENTS))
    return "".join(character for character in decomposed if not unicodedata.combining(character))


def fold_name(name: str) -> str:
    """Return a key that is equal for spellings that differ in case, accents or punctuation."""
    return "".join(filter(str.isalnum, remove_accents(name).casefold()))
