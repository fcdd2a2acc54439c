import asyncio

import pytest
from sqlmodel import select

from midweek.core.context import open_context
from midweek.responses.models import ResponseRevision
from tests.support.api import JSON_HEADERS, list_items, read_error, read_json
from tests.support.care import DAILY_MOOD


async def test_mood_emotions_and_help_text_are_derived_from_the_answers(link):
    response = await link.submit_check_in(mood=4, emotions=["Tired", "Anxious", "Tired"], need_help=" Can we talk? ")

    assert (response["moodValue"], response["emotions"]) == (4, ["Tired", "Anxious"])
    assert response["needHelp"] == "Can we talk?"


async def test_blank_optional_answers_are_dropped(link):
    response = await link.submit_check_in(emotions=[], reflection=None, need_help=" \n ")

    assert response["answers"] == {"mood": 5}


async def test_excerpt_is_the_start_of_the_written_answer_on_one_line(link):
    response = await link.submit_check_in(reflection="Long\n\nday " + "x" * 300)

    assert response["excerpt"] == "Long day " + "x" * 190 + "…"


async def test_first_response_completes_a_once_assignment(link):
    await link.submit_check_in()

    assert [assignment["status"] for assignment in await link.list_assignments()] == ["completed"]


async def test_once_response_keeps_the_date_of_its_first_submission_as_entry_date(link, clock):
    assignment = await link.assign_template(DAILY_MOOD, "once")
    clock.advance_time(days=60)
    await link.submit_answers(assignment, {"mood": 5})
    clock.advance_time(days=1)

    response = await link.submit_answers(assignment, {"mood": 6})

    assert (response["dueDate"], response["entryDate"]) == ("2027-01-13", "2027-03-14")


async def test_slot_answered_twice_has_one_response_with_the_later_answers(link):
    assignment = await link.assign_template()
    await link.submit_answers(assignment, {"mood": 3, "emotions": ["Sad"]})

    await link.submit_answers(assignment, {"mood": 8})

    assert [(item["moodValue"], item["emotions"]) for item in await link.list_responses()] == [(8, [])]


async def test_replaced_answers_are_kept_as_a_revision(link, runtime):
    assignment = await link.assign_template()
    await link.submit_answers(assignment, {"mood": 3})

    await link.submit_answers(assignment, {"mood": 8})

    async with open_context(runtime) as context:
        assert (await context.db_session.exec(select(ResponseRevision.answers))).all() == [{"mood": 3}]


async def test_identical_resubmission_changes_nothing(link, clock):
    assignment = await link.assign_template()
    response = await link.submit_answers(assignment, {"mood": 3, "reflection": "Rain"})
    clock.advance_time(hours=1)

    assert await link.submit_answers(assignment, {"reflection": "Rain ", "mood": 3, "emotions": []}) == response


async def test_concurrent_identical_submissions_notify_once(link, event_publisher):
    assignment = await link.assign_template()

    await asyncio.gather(*(link.submit_answers(assignment, {"mood": 3}) for _ in range(5)))

    assert [event.name for event in event_publisher.events].count("notification:new") == 1


async def test_response_notifies_the_practitioner(link):
    response = await link.submit_check_in()

    (notification,) = await list_items(link.practitioner, "/notifications")

    assert (notification["kind"], notification["refId"]) == ("completion", response["id"])


async def test_client_is_not_told_whether_a_response_was_seen(link):
    assert "seenByPractitioner" not in await link.submit_check_in()


async def test_slot_can_be_answered_thirty_days_late(link):
    assignment = await link.assign_template(startDate="2026-12-14")

    assert read_json(await link.put_response(assignment, {"mood": 5}))["entryDate"] == "2026-12-14"


@pytest.mark.parametrize("due_date", ["2027-01-15", "2026-12-14", "2026-12-13", "2000-01-01", "2100-12-31"])
async def test_early_overdue_or_missing_slot_is_not_answerable(link, clock, due_date):
    assignment = await link.assign_template(startDate="2026-12-14")
    clock.advance_time(days=1)

    assert read_error(await link.put_response(assignment, {"mood": 5}, due_date)) == (409, "slot_not_answerable")


async def test_cancelled_assignment_is_not_answerable(link):
    assignment = await link.assign_template(startDate="2027-01-12")
    await link.update_assignment(assignment, status="cancelled")

    assert read_error(await link.put_response(assignment, {"mood": 5})) == (409, "slot_not_answerable")


@pytest.mark.parametrize("due_date", ["0001-01-01", "9999-12-31", "today"])
async def test_invalid_due_date_is_refused(link, due_date):
    response = await link.put_response(await link.assign_template(), {"mood": 5}, due_date)

    assert read_error(response) == (422, "validation_failed")


@pytest.mark.parametrize(
    ("answers", "expected_field"),
    [
        ({}, "answers.mood"),
        ({"mood": 0}, "answers.mood"),
        ({"mood": 11}, "answers.mood"),
        ({"mood": 10**30}, "answers.mood"),
        ({"mood": 5.5}, "answers.mood"),
        ({"mood": True}, "answers.mood"),
        ({"mood": "5"}, "answers.mood"),
        ({"mood": 5, "emotions": "Sad"}, "answers.emotions"),
        ({"mood": 5, "emotions": ["Hungry"]}, "answers.emotions"),
        ({"mood": 5, "emotions": [{"name": "Sad"}]}, "answers.emotions"),
        ({"mood": 5, "reflection": 7}, "answers.reflection"),
        ({"mood": 5, "reflection": "a\x00b"}, "answers.reflection"),
        ({"mood": 5, "reflection": "x" * 20_001}, "answers.reflection"),
        ({"mood": 5, "weather": "Rain"}, "answers"),
        (["mood"], "answers"),
    ],
)
async def test_invalid_answers_name_the_prompt_and_are_not_stored(link, answers, expected_field):
    response = await link.put_response(await link.assign_template(), answers)

    assert read_error(response) == (422, "validation_failed")
    assert list(response.json()["fields"]) == [expected_field]
    assert await link.list_responses() == []


async def test_lone_surrogate_in_an_answer_is_refused(link):
    assignment = await link.assign_template()

    response = await link.client.put(
        f"/companion/assignments/{assignment['id']}/responses/2027-01-13",
        content=rb'{"answers": {"mood": 5, "reflection": "\ud83d"}}',
        headers=JSON_HEADERS,
    )

    assert read_error(response) == (422, "validation_failed")


async def test_error_does_not_quote_the_answers(link):
    response = await link.put_response(
        await link.assign_template(), {"mood": "secret", "emotions": ["secret"], "secret": "x"}
    )

    assert "secret" not in response.text
