from http import HTTPStatus

from fastapi import APIRouter

router = APIRouter(tags=["health"])


@router.get("/health", status_code=HTTPStatus.NO_CONTENT)
@router.head("/health", status_code=HTTPStatus.NO_CONTENT, operation_id="check_health_head")
async def check_health() -> None:
    """Report that the process is up, even during a database outage: positions still flow then."""
