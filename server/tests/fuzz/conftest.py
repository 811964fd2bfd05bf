import logging

import pytest


@pytest.fixture(autouse=True)
async def fail_on_background_error(server, caplog):
    """Run the background passes on whatever a test stored, and fail on any logged error."""
    yield
    await server.flush_events()
    await server.run_cleanup_after(hours=2)
    records = caplog.get_records("call") + caplog.get_records("teardown")
    assert [record.getMessage() for record in records if record.levelno >= logging.ERROR] == []
