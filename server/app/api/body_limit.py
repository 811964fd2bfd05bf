"""Starlette's request body limit, with an ErrorResponse in place of its plain-text refusal."""

from http import HTTPStatus

from starlette.middleware.body_limit import RequestBodyLimitMiddleware
from starlette.types import Message, Receive, Scope, Send

from app.api.error_responses import build_error_response
from app.errors import ServiceError
from app.schemas.errors import ErrorCode


class BodyLimitMiddleware(RequestBodyLimitMiddleware):
    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        is_refused = False

        async def send_unless_refused(message: Message) -> None:
            nonlocal is_refused
            is_refused = is_refused or message.get("status") == HTTPStatus.REQUEST_ENTITY_TOO_LARGE
            if not is_refused:
                await send(message)

        await super().__call__(scope, receive, send_unless_refused)
        if is_refused:
            error = ServiceError(ErrorCode.PAYLOAD_TOO_LARGE, "request body exceeds the size limit")
            await build_error_response(error)(scope, receive, send)
