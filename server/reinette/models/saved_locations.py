"""Locations that a rider has named, such as home or a hotel."""

from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import UniqueConstraint
from sqlmodel import Field

from reinette.models.base import Table


class SavedLocation(Table, table=True):
    __tablename__ = "saved_location"
    __table_args__ = (UniqueConstraint("user_id", "name"),)

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    user_id: UUID = Field(foreign_key="profile.id")
    name: str
    label: str
    commune: str
    lat: float
    lng: float
    meeting_point_id: UUID | None = Field(
        default=None, foreign_key="meeting_point.id", ondelete="SET NULL"
    )
    created_at: datetime
