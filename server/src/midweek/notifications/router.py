from uuid import UUID

from fastapi import APIRouter, status

from midweek.accounts.dependencies import CurrentPractitioner
from midweek.core.context import RequestContext
from midweek.core.pagination import RequestedPage
from midweek.notifications import listing, service
from midweek.notifications.schemas import NotificationPage

router = APIRouter(prefix="/notifications", tags=["notifications"])


@router.get("")
async def list_notifications(
    context: RequestContext, practitioner: CurrentPractitioner, page_request: RequestedPage
) -> NotificationPage:
    """Newest first. A client's unread messages collapse into one row."""
    return await listing.list_notifications(context, practitioner.id, page_request)


@router.post("/read-all", status_code=status.HTTP_204_NO_CONTENT)
async def mark_all_notifications_read(context: RequestContext, practitioner: CurrentPractitioner) -> None:
    await service.mark_all_notifications_read(context, practitioner.id)


@router.post("/{notification_id}/read", status_code=status.HTTP_204_NO_CONTENT)
async def mark_notification_read(
    context: RequestContext, practitioner: CurrentPractitioner, notification_id: UUID
) -> None:
    await service.mark_notification_read(context, practitioner.id, notification_id)
