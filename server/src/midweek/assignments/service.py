"""Creates and changes assignments. Reading them is in `queries`."""

from datetime import date, timedelta

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import select

from midweek.accounts.models import Practitioner
from midweek.assignments.models import RUNNING_STATUSES, Assignment, AssignmentStatus
from midweek.assignments.queries import RECENT_ANSWERED_DATES, build_assignment_detail
from midweek.assignments.schemas import AssignmentCreate, AssignmentDetail, AssignmentUpdate
from midweek.assignments.slots import Recurrence, add_pause, end_pause, get_cutoff_date
from midweek.audit.models import AuditAction
from midweek.core.context import Context
from midweek.core.errors import ConflictError, ValidationFailedError
from midweek.links.access import AuthorizedLink, authorize_link, record_link_access
from midweek.templates.models import TemplateVersion
from midweek.templates.service import get_assignable_version

MAX_BACKDATING = timedelta(days=30)


async def create_assignment(
    context: Context, practitioner: Practitioner, request: AssignmentCreate, idempotency_key: str
) -> AssignmentDetail:
    """Create the assignment, or return the one that `practitioner` already created with `idempotency_key`."""
    query = select(Assignment).where(
        Assignment.practitioner_id == practitioner.id, Assignment.idempotency_key == idempotency_key
    )
    assignment = (await context.db_session.exec(query)).first()
    if assignment is None:
        await _insert_assignment(context, practitioner, request, idempotency_key)
        assignment = (await context.db_session.exec(query)).one()

    link = await authorize_link(context, practitioner, assignment.link_id)
    await record_link_access(context, link, AuditAction.CREATE, "assignment", assignment.id)
    return await build_assignment_detail(context, link, assignment.id)


async def update_assignment(
    context: Context, link: AuthorizedLink, assignment: Assignment, update: AssignmentUpdate
) -> AssignmentDetail:
    """Apply `update`. Repeating the current status changes nothing, so that a retried request succeeds."""
    today = link.get_client_date(context.now)
    status = assignment.get_status(today)
    new_status = None if update.status == status else update.status
    edited_fields = update.model_fields_set - {"status"}
    if (new_status or edited_fields) and status not in RUNNING_STATUSES:
        raise ConflictError(f"assignment {assignment.id} is {status}, which is final", code="invalid_status_transition")

    if "time_of_day" in edited_fields:
        assignment.time_of_day = update.time_of_day
    if "note" in edited_fields:
        assignment.note = update.note or ""
    if "end_date" in edited_fields:
        _check_end_date(update.end_date, assignment.recurrence, earliest_date=max(today, assignment.start_date))
        assignment.end_date = update.end_date

    if new_status is AssignmentStatus.PAUSED:
        _pause_assignment(assignment, today)
    elif new_status is AssignmentStatus.ACTIVE:
        _resume_assignment(assignment, today)
    elif new_status is AssignmentStatus.CANCELLED:
        await _cancel_assignment(context, assignment, today)

    await record_link_access(context, link, AuditAction.UPDATE, "assignment", assignment.id)
    return await build_assignment_detail(context, link, assignment.id)


async def pause_link_assignments(context: Context, link: AuthorizedLink) -> None:
    today = link.get_client_date(context.now)
    result = await context.db_session.exec(
        select(Assignment).where(Assignment.link_id == link.id, Assignment.status == AssignmentStatus.ACTIVE)
    )
    for assignment in result:
        if assignment.get_status(today) is AssignmentStatus.ACTIVE:
            _pause_assignment(assignment, today)


def record_answered_slot(assignment: Assignment) -> None:
    """Account for the first response to one of the assignment's slots."""
    assignment.response_count += 1
    if assignment.recurrence is Recurrence.ONCE:
        assignment.status = AssignmentStatus.COMPLETED


async def _insert_assignment(
    context: Context, practitioner: Practitioner, request: AssignmentCreate, idempotency_key: str
) -> None:
    """Insert nothing if a concurrent request has used `idempotency_key`."""
    link = await authorize_link(context, practitioner, request.link_id, for_update=True)
    version = await get_assignable_version(context, practitioner, request.template_id)
    today = link.get_client_date(context.now)
    start_date = request.start_date or today
    _check_recurrence(request, version)
    _check_start_date(start_date, today)
    _check_end_date(request.end_date, request.recurrence, earliest_date=start_date)

    assignment = Assignment(
        link_id=link.id,
        practitioner_id=practitioner.id,
        idempotency_key=idempotency_key,
        template_id=version.template_id,
        template_version=version.version,
        recurrence=request.recurrence,
        interval_weeks=(request.interval_weeks or 1) if request.recurrence is Recurrence.WEEKLY else None,
        time_of_day=request.time_of_day,
        start_date=start_date,
        end_date=request.end_date,
        note=request.note or "",
        created_at=context.now,
    )
    await context.db_session.exec(
        insert(Assignment)
        .values(assignment.model_dump())
        .on_conflict_do_nothing(constraint="uq_assignment_idempotency_key")
    )


def _pause_assignment(assignment: Assignment, today: date) -> None:
    assignment.pause_intervals = add_pause(assignment.get_schedule(), today=today)
    assignment.status = AssignmentStatus.PAUSED


def _resume_assignment(assignment: Assignment, today: date) -> None:
    assignment.pause_intervals = end_pause(assignment.get_schedule(), today=today)
    assignment.status = AssignmentStatus.ACTIVE


async def _cancel_assignment(context: Context, assignment: Assignment, today: date) -> None:
    result = await context.db_session.exec(
        select(Assignment.id, RECENT_ANSWERED_DATES).where(Assignment.id == assignment.id)
    )
    _, answered_dates = result.one()
    assignment.cutoff_date = get_cutoff_date(assignment.get_schedule(), answered_dates, today=today)
    assignment.status = AssignmentStatus.CANCELLED


def _check_recurrence(request: AssignmentCreate, version: TemplateVersion) -> None:
    if request.interval_weeks is not None and request.recurrence is not Recurrence.WEEKLY:
        raise ValidationFailedError({"intervalWeeks": f"requires recurrence weekly, not {request.recurrence}"})
    if version.measure is not None and request.recurrence is Recurrence.DAILY:
        reason = f"measure {version.measure} asks about two weeks, so it cannot be daily"
        raise ValidationFailedError({"recurrence": reason})


def _check_start_date(start_date: date, today: date) -> None:
    earliest_date = today - MAX_BACKDATING
    if start_date < earliest_date:
        raise ValidationFailedError({"startDate": f"expected {earliest_date} or later, not {start_date}"})


def _check_end_date(end_date: date | None, recurrence: Recurrence, *, earliest_date: date) -> None:
    if end_date is None:
        return
    if recurrence is Recurrence.ONCE:
        raise ValidationFailedError({"endDate": f"requires recurrence daily or weekly, not {recurrence}"})
    if end_date < earliest_date:
        raise ValidationFailedError({"endDate": f"expected {earliest_date} or later, not {end_date}"})
