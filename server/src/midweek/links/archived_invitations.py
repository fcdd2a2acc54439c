"""Keeps an archived client's earlier invitations, and their notifications, out of the practitioner's lists."""

from uuid import UUID

from sqlalchemy import ColumnElement, SQLColumnExpression, and_, or_
from sqlalchemy.orm import aliased
from sqlmodel import col

from midweek.accounts.models import Account, Role
from midweek.invitations.models import Invitation, InvitationStatus
from midweek.links.models import ClientLink, LinkStatus


def is_archived_invitation(practitioner_id: UUID | SQLColumnExpression[UUID]) -> ColumnElement[bool]:
    """Match, inside an EXISTS, an invitation of the practitioner that ended before its client was archived."""
    link, client_account = aliased(ClientLink), aliased(Account)
    is_to_client = and_(
        col(Invitation.from_role) == Role.PRACTITIONER, col(Invitation.invitee_email) == client_account.email
    )
    has_ended_before_archiving = and_(
        col(Invitation.created_at) < link.archived_at,
        or_(col(Invitation.status) != InvitationStatus.PENDING, col(Invitation.expires_at) <= link.archived_at),
    )
    return and_(
        col(link.practitioner_id) == practitioner_id,
        col(link.status) == LinkStatus.ARCHIVED,
        col(client_account.id) == link.client_id,
        or_(col(Invitation.client_id) == link.client_id, is_to_client),
        or_(col(Invitation.link_id) == link.id, has_ended_before_archiving),
    )
