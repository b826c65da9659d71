"""Text and number formats that users see, in English and French."""

from dataclasses import dataclass
from datetime import datetime
from enum import StrEnum

from reinette.clock import to_local_time


class Language(StrEnum):
    EN = "en"
    FR = "fr"


@dataclass(frozen=True)
class LocalizedText:
    """A `str.format` template in each language."""

    en: str
    fr: str

    def render(self, language: Language, **values: object) -> str:
        template = self.fr if language is Language.FR else self.en
        return template.format(**values)


def parse_accept_language(header: str | None) -> Language:
    return Language.FR if header and header.lower().startswith("fr") else Language.EN


def format_price(amount_cents: int, language: Language) -> str:
    amount = f"{amount_cents / 100:.2f}"
    return f"{amount.replace('.', ',') if language is Language.FR else amount}\N{NO-BREAK SPACE}€"


def format_local_time(instant: datetime) -> str:
    return f"{to_local_time(instant):%H:%M}"
