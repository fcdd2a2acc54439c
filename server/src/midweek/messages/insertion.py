"""The write of a send, as one statement that commits by itself: round trips are what limits sends per second.

Each step is a common table expression that selects from `_OPEN_LINK`, so none writes unless the sender may send.
"""

from collections.abc import Mapping
from dataclasses import dataclass
from typing import Any
from uuid import UUID

from asyncpg import UniqueViolationError
from sqlalchemy import CTE, ColumnElement, Select, Uuid, bindparam, exists, literal, null, or_, select
from sqlalchemy.dialects.postgresql import Insert, insert
from sqlmodel import SQLModel, col

from midweek.accounts.models import AuthSession, Practitioner, Role
from midweek.audit.models import AuditAction, AuditEvent
from midweek.audit.service import build_audit_event_values
from midweek.core.context import Context
from midweek.links.access import ACTIVE_LINK_BY_CHANNEL_ID
from midweek.links.models import ClientLink
from midweek.messages.autocommit import AutocommitStatement
from midweek.messages.models import Channel, Message
from midweek.messages.schemas import MessageSend
from midweek.notifications.creation import build_notification_upsert
from midweek.notifications.models import NotificationKind

AnyColumns = tuple[Any, ...]


@dataclass(frozen=True)
class Sender:
    account_id: UUID
    role: Role
    auth_session_id: UUID | None = None
    """Must still exist when the message is inserted. None if the caller has just authenticated the account."""


_AUTH_SESSION_ID = bindparam("auth_session_id", type_=Uuid)
_OPEN_LINK = (
    ACTIVE_LINK_BY_CHANNEL_ID.with_only_columns(
        col(ClientLink.id), col(ClientLink.practitioner_id), col(ClientLink.chat_channel_id)
    )
    .where(
        col(Practitioner.messaging_enabled),
        col(ClientLink.messaging_enabled),
        or_(_AUTH_SESSION_ID.is_(None), exists().where(col(AuthSession.id) == _AUTH_SESSION_ID)),
    )
    .cte("open_link")
)


def _insert_from_open_link(model: type[SQLModel], **values: ColumnElement[Any]) -> Insert:
    return insert(model).from_select(list(values), select(*values.values()).select_from(_OPEN_LINK))


def _bind_column(model: type[SQLModel], column_name: str, parameter_name: str | None = None) -> ColumnElement[Any]:
    return bindparam(parameter_name or column_name, type_=getattr(model, column_name).type)


def _build_channel_step(is_from_client: bool) -> CTE:
    """Take the next sequence, under the channel's row lock, and count the message as unread for its recipient."""
    new_row = _insert_from_open_link(
        Channel,
        id=_OPEN_LINK.c.chat_channel_id,
        last_sequence=literal(1),
        practitioner_read_sequence=literal(0),
        practitioner_unread_count=literal(1 if is_from_client else 0),
        client_read_sequence=literal(0),
        client_unread_count=literal(0 if is_from_client else 1),
        last_client_message_at=_bind_column(Message, "created_at", "now") if is_from_client else null(),
    )
    changes: dict[str, object] = {"last_sequence": Channel.last_sequence + 1}
    if is_from_client:
        changes["practitioner_unread_count"] = Channel.practitioner_unread_count + 1
        changes["last_client_message_at"] = new_row.excluded.last_client_message_at
    else:
        changes["client_unread_count"] = Channel.client_unread_count + 1
    upsert = new_row.on_conflict_do_update(index_elements=[col(Channel.id)], set_=changes)
    return upsert.returning(col(Channel.last_sequence)).cte("advanced_channel")


def _build_message_step(advanced_channel: CTE) -> CTE:
    new_row = _insert_from_open_link(
        Message,
        channel_id=_OPEN_LINK.c.chat_channel_id,
        sequence=select(advanced_channel.c.last_sequence).scalar_subquery(),
        id=_bind_column(Message, "id", "message_id"),
        sender_id=_bind_column(Message, "sender_id", "actor_id"),
        created_at=_bind_column(Message, "created_at", "now"),
        **{name: _bind_column(Message, name) for name in ("sender_role", "text", "attachment_key", "response_id")},
    )
    return new_row.returning(col(Message.id), col(Message.sequence)).cte("inserted_message")


def _build_audit_step() -> CTE:
    names = [name for name in AuditEvent.model_fields if name not in ("sequence", "link_id")]
    values = {name: _bind_column(AuditEvent, name, f"audit_{name}") for name in names}
    return _insert_from_open_link(AuditEvent, link_id=_OPEN_LINK.c.id, **values).cte("inserted_audit_event")


def _build_statement(sender_role: Role) -> Select[*AnyColumns]:
    is_from_client = sender_role is Role.CLIENT
    message = _build_message_step(_build_channel_step(is_from_client))
    result: Select[*AnyColumns] = select(_OPEN_LINK.c.practitioner_id, _OPEN_LINK.c.id.label("link_id"))
    if is_from_client:
        # Referring to the message makes PostgreSQL lock the channel before the notification, as a read receipt does.
        result = build_notification_upsert(
            result.add_columns(
                literal(NotificationKind.MESSAGE.value).label("kind"),
                _OPEN_LINK.c.id.label("source_id"),
                select(message.c.id).scalar_subquery().label("ref_id"),
            )
        )
    sequence = select(message.c.sequence).scalar_subquery().label("sequence")
    return result.add_columns(sequence).add_cte(_build_audit_step())


_STATEMENTS = {role: AutocommitStatement(_build_statement(role)) for role in Role}


async def insert_message(context: Context, sender: Sender, request: MessageSend) -> Mapping[str, Any] | None:
    """Commit the message with its counters, audit event and notification, on a connection of its own.

    `context` must not hold a transaction. The row has `sequence`, `link_id`, `practitioner_id` and, for a client's
    message, the columns of its notification. None means that nothing was written, because the sender may not send or
    has used `request.id` before.
    """
    audit_values = build_audit_event_values(
        context, actor_id=sender.account_id, action=AuditAction.CREATE, resource_type="message", resource_id=request.id
    )
    parameters = {
        "actor_id": sender.account_id,
        "auth_session_id": sender.auth_session_id,
        "resource_id": request.channel_id,
        "message_id": request.id,
        "sender_role": sender.role,
        "text": context.keyring.encrypt(request.text.encode()),
        "attachment_key": request.attachment_key,
        "response_id": request.response_id,
        "now": context.now,
        **{f"audit_{name}": value for name, value in audit_values.items()},
    }
    try:
        return await _STATEMENTS[sender.role].fetch_row(context.runtime.engine, parameters)
    except UniqueViolationError:
        return None
