"""Keyed hashes of sign-in and pairing codes."""

import hmac

from reinette.context import AppContext


def sign_code(context: AppContext, scope: str, code: str) -> str:
    """Key `code` with the server secret: a short code can be enumerated from a leaked hash."""
    secret = context.settings.secret_key.get_secret_value()
    return hmac.new(secret.encode(), f"{scope}:{code}".encode(), "sha256").hexdigest()
