from typing import Annotated

from fastapi import APIRouter, Query

from midweek.accounts.dependencies import CurrentPractitioner
from midweek.core.context import RequestContext
from midweek.core.schemas import BoundedDate, Page
from midweek.links.dependencies import PractitionerLink
from midweek.overview import client_list, service
from midweek.overview.schemas import ClientSummary, MoodHistory, MoodHistoryDayCount, Overview

router = APIRouter(tags=["overview"])


@router.get("/clients")
async def list_clients(context: RequestContext, practitioner: CurrentPractitioner) -> Page[ClientSummary]:
    """Return every active client in one page, in triage order."""
    return Page(items=await client_list.list_clients(context, practitioner), next_cursor=None)


@router.get("/links/{link_id}/overview")
async def get_overview(
    context: RequestContext,
    link: PractitionerLink,
    end_date: Annotated[BoundedDate | None, Query(alias="endDate")] = None,
) -> Overview:
    """Summarize the seven dates that end on `endDate`, or by default those before the next session."""
    return await service.get_overview(context, link, end_date)


@router.get("/links/{link_id}/mood")
async def get_mood_history(
    context: RequestContext,
    link: PractitionerLink,
    day_count: Annotated[MoodHistoryDayCount, Query(alias="dayCount")] = MoodHistoryDayCount.MONTH,
) -> MoodHistory:
    """Return the mood of the `dayCount` dates that end today."""
    return await service.get_mood_history(context, link, day_count)
