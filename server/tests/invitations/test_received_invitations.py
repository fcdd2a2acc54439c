"""Invitations from a client to a practitioner."""

import asyncio

import pytest

from tests.support.api import list_items, read_error, read_json
from tests.support.care import post_client_invitation, post_practitioner_invitation


async def invite_practitioner(client, email):
    return read_json(await post_client_invitation(client, email))


async def post_action(practitioner, invitation, action):
    return await practitioner.post(f"/invitations/{invitation['id']}/{action}")


async def list_statuses(practitioner):
    return [item["status"] for item in await list_items(practitioner, "/invitations")]


@pytest.fixture
async def invitation(practitioner, client):
    return await invite_practitioner(client, practitioner.email)


async def test_acceptance_check_4_invitation_created_15_days_ago_has_expired(practitioner, invitation, clock):
    clock.advance_time(days=15)

    assert read_error(await post_action(practitioner, invitation, "accept")) == (410, "invitation_expired")


async def test_received_invitation_shows_who_sent_it(practitioner, client, invitation):
    (item,) = await list_items(practitioner, "/invitations")

    assert (item["fromRole"], item["counterpartName"], item["counterpartEmail"]) == (
        "client",
        "Maya Okafor",
        client.email,
    )


async def test_accepted_invitation_adds_the_client(practitioner, invitation):
    await post_action(practitioner, invitation, "accept")

    assert [item["displayName"] for item in await list_items(practitioner, "/clients")] == ["Maya Okafor"]


async def test_accepted_invitation_is_listed_as_accepted(practitioner, invitation):
    await post_action(practitioner, invitation, "accept")

    assert await list_statuses(practitioner) == ["accepted"]


async def test_client_without_a_profile_name_is_listed_by_email(practitioner, create_client):
    client = await create_client(email="maya@example.com", display_name="")
    invitation = await invite_practitioner(client, practitioner.email)

    assert read_json(await post_action(practitioner, invitation, "accept"))["displayName"] == "maya@example.com"


async def test_practitioner_can_redeem_the_code_of_a_client(practitioner, client, invitation):
    link = read_json(await practitioner.post("/invitations/redeem", json={"code": invitation["code"]}))

    assert link["clientId"] == str(client.id)


@pytest.mark.parametrize("action", ["accept", "decline", "revoke"])
async def test_only_the_named_practitioner_can_act_on_an_invitation(create_practitioner, invitation, action):
    assert read_error(await post_action(await create_practitioner(), invitation, action)) == (404, "not_found")


@pytest.mark.parametrize(("first_action", "second_action"), [("decline", "accept"), ("accept", "decline")])
async def test_answer_to_an_invitation_is_final(practitioner, invitation, first_action, second_action):
    await post_action(practitioner, invitation, first_action)

    assert read_error(await post_action(practitioner, invitation, second_action)) == (409, "invitation_not_pending")


async def test_concurrent_accept_and_decline_have_one_winner(practitioner, invitation):
    responses = await asyncio.gather(
        *(post_action(practitioner, invitation, action) for action in ("accept", "decline"))
    )

    assert sorted(response.status_code for response in responses) == [200, 409]


async def test_expired_invitation_can_be_declined(practitioner, invitation, clock):
    clock.advance_time(days=15)

    await post_action(practitioner, invitation, "decline")

    assert await list_statuses(practitioner) == ["declined"]


@pytest.mark.parametrize(("day_count", "expected_count"), [(13, 1), (14, 0)])
async def test_pending_count_leaves_out_expired_invitations(practitioner, invitation, clock, day_count, expected_count):
    clock.advance_time(days=day_count)

    assert read_json(await practitioner.get("/invitations"))["pendingCount"] == expected_count


async def test_reply_is_the_same_whether_or_not_the_practitioner_exists(client, invitation):
    unknown_invitation = await invite_practitioner(client, "nobody@example.com")

    differing_fields = {name for name, value in invitation.items() if unknown_invitation[name] != value}

    assert differing_fields == {"id", "code", "inviteeEmail", "counterpartName", "counterpartEmail"}
    assert invitation["counterpartName"] == invitation["inviteeEmail"]


async def test_practitioner_who_signs_up_later_finds_the_invitation(client, create_practitioner):
    await invite_practitioner(client, "later@example.com")

    assert await list_statuses(await create_practitioner(email="later@example.com")) == ["pending"]


async def test_repeated_invitation_notifies_once(practitioner, client, invitation, event_publisher):
    await invite_practitioner(client, practitioner.email)

    assert [event.payload["refId"] for event in event_publisher.events] == [invitation["id"]]


@pytest.mark.parametrize("action", ["accept", "decline"])
async def test_answering_an_invitation_marks_its_notification_read(practitioner, invitation, action):
    await post_action(practitioner, invitation, action)

    assert read_json(await practitioner.get("/notifications"))["unreadCount"] == 0


async def test_accepting_also_accepts_the_invitation_sent_to_the_same_client(practitioner, client, invitation):
    await post_practitioner_invitation(practitioner, client.email, "Maya O.")

    read_json(await post_action(practitioner, invitation, "accept"))

    assert await list_statuses(practitioner) == ["accepted", "accepted"]


async def test_link_takes_the_name_from_the_invitation_sent_to_the_same_client(practitioner, client, invitation):
    await post_practitioner_invitation(practitioner, client.email, "Maya O.")

    link = read_json(await post_action(practitioner, invitation, "accept"))

    assert link["displayName"] == "Maya O."
