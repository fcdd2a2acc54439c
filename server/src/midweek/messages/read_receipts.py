from sqlalchemy import func
from sqlmodel import col, select

from midweek.accounts.models import Role
from midweek.audit.models import AuditAction
from midweek.core.context import Context
from midweek.links.access import AuthorizedLink, record_link_access
from midweek.messages.models import Channel, Message
from midweek.messages.schemas import ReadReceiptEvent
from midweek.notifications.channel_events import emit_channel_event
from midweek.notifications.models import NotificationKind
from midweek.notifications.service import mark_notifications_read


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
