from fastapi import APIRouter

from midweek.accounts import access_log
from midweek.accounts.dependencies import CurrentPractitioner
from midweek.accounts.schemas import AccessLogItem
from midweek.core.context import RequestContext
from midweek.core.pagination import RequestedPage
from midweek.core.schemas import Page

router = APIRouter(tags=["access log"])


@router.get("/access-log")
async def list_access_log(
    context: RequestContext, practitioner: CurrentPractitioner, page_request: RequestedPage
) -> Page[AccessLogItem]:
    """Newest first. Repeated reads of one client's records appear once an hour; an archived client has no name."""
    return await access_log.list_access_log(context, practitioner.id, page_request)
