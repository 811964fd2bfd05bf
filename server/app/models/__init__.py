"""Database tables. Responses use the classes in app.schemas, which have no field for a digest."""

from app.models.alerts import AlertRecord
from app.models.devices import DeviceRecord, PasswordFailureRecord
from app.models.operations import ForceRecord, OperationRecord, UnitRecord
from app.models.overlays import OverlayImageRecord, OverlayRecord
from app.models.players import PlayerRecord, RemovalRecord, UnlockRecord
from app.models.shared_markers import SharedMarkerRecord

__all__ = [
    "AlertRecord",
    "DeviceRecord",
    "ForceRecord",
    "OperationRecord",
    "OverlayImageRecord",
    "OverlayRecord",
    "PasswordFailureRecord",
    "PlayerRecord",
    "RemovalRecord",
    "SharedMarkerRecord",
    "UnitRecord",
    "UnlockRecord",
]
