"""Keeps an archived client's earlier invitations, and their notifications, out of the practitioner's lists."""

from uuid import UUID

from sqlalchemy import ColumnElement, SQLColumnExpression, and_, func, or_
from sqlalchemy.orm import aliased
from sqlmodel import col, select

from midweek.accounts.models import Account, Role
from midweek.invitations.models import Invitation, InvitationStatus
from midweek.links.models import ClientLink, LinkStatus


def is_archived_invitation(practitioner_id: UUID | SQLColumnExpression[UUID]) -> ColumnElement[bool]:
    """Match, inside an EXISTS, an invitation of the practitioner that ended before its client was archived."""
    link, client_account = aliased(ClientLink), aliased(Account)
    invitee_id = (
        select(client_account.id)
        .where(col(client_account.email) == Invitation.invitee_email, col(client_account.role) == Role.CLIENT)
        .correlate(Invitation)
        .scalar_subquery()
    )
    has_ended_before_archiving = and_(
        col(Invitation.created_at) < link.archived_at,
        or_(col(Invitation.status) != InvitationStatus.PENDING, col(Invitation.expires_at) <= link.archived_at),
    )
    return and_(
        col(link.practitioner_id) == practitioner_id,
        col(link.status) == LinkStatus.ARCHIVED,
        col(link.client_id) == func.coalesce(Invitation.client_id, invitee_id),
        or_(col(Invitation.link_id) == link.id, has_ended_before_archiving),
    )
