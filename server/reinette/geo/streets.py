"""Streets, and the resolution of a house number on one."""

from collections import defaultdict
from collections.abc import Iterable
from typing import NamedTuple

from reinette.geo.address_query import HouseNumber, normalize_suffix
from reinette.geo.locations import Location, LocationKind, ServedAddress, format_address

# "12" or "12 b" typed for "12 bis".
INCOMPLETE_SUFFIX_COST = 0.6
UNKNOWN_NUMBER_COST = 0.7
# Above the cost of a typo, because a stray letter after a known number is likelier to be one.
UNKNOWN_SUFFIX_COST = 1.1
OTHER_SUFFIX_COST = 1.3


class ScoredLocation(NamedTuple):
    cost: float
    location: Location


class Street:
    def __init__(self, addresses: list[ServedAddress]) -> None:
        self.name = addresses[0].street
        self.commune = addresses[0].commune
        self.hamlets = sorted({address.hamlet for address in addresses})
        self._addresses = sorted(addresses, key=lambda address: address.number or 0)

    def get_location(self) -> Location:
        middle = self._addresses[len(self._addresses) // 2]
        return Location(LocationKind.STREET, self.name, self.commune, middle.point)

    def resolve_number(self, house_number: HouseNumber) -> list[ScoredLocation]:
        """Return the exact address, or else an estimate and the addresses with other suffixes."""
        number, suffix = house_number
        siblings = [address for address in self._addresses if address.number == number]
        for address in siblings:
            if normalize_suffix(address.suffix) == suffix:
                return [ScoredLocation(0, convert_address(address))]
        nearest = min(self._addresses, key=lambda address: abs((address.number or 0) - number))
        # The name keeps the typed number, which the driver needs.
        name = format_address(number, suffix, self.name)
        estimate = Location(LocationKind.STREET, name, self.commune, nearest.point)
        results = [
            ScoredLocation(UNKNOWN_SUFFIX_COST if siblings else UNKNOWN_NUMBER_COST, estimate)
        ]
        for address in siblings:
            is_incomplete = normalize_suffix(address.suffix).startswith(suffix)
            cost = INCOMPLETE_SUFFIX_COST if is_incomplete else OTHER_SUFFIX_COST
            results.append(ScoredLocation(cost, convert_address(address)))
        return results


def convert_address(address: ServedAddress) -> Location:
    return Location(LocationKind.ADDRESS, address.name, address.commune, address.point)


def group_streets(addresses: Iterable[ServedAddress]) -> list[Street]:
    addresses_by_street = defaultdict(list)
    for address in addresses:
        addresses_by_street[address.commune, address.street].append(address)
    return [Street(street_addresses) for street_addresses in addresses_by_street.values()]
