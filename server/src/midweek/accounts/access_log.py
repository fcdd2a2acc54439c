"""The part of the audit log that a practitioner reads: sign-ins, security changes, refusals and opened records."""

from uuid import UUID

from sqlalchemy import ColumnElement, exists, func, or_
from sqlalchemy.orm import aliased
from sqlmodel import col, select

from midweek.accounts.schemas import AccessLogItem
from midweek.audit.models import IS_IN_ACCESS_LOG, AuditAction, AuditEvent
from midweek.audit.service import record_audit_event
from midweek.core.context import Context
from midweek.core.pagination import PageRequest, apply_keyset, build_page
from midweek.core.schemas import Page
from midweek.links.models import ClientLink, LinkStatus

# The app repeats these whenever it refreshes a screen.
REPEATED_ACTIONS = (AuditAction.READ, AuditAction.DOWNLOAD, AuditAction.ACCESS)


async def list_access_log(context: Context, practitioner_id: UUID, page_request: PageRequest) -> Page[AccessLogItem]:
    statement = (
        select(AuditEvent, ClientLink.display_name)
        .outerjoin(
            ClientLink,
            (col(ClientLink.id) == AuditEvent.link_id)
            & (col(ClientLink.practitioner_id) == practitioner_id)
            & (col(ClientLink.status) == LinkStatus.ACTIVE),
        )
        .where(
            AuditEvent.actor_id == practitioner_id,
            IS_IN_ACCESS_LOG,
            or_(col(AuditEvent.action).not_in(REPEATED_ACTIONS), _is_first_of_its_hour()),
        )
    )
    result = await context.db_session.exec(
        apply_keyset(statement, page_request, col(AuditEvent.created_at), col(AuditEvent.sequence))
    )
    await record_audit_event(context, actor_id=practitioner_id, action=AuditAction.LIST, resource_type="audit_event")
    return build_page(
        result.all(),
        page_request,
        get_sort_key=lambda row: (row[0].created_at, row[0].sequence),
        to_item=lambda row: AccessLogItem(**row[0].model_dump(), client_name=row[1]),
    )


def _is_first_of_its_hour() -> ColumnElement[bool]:
    """True unless the same kind of access, to the same client and from the same IP address, came earlier that hour."""
    earlier = aliased(AuditEvent)
    return ~exists().where(
        IS_IN_ACCESS_LOG,
        col(earlier.actor_id) == AuditEvent.actor_id,
        col(earlier.created_at).between(func.date_trunc("hour", AuditEvent.created_at), AuditEvent.created_at),
        col(earlier.sequence) < AuditEvent.sequence,
        col(earlier.action) == AuditEvent.action,
        col(earlier.resource_type) == AuditEvent.resource_type,
        # Equivalent to IS NOT DISTINCT FROM on link_id, which cannot use an index.
        func.coalesce(earlier.link_id, earlier.actor_id) == func.coalesce(AuditEvent.link_id, AuditEvent.actor_id),
        col(earlier.ip_address).is_not_distinct_from(AuditEvent.ip_address),
    )
