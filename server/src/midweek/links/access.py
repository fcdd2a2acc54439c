"""Authorization of a client's data. Only this module constructs an `AuthorizedLink`.

A link that is missing, archived or someone else's raises the same `NotFoundError`. With `for_update`, the link's row
stays locked until the commit, which serializes the writes to its sessions, assignments and responses.
"""

from dataclasses import dataclass
from datetime import date, datetime
from typing import ClassVar, Protocol, TypeVar
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import bindparam, or_
from sqlmodel import col, select
from sqlmodel.sql.expression import Select

from midweek.accounts.models import Client, Practitioner, Role
from midweek.audit.models import AuditAction
from midweek.audit.service import record_audit_event
from midweek.core.context import Context
from midweek.core.errors import NotFoundError
from midweek.links.models import ClientLink, LinkStatus
from midweek.links.sessions import SessionSchedule, advance_sessions

Actor = Practitioner | Client
LinkQuery = Select[ClientLink, str, str, bool]


@dataclass(frozen=True)
class AuthorizedLink:
    """Proof that the account `actor_id` is a party to the link `record`."""

    record: ClientLink
    actor_id: UUID
    practitioner_time_zone: ZoneInfo
    client_time_zone: ZoneInfo
    is_messaging_enabled: bool
    """True when both the practitioner's switch and the link's are on."""

    @property
    def id(self) -> UUID:
        return self.record.id

    @property
    def actor_role(self) -> Role:
        return Role.PRACTITIONER if self.actor_id == self.record.practitioner_id else Role.CLIENT

    def get_client_date(self, instant: datetime) -> date:
        return instant.astimezone(self.client_time_zone).date()

    def get_sessions(self, now: datetime) -> SessionSchedule:
        return advance_sessions(self.record.get_session_schedule(), now=now, time_zone=self.practitioner_time_zone)


class LinkScopedModel(Protocol):
    __tablename__: ClassVar[str]
    id: UUID
    link_id: UUID


RecordT = TypeVar("RecordT", bound=LinkScopedModel)

# Built once, since one of them runs for most requests and socket events.
_OWN_LINKS = (
    select(ClientLink, Practitioner.time_zone, Client.time_zone, Practitioner.messaging_enabled)
    .join(Practitioner, col(Practitioner.id) == ClientLink.practitioner_id)
    .join(Client, col(Client.id) == ClientLink.client_id)
    .where(
        or_(
            col(ClientLink.practitioner_id) == bindparam("actor_id"), col(ClientLink.client_id) == bindparam("actor_id")
        )
    )
)
ACTIVE_LINKS = _OWN_LINKS.where(ClientLink.status == LinkStatus.ACTIVE)
_OWN_LINK_BY_ID = _OWN_LINKS.where(ClientLink.id == bindparam("resource_id"))
_ACTIVE_LINK_BY_ID = ACTIVE_LINKS.where(ClientLink.id == bindparam("resource_id"))
ACTIVE_LINK_BY_CHANNEL_ID = ACTIVE_LINKS.where(ClientLink.chat_channel_id == bindparam("resource_id"))


async def authorize_link(context: Context, actor: Actor, link_id: UUID, *, for_update: bool = False) -> AuthorizedLink:
    return await _authorize_by_query(context, actor, _ACTIVE_LINK_BY_ID, "link", link_id, for_update=for_update)


async def authorize_channel(context: Context, actor: Actor, channel_id: UUID) -> AuthorizedLink:
    return await _authorize_by_query(context, actor, ACTIVE_LINK_BY_CHANNEL_ID, "channel", channel_id, for_update=False)


async def authorize_link_restore(context: Context, practitioner: Practitioner, link_id: UUID) -> AuthorizedLink:
    """Authorize and lock a link whatever its status. Restoring is the only access to an archived link."""
    return await _authorize_by_query(context, practitioner, _OWN_LINK_BY_ID, "link", link_id, for_update=True)


async def authorize_record(
    context: Context, actor: Actor, model: type[RecordT], record_id: UUID, *, for_update: bool = False
) -> tuple[AuthorizedLink, RecordT]:
    """Authorize the link that the `model` row `record_id` belongs to, then load that row."""
    link_id = select(col(model.link_id)).where(col(model.id) == bindparam("resource_id")).scalar_subquery()
    query = ACTIVE_LINKS.where(ClientLink.id == link_id)
    link = await _authorize_by_query(context, actor, query, model.__tablename__, record_id, for_update=for_update)
    record = await context.db_session.get(model, record_id)
    if record is None:
        raise NotFoundError(model.__tablename__, record_id)
    return link, record


async def list_authorized_links(context: Context, actor: Actor) -> list[AuthorizedLink]:
    """Return every active link of `actor`, in no particular order."""
    rows = await context.db_session.exec(ACTIVE_LINKS, params={"actor_id": actor.id})
    return [_build_authorized_link(actor, *row) for row in rows]


async def record_link_access(
    context: Context, link: AuthorizedLink, action: AuditAction, resource_type: str, resource_id: UUID | None = None
) -> None:
    await record_audit_event(
        context,
        actor_id=link.actor_id,
        action=action,
        resource_type=resource_type,
        resource_id=resource_id,
        link_id=link.id,
    )


async def _authorize_by_query(
    context: Context, actor: Actor, query: LinkQuery, resource_type: str, resource_id: UUID, *, for_update: bool
) -> AuthorizedLink:
    if for_update:
        # `key_share` selects FOR NO KEY UPDATE, which does not block inserts that reference the link.
        query = query.with_for_update(of=ClientLink, key_share=True).execution_options(populate_existing=True)
    result = await context.db_session.exec(query, params={"actor_id": actor.id, "resource_id": resource_id})
    row = result.first()
    if row is None:
        raise NotFoundError(resource_type, resource_id)
    return _build_authorized_link(actor, *row)


def _build_authorized_link(
    actor: Actor,
    record: ClientLink,
    practitioner_time_zone: str,
    client_time_zone: str,
    is_practitioner_messaging_enabled: bool,
) -> AuthorizedLink:
    return AuthorizedLink(
        record=record,
        actor_id=actor.id,
        practitioner_time_zone=ZoneInfo(practitioner_time_zone),
        client_time_zone=ZoneInfo(client_time_zone),
        is_messaging_enabled=is_practitioner_messaging_enabled and record.messaging_enabled,
    )
