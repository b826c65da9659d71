"""Configuration, read from environment variables of the same name in upper case."""

from typing import Literal

from pydantic import EmailStr, Field, SecretStr, field_validator
from pydantic_settings import BaseSettings, SettingsConfigDict

MIN_SECRET_LENGTH = 32
MIN_SECRET_DISTINCT_CHARACTERS = 12


class DatabaseSettings(BaseSettings):
    """The subset that command-line commands need."""

    model_config = SettingsConfigDict(hide_input_in_errors=True)

    database_url: str = Field(pattern=r"^postgres(ql)?(\+psycopg)?://")
    database_pool_size: int = Field(default=10, ge=1)


class Settings(DatabaseSettings):
    secret_key: SecretStr
    # Origin of this server as riders see it, without a trailing slash. Used in shared links.
    public_url: str = Field(pattern=r"^https?://[^/]+$")

    smtp_host: str
    smtp_port: int = 587
    smtp_security: Literal["starttls", "tls"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
    mail_from: EmailStr

    # Import paths ("module:callable") of factories that take no argument.
    payment_gateway: str | None = None
    push_gateway: str | None = None

    @field_validator("secret_key")
    @classmethod
    def reject_weak_secret(cls, secret_key: SecretStr) -> SecretStr:
        value = secret_key.get_secret_value()
        if len(value) < MIN_SECRET_LENGTH or len(set(value)) < MIN_SECRET_DISTINCT_CHARACTERS:
            raise ValueError(
                f"SECRET_KEY must be a random string of at least {MIN_SECRET_LENGTH} characters; "
                "generate one with `openssl rand -base64 48`"
            )
        return secret_key
