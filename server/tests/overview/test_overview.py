from datetime import UTC, datetime

import pytest

from tests.support.api import read_error, read_json
from tests.support.care import DAILY_MOOD, GRATITUDE_JOURNAL, list_dates


async def answer_moods(link, first_date, moods):
    """Assign the daily check-in from `first_date`, and answer each date whose mood is not None."""
    assignment = await link.assign_template(startDate=first_date)
    for due_date, mood in zip(list_dates(first_date, len(moods)), moods, strict=True):
        if mood is not None:
            await link.submit_answers(assignment, {"mood": mood}, due_date)
    return assignment


async def test_acceptance_check_8_five_of_seven_responses_show_average_6_4_and_completion_71(link):
    await link.update_fields(nextSessionAt="2027-01-20T14:00:00-05:00")
    await answer_moods(link, "2027-01-07", [7, 5, None, 4, None, 8, 8])

    overview = await link.get_overview()

    assert (overview["averageMood"], overview["completionPercent"]) == (6.4, 71)


async def test_overview_without_slots_has_no_figures(link):
    overview = await link.get_overview()

    assert (overview["averageMood"], overview["completionPercent"], overview["dueSlotCount"]) == (None, None, 0)


async def test_chart_has_the_mean_of_each_date_and_gaps(link):
    await answer_moods(link, "2027-01-11", [7, None, 8])
    await link.submit_check_in(mood=5)

    overview = await link.get_overview()

    assert [mood["date"] for mood in overview["dailyMoods"]] == list_dates("2027-01-07", 7)
    assert [mood["value"] for mood in overview["dailyMoods"]] == [None, None, None, None, 7, None, 6.5]


async def test_completion_counts_the_open_slot_of_today_and_no_future_slot(link):
    await link.update_fields(nextSessionAt="2027-01-17T14:00:00-05:00")
    await answer_moods(link, "2027-01-11", [7])

    overview = await link.get_overview()

    assert (overview["responseCount"], overview["dueSlotCount"], overview["openSlotCount"]) == (1, 3, 1)


async def test_once_slot_moves_to_the_window_of_its_response(link):
    await link.submit_answers(await link.assign_template(DAILY_MOOD, "once", startDate="2027-01-02"), {"mood": 5})

    overview = await link.get_overview()

    assert (overview["completionPercent"], overview["previousCompletionPercent"]) == (100, None)


async def test_unanswered_once_slot_counts_weeks_later(link, clock):
    await link.assign_template(GRATITUDE_JOURNAL, "once")

    clock.advance_time(weeks=5)

    assert (await link.get_overview())["openSlotCount"] == 1


async def test_missed_slots_of_a_cancelled_assignment_still_count(link):
    await link.update_assignment(await answer_moods(link, "2027-01-11", [7]), status="cancelled")

    assert (await link.get_overview())["completionPercent"] == 50


async def test_earlier_week_is_compared_with_the_week_before_it(link):
    await answer_moods(link, "2026-12-30", [2, 6, 7])

    overview = await link.get_overview(endDate="2027-01-06")

    assert (overview["startDate"], overview["averageMood"], overview["completionPercent"]) == ("2026-12-31", 6.5, 29)
    assert (overview["previousAverageMood"], overview["previousCompletionPercent"]) == (2, 100)


async def test_window_ends_before_the_session_date_of_a_client_who_is_ahead(create_link):
    link = await create_link(time_zone="Asia/Tokyo")
    await link.update_fields(nextSessionAt="2027-01-15T18:00:00-05:00")

    overview = await link.get_overview()

    assert (overview["today"], overview["endDate"]) == ("2027-01-14", "2027-01-15")


async def test_window_is_unchanged_during_and_after_the_session(link, clock):
    await link.update_fields(nextSessionAt="2027-01-13T14:00:00-05:00", sessionIntervalWeeks=1)

    clock.set_time(datetime(2027, 1, 14, 4, 59, tzinfo=UTC))

    assert (await link.get_overview())["endDate"] == "2027-01-12"


