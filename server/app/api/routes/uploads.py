"""The one route that accepts a body larger than the JSON limit."""

from fastapi import APIRouter, Request
from starlette.datastructures import UploadFile

from app.api.dependencies import CommandedOperation, Context, Session
from app.errors import ServiceError
from app.schemas.errors import ErrorCode
from app.schemas.overlays import OverlayImage
from app.services.overlay_images import stage_image

router = APIRouter(tags=["overlay"])

_FORM_SCHEMA = {
    "type": "object",
    "required": ["file"],
    "properties": {"file": {"type": "string", "format": "binary"}},
}
_REQUEST_BODY = {"required": True, "content": {"multipart/form-data": {"schema": _FORM_SCHEMA}}}


# The route parses the form itself: FastAPI would read a declared file before authorizing it.
@router.post("/operations/{id}/overlay/image", openapi_extra={"requestBody": _REQUEST_BODY})
async def upload_overlay_image(
    operation: CommandedOperation, request: Request, context: Context, session: Session
) -> OverlayImage:
    """Stage a JPEG or PNG. The overlay changes only when it is saved with the returned path."""
    await session.close()  # A slow transfer must not hold a database connection.
    async with request.form(max_files=1) as form:
        upload = form.get("file")
        if not isinstance(upload, UploadFile):
            raise ServiceError(ErrorCode.VALIDATION_FAILED, "body.file: a file is required")
        return await stage_image(context, operation.id, upload.file)
