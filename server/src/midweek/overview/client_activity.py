"""Reads the recent activity of many links at once. Each figure comes from one index range."""

from collections.abc import Sequence
from datetime import date, datetime
from typing import Any, NamedTuple
from uuid import UUID

from sqlalchemy import ARRAY, Date, DateTime, ScalarSelect, Select, Uuid, any_, bindparam, column, func, true
from sqlmodel import col, select

from midweek.assignments.models import Assignment, AssignmentStatus
from midweek.assignments.queries import RECENT_ANSWERED_DATES
from midweek.assignments.slots import find_due_slot
from midweek.core.context import Context
from midweek.messages.models import Channel
from midweek.overview.listed_links import ListedLink
from midweek.overview.window import WINDOW_DAY_COUNT
from midweek.responses.counter import select_response_count
from midweek.responses.help_requests import IS_OPEN, IS_SELF_HARM
from midweek.responses.models import HelpRequest, Response


class ClientActivity(NamedTuple):
    last_response_at: datetime | None
    response_count_since_last_session: int
    mood_values: list[int]
    previous_mood_values: list[int]
    open_help_request_count: int
    oldest_help_request_at: datetime | None
    oldest_self_harm_request_at: datetime | None
    unread_message_count: int
    last_message_at: datetime | None


# One row for each link, with the values that depend on its time zones.
_LINKS = (
    func.unnest(
        bindparam("link_ids", type_=ARRAY(Uuid)),
        bindparam("channel_ids", type_=ARRAY(Uuid)),
        bindparam("last_session_times", type_=ARRAY(DateTime(timezone=True))),
        bindparam("client_dates", type_=ARRAY(Date)),
    )
    .table_valued("id", "channel_id", "last_session_at", column("today", Date))
    .render_derived(name="link")
)
_IS_LINK_RESPONSE = col(Response.link_id) == _LINKS.c.id


def _select_mood_values(*, days_ago: int) -> ScalarSelect[Any]:
    """Select the ratings of the week that ended `days_ago` days before the client's today."""
    end_date = _LINKS.c.today - days_ago
    return (
        select(col(Response.mood_value))
        .where(
            _IS_LINK_RESPONSE,
            col(Response.entry_date).between(end_date - (WINDOW_DAY_COUNT - 1), end_date),
            col(Response.mood_value).is_not(None),
        )
        .scalar_subquery()
    )


_OPEN_HELP_REQUESTS = (
    select(
        func.count().label("request_count"),
        func.min(HelpRequest.created_at).label("oldest_at"),
        func.min(HelpRequest.created_at).filter(IS_SELF_HARM).label("oldest_self_harm_at"),
    )
    .where(col(HelpRequest.link_id) == _LINKS.c.id, IS_OPEN)
    .lateral()
)
_ACTIVITY: Select[*tuple[Any, ...]] = (
    Select(
        _LINKS.c.id,
        select(func.max(Response.submitted_at)).where(_IS_LINK_RESPONSE).scalar_subquery(),
        select_response_count(_LINKS.c.id, _LINKS.c.last_session_at),
        func.array(_select_mood_values(days_ago=0)),
        func.array(_select_mood_values(days_ago=WINDOW_DAY_COUNT)),
        *_OPEN_HELP_REQUESTS.c,
        func.coalesce(Channel.practitioner_unread_count, 0),
        col(Channel.last_client_message_at),
    )
    .select_from(_LINKS)
    .join(_OPEN_HELP_REQUESTS, true())
    .outerjoin(Channel, col(Channel.id) == _LINKS.c.channel_id)
)
_ACTIVE_ASSIGNMENTS = select(Assignment, RECENT_ANSWERED_DATES).where(
    col(Assignment.link_id) == any_(bindparam("link_ids", type_=ARRAY(Uuid))),
    col(Assignment.status) == AssignmentStatus.ACTIVE,
)


async def get_client_activities(context: Context, links: Sequence[ListedLink]) -> dict[UUID, ClientActivity]:
    """Return each link's activity, by link id, in one query."""
    connection = await context.db_session.connection()
    result = await connection.execute(
        _ACTIVITY,
        {
            "link_ids": [link.id for link in links],
            "channel_ids": [link.channel_id for link in links],
            "last_session_times": [link.last_session_at for link in links],
            "client_dates": [link.today for link in links],
        },
    )
    return {link_id: ClientActivity(*values) for link_id, *values in result.all()}


async def get_due_assignment_start_dates(context: Context, links: Sequence[ListedLink]) -> dict[UUID, date]:
    """Return, by link id, the earliest start date among the active assignments that have a due slot."""
    client_dates = {link.id: link.today for link in links}
    result = await context.db_session.exec(_ACTIVE_ASSIGNMENTS, params={"link_ids": list(client_dates)})
    start_dates: dict[UUID, date] = {}
    for assignment, answered_dates in result:
        if find_due_slot(assignment.get_schedule(), answered_dates, today=client_dates[assignment.link_id]):
            start_dates[assignment.link_id] = min(assignment.start_date, start_dates.get(assignment.link_id, date.max))
    return start_dates
