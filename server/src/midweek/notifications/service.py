from functools import partial
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import ColumnElement, Row, bindparam, func, not_, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col

from midweek.accounts.models import AuthSession, Practitioner
from midweek.core.context import Context
from midweek.core.errors import NotFoundError
from midweek.notifications.listing import IS_VISIBLE
from midweek.notifications.models import IS_UNREAD, UNREAD_SOURCE_COLUMNS, Notification, NotificationKind
from midweek.notifications.push import dispatch_push
from midweek.notifications.schemas import NotificationEvent

_UPSERTED_NOTIFICATION = (
    insert(Notification)
    .values(
        id=bindparam("id"),
        practitioner_id=bindparam("practitioner_id"),
        link_id=bindparam("link_id"),
        kind=bindparam("kind"),
        source_id=bindparam("source_id"),
        ref_id=bindparam("ref_id"),
        event_count=1,
        read=False,
        created_at=bindparam("now"),
    )
    .on_conflict_do_update(
        index_elements=UNREAD_SOURCE_COLUMNS,
        index_where=IS_UNREAD,
        set_={
            "ref_id": bindparam("ref_id"),
            "event_count": Notification.event_count + 1,
            "created_at": bindparam("now"),
        },
    )
    .returning(col(Notification.id), col(Notification.practitioner_id))
    .cte("upserted_notification")
)
_PUSH_TOKENS = (
    select(func.array_agg(AuthSession.push_token))
    .where(
        col(AuthSession.account_id) == Practitioner.id,
        col(AuthSession.expires_at) > bindparam("now"),
        col(AuthSession.push_token).is_not(None),
    )
    .scalar_subquery()
)
# One prebuilt statement writes the row and reads what its push needs, since it runs for every message from a client.
_CREATE_NOTIFICATION = select(
    _UPSERTED_NOTIFICATION.c.id,
    col(Practitioner.notify_on_message),
    col(Practitioner.notify_on_completion),
    col(Practitioner.notify_on_help_request),
    _PUSH_TOKENS.label("push_tokens"),
).join_from(_UPSERTED_NOTIFICATION, Practitioner, col(Practitioner.id) == _UPSERTED_NOTIFICATION.c.practitioner_id)


async def create_notification(
    context: Context,
    *,
    practitioner_id: UUID,
    kind: NotificationKind,
    ref_id: UUID,
    link_id: UUID | None = None,
    has_help_request: bool = False,
) -> None:
    """Add to the in-app list. After the commit, emit `notification:new` and push if the practitioner's toggle is on."""
    connection = await context.db_session.connection()
    result = await connection.execute(
        _CREATE_NOTIFICATION,
        {
            "id": uuid4(),
            "practitioner_id": practitioner_id,
            "link_id": link_id,
            "kind": kind,
            "source_id": link_id if kind is NotificationKind.MESSAGE else ref_id,
            "ref_id": ref_id,
            "now": context.now,
        },
    )
    row = result.one()
    event = NotificationEvent(id=row.id, kind=kind, ref_id=ref_id, link_id=link_id)
    payload = event.model_dump(mode="json")
    context.run_after_commit(
        partial(context.event_publisher.emit_to_account, practitioner_id, "notification:new", payload)
    )
    if row.push_tokens and _is_push_enabled(row, kind, has_help_request):
        context.run_after_commit(partial(dispatch_push, context.services.push_sender, row.push_tokens, event))


def _is_push_enabled(toggles: Row[*tuple[Any, ...]], kind: NotificationKind, has_help_request: bool) -> bool:
    match kind:
        case NotificationKind.MESSAGE:
            return bool(toggles.notify_on_message)
        case NotificationKind.COMPLETION:
            return bool(toggles.notify_on_completion or (has_help_request and toggles.notify_on_help_request))
        case NotificationKind.INVITATION:
            return True


async def mark_notifications_read(
    context: Context, *, practitioner_id: UUID, kind: NotificationKind, source_id: UUID
) -> None:
    """Record that the practitioner opened `source_id`: a link's messages, a response or an invitation."""
    await _mark_read_where(
        context,
        practitioner_id,
        not_(col(Notification.read)),
        col(Notification.kind) == kind,
        col(Notification.source_id) == source_id,
    )


async def mark_all_notifications_read(context: Context, practitioner_id: UUID) -> None:
    await _mark_read_where(context, practitioner_id, not_(col(Notification.read)))


async def mark_notification_read(context: Context, practitioner_id: UUID, notification_id: UUID) -> None:
    if not await _mark_read_where(context, practitioner_id, col(Notification.id) == notification_id, IS_VISIBLE):
        raise NotFoundError("notification", notification_id)


async def _mark_read_where(context: Context, practitioner_id: UUID, *conditions: ColumnElement[bool]) -> int:
    """Return the number of matching rows."""
    statement = update(Notification).where(col(Notification.practitioner_id) == practitioner_id, *conditions)
    result = await context.db_session.exec(statement.values(read=True).execution_options(synchronize_session=False))
    return result.rowcount
