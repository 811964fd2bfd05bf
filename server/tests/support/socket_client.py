"""A real Socket.IO client that records what it receives."""

import asyncio

import socketio

TIMEOUT_SECONDS = 10


class SocketClient:
    def __init__(self, http_session):
        self.events = []
        self.connect_error = None
        self._state_changed = asyncio.Event()
        self._client = socketio.AsyncClient(
            reconnection=False, handle_sigint=False, http_session=http_session
        )
        self._client.on("*", self._record_event)
        self._client.on("connect_error", self._record_connect_error)
        self._client.on("disconnect", lambda reason: self._record_event("disconnect", reason))

    @property
    def is_connected(self):
        return self._client.connected

    async def connect(self, url, auth):
        """Connect, or set `connect_error` if the server refuses the handshake."""
        try:
            await self._client.connect(
                url, auth=auth, transports=["websocket"], wait_timeout=TIMEOUT_SECONDS
            )
        except socketio.exceptions.ConnectionError:
            if self.connect_error is None:
                raise

    async def disconnect(self):
        await self._client.disconnect()

    async def emit(self, event, payload):
        await self._client.emit(event, payload)

    async def call(self, event, payload):
        return await self._client.call(event, payload, timeout=TIMEOUT_SECONDS)

    async def join(self, operation_id):
        return await self.call("join", {"operationId": operation_id})

    async def leave(self, operation_id):
        return await self.call("leave", {"operationId": operation_id})

    async def send_position(self, lat=49.6, lng=14.2, accuracy_m=5):
        await self.emit("pos", {"lat": lat, "lng": lng, "accuracyM": accuracy_m})
        await self.complete_round_trip()

    async def complete_round_trip(self):
        """Return once both sides have handled every message that was sent before this call."""
        await self.call("unhandled_event", None)

    def get_payloads(self, event):
        return [payload for name, payload in self.events if name == event]

    def get_position_rows(self):
        return self._collect_from_batches("positions")

    def get_updated_players(self):
        return self._collect_from_batches("updatedPlayers")

    def get_removed_player_numbers(self):
        return self._collect_from_batches("removedPlayerNumbers")

    def get_active_counts(self):
        return [payload["activeCount"] for payload in self.get_payloads("count")]

    async def wait_until(self, condition):
        async with asyncio.timeout(TIMEOUT_SECONDS):
            while not condition():
                await self._state_changed.wait()
                self._state_changed.clear()

    async def wait_for_event(self, event):
        await self.wait_until(lambda: self.get_payloads(event))

    def _collect_from_batches(self, field):
        return [item for batch in self.get_payloads("players") for item in batch[field]]

    def _record_event(self, event, payload=None):
        self.events.append((event, payload))
        self._state_changed.set()

    def _record_connect_error(self, error):
        self.connect_error = error
