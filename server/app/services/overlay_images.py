"""Stages, serves and deletes overlay images.

A record is created before its file and deleted after it, so a crash leaves no untracked file.
"""

from pathlib import Path
from typing import BinaryIO
from uuid import UUID, uuid4

import aiofiles.os
from anyio import to_thread
from sqlalchemy import ColumnElement
from sqlmodel import col, delete, exists, select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.context import AppContext
from app.errors import ServiceError
from app.models import OverlayImageRecord, OverlayRecord
from app.schemas.errors import ErrorCode
from app.schemas.overlays import OverlayImage
from app.services.access import (
    explain_missing_membership,
    find_player,
    is_commander,
    may_see_overlay,
    require_active_operation,
)
from app.services.image_processing import sanitize_image

_IS_STAGED = ~exists().where(col(OverlayRecord.image_file_name) == OverlayImageRecord.file_name)

# More than one, because an abandoned upload can finish after the one that replaced it.
_MAX_STAGED_IMAGES = 3


def describe_image(image: OverlayImageRecord) -> OverlayImage:
    return OverlayImage(
        image_path=f"/operations/{image.operation_id}/overlay/images/{image.file_name}",
        image_width_px=image.width_px,
        image_height_px=image.height_px,
    )


async def stage_image(context: AppContext, operation_id: UUID, file: BinaryIO) -> OverlayImage:
    """Store the image in `file`. Players get it only once an overlay is saved with it."""
    image = await to_thread.run_sync(
        sanitize_image, file, context.settings.max_image_side_px, limiter=context.image_workers
    )
    record = OverlayImageRecord(
        file_name=f"{uuid4()}.{image.extension}",
        operation_id=operation_id,
        width_px=image.width_px,
        height_px=image.height_px,
        created_at=context.get_time(),
    )
    surplus_file_names = (
        select(OverlayImageRecord.file_name)
        .where(OverlayImageRecord.operation_id == operation_id, _IS_STAGED)
        .order_by(col(OverlayImageRecord.created_at).desc())
        .offset(_MAX_STAGED_IMAGES - 1)
    )
    async with context.open_session() as session:
        await require_active_operation(session, operation_id, lock=True)
        await delete_images(
            context, session, col(OverlayImageRecord.file_name).in_(surplus_file_names)
        )
        session.add(record)
        await session.commit()
    await context.image_storage.write_file(record.file_name, image.content)
    return describe_image(record)


async def require_image(
    context: AppContext,
    session: AsyncSession,
    operation_id: UUID,
    file_name: str,
    *,
    include_staged: bool,
) -> OverlayImageRecord:
    image_query = select(OverlayImageRecord).where(
        OverlayImageRecord.operation_id == operation_id, OverlayImageRecord.file_name == file_name
    )
    if not include_staged:
        image_query = image_query.where(~_IS_STAGED)
    image = (await session.exec(image_query)).first()
    if image and await aiofiles.os.path.isfile(context.image_storage.get_path(image.file_name)):
        return image
    raise ServiceError(ErrorCode.IMAGE_NOT_FOUND, f"image {file_name} does not exist")


async def locate_image(
    context: AppContext, session: AsyncSession, uid: UUID, operation_id: UUID, file_name: str
) -> Path:
    """Return the file of an image that the device `uid` may download."""
    operation = await require_active_operation(session, operation_id)
    if not may_see_overlay(operation, uid, await find_player(session, operation_id, uid)):
        raise await explain_missing_membership(session, operation_id, uid)
    image = await require_image(
        context, session, operation_id, file_name, include_staged=is_commander(operation, uid)
    )
    return context.image_storage.get_path(image.file_name)


async def delete_images(
    context: AppContext, session: AsyncSession, *filters: ColumnElement[bool]
) -> None:
    """Delete the matching images with their files and overlays. The caller commits."""
    result = await session.exec(
        delete(OverlayImageRecord).where(*filters).returning(col(OverlayImageRecord.file_name))
    )
    for file_name in result.scalars().all():
        await context.image_storage.delete_file(file_name)


async def delete_unused_image(context: AppContext, session: AsyncSession, file_name: str) -> None:
    await delete_images(
        context, session, _IS_STAGED, col(OverlayImageRecord.file_name) == file_name
    )
    await session.commit()


async def delete_expired_staged_images(context: AppContext, session: AsyncSession) -> None:
    cutoff = context.get_cutoff(context.settings.staged_image_retention_seconds)
    await delete_images(context, session, _IS_STAGED, col(OverlayImageRecord.created_at) <= cutoff)
    await session.commit()
