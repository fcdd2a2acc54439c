from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from midweek.accounts.dependencies import CurrentAccount
from midweek.core.context import RequestContext
from midweek.core.pagination import DEFAULT_PAGE_SIZE, MAX_PAGE_SIZE
from midweek.core.schemas import Page
from midweek.links.access import authorize_channel
from midweek.messages import history
from midweek.messages.schemas import MAX_SEQUENCE, MessageDetail

SequenceQuery = Annotated[int | None, Query(ge=0, le=MAX_SEQUENCE)]

router = APIRouter(tags=["messages"])


@router.get("/channels/{channel_id}/messages")
async def list_messages(
    context: RequestContext,
    account: CurrentAccount,
    channel_id: UUID,
    before: SequenceQuery = None,
    after: SequenceQuery = None,
    cursor: SequenceQuery = None,
    limit: Annotated[int, Query(ge=1, le=MAX_PAGE_SIZE)] = DEFAULT_PAGE_SIZE,
) -> Page[MessageDetail]:
    """In ascending `sequence`; the newest page by default.

    `nextCursor` continues in the same direction. Pass it as `cursor`, or as the next `before` or `after`.
    """
    link = await authorize_channel(context, account.profile, channel_id)
    if cursor is not None:
        before, after = (cursor, None) if after is None else (None, cursor)
    return await history.list_messages(context, link, before=before, after=after, limit=limit)
