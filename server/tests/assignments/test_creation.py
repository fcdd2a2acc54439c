import asyncio
from datetime import UTC, datetime
from uuid import uuid4

import pytest

from tests.support.api import read_error, read_json
from tests.support.care import GRATITUDE_JOURNAL, link_accounts, post_assignment


async def test_sent_template_becomes_an_active_once_assignment_for_today(link):
    await link.assign_template(GRATITUDE_JOURNAL, "once")

    (assignment,) = await link.list_assignments()

    assert (assignment["title"], assignment["recurrence"]) == ("Gratitude journal", "once")
    assert (assignment["status"], assignment["startDate"]) == ("active", "2027-01-13")


async def test_start_date_defaults_to_the_date_of_a_client_who_is_ahead_of_the_practitioner(create_link, clock):
    link = await create_link(time_zone="Pacific/Auckland")
    clock.set_time(datetime(2027, 1, 13, 20, tzinfo=UTC))

    assert (await link.assign_template())["startDate"] == "2027-01-14"


async def test_assignment_names_its_measure(link):
    assert (await link.assign_template("PHQ-9", "once"))["measure"] == "phq9"


async def test_weekly_interval_defaults_to_one_week(link):
    assert (await link.assign_template(recurrence="weekly"))["intervalWeeks"] == 1


async def test_start_date_can_be_thirty_days_back(link):
    assert (await link.assign_template(startDate="2026-12-14"))["dueSlotCount"] == 31


async def test_note_limit_counts_code_points(link):
    assert (await link.assign_template(note="🙂" * 500))["note"] == "🙂" * 500


async def test_ten_concurrent_requests_with_one_idempotency_key_create_one_assignment(link):
    body = await link.build_assignment_body()

    responses = await asyncio.gather(
        *(post_assignment(link.practitioner, body, idempotency_key="a") for _ in range(10))
    )

    (assignment,) = await link.list_assignments()
    assert [read_json(response)["id"] for response in responses] == [assignment["id"]] * 10


async def test_concurrent_requests_for_two_links_with_one_idempotency_key_create_one_assignment(link, create_link):
    bodies = [await link.build_assignment_body(), await (await create_link()).build_assignment_body()]

    responses = await asyncio.gather(
        *(post_assignment(link.practitioner, body, idempotency_key="a") for body in bodies)
    )

    assert len({read_json(response)["id"] for response in responses}) == 1


async def test_repeated_idempotency_key_succeeds_after_its_body_has_become_invalid(link, clock):
    body = await link.build_assignment_body(startDate="2027-01-13")
    assignment = read_json(await post_assignment(link.practitioner, body, idempotency_key="a"))
    clock.advance_time(days=40)

    response = await post_assignment(link.practitioner, body, idempotency_key="a")

    assert read_json(response)["id"] == assignment["id"]


async def test_idempotency_key_is_scoped_to_its_sender(link, create_practitioner, client):
    other_link = await link_accounts(await create_practitioner(), client)
    await post_assignment(link.practitioner, await link.build_assignment_body(), idempotency_key="a")

    response = await post_assignment(
        other_link.practitioner, await other_link.build_assignment_body(), idempotency_key="a"
    )

    assert read_json(response)["linkId"] == other_link.id


async def test_missing_idempotency_key_is_named_in_the_error(link):
    response = await link.practitioner.post("/assignments", json=await link.build_assignment_body())

    assert list(response.json()["fields"]) == ["Idempotency-Key"]


async def test_unknown_template_is_not_found(link):
    response = await post_assignment(link.practitioner, await link.build_assignment_body(templateId=str(uuid4())))

    assert read_error(response) == (404, "not_found")


@pytest.mark.parametrize(
    ("fields", "expected_field"),
    [
        ({"recurrence": "hourly"}, "recurrence"),
        ({"title": "PHQ-9", "recurrence": "daily"}, "recurrence"),
        ({"recurrence": "weekly", "intervalWeeks": 5}, "intervalWeeks"),
        ({"recurrence": "daily", "intervalWeeks": 2}, "intervalWeeks"),
        ({"timeOfDay": "24:00"}, "timeOfDay"),
        ({"startDate": "2026-12-13"}, "startDate"),
        ({"startDate": "0001-01-01"}, "startDate"),
        ({"startDate": "9999-12-31"}, "startDate"),
        ({"startDate": "2027-02-30"}, "startDate"),
        ({"endDate": "2027-01-12"}, "endDate"),
        ({"endDate": "9999-12-31"}, "endDate"),
        ({"recurrence": "once", "endDate": "2027-01-20"}, "endDate"),
        ({"note": "x" * 501}, "note"),
        ({"note": "a\x00b"}, "note"),
    ],
)
async def test_invalid_assignment_names_the_field_and_is_not_stored(link, fields, expected_field):
    response = await post_assignment(link.practitioner, await link.build_assignment_body(**fields))

    assert read_error(response) == (422, "validation_failed")
    assert list(response.json()["fields"]) == [expected_field]
    assert await link.list_assignments() == []
