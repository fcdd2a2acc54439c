from dataclasses import replace
from datetime import date

import pytest

from midweek.assignments.slots import (
    PauseInterval,
    Recurrence,
    Schedule,
    add_pause,
    count_slots,
    end_pause,
    get_cutoff_date,
    is_slot_answerable,
    list_offered_slots,
    list_recent_slots,
    list_slots,
)


def get_march_date(day):
    return date(2027, 3, day)


ONCE = Schedule(Recurrence.ONCE, get_march_date(1))
DAILY = Schedule(Recurrence.DAILY, get_march_date(1))
BIWEEKLY = Schedule(Recurrence.WEEKLY, get_march_date(1), interval_weeks=2)


def get_statuses(schedule, *, today, end_day, answered_days=()):
    """Map each slot's day of March to its status."""
    slots = list_slots(
        schedule,
        {get_march_date(day) for day in answered_days},
        start_date=date(2027, 2, 1),
        end_date=get_march_date(end_day),
        today=get_march_date(today),
    )
    return {slot.due_date.day: slot.status for slot in slots}


def pause_schedule(schedule, day):
    return replace(schedule, pause_intervals=add_pause(schedule, today=get_march_date(day)))


def resume_schedule(schedule, day):
    return replace(schedule, pause_intervals=end_pause(schedule, today=get_march_date(day)))


def cancel_schedule(schedule, day, answered_days=()):
    answered_dates = {get_march_date(answered_day) for answered_day in answered_days}
    return replace(schedule, cutoff_date=get_cutoff_date(schedule, answered_dates, today=get_march_date(day)))


def test_daily_slots_take_their_status_from_today_and_the_responses():
    statuses = get_statuses(DAILY, today=3, end_day=4, answered_days=[1])

    assert statuses == {1: "completed", 2: "missed", 3: "due", 4: "upcoming"}


def test_daily_slots_include_the_end_date_and_stop_there():
    statuses = get_statuses(replace(DAILY, end_date=get_march_date(2)), today=9, end_day=9)

    assert statuses == {1: "missed", 2: "missed"}


def test_there_is_no_slot_before_the_start_date():
    assert count_slots(DAILY, today=date(2027, 2, 28)) == 0


def test_once_slot_stays_due_however_late():
    assert get_statuses(ONCE, today=31, end_day=31) == {1: "due"}


def test_paused_once_assignment_has_no_slot():
    assert get_statuses(pause_schedule(ONCE, 2), today=2, end_day=31) == {}


def test_resumed_once_assignment_is_due_again():
    assert get_statuses(resume_schedule(pause_schedule(ONCE, 2), 9), today=9, end_day=31) == {1: "due"}


@pytest.mark.parametrize(
    ("today", "expected"),
    [(14, {1: "due", 15: "upcoming", 29: "upcoming"}), (15, {1: "missed", 15: "due", 29: "upcoming"})],
)
def test_weekly_slot_is_due_until_the_next_one(today, expected):
    assert get_statuses(BIWEEKLY, today=today, end_day=31) == expected


def test_last_weekly_slot_is_missed_once_the_end_date_has_passed():
    assert get_statuses(replace(BIWEEKLY, end_date=get_march_date(3)), today=4, end_day=31) == {1: "missed"}


def test_pause_keeps_the_slot_of_its_own_day():
    assert get_statuses(pause_schedule(DAILY, 2), today=2, end_day=9) == {1: "missed", 2: "due"}


def test_resume_brings_slots_back_from_its_own_day():
    schedule = resume_schedule(pause_schedule(DAILY, 1), 5)

    assert get_statuses(schedule, today=5, end_day=6) == {1: "missed", 5: "due", 6: "upcoming"}


@pytest.mark.parametrize("resume_day", [3, 4])
def test_pause_that_covered_no_date_is_dropped(resume_day):
    assert resume_schedule(pause_schedule(DAILY, 3), resume_day) == DAILY


def test_weekly_slots_keep_their_weekday_after_a_pause():
    schedule = resume_schedule(pause_schedule(BIWEEKLY, 2), 17)

    assert get_statuses(schedule, today=17, end_day=31) == {1: "missed", 29: "upcoming"}


def test_cancellation_keeps_answered_and_missed_slots_and_drops_the_due_one():
    schedule = cancel_schedule(DAILY, 3, answered_days=[1])

    assert get_statuses(schedule, today=9, end_day=9, answered_days=[1]) == {1: "completed", 2: "missed"}


def test_cancellation_keeps_the_answered_slot_of_its_own_day():
    schedule = cancel_schedule(DAILY, 1, answered_days=[1])

    assert get_statuses(schedule, today=9, end_day=9, answered_days=[1]) == {1: "completed"}


@pytest.mark.parametrize("schedule", [ONCE, BIWEEKLY])
def test_cancellation_drops_a_slot_that_is_still_due_days_later(schedule):
    assert get_statuses(cancel_schedule(schedule, 5), today=31, end_day=31) == {}


def test_recent_slots_reach_back_across_a_pause():
    schedule = replace(DAILY, pause_intervals=(PauseInterval(get_march_date(5), get_march_date(20)),))

    slots = list_recent_slots(schedule, set(), today=get_march_date(21), limit=4)

    assert [slot.due_date.day for slot in slots] == [3, 4, 20, 21]


def test_offered_slots_are_the_due_one_and_those_missed_in_the_last_seven_days():
    slots = list_offered_slots(DAILY, {get_march_date(18)}, today=get_march_date(20))

    assert [slot.due_date.day for slot in slots] == [13, 14, 15, 16, 17, 19, 20]


@pytest.mark.parametrize(("today", "expected_days"), [(21, [1, 15]), (22, [15])])
def test_missed_weekly_slot_is_offered_for_seven_days_after_it_was_last_due(today, expected_days):
    slots = list_offered_slots(BIWEEKLY, set(), today=get_march_date(today))

    assert [slot.due_date.day for slot in slots] == expected_days


@pytest.mark.parametrize(
    ("today", "expected"),
    [(date(2027, 2, 28), False), (date(2027, 3, 1), True), (date(2027, 3, 31), True), (date(2027, 4, 1), False)],
)
def test_daily_slot_is_answerable_from_its_date_to_thirty_days_late(today, expected):
    assert is_slot_answerable(DAILY, get_march_date(1), today=today) is expected


def test_missed_slot_is_not_answerable_after_a_cancellation():
    assert not is_slot_answerable(cancel_schedule(DAILY, 3), get_march_date(1), today=get_march_date(3))
