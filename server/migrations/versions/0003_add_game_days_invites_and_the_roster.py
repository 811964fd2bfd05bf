"""Add game days, invites and the roster."""

import sqlalchemy as sa
from alembic import op

revision = "0003"
down_revision = "0002"


def upgrade() -> None:
    op.create_table(
        "removals",
        sa.Column("operation_id", sa.Uuid(), nullable=False),
        sa.Column("uid", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["operation_id"],
            ["operations.id"],
            name=op.f("fk_removals_operation_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(["uid"], ["devices.uid"], name=op.f("fk_removals_uid")),
        sa.PrimaryKeyConstraint("operation_id", "uid", name=op.f("pk_removals")),
    )
    op.add_column("forces", sa.Column("invite_token", sa.String()))
    op.execute("UPDATE forces SET invite_token = replace(gen_random_uuid()::text, '-', '')")
    op.alter_column("forces", "invite_token", nullable=False)
    op.create_unique_constraint(op.f("uq_forces_invite_token"), "forces", ["invite_token"])
    op.add_column(
        "operations",
        sa.Column("are_forces_locked", sa.Boolean(), nullable=False, server_default="false"),
    )
    op.add_column(
        "operations",
        sa.Column("last_player_number", sa.Integer(), nullable=False, server_default="0"),
    )
    op.execute(
        "UPDATE operations SET last_player_number = "
        "(SELECT coalesce(max(player_number), 0) FROM players WHERE operation_id = operations.id)"
    )
    op.add_column("operations", sa.Column("game_date", sa.Date(), nullable=True))
    op.add_column(
        "operations", sa.Column("game_day_ends_at", sa.DateTime(timezone=True), nullable=True)
    )
    op.add_column("operations", sa.Column("edited_at", sa.DateTime(timezone=True), nullable=True))
    op.add_column(
        "players", sa.Column("is_marshal", sa.Boolean(), nullable=False, server_default="false")
    )
    op.create_index(op.f("ix_players_force_id"), "players", ["force_id"], unique=False)


def downgrade() -> None:
    op.drop_index(op.f("ix_players_force_id"), table_name="players")
    op.drop_column("players", "is_marshal")
    op.drop_column("operations", "edited_at")
    op.drop_column("operations", "game_day_ends_at")
    op.drop_column("operations", "game_date")
    op.drop_column("operations", "last_player_number")
    op.drop_column("operations", "are_forces_locked")
    op.drop_constraint(op.f("uq_forces_invite_token"), "forces", type_="unique")
    op.drop_column("forces", "invite_token")
    op.drop_table("removals")
