from midweek.core.protocols import Push


class NullPushSender:
    """The `PushSender` of a deployment without a push provider."""

    async def send_push(self, push_token: str, push: Push) -> None:
        """Discard `push`. The notification still reaches the in-app list and open sockets."""
