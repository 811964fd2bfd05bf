"""One operation, with shortcuts that put players into it through the public API."""

from uuid import uuid4

from tests.support.device_client import get_body
from tests.support.factories import OPERATION_PASSWORD, UNIT_PASSWORD, build_overlay, hash_password
from tests.support.images import build_image


class Game:
    def __init__(self, server, commander, operation):
        self.server = server
        self.commander = commander
        self.id = operation["id"]
        self.path = f"/operations/{self.id}"
        self.force_ids = {force["name"]: force["id"] for force in operation["forces"]}
        self.unit_ids = {
            f"{force['name']}/{unit['name']}": unit["id"]
            for force in operation["forces"]
            for unit in force["units"]
        }

    async def read_operation(self, device=None):
        return get_body(await (device or self.commander).http.get(self.path))

    async def join(self, device, unit="BLUE/Alpha", callsign="Viper", password=OPERATION_PASSWORD):
        body = {"unitId": self.unit_ids[unit], "callsign": callsign}
        if password:
            body["passwordHash"] = hash_password(password)
        return await device.http.post(f"{self.path}/players", json=body)

    async def add_player(self, unit="BLUE/Alpha", callsign="Viper", device=None):
        """Join with `device`, or with a new one, and return it."""
        device = device or await self.server.register_device()
        device.player_number = get_body(await self.join(device, unit, callsign))["playerNumber"]
        return device

    async def connect_player(self, unit="BLUE/Alpha", callsign="Viper", device=None):
        """Add a player whose socket has joined the operation."""
        device = await self.add_player(unit, callsign, device)
        await device.open_socket()
        device.snapshot = await device.socket.join(self.id)
        return device

    async def connect_players(self, *units):
        """Connect one player to each of `units`, and discard the events that their joins cause."""
        players = [await self.connect_player(unit) for unit in units]
        await self.server.discard_events()
        return players

    async def exchange_positions(self, *players):
        """Have each of `players` send a position, and return whose positions each one receives."""
        await self.server.discard_events()
        for player in players:
            await player.socket.send_position()
        await self.server.flush_events()
        return [sorted(row[0] for row in player.socket.get_position_rows()) for player in players]

    async def put_position(self, device, lat=49.6, lng=14.2):
        body = {"lat": lat, "lng": lng, "accuracyM": 5}
        return await device.http.put(f"{self.path}/players/me/position", json=body)

    async def unlock(self, device, unit, password=UNIT_PASSWORD):
        body = {"unitId": self.unit_ids[unit], "passwordHash": hash_password(password)}
        return await device.http.post(f"{self.path}/unlocks", json=body)

    async def update_operation(self, **changes):
        return await self.commander.http.patch(self.path, json=changes)

    async def read_forces(self):
        """Return the structure. Sent back unchanged, it is an edit that changes nothing."""
        return (await self.read_operation())["forces"]

    async def update_unit(self, unit, **changes):
        forces = await self.read_forces()
        units_by_id = {stored["id"]: stored for force in forces for stored in force["units"]}
        units_by_id[self.unit_ids[unit]].update(changes)
        return await self.update_operation(forces=forces)

    async def update_player(self, player, **changes):
        return await self.commander.http.patch(
            f"{self.path}/players/{player.player_number}", json=changes
        )

    async def move_player(self, player, unit):
        return await self.update_player(player, unitId=self.unit_ids[unit])

    async def remove_player(self, player):
        return await self.commander.http.delete(f"{self.path}/players/{player.player_number}")

    async def read_invite_token(self, force):
        invites = get_body(await self.commander.http.get(f"{self.path}/invites"))["items"]
        return next(item["token"] for item in invites if item["forceId"] == self.force_ids[force])

    async def join_by_invite(self, device, unit, token):
        body = {"unitId": self.unit_ids[unit], "callsign": "Viper", "inviteToken": token}
        return await device.http.post(f"{self.path}/players", json=body)

    async def place_marker(self, device, **overrides):
        body = {"id": str(uuid4()), "kind": "objective", "lat": 49.6, "lng": 14.2, **overrides}
        return await device.http.post(f"{self.path}/shared-markers", json=body)

    async def delete_marker(self, device, marker_id):
        return await device.http.delete(f"{self.path}/shared-markers/{marker_id}")

    async def send_alert(self, device, **overrides):
        body = {"id": str(uuid4()), "kind": "sos", **overrides}
        return await device.http.post(f"{self.path}/alerts", json=body)

    async def read_alert_values(self, device, field):
        """Return `field` of each open alert."""
        alerts = get_body(await device.http.get(f"{self.path}/alerts"))["alerts"]
        return [alert[field] for alert in alerts]

    async def upload_image(self, content):
        files = {"file": ("map.jpg", content, "image/jpeg")}
        return await self.commander.http.post(f"{self.path}/overlay/image", files=files)

    async def stage_image(self):
        return get_body(await self.upload_image(build_image()))["imagePath"]

    async def save_overlay(self, image_path, **overrides):
        body = build_overlay(image_path, **overrides)
        return await self.commander.http.put(f"{self.path}/overlay", json=body)

    async def publish_overlay(self, **overrides):
        return get_body(await self.save_overlay(await self.stage_image(), **overrides))

    async def end(self):
        (await self.commander.http.post(f"{self.path}/end")).raise_for_status()


async def create_game(server, **overrides):
    commander = await server.register_device()
    return Game(server, commander, get_body(await commander.create_operation(**overrides)))
