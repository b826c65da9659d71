"""Matching of typed words to the words of the search index."""

from bisect import bisect_left
from collections.abc import Iterable, Iterator
from itertools import takewhile
from typing import NamedTuple

from rapidfuzz import process
from rapidfuzz.distance import OSA

from reinette.geo.words import STOP_WORDS, SYNONYMS_BY_WORD

TYPO_COST = 1.0
SYNONYM_COST = 0.02
PREFIX_COST = 0.3
EXTRA_STOP_WORD_COST = 0.15
# A shorter word is one edit from too many others.
MIN_FUZZY_LENGTH = 3
MIN_FUZZY_PREFIX_LENGTH = 5


class Term(NamedTuple):
    """A typed word."""

    costs_by_word: dict[str, float]
    # The cost of a location that has none of these words. None excludes that location.
    unmatched_cost: float | None


class Vocabulary:
    def __init__(self, words: Iterable[str]) -> None:
        self._word_set = {*words, *STOP_WORDS, *SYNONYMS_BY_WORD}
        self._sorted_words = sorted(self._word_set)

    def build_term(self, typed_word: str, is_last: bool) -> Term:
        """The last word of a query may be incomplete, so it also matches as a prefix."""
        matches = [(typed_word, 0.0)]
        if is_last:
            matches += [(word, PREFIX_COST) for word in self._list_completions(typed_word)]
        if len(typed_word) >= MIN_FUZZY_LENGTH and not typed_word.isdigit():
            matches += [(word, TYPO_COST) for word in find_similar(typed_word, self._sorted_words)]
        if is_last and len(typed_word) >= MIN_FUZZY_PREFIX_LENGTH and len(matches) == 1:
            matches += [
                (word, TYPO_COST + PREFIX_COST) for word in self._list_fuzzy_completions(typed_word)
            ]
        matches += [
            (synonym, cost + SYNONYM_COST)
            for word, cost in matches
            for synonym in SYNONYMS_BY_WORD.get(word, ())
        ]
        costs_by_word = dict(sorted(matches, key=lambda match: match[1], reverse=True))
        return Term(costs_by_word, get_unmatched_cost(typed_word))

    def list_respacings(self, words: list[str]) -> Iterator[list[str]]:
        """Yield the readings of `words` in which one space was lost, added, moved or mistyped."""
        for index, word in enumerate(words):
            for word_count, text in ((1, word), (2, "".join(words[index : index + 2]))):
                typed_words = words[index : index + word_count]
                if len(typed_words) < word_count or self._word_set.issuperset(typed_words):
                    continue
                for replacement in self._list_splits(text):
                    yield [*words[:index], *replacement, *words[index + word_count :]]

    def _list_splits(self, text: str) -> Iterator[list[str]]:
        if text in self._word_set:
            yield [text]
        for length in range(1, len(text)):
            # The second tail drops a letter that was typed instead of the space.
            for tail in (text[length:], text[length + 1 :]):
                if text[:length] in self._word_set and tail in self._word_set:
                    yield [text[:length], tail]

    def _list_completions(self, prefix: str) -> Iterator[str]:
        following_words = self._sorted_words[bisect_left(self._sorted_words, prefix) :]
        return takewhile(lambda word: word.startswith(prefix), following_words)

    def _list_fuzzy_completions(self, prefix: str) -> list[str]:
        known_prefixes = list({word[: len(prefix)] for word in self._sorted_words})
        return [
            word
            for known_prefix in find_similar(prefix, known_prefixes)
            for word in self._list_completions(known_prefix)
        ]


def find_similar(word: str, choices: list[str]) -> list[str]:
    """Return the `choices` within one insertion, deletion, substitution or swap of `word`."""
    matches = process.extract(word, choices, scorer=OSA.distance, score_cutoff=1, limit=None)
    return [match[0] for match in matches]


def get_unmatched_cost(typed_word: str) -> float | None:
    if typed_word in STOP_WORDS:
        return EXTRA_STOP_WORD_COST
    # A mistyped stop word or abbreviation, such as "dr" for "de".
    is_too_short = len(typed_word) < MIN_FUZZY_LENGTH and not typed_word.isdigit()
    return TYPO_COST if is_too_short else None
