"""Production logging, which holds no token, code, phone number or address."""

import logging
import logging.config
import traceback
from typing import Any


class PrivateFormatter(logging.Formatter):
    """Prints the frames and the type of an exception, but not its message.

    Database and validation errors quote the values that caused them.
    """

    def formatException(self, ei: Any) -> str:  # noqa: N802 (overrides logging.Formatter)
        error: BaseException | None = ei[1]
        sections = []
        while error:
            frames = "".join(traceback.format_tb(error.__traceback__))
            sections.append(f"{frames}{type(error).__module__}.{type(error).__qualname__}")
            error = error.__cause__
        return "\nCaused by:\n".join(sections)


def configure_logging() -> None:
    logging.config.dictConfig(
        {
            "version": 1,
            "disable_existing_loggers": False,
            "formatters": {
                "private": {
                    "()": PrivateFormatter,
                    "format": "%(asctime)s %(levelname)s %(name)s %(message)s",
                }
            },
            "handlers": {"stderr": {"class": "logging.StreamHandler", "formatter": "private"}},
            "root": {"level": "WARNING", "handlers": ["stderr"]},
            "loggers": {
                "reinette": {"level": "INFO"},
                "uvicorn": {"level": "WARNING", "handlers": [], "propagate": True},
                "uvicorn.error": {"level": "WARNING"},
                # Its lines hold query strings, with coordinates and searched addresses.
                "uvicorn.access": {"handlers": [], "propagate": False},
            },
        }
    )
