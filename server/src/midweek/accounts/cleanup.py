"""Deletes expired rows. Every query checks expiry itself, so this only bounds the size of the tables."""

from sqlalchemy import inspect
from sqlmodel import col, delete, select

from midweek.accounts.models import AuthSession, Challenge, ThrottleCounter
from midweek.core.context import Context


async def delete_expired_rows(context: Context) -> None:
    for model in (AuthSession, Challenge, ThrottleCounter):
        (primary_key,) = inspect(model, raiseerr=True).primary_key
        # SKIP LOCKED keeps this from deadlocking with a request or with another process.
        expired_keys = select(primary_key).where(col(model.expires_at) <= context.now).with_for_update(skip_locked=True)
        await context.db_session.exec(delete(model).where(primary_key.in_(expired_keys)))
