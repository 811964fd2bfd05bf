"""Create the initial tables."""

import sqlalchemy as sa
from alembic import op

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "devices",
        sa.Column("uid", sa.Uuid(), nullable=False),
        sa.Column("device_id_digest", sa.String(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("uid", name=op.f("pk_devices")),
        sa.UniqueConstraint("device_id_digest", name=op.f("uq_devices_device_id_digest")),
    )
    op.create_table(
        "operations",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("sequence_number", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("name", sa.String(), nullable=False),
        sa.Column("search_key", sa.String(), nullable=False),
        sa.Column("commander_uid", sa.Uuid(), nullable=False),
        sa.Column("commander_callsign", sa.String(), nullable=False),
        sa.Column("salt", sa.String(), nullable=False),
        sa.Column("password_digest", sa.String(), nullable=False),
        sa.Column("status", sa.String(20), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("ended_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["commander_uid"], ["devices.uid"], name=op.f("fk_operations_commander_uid")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_operations")),
    )
    op.create_index(
        op.f("ix_operations_commander_uid"), "operations", ["commander_uid"], unique=False
    )
    op.create_index(
        op.f("ix_operations_status_sequence_number"),
        "operations",
        ["status", "sequence_number"],
        unique=False,
    )
    op.create_table(
        "forces",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("operation_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.String(), nullable=False),
        sa.Column("color", sa.String(), nullable=False),
        sa.Column("sort_order", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["operation_id"],
            ["operations.id"],
            name=op.f("fk_forces_operation_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_forces")),
    )
    op.create_index(op.f("ix_forces_operation_id"), "forces", ["operation_id"], unique=False)
    op.create_table(
        "password_failures",
        sa.Column("operation_id", sa.Uuid(), nullable=False),
        sa.Column("target_id", sa.Uuid(), nullable=False),
        sa.Column("uid", sa.Uuid(), nullable=False),
        sa.Column("failed_attempt_count", sa.Integer(), nullable=False),
        sa.Column("locked_until", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["operation_id"],
            ["operations.id"],
            name=op.f("fk_password_failures_operation_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["uid"], ["devices.uid"], name=op.f("fk_password_failures_uid"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint(
            "operation_id", "target_id", "uid", name=op.f("pk_password_failures")
        ),
    )
    op.create_table(
        "units",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("operation_id", sa.Uuid(), nullable=False),
        sa.Column("force_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.String(), nullable=False),
        sa.Column("salt", sa.String(), nullable=True),
        sa.Column("password_digest", sa.String(), nullable=True),
        sa.Column("sort_order", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["force_id"], ["forces.id"], name=op.f("fk_units_force_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["operation_id"],
            ["operations.id"],
            name=op.f("fk_units_operation_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_units")),
    )
    op.create_index(op.f("ix_units_force_id"), "units", ["force_id"], unique=False)
    op.create_index(op.f("ix_units_operation_id"), "units", ["operation_id"], unique=False)
    op.create_table(
        "players",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("operation_id", sa.Uuid(), nullable=False),
        sa.Column("uid", sa.Uuid(), nullable=False),
        sa.Column("player_number", sa.Integer(), nullable=False),
        sa.Column("force_id", sa.Uuid(), nullable=False),
        sa.Column("unit_id", sa.Uuid(), nullable=False),
        sa.Column("callsign", sa.String(), nullable=False),
        sa.Column("display_callsign", sa.String(), nullable=False),
        sa.Column("state", sa.String(20), nullable=False),
        sa.Column("lat", sa.Float(), nullable=True),
        sa.Column("lng", sa.Float(), nullable=True),
        sa.Column("accuracy_m", sa.Integer(), nullable=True),
        sa.Column("last_seen", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["force_id"], ["forces.id"], name=op.f("fk_players_force_id")),
        sa.ForeignKeyConstraint(
            ["operation_id"],
            ["operations.id"],
            name=op.f("fk_players_operation_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(["uid"], ["devices.uid"], name=op.f("fk_players_uid")),
        sa.ForeignKeyConstraint(["unit_id"], ["units.id"], name=op.f("fk_players_unit_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_players")),
        sa.UniqueConstraint(
            "operation_id", "player_number", name=op.f("uq_players_operation_id_player_number")
        ),
        sa.UniqueConstraint("operation_id", "uid", name=op.f("uq_players_operation_id_uid")),
    )
    op.create_index(op.f("ix_players_uid"), "players", ["uid"], unique=False)
    op.create_index(op.f("ix_players_unit_id"), "players", ["unit_id"], unique=False)
    op.create_index(
        "uq_players_current_uid",
        "players",
        ["uid"],
        unique=True,
        postgresql_where=sa.text("state <> 'left'"),
    )


def downgrade() -> None:
    op.drop_index(
        "uq_players_current_uid", table_name="players", postgresql_where=sa.text("state <> 'left'")
    )
    op.drop_index(op.f("ix_players_unit_id"), table_name="players")
    op.drop_index(op.f("ix_players_uid"), table_name="players")
    op.drop_table("players")
    op.drop_index(op.f("ix_units_operation_id"), table_name="units")
    op.drop_index(op.f("ix_units_force_id"), table_name="units")
    op.drop_table("units")
    op.drop_table("password_failures")
    op.drop_index(op.f("ix_forces_operation_id"), table_name="forces")
    op.drop_table("forces")
    op.drop_index(op.f("ix_operations_status_sequence_number"), table_name="operations")
    op.drop_index(op.f("ix_operations_commander_uid"), table_name="operations")
    op.drop_table("operations")
    op.drop_table("devices")
