"""A practitioner's reading of responses."""

from sqlalchemy import ColumnElement, bindparam, exists
from sqlmodel import col, select

from midweek.assignments.models import Assignment
from midweek.audit.models import AuditAction
from midweek.core.context import Context
from midweek.core.pagination import PageRequest, apply_keyset, build_page
from midweek.core.schemas import Page
from midweek.links.access import AuthorizedLink, record_link_access
from midweek.notifications.models import NotificationKind
from midweek.notifications.service import mark_notifications_read
from midweek.responses.help_requests import IS_OPEN, list_help_requests
from midweek.responses.models import HelpRequest, Response
from midweek.responses.schemas import ResponseDetail, ResponseSummary
from midweek.responses.scores import build_score
from midweek.templates.models import Category, TemplateVersion

_HAS_OPEN_HELP_REQUEST = exists().where(col(HelpRequest.response_id) == Response.id, IS_OPEN)
_SUMMARIES = (
    select(Response, col(TemplateVersion.title), col(TemplateVersion.category), _HAS_OPEN_HELP_REQUEST)
    .select_from(Response)
    .join(Assignment)
    .join(TemplateVersion)
)
_LATEST_EXCERPTS = (
    _SUMMARIES.where(Response.link_id == bindparam("link_id"), col(Response.excerpt).is_not(None))
    .order_by(col(Response.submitted_at).desc(), col(Response.id).desc())
    .limit(bindparam("limit"))
)


async def list_responses(context: Context, link: AuthorizedLink, page_request: PageRequest) -> Page[ResponseSummary]:
    await record_link_access(context, link, AuditAction.LIST, "response")
    return await list_response_summaries(context, link, page_request)


async def list_response_summaries(
    context: Context, link: AuthorizedLink, page_request: PageRequest, *conditions: ColumnElement[bool]
) -> Page[ResponseSummary]:
    """Return a page of the link's matching responses, newest first. The caller audits the access."""
    query = _SUMMARIES.where(Response.link_id == link.id, *conditions)
    result = await context.db_session.exec(
        apply_keyset(query, page_request, col(Response.submitted_at), col(Response.id))
    )
    return build_page(
        result.all(),
        page_request,
        get_sort_key=lambda row: (row[0].submitted_at, row[0].id),
        to_item=lambda row: _build_summary(*row),
    )


async def list_latest_excerpts(context: Context, link: AuthorizedLink, limit: int) -> list[ResponseSummary]:
    """Return the newest responses that have written text. The caller audits the access."""
    result = await context.db_session.exec(_LATEST_EXCERPTS, params={"link_id": link.id, "limit": limit})
    return [_build_summary(*row) for row in result]


async def get_response(context: Context, link: AuthorizedLink, response: Response) -> ResponseDetail:
    result = await context.db_session.exec(
        select(TemplateVersion).join(Assignment).where(Assignment.id == response.assignment_id)
    )
    version = result.one()
    help_requests = await list_help_requests(context, link, col(HelpRequest.response_id) == response.id)
    has_open_help_request = any(help_request.addressed_at is None for help_request in help_requests)
    await record_link_access(context, link, AuditAction.READ, "response", response.id)
    return ResponseDetail(
        **dict(_build_summary(response, version.title, version.category, has_open_help_request)),
        client_name=link.record.display_name,
        instructions=version.instructions,
        prompts=version.prompts,
        help_requests=help_requests,
    )


async def mark_response_seen(context: Context, link: AuthorizedLink, response: Response) -> None:
    response.seen_by_practitioner = True
    await mark_notifications_read(
        context, practitioner_id=link.record.practitioner_id, kind=NotificationKind.COMPLETION, source_id=response.id
    )
    await record_link_access(context, link, AuditAction.UPDATE, "response", response.id)


def _build_summary(response: Response, title: str, category: Category, has_open_help_request: bool) -> ResponseSummary:
    return ResponseSummary(
        **response.model_dump(),
        title=title,
        category=category,
        score=build_score(response.measure, response.score_total),
        has_open_help_request=has_open_help_request,
    )
