"""One successful request for each route of the API, all sent by an operation's commander."""

from dataclasses import dataclass, field
from uuid import uuid4

from app.openapi import build_document
from tests.support.device_client import get_body
from tests.support.factories import UNIT_PASSWORD, build_operation, build_overlay, hash_password
from tests.support.images import build_image

ROUTES = [
    f"{method.upper()} {path}"
    for path, methods in build_document()["paths"].items()
    for method in methods
]

GAME_DAY = {"date": "2030-06-08", "endsAt": "2030-06-08T21:59:59Z"}
POSITION = {"lat": 49.6, "lng": 14.2}


@dataclass
class RouteRequest:
    route: str
    path_parameters: dict
    options: dict = field(default_factory=dict)  # Keyword arguments for httpx.

    async def send(self, http, **options):
        """Send the request; `options` replace its body and query."""
        method, path = self.route.split(" ")
        url = path.format(**self.path_parameters)
        return await http.request(method, url, **options or self.options)


async def prepare_route_requests(game):
    """Create what the routes refer to. The requests succeed singly, or all in the given order."""
    await game.add_player(device=game.commander)
    player = await game.add_player(callsign="Ghost")
    image_path = (await game.publish_overlay())["imagePath"]
    token = await game.read_invite_token("BLUE")
    parameters = {
        "id": game.id,
        "playerNumber": player.player_number,
        "fileName": image_path.rpartition("/")[2],
        "markerId": get_body(await game.place_marker(player))["id"],
        "alertId": get_body(await game.send_alert(player))["id"],
    }
    edit = {"name": "Oak Ridge", "gameDay": GAME_DAY, "forces": await game.read_forces()}
    join = {"unitId": game.unit_ids["BLUE/Beta"], "callsign": "Overlord"}
    unlock = {"unitId": game.unit_ids["RED/Beta"], "passwordHash": hash_password(UNIT_PASSWORD)}
    marker = {"id": str(uuid4()), "kind": "enemy", "note": "3 on the rim", **POSITION}
    move = {"unitId": game.unit_ids["RED/Alpha"], "isMarshal": True}

    options_by_operation_route = {
        "GET ": {},
        "PATCH ": {"json": edit},
        "POST /players": {"json": join},
        "GET /players": {},
        "PUT /players/me/position": {"json": {**POSITION, "accuracyM": 5}},
        "PUT /players/me/hit-status": {"json": {"isHit": True}},
        "GET /invites": {},
        "POST /invites": {"json": {"forceId": game.force_ids["BLUE"], "token": token}},
        "POST /unlocks": {"json": unlock},
        "GET /overlay/images/{fileName}": {},
        "POST /overlay/image": {"files": {"file": ("map.png", build_image())}},
        "PUT /overlay": {"json": build_overlay(image_path, rotationDeg=32)},
        "DELETE /overlay": {},
        "POST /shared-markers": {"json": marker},
        "DELETE /shared-markers/{markerId}": {},
        "GET /alerts": {},
        "POST /alerts": {"json": {"id": str(uuid4()), "kind": "sos", "message": "Leg", **POSITION}},
        "POST /alerts/{alertId}/acknowledgements": {},
        "DELETE /alerts/{alertId}": {},
        "PATCH /players/{playerNumber}": {"json": move},
        "DELETE /players/{playerNumber}": {},
        "POST /end": {},
    }
    options_by_route = {
        "GET /health": {},
        "HEAD /health": {},
        "POST /auth/device": {"json": {"deviceId": str(uuid4())}},
        "GET /operations": {"params": {"status": "active", "search": "ridge"}},
        "POST /operations": {"json": build_operation(gameDay=GAME_DAY)},
        "POST /invites/lookup": {"json": {"token": token}},
    } | {
        route.replace(" ", " /operations/{id}"): options
        for route, options in options_by_operation_route.items()
    }
    return {
        route: RouteRequest(
            route,
            {name: value for name, value in parameters.items() if f"{{{name}}}" in route},
            options,
        )
        for route, options in options_by_route.items()
    }
