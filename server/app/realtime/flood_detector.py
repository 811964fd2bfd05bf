"""Detects a socket that exceeds a message rate for several consecutive seconds."""

from dataclasses import dataclass


@dataclass(slots=True)
class FloodDetector:
    """Unlike a windowed rate limit, it tolerates the burst that follows a stalled connection."""

    max_messages_per_second: int
    max_duration_seconds: int
    _second: int = 0
    _message_count: int = 0
    _excessive_second_count: int = 0

    def record_message(self, timestamp: float) -> bool:
        """Count a message, and return whether the socket is now flooding."""
        second = int(timestamp)
        if second != self._second:
            if second != self._second + 1 or self._message_count <= self.max_messages_per_second:
                self._excessive_second_count = 0
            self._second, self._message_count = second, 0
        self._message_count += 1
        if self._message_count == self.max_messages_per_second + 1:
            self._excessive_second_count += 1
        return self._excessive_second_count >= self.max_duration_seconds
