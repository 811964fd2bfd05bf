"""Schemathesis generates valid and invalid requests for every route in openapi.json."""

import pytest
import requests
import schemathesis
from schemathesis import GenerationMode
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import response_schema_conformance

from tests.fuzz.support import check_examples
from tests.support.database import SERVER_DIRECTORY
from tests.support.route_requests import ROUTES, prepare_route_requests

# A generated value for one of these fields would stop at a lookup, before the route's logic.
REFERENCE_FIELDS = {"unitId", "forceId", "token", "imagePath"}

schema = schemathesis.openapi.from_path(SERVER_DIRECTORY / "openapi.json")


def get_api_operation(route):
    method, path = route.split(" ")
    return schema[path][method]


async def send_and_validate(device, case):
    options = case.as_transport_kwargs(base_url=str(device.http.base_url))
    request = requests.Request(**options).prepare()
    request.headers["Authorization"] = device.http.headers["Authorization"]
    response = await device.http.request(
        request.method, request.url, headers=dict(request.headers), content=request.body
    )
    case.validate_response(response, checks=[not_a_server_error, response_schema_conformance])


@pytest.mark.parametrize("route", ROUTES)
async def test_valid_request_for_existing_records_gets_documented_response(game, route):
    sample = (await prepare_route_requests(game))[route]
    sample_body = sample.options.get("json", {})
    cases = get_api_operation(route).as_strategy(
        path_parameters=sample.path_parameters,
        headers={"Authorization": f"Bearer {game.commander.token}"},
    )

    async def check_case(case):
        for name in REFERENCE_FIELDS.intersection(sample_body):
            case.body[name] = sample_body[name]
        await send_and_validate(game.commander, case)

    await check_examples(cases, check_case, example_count=40)


@pytest.mark.parametrize("route", [route for route in ROUTES if "/health" not in route])
async def test_invalid_request_gets_documented_response(game, route):
    await game.add_player(device=game.commander)
    cases = get_api_operation(route).as_strategy(generation_mode=GenerationMode.NEGATIVE)

    async def check_case(case):
        await send_and_validate(game.commander, case)
        if "{id}" in route:
            case.path_parameters["id"] = game.id
            await send_and_validate(game.commander, case)

    await check_examples(cases, check_case, example_count=10)
