from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import BigInteger, UniqueConstraint
from sqlmodel import Field, SQLModel

from midweek.core.database import create_enum_type
from midweek.core.encryption import EncryptedJson, EncryptedText

DEFAULT_TIME_ZONE = "UTC"
DEFAULT_AUTO_LOCK_MINUTES = 5


class Role(StrEnum):
    PRACTITIONER = "practitioner"
    CLIENT = "client"


class Credential(StrEnum):
    COUNSELOR = "counselor"
    PSYCHOLOGIST = "psychologist"
    COACH = "coach"
    OTHER = "other"


class Account(SQLModel, table=True):
    """Exists only once its email is confirmed. One email can have an account in each role."""

    __tablename__ = "account"
    __table_args__ = (UniqueConstraint("email", "role", name="uq_account_email_role"),)

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    role: Role = Field(sa_type=create_enum_type(Role))
    email: str
    password_hash: str = Field(repr=False)
    created_at: datetime


class Practitioner(SQLModel, table=True):
    __tablename__ = "practitioner"

    id: UUID = Field(primary_key=True, foreign_key="account.id")
    display_name: str = ""
    credential: Credential | None = Field(default=None, sa_type=create_enum_type(Credential))
    time_zone: str = DEFAULT_TIME_ZONE
    messaging_enabled: bool = True
    notify_on_message: bool = True
    notify_on_completion: bool = True
    notify_on_help_request: bool = True
    auto_lock_minutes: int = DEFAULT_AUTO_LOCK_MINUTES
    availability_note: str | None = Field(default=None, sa_type=EncryptedText)
    created_at: datetime


class Client(SQLModel, table=True):
    __tablename__ = "client"

    id: UUID = Field(primary_key=True, foreign_key="account.id")
    display_name: str = ""
    time_zone: str = DEFAULT_TIME_ZONE
    created_at: datetime


class Authenticator(SQLModel, table=True):
    """A practitioner's second factor. Enrollment is pending until `confirmed_at` is set."""

    __tablename__ = "authenticator"

    account_id: UUID = Field(primary_key=True, foreign_key="account.id")
    totp_secret: str = Field(sa_type=EncryptedText, repr=False)
    last_timecode: int = Field(default=0, sa_type=BigInteger)
    recovery_code_hashes: list[str] = Field(default_factory=list, sa_type=EncryptedJson, repr=False)
    confirmed_at: datetime | None = None


class AuthSession(SQLModel, table=True):
    """One signed-in device. Revocation deletes the row."""

    __tablename__ = "auth_session"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    account_id: UUID = Field(foreign_key="account.id", index=True)
    refresh_token_id: UUID = Field(default_factory=uuid4)
    previous_refresh_token_id: UUID | None = None
    device_name: str | None = None
    ip_address: str | None = None
    push_token: str | None = Field(default=None, index=True, repr=False)
    created_at: datetime
    last_used_at: datetime
    expires_at: datetime


class ChallengePurpose(StrEnum):
    SIGN_UP = "sign_up"
    SIGN_IN = "sign_in"
    RESET_PASSWORD = "reset_password"
    REPLACE_AUTHENTICATOR = "replace_authenticator"


class Challenge(SQLModel, table=True):
    """The state between two steps of an authentication flow. Success deletes the row."""

    __tablename__ = "challenge"

    token_hash: str = Field(primary_key=True)
    purpose: ChallengePurpose = Field(sa_type=create_enum_type(ChallengePurpose))
    role: Role = Field(sa_type=create_enum_type(Role))
    email: str
    account_id: UUID | None = Field(default=None, foreign_key="account.id", index=True)
    code_hash: str | None = None
    """Of the emailed code. None if no code was mailed, and then no code matches."""
    password_hash: str | None = Field(default=None, repr=False)
    """Of the account that a sign-up will create."""
    totp_secret: str | None = Field(default=None, sa_type=EncryptedText, repr=False)
    """Of the authenticator that will replace the current one."""
    expires_at: datetime


class ThrottleCounter(SQLModel, table=True):
    __tablename__ = "throttle_counter"

    key_hash: str = Field(primary_key=True)
    attempt_count: int
    expires_at: datetime
