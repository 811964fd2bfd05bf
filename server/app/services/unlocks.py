"""Lets a player see a unit of another force, given that unit's password."""

from sqlalchemy.dialects.postgresql import insert
from sqlmodel.ext.asyncio.session import AsyncSession

from app.context import AppContext
from app.models import UnlockRecord
from app.schemas.unlocks import UnlockCreate, UnlockList
from app.services.access import Member, is_commander, load_memberships
from app.services.devices import Device
from app.services.passwords import verify_password
from app.services.structure import require_unit


async def unlock_unit(
    context: AppContext,
    session: AsyncSession,
    device: Device,
    member: Member,
    request: UnlockCreate,
) -> UnlockList:
    """Store the unlock. A unit of the member's own force is always visible and needs none."""
    unit = await require_unit(session, member.operation.id, request.unit_id)
    if unit.force_id != member.player.force_id:
        await verify_password(
            context,
            session,
            device,
            unit,
            request.password_hash,
            is_address_limited=not is_commander(member.operation, device.uid),
        )
        await session.exec(
            insert(UnlockRecord)
            .values(player_id=member.player.id, unit_id=unit.id)
            .on_conflict_do_nothing()
        )
    membership = (await load_memberships(session, [device.uid]))[device.uid]
    await session.commit()
    return UnlockList(unlocked_unit_ids=sorted(membership.unlocked_unit_ids))
