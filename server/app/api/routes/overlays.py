from http import HTTPStatus
from typing import Annotated

from fastapi import APIRouter, Path
from fastapi.responses import FileResponse

from app.api.dependencies import (
    CommandedOperation,
    Context,
    CurrentDevice,
    Hub,
    OperationId,
    Session,
)
from app.schemas.overlays import Overlay, OverlayUpdate
from app.services import overlay_images, overlays

router = APIRouter(prefix="/operations/{id}/overlay", tags=["overlay"])


@router.put("")
async def save_overlay(
    operation: CommandedOperation, body: OverlayUpdate, context: Context, session: Session, hub: Hub
) -> Overlay:
    """Publish an uploaded image and its placement to all players."""
    overlay = await overlays.save_overlay(context, session, operation.id, body)
    await hub.publish_overlay(operation.id, overlay)
    return overlay


@router.delete("", status_code=HTTPStatus.NO_CONTENT)
async def remove_overlay(
    operation: CommandedOperation, context: Context, session: Session, hub: Hub
) -> None:
    await overlays.remove_overlay(context, session, operation.id)
    await hub.publish_overlay(operation.id, None)


@router.get(
    "/images/{fileName}",
    response_class=FileResponse,
    responses={200: {"content": {"image/jpeg": {}, "image/png": {}}}},
)
async def download_overlay_image(
    operation_id: OperationId,
    file_name: Annotated[str, Path(alias="fileName", pattern=r"^[A-Za-z0-9.-]{1,64}$")],
    device: CurrentDevice,
    context: Context,
    session: Session,
) -> FileResponse:
    """Serve an `imagePath`. Only the commander can download a staged image."""
    path = await overlay_images.locate_image(context, session, device.uid, operation_id, file_name)
    # The app keeps its own copy, and deletes it when the player leaves.
    return FileResponse(path, headers={"Cache-Control": "no-store"})
