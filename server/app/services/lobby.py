"""The paged, searchable list of active operations."""

import unicodedata
from uuid import UUID

from sqlmodel import col, func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.context import AppContext
from app.models import OperationRecord, PlayerRecord
from app.schemas.operations import OperationPage, OperationSummary
from app.services.access import IS_ACTIVE_OPERATION, is_commander
from app.services.game_days import get_game_day
from app.services.presence import IS_ACTIVE_PLAYER

# Letters that Unicode does not decompose, and the apostrophe that phone keyboards type.
_ASCII_EQUIVALENTS = str.maketrans(
    {"æ": "ae", "đ": "d", "ł": "l", "ø": "o", "œ": "oe", "\u0131": "i", "\u2019": "'"}
)


def build_search_key(*texts: str) -> str:
    """Return `texts` without case and accents, joined by a character that no search contains."""
    decomposed = (
        unicodedata.normalize("NFKD", "\n".join(texts)).casefold().translate(_ASCII_EQUIVALENTS)
    )
    return "".join(character for character in decomposed if not unicodedata.combining(character))


def summarize_operation(
    operation: OperationRecord, uid: UUID, active_count: int
) -> OperationSummary:
    return OperationSummary(
        id=operation.id,
        name=operation.name,
        commander_callsign=operation.commander_callsign,
        is_commander=is_commander(operation, uid),
        active_count=active_count,
        created_at=operation.created_at,
        game_day=get_game_day(operation),
    )


async def list_operations(
    context: AppContext, session: AsyncSession, uid: UUID, search: str, cursor: str | None
) -> OperationPage:
    """Return one page of the active operations whose name or commander contains `search`."""
    page_size = context.settings.operation_page_size
    filters = [IS_ACTIVE_OPERATION]
    if search:
        search_key = build_search_key(search)
        filters.append(col(OperationRecord.search_key).contains(search_key, autoescape=True))
    total_count = (await session.exec(select(func.count()).where(*filters))).one()

    if cursor:
        filters.append(col(OperationRecord.sequence_number) <= int(cursor))
    active_count = (
        select(func.count())
        .where(PlayerRecord.operation_id == OperationRecord.id, IS_ACTIVE_PLAYER)
        .scalar_subquery()
    )
    page_query = (
        select(OperationRecord, active_count)
        .where(*filters)
        .order_by(col(OperationRecord.sequence_number).desc())
        .limit(page_size + 1)  # The extra row is the first of the next page.
    )
    rows = (await session.exec(page_query)).all()
    return OperationPage(
        items=[summarize_operation(operation, uid, count) for operation, count in rows[:page_size]],
        next_cursor=str(rows[page_size][0].sequence_number) if len(rows) > page_size else None,
        total_count=total_count,
        server_time=context.get_time(),
    )
