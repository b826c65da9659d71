"""The starter data of the area. `docs/area-data.md` lists its sources and approximations."""

import csv
from importlib.resources import files

import shapely
from shapely.geometry import mapping
from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from reinette.models.area import (
    Address,
    Commune,
    Destination,
    DestinationKind,
    Landmark,
    LandmarkKind,
    MeetingPoint,
    Road,
    RoadClass,
)

# Fits the estimated driving times from Briançon to the other villages.
LINK_SPEED_KMH = 43


def read_rows(file_name: str) -> list[dict[str, str]]:
    text = (files("reinette.data") / "valley" / file_name).read_text(encoding="utf-8")
    return list(csv.DictReader(text.splitlines()))


def build_communes() -> list[Commune]:
    return [
        Commune(
            id=int(row["id"]),
            name=row["name"],
            insee_code=row["insee_code"],
            postcode=row["postcode"],
            lat=float(row["lat"]),
            lng=float(row["lng"]),
            boundary=mapping(shapely.from_wkt(row["boundary_wkt"]))
            if row["boundary_wkt"]
            else None,
        )
        for row in read_rows("communes.csv")
    ]


def build_meeting_points(commune_ids: dict[str, int]) -> list[MeetingPoint]:
    return [
        MeetingPoint(
            name=row["name"],
            commune_id=commune_ids[row["commune"]],
            lat=float(row["lat"]),
            lng=float(row["lng"]),
        )
        for row in read_rows("meeting_points.csv")
    ]


def build_streets(commune_ids: dict[str, int]) -> list[Address]:
    return [
        Address(
            id=f"bundled/{index}",
            number=None,
            suffix="",
            street=row["name"],
            hamlet="",
            commune_id=commune_ids[row["commune"]],
            lat=float(row["lat"]),
            lng=float(row["lng"]),
        )
        for index, row in enumerate(read_rows("streets.csv"))
    ]


def build_lifts(commune_ids: dict[str, int]) -> list[Landmark]:
    return [
        Landmark(
            id=f"bundled/{index}",
            kind=LandmarkKind.LIFT,
            name=row["name"],
            commune_id=commune_ids[row["commune"]],
            lat=float(row["lat"]),
            lng=float(row["lng"]),
        )
        for index, row in enumerate(read_rows("lifts.csv"))
    ]


def build_roads(points_by_name: dict[str, MeetingPoint]) -> list[Road]:
    roads = []
    for index, row in enumerate(read_rows("road_links.csv")):
        ends = points_by_name[row["origin"]], points_by_name[row["destination"]]
        roads.append(
            Road(
                id=f"bundled/{index}",
                road_class=RoadClass.MAJOR,
                is_one_way=False,
                speed_kmh=LINK_SPEED_KMH,
                length_m=float(row["length_km"]) * 1000,
                geometry=shapely.LineString([(end.lng, end.lat) for end in ends]).wkb,
            )
        )
    return roads


def build_destinations(points_by_name: dict[str, MeetingPoint]) -> list[Destination]:
    return [
        Destination(
            kind=DestinationKind(row["kind"]),
            name=row["name"],
            lat=float(row["lat"]),
            lng=float(row["lng"]),
            exit_point_id=points_by_name[row["exit_meeting_point"]].id,
            exit_distance_m=round(float(row["exit_distance_km"]) * 1000),
            exit_duration_s=int(row["exit_duration_min"]) * 60,
        )
        for row in read_rows("destinations.csv")
    ]


async def load_defaults(session: AsyncSession) -> None:
    if (await session.exec(select(Commune.id).limit(1))).first() is not None:
        return
    communes = build_communes()
    session.add_all(communes)
    await session.flush()
    commune_ids = {commune.name: commune.id for commune in communes}
    meeting_points = build_meeting_points(commune_ids)
    session.add_all([*meeting_points, *build_streets(commune_ids), *build_lifts(commune_ids)])
    await session.flush()
    points_by_name = {meeting_point.name: meeting_point for meeting_point in meeting_points}
    session.add_all([*build_roads(points_by_name), *build_destinations(points_by_name)])
