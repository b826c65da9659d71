"""The format of pairing codes."""

import secrets

# Without 0, 1, I, L and O, which are easy to confuse. 31^8 codes give 39 bits of entropy.
PAIRING_CODE_ALPHABET = "23456789ABCDEFGHJKMNPQRSTUVWXYZ"
PAIRING_CODE_LENGTH = 8


def generate_pairing_code() -> str:
    return "".join(secrets.choice(PAIRING_CODE_ALPHABET) for _ in range(PAIRING_CODE_LENGTH))


def normalize_pairing_code(text: str) -> str:
    """Return `text` in upper case, without spaces or punctuation."""
    return "".join(filter(str.isalnum, text)).upper()
