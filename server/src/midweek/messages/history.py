"""Reads messages. Sequences have no gaps, so a page is a range whose cost does not depend on the history."""

from typing import Any
from uuid import UUID

from sqlalchemy import Row, Select, bindparam, func, select
from sqlmodel import col

from midweek.accounts.models import Role
from midweek.assignments.models import Assignment
from midweek.audit.models import AuditAction
from midweek.core.context import Context
from midweek.core.errors import ValidationFailedError
from midweek.core.schemas import Page
from midweek.files.models import SharedFile
from midweek.files.schemas import FileSummary
from midweek.links.access import AuthorizedLink, record_link_access
from midweek.messages.models import Channel, Message
from midweek.messages.schemas import MessageDetail, Quote
from midweek.responses.models import Response
from midweek.templates.models import TemplateVersion

AnyColumns = tuple[Any, ...]

_MESSAGES = (
    select(
        *Message.__table__.columns,  # type: ignore[attr-defined]
        col(Channel.practitioner_read_sequence),
        col(Channel.client_read_sequence),
        col(SharedFile.id).label("file_id"),
        col(SharedFile.name).label("file_name"),
        col(SharedFile.mime_type),
        col(SharedFile.size_bytes),
        col(TemplateVersion.title),
        col(Response.entry_date),
        func.coalesce(col(Response.need_help), col(Response.excerpt)).label("excerpt"),
    )
    .join_from(Message, Channel)
    .outerjoin(SharedFile, col(SharedFile.storage_key) == Message.attachment_key)
    .outerjoin_from(Message, Response)
    .outerjoin_from(Response, Assignment)
    .outerjoin_from(Assignment, TemplateVersion)
    .where(col(Message.channel_id) == bindparam("channel_id"))
)
_MESSAGES_IN_RANGE = _MESSAGES.where(
    col(Message.sequence).between(bindparam("first_sequence"), bindparam("last_sequence"))
).order_by(col(Message.sequence))
_SENT_MESSAGE = _MESSAGES.where(
    col(Message.sender_id) == bindparam("sender_id"), col(Message.id) == bindparam("message_id")
)
_LAST_SEQUENCE = select(col(Channel.last_sequence)).where(col(Channel.id) == bindparam("channel_id"))


async def list_messages(
    context: Context, link: AuthorizedLink, *, before: int | None, after: int | None, limit: int
) -> Page[MessageDetail]:
    """Return up to `limit` messages in ascending order: the first after `after`, or else the last before `before`.

    `next_cursor` is the `after` or `before` that continues in the same direction.
    """
    if before is not None and after is not None:
        raise ValidationFailedError({"before": f"cannot be combined with after (got {before} and {after})"})
    channel_last_sequence = await get_last_sequence(context, link)
    if after is not None:
        first_sequence, last_sequence = after + 1, min(after + limit, channel_last_sequence)
        next_cursor = str(last_sequence) if last_sequence < channel_last_sequence else None
    else:
        last_sequence = channel_last_sequence if before is None else min(before - 1, channel_last_sequence)
        first_sequence = last_sequence - limit + 1
        next_cursor = str(first_sequence) if first_sequence > 1 else None
    await record_link_access(context, link, AuditAction.LIST, "message")
    return Page(items=await load_messages(context, link, first_sequence, last_sequence), next_cursor=next_cursor)


async def get_last_sequence(context: Context, link: AuthorizedLink) -> int:
    """Return 0 for a channel without messages."""
    return await context.db_session.scalar(_LAST_SEQUENCE, {"channel_id": link.record.chat_channel_id}) or 0


async def load_messages(
    context: Context, link: AuthorizedLink, first_sequence: int, last_sequence: int
) -> list[MessageDetail]:
    """Both bounds are inclusive."""
    return await _query_messages(
        context, link, _MESSAGES_IN_RANGE, first_sequence=first_sequence, last_sequence=last_sequence
    )


async def find_sent_message(context: Context, link: AuthorizedLink, message_id: UUID) -> MessageDetail | None:
    """Return the message that the link's actor sent to its channel as `message_id`."""
    messages = await _query_messages(context, link, _SENT_MESSAGE, sender_id=link.actor_id, message_id=message_id)
    return messages[0] if messages else None


async def _query_messages(
    context: Context, link: AuthorizedLink, statement: Select[*AnyColumns], **parameters: object
) -> list[MessageDetail]:
    connection = await context.db_session.connection()
    result = await connection.execute(statement, {"channel_id": link.record.chat_channel_id, **parameters})
    return [_build_message(link, row) for row in result]


def _build_message(link: AuthorizedLink, row: Row[*AnyColumns]) -> MessageDetail:
    if row.sender_role is Role.CLIENT:
        recipient_id, read_sequence = link.record.practitioner_id, row.practitioner_read_sequence
    else:
        recipient_id, read_sequence = link.record.client_id, row.client_read_sequence
    attachment = quote = None
    if row.file_id:
        attachment = FileSummary(id=row.file_id, name=row.file_name, mime_type=row.mime_type, size_bytes=row.size_bytes)
    if row.response_id:
        quote = Quote.model_validate(row)
    return MessageDetail(
        id=row.id,
        channel_id=row.channel_id,
        link_id=link.id,
        sequence=row.sequence,
        sender_id=row.sender_id,
        sender_role=row.sender_role,
        text=row.text,
        attachment_key=row.attachment_key,
        attachment=attachment,
        is_attachment_removed=row.attachment_key is not None and attachment is None,
        response_id=row.response_id,
        quote=quote,
        read_by=[recipient_id] if row.sequence <= read_sequence else [],
        created_at=row.created_at,
    )
