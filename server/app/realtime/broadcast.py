"""Encodes and delivers Socket.IO events with less work than python-socketio's defaults."""

from typing import Any

import engineio.packet
from pydantic_core import to_json
from socketio import AsyncManager
from socketio.packet import EVENT, Packet


class _JsonCodec:
    loads = staticmethod(Packet.json.loads)

    @staticmethod
    def dumps(value: object, **_options: object) -> str:
        return to_json(value).decode()


class JsonPacket(Packet):
    """Uses Pydantic's JSON encoder, and does not search each payload for binary values."""

    json: Any = _JsonCodec
    uses_binary_events = False


class BroadcastManager(AsyncManager):
    """Queues an event for each recipient in turn, where the base class starts a task for each.

    Queueing never blocks, so a client that stops reading delays nobody. An event has at most one
    argument and no acknowledgement.
    """

    async def emit(
        self, event: str, data: Any, namespace: str, room: Any = None, *_: Any, **__: Any
    ) -> None:
        text = JsonPacket(EVENT, [event, *_list_arguments(data)], namespace).encode()
        message = engineio.packet.Packet(engineio.packet.MESSAGE, text)
        for _sid, engine_sid in self.get_participants(namespace, room):
            await self.server.eio.send_packet(engine_sid, message)


def _list_arguments(data: Any) -> list[Any]:
    """Follow python-socketio's convention: None is no argument, and a tuple is expanded."""
    if data is None:
        return []
    return list(data) if isinstance(data, tuple) else [data]
