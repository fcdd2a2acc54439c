"""Creates and changes links. Reading them is in `queries`."""

from functools import partial
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, select

from midweek.accounts.models import Account, Client
from midweek.audit.models import AuditAction
from midweek.core.context import Context
from midweek.core.errors import ValidationFailedError
from midweek.core.schemas import MAX_DISPLAY_NAME_LENGTH
from midweek.links.access import AuthorizedLink, record_link_access
from midweek.links.models import ClientLink, LinkStatus
from midweek.links.schemas import LinkUpdate
from midweek.links.sessions import advance_sessions, reschedule_session, set_session_interval


async def activate_link(context: Context, *, practitioner_id: UUID, client_id: UUID, typed_name: str | None) -> UUID:
    """Create the pair's link, or reactivate the one that it has, and return its id.

    `typed_name` is the name that the practitioner gave the client in an invitation, if any.
    """
    result = await context.db_session.exec(
        select(Client.display_name, Account.email).join(Account).where(Client.id == client_id)
    )
    profile_name, email = result.one()
    link = ClientLink(
        practitioner_id=practitioner_id,
        client_id=client_id,
        display_name=typed_name or profile_name or email[:MAX_DISPLAY_NAME_LENGTH],
        created_at=context.now,
    )
    upsert_result = await context.db_session.exec(
        insert(ClientLink)
        .values(link.model_dump())
        .on_conflict_do_update(
            constraint="uq_client_link_practitioner_client",
            set_={
                "status": LinkStatus.ACTIVE,
                "archived_at": None,
                "display_name": typed_name or ClientLink.display_name,
            },
        )
        .returning(col(ClientLink.id))
    )
    link_id: UUID = upsert_result.scalar_one()
    _publish_link_change(context, practitioner_id, link_id)
    return link_id


async def update_link(context: Context, link: AuthorizedLink, update: LinkUpdate) -> None:
    """Apply `update` to a link that was authorized for update. After archiving, the caller pauses its assignments."""
    if update.display_name is not None:
        link.record.display_name = update.display_name
    if update.messaging_enabled is not None:
        link.record.messaging_enabled = update.messaging_enabled
    _update_sessions(context, link, update)

    if update.status is LinkStatus.ARCHIVED:
        _archive_link(context, link)
    elif update.status is LinkStatus.ACTIVE:
        link.record.status = LinkStatus.ACTIVE
        link.record.archived_at = None

    await record_link_access(context, link, AuditAction.UPDATE, "link", link.id)
    _publish_link_change(context, link.record.practitioner_id, link.id)


def _update_sessions(context: Context, link: AuthorizedLink, update: LinkUpdate) -> None:
    now, time_zone = context.now, link.practitioner_time_zone
    sessions = link.get_sessions(now)
    if "next_session_at" in update.model_fields_set:
        sessions = reschedule_session(
            sessions, update.next_session_at, update.session_edit_scope, now=now, time_zone=time_zone
        )
    if "session_interval_weeks" in update.model_fields_set:
        if update.session_interval_weeks is not None and sessions.next_session_at is None:
            reason = f"{update.session_interval_weeks} requires a nextSessionAt to repeat"
            raise ValidationFailedError({"sessionIntervalWeeks": reason})
        sessions = set_session_interval(sessions, update.session_interval_weeks)
    link.record.set_session_schedule(advance_sessions(sessions, now=now, time_zone=time_zone))


def _archive_link(context: Context, link: AuthorizedLink) -> None:
    link.record.status = LinkStatus.ARCHIVED
    link.record.archived_at = context.now
    # A series that kept running would report sessions that never took place once the link is restored.
    link.record.set_session_schedule(set_session_interval(link.get_sessions(context.now), None))
    context.run_after_commit(partial(context.event_publisher.close_channel, link.record.chat_channel_id))


def _publish_link_change(context: Context, practitioner_id: UUID, link_id: UUID) -> None:
    context.run_after_commit(
        partial(context.event_publisher.emit_to_account, practitioner_id, "link:changed", {"linkId": str(link_id)})
    )
