"""Annotated aliases for what routes receive from FastAPI."""

from collections.abc import AsyncIterator
from typing import Annotated, cast
from uuid import UUID

from fastapi import Depends, Path, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from sqlmodel.ext.asyncio.session import AsyncSession

from app.context import AppContext
from app.models import OperationRecord
from app.realtime.hub import RealtimeHub
from app.services.access import (
    Member,
    require_active_operation,
    require_commander,
    require_member,
)
from app.services.alerts import MemberAlerts, load_member_alerts
from app.services.devices import Device
from app.services.tokens import verify_token

# Every dependency is a coroutine, because FastAPI runs plain functions in a thread pool.


async def get_context(request: Request) -> AppContext:
    return cast(AppContext, request.app.state.context)


async def get_hub(request: Request) -> RealtimeHub:
    return cast(RealtimeHub, request.app.state.hub)


async def get_client_address(request: Request) -> str:
    return request.client.host if request.client else "unknown"


Context = Annotated[AppContext, Depends(get_context)]
Hub = Annotated[RealtimeHub, Depends(get_hub)]
ClientAddress = Annotated[str, Depends(get_client_address)]
Bearer = Annotated[HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))]


async def open_session(context: Context) -> AsyncIterator[AsyncSession]:
    async with context.open_session() as session:
        yield session


async def authenticate_device(
    context: Context, bearer: Bearer, client_address: ClientAddress
) -> Device:
    uid = verify_token(context.settings, bearer.credentials if bearer else None)
    return Device(uid, client_address)


# The function scope returns the connection to the pool before the response is sent.
Session = Annotated[AsyncSession, Depends(open_session, scope="function")]
CurrentDevice = Annotated[Device, Depends(authenticate_device)]
OperationId = Annotated[UUID, Path(alias="id")]


async def authorize_commander(
    device: CurrentDevice, operation_id: OperationId, session: Session
) -> OperationRecord:
    operation = await require_active_operation(session, operation_id, lock=True)
    require_commander(operation, device.uid)
    return operation


async def authorize_member(
    device: CurrentDevice, operation_id: OperationId, session: Session
) -> Member:
    operation = await require_active_operation(session, operation_id, lock=True)
    return await require_member(session, operation, device.uid)


async def get_member_alerts(
    device: CurrentDevice, operation_id: OperationId, context: Context
) -> MemberAlerts:
    return await load_member_alerts(context, operation_id, device.uid)


CurrentMemberAlerts = Annotated[MemberAlerts, Depends(get_member_alerts)]

# These two lock the operation, so a route's write cannot race with its end.
CommandedOperation = Annotated[OperationRecord, Depends(authorize_commander)]
CurrentMember = Annotated[Member, Depends(authorize_member)]
