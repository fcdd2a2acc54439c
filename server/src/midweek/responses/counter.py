"""The number of a link's responses since its last session, at a cost that does not depend on when that was."""

from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, DateTime, ScalarSelect, Uuid, bindparam, func, literal_column, select
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col

from midweek.core.context import Context
from midweek.links.access import AuthorizedLink
from midweek.responses.models import Response, ResponseCounter


def _count_rows(link_id: ColumnElement[UUID], last_session_at: ColumnElement[datetime]) -> ScalarSelect[int]:
    start_at = func.coalesce(last_session_at, literal_column("'-infinity'"))
    return (
        select(func.count())
        .where(col(Response.link_id) == link_id, col(Response.created_at) >= start_at)
        .scalar_subquery()
    )


def select_response_count(link_id: ColumnElement[UUID], last_session_at: ColumnElement[datetime]) -> ColumnElement[Any]:
    """Use the counter, unless the last session has changed since the latest response; then there are few rows."""
    stored_count = select(col(ResponseCounter.response_count)).where(
        col(ResponseCounter.link_id) == link_id,
        col(ResponseCounter.last_session_at).is_not_distinct_from(last_session_at),
    )
    return func.coalesce(stored_count.scalar_subquery(), _count_rows(link_id, last_session_at))


_LINK_ID = bindparam("link_id", type_=Uuid)
_LAST_SESSION_AT = bindparam("last_session_at", type_=DateTime(timezone=True))
_NEW_COUNTER = insert(ResponseCounter).values(
    link_id=_LINK_ID, last_session_at=_LAST_SESSION_AT, response_count=_count_rows(_LINK_ID, _LAST_SESSION_AT)
)
_UPSERT_COUNTER = _NEW_COUNTER.on_conflict_do_update(
    index_elements=[col(ResponseCounter.link_id)],
    set_={name: _NEW_COUNTER.excluded[name] for name in ("last_session_at", "response_count")},
)


async def update_response_counter(context: Context, link: AuthorizedLink) -> None:
    """Call after a new response is flushed, on a link that was authorized for update."""
    connection = await context.db_session.connection()
    last_session_at = link.get_sessions(context.now).last_session_at
    await connection.execute(_UPSERT_COUNTER, {"link_id": link.id, "last_session_at": last_session_at})
