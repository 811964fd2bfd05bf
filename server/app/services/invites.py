"""One replaceable token per force, which admits to that force without the password."""

from uuid import UUID

from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.errors import ServiceError
from app.models import ForceRecord
from app.models.operations import generate_invite_token
from app.schemas.errors import ErrorCode
from app.schemas.invites import Invite, InviteList, InviteReplace
from app.services.structure import list_forces


async def list_invites(session: AsyncSession, operation_id: UUID) -> InviteList:
    return InviteList(items=list(map(_describe_invite, await list_forces(session, operation_id))))


async def replace_invite(
    session: AsyncSession, operation_id: UUID, request: InviteReplace
) -> Invite:
    force = await session.get(ForceRecord, request.force_id)
    if force is None or force.operation_id != operation_id:
        raise ServiceError(ErrorCode.FORCE_NOT_FOUND, f"force {request.force_id} does not exist")
    if force.invite_token == request.token:
        force.invite_token = generate_invite_token()
        await session.commit()
    return _describe_invite(force)


async def require_invited_force(session: AsyncSession, token: str) -> ForceRecord:
    force = (
        await session.exec(select(ForceRecord).where(ForceRecord.invite_token == token))
    ).first()
    if force is None:
        raise ServiceError(ErrorCode.INVALID_INVITE, "invite is unknown or has been replaced")
    return force


def _describe_invite(force: ForceRecord) -> Invite:
    return Invite(force_id=force.id, token=force.invite_token)
