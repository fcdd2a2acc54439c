import logging

import socketio

from midweek.core.body_limits import MAX_BODY_BYTES
from midweek.core.settings import Settings
from midweek.realtime.client_manager import create_client_manager


def create_socket_server(settings: Settings) -> socketio.AsyncServer:
    return socketio.AsyncServer(
        async_mode="asgi",
        client_manager=create_client_manager(settings.redis_url),
        transports=["websocket"],
        # Concurrent handlers would reorder the events of one socket.
        async_handlers=False,
        # React Native sends the server's own address as `Origin`. Authentication never relies on cookies.
        cors_allowed_origins="*",
        max_http_buffer_size=MAX_BODY_BYTES,
        # Without a logger of ours the libraries attach their own handler, which prints exception messages.
        logger=logging.getLogger("socketio"),
        engineio_logger=logging.getLogger("engineio"),
    )
