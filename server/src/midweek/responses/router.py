from uuid import UUID

from fastapi import APIRouter, status

from midweek.accounts.dependencies import CurrentPractitioner
from midweek.core.context import RequestContext
from midweek.core.pagination import RequestedPage
from midweek.core.schemas import Page
from midweek.links.access import authorize_record
from midweek.links.dependencies import PractitionerLink
from midweek.responses import service
from midweek.responses.help_requests import set_help_request_addressed
from midweek.responses.models import HelpRequest, Response
from midweek.responses.schemas import HelpRequestDetail, HelpRequestUpdate, ResponseDetail, ResponseSummary

router = APIRouter(tags=["responses"])


@router.get("/links/{link_id}/responses")
async def list_responses(
    context: RequestContext, link: PractitionerLink, page_request: RequestedPage
) -> Page[ResponseSummary]:
    """Return the responses by their latest submission, newest first."""
    return await service.list_responses(context, link, page_request)


@router.get("/responses/{response_id}")
async def get_response(context: RequestContext, practitioner: CurrentPractitioner, response_id: UUID) -> ResponseDetail:
    """This does not mark the response as seen, so it can be prefetched."""
    link, response = await authorize_record(context, practitioner, Response, response_id)
    return await service.get_response(context, link, response)


@router.post("/responses/{response_id}/seen", status_code=status.HTTP_204_NO_CONTENT)
async def mark_response_seen(context: RequestContext, practitioner: CurrentPractitioner, response_id: UUID) -> None:
    """Set `seenByPractitioner`, and mark the response's notification read."""
    link, response = await authorize_record(context, practitioner, Response, response_id, for_update=True)
    await service.mark_response_seen(context, link, response)


@router.patch("/help-requests/{help_request_id}")
async def update_help_request(
    context: RequestContext, practitioner: CurrentPractitioner, help_request_id: UUID, body: HelpRequestUpdate
) -> HelpRequestDetail:
    link, help_request = await authorize_record(context, practitioner, HelpRequest, help_request_id)
    return await set_help_request_addressed(context, link, help_request, is_addressed=body.addressed)
