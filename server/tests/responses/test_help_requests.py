import pytest

from tests.support.accounts import register_push_token
from tests.support.api import list_items, read_json


async def list_help_requests(link):
    return (await link.get_overview())["helpRequests"]


async def set_request_addressed(link, help_request, is_addressed=True):
    path = f"/help-requests/{help_request['id']}"
    return read_json(await link.practitioner.patch(path, json={"addressed": is_addressed}))


async def test_help_text_opens_a_request(link):
    response = await link.submit_check_in(need_help="Can we talk?")

    (help_request,) = await list_help_requests(link)

    assert (help_request["kind"], help_request["text"]) == ("need_help", "Can we talk?")
    assert (help_request["responseId"], help_request["addressedAt"]) == (response["id"], None)


async def test_blank_help_text_opens_no_request(link):
    await link.submit_check_in(need_help="  ")

    assert await list_help_requests(link) == []


async def test_phq9_item_9_opens_a_request_that_quotes_the_answer(link):
    await link.answer_measure("PHQ-9", 0, item_9="Several days")

    requests = await list_help_requests(link)

    assert [(item["kind"], item["text"], item["addressedAt"]) for item in requests] == [
        ("self_harm_item", "Several days", None)
    ]


async def test_high_phq9_total_without_item_9_opens_no_request(link):
    await link.answer_measure("PHQ-9", 24)

    assert await list_help_requests(link) == []


@pytest.mark.parametrize(("item_9", "expected_titles"), [("Several days", ["Activity completed"]), ("Not at all", [])])
async def test_only_a_help_request_is_pushed_with_completion_alerts_off(link, push_sender, item_9, expected_titles):
    await register_push_token(link.practitioner, "device")
    await link.practitioner.patch("/me", json={"notifyOnCompletion": False})

    await link.answer_measure("PHQ-9", 0, item_9=item_9)

    assert [push.title for _, push in push_sender.pushes] == expected_titles


async def test_self_harm_request_sorts_above_an_older_request(link, clock):
    await link.submit_check_in(need_help="Can we talk?")
    clock.advance_time(days=1)
    await link.answer_measure("PHQ-9", 0, item_9="Several days")

    assert [item["kind"] for item in await list_help_requests(link)] == ["self_harm_item", "need_help"]


async def test_request_stays_open_three_weeks_after_a_resubmission_without_it(link, clock):
    assignment = await link.assign_template()
    await link.submit_answers(assignment, {"mood": 3, "need_help": "Can we talk?"})
    await link.submit_answers(assignment, {"mood": 3})

    clock.advance_time(weeks=3)

    assert [(item["text"], item["addressedAt"]) for item in await list_help_requests(link)] == [("Can we talk?", None)]


async def test_client_stays_first_three_weeks_after_a_resubmission_without_the_request(link, create_link, clock):
    await create_link("Aaron Abbott")
    assignment = await link.assign_template()
    await link.submit_answers(assignment, {"mood": 3, "need_help": "Can we talk?"})
    await link.submit_answers(assignment, {"mood": 3})

    clock.advance_time(weeks=3)

    assert (await list_items(link.practitioner, "/clients"))[0]["linkId"] == link.id


async def test_reading_a_response_leaves_its_request_open(link):
    response = await link.submit_check_in(need_help="Can we talk?")

    await link.practitioner.post(f"/responses/{response['id']}/seen")

    assert [item["hasOpenHelpRequest"] for item in await link.list_responses()] == [True]


@pytest.mark.parametrize(
    ("texts", "expected_count"),
    [(["Help", "Help"], 1), (["Help", "Please call"], 2), (["Help", "", "Help"], 1)],
)
async def test_resubmission_opens_a_request_only_for_new_text(link, texts, expected_count):
    assignment = await link.assign_template()

    for mood, text in enumerate(texts, start=1):
        await link.submit_answers(assignment, {"mood": mood, "need_help": text})

    assert (await link.get_detail())["openHelpRequestCount"] == expected_count


async def test_editing_another_answer_does_not_reopen_an_addressed_request(link):
    assignment = await link.assign_template()
    await link.submit_answers(assignment, {"mood": 3, "need_help": "Help"})
    await set_request_addressed(link, *await list_help_requests(link))

    await link.submit_answers(assignment, {"mood": 4, "need_help": "Help"})

    assert (await link.get_detail())["openHelpRequestCount"] == 0


@pytest.mark.parametrize(("day_count", "expected_count"), [(6, 1), (7, 0)])
async def test_addressed_request_is_listed_only_in_its_window(link, clock, day_count, expected_count):
    await link.submit_check_in(need_help="Help")
    await set_request_addressed(link, *await list_help_requests(link))

    clock.advance_time(days=day_count)

    assert len(await list_help_requests(link)) == expected_count


async def test_addressing_can_be_undone(link):
    await link.submit_check_in(need_help="Help")
    help_request = await set_request_addressed(link, *await list_help_requests(link))

    await set_request_addressed(link, help_request, is_addressed=False)

    assert (await link.get_summary())["openHelpRequestCount"] == 1
