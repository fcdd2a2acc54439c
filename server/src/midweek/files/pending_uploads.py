"""Tracks each upload from before its first byte until its `SharedFile` commits, so that a crash orphans no file.

Only a file that a `PendingUpload` names is ever deleted here, so an empty or unrelated database deletes none.
"""

from datetime import timedelta
from uuid import uuid4

from sqlalchemy import ColumnElement
from sqlmodel import col, delete

from midweek.core.context import Context, open_context
from midweek.core.errors import ValidationFailedError
from midweek.files.models import PendingUpload

UPLOAD_LIFETIME_HOURS = 24


async def start_upload(context: Context) -> str:
    """Commit a `PendingUpload`, and return its storage key."""
    storage_key = uuid4().hex
    expires_at = context.now + timedelta(hours=UPLOAD_LIFETIME_HOURS)
    context.db_session.add(PendingUpload(storage_key=storage_key, expires_at=expires_at))
    await context.commit()
    return storage_key


async def complete_upload(context: Context, storage_key: str) -> None:
    """Call this in the transaction that inserts the `SharedFile`."""
    if not await _delete_rows(context, col(PendingUpload.storage_key) == storage_key):
        await context.services.file_storage.delete_file(storage_key)
        raise ValidationFailedError({"file": f"the upload took more than {UPLOAD_LIFETIME_HOURS} hours"})


async def discard_upload(context: Context, storage_key: str) -> None:
    """Roll `context` back and delete the bytes, unless their `SharedFile` committed despite an error."""
    await context.db_session.rollback()
    # Committing `context` itself would run the after-commit callbacks of the failed transaction.
    async with open_context(context.runtime) as cleanup_context:
        await _delete_rows_and_files(cleanup_context, col(PendingUpload.storage_key) == storage_key)


async def delete_expired_uploads(context: Context) -> None:
    await _delete_rows_and_files(context, col(PendingUpload.expires_at) <= context.now)


async def _delete_rows_and_files(context: Context, condition: ColumnElement[bool]) -> None:
    for storage_key in await _delete_rows(context, condition):
        await context.services.file_storage.delete_file(storage_key)


async def _delete_rows(context: Context, condition: ColumnElement[bool]) -> list[str]:
    """Return their storage keys. The row lock decides between a completion and a concurrent cleanup."""
    statement = delete(PendingUpload).where(condition).returning(col(PendingUpload.storage_key))
    return list((await context.db_session.exec(statement)).scalars())
