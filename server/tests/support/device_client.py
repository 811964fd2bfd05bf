"""One phone, as the server sees it."""

from tests.support.factories import build_operation


def get_error(response):
    """Return the status and the error code of a refused request."""
    return response.status_code, response.json().get("code")


def get_body(response):
    assert response.is_success, response.text
    return response.json()


class DeviceClient:
    def __init__(self, server, http, token):
        self.http = http
        self.token = token
        self.socket = None
        self.snapshot = None
        self.player_number = None
        self._server = server

    async def open_socket(self):
        self.socket = await self._server.open_socket({"token": self.token})
        return self.socket

    async def create_operation(self, **overrides):
        return await self.http.post("/operations", json=build_operation(**overrides))

    async def list_operations(self, **parameters):
        return get_body(
            await self.http.get("/operations", params={"status": "active", **parameters})
        )
