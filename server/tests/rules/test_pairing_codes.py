import math

from reinette.rules.pairing_codes import (
    PAIRING_CODE_ALPHABET,
    PAIRING_CODE_LENGTH,
    generate_pairing_code,
)


def test_code_has_at_least_39_bits_of_entropy():
    assert PAIRING_CODE_LENGTH * math.log2(len(set(PAIRING_CODE_ALPHABET))) >= 39


def test_every_index_uses_the_whole_alphabet():
    codes = [generate_pairing_code() for _ in range(2000)]

    characters_by_index = [set(characters) for characters in zip(*codes, strict=True)]

    assert characters_by_index == [set(PAIRING_CODE_ALPHABET)] * PAIRING_CODE_LENGTH
