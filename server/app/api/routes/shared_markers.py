from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path

from app.api.dependencies import Context, CurrentMember, Hub, Session
from app.schemas.shared_markers import SharedMarker, SharedMarkerCreate, SharedMarkerDeletedEvent
from app.services import shared_markers

router = APIRouter(prefix="/operations/{id}/shared-markers", tags=["shared markers"])


@router.post("")
async def create_shared_marker(
    member: CurrentMember, body: SharedMarkerCreate, context: Context, session: Session, hub: Hub
) -> SharedMarker:
    """Show a marker to the author's force and to marshals."""
    record = await shared_markers.create_shared_marker(context, session, member, body)
    marker = SharedMarker.from_record(record)
    if not record.is_expired(context.get_time()):
        await hub.emit_to_force(marker.force_id, "sharedMarker", marker)
    return marker


@router.delete("/{markerId}", status_code=HTTPStatus.NO_CONTENT)
async def delete_shared_marker(
    member: CurrentMember,
    marker_id: Annotated[UUID, Path(alias="markerId")],
    context: Context,
    session: Session,
    hub: Hub,
) -> None:
    """Delete a marker of the requester's force, whoever placed it."""
    await shared_markers.delete_shared_marker(context, session, member, marker_id)
    event = SharedMarkerDeletedEvent(id=marker_id)
    await hub.emit_to_force(member.player.force_id, "sharedMarkerDeleted", event)
