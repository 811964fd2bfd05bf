import pytest

from tests.support.device_client import get_error


def get_names(page):
    return [item["name"] for item in page["items"]]


async def create_operations(device, *names):
    for name in names:
        await device.create_operation(name=name)


async def test_empty_lobby_has_no_items(device):
    assert await device.list_operations() == {
        "items": [],
        "nextCursor": None,
        "totalCount": 0,
        "serverTime": "2030-06-01T10:00:00Z",
    }


async def test_item_has_commander_and_active_count(game, device):
    await game.add_player("BLUE/Alpha")
    await game.add_player("RED/Alpha")

    assert (await device.list_operations())["items"] == [
        {
            "id": game.id,
            "name": "Pine Ridge",
            "commanderCallsign": "Overlord",
            "isCommander": False,
            "activeCount": 2,
            "gameDay": None,
            "createdAt": "2030-06-01T10:00:00Z",
        }
    ]


async def test_ended_operation_is_not_listed(game, device):
    await game.end()

    assert get_names(await device.list_operations()) == []


@pytest.mark.settings(operation_page_size=2)
async def test_first_page_has_newest_operations_and_total_count(device):
    await create_operations(device, "First", "Second", "Third")

    page = await device.list_operations()

    assert get_names(page) == ["Third", "Second"]
    assert page["totalCount"] == 3


@pytest.mark.settings(operation_page_size=2)
async def test_new_operation_does_not_shift_next_page(device):
    await create_operations(device, "First", "Second", "Third", "Fourth")
    cursor = (await device.list_operations())["nextCursor"]
    await create_operations(device, "Fifth")

    page = await device.list_operations(cursor=cursor)

    assert get_names(page) == ["Second", "First"]
    assert page["nextCursor"] is None


@pytest.mark.parametrize(
    ("search", "expected_names"),
    [
        (" pine  RIDGE ", ["Pine Ridge"]),
        ("zubr", ["Żubr Hunt"]),
        ("lodz's", ["Łódź’s Last"]),
        ("БУРЯ", ["Буря"]),
        ("%", ["100% Milsim"]),
        ("_", []),
        ("\\", []),
        ("' OR 1=1 --", []),
    ],
)
async def test_search_matches_text_ignoring_case_and_accents(device, search, expected_names):
    await create_operations(device, "Pine Ridge", "Żubr Hunt", "Буря", "100% Milsim", "Łódź’s Last")

    assert get_names(await device.list_operations(search=search)) == expected_names


async def test_search_matches_commander_callsign(device):
    await device.create_operation(name="Pine Ridge", commanderCallsign="Viper")
    await device.create_operation(name="Iron Gate", commanderCallsign="Ghost")

    assert get_names(await device.list_operations(search="ghost")) == ["Iron Gate"]


@pytest.mark.parametrize(
    "parameters",
    [{"search": "a\x00"}, {"cursor": "abc"}, {"cursor": "9" * 19}, {"status": "ended"}],
)
async def test_invalid_parameter_is_refused(device, parameters):
    response = await device.http.get("/operations", params=parameters)

    assert get_error(response) == (422, "validation_failed")
