"""Normalization of French place names into comparable words."""

import re
import unicodedata

LIGATURES = str.maketrans({"œ": "oe", "æ": "ae"})
WORD_PATTERN = re.compile(r"[a-z]+|[0-9]+")

STOP_WORDS = frozenset("a au aux d de des du en et l la le les sur the".split())  # noqa: SIM905

# Each group lists interchangeable words: abbreviations first, then French and English terms.
STREET_TYPE_GROUPS = [
    ("allee", "all"),
    ("avenue", "av", "ave"),
    ("boulevard", "bd", "bld"),
    ("chemin", "ch", "che", "chem"),
    ("hameau", "ham"),
    ("impasse", "imp"),
    ("lotissement", "lot"),
    ("montee", "mte"),
    ("passage", "pass"),
    ("place", "pl"),
    ("residence", "res"),
    ("route", "rte", "rt"),
    ("rue", "r"),
    ("ruelle", "rle"),
    ("square", "sq"),
    ("traverse", "trav"),
]
SYNONYM_GROUPS = [
    *STREET_TYPE_GROUPS,
    ("saint", "st"),
    ("sainte", "ste"),
    ("general", "gal", "gen"),
    ("docteur", "dr"),
    ("grand", "gd"),
    ("grande", "gde"),
    ("aeroport", "airport"),
    ("ecole", "school"),
    ("eglise", "church"),
    ("gare", "station"),
    ("hopital", "hospital"),
    ("mairie", "hall"),
    ("telecabine", "gondola"),
]
STREET_TYPE_WORDS = frozenset(word for group in STREET_TYPE_GROUPS for word in group)
SYNONYMS_BY_WORD = {word: group for group in SYNONYM_GROUPS for word in group}


def split_words(text: str) -> list[str]:
    """Return the runs of letters and of digits in `text`, in lower case and without accents."""
    decomposed = unicodedata.normalize("NFKD", text.casefold().translate(LIGATURES))
    unaccented = "".join(char for char in decomposed if not unicodedata.combining(char))
    return WORD_PATTERN.findall(unaccented)


def list_significant_words(text: str) -> list[str]:
    """Return the words of `text` without stop words, each replaced by its canonical synonym."""
    return [
        SYNONYMS_BY_WORD.get(word, (word,))[0]
        for word in split_words(text)
        if word not in STOP_WORDS
    ]
