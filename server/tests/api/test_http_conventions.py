import re
from uuid import uuid4

import pytest

from app.api.error_responses import STATUS_BY_CODE
from app.openapi import build_document
from app.schemas.errors import ErrorCode
from tests.support.device_client import get_error

PROTECTED_ROUTES = [
    (method.upper(), path)
    for path, methods in build_document()["paths"].items()
    for method in methods
    if path not in ("/health", "/auth/device")
]


@pytest.mark.parametrize("method", ["GET", "HEAD"])
async def test_health_needs_no_token(server, method):
    response = await server.create_http_client().request(method, "/health")

    assert response.status_code == 204


@pytest.mark.parametrize(("method", "path"), PROTECTED_ROUTES)
async def test_request_without_token_is_refused(server, method, path):
    response = await server.create_http_client().request(
        method, re.sub("{.*?}", str(uuid4()), path)
    )

    assert get_error(response) == (401, "invalid_token")


def test_every_error_code_has_http_status():
    assert set(STATUS_BY_CODE) == set(ErrorCode)


async def test_unknown_path_returns_error_body(device):
    assert get_error(await device.http.get("/unknown")) == (404, "unknown_route")


async def test_unsupported_method_returns_error_body(device):
    assert get_error(await device.http.put("/operations")) == (405, "method_not_allowed")


@pytest.mark.parametrize(
    "content", [b"{", b"\xff\xfe\xfd", b"[" * 20_000], ids=["truncated", "binary", "nested"]
)
async def test_malformed_json_is_refused(device, content):
    response = await device.http.post(
        "/operations", content=content, headers={"Content-Type": "application/json"}
    )

    assert get_error(response) == (422, "validation_failed")


async def test_body_over_64_kb_is_refused(device):
    response = await device.create_operation(name="x" * 65_536)

    assert get_error(response) == (413, "payload_too_large")


async def test_oversized_chunked_body_is_not_read_whole(device):
    chunk_count = 0

    async def generate_chunks():
        nonlocal chunk_count
        for _ in range(1000):
            chunk_count += 1
            yield b" " * 1024

    response = await device.http.post("/operations", content=generate_chunks())

    assert get_error(response) == (413, "payload_too_large")
    assert chunk_count == 65


async def test_cross_origin_access_is_off_by_default(device):
    response = await device.http.get("/operations", headers={"Origin": "http://preview.test"})

    assert "Access-Control-Allow-Origin" not in response.headers


@pytest.mark.settings(cors_origins=["http://preview.test"])
async def test_allowed_origin_can_read_retry_after(device):
    response = await device.http.get("/operations", headers={"Origin": "http://preview.test"})

    assert response.headers["Access-Control-Allow-Origin"] == "http://preview.test"
    assert response.headers["Access-Control-Expose-Headers"] == "Retry-After"
