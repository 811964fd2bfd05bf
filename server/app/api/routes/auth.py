from fastapi import APIRouter

from app.api.dependencies import ClientAddress, Context, Session
from app.schemas.auth import DeviceCredentials, DeviceRegistration
from app.services import devices

router = APIRouter(prefix="/auth", tags=["auth"])


@router.post("/device")
async def register_device(
    body: DeviceRegistration, client_address: ClientAddress, context: Context, session: Session
) -> DeviceCredentials:
    """Issue a token. The same `deviceId` always yields the same `uid`."""
    return await devices.register_device(context, session, body.device_id, client_address)
