"""Database tables. Responses use the classes in app.schemas, which have no field for a digest."""

from app.models.devices import DeviceRecord, PasswordFailureRecord
from app.models.operations import ForceRecord, OperationRecord, UnitRecord
from app.models.overlays import OverlayImageRecord, OverlayRecord
from app.models.players import PlayerRecord, RemovalRecord, UnlockRecord

__all__ = [
    "DeviceRecord",
    "ForceRecord",
    "OperationRecord",
    "OverlayImageRecord",
    "OverlayRecord",
    "PasswordFailureRecord",
    "PlayerRecord",
    "RemovalRecord",
    "UnitRecord",
    "UnlockRecord",
]
