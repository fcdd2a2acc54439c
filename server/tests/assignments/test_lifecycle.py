import pytest

from tests.support.api import list_items, read_error, read_json
from tests.support.care import GRATITUDE_JOURNAL


async def test_acceptance_check_6_daily_assignment_paused_on_day_3_has_no_slot_on_day_4(link, clock):
    assignment = await link.assign_template()
    clock.advance_time(days=2)
    await link.update_assignment(assignment, status="paused")
    clock.advance_time(days=1)

    statuses = await link.get_slot_statuses(assignment)

    assert list(statuses) == ["2027-01-13", "2027-01-14", "2027-01-15"]


async def test_pause_then_resume_leaves_no_slot_on_the_paused_dates(link, clock):
    assignment = await link.assign_template()
    await link.update_assignment(assignment, status="paused")
    clock.advance_time(days=4)
    await link.update_assignment(assignment, status="active")

    statuses = await link.get_slot_statuses(assignment, endDate="2027-01-18")

    assert statuses == {"2027-01-13": "missed", "2027-01-17": "due", "2027-01-18": "upcoming"}


async def test_paused_assignment_reports_the_date_of_its_pause(link, clock):
    assignment = await link.assign_template()
    await link.update_assignment(assignment, status="paused")
    clock.advance_time(days=3)

    repeated_pause = await link.update_assignment(assignment, status="paused")

    assert (repeated_pause["status"], repeated_pause["pausedSince"]) == ("paused", "2027-01-13")


async def test_cancelling_after_sending_leaves_no_trace_in_completion(link):
    assignment = await link.assign_template(GRATITUDE_JOURNAL, "once")

    await link.update_assignment(assignment, status="cancelled")

    assert (await link.get_overview())["dueSlotCount"] == 0


async def test_cancelling_keeps_responses_and_missed_slots(link):
    assignment = await link.assign_template(startDate="2027-01-12")
    await link.submit_answers(assignment, {"mood": 5}, "2027-01-13")

    await link.update_assignment(assignment, status="cancelled")

    assert await link.get_slot_statuses(assignment) == {"2027-01-12": "missed", "2027-01-13": "completed"}


async def test_repeated_cancellation_succeeds(link):
    assignment = await link.assign_template()
    await link.update_assignment(assignment, status="cancelled")

    assert (await link.update_assignment(assignment, status="cancelled"))["status"] == "cancelled"


@pytest.mark.parametrize("fields", [{"status": "active"}, {"status": "paused"}, {"note": "Later"}])
async def test_cancellation_is_final(link, fields):
    assignment = await link.assign_template()
    await link.update_assignment(assignment, status="cancelled")

    response = await link.practitioner.patch(f"/assignments/{assignment['id']}", json=fields)

    assert read_error(response) == (409, "invalid_status_transition")


@pytest.mark.parametrize(("day_count", "expected_status"), [(1, "active"), (2, "completed")])
async def test_recurring_assignment_is_completed_once_its_end_date_has_passed(link, clock, day_count, expected_status):
    await link.assign_template(endDate="2027-01-14")

    clock.advance_time(days=day_count)

    assert [assignment["status"] for assignment in await link.list_assignments()] == [expected_status]


async def test_completed_assignment_cannot_be_extended(link, clock):
    assignment = await link.assign_template(endDate="2027-01-13")
    clock.advance_time(days=1)

    response = await link.practitioner.patch(f"/assignments/{assignment['id']}", json={"endDate": "2027-02-01"})

    assert read_error(response) == (409, "invalid_status_transition")


async def test_edit_changes_only_the_given_fields(link):
    assignment = await link.assign_template(timeOfDay="20:00", endDate="2027-02-01", note="A word is plenty.")

    edited = await link.update_assignment(assignment, timeOfDay="07:30", endDate=None)

    assert (edited["timeOfDay"], edited["endDate"], edited["note"]) == ("07:30", None, "A word is plenty.")


@pytest.mark.parametrize("fields", [{"endDate": "2027-01-12"}, {"endDate": "9999-12-31"}, {"status": "completed"}])
async def test_invalid_edit_changes_nothing(link, fields):
    assignment = await link.assign_template(startDate="2027-01-10")

    response = await link.practitioner.patch(f"/assignments/{assignment['id']}", json={"note": "New", **fields})

    assert read_error(response) == (422, "validation_failed")
    assert await link.list_assignments() == [assignment]


async def test_list_item_counts_all_slots_and_shows_the_last_seven(link):
    assignment = await link.assign_template(startDate="2027-01-01")
    for due_date in ("2027-01-02", "2027-01-12"):
        await link.submit_answers(assignment, {"mood": 5}, due_date)

    (item,) = await link.list_assignments()

    assert (item["responseCount"], item["dueSlotCount"]) == (2, 13)
    assert [slot["status"] for slot in item["recentSlots"]] == ["missed"] * 5 + ["completed", "due"]


async def test_pages_list_running_assignments_before_newer_past_ones(link, clock):
    for note in ("oldest", "cancelled", "newest"):
        assignment = await link.assign_template(note=note)
        if note == "cancelled":
            await link.update_assignment(assignment, status="cancelled")
        clock.advance_time(minutes=1)
    path = f"/links/{link.id}/assignments"

    first_page = read_json(await link.practitioner.get(path, params={"limit": 1}))
    later_items = await list_items(link.practitioner, path, cursor=first_page["nextCursor"])

    assert [item["note"] for item in first_page["items"] + later_items] == ["newest", "oldest", "cancelled"]


@pytest.mark.parametrize(
    "params",
    [
        {"startDate": "2027-01-13", "endDate": "2027-01-12"},
        {"startDate": "2000-01-01", "endDate": "2100-12-31"},
        {"startDate": "0001-01-01"},
        {"endDate": "9999-12-31"},
    ],
)
async def test_invalid_slot_range_is_refused(link, params):
    assignment = await link.assign_template()

    response = await link.practitioner.get(f"/assignments/{assignment['id']}/slots", params=params)

    assert read_error(response) == (422, "validation_failed")
