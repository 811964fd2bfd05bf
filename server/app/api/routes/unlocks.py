from fastapi import APIRouter

from app.api.dependencies import Context, CurrentDevice, CurrentMember, Hub, Session
from app.schemas.unlocks import UnlockCreate, UnlockList
from app.services import unlocks

router = APIRouter(prefix="/operations/{id}/unlocks", tags=["unlocks"])


@router.post("")
async def unlock_unit(
    member: CurrentMember,
    body: UnlockCreate,
    device: CurrentDevice,
    context: Context,
    session: Session,
    hub: Hub,
) -> UnlockList:
    """Start seeing a unit of another force. That unit does not see the requester in return."""
    unlock_list = await unlocks.unlock_unit(context, session, device, member, body)
    await hub.sync_device(device.uid)
    return unlock_list
