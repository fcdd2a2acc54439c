"""Keyset pagination in descending order. A cursor is the encoded sort key of a page's last row."""

import base64
from collections.abc import Callable, Sequence
from dataclasses import dataclass
from datetime import date, datetime
from typing import Annotated, Any, TypeVar
from uuid import UUID

from fastapi import Depends, Query
from pydantic import Field, TypeAdapter
from pydantic_core import from_json, to_json
from sqlalchemy import Select, SQLColumnExpression, literal, tuple_

from midweek.core.errors import ValidationFailedError
from midweek.core.schemas import BoundedDate, BoundedDatetime, Page

DEFAULT_PAGE_SIZE = 50
MAX_PAGE_SIZE = 100
MAX_CURSOR_LENGTH = 200

RowT = TypeVar("RowT")
ItemT = TypeVar("ItemT")
SelectT = TypeVar("SelectT", bound=Select[*tuple[Any, ...]])

_SORT_KEY_ADAPTERS: dict[type, TypeAdapter[Any]] = {
    datetime: TypeAdapter(BoundedDatetime),
    date: TypeAdapter(BoundedDate),
    UUID: TypeAdapter(UUID),
    int: TypeAdapter(Annotated[int, Field(ge=0, lt=2**63)]),
}


@dataclass(frozen=True)
class PageRequest:
    cursor: str | None = None
    limit: int = DEFAULT_PAGE_SIZE


async def get_page_request(
    cursor: Annotated[str | None, Query(max_length=MAX_CURSOR_LENGTH)] = None,
    limit: Annotated[int, Query(ge=1, le=MAX_PAGE_SIZE)] = DEFAULT_PAGE_SIZE,
) -> PageRequest:
    return PageRequest(cursor, limit)


RequestedPage = Annotated[PageRequest, Depends(get_page_request)]


def apply_keyset(statement: SelectT, page_request: PageRequest, *sort_columns: SQLColumnExpression[Any]) -> SelectT:
    """Restrict `statement` to the requested page, plus one row that tells `build_page` whether another follows.

    `sort_columns` are non-null datetime, date, UUID or bigint columns that are unique together.
    """
    sort_key = tuple_(*sort_columns)
    if page_request.cursor:
        statement = statement.where(sort_key < tuple_(*_decode_cursor(page_request.cursor, sort_key.type.types)))
    return statement.order_by(*(column.desc() for column in sort_columns)).limit(page_request.limit + 1)


def build_page(
    rows: Sequence[RowT],
    page_request: PageRequest,
    *,
    get_sort_key: Callable[[RowT], tuple[object, ...]],
    to_item: Callable[[RowT], ItemT],
) -> Page[ItemT]:
    """`rows` is the result of a statement from `apply_keyset`; `get_sort_key` returns a row's `sort_columns`."""
    page_rows = rows[: page_request.limit]
    next_cursor = _encode_cursor(get_sort_key(page_rows[-1])) if len(rows) > page_request.limit else None
    return Page(items=[to_item(row) for row in page_rows], next_cursor=next_cursor)


def _encode_cursor(sort_key: tuple[object, ...]) -> str:
    return base64.urlsafe_b64encode(to_json(sort_key)).decode()


def _decode_cursor(cursor: str, column_types: Sequence[Any]) -> list[SQLColumnExpression[Any]]:
    adapters = [
        _SORT_KEY_ADAPTERS[getattr(column_type, "impl_instance", column_type).python_type]
        for column_type in column_types
    ]
    try:
        values = from_json(base64.urlsafe_b64decode(cursor))
        return [
            literal(adapter.validate_python(value), column_type)
            for value, adapter, column_type in zip(values, adapters, column_types, strict=True)
        ]
    except (TypeError, ValueError):
        reason = f"expected the nextCursor of an earlier page (got str of length {len(cursor)})"
        raise ValidationFailedError({"cursor": reason}) from None
