from functools import partial
from uuid import UUID

from sqlalchemy import func, not_
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, select

from midweek.accounts.models import Account, Client, Practitioner
from midweek.audit.models import AuditAction
from midweek.audit.service import record_audit_event
from midweek.core.context import Context
from midweek.core.errors import ValidationFailedError
from midweek.core.pagination import PageRequest, apply_keyset, build_page
from midweek.core.schemas import MAX_DISPLAY_NAME_LENGTH, Page
from midweek.links.access import AuthorizedLink, list_authorized_links, record_link_access
from midweek.links.models import ClientLink, LinkStatus
from midweek.links.schemas import ArchivedLink, CompanionLink, LinkDetail, LinkUpdate
from midweek.links.sessions import advance_sessions, reschedule_session, set_session_interval
from midweek.messages.models import Channel
from midweek.responses.models import HelpRequest, Response

CRISIS_NOTICE = (
    "This app is not monitored continuously, and your practitioner may not see what you write right away. "
    "If you are in crisis, call or text 988, the Suicide & Crisis Lifeline. In an emergency, call 911."
)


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


async def get_link(context: Context, link: AuthorizedLink) -> LinkDetail:
    await record_link_access(context, link, AuditAction.LIST, "link", link.id)
    return await build_link_detail(context, link)


async def build_link_detail(context: Context, link: AuthorizedLink) -> LinkDetail:
    unread_messages = select(Channel.practitioner_unread_count).where(Channel.id == link.record.chat_channel_id)
    unseen_responses = select(func.count()).where(Response.link_id == link.id, not_(col(Response.seen_by_practitioner)))
    open_help_requests = select(func.count()).where(
        HelpRequest.link_id == link.id, col(HelpRequest.addressed_at).is_(None)
    )
    result = await context.db_session.exec(
        select(
            col(Account.email),
            func.coalesce(unread_messages.scalar_subquery(), 0),
            unseen_responses.scalar_subquery(),
            open_help_requests.scalar_subquery(),
        ).where(Account.id == link.record.client_id)
    )
    email, unread_message_count, unseen_response_count, open_help_request_count = result.one()
    sessions = link.get_sessions(context.now)
    return LinkDetail(
        **link.record.model_dump(exclude={"next_session_at", "last_session_at"}),
        next_session_at=sessions.next_session_at,
        last_session_at=sessions.last_session_at,
        email=email,
        client_time_zone=link.client_time_zone.key,
        unread_message_count=unread_message_count,
        unseen_response_count=unseen_response_count,
        open_help_request_count=open_help_request_count,
    )


async def list_archived_links(
    context: Context, practitioner: Practitioner, page_request: PageRequest
) -> Page[ArchivedLink]:
    query = select(ClientLink).where(
        ClientLink.practitioner_id == practitioner.id, ClientLink.status == LinkStatus.ARCHIVED
    )
    result = await context.db_session.exec(
        apply_keyset(query, page_request, col(ClientLink.archived_at), col(ClientLink.id))
    )
    await record_audit_event(context, actor_id=practitioner.id, action=AuditAction.LIST, resource_type="link")
    return build_page(
        result.all(),
        page_request,
        get_sort_key=lambda link: (link.archived_at, link.id),
        to_item=lambda link: ArchivedLink(
            link_id=link.id, display_name=link.display_name, archived_at=link.archived_at
        ),
    )


async def list_companion_links(context: Context, client: Client) -> list[CompanionLink]:
    links = await list_authorized_links(context, client)
    await record_audit_event(context, actor_id=client.id, action=AuditAction.LIST, resource_type="link")
    return [
        await build_companion_link(context, link) for link in sorted(links, key=lambda link: link.record.created_at)
    ]


async def build_companion_link(context: Context, link: AuthorizedLink) -> CompanionLink:
    unread_messages = select(Channel.client_unread_count).where(Channel.id == link.record.chat_channel_id)
    result = await context.db_session.exec(
        select(Practitioner, func.coalesce(unread_messages.scalar_subquery(), 0)).where(
            Practitioner.id == link.record.practitioner_id
        )
    )
    practitioner, unread_message_count = result.one()
    return CompanionLink(
        **link.record.model_dump(exclude={"next_session_at", "messaging_enabled"}),
        next_session_at=link.get_sessions(context.now).next_session_at,
        messaging_enabled=link.is_messaging_enabled,
        practitioner_name=practitioner.display_name,
        availability_note=practitioner.availability_note,
        crisis_notice=CRISIS_NOTICE,
        unread_message_count=unread_message_count,
    )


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
