from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import BigInteger, Column, Identity, Index, text
from sqlmodel import Field, SQLModel

from midweek.core.database import create_enum_type


class AuditAction(StrEnum):
    LIST = "list"
    """Reading a collection, which the app also does in the background."""
    READ = "read"
    """Opening one record."""
    CREATE = "create"
    UPDATE = "update"
    DELETE = "delete"
    DOWNLOAD = "download"
    EXPORT = "export"
    ACCESS = "access"
    """A request that was answered 403 or 404."""
    SIGN_UP = "sign_up"
    SIGN_IN = "sign_in"
    SIGN_OUT = "sign_out"
    REAUTHENTICATE = "reauthenticate"
    REVOKE_AUTH_SESSION = "revoke_auth_session"
    REUSE_REFRESH_TOKEN = "reuse_refresh_token"
    CHANGE_PASSWORD = "change_password"
    RESET_PASSWORD = "reset_password"
    USE_RECOVERY_CODE = "use_recovery_code"
    REPLACE_RECOVERY_CODES = "replace_recovery_codes"
    REPLACE_AUTHENTICATOR = "replace_authenticator"
    RESET_MFA = "reset_mfa"


class AuditOutcome(StrEnum):
    SUCCESS = "success"
    FAILURE = "failure"
    """A wrong password or code."""
    DENIED = "denied"


IS_IN_ACCESS_LOG = text("action NOT IN ('list', 'create', 'update')")


class AuditEvent(SQLModel, table=True):
    """Holds ids only. A trigger refuses UPDATE, DELETE and TRUNCATE; there are no foreign keys, so rows outlive all."""

    __tablename__ = "audit_event"
    __table_args__ = (
        Index("ix_audit_event_access_log", "actor_id", "created_at", "sequence", postgresql_where=IS_IN_ACCESS_LOG),
        Index(
            "ix_audit_event_repetition",
            "actor_id",
            text("coalesce(link_id, actor_id)"),
            "created_at",
            postgresql_where=IS_IN_ACCESS_LOG,
        ),
    )

    sequence: int = Field(sa_column=Column(BigInteger, Identity(), primary_key=True))
    id: UUID
    actor_id: UUID | None
    """The account that acted or, for a failed attempt or an operator's command, the account that was its target."""
    action: AuditAction = Field(sa_type=create_enum_type(AuditAction))
    outcome: AuditOutcome = Field(sa_type=create_enum_type(AuditOutcome))
    resource_type: str
    resource_id: UUID | None
    link_id: UUID | None
    ip_address: str | None
    created_at: datetime
