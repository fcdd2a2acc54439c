from datetime import datetime
from uuid import UUID

from pydantic import Field

from midweek.accounts.models import Role
from midweek.core.schemas import ApiModel
from midweek.files.content_type import MimeType


class FileSummary(ApiModel):
    id: UUID
    name: str
    mime_type: MimeType
    size_bytes: int


class SharedFileDetail(FileSummary):
    link_id: UUID
    uploader_role: Role
    storage_key: str = Field(description="Send it as a message's `attachmentKey` to attach the file.")
    created_at: datetime


class FileChangedEvent(ApiModel):
    """The payload of `file:changed`."""

    link_id: UUID
    file_id: UUID
    is_deleted: bool
