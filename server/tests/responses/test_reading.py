from tests.support.api import list_items, read_json
from tests.support.care import list_dates


async def test_detail_has_the_prompts_and_the_client_name(link):
    response = await link.submit_check_in()

    detail = read_json(await link.practitioner.get(f"/responses/{response['id']}"))

    assert [prompt["key"] for prompt in detail["prompts"]] == ["mood", "emotions", "reflection", "need_help"]
    assert detail["clientName"] == "Maya Okafor"


async def test_fetching_a_response_leaves_it_unseen(link):
    response = await link.submit_check_in()

    await link.practitioner.get(f"/responses/{response['id']}")

    assert (await link.get_detail())["unseenResponseCount"] == 1


async def test_seen_response_is_no_longer_counted(link):
    response = await link.submit_check_in()

    await link.practitioner.post(f"/responses/{response['id']}/seen")

    assert (await link.get_detail())["unseenResponseCount"] == 0


async def test_seen_response_has_its_notification_read(link):
    response = await link.submit_check_in()

    await link.practitioner.post(f"/responses/{response['id']}/seen")

    assert [item["read"] for item in await list_items(link.practitioner, "/notifications")] == [True]


async def test_replacement_makes_a_response_unseen_again(link):
    assignment = await link.assign_template()
    response = await link.submit_answers(assignment, {"mood": 3})
    await link.practitioner.post(f"/responses/{response['id']}/seen")

    await link.submit_answers(assignment, {"mood": 4})

    assert [item["seenByPractitioner"] for item in await link.list_responses()] == [False]


async def test_pages_list_responses_newest_first(link, clock):
    assignment = await link.assign_template()
    for due_date in list_dates("2027-01-13", 3):
        await link.submit_answers(assignment, {"mood": 5}, due_date)
        clock.advance_time(days=1)
    path = f"/links/{link.id}/responses"

    first_page = read_json(await link.practitioner.get(path, params={"limit": 2}))
    later_items = await list_items(link.practitioner, path, cursor=first_page["nextCursor"])

    assert [item["dueDate"] for item in first_page["items"] + later_items] == ["2027-01-15", "2027-01-14", "2027-01-13"]
