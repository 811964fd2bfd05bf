"""Publishes, reads and removes the overlay of an operation."""

import math
from pathlib import PurePosixPath
from uuid import UUID

from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.context import AppContext
from app.errors import ServiceError
from app.models import OverlayImageRecord, OverlayRecord
from app.schemas.errors import ErrorCode
from app.schemas.overlays import Overlay, OverlayUpdate
from app.services.overlay_images import delete_unused_image, describe_image, require_image

_METERS_PER_DEGREE = 111_320


async def load_overlay(session: AsyncSession, operation_id: UUID) -> Overlay | None:
    rows = await session.exec(
        select(OverlayRecord, OverlayImageRecord)
        .join_from(OverlayRecord, OverlayImageRecord)
        .where(OverlayRecord.operation_id == operation_id)
    )
    row = rows.first()
    return _describe_overlay(*row) if row else None


async def save_overlay(
    context: AppContext, session: AsyncSession, operation_id: UUID, request: OverlayUpdate
) -> Overlay:
    """Store image and placement together, and delete the image that they replace."""
    file_name = PurePosixPath(request.image_path).name
    image = await require_image(context, session, operation_id, file_name, include_staged=True)
    _require_drawable_bounds(request, image)

    previous = await session.get(OverlayRecord, operation_id)
    previous_file_name = previous.image_file_name if previous else None
    overlay = await session.merge(
        OverlayRecord(
            operation_id=operation_id,
            image_file_name=file_name,
            updated_at=context.get_time(),
            **request.model_dump(by_alias=False, exclude={"image_path"}),
        )
    )
    # A deleted file cannot be rolled back, so the new overlay is committed first.
    await session.commit()
    if previous_file_name and previous_file_name != file_name:
        await delete_unused_image(context, session, previous_file_name)
    return _describe_overlay(overlay, image)


async def remove_overlay(context: AppContext, session: AsyncSession, operation_id: UUID) -> None:
    if overlay := await session.get(OverlayRecord, operation_id):
        await session.delete(overlay)
        await session.commit()
        await delete_unused_image(context, session, overlay.image_file_name)


def _require_drawable_bounds(request: OverlayUpdate, image: OverlayImageRecord) -> None:
    """Refuse bounds past a pole or the antimeridian, which the phones' maps cannot draw."""
    half_width_degrees = request.width_meters / 2 / _METERS_PER_DEGREE
    lat_offset = half_width_degrees * image.height_px / image.width_px
    lng_offset = half_width_degrees / math.cos(math.radians(request.center_lat))
    if abs(request.center_lat) + lat_offset > 90 or abs(request.center_lng) + lng_offset > 180:
        raise ServiceError(
            ErrorCode.OVERLAY_OUT_OF_BOUNDS, "overlay must not cross a pole or longitude 180"
        )


def _describe_overlay(overlay: OverlayRecord, image: OverlayImageRecord) -> Overlay:
    return Overlay(**overlay.model_dump(exclude={"image_file_name"}), **dict(describe_image(image)))
