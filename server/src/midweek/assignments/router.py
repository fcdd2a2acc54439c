from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Header, Query, status

from midweek.accounts.dependencies import CurrentPractitioner
from midweek.assignments import queries, service
from midweek.assignments.models import Assignment
from midweek.assignments.schemas import AssignmentCreate, AssignmentDetail, AssignmentUpdate, SlotSummary
from midweek.core.context import RequestContext
from midweek.core.pagination import RequestedPage
from midweek.core.schemas import BoundedDate, Page
from midweek.links.access import authorize_record
from midweek.links.dependencies import PractitionerLink

router = APIRouter(tags=["assignments"])


@router.post("/assignments", status_code=status.HTTP_201_CREATED)
async def create_assignment(
    context: RequestContext,
    practitioner: CurrentPractitioner,
    idempotency_key: Annotated[str, Header(alias="Idempotency-Key", pattern=r"^[ -~]{1,128}$")],
    body: AssignmentCreate,
) -> AssignmentDetail:
    """A repeated `Idempotency-Key` returns the assignment that its first request created."""
    return await service.create_assignment(context, practitioner, body, idempotency_key)


@router.patch("/assignments/{assignment_id}")
async def update_assignment(
    context: RequestContext, practitioner: CurrentPractitioner, assignment_id: UUID, body: AssignmentUpdate
) -> AssignmentDetail:
    link, assignment = await authorize_record(context, practitioner, Assignment, assignment_id, for_update=True)
    return await service.update_assignment(context, link, assignment, body)


@router.get("/links/{link_id}/assignments")
async def list_assignments(
    context: RequestContext, link: PractitionerLink, page_request: RequestedPage
) -> Page[AssignmentDetail]:
    """Return the active and paused assignments and then the past ones, each newest first."""
    return await queries.list_assignments(context, link, page_request)


@router.get("/assignments/{assignment_id}/slots")
async def list_assignment_slots(
    context: RequestContext,
    practitioner: CurrentPractitioner,
    assignment_id: UUID,
    start_date: Annotated[BoundedDate | None, Query(alias="startDate")] = None,
    end_date: Annotated[BoundedDate | None, Query(alias="endDate")] = None,
) -> Page[SlotSummary]:
    """Return up to two years of slots in one page, oldest first. By default they end a week from today."""
    link, assignment = await authorize_record(context, practitioner, Assignment, assignment_id)
    slots = await queries.list_assignment_slots(context, link, assignment, start_date, end_date)
    return Page(items=slots, next_cursor=None)
