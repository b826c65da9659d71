"""Import of commune boundaries from GeoJSON."""

import json
from pathlib import Path
from typing import Any

import shapely
from pydantic import BaseModel, ValidationError
from shapely.errors import ShapelyError
from sqlmodel import col, update
from sqlmodel.ext.asyncio.session import AsyncSession

from reinette.errors.area_imports import (
    InvalidBoundaryError,
    MissingInseeCodeError,
    OtherRegionError,
    UnreadableFileError,
)
from reinette.importers.base import Importer
from reinette.importers.files import read_lines
from reinette.importers.report import Dataset, DatasetChanges, SkipReason
from reinette.models.area import Commune, ImportKind

# As IGN, Etalab and OpenStreetMap exports name it, in any letter case.
INSEE_CODE_PROPERTIES = ("insee_com", "code_insee", "insee", "ref:insee", "codgeo", "code")
INSEE_CODE_LENGTH = 5


class Feature(BaseModel):
    properties: dict[str, Any] | None = None
    geometry: dict[str, Any] | None = None

    def get_insee_code(self) -> str | None:
        values = {name.lower(): value for name, value in (self.properties or {}).items()}
        code = next((values[name] for name in INSEE_CODE_PROPERTIES if values.get(name)), None)
        return str(code).zfill(INSEE_CODE_LENGTH) if code else None


class FeatureCollection(BaseModel):
    features: list[Feature]


def parse_features(text: str) -> list[Feature]:
    try:
        return FeatureCollection.model_validate_json(text).features
    except ValidationError as error:
        first_error = error.errors()[0]
        cause = " ".join([*map(str, first_error["loc"]), first_error["msg"]])
        raise UnreadableFileError(expected_format="GeoJSON", cause=cause) from None


def parse_boundary(feature: Feature, commune: Commune) -> dict[str, Any]:
    try:
        geometry = shapely.force_2d(shapely.from_geojson(json.dumps(feature.geometry)))
    except ShapelyError:
        raise InvalidBoundaryError(commune=commune.name) from None
    polygon = shapely.make_valid(geometry, method="structure", keep_collapsed=False)
    is_polygon = isinstance(polygon, shapely.Polygon | shapely.MultiPolygon)
    if not is_polygon or not polygon.intersects(shapely.Point(commune.lng, commune.lat)):
        raise InvalidBoundaryError(commune=commune.name)
    boundary: dict[str, Any] = json.loads(shapely.to_geojson(polygon))
    return boundary


class CommuneImporter(Importer):
    def read_file(self, path: Path) -> None:
        features = parse_features("".join(read_lines(path, ImportKind.COMMUNES, self.set_progress)))
        if features and not any(feature.get_insee_code() for feature in features):
            raise MissingInseeCodeError(properties=", ".join(INSEE_CODE_PROPERTIES))
        communes_by_code = {commune.insee_code: commune for commune in self.boundaries.communes}
        self._boundaries_by_id: dict[int, dict[str, Any]] = {}
        for feature in features:
            code = feature.get_insee_code() or ""
            commune = communes_by_code.get(code)
            if commune is None:
                self.summary.record_skip(SkipReason.OUTSIDE_AREA, code)
            elif commune.id in self._boundaries_by_id:
                self.summary.record_skip(SkipReason.DUPLICATE, commune.name)
            else:
                self._boundaries_by_id[commune.id] = parse_boundary(feature, commune)
        if not self._boundaries_by_id:
            raise OtherRegionError

    async def write_rows(self, session: AsyncSession) -> None:
        changes = DatasetChanges(dataset=Dataset.COMMUNES)
        for commune_id, boundary in self._boundaries_by_id.items():
            result = await session.exec(
                update(Commune)
                .where(col(Commune.id) == commune_id, col(Commune.boundary) != boundary)
                .values(boundary=boundary)
            )
            changes.changed_count += result.rowcount
        changes.unchanged_count = len(self._boundaries_by_id) - changes.changed_count
        self.summary.changes.append(changes)
