"""Decides whether a device may join a unit."""

from sqlmodel.ext.asyncio.session import AsyncSession

from app.context import AppContext
from app.errors import ServiceError
from app.models import OperationRecord, PlayerRecord, UnitRecord
from app.schemas.errors import ErrorCode
from app.schemas.players import PlayerCreate
from app.services.access import is_commander, is_member, require_not_removed
from app.services.devices import Device
from app.services.invites import require_invited_force
from app.services.passwords import verify_password


async def require_admission(
    context: AppContext,
    session: AsyncSession,
    device: Device,
    request: PlayerCreate,
    *,
    operation: OperationRecord,
    unit: UnitRecord,
    player: PlayerRecord | None,
) -> None:
    """Raise unless `device` may join `unit`. `player` is its record from an earlier join."""
    if is_commander(operation, device.uid):
        return
    await require_not_removed(session, operation.id, device.uid)

    is_own_force = player is not None and player.force_id == unit.force_id
    if operation.are_forces_locked and not is_own_force:
        raise ServiceError(
            ErrorCode.FORCES_LOCKED, "forces are locked against new players and changes of force"
        )

    if request.invite_token is None:
        await verify_password(
            context,
            session,
            device,
            operation,
            request.password_hash,
            is_address_limited=not is_member(player),
        )
    elif (await require_invited_force(session, request.invite_token)).id != unit.force_id:
        raise ServiceError(ErrorCode.INVALID_INVITE, "invite admits to another force")
