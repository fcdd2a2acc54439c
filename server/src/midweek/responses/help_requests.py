from datetime import date

from sqlalchemy import ColumnElement, bindparam, or_
from sqlmodel import col, select

from midweek.assignments.models import Assignment
from midweek.audit.models import AuditAction
from midweek.core.context import Context
from midweek.links.access import AuthorizedLink, record_link_access
from midweek.responses.answers import find_answer
from midweek.responses.models import Answers, HelpRequest, HelpRequestKind, Response
from midweek.responses.schemas import HelpRequestDetail
from midweek.responses.scores import find_self_harm_answer
from midweek.templates.models import TemplateVersion
from midweek.templates.prompts import PromptType

IS_OPEN = col(HelpRequest.addressed_at).is_(None)
IS_SELF_HARM = col(HelpRequest.kind) == HelpRequestKind.SELF_HARM_ITEM

_DETAILS = (
    select(HelpRequest, TemplateVersion.title)
    .join(Response, col(Response.id) == HelpRequest.response_id)
    .join(Assignment)
    .join(TemplateVersion)
    .order_by(IS_OPEN.desc(), IS_SELF_HARM.desc(), col(HelpRequest.created_at), col(HelpRequest.id))
)
_OPEN_OR_DATED_DETAILS = _DETAILS.where(
    HelpRequest.link_id == bindparam("link_id"),
    or_(IS_OPEN, col(HelpRequest.entry_date).between(bindparam("start_date"), bindparam("end_date"))),
)


async def open_help_requests(
    context: Context, response: Response, version: TemplateVersion, previous_answers: Answers | None
) -> bool:
    """Open the help requests that the answers of `response` call for, and return whether any was opened.

    One that the replaced `previous_answers` also called for, or that is still open, is not opened again.
    """
    new_requests = _extract_kinds_and_texts(version, response.answers)
    if new_requests and previous_answers is not None:
        result = await context.db_session.exec(
            select(HelpRequest.kind, HelpRequest.text).where(HelpRequest.response_id == response.id, IS_OPEN)
        )
        new_requests -= _extract_kinds_and_texts(version, previous_answers) | {(kind, text) for kind, text in result}

    context.db_session.add_all(
        HelpRequest(
            link_id=response.link_id,
            response_id=response.id,
            kind=kind,
            text=text,
            entry_date=response.entry_date,
            created_at=context.now,
        )
        for kind, text in new_requests
    )
    return bool(new_requests)


async def list_help_requests(
    context: Context, link: AuthorizedLink, condition: ColumnElement[bool]
) -> list[HelpRequestDetail]:
    """Order the link's matching requests: open before addressed, then the self-harm item first, then oldest first."""
    result = await context.db_session.exec(_DETAILS.where(HelpRequest.link_id == link.id, condition))
    return [_build_detail(*row) for row in result]


async def list_open_or_dated_help_requests(
    context: Context, link: AuthorizedLink, start_date: date, end_date: date
) -> list[HelpRequestDetail]:
    """Return the open requests and those of the entries from `start_date` through `end_date`, in the same order."""
    parameters = {"link_id": link.id, "start_date": start_date, "end_date": end_date}
    result = await context.db_session.exec(_OPEN_OR_DATED_DETAILS, params=parameters)
    return [_build_detail(*row) for row in result]


async def set_help_request_addressed(
    context: Context, link: AuthorizedLink, help_request: HelpRequest, *, is_addressed: bool
) -> HelpRequestDetail:
    help_request.addressed_at = (help_request.addressed_at or context.now) if is_addressed else None
    await record_link_access(context, link, AuditAction.UPDATE, "help_request", help_request.id)
    (detail,) = await list_help_requests(context, link, col(HelpRequest.id) == help_request.id)
    return detail


def _build_detail(help_request: HelpRequest, title: str) -> HelpRequestDetail:
    return HelpRequestDetail(**help_request.model_dump(), title=title)


def _extract_kinds_and_texts(version: TemplateVersion, answers: Answers) -> set[tuple[HelpRequestKind, str]]:
    texts = {
        HelpRequestKind.NEED_HELP: find_answer(version.prompts, answers, PromptType.NEED_HELP),
        HelpRequestKind.SELF_HARM_ITEM: find_self_harm_answer(version, answers),
    }
    return {(kind, text) for kind, text in texts.items() if text}
