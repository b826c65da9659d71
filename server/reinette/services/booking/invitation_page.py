"""The web page of an invitation, for link previews and for people without the app."""

from jinja2 import Environment, PackageLoader

from reinette.context import AppContext
from reinette.language import Language, LocalizedText
from reinette.schemas.invitations import InvitationResponse, InvitationStatus
from reinette.services.booking.invitations import build_invitation_url, format_departure_time

APP_URL = "reinette://"
TEMPLATES = Environment(loader=PackageLoader("reinette"), autoescape=True)

# The key `None` is an unknown token.
TITLES = {
    InvitationStatus.OPEN: LocalizedText(en="Share this ride", fr="Partagez ce trajet"),
    InvitationStatus.FULL: LocalizedText(en="This ride is full", fr="Ce trajet est complet"),
    InvitationStatus.EXPIRED: LocalizedText(
        en="This invitation has expired", fr="Cette invitation a expiré"
    ),
    InvitationStatus.CANCELLED: LocalizedText(
        en="This ride was cancelled", fr="Ce trajet a été annulé"
    ),
    None: LocalizedText(en="This link does not work", fr="Ce lien ne fonctionne pas"),
}
OPEN_DESCRIPTION = LocalizedText(
    en="Ride together and everyone pays 30% less.",
    fr="Voyagez ensemble et chacun paie 30 % de moins.",
)
CLOSED_DESCRIPTION = LocalizedText(
    en="You can still book your own transfer in the app.",
    fr="Vous pouvez toujours réserver votre propre transfert dans l’application.",
)
OPEN_APP = LocalizedText(en="Open in Reinette", fr="Ouvrir dans Reinette")
INSTALL_HINT = LocalizedText(
    en="No app yet? Install Reinette on your phone, then open this link again.",
    fr="Pas encore l’application ? Installez Reinette sur votre téléphone, puis rouvrez ce lien.",
)


def render_invitation_page(
    context: AppContext, token: str, invitation: InvitationResponse | None, language: Language
) -> str:
    status = invitation.status if invitation else None
    is_open = status is InvitationStatus.OPEN
    return TEMPLATES.get_template("invitation.html").render(
        language=language,
        title=TITLES[status].render(language),
        description=(OPEN_DESCRIPTION if is_open else CLOSED_DESCRIPTION).render(language),
        route=invitation and f"{invitation.pickup_commune} → {invitation.dropoff_commune}",
        time=invitation and format_departure_time(invitation.scheduled_at, language),
        url=build_invitation_url(context, token),
        app_url=f"{APP_URL}join/{token}" if is_open else APP_URL,
        open_app=OPEN_APP.render(language),
        install_hint=INSTALL_HINT.render(language),
    )
