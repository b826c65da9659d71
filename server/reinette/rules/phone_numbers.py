"""Phone number normalisation."""

import phonenumbers

from reinette.errors.accounts import InvalidPhoneError

DEFAULT_REGION = "FR"


def normalize_phone_number(text: str) -> str:
    """Return `text` in E.164 format. A number without a country code is French."""
    try:
        number = phonenumbers.parse(text, DEFAULT_REGION)
    except phonenumbers.NumberParseException:
        raise InvalidPhoneError from None
    # Checks the length only: the library's list of allocated ranges lags behind the carriers.
    if phonenumbers.is_possible_number_with_reason(number) != (
        phonenumbers.ValidationResult.IS_POSSIBLE
    ):
        raise InvalidPhoneError
    return phonenumbers.format_number(number, phonenumbers.PhoneNumberFormat.E164)
