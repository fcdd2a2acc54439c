from contextlib import aclosing

from sqlmodel import select

from midweek.core.context import Runtime, open_context
from midweek.core.encryption import KEY_ID_BYTES
from midweek.files.byte_reader import ByteReader
from midweek.files.encryption import encrypt_chunks
from midweek.files.models import SharedFile
from midweek.files.service import read_file_content


async def reencrypt_files(runtime: Runtime) -> int:
    """Re-encrypt every file that is not under the current key, and return their count.

    Each file is replaced atomically, so this can be interrupted and rerun, and can run beside the server.
    """
    async with open_context(runtime) as context:
        storage_keys = (await context.db_session.exec(select(SharedFile.storage_key))).all()
    return sum([await _reencrypt_file(runtime, storage_key) for storage_key in storage_keys])


async def _reencrypt_file(runtime: Runtime, storage_key: str) -> bool:
    file_storage = runtime.services.file_storage
    async with open_context(runtime) as context:
        # The lock makes a concurrent deletion wait, so that the write cannot restore deleted bytes.
        locked_file_id = await context.db_session.scalar(
            select(SharedFile.id).where(SharedFile.storage_key == storage_key).with_for_update()
        )
        if locked_file_id is None:
            return False
        async with aclosing(file_storage.read_file(storage_key)) as ciphertext_chunks:
            if runtime.keyring.uses_current_key(await ByteReader(ciphertext_chunks).peek(KEY_ID_BYTES)):
                return False
        async with aclosing(read_file_content(runtime, storage_key)) as content:
            await file_storage.write_file(storage_key, encrypt_chunks(runtime.keyring, storage_key, content))
        return True
