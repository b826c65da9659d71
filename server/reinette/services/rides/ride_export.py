"""The CSV export of the operators' list of rides."""

from collections.abc import AsyncIterator
from decimal import Decimal
from operator import attrgetter

from reinette.context import AppContext
from reinette.language import Language, LocalizedText
from reinette.models.rides import Ride
from reinette.models.tariffs import ServiceCode
from reinette.rules.ride_states import RideState
from reinette.schemas.operator_rides import RideFilter
from reinette.services.common.csv_export import CsvColumn, stream_csv, to_euros
from reinette.services.rides.ride_search import (
    SORT_COLUMNS,
    build_conditions,
    get_sort_key,
    select_ride_rows,
)

STATE_NAMES = {
    RideState.REQUESTED: LocalizedText("Awaiting payment", "En attente de paiement"),
    RideState.CONFIRMED: LocalizedText("To assign", "À attribuer"),
    RideState.ASSIGNED: LocalizedText("Assigned", "Attribuée"),
    RideState.EN_ROUTE: LocalizedText("On the way", "En approche"),
    RideState.PICKED_UP: LocalizedText("On board", "À bord"),
    RideState.COMPLETED: LocalizedText("Completed", "Terminée"),
    RideState.CANCELLED: LocalizedText("Cancelled", "Annulée"),
    RideState.NO_SHOW: LocalizedText("No-show", "Client absent"),
}
SERVICE_NAMES = {
    ServiceCode.PRIVATE: LocalizedText("Private", "Privé"),
    ServiceCode.NIGHT: LocalizedText("Night", "Nuit"),
    ServiceCode.AIRPORT: LocalizedText("Airport", "Aéroport"),
    ServiceCode.STATION: LocalizedText("Station", "Gare"),
}
YES, NO = LocalizedText("Yes", "Oui"), LocalizedText("No", "Non")

EXPORT_STATEMENT = select_ride_rows(
    Ride.distance_m, Ride.base_cents, Ride.discount_cents, Ride.note
)
COLUMNS = [
    CsvColumn(LocalizedText("Reference", "Référence"), attrgetter("reference")),
    CsvColumn(LocalizedText("Pickup time", "Prise en charge"), attrgetter("scheduled_at")),
    CsvColumn(LocalizedText("Status", "Statut"), lambda row: STATE_NAMES[row.state]),
    CsvColumn(LocalizedText("Service", "Service"), lambda row: SERVICE_NAMES[row.service]),
    CsvColumn(LocalizedText("Shared", "Partagée"), lambda row: YES if row.shared else NO),
    CsvColumn(LocalizedText("Customer", "Client"), attrgetter("rider_name")),
    CsvColumn(LocalizedText("Phone", "Téléphone"), attrgetter("rider_phone")),
    CsvColumn(LocalizedText("From", "Départ"), attrgetter("pickup_label")),
    CsvColumn(LocalizedText("To", "Arrivée"), attrgetter("dropoff_label")),
    CsvColumn(
        LocalizedText("Distance (km)", "Distance (km)"),
        lambda row: Decimal(row.distance_m).scaleb(-3),
    ),
    CsvColumn(LocalizedText("Passengers", "Passagers"), attrgetter("passengers")),
    CsvColumn(LocalizedText("Vehicle", "Véhicule"), attrgetter("vehicle_name")),
    CsvColumn(LocalizedText("Base (€)", "Prix de base (€)"), lambda row: to_euros(row.base_cents)),
    CsvColumn(
        LocalizedText("Discounts (€)", "Réductions (€)"), lambda row: to_euros(row.discount_cents)
    ),
    CsvColumn(LocalizedText("Amount (€)", "Montant (€)"), lambda row: to_euros(row.amount_cents)),
    CsvColumn(LocalizedText("Note", "Note"), attrgetter("note")),
]


async def export_rides(
    context: AppContext, filters: RideFilter, language: Language
) -> AsyncIterator[str]:
    """Return the chunks of the file. Invalid `filters` raise here, before the response starts."""
    async with context.database.read() as session:
        statement = EXPORT_STATEMENT.where(*await build_conditions(session, filters))
    return stream_csv(
        context, statement, COLUMNS, language, sort_columns=SORT_COLUMNS, get_sort_key=get_sort_key
    )
