"""Create tables."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.create_table(
        "commune",
        sa.Column("id", sa.Integer(), nullable=False),
        sa.Column("name", sa.String(), nullable=False),
        sa.Column("insee_code", sa.String(), nullable=False),
        sa.Column("postcode", sa.String(), nullable=False),
        sa.Column("lat", sa.Float(), nullable=False),
        sa.Column("lng", sa.Float(), nullable=False),
        sa.Column(
            "boundary", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=True
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_commune")),
    )
    op.create_table(
        "company",
        sa.Column("id", sa.Integer(), nullable=False),
        sa.Column("name", sa.String(), nullable=False),
        sa.Column("address", sa.String(), nullable=False),
        sa.Column("siret", sa.String(), nullable=False),
        sa.Column("vat_number", sa.String(), nullable=False),
        sa.Column("vat_rate_bp", sa.Integer(), nullable=False),
        sa.CheckConstraint("id = 1", name=op.f("ck_company_single_row")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_company")),
    )
    op.create_table(
        "dispatch_settings",
        sa.Column("id", sa.Integer(), nullable=False),
        sa.Column(
            "auto_assign",
            sa.Enum(
                "off",
                "night",
                "always",
                name="auto_assign_mode",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.CheckConstraint("id = 1", name=op.f("ck_dispatch_settings_single_row")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_dispatch_settings")),
    )
    op.create_table(
        "plan",
        sa.Column(
            "code",
            sa.Enum(
                "month",
                "season",
                name="plan_code",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("price_cents", sa.Integer(), nullable=False),
        sa.Column("discount_pct", sa.Integer(), nullable=False),
        sa.Column("is_on_sale", sa.Boolean(), nullable=False),
        sa.Column("starts", sa.Date(), nullable=True),
        sa.Column("ends", sa.Date(), nullable=True),
        sa.CheckConstraint(
            "code = 'month' OR (starts <= ends) IS TRUE", name=op.f("ck_plan_season_has_dates")
        ),
        sa.CheckConstraint("discount_pct BETWEEN 1 AND 30", name=op.f("ck_plan_discount_in_range")),
        sa.CheckConstraint("price_cents > 0", name=op.f("ck_plan_price_positive")),
        sa.PrimaryKeyConstraint("code", name=op.f("pk_plan")),
    )
    op.create_table(
        "profile",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column(
            "role",
            sa.Enum(
                "rider",
                "parent",
                "child",
                "driver",
                "operator",
                name="role",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("email", sa.String(), nullable=True),
        sa.Column("name", sa.String(), nullable=False),
        sa.Column("phone", sa.String(), nullable=True),
        sa.Column(
            "language",
            sa.Enum(
                "en", "fr", name="language", native_enum=False, create_constraint=True, length=32
            ),
            nullable=False,
        ),
        sa.Column("credit_cents", sa.Integer(), nullable=False),
        sa.Column("is_active", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("parent_id", sa.Uuid(), nullable=True),
        sa.Column("birth_year", sa.Integer(), nullable=True),
        sa.Column("allows_night_rides", sa.Boolean(), nullable=False),
        sa.Column("allows_shared_rides", sa.Boolean(), nullable=False),
        sa.CheckConstraint(
            "(role = 'child') = (parent_id IS NOT NULL)", name=op.f("ck_profile_child_has_parent")
        ),
        sa.CheckConstraint("credit_cents >= 0", name=op.f("ck_profile_credit_not_negative")),
        sa.CheckConstraint("email = lower(email)", name=op.f("ck_profile_email_lower_case")),
        sa.ForeignKeyConstraint(["parent_id"], ["profile.id"], name=op.f("fk_profile_parent_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_profile")),
        sa.UniqueConstraint("email", name=op.f("uq_profile_email")),
    )
    op.create_index(op.f("ix_profile_created_at_id"), "profile", ["created_at", "id"], unique=False)
    op.create_index(
        "ix_profile_email_trigram",
        "profile",
        [sa.literal_column("normalize_text(email)").label("value")],
        unique=False,
        postgresql_using="gin",
        postgresql_ops={"value": "gin_trgm_ops"},
    )
    op.create_index(
        "ix_profile_name_trigram",
        "profile",
        [sa.literal_column("normalize_text(name)").label("value")],
        unique=False,
        postgresql_using="gin",
        postgresql_ops={"value": "gin_trgm_ops"},
    )
    op.create_index(op.f("ix_profile_parent_id"), "profile", ["parent_id"], unique=False)
    op.create_index(
        "ix_profile_phone_trigram",
        "profile",
        [sa.literal_column("normalize_text(phone)").label("value")],
        unique=False,
        postgresql_using="gin",
        postgresql_ops={"value": "gin_trgm_ops"},
    )
    op.create_index(
        op.f("ix_profile_role_created_at_id"), "profile", ["role", "created_at", "id"], unique=False
    )
    op.create_table(
        "rate_limit_counter",
        sa.Column("key", sa.String(), nullable=False),
        sa.Column("window_ends_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("request_count", sa.Integer(), nullable=False),
        sa.PrimaryKeyConstraint("key", "window_ends_at", name=op.f("pk_rate_limit_counter")),
    )
    op.create_table(
        "receipt_counter",
        sa.Column("year", sa.Integer(), autoincrement=False, nullable=False),
        sa.Column("last_number", sa.Integer(), nullable=False),
        sa.PrimaryKeyConstraint("year", name=op.f("pk_receipt_counter")),
    )
    op.create_table(
        "road",
        sa.Column("id", sa.String(), nullable=False),
        sa.Column(
            "road_class",
            sa.Enum(
                "major",
                "minor",
                "service",
                name="road_class",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("is_one_way", sa.Boolean(), nullable=False),
        sa.Column("speed_kmh", sa.Integer(), nullable=False),
        sa.Column("length_m", sa.Float(), nullable=False),
        sa.Column("geometry", sa.LargeBinary(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_road")),
    )
    op.create_table(
        "service_calendar",
        sa.Column("id", sa.Integer(), nullable=False),
        sa.Column(
            "period",
            sa.Enum(
                "school",
                "holiday",
                name="calendar_period",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("from", sa.Date(), nullable=False),
        sa.Column("to", sa.Date(), nullable=False),
        sa.CheckConstraint('"from" <= "to"', name=op.f("ck_service_calendar_dates_ordered")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_service_calendar")),
    )
    op.create_table(
        "service_type",
        sa.Column(
            "code",
            sa.Enum(
                "private",
                "night",
                "airport",
                "station",
                name="service_code",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("start_date", sa.Date(), nullable=True),
        sa.Column("base_price_cents", sa.Integer(), nullable=False),
        sa.Column("per_km_cents", sa.Integer(), nullable=False),
        sa.CheckConstraint(
            "base_price_cents >= 0 AND per_km_cents >= 0",
            name=op.f("ck_service_type_prices_not_negative"),
        ),
        sa.PrimaryKeyConstraint("code", name=op.f("pk_service_type")),
    )
    op.create_table(
        "sign_in_code",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.String(), nullable=False),
        sa.Column("code_hash", sa.String(), nullable=False),
        sa.Column("failed_attempt_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_sign_in_code")),
    )
    op.create_index(op.f("ix_sign_in_code_email"), "sign_in_code", ["email"], unique=False)
    op.create_table(
        "address",
        sa.Column("id", sa.String(), nullable=False),
        sa.Column("number", sa.Integer(), nullable=True),
        sa.Column("suffix", sa.String(), nullable=False),
        sa.Column("street", sa.String(), nullable=False),
        sa.Column("hamlet", sa.String(), nullable=False),
        sa.Column("commune_id", sa.Integer(), nullable=False),
        sa.Column("lat", sa.Float(), nullable=False),
        sa.Column("lng", sa.Float(), nullable=False),
        sa.ForeignKeyConstraint(["commune_id"], ["commune.id"], name=op.f("fk_address_commune_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_address")),
    )
    op.create_table(
        "area_import",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "communes",
                "addresses",
                "osm",
                "meeting-points",
                name="import_kind",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("file_name", sa.String(), nullable=False),
        sa.Column(
            "state",
            sa.Enum(
                "running",
                "completed",
                "failed",
                name="import_state",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("progress_pct", sa.Integer(), nullable=False),
        sa.Column(
            "summary", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=True
        ),
        sa.Column(
            "error_messages",
            postgresql.JSONB(none_as_null=True, astext_type=sa.Text()),
            nullable=True,
        ),
        sa.Column("operator_id", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["operator_id"], ["profile.id"], name=op.f("fk_area_import_operator_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_area_import")),
    )
    op.create_index(
        op.f("ix_area_import_created_at_id"), "area_import", ["created_at", "id"], unique=False
    )
    op.create_index(
        op.f("ix_area_import_kind_created_at"), "area_import", ["kind", "created_at"], unique=False
    )
    op.create_table(
        "audit_entry",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("operator_id", sa.Uuid(), nullable=False),
        sa.Column("action", sa.String(), nullable=False),
        sa.Column("subject", sa.String(), nullable=False),
        sa.Column("customer_id", sa.Uuid(), nullable=True),
        sa.Column("details", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["customer_id"], ["profile.id"], name=op.f("fk_audit_entry_customer_id")
        ),
        sa.ForeignKeyConstraint(
            ["operator_id"], ["profile.id"], name=op.f("fk_audit_entry_operator_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_audit_entry")),
    )
    op.create_index(
        op.f("ix_audit_entry_created_at_id"), "audit_entry", ["created_at", "id"], unique=False
    )
    op.create_index(
        op.f("ix_audit_entry_customer_id"), "audit_entry", ["customer_id"], unique=False
    )
    op.create_index(
        op.f("ix_audit_entry_operator_id_created_at_id"),
        "audit_entry",
        ["operator_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        "ix_audit_entry_subject_trigram",
        "audit_entry",
        [sa.literal_column("normalize_text(subject)").label("value")],
        unique=False,
        postgresql_using="gin",
        postgresql_ops={"value": "gin_trgm_ops"},
    )
    op.create_table(
        "landmark",
        sa.Column("id", sa.String(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "lift",
                "lodging",
                name="landmark_kind",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("name", sa.String(), nullable=False),
        sa.Column("commune_id", sa.Integer(), nullable=False),
        sa.Column("lat", sa.Float(), nullable=False),
        sa.Column("lng", sa.Float(), nullable=False),
        sa.ForeignKeyConstraint(
            ["commune_id"], ["commune.id"], name=op.f("fk_landmark_commune_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_landmark")),
    )
    op.create_table(
        "meeting_point",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.String(), nullable=False),
        sa.Column("lat", sa.Float(), nullable=False),
        sa.Column("lng", sa.Float(), nullable=False),
        sa.Column("commune_id", sa.Integer(), nullable=False),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.Column("follows_imports", sa.Boolean(), nullable=False),
        sa.Column("original_name", sa.String(), nullable=True),
        sa.Column("original_lat", sa.Float(), nullable=True),
        sa.Column("original_lng", sa.Float(), nullable=True),
        sa.ForeignKeyConstraint(
            ["commune_id"], ["commune.id"], name=op.f("fk_meeting_point_commune_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_meeting_point")),
    )
    op.create_table(
        "pairing_code",
        sa.Column("child_id", sa.Uuid(), nullable=False),
        sa.Column("code_hash", sa.String(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["child_id"], ["profile.id"], name=op.f("fk_pairing_code_child_id")
        ),
        sa.PrimaryKeyConstraint("child_id", name=op.f("pk_pairing_code")),
        sa.UniqueConstraint("code_hash", name=op.f("uq_pairing_code_code_hash")),
    )
    op.create_table(
        "saved_card",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("provider_pm_id", sa.String(), nullable=False),
        sa.Column("brand", sa.String(), nullable=False),
        sa.Column("last4", sa.String(), nullable=False),
        sa.Column("exp", sa.String(), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["profile.id"], name=op.f("fk_saved_card_user_id")),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_saved_card")),
    )
    op.create_table(
        "user_session",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["profile.id"], name=op.f("fk_user_session_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_user_session")),
    )
    op.create_index(op.f("ix_user_session_user_id"), "user_session", ["user_id"], unique=False)
    op.create_table(
        "vehicle",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.String(), nullable=False),
        sa.Column("description", sa.String(), nullable=False),
        sa.Column("plate", sa.String(), nullable=False),
        sa.Column("seats", sa.Integer(), nullable=False),
        sa.Column("ski_capacity", sa.Integer(), nullable=False),
        sa.Column("driver_id", sa.Uuid(), nullable=True),
        sa.Column("is_active", sa.Boolean(), nullable=False),
        sa.Column("base_lat", sa.Float(), nullable=False),
        sa.Column("base_lng", sa.Float(), nullable=False),
        sa.Column(
            "service_hours",
            postgresql.JSONB(none_as_null=True, astext_type=sa.Text()),
            nullable=True,
        ),
        sa.Column("last_stop_lat", sa.Float(), nullable=True),
        sa.Column("last_stop_lng", sa.Float(), nullable=True),
        sa.Column("last_stop_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint(
            "seats > 0 AND ski_capacity >= 0", name=op.f("ck_vehicle_capacity_valid")
        ),
        sa.ForeignKeyConstraint(["driver_id"], ["profile.id"], name=op.f("fk_vehicle_driver_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_vehicle")),
        sa.UniqueConstraint("driver_id", name=op.f("uq_vehicle_driver_id")),
        sa.UniqueConstraint("plate", name=op.f("uq_vehicle_plate")),
    )
    op.create_table(
        "destination",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "airport",
                "station",
                name="destination_kind",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("name", sa.String(), nullable=False),
        sa.Column("lat", sa.Float(), nullable=False),
        sa.Column("lng", sa.Float(), nullable=False),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.Column("exit_point_id", sa.Uuid(), nullable=False),
        sa.Column("exit_distance_m", sa.Integer(), nullable=False),
        sa.Column("exit_duration_s", sa.Integer(), nullable=False),
        sa.CheckConstraint(
            "exit_distance_m > 0 AND exit_duration_s > 0",
            name=op.f("ck_destination_positive_exit_leg"),
        ),
        sa.ForeignKeyConstraint(
            ["exit_point_id"], ["meeting_point.id"], name=op.f("fk_destination_exit_point_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_destination")),
    )
    op.create_table(
        "latest_vehicle_position",
        sa.Column("lat", sa.Float(), nullable=False),
        sa.Column("lng", sa.Float(), nullable=False),
        sa.Column("heading", sa.Integer(), nullable=False),
        sa.Column("vehicle_id", sa.Uuid(), nullable=False),
        sa.Column("recorded_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("trip_id", sa.Uuid(), nullable=True),
        sa.ForeignKeyConstraint(
            ["vehicle_id"], ["vehicle.id"], name=op.f("fk_latest_vehicle_position_vehicle_id")
        ),
        sa.PrimaryKeyConstraint("vehicle_id", name=op.f("pk_latest_vehicle_position")),
    )
    op.create_table(
        "push_token",
        sa.Column("token", sa.String(), nullable=False),
        sa.Column(
            "platform",
            sa.Enum(
                "android",
                "ios",
                name="device_platform",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("session_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["session_id"],
            ["user_session.id"],
            name=op.f("fk_push_token_session_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("token", name=op.f("pk_push_token")),
    )
    op.create_index(op.f("ix_push_token_session_id"), "push_token", ["session_id"], unique=False)
    op.create_table(
        "saved_location",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.String(), nullable=False),
        sa.Column("label", sa.String(), nullable=False),
        sa.Column("commune", sa.String(), nullable=False),
        sa.Column("lat", sa.Float(), nullable=False),
        sa.Column("lng", sa.Float(), nullable=False),
        sa.Column("meeting_point_id", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["meeting_point_id"],
            ["meeting_point.id"],
            name=op.f("fk_saved_location_meeting_point_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["profile.id"], name=op.f("fk_saved_location_user_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_saved_location")),
        sa.UniqueConstraint("user_id", "name", name=op.f("uq_saved_location_user_id_name")),
    )
    op.create_table(
        "trip",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("vehicle_id", sa.Uuid(), nullable=False),
        sa.Column("starts_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("ends_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("start_lat", sa.Float(), nullable=False),
        sa.Column("start_lng", sa.Float(), nullable=False),
        sa.Column("end_lat", sa.Float(), nullable=False),
        sa.Column("end_lng", sa.Float(), nullable=False),
        sa.Column("passengers", sa.Integer(), nullable=False),
        sa.Column("ski_count", sa.Integer(), nullable=False),
        sa.Column("assigned_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "declined_vehicle_ids", postgresql.ARRAY(sa.Uuid()), server_default="{}", nullable=False
        ),
        sa.Column("is_stranded", sa.Boolean(), server_default="false", nullable=False),
        sa.Column("closed_at", sa.DateTime(timezone=True), nullable=True),
        postgresql.ExcludeConstraint(
            (sa.column("vehicle_id"), "="),
            (sa.text("tstzrange(starts_at, ends_at)"), "&&"),
            where=sa.text("closed_at IS NULL"),
            deferrable="True",
            initially="DEFERRED",
            using="gist",
            name="ex_trip_vehicle_overlap",
        ),
        sa.CheckConstraint("starts_at < ends_at", name=op.f("ck_trip_times_ordered")),
        sa.ForeignKeyConstraint(["vehicle_id"], ["vehicle.id"], name=op.f("fk_trip_vehicle_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_trip")),
    )
    op.create_index(
        op.f("ix_trip_starts_at"),
        "trip",
        ["starts_at"],
        unique=False,
        postgresql_where=sa.text("closed_at IS NULL"),
    )
    op.create_index(
        op.f("ix_trip_vehicle_id_starts_at"),
        "trip",
        ["vehicle_id", "starts_at"],
        unique=False,
        postgresql_where=sa.text("closed_at IS NULL"),
    )
    op.create_table(
        "vehicle_position",
        sa.Column("lat", sa.Float(), nullable=False),
        sa.Column("lng", sa.Float(), nullable=False),
        sa.Column("heading", sa.Integer(), nullable=False),
        sa.Column("vehicle_id", sa.Uuid(), nullable=False),
        sa.Column("recorded_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["vehicle_id"], ["vehicle.id"], name=op.f("fk_vehicle_position_vehicle_id")
        ),
        sa.PrimaryKeyConstraint("vehicle_id", "recorded_at", name=op.f("pk_vehicle_position")),
    )
    op.create_index(
        op.f("ix_vehicle_position_recorded_at"),
        "vehicle_position",
        ["recorded_at"],
        unique=False,
        postgresql_using="brin",
    )
    op.create_table(
        "vehicle_time_off",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("vehicle_id", sa.Uuid(), nullable=False),
        sa.Column("starts_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("ends_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("reason", sa.String(), nullable=False),
        sa.CheckConstraint("starts_at < ends_at", name=op.f("ck_vehicle_time_off_times_ordered")),
        sa.ForeignKeyConstraint(
            ["vehicle_id"], ["vehicle.id"], name=op.f("fk_vehicle_time_off_vehicle_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_vehicle_time_off")),
    )
    op.create_index(
        op.f("ix_vehicle_time_off_vehicle_id_ends_at"),
        "vehicle_time_off",
        ["vehicle_id", "ends_at"],
        unique=False,
    )
    op.create_table(
        "ride",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("reference", sa.String(), nullable=False),
        sa.Column("idempotency_key", sa.String(), nullable=False),
        sa.Column(
            "state",
            sa.Enum(
                "requested",
                "confirmed",
                "assigned",
                "en_route",
                "picked_up",
                "completed",
                "cancelled",
                "no_show",
                name="ride_state",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "service",
            sa.Enum(
                "private",
                "night",
                "airport",
                "station",
                name="service_code",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("rider_id", sa.Uuid(), nullable=False),
        sa.Column("booked_by", sa.Uuid(), nullable=False),
        sa.Column("parent_id", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("pickup_point_id", sa.Uuid(), nullable=True),
        sa.Column("pickup_address", sa.String(), nullable=True),
        sa.Column("pickup_label", sa.String(), nullable=False),
        sa.Column("pickup_commune", sa.String(), nullable=False),
        sa.Column("pickup_lat", sa.Float(), nullable=False),
        sa.Column("pickup_lng", sa.Float(), nullable=False),
        sa.Column("dropoff_label", sa.String(), nullable=False),
        sa.Column("dropoff_commune", sa.String(), nullable=False),
        sa.Column("dropoff_lat", sa.Float(), nullable=False),
        sa.Column("dropoff_lng", sa.Float(), nullable=False),
        sa.Column("distance_m", sa.Integer(), nullable=False),
        sa.Column("duration_s", sa.Integer(), nullable=False),
        sa.Column("scheduled_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("passengers", sa.Integer(), nullable=False),
        sa.Column("ski_count", sa.Integer(), nullable=False),
        sa.Column("bag_count", sa.Integer(), nullable=False),
        sa.Column("child_seat_count", sa.Integer(), nullable=False),
        sa.Column("note", sa.String(), nullable=False),
        sa.Column("transport_number", sa.String(), nullable=True),
        sa.Column("pickup_code", sa.String(), nullable=True),
        sa.Column("shared", sa.Boolean(), nullable=False),
        sa.Column("shared_group_id", sa.Uuid(), nullable=True),
        sa.Column("fallback_accepted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("invitation_token", sa.String(), nullable=True),
        sa.Column("base_cents", sa.Integer(), nullable=False),
        sa.Column("member_discount_cents", sa.Integer(), nullable=False),
        sa.Column("shared_discount_cents", sa.Integer(), nullable=False),
        sa.Column("discount_cents", sa.Integer(), nullable=False),
        sa.Column("price_cents", sa.Integer(), nullable=False),
        sa.Column("fee_cents", sa.Integer(), nullable=False),
        sa.Column("payment_id", sa.String(), nullable=True),
        sa.Column(
            "payment_status",
            sa.Enum(
                "pending",
                "declined",
                "paid",
                name="ride_payment_status",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("payment_due_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("trip_id", sa.Uuid(), nullable=True),
        sa.Column("planned_pickup_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("planned_dropoff_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("vehicle_id", sa.Uuid(), nullable=True),
        sa.Column("driver_id", sa.Uuid(), nullable=True),
        sa.Column("accepted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("arrived_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("ended_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint("passengers > 0", name=op.f("ck_ride_has_passengers")),
        sa.CheckConstraint(
            "price_cents >= 0 AND discount_cents >= 0", name=op.f("ck_ride_amounts_not_negative")
        ),
        sa.ForeignKeyConstraint(["booked_by"], ["profile.id"], name=op.f("fk_ride_booked_by")),
        sa.ForeignKeyConstraint(["driver_id"], ["profile.id"], name=op.f("fk_ride_driver_id")),
        sa.ForeignKeyConstraint(["parent_id"], ["profile.id"], name=op.f("fk_ride_parent_id")),
        sa.ForeignKeyConstraint(
            ["pickup_point_id"], ["meeting_point.id"], name=op.f("fk_ride_pickup_point_id")
        ),
        sa.ForeignKeyConstraint(["rider_id"], ["profile.id"], name=op.f("fk_ride_rider_id")),
        sa.ForeignKeyConstraint(
            ["trip_id"],
            ["trip.id"],
            name=op.f("fk_ride_trip_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(["vehicle_id"], ["vehicle.id"], name=op.f("fk_ride_vehicle_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_ride")),
        sa.UniqueConstraint(
            "booked_by", "idempotency_key", name=op.f("uq_ride_booked_by_idempotency_key")
        ),
        sa.UniqueConstraint("reference", name=op.f("uq_ride_reference")),
    )
    op.create_index(
        op.f("ix_ride_driver_id_ended_at"), "ride", ["driver_id", "ended_at"], unique=False
    )
    op.create_index(
        op.f("ix_ride_invitation_token"),
        "ride",
        ["invitation_token"],
        unique=True,
        postgresql_where=sa.text("invitation_token IS NOT NULL"),
    )
    op.create_index(
        "ix_ride_open_by_rider",
        "ride",
        ["rider_id", "scheduled_at", "id"],
        unique=False,
        postgresql_where=sa.text("ended_at IS NULL"),
    )
    op.create_index(
        "ix_ride_open_shared",
        "ride",
        ["scheduled_at"],
        unique=False,
        postgresql_where=sa.text("shared AND ended_at IS NULL"),
    )
    op.create_index(
        op.f("ix_ride_payment_due_at"),
        "ride",
        ["payment_due_at"],
        unique=False,
        postgresql_where=sa.text("payment_due_at IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_ride_rider_id_scheduled_at_id"),
        "ride",
        ["rider_id", "scheduled_at", "id"],
        unique=False,
    )
    op.create_index(op.f("ix_ride_scheduled_at_id"), "ride", ["scheduled_at", "id"], unique=False)
    op.create_index(
        op.f("ix_ride_service_scheduled_at_id"),
        "ride",
        ["service", "scheduled_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_ride_state_scheduled_at_id"), "ride", ["state", "scheduled_at", "id"], unique=False
    )
    op.create_index(op.f("ix_ride_trip_id"), "ride", ["trip_id"], unique=False)
    op.create_table(
        "driver_action",
        sa.Column("id", sa.String(), nullable=False),
        sa.Column("driver_id", sa.Uuid(), nullable=False),
        sa.Column("ride_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "accept",
                "decline",
                "start",
                "arrive",
                "pick_up",
                "drop_off",
                "no_show",
                name="driver_action_kind",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "outcome",
            sa.Enum(
                "applied",
                "conflict",
                "obsolete",
                name="driver_action_outcome",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("occurred_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("received_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["driver_id"], ["profile.id"], name=op.f("fk_driver_action_driver_id")
        ),
        sa.ForeignKeyConstraint(["ride_id"], ["ride.id"], name=op.f("fk_driver_action_ride_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_driver_action")),
    )
    op.create_index(
        op.f("ix_driver_action_received_at"),
        "driver_action",
        ["received_at"],
        unique=False,
        postgresql_where=sa.text("outcome = 'conflict'"),
    )
    op.create_index(op.f("ix_driver_action_ride_id"), "driver_action", ["ride_id"], unique=False)
    op.create_table(
        "notification",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "ride_booked",
                "ride_assigned",
                "driver_arrived",
                "group_formed",
                "group_dissolved",
                "fallback_applied",
                "payment_failed",
                "ride_expired",
                "ride_cancelled",
                "ride_no_show",
                "child_booked",
                "child_picked_up",
                "child_arrived",
                "child_cancelled",
                "child_no_show",
                "child_credit_low",
                "trip_assigned",
                "trip_unassigned",
                "trip_cancelled",
                "support_replied",
                name="notification_kind",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("title", sa.String(), nullable=False),
        sa.Column("body", sa.String(), nullable=False),
        sa.Column("ride_id", sa.Uuid(), nullable=True),
        sa.Column("child_id", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("read_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["child_id"], ["profile.id"], name=op.f("fk_notification_child_id")
        ),
        sa.ForeignKeyConstraint(["ride_id"], ["ride.id"], name=op.f("fk_notification_ride_id")),
        sa.ForeignKeyConstraint(["user_id"], ["profile.id"], name=op.f("fk_notification_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_notification")),
    )
    op.create_index(op.f("ix_notification_ride_id"), "notification", ["ride_id"], unique=False)
    op.create_index(
        "ix_notification_unread",
        "notification",
        ["user_id"],
        unique=False,
        postgresql_where=sa.text("read_at IS NULL"),
    )
    op.create_index(
        op.f("ix_notification_user_id_created_at_id"),
        "notification",
        ["user_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        "uq_notification_arrival",
        "notification",
        ["ride_id"],
        unique=True,
        postgresql_where=sa.text("kind = 'child_arrived'"),
    )
    op.create_table(
        "payment",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("idempotency_key", sa.String(), nullable=False),
        sa.Column(
            "purpose",
            sa.Enum(
                "ride",
                "topup",
                "plan",
                name="payment_purpose",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("ride_id", sa.Uuid(), nullable=True),
        sa.Column("beneficiary_id", sa.Uuid(), nullable=False),
        sa.Column(
            "plan",
            sa.Enum(
                "month",
                "season",
                name="plan_code",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("awaits_membership", sa.Boolean(), nullable=False),
        sa.Column(
            "source",
            sa.Enum(
                "card",
                "credit",
                name="payment_source",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "state",
            sa.Enum(
                "pending",
                "declined",
                "authorized",
                "captured",
                "voided",
                name="payment_state",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("amount_cents", sa.Integer(), nullable=False),
        sa.Column("captured_cents", sa.Integer(), nullable=False),
        sa.Column("refunded_cents", sa.Integer(), nullable=False),
        sa.Column("card_token", sa.String(), nullable=True),
        sa.Column("should_capture", sa.Boolean(), nullable=False),
        sa.Column("should_save_card", sa.Boolean(), nullable=False),
        sa.Column("card_brand", sa.String(), nullable=True),
        sa.Column("card_last4", sa.String(), nullable=True),
        sa.Column("reconcile_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("is_abandoned", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "(purpose = 'plan') = (plan IS NOT NULL)", name=op.f("ck_payment_plan_has_plan_code")
        ),
        sa.CheckConstraint(
            "(purpose = 'ride') = (ride_id IS NOT NULL)", name=op.f("ck_payment_ride_has_ride_id")
        ),
        sa.CheckConstraint(
            "(state = 'pending') = (reconcile_at IS NOT NULL)",
            name=op.f("ck_payment_pending_has_deadline"),
        ),
        sa.CheckConstraint(
            "0 <= refunded_cents AND refunded_cents <= captured_cents AND captured_cents <= amount_cents",
            name=op.f("ck_payment_amounts_in_order"),
        ),
        sa.ForeignKeyConstraint(
            ["beneficiary_id"], ["profile.id"], name=op.f("fk_payment_beneficiary_id")
        ),
        sa.ForeignKeyConstraint(
            ["ride_id"],
            ["ride.id"],
            name=op.f("fk_payment_ride_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(["user_id"], ["profile.id"], name=op.f("fk_payment_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_payment")),
        sa.UniqueConstraint(
            "ride_id", "idempotency_key", name=op.f("uq_payment_ride_id_idempotency_key")
        ),
    )
    op.create_index(
        op.f("ix_payment_beneficiary_id"),
        "payment",
        ["beneficiary_id"],
        unique=True,
        postgresql_where=sa.text("awaits_membership"),
    )
    op.create_index(op.f("ix_payment_created_at_id"), "payment", ["created_at", "id"], unique=False)
    op.create_index(
        op.f("ix_payment_purpose_created_at_id"),
        "payment",
        ["purpose", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_payment_reconcile_at"),
        "payment",
        ["reconcile_at"],
        unique=False,
        postgresql_where=sa.text("reconcile_at IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_payment_state_created_at_id"),
        "payment",
        ["state", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_payment_user_id_created_at_id"),
        "payment",
        ["user_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_payment_user_id_idempotency_key"),
        "payment",
        ["user_id", "idempotency_key"],
        unique=True,
        postgresql_where=sa.text("ride_id IS NULL"),
    )
    op.create_table(
        "ride_event",
        sa.Column("id", sa.BigInteger(), nullable=False),
        sa.Column("ride_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "requested",
                "confirmed",
                "assigned",
                "en_route",
                "picked_up",
                "completed",
                "cancelled",
                "no_show",
                "payment_failed",
                "accepted",
                "unassigned",
                "arrived",
                "group_formed",
                "group_dissolved",
                "fallback_applied",
                "driver_conflict",
                name="ride_event_kind",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("actor_id", sa.Uuid(), nullable=True),
        sa.Column("driver_id", sa.Uuid(), nullable=True),
        sa.Column("reason", sa.String(), nullable=True),
        sa.Column("occurred_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["actor_id"], ["profile.id"], name=op.f("fk_ride_event_actor_id")),
        sa.ForeignKeyConstraint(
            ["driver_id"], ["profile.id"], name=op.f("fk_ride_event_driver_id")
        ),
        sa.ForeignKeyConstraint(
            ["ride_id"],
            ["ride.id"],
            name=op.f("fk_ride_event_ride_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_ride_event")),
    )
    op.create_index(op.f("ix_ride_event_ride_id"), "ride_event", ["ride_id"], unique=False)
    op.create_table(
        "support_message",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("thread_user_id", sa.Uuid(), nullable=False),
        sa.Column("idempotency_key", sa.String(), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=False),
        sa.Column(
            "from_role",
            sa.Enum(
                "rider",
                "parent",
                "child",
                "driver",
                "operator",
                name="role",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("body", sa.String(), nullable=False),
        sa.Column("ride_id", sa.Uuid(), nullable=True),
        sa.Column("sent_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["author_id"], ["profile.id"], name=op.f("fk_support_message_author_id")
        ),
        sa.ForeignKeyConstraint(["ride_id"], ["ride.id"], name=op.f("fk_support_message_ride_id")),
        sa.ForeignKeyConstraint(
            ["thread_user_id"], ["profile.id"], name=op.f("fk_support_message_thread_user_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_support_message")),
        sa.UniqueConstraint(
            "thread_user_id",
            "idempotency_key",
            name=op.f("uq_support_message_thread_user_id_idempotency_key"),
        ),
    )
    op.create_index(
        op.f("ix_support_message_thread_user_id_sent_at_id"),
        "support_message",
        ["thread_user_id", "sent_at", "id"],
        unique=False,
    )
    op.create_table(
        "credit_entry",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "topup",
                "topup_refund",
                "ride",
                "plan",
                "refund",
                "adjustment",
                "transfer",
                name="credit_entry_kind",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("amount_cents", sa.Integer(), nullable=False),
        sa.Column("payment_id", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("operator_id", sa.Uuid(), nullable=True),
        sa.Column("idempotency_key", sa.String(), nullable=True),
        sa.Column("reason", sa.String(), nullable=True),
        sa.CheckConstraint("amount_cents <> 0", name=op.f("ck_credit_entry_amount_not_zero")),
        sa.ForeignKeyConstraint(
            ["operator_id"], ["profile.id"], name=op.f("fk_credit_entry_operator_id")
        ),
        sa.ForeignKeyConstraint(
            ["payment_id"],
            ["payment.id"],
            name=op.f("fk_credit_entry_payment_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(["user_id"], ["profile.id"], name=op.f("fk_credit_entry_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_credit_entry")),
        sa.UniqueConstraint(
            "operator_id",
            "idempotency_key",
            name=op.f("uq_credit_entry_operator_id_idempotency_key"),
        ),
    )
    op.create_index(
        op.f("ix_credit_entry_payment_id"), "credit_entry", ["payment_id"], unique=False
    )
    op.create_index(
        op.f("ix_credit_entry_user_id_created_at_id"),
        "credit_entry",
        ["user_id", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "credit_top_up",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("parent_id", sa.Uuid(), nullable=False),
        sa.Column("child_id", sa.Uuid(), nullable=True),
        sa.Column("amount_cents", sa.Integer(), nullable=False),
        sa.Column("payment_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["child_id"], ["profile.id"], name=op.f("fk_credit_top_up_child_id")
        ),
        sa.ForeignKeyConstraint(
            ["parent_id"], ["profile.id"], name=op.f("fk_credit_top_up_parent_id")
        ),
        sa.ForeignKeyConstraint(
            ["payment_id"], ["payment.id"], name=op.f("fk_credit_top_up_payment_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_credit_top_up")),
        sa.UniqueConstraint("payment_id", name=op.f("uq_credit_top_up_payment_id")),
    )
    op.create_table(
        "membership",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "plan",
            sa.Enum(
                "month",
                "season",
                name="plan_code",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("starts", sa.Date(), nullable=False),
        sa.Column("ends", sa.Date(), nullable=False),
        sa.Column("discount_pct", sa.Integer(), nullable=False),
        sa.Column(
            "gift_status",
            sa.Enum(
                "pending",
                "sent",
                name="gift_status",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("payment_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("revoked_at", sa.DateTime(timezone=True), nullable=True),
        postgresql.ExcludeConstraint(
            (sa.column("user_id"), "="),
            (sa.text("daterange(starts, ends, '[]')"), "&&"),
            where=sa.text("revoked_at IS NULL"),
            using="gist",
            name="ex_membership_one_plan_at_a_time",
        ),
        sa.ForeignKeyConstraint(
            ["payment_id"],
            ["payment.id"],
            name=op.f("fk_membership_payment_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(["user_id"], ["profile.id"], name=op.f("fk_membership_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_membership")),
        sa.UniqueConstraint("payment_id", name=op.f("uq_membership_payment_id")),
    )
    op.create_index(
        op.f("ix_membership_created_at_id"), "membership", ["created_at", "id"], unique=False
    )
    op.create_index(
        op.f("ix_membership_gift_status_created_at_id"),
        "membership",
        ["gift_status", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_membership_user_id"),
        "membership",
        ["user_id"],
        unique=True,
        postgresql_where=sa.text("gift_status IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_membership_user_id_ends"), "membership", ["user_id", "ends"], unique=False
    )
    op.create_table(
        "outbox_entry",
        sa.Column("notification_id", sa.Uuid(), nullable=False),
        sa.Column(
            "channel",
            sa.Enum(
                "push", "mail", name="channel", native_enum=False, create_constraint=True, length=32
            ),
            nullable=False,
        ),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("next_attempt_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("delivered_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["notification_id"],
            ["notification.id"],
            name=op.f("fk_outbox_entry_notification_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("notification_id", "channel", name=op.f("pk_outbox_entry")),
    )
    op.create_index(
        op.f("ix_outbox_entry_next_attempt_at"),
        "outbox_entry",
        ["next_attempt_at"],
        unique=False,
        postgresql_where=sa.text("next_attempt_at IS NOT NULL"),
    )
    op.create_table(
        "payment_operation",
        sa.Column("id", sa.BigInteger(), nullable=False),
        sa.Column("idempotency_key", sa.Uuid(), nullable=False),
        sa.Column("payment_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "capture",
                "void",
                "refund",
                name="operation_kind",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("amount_cents", sa.Integer(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("next_attempt_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["payment_id"], ["payment.id"], name=op.f("fk_payment_operation_payment_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_payment_operation")),
    )
    op.create_index(
        op.f("ix_payment_operation_payment_id"), "payment_operation", ["payment_id"], unique=False
    )
    op.create_table(
        "receipt",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("number", sa.String(), nullable=False),
        sa.Column("payment_id", sa.Uuid(), nullable=False),
        sa.Column("total_cents", sa.Integer(), nullable=False),
        sa.Column("vat_cents", sa.Integer(), nullable=False),
        sa.Column("content", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("issued_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["payment_id"], ["payment.id"], name=op.f("fk_receipt_payment_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_receipt")),
        sa.UniqueConstraint("number", name=op.f("uq_receipt_number")),
    )
    op.create_index(op.f("ix_receipt_issued_at"), "receipt", ["issued_at"], unique=False)
    op.create_index(op.f("ix_receipt_payment_id"), "receipt", ["payment_id"], unique=False)
    op.create_index(
        "uq_receipt_payment_id",
        "receipt",
        ["payment_id"],
        unique=True,
        postgresql_where=sa.text("total_cents > 0"),
    )
    op.create_table(
        "refund",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("payment_id", sa.Uuid(), nullable=False),
        sa.Column("idempotency_key", sa.String(), nullable=False),
        sa.Column("amount_cents", sa.Integer(), nullable=False),
        sa.Column("reason", sa.String(), nullable=False),
        sa.Column("operator_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("amount_cents > 0", name=op.f("ck_refund_amount_positive")),
        sa.ForeignKeyConstraint(
            ["operator_id"], ["profile.id"], name=op.f("fk_refund_operator_id")
        ),
        sa.ForeignKeyConstraint(["payment_id"], ["payment.id"], name=op.f("fk_refund_payment_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_refund")),
        sa.UniqueConstraint(
            "payment_id", "idempotency_key", name=op.f("uq_refund_payment_id_idempotency_key")
        ),
    )
    op.create_table(
        "support_thread",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("last_message_id", sa.Uuid(), nullable=False),
        sa.Column("last_message_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("unanswered_since", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["last_message_id"],
            ["support_message.id"],
            name=op.f("fk_support_thread_last_message_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["profile.id"], name=op.f("fk_support_thread_user_id")
        ),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_support_thread")),
    )
    op.create_index(
        op.f("ix_support_thread_last_message_at_user_id"),
        "support_thread",
        ["last_message_at", "user_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_support_thread_last_message_id"),
        "support_thread",
        ["last_message_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_support_thread_unanswered_since_user_id"),
        "support_thread",
        ["unanswered_since", "user_id"],
        unique=False,
        postgresql_where=sa.text("unanswered_since IS NOT NULL"),
    )
