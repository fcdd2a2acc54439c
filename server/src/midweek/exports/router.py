from fastapi import APIRouter, status
from fastapi.responses import StreamingResponse

from midweek.accounts.dependencies import Reauthenticated
from midweek.core.context import RequestContext
from midweek.exports.archive import create_archive
from midweek.exports.service import export_client_record
from midweek.files.download import BINARY_SCHEMA, DownloadResponse
from midweek.links.dependencies import PractitionerLink

ZIP_MEDIA_TYPE = "application/zip"

router = APIRouter(tags=["exports"])


@router.get(
    "/links/{link_id}/export",
    response_class=StreamingResponse,
    responses={status.HTTP_200_OK: {"content": {ZIP_MEDIA_TYPE: {"schema": BINARY_SCHEMA}}}},
)
async def export_record(context: RequestContext, link: PractitionerLink, _: Reauthenticated) -> StreamingResponse:
    """The client's record as a ZIP of a printable record.html, record.json and files/."""
    record = await export_client_record(context, link)
    # Returns the database connection to the pool before the documents are rendered.
    await context.commit()
    file_name = f"midweek-record-{context.now.astimezone(link.practitioner_time_zone):%Y-%m-%d}.zip"
    return DownloadResponse(
        await create_archive(context.runtime, record), file_name=file_name, media_type=ZIP_MEDIA_TYPE
    )
