"""Each field of each valid body, replaced with values that a JSON Schema cannot describe."""

import json

import pytest

from tests.fuzz.support import EDGE_CASE_VALUES
from tests.support.route_requests import prepare_route_requests

JSON_HEADERS = {"Content-Type": "application/json"}


def generate_variants(value):
    """Yield copies of `value` with one part replaced. A list varies in its first item only."""
    yield from EDGE_CASE_VALUES
    if isinstance(value, dict):
        for key, item in value.items():
            yield from ({**value, key: variant} for variant in generate_variants(item))
    elif isinstance(value, list):
        yield from ([variant, *value[1:]] for variant in generate_variants(value[0]))


@pytest.fixture
async def json_requests(game):
    requests = await prepare_route_requests(game)
    return [request for request in requests.values() if "json" in request.options]


async def test_edge_case_value_in_any_field_causes_no_server_error(game, json_requests):
    for request in json_requests:
        for body in generate_variants(request.options["json"]):
            content = json.dumps(body)
            response = await request.send(
                game.commander.http, content=content, headers=JSON_HEADERS
            )

            assert not response.is_server_error, (request.route, content)


@pytest.mark.parametrize(
    "content",
    [b"", b"\xff\xfe\x00", b"[" * 30_000, b'{"lat": ' + b"9" * 5000 + b"}"],
    ids=["empty", "invalid encoding", "deep nesting", "integer of 5000 digits"],
)
async def test_unparsable_body_is_refused(game, json_requests, content):
    for request in json_requests:
        response = await request.send(game.commander.http, content=content, headers=JSON_HEADERS)

        assert response.json()["code"] == "validation_failed", request.route
