from uuid import UUID, uuid4

from sqlalchemy import insert

from midweek.audit.models import AuditAction, AuditEvent, AuditOutcome
from midweek.core.context import Context
from midweek.core.errors import ApiError, ForbiddenError, NotFoundError

_INSERT_AUDIT_EVENT = insert(AuditEvent).inline()


def build_audit_event_values(
    context: Context,
    *,
    actor_id: UUID | None,
    action: AuditAction,
    resource_type: str,
    resource_id: UUID | None = None,
    link_id: UUID | None = None,
    outcome: AuditOutcome = AuditOutcome.SUCCESS,
) -> dict[str, object]:
    """Return the column values, for a caller that inserts the event as part of a larger statement."""
    return {
        "id": uuid4(),
        "actor_id": actor_id,
        "action": action,
        "outcome": outcome,
        "resource_type": resource_type,
        "resource_id": resource_id,
        "link_id": link_id,
        "ip_address": context.ip_address,
        "created_at": context.now,
    }


async def record_audit_event(
    context: Context,
    *,
    actor_id: UUID | None,
    action: AuditAction,
    resource_type: str,
    resource_id: UUID | None = None,
    link_id: UUID | None = None,
    outcome: AuditOutcome = AuditOutcome.SUCCESS,
) -> None:
    """Insert the event in the transaction of `context`, so that it commits together with the access."""
    values = build_audit_event_values(
        context,
        actor_id=actor_id,
        action=action,
        resource_type=resource_type,
        resource_id=resource_id,
        link_id=link_id,
        outcome=outcome,
    )
    connection = await context.db_session.connection()
    await connection.execute(_INSERT_AUDIT_EVENT, values)


def audit_refusals(context: Context, actor_id: UUID) -> None:
    """Record a denied access by `actor_id` if `context` ends with a 403 or 404 error."""

    async def record_refusal(error: ApiError) -> None:
        if isinstance(error, ForbiddenError | NotFoundError):
            await record_audit_event(
                context,
                actor_id=actor_id,
                action=AuditAction.ACCESS,
                resource_type=error.resource_type if isinstance(error, NotFoundError) else "route",
                resource_id=error.resource_id if isinstance(error, NotFoundError) else None,
                outcome=AuditOutcome.DENIED,
            )

    context.run_after_api_error(record_refusal)
