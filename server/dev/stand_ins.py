from collections import deque
from dataclasses import asdict

from fastapi import WebSocket

from midweek.core.protocols import Mail, Push

MAX_STORED_MAIL_COUNT = 500


class InboxMailer:
    """Keeps the latest mails in memory, newest first."""

    def __init__(self) -> None:
        self.mails: deque[Mail] = deque(maxlen=MAX_STORED_MAIL_COUNT)

    async def send_mail(self, mail: Mail) -> None:
        self.mails.appendleft(mail)


class WebSocketPushSender:
    """Delivers a push to the previews that are subscribed to its token."""

    def __init__(self) -> None:
        self._tokens_by_web_socket: dict[WebSocket, str] = {}

    async def send_push(self, push_token: str, push: Push) -> None:
        for web_socket, subscribed_token in list(self._tokens_by_web_socket.items()):
            if subscribed_token == push_token:
                await web_socket.send_json(asdict(push))

    async def serve_subscription(self, push_token: str, web_socket: WebSocket) -> None:
        """Return when the preview, which sends nothing, disconnects."""
        await web_socket.accept()
        self._tokens_by_web_socket[web_socket] = push_token
        try:
            await web_socket.receive()
        finally:
            del self._tokens_by_web_socket[web_socket]
