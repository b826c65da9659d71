"""An inverted index that scores names against typed words. A lower cost is a better match."""

from collections import defaultdict
from collections.abc import Iterator, Sequence
from itertools import islice
from typing import NamedTuple

from reinette.geo.vocabulary import TYPO_COST, Term, Vocabulary
from reinette.geo.words import STOP_WORDS, STREET_TYPE_WORDS, split_words

# Costs of a word of the name that the query leaves out.
OMITTED_WORD_COST = 0.45
OMITTED_STREET_TYPE_COST = 0.2
OMITTED_STOP_WORD_COST = 0.04
# The cost of a match on the commune or the hamlet alone.
CONTEXT_ONLY_COST = 0.6
MAX_TYPO_COUNT = 2
# Bounds the time that a long, meaningless query takes.
MAX_RESPACING_COUNT = 4


class IndexedName(NamedTuple):
    words: list[str]
    # Words that a query may add: the commune, hamlets and the type of location.
    context_words: list[str]


def build_indexed_name(name: str, *context: str) -> IndexedName:
    return IndexedName(split_words(name), split_words(" ".join(context)))


def get_omission_cost(word: str) -> float:
    if word in STOP_WORDS:
        return OMITTED_STOP_WORD_COST
    return OMITTED_STREET_TYPE_COST if word in STREET_TYPE_WORDS else OMITTED_WORD_COST


def calculate_cost(name: IndexedName, terms: Sequence[Term]) -> float | None:
    """Match each term to a different word of `name`. Return None if that fails.

    A word of another commune matches nothing, so a query never resolves outside its commune.
    """
    unused_words, unused_context_words = list(name.words), list(name.context_words)
    term_costs = []
    for costs_by_word, unmatched_cost in terms:
        matches = [word for word in unused_words + unused_context_words if word in costs_by_word]
        word = min(matches, key=costs_by_word.__getitem__, default=None)
        if word is not None and (unmatched_cost is None or costs_by_word[word] <= unmatched_cost):
            (unused_words if word in unused_words else unused_context_words).remove(word)
            term_costs.append(costs_by_word[word])
        elif unmatched_cost is not None:
            term_costs.append(unmatched_cost)
        else:
            return None
    if sum(cost >= TYPO_COST for cost in term_costs) > MAX_TYPO_COUNT:
        return None
    is_context_only = len(unused_words) == len(name.words)
    omission_cost = sum(get_omission_cost(word) for word in unused_words)
    return sum(term_costs) + omission_cost + is_context_only * CONTEXT_ONLY_COST


class NameIndex:
    def __init__(self, names: Sequence[IndexedName]) -> None:
        self._names = names
        self._indexes_by_word: dict[str, set[int]] = defaultdict(set)
        for index, name in enumerate(names):
            for word in name.words + name.context_words:
                self._indexes_by_word[word].add(index)
        self._vocabulary = Vocabulary(self._indexes_by_word)

    def match_words(self, words: list[str]) -> Iterator[tuple[int, float]]:
        """Yield the index and the cost of each name that matches. An index can repeat."""
        yield from self._match_spaced_words(words)
        for respaced_words in islice(self._vocabulary.list_respacings(words), MAX_RESPACING_COUNT):
            for index, cost in self._match_spaced_words(respaced_words):
                yield index, cost + TYPO_COST

    def _match_spaced_words(self, words: list[str]) -> Iterator[tuple[int, float]]:
        terms = [
            self._vocabulary.build_term(word, is_last=index == len(words) - 1)
            for index, word in enumerate(words)
        ]
        required_terms = [term for term in terms if term.unmatched_cost is None] or terms[-1:]
        if not required_terms:
            return
        for index in set.intersection(*(self._find_indexes(term) for term in required_terms)):
            cost = calculate_cost(self._names[index], terms)
            if cost is not None:
                yield index, cost

    def _find_indexes(self, term: Term) -> set[int]:
        return {
            index for word in term.costs_by_word for index in self._indexes_by_word.get(word, ())
        }
