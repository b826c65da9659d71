"""Conversion of timetable names such as "BRIANCON- ECOLE ORONCE FINE" to readable ones."""

import re
from collections.abc import Sequence

from reinette.geo.words import STOP_WORDS, list_significant_words, split_words

MAX_NAME_LENGTH = 80
# A hyphen with a space on at least one side. One without joins a compound name.
SEPARATOR_PATTERN = re.compile(r"\s+-\s*|-\s+")
WORD_PATTERN = re.compile(r"[^\W_]+")
OMITTED_PARTS = (["arret", "urbain"],)
# Capital letters drop their accents, and acronyms stay in capitals.
SPELLINGS = (
    "Arrêt Briançon Cervières Château Cimetière Collège École Écrins Église Hôpital Hôtel Lycée "
    "Marché Monêtier Montgenèvre Névache Pré Prés Queyrières Résidence Routière Télécabine Théâtre "
    "HLM IUT OT SNCF TGV UCPA ZA"
)
SPELLINGS_BY_WORD = {split_words(spelling)[0]: spelling for spelling in SPELLINGS.split()}


def capitalize_word(match: re.Match[str]) -> str:
    word = match[0]
    key = "".join(split_words(word))
    if key in SPELLINGS_BY_WORD:
        return SPELLINGS_BY_WORD[key]
    if any(char.isdigit() for char in word):
        return word
    return word.lower() if key in STOP_WORDS and match.start() > 0 else word.capitalize()


def format_stop_name(name: str, commune_names: Sequence[str]) -> str:
    """Drop a leading commune name, and rewrite the parts that are in capitals."""
    parts = [
        part
        for part in SEPARATOR_PATTERN.split(re.sub(r"(['’]) +", r"\1", name))
        if part and split_words(part) not in OMITTED_PARTS
    ]
    commune_words = [list_significant_words(commune_name) for commune_name in commune_names]
    if len(parts) > 1 and list_significant_words(parts[0]) in commune_words:
        parts.pop(0)
    readable_parts = [
        WORD_PATTERN.sub(capitalize_word, part) if part.isupper() else part for part in parts
    ]
    return " – ".join(readable_parts)[:MAX_NAME_LENGTH].strip()
