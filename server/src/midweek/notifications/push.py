import asyncio
import logging
from collections.abc import Iterable

from midweek.core.logging import describe_exception
from midweek.core.protocols import Push, PushSender
from midweek.notifications.models import NotificationKind
from midweek.notifications.schemas import NotificationEvent

PUSH_TIMEOUT_SECONDS = 2
PUSH_TITLES = {
    NotificationKind.MESSAGE: "New message",
    NotificationKind.COMPLETION: "Activity completed",
    NotificationKind.INVITATION: "New invitation",
}

logger = logging.getLogger(__name__)


async def dispatch_push(push_sender: PushSender, push_tokens: Iterable[str], event: NotificationEvent) -> None:
    """Push `event` to each device. A failure is logged and does not affect the other devices."""
    push = Push(
        title=PUSH_TITLES[event.kind],
        data={
            "notificationId": str(event.id),
            "kind": event.kind.value,
            "refId": str(event.ref_id),
            "linkId": str(event.link_id) if event.link_id else None,
        },
    )

    async def send_to_device(push_token: str) -> None:
        try:
            async with asyncio.timeout(PUSH_TIMEOUT_SECONDS):
                await push_sender.send_push(push_token, push)
        except Exception as error:
            logger.error("push of notification %s failed: %s", event.id, describe_exception(error))

    await asyncio.gather(*map(send_to_device, push_tokens))
