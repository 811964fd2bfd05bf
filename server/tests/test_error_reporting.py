import json

import pytest
import sentry_sdk
from sentry_sdk.transport import Transport

from app.error_reporting import start_error_reporting
from app.services import devices, players
from app.tasks.scheduler import run_logging_failure
from tests.support.factories import OPERATION_PASSWORD, hash_password

DEVICE_ID = "6f1c1a0e-5d0b-4c55-9f3b-0d6a3c1b2a11"


class CapturingTransport(Transport):
    def __init__(self):
        super().__init__()
        self.events = []

    def capture_envelope(self, envelope):
        self.events += [json.loads(item.get_bytes()) for item in envelope.items]

    def get_exception_types(self):
        return [event["exception"]["values"][-1]["type"] for event in self.events]


@pytest.fixture(autouse=True)
def transport():
    capturing_transport = CapturingTransport()
    start_error_reporting("http://key@127.0.0.1/1", capturing_transport)
    yield capturing_transport
    sentry_sdk.get_client().close()
    sentry_sdk.get_global_scope().set_client(None)


def fail_with_arguments(*arguments):
    raise RuntimeError(f"failed with {arguments}")


async def test_failed_registration_is_reported_without_device_id(server, transport, monkeypatch):
    monkeypatch.setattr(devices, "register_device", fail_with_arguments)

    with pytest.raises(RuntimeError, match=DEVICE_ID):
        await server.register_device(device_id=DEVICE_ID)

    assert transport.get_exception_types() == ["RuntimeError"]
    assert DEVICE_ID not in str(transport.events)


async def test_failed_request_is_reported_without_token_or_hash(
    game, device, transport, monkeypatch
):
    monkeypatch.setattr(players, "join_operation", fail_with_arguments)

    with pytest.raises(RuntimeError):
        await game.join(device)

    assert transport.get_exception_types() == ["RuntimeError"]
    assert device.token not in str(transport.events)
    assert hash_password(OPERATION_PASSWORD) not in str(transport.events)


async def test_failed_socket_event_is_reported_without_position(
    server, game, transport, monkeypatch
):
    player = await game.connect_player()
    monkeypatch.setattr(server.hub.player_feed, "queue_position", fail_with_arguments)

    await player.socket.send_position(49.654321, 14.254321)

    assert transport.get_exception_types() == ["RuntimeError"]
    for secret in ("49.654321", "14.254321", player.token):
        assert secret not in str(transport.events)


async def test_failed_background_task_is_reported(transport):
    await run_logging_failure("example", fail_with_arguments)

    assert transport.get_exception_types() == ["RuntimeError"]


async def test_refused_request_is_not_reported(game, device, transport):
    await game.join(device, password="wrong")

    assert transport.events == []
