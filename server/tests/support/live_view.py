"""The state that a phone derives from its socket, by the same protocol as the app."""


class LiveView:
    def __init__(self, socket, operation_id):
        self.socket = socket
        self.unit_id_by_player_number = {}
        self.marker_ids = set()
        self._operation_id = operation_id

    async def request_snapshot(self):
        response = await self.socket.join(self._operation_id)
        self.unit_id_by_player_number = {}
        self._update_players(response.get("players", []))
        self.marker_ids = {marker["id"] for marker in response.get("sharedMarkers", [])}

    async def apply_events(self):
        """Apply and discard the events that the socket has received."""
        events, self.socket.events = self.socket.events, []
        for name, payload in events:
            if name == "players":
                for player_number in payload["removedPlayerNumbers"]:
                    self.unit_id_by_player_number.pop(player_number, None)
                self._update_players(payload["updatedPlayers"])
            elif name == "sharedMarker":
                self.marker_ids.add(payload["id"])
            elif name == "sharedMarkerDeleted":
                self.marker_ids.discard(payload["id"])
        if ("resync", None) in events:
            await self.request_snapshot()

    def _update_players(self, players):
        for player in players:
            self.unit_id_by_player_number[player["playerNumber"]] = player["unitId"]
