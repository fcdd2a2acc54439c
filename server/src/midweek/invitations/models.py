from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import Index, text
from sqlmodel import Field, SQLModel

from midweek.accounts.models import Role
from midweek.core.database import create_enum_type


class InvitationStatus(StrEnum):
    PENDING = "pending"
    ACCEPTED = "accepted"
    DECLINED = "declined"
    EXPIRED = "expired"
    REVOKED = "revoked"


IS_PENDING = text("status = 'pending'")


class Invitation(SQLModel, table=True):
    """Is addressed by email: of `practitioner_id` and `client_id`, only the sender's is set until it is accepted.

    An expired invitation is stored as pending until its sender invites the same email again.
    """

    __tablename__ = "invitation"
    __table_args__ = (
        Index(
            "uq_invitation_pending_by_practitioner",
            "practitioner_id",
            "invitee_email",
            unique=True,
            postgresql_where=IS_PENDING,
        ),
        Index(
            "uq_invitation_pending_by_client", "client_id", "invitee_email", unique=True, postgresql_where=IS_PENDING
        ),
    )

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    from_role: Role = Field(sa_type=create_enum_type(Role))
    practitioner_id: UUID | None = Field(default=None, foreign_key="practitioner.id", index=True)
    client_id: UUID | None = Field(default=None, foreign_key="client.id")
    link_id: UUID | None = Field(default=None, foreign_key="client_link.id")
    invitee_email: str = Field(index=True)
    invitee_name: str | None = None
    code: str = Field(repr=False)
    status: InvitationStatus = Field(default=InvitationStatus.PENDING, sa_type=create_enum_type(InvitationStatus))
    expires_at: datetime
    created_at: datetime

    def get_status(self, now: datetime) -> InvitationStatus:
        if self.status is InvitationStatus.PENDING and self.expires_at <= now:
            return InvitationStatus.EXPIRED
        return self.status
