import asyncio
from uuid import uuid4

import jwt
import pytest

from app.services.tokens import issue_token
from tests.support.device_client import get_body, get_error
from tests.support.server import build_settings, issue_expired_token

DEVICE_ID = "6f1c1a0e-5d0b-4c55-9f3b-0d6a3c1b2a11"
UID = "1483bd7b-e555-4613-9887-e7477d105f0e"


async def request_token(server, device_id=DEVICE_ID):
    return await server.create_http_client().post("/auth/device", json={"deviceId": device_id})


async def test_same_device_id_yields_same_uid(server):
    first, second = await request_token(server), await request_token(server)

    assert get_body(first)["uid"] == get_body(second)["uid"]


async def test_different_device_ids_yield_different_uids(server):
    first, second = await request_token(server), await request_token(server, str(uuid4()))

    assert get_body(first)["uid"] != get_body(second)["uid"]


async def test_concurrent_registrations_create_one_account(server):
    responses = await asyncio.gather(*(request_token(server) for _ in range(8)))

    assert len({get_body(response)["uid"] for response in responses}) == 1


async def test_device_id_is_neither_stored_nor_returned(server):
    response = await request_token(server)

    assert DEVICE_ID not in response.text
    assert DEVICE_ID not in str(await server.run_sql("SELECT devices::text FROM devices"))


async def test_validation_error_does_not_echo_device_id(server):
    response = await request_token(server, f"{DEVICE_ID}0")

    assert get_error(response) == (422, "validation_failed")
    assert "6f1c1a0e" not in response.text


@pytest.mark.parametrize(
    "token",
    [
        pytest.param("not-a-token", id="malformed"),
        pytest.param(issue_expired_token(), id="expired"),
        pytest.param(jwt.encode({"sub": UID, "exp": 2**40}, None, "none"), id="unsigned"),
        pytest.param(issue_token(build_settings(secret_key="x" * 32), UID), id="other key"),
    ],
)
async def test_invalid_token_is_refused(device, token):
    response = await device.http.get("/operations", headers={"Authorization": f"Bearer {token}"})

    assert get_error(response) == (401, "invalid_token")


async def test_write_with_token_of_deleted_device_asks_for_registration(server, device):
    await server.run_sql("DELETE FROM devices")

    assert get_error(await device.create_operation()) == (401, "invalid_token")


@pytest.mark.settings(new_device_rate_limit="1/hour")
async def test_new_device_past_address_limit_is_refused(server):
    await request_token(server)

    response = await request_token(server, str(uuid4()))

    assert get_error(response) == (429, "rate_limited")
    assert 3500 < int(response.headers["Retry-After"]) <= 3600


@pytest.mark.settings(new_device_rate_limit="1/hour")
async def test_known_device_is_exempt_from_address_limit(server):
    await request_token(server)

    assert (await request_token(server)).status_code == 200
