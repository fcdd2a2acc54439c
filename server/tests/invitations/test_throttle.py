from tests.support.api import read_error, read_json
from tests.support.care import post_client_invitation, post_practitioner_invitation


async def exhaust_limit(client):
    return [await post_client_invitation(client, f"practitioner-{index}@example.com") for index in range(20)]


async def test_client_sends_at_most_20_invitations_a_day(client, practitioner):
    earlier_responses = await exhaust_limit(client)

    response = await post_client_invitation(client, practitioner.email)

    assert {earlier_response.status_code for earlier_response in earlier_responses} == {201}
    assert (read_error(response), response.headers["Retry-After"]) == ((429, "rate_limited"), "86400")


async def test_invitation_after_each_decline_stops_notifying_at_the_limit(client, practitioner, event_publisher):
    for _ in range(20):
        invitation = read_json(await post_client_invitation(client, practitioner.email))
        await practitioner.post(f"/invitations/{invitation['id']}/decline")

    await post_client_invitation(client, practitioner.email)

    assert [event.name for event in event_publisher.events] == ["notification:new"] * 20


async def test_limit_does_not_affect_another_client_at_the_same_ip_address(client, create_client, practitioner):
    await exhaust_limit(client)

    assert (await post_client_invitation(await create_client(), practitioner.email)).status_code == 201


async def test_practitioner_invites_200_clients_at_once(practitioner):
    emails = [f"client-{index}@example.com" for index in range(200)]

    responses = [await post_practitioner_invitation(practitioner, email) for email in emails]

    assert {response.status_code for response in responses} == {201}
