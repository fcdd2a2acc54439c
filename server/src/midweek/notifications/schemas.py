from datetime import datetime
from uuid import UUID

from pydantic import Field

from midweek.core.schemas import ApiModel, Page
from midweek.notifications.models import NotificationKind


class NotificationEvent(ApiModel):
    """The payload of `notification:new`."""

    id: UUID
    kind: NotificationKind
    ref_id: UUID = Field(description="The id of the latest message, of the response or of the invitation.")
    link_id: UUID | None


class NotificationDetail(NotificationEvent):
    practitioner_id: UUID
    display_name: str = Field(description="The client's name.")
    event_count: int = Field(description="The number of events, such as messages, that collapsed into this row.")
    read: bool
    created_at: datetime


class NotificationPage(Page[NotificationDetail]):
    unread_count: int
