"""Add shared markers, alerts and the hit status."""

import sqlalchemy as sa
from alembic import op

revision = "0004"
down_revision = "0003"


def upgrade() -> None:
    op.create_table(
        "alerts",
        sa.Column("operation_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("kind", sa.String(20), nullable=False),
        sa.Column("sender_player_number", sa.Integer(), nullable=False),
        sa.Column("sender_callsign", sa.String(), nullable=False),
        sa.Column("message", sa.String(), nullable=True),
        sa.Column("lat", sa.Float(), nullable=True),
        sa.Column("lng", sa.Float(), nullable=True),
        sa.Column("position_received_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("later_fix_accuracy_m", sa.Integer(), nullable=True),
        sa.Column("acknowledged_player_numbers", sa.ARRAY(sa.Integer()), nullable=False),
        sa.Column("acknowledged_callsigns", sa.ARRAY(sa.String()), nullable=False),
        sa.ForeignKeyConstraint(
            ["operation_id"],
            ["operations.id"],
            name=op.f("fk_alerts_operation_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("operation_id", "id", name=op.f("pk_alerts")),
    )
    op.create_table(
        "shared_markers",
        sa.Column("operation_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("force_id", sa.Uuid(), nullable=False),
        sa.Column("kind", sa.String(20), nullable=False),
        sa.Column("lat", sa.Float(), nullable=False),
        sa.Column("lng", sa.Float(), nullable=False),
        sa.Column("note", sa.String(), nullable=True),
        sa.Column("author_player_number", sa.Integer(), nullable=False),
        sa.Column("author_callsign", sa.String(), nullable=False),
        sa.ForeignKeyConstraint(
            ["force_id"], ["forces.id"], name=op.f("fk_shared_markers_force_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["operation_id"],
            ["operations.id"],
            name=op.f("fk_shared_markers_operation_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("operation_id", "id", name=op.f("pk_shared_markers")),
    )
    op.create_index(
        op.f("ix_shared_markers_force_id"), "shared_markers", ["force_id"], unique=False
    )
    op.add_column(
        "players", sa.Column("is_hit", sa.Boolean(), nullable=False, server_default="false")
    )


def downgrade() -> None:
    op.drop_column("players", "is_hit")
    op.drop_index(op.f("ix_shared_markers_force_id"), table_name="shared_markers")
    op.drop_table("shared_markers")
    op.drop_table("alerts")
