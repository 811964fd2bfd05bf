import asyncio

from app.tasks.scheduler import PeriodicTask, run_tasks


async def test_failed_pass_is_logged_and_task_continues(caplog):
    pass_count = 0
    second_pass_started = asyncio.Event()

    async def fail_first_pass():
        nonlocal pass_count
        pass_count += 1
        if pass_count == 1:
            raise RuntimeError("first pass failed")
        second_pass_started.set()

    async with run_tasks([PeriodicTask("example", 0.001, fail_first_pass)]):
        await asyncio.wait_for(second_pass_started.wait(), timeout=10)

    assert caplog.messages == ["Task example failed"]
