"""Sends messages. Reading them is in `history`."""

from collections.abc import Mapping
from functools import partial
from typing import Any

from sqlmodel import select

from midweek.accounts.models import Role
from midweek.audit.models import AuditAction
from midweek.core.context import Context
from midweek.core.errors import ConflictError, ValidationFailedError
from midweek.files.models import SharedFile
from midweek.links.access import AuthorizedLink, record_link_access
from midweek.messages.history import find_sent_message
from midweek.messages.insertion import Sender, insert_message
from midweek.messages.schemas import MessageDetail, MessageSend
from midweek.notifications.creation import publish_notification
from midweek.notifications.models import NotificationKind
from midweek.responses.models import Response


async def try_send_text_message(context: Context, sender: Sender, request: MessageSend) -> MessageDetail | None:
    """Send a new message without an attachment or a quote in one database round trip.

    None means that nothing was stored. `send_message` handles every other case and explains refusals.
    """
    if request.attachment_key is not None or request.response_id is not None or not request.text.strip():
        return None
    row = await insert_message(context, sender, request)
    if row is None:
        return None
    message = MessageDetail(
        id=request.id,
        channel_id=request.channel_id,
        link_id=row["link_id"],
        sequence=row["sequence"],
        sender_id=sender.account_id,
        sender_role=sender.role,
        text=request.text,
        attachment_key=None,
        attachment=None,
        is_attachment_removed=False,
        response_id=None,
        quote=None,
        read_by=[],
        created_at=context.now,
    )
    _publish_message(context, message, row)
    return message


async def send_message(context: Context, link: AuthorizedLink, request: MessageSend) -> MessageDetail:
    """Commit and publish the message. A repeated `request.id` returns the stored message and publishes nothing."""
    # First, so that a retry after a lost acknowledgement succeeds even if a new message would be refused by now.
    if stored_message := await find_sent_message(context, link, request.id):
        await record_link_access(context, link, AuditAction.LIST, "message", stored_message.id)
        return stored_message
    check_messaging_enabled(link)
    await _check_content(context, link, request)
    await context.commit()

    row = await insert_message(context, Sender(link.actor_id, link.actor_role), request)
    message = await find_sent_message(context, link, request.id)
    if message is None:
        raise ConflictError(f"message id {request.id} is used in another channel, or link {link.id} has just closed")
    if row is not None:
        _publish_message(context, message, row)
    return message


def _publish_message(context: Context, message: MessageDetail, row: Mapping[str, Any]) -> None:
    context.run_after_commit(
        partial(
            context.event_publisher.emit_to_channel,
            message.channel_id,
            "message:new",
            message.model_dump(mode="json"),
            practitioner_id=row["practitioner_id"],
        )
    )
    if message.sender_role is Role.CLIENT:
        publish_notification(context, row, kind=NotificationKind.MESSAGE, ref_id=message.id)


def check_messaging_enabled(link: AuthorizedLink) -> None:
    if not link.is_messaging_enabled:
        raise ConflictError(f"messaging is disabled for link {link.id}", code="messaging_disabled")


async def _check_content(context: Context, link: AuthorizedLink, request: MessageSend) -> None:
    if request.attachment_key is None and not request.text.strip():
        raise ValidationFailedError({"text": "must not be blank in a message without attachmentKey"})
    if request.attachment_key is not None and not await context.db_session.scalar(
        select(SharedFile.id).where(SharedFile.storage_key == request.attachment_key, SharedFile.link_id == link.id)
    ):
        reason = f"link {link.id} has no file with this storageKey"
        raise ValidationFailedError({"attachmentKey": reason}, code="attachment_not_found")
    if request.response_id is not None and not await context.db_session.scalar(
        select(Response.id).where(Response.id == request.response_id, Response.link_id == link.id)
    ):
        reason = f"link {link.id} has no response {request.response_id}"
        raise ValidationFailedError({"responseId": reason}, code="quoted_response_not_found")
