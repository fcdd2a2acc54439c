"""The routes of the clients' companion app. They call the same services as the practitioner's routes."""

from uuid import UUID

from fastapi import APIRouter, Depends, status

from midweek.accounts.dependencies import CurrentAccount, CurrentClient, get_current_client
from midweek.assignments import queries as assignment_queries
from midweek.assignments.models import Assignment
from midweek.assignments.schemas import CompanionSlot
from midweek.core.context import RequestContext
from midweek.core.schemas import BoundedDate, Page
from midweek.invitations.acceptance import redeem_code
from midweek.invitations.schemas import ClientInvitationCreate, InvitationDetail, InvitationRedemption
from midweek.invitations.service import create_invitation
from midweek.links import queries as link_queries
from midweek.links.access import authorize_record
from midweek.links.schemas import CompanionLink
from midweek.responses import submission
from midweek.responses.schemas import CompanionResponse, ResponseSubmission

router = APIRouter(prefix="/companion", tags=["companion"], dependencies=[Depends(get_current_client)])


@router.post("/invitations", status_code=status.HTTP_201_CREATED)
async def invite_practitioner(
    context: RequestContext, account: CurrentAccount, body: ClientInvitationCreate
) -> InvitationDetail:
    """The reply is the same whether or not a practitioner has this email."""
    return await create_invitation(context, account, body.invitee_email)


@router.post("/invitations/redeem")
async def redeem_practitioner_code(
    context: RequestContext, account: CurrentAccount, body: InvitationRedemption
) -> CompanionLink:
    link = await redeem_code(context, account, body.code)
    return await link_queries.build_companion_link(context, link)


@router.get("/links")
async def list_companion_links(context: RequestContext, client: CurrentClient) -> Page[CompanionLink]:
    """Return the caller's active links in one page, oldest first."""
    return Page(items=await link_queries.list_companion_links(context, client), next_cursor=None)


@router.get("/slots")
async def list_companion_slots(context: RequestContext, client: CurrentClient) -> Page[CompanionSlot]:
    """Return the due slots and those missed in the last seven days in one page, newest first."""
    return Page(items=await assignment_queries.list_companion_slots(context, client), next_cursor=None)


@router.put("/assignments/{assignment_id}/responses/{due_date}")
async def submit_response(
    context: RequestContext, client: CurrentClient, assignment_id: UUID, due_date: BoundedDate, body: ResponseSubmission
) -> CompanionResponse:
    """Answer a slot, up to 30 days late and never early. A later submission replaces the response."""
    link, assignment = await authorize_record(context, client, Assignment, assignment_id, for_update=True)
    return await submission.submit_response(context, link, assignment, due_date, body.answers)
