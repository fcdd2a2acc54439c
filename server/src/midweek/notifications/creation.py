"""The statement that creates a notification, which another can embed, and the events that follow its commit."""

from collections.abc import Mapping
from functools import partial
from typing import Any
from uuid import UUID

from sqlalchemy import DateTime, Select, bindparam, false, func, literal, select
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col

from midweek.accounts.models import AuthSession, Practitioner
from midweek.core.context import Context
from midweek.notifications.models import IS_UNREAD, UNREAD_SOURCE_COLUMNS, Notification, NotificationKind
from midweek.notifications.push import dispatch_push
from midweek.notifications.schemas import NotificationEvent

AnyColumns = tuple[Any, ...]


def build_notification_upsert(source: Select[*AnyColumns]) -> Select[*AnyColumns]:
    """Return a statement that notifies for the row of `source` and selects what `publish_notification` needs.

    `source` selects `practitioner_id`, `link_id`, `kind`, `source_id` and `ref_id`. The statement takes the parameter
    `now`.
    """
    now = bindparam("now", type_=DateTime(timezone=True))
    values = source.add_columns(
        func.gen_random_uuid().label("id"),
        literal(1).label("event_count"),
        false().label("read"),
        now.label("created_at"),
    )
    new_row = insert(Notification).from_select(values.selected_columns.keys(), values)
    upserted = (
        new_row.on_conflict_do_update(
            index_elements=UNREAD_SOURCE_COLUMNS,
            index_where=IS_UNREAD,
            set_={"ref_id": new_row.excluded.ref_id, "event_count": Notification.event_count + 1, "created_at": now},
        )
        .returning(col(Notification.id), col(Notification.practitioner_id), col(Notification.link_id))
        .cte("upserted_notification")
    )
    push_tokens = select(func.array_agg(AuthSession.push_token)).where(
        col(AuthSession.account_id) == Practitioner.id,
        col(AuthSession.expires_at) > now,
        col(AuthSession.push_token).is_not(None),
    )
    return select(
        upserted.c.id.label("notification_id"),
        upserted.c.practitioner_id,
        upserted.c.link_id,
        col(Practitioner.notify_on_message),
        col(Practitioner.notify_on_completion),
        col(Practitioner.notify_on_help_request),
        push_tokens.scalar_subquery().label("push_tokens"),
    ).join_from(upserted, Practitioner, col(Practitioner.id) == upserted.c.practitioner_id)


def publish_notification(
    context: Context, row: Mapping[str, Any], *, kind: NotificationKind, ref_id: UUID, has_help_request: bool = False
) -> None:
    """After the commit, emit `notification:new`, and push if the practitioner's toggle is on."""
    event = NotificationEvent(id=row["notification_id"], kind=kind, ref_id=ref_id, link_id=row["link_id"])
    payload = event.model_dump(mode="json")
    context.run_after_commit(
        partial(context.event_publisher.emit_to_account, row["practitioner_id"], "notification:new", payload)
    )
    if row["push_tokens"] and _is_push_enabled(row, kind, has_help_request):
        context.run_after_commit(partial(dispatch_push, context.services.push_sender, row["push_tokens"], event))


def _is_push_enabled(row: Mapping[str, Any], kind: NotificationKind, has_help_request: bool) -> bool:
    match kind:
        case NotificationKind.MESSAGE:
            return bool(row["notify_on_message"])
        case NotificationKind.COMPLETION:
            return bool(row["notify_on_completion"] or (has_help_request and row["notify_on_help_request"]))
        case NotificationKind.INVITATION:
            return True
