"""The base class of all refusals, and the refusals common to every domain."""

from http import HTTPStatus
from typing import Any, ClassVar

from reinette.language import Language, LocalizedText


class RefusalError(Exception):
    """A request that the server refuses with `{code, message, details}`.

    Keyword arguments become `details` and fill the placeholders of `message`.
    """

    code: ClassVar[str]
    message: ClassVar[LocalizedText]
    status: ClassVar[HTTPStatus] = HTTPStatus.CONFLICT

    def __init__(self, **details: Any) -> None:
        super().__init__(self.code)
        self.details = details

    def render_message(self, language: Language) -> str:
        return self.message.render(language, **self.details)


class InvalidRequestError(RefusalError):
    code = "invalid_request"
    status = HTTPStatus.UNPROCESSABLE_ENTITY
    message = LocalizedText(
        en="Some of the details are missing or not valid. Check them and try again.",
        fr="Certaines informations sont manquantes ou incorrectes. Vérifiez-les et réessayez.",
    )


class UnauthenticatedError(RefusalError):
    code = "unauthenticated"
    status = HTTPStatus.UNAUTHORIZED
    message = LocalizedText(en="Please sign in again.", fr="Veuillez vous reconnecter.")


class ForbiddenError(RefusalError):
    code = "forbidden"
    status = HTTPStatus.FORBIDDEN
    message = LocalizedText(
        en="This is not available for your account.",
        fr="Cette action n’est pas disponible pour votre compte.",
    )


class NotFoundError(RefusalError):
    """Also raised for a resource of another user, so that its existence stays private."""

    code = "not_found"
    status = HTTPStatus.NOT_FOUND
    message = LocalizedText(en="We could not find this.", fr="Cet élément est introuvable.")


class MethodNotAllowedError(RefusalError):
    code = "method_not_allowed"
    status = HTTPStatus.METHOD_NOT_ALLOWED
    message = LocalizedText(en="This action is not possible.", fr="Cette action est impossible.")


class BodyTooLargeError(RefusalError):
    code = "body_too_large"
    status = HTTPStatus.REQUEST_ENTITY_TOO_LARGE
    message = LocalizedText(en="This is too large to send.", fr="Cet envoi est trop volumineux.")


class RateLimitedError(RefusalError):
    code = "rate_limited"
    status = HTTPStatus.TOO_MANY_REQUESTS
    message = LocalizedText(
        en="Too many attempts. Try again in {retry_after_min} min.",
        fr="Trop de tentatives. Réessayez dans {retry_after_min} min.",
    )


class ServiceUnavailableError(RefusalError):
    code = "service_unavailable"
    status = HTTPStatus.SERVICE_UNAVAILABLE
    message = LocalizedText(
        en="The service is not responding. Try again in a moment.",
        fr="Le service ne répond pas. Réessayez dans un instant.",
    )


class InternalError(RefusalError):
    code = "internal_error"
    status = HTTPStatus.INTERNAL_SERVER_ERROR
    message = LocalizedText(
        en="Something went wrong on our side. Please try again.",
        fr="Un problème est survenu de notre côté. Veuillez réessayer.",
    )
