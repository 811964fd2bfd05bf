from pathlib import Path

from fastapi import APIRouter
from fastapi.responses import FileResponse

from app.api.dependencies import CommandedOperation, CurrentDevice, Session
from app.schemas.invites import Invite, InviteDetails, InviteList, InviteLookup, InviteReplace
from app.services import invites
from app.services.access import require_active_operation
from app.services.operations import describe_operation

router = APIRouter(tags=["invites"])

_LANDING_PAGE_PATH = Path(__file__).parents[1] / "invite.html"


@router.get("/operations/{id}/invites")
async def list_invites(operation: CommandedOperation, session: Session) -> InviteList:
    return await invites.list_invites(session, operation.id)


@router.post("/operations/{id}/invites")
async def replace_invite(
    operation: CommandedOperation, body: InviteReplace, session: Session
) -> Invite:
    """Invalidate a force's invite and return its new one. Players who used the old one stay."""
    return await invites.replace_invite(session, operation.id, body)


@router.post("/invites/lookup")
async def look_up_invite(
    device: CurrentDevice, body: InviteLookup, session: Session
) -> InviteDetails:
    """Return the operation and the force to which a token admits."""
    force = await invites.require_invited_force(session, body.token)
    await require_active_operation(session, force.operation_id)
    operation = await describe_operation(session, device.uid, force.operation_id)
    return InviteDetails(operation=operation, force_id=force.id)


@router.get("/invite", include_in_schema=False)
async def read_landing_page() -> FileResponse:
    """Serve the page that opens the app, since messengers do not link a custom URL scheme."""
    return FileResponse(_LANDING_PAGE_PATH)
