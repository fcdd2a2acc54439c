from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from midweek.core.schemas import ApiModel, BoundedDatetime, DisplayName
from midweek.links.models import LinkStatus
from midweek.links.sessions import SessionEditScope

IntervalWeeks = Annotated[int, Field(ge=1, le=4, strict=True)]


class LinkUpdate(ApiModel):
    """An omitted field is unchanged. null removes `nextSessionAt` or `sessionIntervalWeeks`."""

    status: LinkStatus | None = None
    display_name: DisplayName | None = None
    messaging_enabled: bool | None = None
    next_session_at: BoundedDatetime | None = None
    session_interval_weeks: IntervalWeeks | None = None
    session_edit_scope: SessionEditScope = SessionEditScope.SERIES


class LinkDetail(ApiModel):
    id: UUID
    practitioner_id: UUID
    client_id: UUID
    chat_channel_id: UUID
    status: LinkStatus
    display_name: str
    email: str
    client_time_zone: str
    messaging_enabled: bool = Field(description="The link's own switch, regardless of the practitioner's.")
    next_session_at: datetime | None
    last_session_at: datetime | None
    session_interval_weeks: int | None
    unread_message_count: int
    unseen_response_count: int
    open_help_request_count: int
    created_at: datetime


class ArchivedLink(ApiModel):
    link_id: UUID
    display_name: str
    archived_at: datetime


class CompanionLink(ApiModel):
    id: UUID
    practitioner_id: UUID
    client_id: UUID
    chat_channel_id: UUID
    status: LinkStatus
    practitioner_name: str
    messaging_enabled: bool = Field(description="True when both the practitioner's switch and the link's are on.")
    availability_note: str | None
    crisis_notice: str
    next_session_at: datetime | None
    unread_message_count: int
    created_at: datetime
