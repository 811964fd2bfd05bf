"""Anonymous device accounts."""

from dataclasses import dataclass
from uuid import UUID, uuid4

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.context import AppContext
from app.errors import ServiceError
from app.models import DeviceRecord
from app.schemas.auth import DeviceCredentials
from app.schemas.errors import ErrorCode
from app.services.digests import compute_digest
from app.services.tokens import issue_token


@dataclass(frozen=True)
class Device:
    """The authenticated sender of an HTTP request."""

    uid: UUID
    client_address: str


async def register_device(
    context: AppContext, session: AsyncSession, device_id: UUID, client_address: str
) -> DeviceCredentials:
    """Return a new token for the account of `device_id`, which is created if missing."""
    digest = compute_digest(str(device_id))
    uid_query = select(DeviceRecord.uid).where(DeviceRecord.device_id_digest == digest)
    uid = (await session.exec(uid_query)).first()
    if uid is None:
        await context.rate_limits.new_devices.consume_capacity(client_address)
        await session.exec(
            insert(DeviceRecord)
            .values(uid=uuid4(), device_id_digest=digest, created_at=context.get_time())
            .on_conflict_do_nothing()
        )
        uid = (await session.exec(uid_query)).one()
        await session.commit()
    return DeviceCredentials(uid=uid, token=issue_token(context.settings, uid))


async def lock_device(session: AsyncSession, uid: UUID) -> None:
    """Serialize the writes of one device until the transaction ends.

    To avoid deadlocks, transactions lock rows in this order: device, operation, player.
    """
    if await session.get(DeviceRecord, uid, with_for_update={"key_share": True}) is None:
        raise ServiceError(ErrorCode.INVALID_TOKEN, "token belongs to an unknown device")
