"""Invitations from a practitioner to a client."""

import asyncio
import re

import pytest

from tests.support.api import list_items, read_error, read_json
from tests.support.care import link_accounts, post_practitioner_invitation, redeem_code


@pytest.fixture
async def invitation(practitioner, client):
    return read_json(await post_practitioner_invitation(practitioner, client.email))


async def test_invitation_is_pending_for_fourteen_days(invitation):
    assert (invitation["status"], invitation["expiresAt"]) == ("pending", "2027-01-27T15:00:00Z")


async def test_code_has_six_characters_without_ambiguous_ones(invitation):
    assert re.fullmatch(r"[A-HJKMNP-Z2-9]{6}", invitation["code"])


async def test_invitation_does_not_reveal_that_the_email_has_an_account(invitation):
    assert invitation["clientId"] is None


async def test_redeemed_code_adds_the_client_under_the_typed_name(practitioner, client, invitation):
    await redeem_code(client, invitation["code"])

    assert [item["displayName"] for item in await list_items(practitioner, "/clients")] == ["Maya O."]


async def test_redeemed_code_reaches_the_sockets_of_the_practitioner(practitioner, client, invitation, event_publisher):
    link = read_json(await redeem_code(client, invitation["code"]))

    (event,) = event_publisher.events
    assert (event.target_id, event.name, event.payload) == (practitioner.id, "link:changed", {"linkId": link["id"]})


@pytest.mark.parametrize(
    "pattern", [" {lower} ", "{head}-{tail}", "{head} \u2013 {tail}", "midweek://invite/{head}{tail}"]
)
async def test_code_is_accepted_as_people_enter_it(client, invitation, pattern):
    code = invitation["code"]

    response = await redeem_code(client, pattern.format(lower=code.lower(), head=code[:3], tail=code[3:]))

    assert response.status_code == 200


@pytest.mark.parametrize("code", ["", "ABCDE", "ABCDEFG", "ABC\x00EF"])
async def test_malformed_code_is_refused(client, code):
    assert read_error(await redeem_code(client, code)) == (422, "validation_failed")


async def test_code_works_once(client, invitation):
    await redeem_code(client, invitation["code"])

    assert read_error(await redeem_code(client, invitation["code"])) == (409, "invitation_not_pending")


async def test_code_works_only_for_the_invited_email(create_client, invitation):
    assert read_error(await redeem_code(await create_client(), invitation["code"])) == (404, "not_found")


async def test_code_does_not_work_for_a_practitioner_with_the_invited_email(create_practitioner, client, invitation):
    same_person = await create_practitioner(email=client.email)

    response = await same_person.post("/invitations/redeem", json={"code": invitation["code"]})

    assert read_error(response) == (404, "not_found")


async def test_code_expires_after_fourteen_days(client, invitation, clock):
    clock.advance_time(days=14)

    assert read_error(await redeem_code(client, invitation["code"])) == (410, "invitation_expired")


async def test_revoked_code_is_refused(practitioner, client, invitation):
    await practitioner.post(f"/invitations/{invitation['id']}/revoke")

    assert read_error(await redeem_code(client, invitation["code"])) == (409, "invitation_not_pending")


async def test_ten_wrong_guesses_block_even_the_right_code(client, invitation):
    for _ in range(10):
        await redeem_code(client, "000000")

    assert read_error(await redeem_code(client, invitation["code"])) == (429, "rate_limited")


async def test_practitioner_cannot_accept_their_own_invitation(practitioner, invitation):
    assert read_error(await practitioner.post(f"/invitations/{invitation['id']}/accept")) == (404, "not_found")


async def test_inviting_the_same_email_in_another_case_returns_the_pending_invitation(practitioner, client, invitation):
    assert read_json(await post_practitioner_invitation(practitioner, f" {client.email.upper()} ")) == invitation


async def test_concurrent_invitations_to_one_email_create_one(practitioner):
    responses = await asyncio.gather(
        *(post_practitioner_invitation(practitioner, "maya@example.com") for _ in range(5))
    )

    assert len({read_json(response)["id"] for response in responses}) == 1


async def test_email_can_be_invited_again_after_expiry(practitioner, client, invitation, clock):
    clock.advance_time(days=15)

    await post_practitioner_invitation(practitioner, client.email)

    assert [item["status"] for item in await list_items(practitioner, "/invitations")] == ["pending", "expired"]


async def test_email_with_an_active_link_cannot_be_invited_again(link):
    assert read_error(await post_practitioner_invitation(link.practitioner, link.client.email)) == (
        409,
        "already_linked",
    )


async def test_client_of_another_practitioner_can_be_linked(link, create_practitioner):
    other_link = await link_accounts(await create_practitioner(), link.client)

    assert other_link.id != link.id


@pytest.mark.parametrize(
    ("email", "name", "expected_field"),
    [
        ("maya", "Maya", "inviteeEmail"),
        ("maya@example.com", " ", "inviteeName"),
        ("maya@example.com", "x" * 61, "inviteeName"),
    ],
)
async def test_invalid_invitation_names_the_field_and_is_not_stored(practitioner, email, name, expected_field):
    response = await post_practitioner_invitation(practitioner, email, name)

    assert list(response.json()["fields"]) == [expected_field]
    assert await list_items(practitioner, "/invitations") == []