@pytest.mark.parametrize(
    ("next_session_at", "expected_count"), [("2027-01-13T14:00:00-05:00", 1), ("2027-01-14T14:00:00-05:00", 0)]
)
async def test_entries_of_today_are_listed_apart_only_on_the_session_day(link, next_session_at, expected_count):
    await link.update_fields(nextSessionAt=next_session_at)
    await answer_moods(link, "2027-01-12", [5, 6])

    assert len((await link.get_overview())["todayResponses"]) == expected_count


async def test_emotions_of_the_window_are_ranked(link, clock):
    await link.submit_check_in(emotions=["Angry"])
    clock.advance_time(days=7)
    await link.submit_check_in(emotions=["Tired", "Sad"])
    await link.submit_check_in(emotions=["Tired", "Calm"])

    emotions = (await link.get_overview())["emotions"]

    assert emotions == [{"name": "Tired", "count": 2}, {"name": "Calm", "count": 1}, {"name": "Sad", "count": 1}]


async def test_excerpts_are_the_three_newest_written_responses_whatever_the_window(link, clock):
    for reflection in ("First", "Second", "Third", "", "Fourth"):
        await link.submit_check_in(reflection=reflection)
        clock.advance_time(weeks=2)

    excerpts = (await link.get_overview())["journalExcerpts"]

    assert [item["excerpt"] for item in excerpts] == ["Fourth", "Third", "Second"]


async def test_measure_shows_its_change_since_the_first_score(link, clock):
    for total in (17, 12, 8):
        await link.answer_measure("PHQ-9", total)
        clock.advance_time(weeks=2)

    (measure,) = (await link.get_overview())["measures"]

    assert [point["total"] for point in measure["points"]] == [17, 12, 8]
    assert (measure["change"], measure["reliableChange"]) == (-9, "improvement")


async def test_single_score_has_no_change(link):
    await link.answer_measure("GAD-7", 12)

    (measure,) = (await link.get_overview())["measures"]

    assert (measure["change"], measure["reliableChange"]) == (None, None)


async def test_long_measure_history_has_its_first_score_and_the_last_25(link, clock):
    for total in range(21, -1, -1):
        await link.answer_measure("GAD-7", total)
        clock.advance_time(minutes=1)
    for total in range(1, 7):
        await link.answer_measure("GAD-7", total)
        clock.advance_time(minutes=1)

    (measure,) = (await link.get_overview())["measures"]

    assert [point["total"] for point in measure["points"]] == [21, *range(18, -1, -1), 1, 2, 3, 4, 5, 6]


async def test_measure_bands_cover_its_range(link):
    await link.answer_measure("GAD-7", 12)

    (measure,) = (await link.get_overview())["measures"]

    assert [(band["minimum"], band["maximum"]) for band in measure["bands"]] == [(0, 4), (5, 9), (10, 14), (15, 21)]


@pytest.mark.parametrize(("day_count", "expected_average"), [(30, 8), (90, 5)])
async def test_mood_history_covers_the_requested_days(link, day_count, expected_average):
    await answer_moods(link, "2026-12-14", [2, 8])

    history = read_json(await link.practitioner.get(f"/links/{link.id}/mood", params={"dayCount": day_count}))

    assert (len(history["dailyMoods"]), history["averageMood"]) == (day_count, expected_average)


@pytest.mark.parametrize(
    "query", ["overview?endDate=0001-01-01", "overview?endDate=9999-12-31", "overview?endDate=soon", "mood?dayCount=7"]
)
async def test_invalid_parameter_is_refused(link, query):
    assert read_error(await link.practitioner.get(f"/links/{link.id}/{query}")) == (422, "validation_failed")


@pytest.mark.parametrize("end_date", ["2000-01-01", "2100-12-31"])
async def test_most_distant_windows_are_empty(link, end_date):
    await link.assign_template()

    assert (await link.get_overview(endDate=end_date))["dueSlotCount"] == 0
