"""Test logins. Their sign-in codes appear in the debug panel's mailbox."""

from dataclasses import dataclass

from reinette.models.accounts import Role


@dataclass(frozen=True)
class Login:
    role: Role
    name: str
    email: str
    phone: str


# The phone numbers are in a range that ARCEP reserves for fiction.
LOGINS = [
    Login(Role.RIDER, "Camille Faure", "camille@example.com", "+33639980001"),
    Login(Role.PARENT, "Claire Martin", "claire@example.com", "+33639980002"),
    Login(Role.DRIVER, "Julien Blanc", "julien@example.com", "+33639980003"),
    Login(Role.OPERATOR, "Hélène Roux", "helene@example.com", "+33639980004"),
]
