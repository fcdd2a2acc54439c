from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field

from midweek.accounts.models import Role
from midweek.core.schemas import ApiModel, DisplayName, Email, Page, Text
from midweek.invitations.codes import normalize_code
from midweek.invitations.models import InvitationStatus

MAX_TYPED_CODE_LENGTH = 64


class PractitionerInvitationCreate(ApiModel):
    invitee_name: DisplayName
    invitee_email: Email


class ClientInvitationCreate(ApiModel):
    invitee_email: Email


class InvitationRedemption(ApiModel):
    code: Annotated[Text, Field(max_length=MAX_TYPED_CODE_LENGTH), AfterValidator(normalize_code)] = Field(
        description="As typed, in any case and with any spaces or hyphens, or the content of the QR code."
    )


class InvitationDetail(ApiModel):
    id: UUID
    from_role: Role
    practitioner_id: UUID | None
    client_id: UUID | None
    link_id: UUID | None
    invitee_email: str
    invitee_name: str | None
    counterpart_name: str = Field(description="The other party's name, or their email while the name is unknown.")
    counterpart_email: str
    code: str
    status: InvitationStatus
    expires_at: datetime
    created_at: datetime


class InvitationPage(Page[InvitationDetail]):
    pending_count: int = Field(description="Received invitations that can be accepted, on all pages.")
