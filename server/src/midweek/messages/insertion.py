"""The write of a send. It is one prebuilt statement, because round trips bound the number of sends per second."""

from sqlalchemy import bindparam, func, select
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col

from midweek.accounts.models import Role
from midweek.audit.models import AuditAction, AuditEvent
from midweek.audit.service import build_audit_event_values
from midweek.core.context import Context
from midweek.links.access import AuthorizedLink
from midweek.messages.models import Channel, Message
from midweek.messages.schemas import MessageSend

_AUDIT_COLUMN_NAMES = AuditEvent.model_fields.keys() - {"sequence"}

_NEW_CHANNEL = insert(Channel).values(
    id=bindparam("channel_id"),
    last_sequence=1,
    practitioner_read_sequence=0,
    practitioner_unread_count=bindparam("practitioner_unread_increment"),
    client_read_sequence=0,
    client_unread_count=bindparam("client_unread_increment"),
    last_client_message_at=bindparam("client_message_at"),
)
_ADVANCED_CHANNEL = (
    _NEW_CHANNEL.on_conflict_do_update(
        index_elements=[col(Channel.id)],
        set_={
            "last_sequence": Channel.last_sequence + 1,
            "practitioner_unread_count": (
                Channel.practitioner_unread_count + _NEW_CHANNEL.excluded.practitioner_unread_count
            ),
            "client_unread_count": Channel.client_unread_count + _NEW_CHANNEL.excluded.client_unread_count,
            "last_client_message_at": func.greatest(
                Channel.last_client_message_at, _NEW_CHANNEL.excluded.last_client_message_at
            ),
        },
    )
    .returning(col(Channel.last_sequence))
    .cte("advanced_channel")
)
_INSERTED_MESSAGE = (
    insert(Message)
    .values(
        channel_id=bindparam("channel_id"),
        sequence=select(_ADVANCED_CHANNEL.c.last_sequence).scalar_subquery(),
        id=bindparam("message_id"),
        sender_id=bindparam("sender_id"),
        sender_role=bindparam("sender_role"),
        text=bindparam("text"),
        attachment_key=bindparam("attachment_key"),
        response_id=bindparam("response_id"),
        created_at=bindparam("now"),
    )
    .on_conflict_do_nothing(constraint="uq_message_sender_id")
    .returning(col(Message.sequence))
    .cte("inserted_message")
)
_INSERTED_AUDIT_EVENT = (
    insert(AuditEvent)
    .values({name: bindparam(f"audit_{name}") for name in _AUDIT_COLUMN_NAMES})
    .cte("inserted_audit_event")
)
_INSERT_MESSAGE = select(_INSERTED_MESSAGE.c.sequence).add_cte(_INSERTED_AUDIT_EVENT)


async def insert_message(context: Context, link: AuthorizedLink, request: MessageSend) -> int | None:
    """Advance the channel's counters, insert the message and its audit event, and return the message's sequence.

    None means that the sender has used `request.id` before. The caller must then roll back, to release the sequence.
    """
    is_from_client = link.actor_role is Role.CLIENT
    audit_values = build_audit_event_values(
        context,
        actor_id=link.actor_id,
        action=AuditAction.CREATE,
        resource_type="message",
        resource_id=request.id,
        link_id=link.id,
    )
    connection = await context.db_session.connection()
    sequence: int | None = await connection.scalar(
        _INSERT_MESSAGE,
        {
            "channel_id": link.record.chat_channel_id,
            "practitioner_unread_increment": 1 if is_from_client else 0,
            "client_unread_increment": 0 if is_from_client else 1,
            "client_message_at": context.now if is_from_client else None,
            "message_id": request.id,
            "sender_id": link.actor_id,
            "sender_role": link.actor_role,
            "text": request.text,
            "attachment_key": request.attachment_key,
            "response_id": request.response_id,
            "now": context.now,
            **{f"audit_{name}": value for name, value in audit_values.items()},
        },
    )
    return sequence
