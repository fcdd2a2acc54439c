"""Reads assignments and their slots."""

from collections.abc import Collection
from datetime import date, timedelta
from uuid import UUID

from sqlalchemy import ARRAY, BigInteger, ColumnElement, Date, and_, case, cast, func, or_
from sqlmodel import col, select

from midweek.accounts.models import Client
from midweek.assignments.models import RUNNING_STATUSES, Assignment, AssignmentStatus
from midweek.assignments.schemas import AssignmentDetail, CompanionSlot, SlotSummary
from midweek.assignments.slots import (
    MAX_OFFERED_SLOT_COUNT,
    MISSED_SLOT_OFFER_PERIOD,
    ONE_DAY,
    count_slots,
    list_offered_slots,
    list_recent_slots,
    list_slots,
)
from midweek.audit.models import AuditAction
from midweek.core.context import Context
from midweek.core.errors import ValidationFailedError
from midweek.core.pagination import PageRequest, apply_keyset, build_page
from midweek.core.schemas import Page
from midweek.links.access import AuthorizedLink, list_authorized_links, record_link_access
from midweek.responses.models import Response
from midweek.templates.models import TemplateVersion

RECENT_SLOT_COUNT = 7
DEFAULT_SLOT_LOOKAHEAD = timedelta(days=7)
MAX_SLOT_RANGE = timedelta(days=731)

# Correlated with Assignment: enough of its latest answered dates to give its recent and offered slots their status.
RECENT_ANSWERED_DATES = func.array(
    select(col(Response.due_date))
    .where(Response.assignment_id == Assignment.id)
    .order_by(col(Response.due_date).desc())
    .limit(max(RECENT_SLOT_COUNT, MAX_OFFERED_SLOT_COUNT))
    .scalar_subquery(),
    type_=ARRAY(Date),
)
_DETAILS = select(Assignment, TemplateVersion, RECENT_ANSWERED_DATES).join(TemplateVersion)


def is_running_since(start_date: date | ColumnElement[date]) -> ColumnElement[bool]:
    """Match the assignments that are active or paused, or were until their end date on or after `start_date`."""
    end_date = col(Assignment.end_date)
    return and_(col(Assignment.status).in_(RUNNING_STATUSES), or_(end_date.is_(None), end_date >= start_date))


async def build_assignment_detail(context: Context, link: AuthorizedLink, assignment_id: UUID) -> AssignmentDetail:
    result = await context.db_session.exec(_DETAILS.where(Assignment.id == assignment_id))
    return _build_detail(*result.one(), today=link.get_client_date(context.now))


async def list_assignments(context: Context, link: AuthorizedLink, page_request: PageRequest) -> Page[AssignmentDetail]:
    """Return the running assignments and then the past ones, each newest first."""
    today = link.get_client_date(context.now)
    running_rank = cast(case((is_running_since(today), 1), else_=0), BigInteger)
    sort_columns = (running_rank, col(Assignment.created_at), col(Assignment.id))
    # The page is chosen from an index alone, so only its own rows are read from the table.
    page_ids = apply_keyset(select(Assignment.id).where(Assignment.link_id == link.id), page_request, *sort_columns)
    result = await context.db_session.exec(
        _DETAILS.where(col(Assignment.id).in_(page_ids)).order_by(*(column.desc() for column in sort_columns))
    )
    await record_link_access(context, link, AuditAction.LIST, "assignment")
    return build_page(
        [_build_detail(*row, today=today) for row in result],
        page_request,
        get_sort_key=lambda detail: (int(detail.status in RUNNING_STATUSES), detail.created_at, detail.id),
        to_item=lambda detail: detail,
    )


async def list_assignment_slots(
    context: Context, link: AuthorizedLink, assignment: Assignment, start_date: date | None, end_date: date | None
) -> list[SlotSummary]:
    today = link.get_client_date(context.now)
    end_date = end_date or max(today, start_date or assignment.start_date) + DEFAULT_SLOT_LOOKAHEAD
    start_date = start_date or end_date - MAX_SLOT_RANGE
    if not start_date <= end_date <= start_date + MAX_SLOT_RANGE:
        reason = f"expected a date from {start_date} to {start_date + MAX_SLOT_RANGE}, not {end_date}"
        raise ValidationFailedError({"endDate": reason})

    result = await context.db_session.exec(
        select(col(Response.due_date)).where(
            Response.assignment_id == assignment.id, col(Response.due_date).between(start_date, end_date)
        )
    )
    slots = list_slots(assignment.get_schedule(), set(result), start_date=start_date, end_date=end_date, today=today)
    await record_link_access(context, link, AuditAction.LIST, "slot", assignment.id)
    return [SlotSummary.model_validate(slot) for slot in slots]


async def list_companion_slots(context: Context, client: Client) -> list[CompanionSlot]:
    """Return the offered slots of all the client's links, newest first."""
    slots = []
    for link in await list_authorized_links(context, client):
        slots += await _list_link_offered_slots(context, link)
    return sorted(slots, key=lambda slot: slot.due_date, reverse=True)


async def _list_link_offered_slots(context: Context, link: AuthorizedLink) -> list[CompanionSlot]:
    today = link.get_client_date(context.now)
    result = await context.db_session.exec(
        select(Assignment, TemplateVersion, RECENT_ANSWERED_DATES)
        .join(TemplateVersion)
        .where(Assignment.link_id == link.id, is_running_since(today - MISSED_SLOT_OFFER_PERIOD))
        .order_by(col(Assignment.created_at), col(Assignment.id))
    )
    await record_link_access(context, link, AuditAction.LIST, "slot")
    return [
        CompanionSlot(
            **version.model_dump(),
            due_date=slot.due_date,
            status=slot.status,
            assignment_id=assignment.id,
            link_id=link.id,
            recurrence=assignment.recurrence,
            time_of_day=assignment.time_of_day,
            note=assignment.note,
        )
        for assignment, version, answered_dates in result
        for slot in list_offered_slots(assignment.get_schedule(), answered_dates, today=today)
    ]


def _build_detail(
    assignment: Assignment, version: TemplateVersion, answered_dates: Collection[date], *, today: date
) -> AssignmentDetail:
    schedule, status = assignment.get_schedule(), assignment.get_status(today)
    recent_slots = list_recent_slots(schedule, answered_dates, today=today, limit=RECENT_SLOT_COUNT)
    return AssignmentDetail(
        **assignment.model_dump(exclude={"status"}),
        status=status,
        title=version.title,
        category=version.category,
        measure=version.measure,
        paused_since=schedule.pause_intervals[-1].start_date - ONE_DAY if status is AssignmentStatus.PAUSED else None,
        due_slot_count=count_slots(schedule, today=today),
        recent_slots=[SlotSummary.model_validate(slot) for slot in recent_slots],
    )
