from uuid import UUID

from fastapi import APIRouter

from midweek.accounts.dependencies import CurrentPractitioner
from midweek.assignments.service import pause_link_assignments
from midweek.core.context import RequestContext
from midweek.core.pagination import RequestedPage
from midweek.core.schemas import Page
from midweek.links import queries, service
from midweek.links.access import authorize_link, authorize_link_restore
from midweek.links.dependencies import PractitionerLink
from midweek.links.models import LinkStatus
from midweek.links.schemas import ArchivedLink, LinkDetail, LinkUpdate

router = APIRouter(prefix="/links", tags=["links"])


@router.get("/archived")
async def list_archived_links(
    context: RequestContext, practitioner: CurrentPractitioner, page_request: RequestedPage
) -> Page[ArchivedLink]:
    return await queries.list_archived_links(context, practitioner, page_request)


@router.get("/{link_id}")
async def get_link(context: RequestContext, link: PractitionerLink) -> LinkDetail:
    return await queries.get_link(context, link)


@router.patch("/{link_id}")
async def update_link(
    context: RequestContext, practitioner: CurrentPractitioner, link_id: UUID, body: LinkUpdate
) -> LinkDetail:
    """`status: "archived"` pauses the link's assignments. `status: "active"` restores the link; they stay paused."""
    if body.status is LinkStatus.ACTIVE:
        link = await authorize_link_restore(context, practitioner, link_id)
    else:
        link = await authorize_link(context, practitioner, link_id, for_update=True)
    await service.update_link(context, link, body)
    if body.status is LinkStatus.ARCHIVED:
        await pause_link_assignments(context, link)
    return await queries.build_link_detail(context, link)
