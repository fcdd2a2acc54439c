"""Stores a client's answers to a slot."""

from collections.abc import Mapping
from datetime import date

from sqlmodel import select

from midweek.assignments.models import Assignment
from midweek.assignments.service import record_answered_slot
from midweek.assignments.slots import Recurrence, is_slot_answerable
from midweek.audit.models import AuditAction
from midweek.core.context import Context
from midweek.core.errors import ConflictError
from midweek.links.access import AuthorizedLink, record_link_access
from midweek.notifications.models import NotificationKind
from midweek.notifications.service import create_notification
from midweek.responses.answers import build_excerpt, find_answer, validate_answers
from midweek.responses.counter import update_response_counter
from midweek.responses.help_requests import open_help_requests
from midweek.responses.models import Answers, Response, ResponseRevision
from midweek.responses.schemas import CompanionResponse
from midweek.responses.scores import build_score, compute_score_total
from midweek.templates.models import TemplateVersion
from midweek.templates.prompts import PromptType


async def submit_response(
    context: Context,
    link: AuthorizedLink,
    assignment: Assignment,
    due_date: date,
    submitted_answers: Mapping[str, object],
) -> CompanionResponse:
    """Create or replace the slot's response, on a link that was authorized for update.

    An identical resubmission changes nothing and notifies nobody.
    """
    today = link.get_client_date(context.now)
    if not is_slot_answerable(assignment.get_schedule(), due_date, today=today):
        message = f"assignment {assignment.id} has no slot with dueDate {due_date} that can be answered on {today}"
        raise ConflictError(message, code="slot_not_answerable")
    version = await context.db_session.get_one(TemplateVersion, (assignment.template_id, assignment.template_version))
    answers = validate_answers(version.prompts, submitted_answers)

    result = await context.db_session.exec(
        select(Response).where(Response.assignment_id == assignment.id, Response.due_date == due_date)
    )
    response = result.first()
    action = AuditAction.CREATE if response is None else AuditAction.UPDATE
    if response is None:
        response = Response(
            link_id=link.id,
            assignment_id=assignment.id,
            due_date=due_date,
            entry_date=today if assignment.recurrence is Recurrence.ONCE else due_date,
            answers=answers,
            submitted_at=context.now,
            created_at=context.now,
        )
        record_answered_slot(assignment)
        await _save_submission(context, link, response, version, previous_answers=None)
        await update_response_counter(context, link)
    elif response.answers != answers:
        revision = ResponseRevision(
            response_id=response.id,
            answers=response.answers,
            score_total=response.score_total,
            submitted_at=response.submitted_at,
        )
        context.db_session.add(revision)
        response.answers = answers
        response.submitted_at = context.now
        response.seen_by_practitioner = False
        await _save_submission(context, link, response, version, previous_answers=revision.answers)

    await record_link_access(context, link, action, "response", response.id)
    return CompanionResponse(
        **response.model_dump(),
        title=version.title,
        category=version.category,
        score=build_score(response.measure, response.score_total),
    )


async def _save_submission(
    context: Context,
    link: AuthorizedLink,
    response: Response,
    version: TemplateVersion,
    *,
    previous_answers: Answers | None,
) -> None:
    """Store `response` with the columns derived from its answers, open its help requests and notify."""
    response.mood_value = find_answer(version.prompts, response.answers, PromptType.MOOD_SCALE)
    response.emotions = find_answer(version.prompts, response.answers, PromptType.EMOTION_TAGS) or []
    response.need_help = find_answer(version.prompts, response.answers, PromptType.NEED_HELP)
    response.excerpt = build_excerpt(version.prompts, response.answers)
    response.measure = version.measure
    response.score_total = compute_score_total(version, response.answers)
    context.db_session.add(response)
    await context.db_session.flush()

    has_help_request = await open_help_requests(context, response, version, previous_answers)
    await create_notification(
        context,
        practitioner_id=link.record.practitioner_id,
        kind=NotificationKind.COMPLETION,
        ref_id=response.id,
        link_id=link.id,
        has_help_request=has_help_request,
    )
