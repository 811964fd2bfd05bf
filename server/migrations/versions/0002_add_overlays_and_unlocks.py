"""Add overlays and unlocks."""

import sqlalchemy as sa
from alembic import op

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.create_table(
        "overlay_images",
        sa.Column("file_name", sa.String(), nullable=False),
        sa.Column("operation_id", sa.Uuid(), nullable=False),
        sa.Column("width_px", sa.Integer(), nullable=False),
        sa.Column("height_px", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["operation_id"],
            ["operations.id"],
            name=op.f("fk_overlay_images_operation_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("file_name", name=op.f("pk_overlay_images")),
    )
    op.create_index(
        op.f("ix_overlay_images_operation_id"), "overlay_images", ["operation_id"], unique=False
    )
    op.create_table(
        "overlays",
        sa.Column("operation_id", sa.Uuid(), nullable=False),
        sa.Column("image_file_name", sa.String(), nullable=False),
        sa.Column("center_lat", sa.Float(), nullable=False),
        sa.Column("center_lng", sa.Float(), nullable=False),
        sa.Column("width_meters", sa.Float(), nullable=False),
        sa.Column("opacity", sa.Float(), nullable=False),
        sa.Column("rotation_deg", sa.Float(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["image_file_name"],
            ["overlay_images.file_name"],
            name=op.f("fk_overlays_image_file_name"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["operation_id"],
            ["operations.id"],
            name=op.f("fk_overlays_operation_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("operation_id", name=op.f("pk_overlays")),
        sa.UniqueConstraint("image_file_name", name=op.f("uq_overlays_image_file_name")),
    )
    op.create_table(
        "unlocks",
        sa.Column("player_id", sa.BigInteger(), nullable=False),
        sa.Column("unit_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["player_id"], ["players.id"], name=op.f("fk_unlocks_player_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["unit_id"], ["units.id"], name=op.f("fk_unlocks_unit_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("player_id", "unit_id", name=op.f("pk_unlocks")),
    )
    op.create_index(op.f("ix_unlocks_unit_id"), "unlocks", ["unit_id"], unique=False)


def downgrade() -> None:
    op.drop_index(op.f("ix_unlocks_unit_id"), table_name="unlocks")
    op.drop_table("unlocks")
    op.drop_table("overlays")
    op.drop_index(op.f("ix_overlay_images_operation_id"), table_name="overlay_images")
    op.drop_table("overlay_images")
