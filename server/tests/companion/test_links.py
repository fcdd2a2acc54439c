import pytest

from tests.support.api import list_items


async def test_link_carries_the_practitioner_name_and_availability_note(link):
    await link.practitioner.patch("/me", json={"availabilityNote": "I reply on weekdays."})

    (item,) = await list_items(link.client, "/companion/links")

    assert (item["practitionerName"], item["availabilityNote"]) == ("Dana Whitfield", "I reply on weekdays.")


@pytest.mark.parametrize("expected_text", ["not monitored continuously", "988", "911"])
async def test_link_carries_the_crisis_notice(link, expected_text):
    (item,) = await list_items(link.client, "/companion/links")

    assert expected_text in item["crisisNotice"]


async def test_link_does_not_reveal_the_name_that_the_practitioner_typed(link):
    await link.update_fields(displayName="Tuesday client")

    assert "Tuesday client" not in (await link.client.get("/companion/links")).text


@pytest.mark.parametrize(
    ("practitioner_switch", "link_switch", "expected"), [(True, True, True), (False, True, False), (True, False, False)]
)
async def test_messaging_needs_both_switches(link, practitioner_switch, link_switch, expected):
    await link.practitioner.patch("/me", json={"messagingEnabled": practitioner_switch})
    await link.update_fields(messagingEnabled=link_switch)

    (item,) = await list_items(link.client, "/companion/links")

    assert item["messagingEnabled"] is expected
