import pytest

from midweek.audit.models import AuditAction
from midweek.audit.service import record_audit_event
from midweek.core.context import open_context
from midweek.links.models import ClientLink, LinkStatus
from tests.support.auth_flows import WRONG_PASSWORD


@pytest.fixture
def insert_link(runtime, practitioner, create_client):
    async def insert_named_link(display_name, status=LinkStatus.ACTIVE):
        client = await create_client()
        async with open_context(runtime) as context:
            link = ClientLink(
                practitioner_id=practitioner.id,
                client_id=client.id,
                display_name=display_name,
                status=status,
                created_at=context.now,
            )
            context.db_session.add(link)
        return link

    return insert_named_link


async def record_access(practitioner, action, link):
    async with open_context(practitioner.runtime, "203.0.113.1") as context:
        await record_audit_event(
            context, actor_id=practitioner.id, action=action, resource_type="overview", link_id=link.id
        )


async def read_client_accesses(practitioner):
    items = (await practitioner.get("/access-log")).json()["items"]
    return [(item["action"], item["clientName"]) for item in items if item["linkId"]]


async def test_log_holds_only_the_practitioners_own_events_newest_first(auth_flows, practitioner, create_practitioner):
    await auth_flows.log_in((await create_practitioner()).email, WRONG_PASSWORD)
    await auth_flows.log_in(practitioner.email, WRONG_PASSWORD)

    items = (await practitioner.get("/access-log")).json()["items"]

    assert [(item["action"], item["outcome"]) for item in items] == [
        ("sign_in", "failure"),
        ("sign_in", "success"),
        ("sign_up", "success"),
    ]


async def test_log_continues_on_the_next_page(practitioner):
    first_page = (await practitioner.get("/access-log", params={"limit": 1})).json()

    last_page = (await practitioner.get("/access-log", params={"cursor": first_page["nextCursor"]})).json()

    assert [item["action"] for item in first_page["items"] + last_page["items"]] == ["sign_in", "sign_up"]


async def test_background_reads_are_left_out(practitioner, insert_link):
    await record_access(practitioner, AuditAction.LIST, await insert_link("Maya"))

    assert await read_client_accesses(practitioner) == []


async def test_repeated_reads_appear_once_an_hour_for_each_client(practitioner, clock, insert_link):
    maya, theo = await insert_link("Maya"), await insert_link("Theo")

    for link in (maya, maya, theo, maya, maya, maya):
        await record_access(practitioner, AuditAction.READ, link)
        clock.advance_time(minutes=15)

    assert await read_client_accesses(practitioner) == [("read", "Maya"), ("read", "Theo"), ("read", "Maya")]


async def test_every_export_appears(practitioner, insert_link):
    link = await insert_link("Maya")

    for _ in range(2):
        await record_access(practitioner, AuditAction.EXPORT, link)

    assert await read_client_accesses(practitioner) == [("export", "Maya")] * 2


async def test_archived_client_is_not_named(practitioner, insert_link):
    await record_access(practitioner, AuditAction.EXPORT, await insert_link("Maya", LinkStatus.ARCHIVED))

    assert await read_client_accesses(practitioner) == [("export", None)]
