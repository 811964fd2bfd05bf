"""Map markers, which only the author's force and marshals see."""

from datetime import timedelta
from uuid import UUID

from sqlmodel import col, func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.context import AppContext
from app.errors import ServiceError
from app.models import SharedMarkerRecord
from app.schemas.errors import ErrorCode
from app.schemas.shared_markers import SharedMarker, SharedMarkerCreate, SharedMarkerKind
from app.services.access import Member, Membership


async def list_shared_markers(
    context: AppContext, session: AsyncSession, membership: Membership
) -> list[SharedMarker]:
    markers = await session.exec(
        select(SharedMarkerRecord)
        .where(
            col(SharedMarkerRecord.force_id).in_(membership.visible_force_ids),
            SharedMarkerRecord.match_unexpired(context.get_time()),
        )
        .order_by(col(SharedMarkerRecord.created_at))
    )
    return list(map(SharedMarker.from_record, markers))


async def create_shared_marker(
    context: AppContext, session: AsyncSession, author: Member, request: SharedMarkerCreate
) -> SharedMarkerRecord:
    """Store the marker. A retry returns the stored one, and does not restore it if deleted."""
    player = author.player
    if stored := await session.get(SharedMarkerRecord, (player.operation_id, request.id)):
        if stored.author_player_number != player.player_number:
            raise ServiceError(ErrorCode.ID_CONFLICT, f"marker {request.id} has another author")
        return stored

    await _require_marker_capacity(context, session, player.force_id)
    marker = SharedMarkerRecord(
        operation_id=player.operation_id,
        id=request.id,
        force_id=player.force_id,
        kind=request.kind,
        lat=request.lat,
        lng=request.lng,
        note=request.note or None,
        author_player_number=player.player_number,
        author_callsign=player.display_callsign,
        created_at=context.get_time(),
    )
    if marker.kind is SharedMarkerKind.ENEMY:
        lifetime = timedelta(seconds=context.settings.enemy_marker_lifetime_seconds)
        marker.expires_at = marker.created_at + lifetime
    session.add(marker)
    await session.commit()
    return marker


async def delete_shared_marker(
    context: AppContext, session: AsyncSession, member: Member, marker_id: UUID
) -> None:
    marker = await session.get(SharedMarkerRecord, (member.operation.id, marker_id))
    if marker is None:
        return
    if marker.force_id != member.player.force_id:
        raise ServiceError(ErrorCode.NOT_IN_FORCE, f"marker {marker_id} belongs to another force")
    marker.expires_at = context.get_time()
    await session.commit()


async def _require_marker_capacity(
    context: AppContext, session: AsyncSession, force_id: UUID
) -> None:
    max_count = context.settings.max_shared_markers_per_force
    count_query = select(func.count()).where(
        SharedMarkerRecord.force_id == force_id,
        SharedMarkerRecord.match_unexpired(context.get_time()),
    )
    if (await session.exec(count_query)).one() >= max_count:
        raise ServiceError(
            ErrorCode.MARKER_LIMIT_REACHED, f"a force may have at most {max_count} markers"
        )
