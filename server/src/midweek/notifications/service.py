from uuid import UUID

from sqlalchemy import ColumnElement, String, Uuid, bindparam, not_, select, update
from sqlmodel import col

from midweek.core.context import Context
from midweek.core.errors import NotFoundError
from midweek.notifications.creation import build_notification_upsert, publish_notification
from midweek.notifications.listing import IS_VISIBLE
from midweek.notifications.models import Notification, NotificationKind

_CREATE_NOTIFICATION = build_notification_upsert(
    select(
        *(bindparam(name, type_=Uuid).label(name) for name in ("practitioner_id", "link_id", "source_id", "ref_id")),
        bindparam("kind", type_=String).label("kind"),
    )
)


async def create_notification(
    context: Context,
    *,
    practitioner_id: UUID,
    kind: NotificationKind,
    ref_id: UUID,
    link_id: UUID | None = None,
    has_help_request: bool = False,
) -> None:
    """Notify of the response or invitation `ref_id`. A message's notification is written with the message itself."""
    connection = await context.db_session.connection()
    result = await connection.execute(
        _CREATE_NOTIFICATION,
        {
            "practitioner_id": practitioner_id,
            "link_id": link_id,
            "kind": kind,
            "source_id": ref_id,
            "ref_id": ref_id,
            "now": context.now,
        },
    )
    row = dict(result.mappings().one())
    publish_notification(context, row, kind=kind, ref_id=ref_id, has_help_request=has_help_request)


async def mark_notifications_read(
    context: Context, *, practitioner_id: UUID, kind: NotificationKind, source_id: UUID
) -> None:
    """Record that the practitioner opened `source_id`: a link's messages, a response or an invitation."""
    await _mark_matching_notifications_read(
        context,
        practitioner_id,
        not_(col(Notification.read)),
        col(Notification.kind) == kind,
        col(Notification.source_id) == source_id,
    )


async def mark_all_notifications_read(context: Context, practitioner_id: UUID) -> None:
    await _mark_matching_notifications_read(context, practitioner_id, not_(col(Notification.read)))


async def mark_notification_read(context: Context, practitioner_id: UUID, notification_id: UUID) -> None:
    if not await _mark_matching_notifications_read(
        context, practitioner_id, col(Notification.id) == notification_id, IS_VISIBLE
    ):
        raise NotFoundError("notification", notification_id)


async def _mark_matching_notifications_read(
    context: Context, practitioner_id: UUID, *conditions: ColumnElement[bool]
) -> int:
    """Return the number of matching rows."""
    statement = update(Notification).where(col(Notification.practitioner_id) == practitioner_id, *conditions)
    result = await context.db_session.exec(statement.values(read=True).execution_options(synchronize_session=False))
    return result.rowcount
