from sqlalchemy import func
from sqlmodel import col, select

from midweek.accounts.models import Role
from midweek.audit.models import AuditAction
from midweek.core.context import Context
from midweek.core.errors import ApiError, ConflictError, ValidationFailedError
from midweek.files.models import SharedFile
from midweek.links.access import AuthorizedLink, record_link_access
from midweek.messages.history import find_sent_message, load_messages
from midweek.messages.insertion import insert_message
from midweek.messages.models import Channel, Message
from midweek.messages.schemas import MessageDetail, MessageSend, ReadReceiptEvent
from midweek.notifications.channel_events import emit_channel_event
from midweek.notifications.models import NotificationKind
from midweek.notifications.service import create_notification, mark_notifications_read
from midweek.responses.models import Response


async def send_message(context: Context, link: AuthorizedLink, request: MessageSend) -> MessageDetail:
    """Store and announce the message. A repeated `request.id` returns the stored message and has no other effect."""
    try:
        return await _send_new_message(context, link, request)
    except ApiError:
        # A retry after a lost acknowledgement succeeds even if the same message would be refused by now.
        stored_message = await find_sent_message(context, link, request.id)
        if stored_message is None:
            raise
        await context.db_session.rollback()
        return stored_message


async def _send_new_message(context: Context, link: AuthorizedLink, request: MessageSend) -> MessageDetail:
    check_messaging_enabled(link)
    await _check_content(context, link, request)
    sequence = await insert_message(context, link, request)
    if sequence is None:
        raise ConflictError(f"message id {request.id} is already in use by its sender")

    message = await _build_new_message(context, link, request, sequence)
    emit_channel_event(context, link, "message:new", message)
    if link.actor_role is Role.CLIENT:
        await create_notification(
            context,
            practitioner_id=link.record.practitioner_id,
            kind=NotificationKind.MESSAGE,
            ref_id=message.id,
            link_id=link.id,
        )
    return message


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


async def _build_new_message(
    context: Context, link: AuthorizedLink, request: MessageSend, sequence: int
) -> MessageDetail:
    """Query only for the details of an attachment or a quote, which most messages do not have."""
    if request.attachment_key or request.response_id:
        [message] = await load_messages(context, link, sequence, sequence)
        return message
    return MessageDetail(
        id=request.id,
        channel_id=link.record.chat_channel_id,
        link_id=link.id,
        sequence=sequence,
        sender_id=link.actor_id,
        sender_role=link.actor_role,
        text=request.text,
        attachment_key=None,
        attachment=None,
        is_attachment_removed=False,
        response_id=None,
        quote=None,
        read_by=[],
        created_at=context.now,
    )


async def mark_messages_read(context: Context, link: AuthorizedLink, sequence: int) -> None:
    """Record that the link's actor has read up to `sequence`, or up to the last message if that is lower."""
    channel = await context.db_session.get(Channel, link.record.chat_channel_id, with_for_update=True)
    if channel is None:
        return
    read_sequence = min(sequence, channel.last_sequence)
    if read_sequence <= channel.get_read_sequence(link.actor_role):
        return

    unread_count = (
        await context.db_session.exec(
            select(func.count()).where(
                col(Message.channel_id) == channel.id,
                col(Message.sequence) > read_sequence,
                col(Message.sender_id) != link.actor_id,
            )
        )
    ).one()
    channel.set_read_state(link.actor_role, read_sequence=read_sequence, unread_count=unread_count)
    if link.actor_role is Role.PRACTITIONER and unread_count == 0:
        await mark_notifications_read(
            context, practitioner_id=link.actor_id, kind=NotificationKind.MESSAGE, source_id=link.id
        )
    await record_link_access(context, link, AuditAction.UPDATE, "channel", channel.id)
    receipt = ReadReceiptEvent(
        channel_id=channel.id,
        link_id=link.id,
        sequence=read_sequence,
        reader_id=link.actor_id,
        unread_message_count=unread_count,
    )
    emit_channel_event(context, link, "message:read", receipt)
