"""A practitioner's active links as plain tuples: hundreds of ORM objects are slow to load and to read."""

from datetime import date, datetime
from typing import Any, NamedTuple
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import Select
from sqlmodel import col

from midweek.accounts.models import Client, Practitioner
from midweek.core.context import Context
from midweek.links.access import ACTIVE_LINKS
from midweek.links.models import ClientLink
from midweek.links.sessions import advance_sessions, build_session_schedule


class ListedLink(NamedTuple):
    id: UUID
    channel_id: UUID
    display_name: str
    client_time_zone: ZoneInfo
    today: date
    """In the client's time zone."""
    next_session_at: datetime | None
    last_session_at: datetime | None
    has_session_today: bool
    """In the practitioner's time zone."""

    def get_client_date(self, instant: datetime) -> date:
        return instant.astimezone(self.client_time_zone).date()


_LINK_COLUMNS: Select[*tuple[Any, ...]] = ACTIVE_LINKS.with_only_columns(
    col(ClientLink.id),
    col(ClientLink.chat_channel_id),
    col(ClientLink.display_name),
    col(Client.time_zone),
    col(ClientLink.next_session_at),
    col(ClientLink.last_session_at),
    col(ClientLink.session_anchor_at),
    col(ClientLink.session_interval_weeks),
)


async def list_active_links(context: Context, practitioner: Practitioner) -> list[ListedLink]:
    now, time_zone = context.now, ZoneInfo(practitioner.time_zone)
    practitioner_date = now.astimezone(time_zone).date()
    connection = await context.db_session.connection()
    result = await connection.execute(_LINK_COLUMNS, {"actor_id": practitioner.id})

    links = []
    for link_id, channel_id, display_name, client_time_zone_name, *session_columns in result.all():
        client_time_zone = ZoneInfo(client_time_zone_name)
        sessions = advance_sessions(build_session_schedule(*session_columns), now=now, time_zone=time_zone)
        next_session_date = sessions.next_session_at and sessions.next_session_at.astimezone(time_zone).date()
        links.append(
            ListedLink(
                id=link_id,
                channel_id=channel_id,
                display_name=display_name,
                client_time_zone=client_time_zone,
                today=now.astimezone(client_time_zone).date(),
                next_session_at=sessions.next_session_at,
                last_session_at=sessions.last_session_at,
                has_session_today=next_session_date == practitioner_date,
            )
        )
    return links
