"""Loads everything that is stored about a link."""

from collections import defaultdict
from collections.abc import AsyncIterator
from typing import TypeVar
from uuid import UUID

from sqlmodel import SQLModel, col, select
from sqlmodel.sql.expression import SelectOfScalar

from midweek.accounts.models import Account, Practitioner
from midweek.assignments.models import Assignment
from midweek.audit.models import AuditAction
from midweek.core.context import Context
from midweek.exports.archive_paths import assign_archive_paths
from midweek.exports.schemas import (
    ClientRecord,
    ExportedAssignment,
    ExportedClient,
    ExportedFile,
    ExportedHelpRequest,
    ExportedLink,
    ExportedPractitioner,
    ExportedResponse,
    ExportedSubmission,
)
from midweek.files.models import SharedFile
from midweek.links.access import AuthorizedLink, record_link_access
from midweek.messages.history import get_last_sequence, load_messages
from midweek.messages.schemas import MessageDetail
from midweek.responses.models import HelpRequest, Response, ResponseRevision
from midweek.responses.scores import build_score
from midweek.templates.models import TemplateVersion

# Rows are decrypted and converted on the event loop, which serves other requests between two batches.
BATCH_ROW_COUNT = 100

ModelT = TypeVar("ModelT", bound=SQLModel)


async def export_client_record(context: Context, link: AuthorizedLink) -> ClientRecord:
    """Audit the export and return the record, without the content of its files."""
    await record_link_access(context, link, AuditAction.EXPORT, "link", link.id)
    practitioner = await context.db_session.get_one(Practitioner, link.record.practitioner_id)
    client_account = await context.db_session.get_one(Account, link.record.client_id)
    sessions = link.get_sessions(context.now)
    # A row is loaded before those that it refers to, so that a concurrent write leaves no dangling reference.
    messages = await _load_messages(context, link)
    responses = await _load_responses(context, link)
    return ClientRecord(
        exported_at=context.now,
        practitioner=ExportedPractitioner.model_validate(practitioner),
        client=ExportedClient(
            id=client_account.id,
            display_name=link.record.display_name,
            email=client_account.email,
            time_zone=link.client_time_zone.key,
        ),
        link=ExportedLink(
            id=link.id,
            created_at=link.record.created_at,
            last_session_at=sessions.last_session_at,
            next_session_at=sessions.next_session_at,
        ),
        assignments=await _load_assignments(context, link),
        responses=responses,
        messages=messages,
        files=await _load_files(context, link),
    )


async def _load_messages(context: Context, link: AuthorizedLink) -> list[MessageDetail]:
    return [
        message
        for first_sequence in range(1, await get_last_sequence(context, link) + 1, BATCH_ROW_COUNT)
        for message in await load_messages(context, link, first_sequence, first_sequence + BATCH_ROW_COUNT - 1)
    ]


async def _load_responses(context: Context, link: AuthorizedLink) -> list[ExportedResponse]:
    revisions: defaultdict[UUID, list[ResponseRevision]] = defaultdict(list)
    revision_query = select(ResponseRevision).join(Response).where(Response.link_id == link.id)
    async for revision in _stream_rows(context, revision_query.order_by(col(ResponseRevision.submitted_at))):
        revisions[revision.response_id].append(revision)

    help_requests: defaultdict[UUID, list[ExportedHelpRequest]] = defaultdict(list)
    help_request_query = select(HelpRequest).where(HelpRequest.link_id == link.id)
    async for help_request in _stream_rows(context, help_request_query.order_by(col(HelpRequest.created_at))):
        help_requests[help_request.response_id].append(ExportedHelpRequest.model_validate(help_request))

    response_query = select(Response).where(Response.link_id == link.id)
    return [
        _build_response(response, revisions[response.id], help_requests[response.id])
        async for response in _stream_rows(
            context, response_query.order_by(col(Response.entry_date), col(Response.created_at))
        )
    ]


def _build_response(
    response: Response, revisions: list[ResponseRevision], help_requests: list[ExportedHelpRequest]
) -> ExportedResponse:
    return ExportedResponse(
        **response.model_dump(),
        score=build_score(response.measure, response.score_total),
        revisions=[
            ExportedSubmission(**revision.model_dump(), score=build_score(response.measure, revision.score_total))
            for revision in revisions
        ],
        help_requests=help_requests,
    )


async def _load_assignments(context: Context, link: AuthorizedLink) -> list[ExportedAssignment]:
    query = select(Assignment, TemplateVersion).join(TemplateVersion).where(Assignment.link_id == link.id)
    today = link.get_client_date(context.now)
    return [
        ExportedAssignment(
            **assignment.model_dump(exclude={"status"}),
            status=assignment.get_status(today),
            title=template.title,
            instructions=template.instructions,
            prompts=template.prompts,
        )
        for assignment, template in await context.db_session.exec(query.order_by(col(Assignment.created_at)))
    ]


async def _load_files(context: Context, link: AuthorizedLink) -> list[ExportedFile]:
    query = select(SharedFile).where(SharedFile.link_id == link.id).order_by(col(SharedFile.created_at))
    shared_files = [shared_file async for shared_file in _stream_rows(context, query)]
    paths = assign_archive_paths(shared_files)
    return [ExportedFile(**shared_file.model_dump(), path=paths[shared_file.id]) for shared_file in shared_files]


async def _stream_rows(context: Context, query: SelectOfScalar[ModelT]) -> AsyncIterator[ModelT]:
    async for row in await context.db_session.stream_scalars(query.execution_options(yield_per=BATCH_ROW_COUNT)):
        yield row
