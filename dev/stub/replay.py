"""Builds an operation from the fixtures and moves its players along their tracks."""

import asyncio
import json
from itertools import cycle
from pathlib import Path
from typing import Any
from uuid import uuid4

from app.schemas.operations import OperationCreate
from app.schemas.overlays import OverlayUpdate
from app.schemas.players import PlayerCreate, PositionReport
from app.schemas.structure import ForceCreate, UnitCreate

from . import realtime, store

FIXTURE_DIRECTORY = Path(__file__).parent.parent / "fixtures"
TRACKS = json.loads((FIXTURE_DIRECTORY / "tracks.json").read_text())
FIELD_MAP = json.loads((FIXTURE_DIRECTORY / "site.json").read_text())["maps"][0]
DEMO = json.loads((FIXTURE_DIRECTORY.parent / "simulator/demoOperation.json").read_text())

SALT = "0" * 32
PASSWORD_HASH = "0" * 64


def build_unit(unit: dict[str, str]) -> UnitCreate:
    if "password" in unit:
        return UnitCreate(name=unit["name"], salt=SALT, password_hash=PASSWORD_HASH)
    return UnitCreate(name=unit["name"])


def add_demo_operation() -> store.StoredOperation:
    request = OperationCreate(
        id=uuid4(),
        name=DEMO["name"],
        commander_callsign=TRACKS["players"][0]["callsign"],
        salt=SALT,
        password_hash=PASSWORD_HASH,
        forces=[
            ForceCreate(
                name=force["name"],
                color=force["color"],
                units=list(map(build_unit, force["units"])),
            )
            for force in DEMO["forces"]
        ],
    )
    stored = store.add_operation(uuid4(), request)
    image = store.add_image((FIXTURE_DIRECTORY / FIELD_MAP["file"]).read_bytes())
    stored.set_overlay(
        OverlayUpdate(
            image_path=image.image_path,
            center_lat=FIELD_MAP["center"]["lat"],
            center_lng=FIELD_MAP["center"]["lng"],
            width_meters=FIELD_MAP["widthMeters"],
            opacity=0.6,
        )
    )
    return stored


async def replay_track(stored: store.StoredOperation, fixture: dict[str, Any]) -> None:
    unit_id = next(
        unit.id
        for force, unit in stored.list_units()
        if (force.name, unit.name) == (fixture["force"], fixture["unit"])
    )
    player = stored.add_player(uuid4(), PlayerCreate(unit_id=unit_id, callsign=fixture["callsign"]))
    for lat, lng, accuracy_m in cycle(fixture["track"]):
        position = PositionReport(lat=lat, lng=lng, accuracy_m=accuracy_m)
        await realtime.move_player(stored.operation.id, player, position)
        await asyncio.sleep(TRACKS["intervalSeconds"])


def start_replay() -> None:
    stored = add_demo_operation()
    for fixture in TRACKS["players"]:
        realtime.server.start_background_task(replay_track, stored, fixture)
