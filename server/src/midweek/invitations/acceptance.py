"""Turns an invitation into an active link."""

from uuid import UUID

from sqlalchemy import and_, or_
from sqlmodel import col, select

from midweek.accounts.authentication import AuthenticatedAccount
from midweek.accounts.models import Account, Role
from midweek.accounts.throttle import ThrottlePolicy, throttle_failures
from midweek.audit.models import AuditAction
from midweek.core.context import Context
from midweek.core.errors import GoneError, NotFoundError
from midweek.invitations.models import Invitation, InvitationStatus
from midweek.invitations.service import build_not_pending_error, is_acceptable, is_addressed_to, is_sent_by
from midweek.links.access import AuthorizedLink, authorize_link, record_link_access
from midweek.links.service import activate_link
from midweek.notifications.models import NotificationKind
from midweek.notifications.service import mark_notifications_read

CODE_THROTTLE_POLICY = ThrottlePolicy("invitation code")


async def accept_invitation(context: Context, invitee: AuthenticatedAccount, invitation_id: UUID) -> AuthorizedLink:
    result = await context.db_session.exec(
        select(Invitation).where(Invitation.id == invitation_id, is_addressed_to(invitee))
    )
    invitation = result.first()
    if invitation is None:
        raise NotFoundError("invitation", invitation_id)
    return await _link_parties(context, invitee, invitation)


async def redeem_code(context: Context, invitee: AuthenticatedAccount, code: str) -> AuthorizedLink:
    """Accept the invitation with `code`. A code that was sent to another email is not found."""
    async with throttle_failures(context, CODE_THROTTLE_POLICY, str(invitee.id)):
        result = await context.db_session.exec(
            select(Invitation)
            .where(Invitation.code == code, is_addressed_to(invitee))
            .order_by(col(Invitation.created_at).desc())
        )
        invitation = result.first()
        if invitation is None:
            raise NotFoundError("invitation")
    return await _link_parties(context, invitee, invitation)


async def _link_parties(context: Context, invitee: AuthenticatedAccount, invitation: Invitation) -> AuthorizedLink:
    """Accept `invitation`, and with it one that the invitee sent to the same person."""
    if invitation.get_status(context.now) is InvitationStatus.EXPIRED:
        message = f"invitation {invitation.id} expired at {invitation.expires_at.isoformat()}"
        raise GoneError(message, code="invitation_expired")
    if invitation.status is not InvitationStatus.PENDING:
        raise build_not_pending_error(invitation)

    sender = await context.db_session.get_one(Account, invitation.practitioner_id or invitation.client_id)
    is_reciprocal = and_(is_sent_by(invitee), col(Invitation.invitee_email) == sender.email)
    # Locking in id order keeps two parties who accept each other's invitations at once from deadlocking.
    result = await context.db_session.exec(
        select(Invitation)
        .where(or_(col(Invitation.id) == invitation.id, is_reciprocal), is_acceptable(context))
        .order_by(col(Invitation.id))
        .with_for_update()
    )
    invitations_by_role = {pending_invitation.from_role: pending_invitation for pending_invitation in result}
    if sender.role not in invitations_by_role:
        raise build_not_pending_error(invitation)

    account_ids = {sender.role: sender.id, invitee.role: invitee.id}
    parties = {"practitioner_id": account_ids[Role.PRACTITIONER], "client_id": account_ids[Role.CLIENT]}
    practitioner_invitation = invitations_by_role.get(Role.PRACTITIONER)
    typed_name = practitioner_invitation.invitee_name if practitioner_invitation else None
    link_id = await activate_link(context, **parties, typed_name=typed_name)
    for pending_invitation in invitations_by_role.values():
        pending_invitation.sqlmodel_update({"status": InvitationStatus.ACCEPTED, "link_id": link_id, **parties})

    if client_invitation := invitations_by_role.get(Role.CLIENT):
        await mark_notifications_read(
            context,
            practitioner_id=account_ids[Role.PRACTITIONER],
            kind=NotificationKind.INVITATION,
            source_id=client_invitation.id,
        )
    link = await authorize_link(context, invitee.profile, link_id)
    await record_link_access(context, link, AuditAction.CREATE, "link", link.id)
    return link
