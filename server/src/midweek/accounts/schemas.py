from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field

from midweek.accounts.models import Credential, Role
from midweek.audit.models import AuditAction, AuditOutcome
from midweek.core.schemas import ApiModel, DisplayName, Email, SingleLineText, Text, TimeZoneName, TrimmedText

MIN_PASSWORD_LENGTH = 12
MAX_PASSWORD_LENGTH = 128
MAX_AVAILABILITY_NOTE_LENGTH = 500


def _normalize_code(code: str) -> str:
    return "".join(character for character in code.upper() if character.isalnum())


Password = Annotated[Text, Field(min_length=1, max_length=MAX_PASSWORD_LENGTH)]
NewPassword = Annotated[Text, Field(min_length=MIN_PASSWORD_LENGTH, max_length=MAX_PASSWORD_LENGTH)]
Token = Annotated[Text, Field(min_length=1, max_length=1024)]
Code = Annotated[
    Text, Field(max_length=64, description="Case, spaces and hyphens are ignored."), AfterValidator(_normalize_code)
]


class AccountRequest(ApiModel):
    email: Email
    role: Role = Role.PRACTITIONER


class SignUpRequest(AccountRequest):
    password: NewPassword


class SignInRequest(AccountRequest):
    password: Password


class ChallengeRequest(ApiModel):
    challenge_token: Token


class CodeRequest(ChallengeRequest):
    code: Code


class MfaRequest(CodeRequest):
    device_name: Annotated[SingleLineText, Field(max_length=100)] | None = None


class ResetPasswordRequest(CodeRequest):
    second_factor_code: Code | None = None
    new_password: NewPassword


class RefreshRequest(ApiModel):
    refresh_token: Token


class ReauthenticateRequest(ApiModel):
    password: Password


class ChangePasswordRequest(ApiModel):
    new_password: NewPassword


class ChallengeResponse(ApiModel):
    challenge_token: str


class EnrollmentResponse(ChallengeResponse):
    totp_uri: str


class SignInResponse(ChallengeResponse):
    totp_uri: str | None = None


class TokenResponse(ApiModel):
    account_id: UUID
    access_token: str
    refresh_token: str
    expires_in: int


class MfaResponse(TokenResponse):
    recovery_codes: list[str] | None = None


class ReauthenticationResponse(ApiModel):
    reauthentication_token: str


class RecoveryCodesResponse(ApiModel):
    recovery_codes: list[str]


class AuthSessionResponse(ApiModel):
    id: UUID
    device_name: str | None
    ip_address: str | None
    created_at: datetime
    last_used_at: datetime
    is_current: bool


class PractitionerResponse(ApiModel):
    id: UUID
    auth_subject: UUID
    email: str
    display_name: str
    credential: Credential | None
    time_zone: str
    is_profile_complete: bool
    messaging_enabled: bool
    notify_on_message: bool
    notify_on_completion: bool
    notify_on_help_request: bool
    auto_lock_minutes: int
    availability_note: str | None
    remaining_recovery_code_count: int
    created_at: datetime


class ProfileUpdate(ApiModel):
    """An omitted or null field keeps its value."""

    display_name: DisplayName | None = None
    time_zone: TimeZoneName | None = None


class PractitionerUpdate(ProfileUpdate):
    """An omitted or null field keeps its value, except that a null or blank `availabilityNote` removes the note."""

    credential: Credential | None = None
    messaging_enabled: bool | None = None
    notify_on_message: bool | None = None
    notify_on_completion: bool | None = None
    notify_on_help_request: bool | None = None
    auto_lock_minutes: Annotated[int, Field(ge=1, le=15, strict=True)] | None = None
    availability_note: Annotated[TrimmedText, Field(max_length=MAX_AVAILABILITY_NOTE_LENGTH)] | None = None


class ClientResponse(ApiModel):
    id: UUID
    email: str
    display_name: str
    time_zone: str
    created_at: datetime


class PushTokenRequest(ApiModel):
    token: Annotated[SingleLineText, Field(min_length=1, max_length=512)]


class AccessLogItem(ApiModel):
    id: UUID
    action: AuditAction
    resource_type: str
    outcome: AuditOutcome
    ip_address: str | None
    created_at: datetime
    link_id: UUID | None
    client_name: str | None
