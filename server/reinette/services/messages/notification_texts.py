"""The title and body of each kind of notification."""

from dataclasses import dataclass

from reinette.language import LocalizedText
from reinette.models.notifications import NotificationKind as Kind


@dataclass(frozen=True)
class NotificationText:
    title: LocalizedText
    body: LocalizedText


CANCELLED_TITLE = LocalizedText(en="Ride cancelled", fr="Trajet annulé")
# Fills the `{reason}` placeholder when an operator gave one.
REASON_SUFFIX = LocalizedText(en=" Reason: {reason}", fr=" Motif : {reason}")
# Fills the `{pickup_code}` placeholder on a child's ride.
PICKUP_CODE_SUFFIX = LocalizedText(
    en=" The driver will say the code {code}.", fr=" Le chauffeur dira le code {code}."
)

TEXTS = {
    Kind.RIDE_BOOKED: NotificationText(
        LocalizedText(en="A ride is booked for you", fr="Un trajet est réservé pour vous"),
        LocalizedText(
            en="From {pickup} to {dropoff}, on {pickup_at}.",
            fr="{pickup} → {dropoff}, le {pickup_at}.",
        ),
    ),
    Kind.RIDE_ASSIGNED: NotificationText(
        LocalizedText(en="{driver} is your driver", fr="{driver} sera votre chauffeur"),
        LocalizedText(
            en="Pickup at {pickup} on {pickup_at}. Look for the plate {plate}.",
            fr="Départ : {pickup}, le {pickup_at}. Repérez la plaque {plate}.",
        ),
    ),
    Kind.DRIVER_ARRIVED: NotificationText(
        LocalizedText(en="Your driver is here", fr="Votre chauffeur est là"),
        LocalizedText(
            en="{driver} is waiting at {pickup}, plate {plate}.{pickup_code}",
            fr="{driver} vous attend à {pickup}, plaque {plate}.{pickup_code}",
        ),
    ),
    Kind.GROUP_FORMED: NotificationText(
        LocalizedText(en="Your ride is shared", fr="Votre trajet est partagé"),
        LocalizedText(
            en="Another rider is going your way. Your ride to {dropoff} now costs {price}.",
            fr="Un autre passager fait la même route. Votre trajet vers {dropoff} passe à {price}.",
        ),
    ),
    Kind.GROUP_DISSOLVED: NotificationText(
        LocalizedText(en="The other rider cancelled", fr="L’autre passager a annulé"),
        LocalizedText(
            en="Your ride to {dropoff} is still booked. Unless someone joins, it costs {price}.",
            fr="Votre trajet vers {dropoff} reste réservé. Sans autre passager, il coûte {price}.",
        ),
    ),
    Kind.FALLBACK_APPLIED: NotificationText(
        LocalizedText(en="Your ride is now private", fr="Votre trajet devient privé"),
        LocalizedText(
            en="Nobody joined your ride to {dropoff}. It runs as booked, for {price}.",
            fr="Personne n’a rejoint votre trajet vers {dropoff}. Il est maintenu, pour {price}.",
        ),
    ),
    Kind.PAYMENT_FAILED: NotificationText(
        LocalizedText(en="Payment failed", fr="Le paiement a échoué"),
        LocalizedText(
            en="The ride to {dropoff} is not paid yet. Pay another way now to keep it.",
            fr="Le trajet vers {dropoff} n’est pas réglé. Payez autrement pour le conserver.",
        ),
    ),
    Kind.RIDE_EXPIRED: NotificationText(
        CANCELLED_TITLE,
        LocalizedText(
            en="Your ride to {dropoff} on {pickup_at} was not paid in time.",
            fr="Votre trajet vers {dropoff} du {pickup_at} n’a pas été réglé à temps.",
        ),
    ),
    Kind.RIDE_CANCELLED: NotificationText(
        CANCELLED_TITLE,
        LocalizedText(
            en="Your ride to {dropoff} on {pickup_at} was cancelled.{reason}",
            fr="Votre trajet vers {dropoff} du {pickup_at} a été annulé.{reason}",
        ),
    ),
    Kind.RIDE_NO_SHOW: NotificationText(
        LocalizedText(en="You missed your ride", fr="Vous avez manqué votre trajet"),
        LocalizedText(
            en="{driver} waited at {pickup} until {time} and could not find you.",
            fr="{driver} a attendu à {pickup} jusqu’à {time} sans vous trouver.",
        ),
    ),
    Kind.CHILD_BOOKED: NotificationText(
        LocalizedText(en="Ride booked for {rider}", fr="Trajet réservé pour {rider}"),
        LocalizedText(
            en="{rider} rides from {pickup} to {dropoff} on {pickup_at}, for {price}.",
            fr="{rider} : {pickup} → {dropoff}, le {pickup_at}, pour {price}.",
        ),
    ),
    Kind.CHILD_PICKED_UP: NotificationText(
        LocalizedText(en="{rider} is on board", fr="{rider} est à bord"),
        LocalizedText(
            en="{driver} picked {rider} up at {pickup} at {time}.",
            fr="{driver} a pris {rider} en charge à {pickup} à {time}.",
        ),
    ),
    Kind.CHILD_ARRIVED: NotificationText(
        LocalizedText(en="{rider} has arrived", fr="{rider} est à destination"),
        LocalizedText(
            en="{rider} arrived at {dropoff} at {time}.",
            fr="{rider} est arrivé(e) à {dropoff} à {time}.",
        ),
    ),
    Kind.CHILD_CANCELLED: NotificationText(
        CANCELLED_TITLE,
        LocalizedText(
            en="{rider}’s ride to {dropoff} on {pickup_at} was cancelled.{reason}",
            fr="Le trajet pour {rider} vers {dropoff} du {pickup_at} a été annulé.{reason}",
        ),
    ),
    Kind.CHILD_NO_SHOW: NotificationText(
        LocalizedText(en="{rider} was not picked up", fr="{rider} n’était pas au rendez-vous"),
        LocalizedText(
            en="{driver} waited at {pickup} until {time} and could not find {rider}.",
            fr="{driver} a attendu à {pickup} jusqu’à {time} sans trouver {rider}.",
        ),
    ),
    Kind.CHILD_CREDIT_LOW: NotificationText(
        LocalizedText(en="{rider} needs more credit", fr="{rider} manque de crédit"),
        LocalizedText(
            en="{rider} tried to book a ride and is {shortfall} short.",
            fr="{rider} a voulu réserver un trajet, mais il lui manque {shortfall}.",
        ),
    ),
    Kind.TRIP_ASSIGNED: NotificationText(
        LocalizedText(en="New ride", fr="Nouvelle course"),
        LocalizedText(
            en="From {pickup} to {dropoff}, on {pickup_at}.",
            fr="{pickup} → {dropoff}, le {pickup_at}.",
        ),
    ),
    Kind.TRIP_UNASSIGNED: NotificationText(
        LocalizedText(en="Ride reassigned", fr="Course réattribuée"),
        LocalizedText(
            en="The pickup at {pickup} on {pickup_at} is no longer yours.",
            fr="La prise en charge à {pickup} du {pickup_at} ne vous est plus attribuée.",
        ),
    ),
    Kind.TRIP_CANCELLED: NotificationText(
        LocalizedText(en="Ride cancelled", fr="Course annulée"),
        LocalizedText(
            en="The pickup at {pickup} on {pickup_at} was cancelled.{reason}",
            fr="La prise en charge à {pickup} du {pickup_at} a été annulée.{reason}",
        ),
    ),
    Kind.SUPPORT_REPLIED: NotificationText(
        LocalizedText(en="{author} from Reinette", fr="{author}, de Reinette"),
        LocalizedText(en="{preview}", fr="{preview}"),
    ),
}
