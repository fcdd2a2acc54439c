"""Re-encrypts every encrypted column under the current key."""

from typing import Any

from sqlalchemy import Column, LargeBinary, bindparam, func, literal, select, tuple_, type_coerce, update
from sqlmodel import SQLModel

from midweek.core.context import Runtime
from midweek.core.encryption import KEY_ID_BYTES, EncryptedJson, EncryptedText

DEFAULT_BATCH_SIZE = 500


async def reencrypt_columns(runtime: Runtime, batch_size: int = DEFAULT_BATCH_SIZE) -> int:
    """Return the number of values re-encrypted. Each batch commits, so a rerun continues an interrupted run."""
    value_count = 0
    for table in SQLModel.metadata.tables.values():
        for column in table.columns:
            if isinstance(column.type, EncryptedText | EncryptedJson):
                value_count += await _reencrypt_column(runtime, column, batch_size)
    return value_count


async def _reencrypt_column(runtime: Runtime, column: Column[Any], batch_size: int) -> int:
    keyring = runtime.keyring
    key_columns = list(column.table.primary_key)
    ciphertext = type_coerce(column, LargeBinary)
    select_first_batch = (
        select(ciphertext, *key_columns)
        .where(func.substr(ciphertext, 1, KEY_ID_BYTES) != keyring.current_key_id)
        .order_by(*key_columns)
        .limit(batch_size)
        # The lock keeps a running server's write from being overwritten with the older value.
        .with_for_update(key_share=True)
    )
    update_value = (
        update(column.table)
        .where(*(key_column == bindparam(f"key_{index}") for index, key_column in enumerate(key_columns)))
        .values({column: bindparam("new_ciphertext", type_=LargeBinary)})
    )

    value_count = 0
    select_batch = select_first_batch
    while True:
        async with runtime.engine.begin() as connection:
            rows = (await connection.execute(select_batch)).all()
            if not rows:
                return value_count
            parameters = [
                {"new_ciphertext": keyring.encrypt(keyring.decrypt(old_ciphertext))}
                | {f"key_{index}": value for index, value in enumerate(key)}
                for old_ciphertext, *key in rows
            ]
            await connection.execute(update_value, parameters)
        value_count += len(rows)
        last_key = (
            literal(value, key_column.type) for value, key_column in zip(rows[-1][1:], key_columns, strict=True)
        )
        select_batch = select_first_batch.where(tuple_(*key_columns) > tuple_(*last_key))
