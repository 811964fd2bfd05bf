"""Who may call each route of an operation. test_http_conventions covers a missing token."""

import re
from uuid import uuid4

import pytest

from app.openapi import build_document
from tests.support.device_client import get_error

OPEN_ROUTES = ["GET ", "POST /players"]
MEMBER_ROUTES = [
    "PUT /players/me/position",
    "PUT /players/me/hit-status",
    "POST /unlocks",
    "POST /shared-markers",
    "DELETE /shared-markers/{markerId}",
    "GET /alerts",
    "POST /alerts",
    "POST /alerts/{alertId}/acknowledgements",
    "DELETE /alerts/{alertId}",
    "GET /overlay/images/{fileName}",
]
COMMANDER_ROUTES = [
    "POST /overlay/image",
    "PUT /overlay",
    "DELETE /overlay",
    "PATCH ",
    "GET /players",
    "PATCH /players/{playerNumber}",
    "DELETE /players/{playerNumber}",
    "GET /invites",
    "POST /invites",
]
END_ROUTE = "POST /end"


async def call_route(device, operation_id, route):
    method, path = route.split(" ")
    path = re.sub("{.*?}", str(uuid4()), path)
    return await device.http.request(method, f"/operations/{operation_id}{path}")


def test_every_operation_route_is_classified():
    routes = {
        f"{method.upper()} {path.removeprefix('/operations/{id}')}"
        for path, methods in build_document()["paths"].items()
        for method in methods
        if path.startswith("/operations/{id}")
    }

    assert routes == {*OPEN_ROUTES, *MEMBER_ROUTES, *COMMANDER_ROUTES, END_ROUTE}


@pytest.mark.parametrize("route", MEMBER_ROUTES)
async def test_member_route_refuses_non_member(game, device, route):
    assert get_error(await call_route(device, game.id, route)) == (403, "not_member")


# A sender who has left can still clear their own SOS.
@pytest.mark.parametrize("route", sorted({*MEMBER_ROUTES} - {"DELETE /alerts/{alertId}"}))
async def test_member_route_refuses_player_who_left(game, route):
    player = await game.connect_player()
    await player.socket.leave(game.id)

    assert get_error(await call_route(player, game.id, route)) == (403, "not_member")


@pytest.mark.parametrize("route", [*COMMANDER_ROUTES, END_ROUTE])
async def test_commander_route_refuses_member(game, route):
    player = await game.add_player()

    assert get_error(await call_route(player, game.id, route)) == (403, "not_commander")


@pytest.mark.parametrize("route", [*COMMANDER_ROUTES, END_ROUTE])
async def test_commander_route_refuses_commander_of_another_operation(game, device, route):
    await device.create_operation()

    assert get_error(await call_route(device, game.id, route)) == (403, "not_commander")


@pytest.mark.parametrize("route", [*MEMBER_ROUTES, *COMMANDER_ROUTES])
async def test_route_refuses_ended_operation(game, route):
    await game.add_player(device=game.commander)
    await game.end()

    assert get_error(await call_route(game.commander, game.id, route)) == (409, "operation_ended")


@pytest.mark.parametrize("route", [*MEMBER_ROUTES, *COMMANDER_ROUTES, END_ROUTE])
async def test_route_refuses_unknown_operation(device, route):
    assert get_error(await call_route(device, uuid4(), route)) == (404, "not_found")
