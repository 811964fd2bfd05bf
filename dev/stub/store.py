"""Operations, players, unlocks and images, held in memory."""

from collections import defaultdict
from dataclasses import dataclass, field
from datetime import UTC, datetime
from io import BytesIO
from itertools import count
from uuid import UUID, uuid4

from PIL import Image

from app.schemas.operations import Operation, OperationCreate, OperationStatus
from app.schemas.overlays import Overlay, OverlayImage, OverlayUpdate
from app.schemas.players import Player, PlayerCreate, PlayerState
from app.schemas.structure import Force, Unit


@dataclass
class StoredOperation:
    operation: Operation
    commander_uid: UUID
    player_by_uid: dict[UUID, Player] = field(default_factory=dict)

    def describe_for(self, uid: UUID) -> Operation:
        return self.operation.model_copy(update={"is_commander": uid == self.commander_uid})

    def list_units(self) -> list[tuple[Force, Unit]]:
        return [(force, unit) for force in self.operation.forces for unit in force.units]

    def add_player(self, uid: UUID, request: PlayerCreate) -> Player:
        force = next(force for force, unit in self.list_units() if unit.id == request.unit_id)
        self.player_by_uid[uid] = Player(
            player_number=next(_player_numbers),
            display_callsign=request.callsign,
            force_id=force.id,
            unit_id=request.unit_id,
            state=PlayerState.ACTIVE,
            is_marshal=False,
            is_hit=False,
            lat=None,
            lng=None,
            accuracy_m=None,
            last_seen=datetime.now(UTC),
        )
        self._update_counts()
        return self.player_by_uid[uid]

    def remove_player(self, uid: UUID) -> None:
        self.player_by_uid.pop(uid, None)
        unlocked_unit_ids_by_uid.pop(uid, None)
        self._update_counts()

    def set_overlay(self, request: OverlayUpdate) -> Overlay:
        self.operation.overlay = Overlay(
            operation_id=self.operation.id,
            updated_at=datetime.now(UTC),
            **describe_image(request.image_path).model_dump() | request.model_dump(),
        )
        return self.operation.overlay

    def _update_counts(self) -> None:
        unit_ids = [player.unit_id for player in self.player_by_uid.values()]
        self.operation.active_count = len(unit_ids)
        for _, unit in self.list_units():
            unit.active_count = unit.player_count = unit_ids.count(unit.id)


operation_by_id: dict[UUID, StoredOperation] = {}
image_by_path: dict[str, bytes] = {}
unlocked_unit_ids_by_uid: defaultdict[UUID, list[UUID]] = defaultdict(list)
_player_numbers = count(1)


def add_operation(commander_uid: UUID, request: OperationCreate) -> StoredOperation:
    forces = [
        Force(
            id=uuid4(),
            name=force.name,
            color=force.color,
            order=order,
            units=[
                Unit(id=uuid4(), name=unit.name, salt=unit.salt, active_count=0, player_count=0)
                for unit in force.units
            ],
        )
        for order, force in enumerate(request.forces)
    ]
    operation = Operation(
        id=request.id,
        name=request.name,
        commander_callsign=request.commander_callsign,
        is_commander=False,
        active_count=0,
        created_at=datetime.now(UTC),
        status=OperationStatus.ACTIVE,
        salt=request.salt,
        forces=forces,
        overlay=None,
        game_day=request.game_day,
        are_forces_locked=False,
        own_force_id=None,
        is_removed=False,
    )
    return operation_by_id.setdefault(request.id, StoredOperation(operation, commander_uid))


def add_image(content: bytes) -> OverlayImage:
    image_path = f"/images/{uuid4()}.{Image.open(BytesIO(content)).format}".lower()
    image_by_path[image_path] = content
    return describe_image(image_path)


def describe_image(image_path: str) -> OverlayImage:
    width, height = Image.open(BytesIO(image_by_path[image_path])).size
    return OverlayImage(image_path=image_path, image_width_px=width, image_height_px=height)
