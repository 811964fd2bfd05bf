import pytest

from app.realtime.flood_detector import FloodDetector


@pytest.mark.parametrize(
    ("message_counts", "expected_flood"),
    [
        pytest.param([21] * 5, True, id="over the rate for 5 s"),
        pytest.param([21] * 4, False, id="over the rate for 4 s"),
        pytest.param([20] * 60, False, id="at the rate"),
        pytest.param([500], False, id="one burst"),
        pytest.param([21, 21, 21, 1, 21, 21, 21], False, id="interrupted by a slow second"),
        pytest.param([21, 21, 21, 0, 21, 21, 21], False, id="interrupted by an idle second"),
    ],
)
def test_flood_needs_consecutive_seconds_over_the_rate(message_counts, expected_flood):
    detector = FloodDetector(max_messages_per_second=20, max_duration_seconds=5)

    results = [
        detector.record_message(second)
        for second, count in enumerate(message_counts)
        for _ in range(count)
    ]

    assert any(results) == expected_flood


@pytest.mark.settings(max_socket_flood_seconds=1)
async def test_flooding_socket_is_closed(device):
    socket = await device.open_socket()

    for _ in range(21):
        await socket.emit("pos", {})

    await socket.wait_for_event("disconnect")
