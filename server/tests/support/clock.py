from datetime import UTC, datetime, timedelta


class FakeClock:
    def __init__(self):
        self._time = datetime(2030, 6, 1, 10, tzinfo=UTC)

    def __call__(self):
        return self._time

    def advance(self, **duration):
        self._time += timedelta(**duration)
