from dataclasses import replace
from datetime import date, timedelta

from hypothesis import given, seed
from hypothesis import strategies as st

from midweek.assignments.slots import (
    Recurrence,
    Schedule,
    SlotStatus,
    add_pause,
    count_slots,
    end_pause,
    get_cutoff_date,
    is_slot_answerable,
    list_offered_slots,
    list_recent_slots,
    list_slots,
)

FIRST_DATE = date(2027, 1, 1)
LAST_DATE = date(2027, 6, 30)
SEED = 1

dates = st.dates(FIRST_DATE, LAST_DATE)
toggle_date_lists = st.lists(dates, max_size=6).map(sorted)


@st.composite
def draw_recurring_schedule(draw):
    start_date = draw(dates)
    interval_weeks = draw(st.none() | st.integers(1, 4))
    return Schedule(
        Recurrence.WEEKLY if interval_weeks else Recurrence.DAILY,
        start_date,
        end_date=draw(st.none() | st.dates(start_date, LAST_DATE)),
        interval_weeks=interval_weeks,
    )


def toggle_pause(schedule, toggle_dates):
    """Alternately pause and resume `schedule` on each of `toggle_dates`."""
    for today in toggle_dates:
        change_pause = end_pause if schedule.is_paused else add_pause
        schedule = replace(schedule, pause_intervals=change_pause(schedule, today=today))
    return schedule


schedules = st.builds(
    toggle_pause, draw_recurring_schedule() | st.builds(Schedule, st.just(Recurrence.ONCE), dates), toggle_date_lists
)


def list_all_slots(schedule, today, answered_dates=(), end_date=LAST_DATE):
    return list_slots(schedule, answered_dates, start_date=FIRST_DATE, end_date=end_date, today=today)


@seed(SEED)
@given(draw_recurring_schedule(), toggle_date_lists)
def test_slot_dates_match_a_day_by_day_simulation(schedule, toggle_dates):
    expected_dates = []
    is_paused = False
    for offset in range((LAST_DATE - FIRST_DATE).days + 1):
        today = FIRST_DATE + timedelta(days=offset)
        was_active = not is_paused or today in toggle_dates
        is_paused ^= toggle_dates.count(today) % 2 == 1
        is_scheduled = (today - schedule.start_date).days % (7 * (schedule.interval_weeks or 0) or 1) == 0
        if was_active and is_scheduled and schedule.start_date <= today <= (schedule.end_date or LAST_DATE):
            expected_dates.append(today)

    slots = list_all_slots(toggle_pause(schedule, toggle_dates), LAST_DATE)

    assert [slot.due_date for slot in slots] == expected_dates


@seed(SEED)
@given(schedules, dates)
def test_at_most_one_slot_is_due(schedule, today):
    assert sum(slot.status is SlotStatus.DUE for slot in list_all_slots(schedule, today)) <= 1


@seed(SEED)
@given(schedules, dates)
def test_slot_count_equals_the_length_of_the_slot_list(schedule, today):
    assert count_slots(schedule, today=today) == len(list_all_slots(schedule, today, end_date=today))


@seed(SEED)
@given(schedules, dates)
def test_recent_slots_are_the_tail_of_the_slot_list(schedule, today):
    assert list_recent_slots(schedule, (), today=today, limit=7) == list_all_slots(schedule, today, end_date=today)[-7:]


@seed(SEED)
@given(schedules, dates)
def test_every_offered_slot_is_answerable(schedule, today):
    offered_slots = list_offered_slots(schedule, (), today=today)

    assert all(is_slot_answerable(schedule, slot.due_date, today=today) for slot in offered_slots)


@seed(SEED)
@given(schedules, dates, st.sets(dates, max_size=40))
def test_cancellation_keeps_exactly_the_answered_and_missed_slots(schedule, today, candidate_dates):
    answered_dates = {candidate_date for candidate_date in candidate_dates if candidate_date <= today}
    slots = list_all_slots(schedule, today, answered_dates)

    cancelled_schedule = replace(schedule, cutoff_date=get_cutoff_date(schedule, answered_dates, today=today))

    assert list_all_slots(cancelled_schedule, LAST_DATE, answered_dates) == [
        slot for slot in slots if slot.status in (SlotStatus.COMPLETED, SlotStatus.MISSED)
    ]
