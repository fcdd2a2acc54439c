from uuid import UUID

import pytest

from tests.support.api import list_items, read_error, read_json
from tests.support.care import link_accounts, post_client_invitation, post_practitioner_invitation


@pytest.mark.parametrize("path", ["/clients", "/invitations", "/notifications"])
async def test_archived_client_disappears_from_the_lists_of_the_practitioner(link, path):
    await link.submit_check_in()

    await link.update_fields(status="archived")

    assert await list_items(link.practitioner, path) == []


@pytest.mark.parametrize("path", ["/companion/links", "/companion/slots"])
async def test_archived_link_disappears_from_the_companion_app(link, path):
    await link.assign_template()

    await link.update_fields(status="archived")

    assert await list_items(link.client, path) == []


async def test_archiving_closes_the_channel(link, event_publisher):
    await link.update_fields(status="archived")

    assert event_publisher.closed_channel_ids == [UUID(link.channel_id)]


async def test_archived_clients_are_listed_by_name_and_date_only(link, create_link):
    await create_link()
    await link.update_fields(status="archived")

    assert await list_items(link.practitioner, "/links/archived") == [
        {"linkId": link.id, "displayName": "Maya Okafor", "archivedAt": "2027-01-13T15:00:00Z"}
    ]


@pytest.mark.parametrize("fields", [{"displayName": "Maya"}, {"status": "archived"}])
async def test_archived_link_accepts_no_update_but_a_restore(link, fields):
    await link.update_fields(status="archived")

    assert read_error(await link.practitioner.patch(f"/links/{link.id}", json=fields)) == (404, "not_found")


async def test_another_practitioner_cannot_restore_a_link(link, create_practitioner):
    await link.update_fields(status="archived")

    response = await (await create_practitioner()).patch(f"/links/{link.id}", json={"status": "active"})

    assert read_error(response) == (404, "not_found")


async def test_restored_link_keeps_its_running_assignments_paused(link, clock):
    await link.assign_template(startDate="2027-01-10", endDate="2027-01-11")
    await link.assign_template()
    await link.update_fields(status="archived")

    await link.update_fields(status="active")

    assert [assignment["status"] for assignment in await link.list_assignments()] == ["paused", "completed"]


async def test_ten_archived_days_are_not_missed_slots(link, clock):
    assignment = await link.assign_template()
    await link.submit_answers(assignment, {"mood": 5})
    await link.update_fields(status="archived")
    clock.advance_time(days=10)
    await link.update_fields(status="active")
    await link.update_assignment(assignment, status="active")

    statuses = await link.get_slot_statuses(assignment, endDate="2027-01-23")

    assert statuses == {"2027-01-13": "completed", "2027-01-23": "due"}


async def test_sessions_do_not_repeat_while_a_link_is_archived(link, clock):
    await link.update_fields(nextSessionAt="2027-01-13T09:00:00-05:00", sessionIntervalWeeks=1)
    await link.update_fields(status="archived")
    clock.advance_time(weeks=10)

    detail = await link.update_fields(status="active")

    assert (detail["lastSessionAt"], detail["nextSessionAt"]) == ("2027-01-13T14:00:00Z", None)


async def test_new_invitation_reactivates_the_same_link_with_its_history(link):
    response = await link.submit_check_in()
    await link.update_fields(status="archived")

    new_link = await link_accounts(link.practitioner, link.client)

    assert new_link == link
    assert [item["id"] for item in await new_link.list_responses()] == [response["id"]]


@pytest.mark.parametrize("path", ["/invitations", "/notifications"])
async def test_archived_clients_own_invitation_disappears(practitioner, client, path):
    invitation = read_json(await post_client_invitation(client, practitioner.email))
    link = read_json(await practitioner.post(f"/invitations/{invitation['id']}/accept"))

    await practitioner.patch(f"/links/{link['id']}", json={"status": "archived"})

    assert await list_items(practitioner, path) == []


@pytest.mark.parametrize("path", ["/invitations", "/notifications"])
async def test_expired_invitations_from_and_to_an_archived_client_disappear(practitioner, client, clock, path):
    await post_client_invitation(client, practitioner.email)
    await post_practitioner_invitation(practitioner, client.email, "Maya")
    clock.advance_time(days=15)
    link = await link_accounts(practitioner, client)

    await link.update_fields(status="archived")

    assert await list_items(practitioner, path) == []


@pytest.mark.parametrize("path", ["/invitations", "/notifications"])
async def test_new_invitation_from_an_archived_client_is_listed(link, path):
    await link.update_fields(status="archived")

    await post_client_invitation(link.client, link.practitioner.email)

    assert len(await list_items(link.practitioner, path)) == 1
