from unittest.mock import AsyncMock

import pytest

from app.realtime.position_interceptor import PositionInterceptor, set_position_handler

POSITION_TEXT = '42["pos",{"lat":1}]'
PONG_TEXT = "3"


async def read_first_forwarded_text(texts, position_handler=None):
    """Send `texts` through the interceptor, and return the first that reaches the application."""
    application = AsyncMock()
    scope = {"type": "websocket"}
    if position_handler:
        set_position_handler({"asgi.scope": scope}, position_handler)
    messages = [{"type": "websocket.receive", "text": text} for text in texts]

    await PositionInterceptor(application)(scope, AsyncMock(side_effect=messages), AsyncMock())

    _scope, receive, _send = application.await_args.args
    return (await receive())["text"]


async def test_position_goes_to_handler_instead_of_application():
    handler = AsyncMock()

    forwarded_text = await read_first_forwarded_text([POSITION_TEXT, PONG_TEXT], handler)

    handler.assert_awaited_once_with({"lat": 1})
    assert forwarded_text == PONG_TEXT


async def test_position_is_forwarded_before_authentication():
    assert await read_first_forwarded_text([POSITION_TEXT]) == POSITION_TEXT


@pytest.mark.parametrize("text", ['42["leave",{}]', '421["pos",{}]', '42["pos",{', None])
async def test_other_message_is_forwarded(text):
    assert await read_first_forwarded_text([text], AsyncMock()) == text
