"""Reads links, as the practitioner and as the client sees them."""

from sqlalchemy import func, not_
from sqlmodel import col, select

from midweek.accounts.models import Account, Client, Practitioner
from midweek.audit.models import AuditAction
from midweek.audit.service import record_audit_event
from midweek.core.context import Context
from midweek.core.pagination import PageRequest, apply_keyset, build_page
from midweek.core.schemas import Page
from midweek.links.access import AuthorizedLink, list_authorized_links, record_link_access
from midweek.links.models import ClientLink, LinkStatus
from midweek.links.schemas import ArchivedLink, CompanionLink, LinkDetail
from midweek.messages.models import Channel
from midweek.responses.models import HelpRequest, Response

CRISIS_NOTICE = (
    "This app is not monitored continuously, and your practitioner may not see what you write right away. "
    "If you are in crisis, call or text 988, the Suicide & Crisis Lifeline. In an emergency, call 911."
)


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
