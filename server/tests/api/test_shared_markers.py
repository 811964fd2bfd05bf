import asyncio

import pytest

from tests.support.device_client import get_body, get_error

MARKER_ID = "5d3c0f0a-8f0e-4a57-9d59-0c1f6f7a1b22"


async def list_marker_ids(game, player):
    return [marker["id"] for marker in (await player.socket.join(game.id))["sharedMarkers"]]


async def test_marker_reaches_teammate_with_author_and_note(server, game):
    [teammate] = await game.connect_players("BLUE/Beta")
    author = await game.add_player("BLUE/Alpha", "Ghost")

    await game.place_marker(author, id=MARKER_ID, kind="enemy", note=" 2 snipers\n<b> ")
    await server.flush_events()

    assert teammate.socket.get_payloads("sharedMarker") == [
        {
            "id": MARKER_ID,
            "forceId": game.force_ids["BLUE"],
            "kind": "enemy",
            "lat": 49.6,
            "lng": 14.2,
            "note": "2 snipers <b>",
            "authorPlayerNumber": 2,
            "authorCallsign": "Ghost",
            "createdAt": "2030-06-01T10:00:00Z",
            "expiresAt": "2030-06-01T10:05:00Z",
        }
    ]


async def test_marker_does_not_reach_commander_who_unlocked_the_unit(game):
    author = await game.add_player("BLUE/Beta")
    red = await game.connect_player("RED/Alpha", device=game.commander)
    await game.unlock(red, "BLUE/Beta")

    await game.place_marker(author)

    assert await list_marker_ids(game, red) == []
    assert red.socket.get_payloads("sharedMarker") == []


async def test_marker_reaches_marshal_of_another_force(game):
    author, marshal = await game.connect_players("BLUE/Alpha", "RED/Alpha")
    await game.update_player(marshal, isMarshal=True)

    marker = get_body(await game.place_marker(author))

    assert await list_marker_ids(game, marshal) == [marker["id"]]
    assert marshal.socket.get_payloads("sharedMarker") == [marker]


@pytest.mark.parametrize(
    ("kind", "seconds", "expected_ids"),
    [("enemy", 299, [MARKER_ID]), ("enemy", 300, []), ("rally", 36_000, [MARKER_ID])],
)
async def test_only_enemy_marker_expires_after_5_minutes(server, game, kind, seconds, expected_ids):
    author = await game.connect_player()
    await game.place_marker(author, id=MARKER_ID, kind=kind)

    server.clock.advance(seconds=seconds)

    assert await list_marker_ids(game, author) == expected_ids


async def test_teammate_deletes_marker(game):
    author, teammate = await game.connect_players("BLUE/Alpha", "BLUE/Beta")
    await game.place_marker(author, id=MARKER_ID)

    await game.delete_marker(teammate, MARKER_ID)

    assert await list_marker_ids(game, author) == []
    assert author.socket.get_payloads("sharedMarkerDeleted") == [{"id": MARKER_ID}]


async def test_other_force_cannot_delete_marker(game):
    author, red = await game.connect_players("BLUE/Alpha", "RED/Alpha")
    await game.place_marker(author, id=MARKER_ID)

    assert get_error(await game.delete_marker(red, MARKER_ID)) == (403, "not_in_force")


async def test_other_force_cannot_read_marker_by_reusing_its_id(game):
    await game.place_marker(await game.add_player("BLUE/Alpha"), id=MARKER_ID)

    response = await game.place_marker(await game.add_player("RED/Alpha"), id=MARKER_ID)

    assert get_error(response) == (409, "id_conflict")


async def test_delayed_retry_does_not_restore_deleted_marker(server, game):
    author = await game.connect_player()
    await game.place_marker(author, id=MARKER_ID)
    await game.delete_marker(author, MARKER_ID)
    await server.discard_events()

    get_body(await game.place_marker(author, id=MARKER_ID))

    assert await list_marker_ids(game, author) == []
    assert author.socket.events == []


async def test_note_over_40_characters_is_refused(game):
    response = await game.place_marker(await game.add_player(), note="x" * 41)

    assert get_error(response) == (422, "validation_failed")


@pytest.mark.settings(max_shared_markers_per_force=1)
class TestMarkerLimit:
    async def test_concurrent_markers_do_not_exceed_it(self, game):
        authors = [await game.add_player() for _ in range(3)]

        responses = await asyncio.gather(*map(game.place_marker, authors))

        errors = [get_error(response) for response in responses if response.is_error]
        assert errors == [(409, "marker_limit_reached")] * 2

    async def test_markers_of_another_force_do_not_count(self, game):
        await game.place_marker(await game.add_player("BLUE/Alpha"))

        assert (await game.place_marker(await game.add_player("RED/Alpha"))).status_code == 200

    async def test_deleted_marker_does_not_count(self, game):
        author = await game.add_player()
        await game.place_marker(author, id=MARKER_ID)
        await game.delete_marker(author, MARKER_ID)

        assert (await game.place_marker(author)).status_code == 200
