"""Turns every HTTP failure into an ErrorResponse body."""

import math
from http import HTTPStatus

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from starlette.exceptions import HTTPException
from starlette.requests import ClientDisconnect

from app.errors import ServiceError, describe_validation_errors
from app.schemas.errors import ErrorCode

STATUS_BY_CODE = {
    ErrorCode.INVALID_TOKEN: HTTPStatus.UNAUTHORIZED,
    ErrorCode.WRONG_PASSWORD: HTTPStatus.FORBIDDEN,
    ErrorCode.NOT_MEMBER: HTTPStatus.FORBIDDEN,
    ErrorCode.NOT_COMMANDER: HTTPStatus.FORBIDDEN,
    ErrorCode.NOT_IN_FORCE: HTTPStatus.FORBIDDEN,
    ErrorCode.PLAYER_REMOVED: HTTPStatus.FORBIDDEN,
    ErrorCode.FORCES_LOCKED: HTTPStatus.FORBIDDEN,
    ErrorCode.INVALID_INVITE: HTTPStatus.FORBIDDEN,
    ErrorCode.NOT_FOUND: HTTPStatus.NOT_FOUND,
    ErrorCode.FORCE_NOT_FOUND: HTTPStatus.NOT_FOUND,
    ErrorCode.UNIT_NOT_FOUND: HTTPStatus.NOT_FOUND,
    ErrorCode.PLAYER_NOT_FOUND: HTTPStatus.NOT_FOUND,
    ErrorCode.ALERT_NOT_FOUND: HTTPStatus.NOT_FOUND,
    ErrorCode.IMAGE_NOT_FOUND: HTTPStatus.NOT_FOUND,
    ErrorCode.UNKNOWN_ROUTE: HTTPStatus.NOT_FOUND,
    ErrorCode.METHOD_NOT_ALLOWED: HTTPStatus.METHOD_NOT_ALLOWED,
    ErrorCode.OPERATION_ENDED: HTTPStatus.CONFLICT,
    ErrorCode.OPERATION_FULL: HTTPStatus.CONFLICT,
    ErrorCode.OPERATION_LIMIT_REACHED: HTTPStatus.CONFLICT,
    ErrorCode.UNIT_NOT_EMPTY: HTTPStatus.CONFLICT,
    ErrorCode.COMMANDER_NOT_REMOVABLE: HTTPStatus.CONFLICT,
    ErrorCode.MARKER_LIMIT_REACHED: HTTPStatus.CONFLICT,
    ErrorCode.ID_CONFLICT: HTTPStatus.CONFLICT,
    ErrorCode.PAYLOAD_TOO_LARGE: HTTPStatus.REQUEST_ENTITY_TOO_LARGE,
    ErrorCode.VALIDATION_FAILED: HTTPStatus.UNPROCESSABLE_ENTITY,
    ErrorCode.INVALID_IMAGE: HTTPStatus.UNPROCESSABLE_ENTITY,
    ErrorCode.IMAGE_TOO_LARGE: HTTPStatus.UNPROCESSABLE_ENTITY,
    ErrorCode.OVERLAY_OUT_OF_BOUNDS: HTTPStatus.UNPROCESSABLE_ENTITY,
    ErrorCode.GAME_DAY_OUT_OF_RANGE: HTTPStatus.UNPROCESSABLE_ENTITY,
    ErrorCode.LOCKED_OUT: HTTPStatus.TOO_MANY_REQUESTS,
    ErrorCode.RATE_LIMITED: HTTPStatus.TOO_MANY_REQUESTS,
    ErrorCode.INTERNAL_ERROR: HTTPStatus.INTERNAL_SERVER_ERROR,
    ErrorCode.SERVICE_UNAVAILABLE: HTTPStatus.SERVICE_UNAVAILABLE,
}

# The framework's other errors concern a body that it cannot parse.
_CODE_BY_FRAMEWORK_STATUS: dict[int, ErrorCode] = {
    HTTPStatus.NOT_FOUND: ErrorCode.UNKNOWN_ROUTE,
    HTTPStatus.METHOD_NOT_ALLOWED: ErrorCode.METHOD_NOT_ALLOWED,
    HTTPStatus.REQUEST_ENTITY_TOO_LARGE: ErrorCode.PAYLOAD_TOO_LARGE,
}


def build_error_response(error: ServiceError) -> JSONResponse:
    status = STATUS_BY_CODE[error.response.code]
    response = JSONResponse(error.response.model_dump(mode="json"), status)
    if status is HTTPStatus.UNAUTHORIZED:
        response.headers["WWW-Authenticate"] = "Bearer"
    if error.retry_after_seconds is not None:
        response.headers["Retry-After"] = str(max(1, math.ceil(error.retry_after_seconds)))
    return response


def register_error_handlers(api: FastAPI) -> None:
    @api.exception_handler(ServiceError)
    async def handle_service_error(_: Request, error: ServiceError) -> JSONResponse:
        return build_error_response(error)

    @api.exception_handler(RequestValidationError)
    async def handle_validation_error(_: Request, error: RequestValidationError) -> JSONResponse:
        detail = describe_validation_errors(error.errors())
        return build_error_response(ServiceError(ErrorCode.VALIDATION_FAILED, detail))

    @api.exception_handler(HTTPException)
    async def handle_framework_error(_: Request, error: HTTPException) -> JSONResponse:
        code = _CODE_BY_FRAMEWORK_STATUS.get(error.status_code, ErrorCode.VALIDATION_FAILED)
        response = build_error_response(ServiceError(code, error.detail))
        response.headers.update(error.headers or {})
        return response

    @api.exception_handler(ClientDisconnect)
    async def handle_aborted_upload(_: Request, _error: ClientDisconnect) -> JSONResponse:
        return build_error_response(ServiceError(ErrorCode.VALIDATION_FAILED, "body is incomplete"))

    @api.exception_handler(Exception)
    async def handle_unexpected_error(_: Request, _error: Exception) -> JSONResponse:
        # Starlette raises the exception again afterwards, and uvicorn logs it.
        return build_error_response(ServiceError(ErrorCode.INTERNAL_ERROR, "internal server error"))
