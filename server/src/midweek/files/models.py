from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import Index
from sqlmodel import Field, SQLModel

from midweek.accounts.models import Role
from midweek.core.database import create_enum_type
from midweek.core.encryption import EncryptedText
from midweek.files.content_type import MimeType


class SharedFile(SQLModel, table=True):
    """The encrypted content is in the `FileStorage` under `storage_key`. Deletion removes the row and the bytes."""

    __tablename__ = "shared_file"
    __table_args__ = (Index("ix_shared_file_created", "link_id", "created_at", "id"),)

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    link_id: UUID = Field(foreign_key="client_link.id")
    uploader_role: Role = Field(sa_type=create_enum_type(Role))
    name: str = Field(sa_type=EncryptedText, repr=False)
    mime_type: MimeType = Field(sa_type=create_enum_type(MimeType))
    size_bytes: int
    storage_key: str = Field(unique=True)
    created_at: datetime


class PendingUpload(SQLModel, table=True):
    """A `storage_key` that can have bytes in the `FileStorage`, but has no `SharedFile` yet."""

    __tablename__ = "pending_upload"

    storage_key: str = Field(primary_key=True)
    expires_at: datetime
