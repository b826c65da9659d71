"""Parsing of a typed address into a house number, words and a postcode."""

import re
from collections.abc import Iterator
from typing import NamedTuple

from reinette.geo.words import split_words

MAX_QUERY_WORDS = 20
MAX_SUFFIX_WORDS = 3
POSTCODE_PATTERN = re.compile(r"[0-9]{5}")
# A postcode of the department that is still being typed.
PARTIAL_POSTCODE_PATTERN = re.compile(r"0[0-9]{0,3}")
NUMBER_PATTERN = re.compile(r"[1-9][0-9]{0,3}")
SUFFIX_WORD_PATTERN = re.compile(r"bis|ter|quater|quinquies|[a-z0-9]")


class HouseNumber(NamedTuple):
    number: int
    suffix: str


class QueryReading(NamedTuple):
    house_number: HouseNumber | None
    words: list[str]


class AddressQuery(NamedTuple):
    postcode: str | None
    # "12 r pasteur" reads as number 12 in "r pasteur", and as number 12 R in "pasteur".
    readings: list[QueryReading]


def normalize_suffix(suffix: str) -> str:
    return "".join(split_words(suffix))


def list_readings(words: list[str]) -> Iterator[QueryReading]:
    yield QueryReading(None, words)
    if len(words) < 2:
        return
    if NUMBER_PATTERN.fullmatch(words[0]):
        for end in range(1, min(MAX_SUFFIX_WORDS + 2, len(words))):
            suffix_words = words[1:end]
            if all(SUFFIX_WORD_PATTERN.fullmatch(word) for word in suffix_words):
                yield QueryReading(HouseNumber(int(words[0]), "".join(suffix_words)), words[end:])
        return
    # Visitors from Italy or Germany write the number after the street.
    for index, word in enumerate(words):
        if NUMBER_PATTERN.fullmatch(word):
            yield QueryReading(HouseNumber(int(word), ""), words[:index] + words[index + 1 :])
            return


def parse_query(text: str) -> AddressQuery:
    words = split_words(text)[:MAX_QUERY_WORDS]
    if len(words) > 2 and words[-1] == "france" and words[-2] != "de":
        words.pop()
    if words and PARTIAL_POSTCODE_PATTERN.fullmatch(words[-1]):
        words.pop()
    postcode = next((word for word in words if POSTCODE_PATTERN.fullmatch(word)), None)
    return AddressQuery(postcode, list(list_readings([word for word in words if word != postcode])))
