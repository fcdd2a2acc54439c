"""The in-app notification list."""

from uuid import UUID

from sqlalchemy import exists, func, not_
from sqlmodel import col, select

from midweek.accounts.models import Account, Client
from midweek.audit.models import AuditAction
from midweek.audit.service import record_audit_event
from midweek.core.context import Context
from midweek.core.pagination import PageRequest, apply_keyset, build_page
from midweek.invitations.models import Invitation
from midweek.links.archived_invitations import is_archived_invitation
from midweek.links.models import ClientLink, LinkStatus
from midweek.notifications.models import Notification, NotificationKind
from midweek.notifications.schemas import NotificationDetail, NotificationPage

_HAS_ARCHIVED_LINK = exists().where(
    col(ClientLink.id) == Notification.link_id, col(ClientLink.status) == LinkStatus.ARCHIVED
)
_HAS_ARCHIVED_INVITATION = (col(Notification.kind) == NotificationKind.INVITATION) & exists().where(
    col(Invitation.id) == Notification.ref_id, is_archived_invitation(col(Notification.practitioner_id))
)
IS_VISIBLE = ~_HAS_ARCHIVED_LINK & ~_HAS_ARCHIVED_INVITATION

_LINKED_CLIENT_NAME = select(ClientLink.display_name).where(ClientLink.id == Notification.link_id).scalar_subquery()
_INVITING_CLIENT_NAME = (
    select(func.coalesce(func.nullif(Client.display_name, ""), Account.email))
    .select_from(Invitation)
    .join(Client, col(Client.id) == Invitation.client_id)
    .join(Account, col(Account.id) == Client.id)
    .where(Invitation.id == Notification.ref_id)
    .scalar_subquery()
)
_VISIBLE_NOTIFICATIONS = select(Notification, func.coalesce(_LINKED_CLIENT_NAME, _INVITING_CLIENT_NAME, "")).where(
    IS_VISIBLE
)
_UNREAD_COUNT = select(func.count()).select_from(Notification).where(not_(col(Notification.read)), IS_VISIBLE)


async def list_notifications(context: Context, practitioner_id: UUID, page_request: PageRequest) -> NotificationPage:
    """Return the newest notifications first, without those of archived links."""
    is_own = col(Notification.practitioner_id) == practitioner_id
    result = await context.db_session.exec(
        apply_keyset(
            _VISIBLE_NOTIFICATIONS.where(is_own), page_request, col(Notification.created_at), col(Notification.id)
        )
    )
    page = build_page(
        result.all(),
        page_request,
        get_sort_key=lambda row: (row[0].created_at, row[0].id),
        to_item=lambda row: NotificationDetail(**row[0].model_dump(), display_name=row[1]),
    )
    unread_count = (await context.db_session.exec(_UNREAD_COUNT.where(is_own))).one()
    await record_audit_event(context, actor_id=practitioner_id, action=AuditAction.LIST, resource_type="notification")
    return NotificationPage(items=page.items, next_cursor=page.next_cursor, unread_count=unread_count)
