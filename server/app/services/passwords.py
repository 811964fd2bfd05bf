"""Password verification, with a lockout per device and a rate limit per client address."""

from datetime import datetime, timedelta

from sqlmodel.ext.asyncio.session import AsyncSession

from app.config import Settings
from app.context import AppContext
from app.errors import ServiceError
from app.models import OperationRecord, PasswordFailureRecord, UnitRecord
from app.schemas.errors import ErrorCode
from app.services.devices import Device
from app.services.digests import matches_digest


async def verify_password(
    context: AppContext,
    session: AsyncSession,
    device: Device,
    target: OperationRecord | UnitRecord,
    password_hash: str | None,
    *,
    is_address_limited: bool,
) -> None:
    """Raise unless `password_hash` is that of `target`. A failure commits the transaction.

    The caller holds the operation lock, so parallel attempts are counted in turn.
    """
    now = context.get_time()
    operation_id = target.operation_id if isinstance(target, UnitRecord) else target.id
    failure = await session.get(PasswordFailureRecord, (operation_id, target.id, device.uid))
    if failure:
        _require_no_lockout(failure, now)

    address_limit = context.rate_limits.failed_passwords
    address_keys = (device.client_address, str(target.id))
    if is_address_limited:
        await address_limit.require_capacity(*address_keys)

    digest = target.password_digest  # Nothing unlocks a unit that has no password.
    if password_hash and digest and matches_digest(password_hash, digest):
        if failure:
            await session.delete(failure)
        return

    failure = failure or PasswordFailureRecord(
        operation_id=operation_id, target_id=target.id, uid=device.uid
    )
    _count_failed_attempt(context.settings, failure, now)
    session.add(failure)
    if is_address_limited:
        await address_limit.consume_capacity(*address_keys)
    await session.commit()
    _require_no_lockout(failure, now)
    raise ServiceError(ErrorCode.WRONG_PASSWORD, "password does not match")


def _count_failed_attempt(
    settings: Settings, failure: PasswordFailureRecord, now: datetime
) -> None:
    failure.failed_attempt_count += 1
    if failure.failed_attempt_count >= settings.max_failed_attempts:
        failure.failed_attempt_count = 0
        failure.locked_until = now + timedelta(seconds=settings.lockout_seconds)


def _require_no_lockout(failure: PasswordFailureRecord, now: datetime) -> None:
    if failure.locked_until and failure.locked_until > now:
        raise ServiceError(
            ErrorCode.LOCKED_OUT,
            "too many consecutive wrong passwords",
            retry_after_seconds=(failure.locked_until - now).total_seconds(),
        )
