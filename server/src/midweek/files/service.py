from collections.abc import AsyncGenerator
from contextlib import aclosing

from sqlmodel import col, delete, select

from midweek.accounts.models import Role
from midweek.audit.models import AuditAction
from midweek.core.context import Context, Runtime
from midweek.core.errors import ForbiddenError
from midweek.core.pagination import PageRequest, apply_keyset, build_page
from midweek.core.schemas import Page
from midweek.files.encryption import decrypt_chunks, encrypt_chunks
from midweek.files.models import SharedFile
from midweek.files.pending_uploads import complete_upload, discard_upload, start_upload
from midweek.files.schemas import FileChangedEvent, SharedFileDetail
from midweek.files.upload import Upload
from midweek.links.access import Actor, AuthorizedLink, authorize_link, record_link_access
from midweek.notifications.channel_events import emit_channel_event


async def store_file(context: Context, actor: Actor, link: AuthorizedLink, upload: Upload) -> SharedFileDetail:
    """Store the bytes, then commit the row. A failure at any point leaves neither."""
    mime_type = await upload.read_mime_type()
    storage_key = await start_upload(context)
    ciphertext_chunks = encrypt_chunks(context.keyring, storage_key, upload.read_content())
    await context.services.file_storage.write_file(storage_key, ciphertext_chunks)
    try:
        await complete_upload(context, storage_key)
        # The link may have been archived during the upload.
        link = await authorize_link(context, actor, link.id)
        shared_file = SharedFile(
            link_id=link.id,
            uploader_role=link.actor_role,
            name=upload.name,
            mime_type=mime_type,
            size_bytes=upload.size_bytes,
            storage_key=storage_key,
            created_at=context.now,
        )
        context.db_session.add(shared_file)
        await record_link_access(context, link, AuditAction.CREATE, "file", shared_file.id)
        _publish_file_change(context, link, shared_file, is_deleted=False)
        await context.commit()
    except Exception:
        await discard_upload(context, storage_key)
        raise
    return SharedFileDetail.model_validate(shared_file)


async def list_files(context: Context, link: AuthorizedLink, page_request: PageRequest) -> Page[SharedFileDetail]:
    statement = select(SharedFile).where(SharedFile.link_id == link.id)
    result = await context.db_session.exec(
        apply_keyset(statement, page_request, col(SharedFile.created_at), col(SharedFile.id))
    )
    await record_link_access(context, link, AuditAction.LIST, "file")
    return build_page(
        result.all(),
        page_request,
        get_sort_key=lambda shared_file: (shared_file.created_at, shared_file.id),
        to_item=SharedFileDetail.model_validate,
    )


async def download_file(context: Context, link: AuthorizedLink, shared_file: SharedFile) -> AsyncGenerator[bytes, None]:
    """Audit the download and return the content, which can be read after `context` has closed."""
    await record_link_access(context, link, AuditAction.DOWNLOAD, "file", shared_file.id)
    return read_file_content(context.runtime, shared_file.storage_key)


async def read_file_content(runtime: Runtime, storage_key: str) -> AsyncGenerator[bytes, None]:
    """Yield the plaintext. Closing the generator closes the stored file."""
    async with aclosing(runtime.services.file_storage.read_file(storage_key)) as ciphertext_chunks:
        async for chunk in decrypt_chunks(runtime.keyring, storage_key, ciphertext_chunks):
            yield chunk


async def delete_file(context: Context, link: AuthorizedLink, shared_file: SharedFile) -> None:
    if link.actor_role is Role.CLIENT and shared_file.uploader_role is not Role.CLIENT:
        raise ForbiddenError(f"file {shared_file.id} was uploaded by the {shared_file.uploader_role}")
    await context.db_session.exec(delete(SharedFile).where(col(SharedFile.id) == shared_file.id))
    await record_link_access(context, link, AuditAction.DELETE, "file", shared_file.id)
    # Before the commit: after a failure the row remains and the request can be repeated, so no bytes are orphaned.
    await context.services.file_storage.delete_file(shared_file.storage_key)
    _publish_file_change(context, link, shared_file, is_deleted=True)


def _publish_file_change(context: Context, link: AuthorizedLink, shared_file: SharedFile, *, is_deleted: bool) -> None:
    event = FileChangedEvent(link_id=link.id, file_id=shared_file.id, is_deleted=is_deleted)
    emit_channel_event(context, link, "file:changed", event)
