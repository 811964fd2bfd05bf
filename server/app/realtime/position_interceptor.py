"""ASGI middleware that passes `pos` events straight to their handler.

python-socketio starts a task and a timer for each message that it reads, which costs more than
handling a position. Events keep their order, because it reads only after a handler has returned.
"""

import logging
from collections.abc import Awaitable, Callable
from typing import Any

from pydantic_core import from_json
from starlette.types import ASGIApp, Message, Receive, Scope, Send

logger = logging.getLogger(__name__)

_EVENT_HEADER = "42"  # An Engine.IO message that holds a Socket.IO event.
_POSITION_PREFIX = f'{_EVENT_HEADER}["pos",'
_HANDLER_KEY = "squadgrid.position_handler"


def set_position_handler(environ: dict[str, Any], handler: Callable[..., Awaitable[None]]) -> None:
    """Call `handler` with the arguments of each `pos` from the socket that `environ` describes."""
    environ["asgi.scope"][_HANDLER_KEY] = handler


class PositionInterceptor:
    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        async def receive_other_message() -> Message:
            while True:
                message = await receive()
                arguments = _parse_position_arguments(message.get("text") or "")
                if arguments is None or _HANDLER_KEY not in scope:
                    return message
                try:
                    await scope[_HANDLER_KEY](*arguments)
                except Exception:  # The reader would close the socket and report nothing.
                    logger.exception("The handler of pos failed")

        is_socket = scope["type"] == "websocket"
        await self.app(scope, receive_other_message if is_socket else receive, send)


def _parse_position_arguments(text: str) -> list[object] | None:
    """Return the arguments of the `pos` event in `text`, or None for any other message."""
    if not text.startswith(_POSITION_PREFIX):
        return None
    try:
        return list(from_json(text.removeprefix(_EVENT_HEADER))[1:])
    except ValueError:
        return None
