from datetime import UTC, datetime

import pytest

from tests.support.api import list_items
from tests.support.care import GRATITUDE_JOURNAL, link_accounts, list_dates


async def list_offered_dates(client):
    return [slot["dueDate"] for slot in await list_items(client, "/companion/slots")]


async def test_client_without_assignments_has_no_slots(link):
    assert await list_offered_dates(link.client) == []


async def test_slot_carries_its_prompts_and_the_note(link):
    await link.assign_template(note="A word is plenty.")

    (slot,) = await list_items(link.client, "/companion/slots")

    assert [prompt["key"] for prompt in slot["prompts"]] == ["mood", "emotions", "reflection", "need_help"]
    assert slot["note"] == "A word is plenty."


async def test_slot_of_a_measure_carries_its_instructions(link):
    await link.assign_template("GAD-7", "once")

    (slot,) = await list_items(link.client, "/companion/slots")

    assert slot["instructions"].startswith("Over the last")


async def test_unanswered_slots_of_the_last_seven_days_are_offered_newest_first(link):
    assignment = await link.assign_template(startDate="2027-01-01")
    await link.submit_answers(assignment, {"mood": 5}, "2027-01-13")

    assert await list_offered_dates(link.client) == list_dates("2027-01-06", 7)[::-1]


async def test_missed_slot_is_offered_after_the_assignment_has_ended(link):
    await link.assign_template(startDate="2027-01-10", endDate="2027-01-10")

    assert await list_offered_dates(link.client) == ["2027-01-10"]


async def test_paused_once_assignment_is_not_offered(link):
    await link.update_assignment(await link.assign_template(GRATITUDE_JOURNAL, "once"), status="paused")

    assert await list_offered_dates(link.client) == []


async def test_cancelled_assignment_is_not_offered(link):
    await link.update_assignment(await link.assign_template(startDate="2027-01-10"), status="cancelled")

    assert await list_offered_dates(link.client) == []


async def test_slots_come_from_every_practitioner_of_the_client(link, create_practitioner):
    other_link = await link_accounts(await create_practitioner(), link.client)
    await link.assign_template()
    await other_link.assign_template()

    slots = await list_items(link.client, "/companion/slots")

    assert {slot["linkId"] for slot in slots} == {link.id, other_link.id}


@pytest.mark.parametrize(
    ("start_date", "now", "expected_date"),
    [
        pytest.param("2027-03-13", datetime(2027, 3, 15, 3, 59, tzinfo=UTC), "2027-03-14", id="end of a 23-hour day"),
        pytest.param("2027-03-13", datetime(2027, 3, 15, 4, 0, tzinfo=UTC), "2027-03-15", id="after a 23-hour day"),
        pytest.param("2027-11-06", datetime(2027, 11, 8, 4, 59, tzinfo=UTC), "2027-11-07", id="end of a 25-hour day"),
        pytest.param("2027-11-06", datetime(2027, 11, 8, 5, 0, tzinfo=UTC), "2027-11-08", id="after a 25-hour day"),
    ],
)
async def test_slot_becomes_due_at_local_midnight_across_a_dst_change(link, clock, start_date, now, expected_date):
    await link.assign_template(startDate=start_date, timeOfDay="20:00")
    clock.set_time(now)

    newest_slot, *_ = await list_items(link.client, "/companion/slots")

    assert (newest_slot["dueDate"], newest_slot["timeOfDay"]) == (expected_date, "20:00")
