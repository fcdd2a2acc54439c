"""Sends, lists and closes invitations. Accepting one is in `acceptance`."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, and_, exists, func, or_, update
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, select

from midweek.accounts.authentication import AuthenticatedAccount
from midweek.accounts.models import Account, Client, Role
from midweek.accounts.throttle import ThrottlePolicy, count_attempt
from midweek.audit.models import AuditAction
from midweek.audit.service import record_audit_event
from midweek.core.codes import generate_code
from midweek.core.context import Context
from midweek.core.errors import ConflictError, NotFoundError
from midweek.core.pagination import PageRequest, apply_keyset, build_page
from midweek.invitations.codes import CODE_LENGTH
from midweek.invitations.models import IS_PENDING, Invitation, InvitationStatus
from midweek.invitations.schemas import InvitationDetail, InvitationPage
from midweek.links.archived_invitations import is_archived_invitation
from midweek.links.models import ClientLink, LinkStatus
from midweek.notifications.models import NotificationKind
from midweek.notifications.service import create_notification, mark_notifications_read

INVITATION_LIFETIME = timedelta(days=14)
# Only a client's invitation notifies its invitee, so a practitioner's are not limited.
CLIENT_INVITATION_POLICY = ThrottlePolicy(
    "client invitation", subject_and_ip_limit=20, subject_limit=20, ip_limit=1000, window=timedelta(days=1)
)

_WITH_CLIENT = (
    select(Invitation, Client.display_name, Account.email)
    .outerjoin(Client, col(Client.id) == Invitation.client_id)
    .outerjoin(Account, col(Account.id) == Invitation.client_id)
)


def is_sent_by(account: AuthenticatedAccount) -> ColumnElement[bool]:
    sender_id = col(Invitation.practitioner_id if account.role is Role.PRACTITIONER else Invitation.client_id)
    return and_(col(Invitation.from_role) == account.role, sender_id == account.id)


def is_addressed_to(account: AuthenticatedAccount) -> ColumnElement[bool]:
    return and_(col(Invitation.from_role) != account.role, col(Invitation.invitee_email) == account.email)


def is_acceptable(context: Context) -> ColumnElement[bool]:
    return and_(col(Invitation.status) == InvitationStatus.PENDING, col(Invitation.expires_at) > context.now)


def build_not_pending_error(invitation: Invitation) -> ConflictError:
    return ConflictError(f"invitation {invitation.id} is no longer pending", code="invitation_not_pending")


async def create_invitation(
    context: Context, sender: AuthenticatedAccount, invitee_email: str, invitee_name: str | None = None
) -> InvitationDetail:
    """Invite `invitee_email` into the other role, or return the sender's pending invitation to that email.

    The result does not depend on whether the email has an account.
    """
    if sender.role is Role.CLIENT:
        await count_attempt(context, CLIENT_INVITATION_POLICY, str(sender.id))
    invitee_id = await _find_invitee_id(context, sender, invitee_email)
    if invitee_id is not None:
        await _check_not_linked(context, sender.id, invitee_id)

    is_same_invitation = and_(is_sent_by(sender), col(Invitation.invitee_email) == invitee_email, IS_PENDING)
    await context.db_session.exec(
        update(Invitation)
        .where(is_same_invitation, col(Invitation.expires_at) <= context.now)
        .values(status=InvitationStatus.EXPIRED)
    )
    new_invitation = Invitation(
        from_role=sender.role,
        practitioner_id=sender.id if sender.role is Role.PRACTITIONER else None,
        client_id=sender.id if sender.role is Role.CLIENT else None,
        invitee_email=invitee_email,
        invitee_name=invitee_name,
        code=generate_code(CODE_LENGTH),
        expires_at=context.now + INVITATION_LIFETIME,
        created_at=context.now,
    )
    # Unlike DO NOTHING and a second query, a no-op update cannot miss an invitation that is being accepted.
    result = await context.db_session.exec(
        insert(Invitation)
        .values(new_invitation.model_dump())
        .on_conflict_do_update(
            index_elements=["practitioner_id" if sender.role is Role.PRACTITIONER else "client_id", "invitee_email"],
            index_where=IS_PENDING,
            set_={"status": InvitationStatus.PENDING},
        )
        .returning(Invitation)
    )
    invitation: Invitation = result.scalar_one()

    if invitation.id == new_invitation.id and sender.role is Role.CLIENT and invitee_id is not None:
        await create_notification(
            context, practitioner_id=invitee_id, kind=NotificationKind.INVITATION, ref_id=invitation.id
        )
    await _record_access(context, sender, AuditAction.CREATE, invitation.id)
    return _build_detail(context, invitation, invitee_name, invitee_email)


async def list_invitations(
    context: Context, practitioner: AuthenticatedAccount, page_request: PageRequest
) -> InvitationPage:
    query = _WITH_CLIENT.where(
        or_(is_sent_by(practitioner), is_addressed_to(practitioner)),
        ~exists().where(is_archived_invitation(practitioner.id)),
    )
    result = await context.db_session.exec(
        apply_keyset(query, page_request, col(Invitation.created_at), col(Invitation.id))
    )
    page = build_page(
        result.all(),
        page_request,
        get_sort_key=lambda row: (row[0].created_at, row[0].id),
        to_item=lambda row: _build_detail(context, *row),
    )
    count_result = await context.db_session.exec(
        select(func.count()).where(is_addressed_to(practitioner), is_acceptable(context))
    )
    await _record_access(context, practitioner, AuditAction.LIST)
    return InvitationPage(items=page.items, next_cursor=page.next_cursor, pending_count=count_result.one())


async def decline_invitation(
    context: Context, practitioner: AuthenticatedAccount, invitation_id: UUID
) -> InvitationDetail:
    detail = await _close_invitation(
        context, practitioner, invitation_id, is_addressed_to(practitioner), InvitationStatus.DECLINED
    )
    await mark_notifications_read(
        context, practitioner_id=practitioner.id, kind=NotificationKind.INVITATION, source_id=invitation_id
    )
    return detail


async def revoke_invitation(
    context: Context, practitioner: AuthenticatedAccount, invitation_id: UUID
) -> InvitationDetail:
    return await _close_invitation(
        context, practitioner, invitation_id, is_sent_by(practitioner), InvitationStatus.REVOKED
    )


async def _close_invitation(
    context: Context,
    practitioner: AuthenticatedAccount,
    invitation_id: UUID,
    is_authorized: ColumnElement[bool],
    new_status: InvitationStatus,
) -> InvitationDetail:
    result = await context.db_session.exec(
        _WITH_CLIENT.where(Invitation.id == invitation_id, is_authorized).with_for_update(of=Invitation)
    )
    row = result.first()
    if row is None:
        raise NotFoundError("invitation", invitation_id)
    invitation, client_name, client_email = row
    if invitation.status not in (InvitationStatus.PENDING, InvitationStatus.EXPIRED):
        raise build_not_pending_error(invitation)
    invitation.status = new_status
    await _record_access(context, practitioner, AuditAction.UPDATE, invitation.id)
    return _build_detail(context, invitation, client_name, client_email)


async def _find_invitee_id(context: Context, sender: AuthenticatedAccount, invitee_email: str) -> UUID | None:
    result = await context.db_session.exec(
        select(Account.id).where(Account.email == invitee_email, Account.role != sender.role)
    )
    return result.first()


async def _check_not_linked(context: Context, *account_ids: UUID) -> None:
    result = await context.db_session.exec(
        select(ClientLink.id).where(
            col(ClientLink.practitioner_id).in_(account_ids),
            col(ClientLink.client_id).in_(account_ids),
            ClientLink.status == LinkStatus.ACTIVE,
        )
    )
    link_id = result.first()
    if link_id is not None:
        raise ConflictError(f"inviteeEmail already has the active link {link_id}", code="already_linked")


def _build_detail(
    context: Context, invitation: Invitation, counterpart_name: str | None, counterpart_email: str | None
) -> InvitationDetail:
    email = counterpart_email or invitation.invitee_email
    return InvitationDetail(
        **invitation.model_dump(exclude={"status"}),
        status=invitation.get_status(context.now),
        counterpart_name=invitation.invitee_name or counterpart_name or email,
        counterpart_email=email,
    )


async def _record_access(
    context: Context, account: AuthenticatedAccount, action: AuditAction, invitation_id: UUID | None = None
) -> None:
    await record_audit_event(
        context, actor_id=account.id, action=action, resource_type="invitation", resource_id=invitation_id
    )
