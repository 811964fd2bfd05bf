"""The optional day for which an operation is prepared."""

from datetime import timedelta

from app.context import AppContext
from app.errors import ServiceError
from app.models import OperationRecord
from app.schemas.errors import ErrorCode
from app.schemas.operations import GameDay

_LONGEST_DAY = timedelta(hours=25)  # At the end of daylight saving time.


def get_game_day(operation: OperationRecord) -> GameDay | None:
    if operation.game_date is None or operation.game_day_ends_at is None:
        return None
    return GameDay(date=operation.game_date, ends_at=operation.game_day_ends_at)


def set_game_day(context: AppContext, operation: OperationRecord, game_day: GameDay | None) -> None:
    """Set or remove the game day. An unchanged date is accepted even after it has passed."""
    if game_day and game_day.date != operation.game_date:
        max_days = context.settings.max_game_day_lead_days
        time_until_end = game_day.ends_at - context.get_time()
        if not timedelta() < time_until_end <= timedelta(days=max_days) + _LONGEST_DAY:
            raise ServiceError(
                ErrorCode.GAME_DAY_OUT_OF_RANGE,
                f"gameDay must be from today to {max_days} days ahead, got {game_day.date}",
            )
    operation.game_date = game_day.date if game_day else None
    operation.game_day_ends_at = game_day.ends_at if game_day else None
