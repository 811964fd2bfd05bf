"""Values that break careless parsers, and a way to run Hypothesis inside an async test."""

import math

from anyio import from_thread, to_thread
from hypothesis import HealthCheck, given, seed, settings

EDGE_CASE_VALUES = [
    None,
    True,
    math.nan,
    math.inf,
    -1,
    1e308,
    2**63,
    10**400,
    "",
    "a\x00b",
    "\ud800",
    "x" * 1000,
    "9999-12-31",
    "0001-01-01T00:00:00+14:00",
    [],
    {"\ud800\x00": math.nan},
]


async def check_examples(strategy, check_example, example_count):
    """Await `check_example` on seeded examples. Hypothesis is synchronous, so it gets a thread."""

    @seed(1)
    @settings(
        max_examples=example_count,
        database=None,
        deadline=None,
        suppress_health_check=list(HealthCheck),
    )
    @given(strategy)
    def run_example(example):
        from_thread.run(check_example, example)

    await to_thread.run_sync(run_example)
