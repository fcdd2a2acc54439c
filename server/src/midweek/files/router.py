from uuid import UUID

from fastapi import APIRouter, Request, status
from fastapi.responses import StreamingResponse

from midweek.accounts.dependencies import CurrentAccount
from midweek.core.context import RequestContext
from midweek.core.pagination import RequestedPage
from midweek.core.schemas import Page
from midweek.files import service
from midweek.files.content_type import MimeType
from midweek.files.download import BINARY_SCHEMA, DownloadResponse
from midweek.files.models import SharedFile
from midweek.files.multipart import FILE_FIELD_NAME
from midweek.files.request_body import open_upload
from midweek.files.schemas import SharedFileDetail
from midweek.links.access import authorize_record
from midweek.links.dependencies import ParticipantLink

UPLOAD_FORM_SCHEMA = {"type": "object", "properties": {FILE_FIELD_NAME: BINARY_SCHEMA}, "required": [FILE_FIELD_NAME]}

router = APIRouter(tags=["files"])


@router.get("/links/{link_id}/files")
async def list_files(
    context: RequestContext, link: ParticipantLink, page_request: RequestedPage
) -> Page[SharedFileDetail]:
    """Newest first."""
    return await service.list_files(context, link, page_request)


@router.post(
    "/links/{link_id}/files",
    status_code=status.HTTP_201_CREATED,
    openapi_extra={
        "requestBody": {"required": True, "content": {"multipart/form-data": {"schema": UPLOAD_FORM_SCHEMA}}}
    },
)
async def upload_file(
    request: Request, context: RequestContext, account: CurrentAccount, link: ParticipantLink
) -> SharedFileDetail:
    """Accepts a PDF, JPEG or PNG of up to 20 MB. The type comes from the content; the name may be percent-encoded."""
    # Returns the database connection to the pool for as long as the bytes arrive.
    await context.commit()
    return await service.store_file(context, account.profile, link, await open_upload(request))


@router.get(
    "/files/{file_id}",
    response_class=StreamingResponse,
    responses={status.HTTP_200_OK: {"content": {mime_type.value: {"schema": BINARY_SCHEMA} for mime_type in MimeType}}},
)
async def download_file(context: RequestContext, account: CurrentAccount, file_id: UUID) -> StreamingResponse:
    link, shared_file = await authorize_record(context, account.profile, SharedFile, file_id)
    return DownloadResponse(
        await service.download_file(context, link, shared_file),
        file_name=shared_file.name,
        media_type=shared_file.mime_type,
        size_bytes=shared_file.size_bytes,
    )


@router.delete("/files/{file_id}", status_code=status.HTTP_204_NO_CONTENT)
async def delete_file(context: RequestContext, account: CurrentAccount, file_id: UUID) -> None:
    """A client deletes only their own uploads. A message that attached the file gets `isAttachmentRemoved`."""
    link, shared_file = await authorize_record(context, account.profile, SharedFile, file_id)
    await service.delete_file(context, link, shared_file)
