from datetime import date

import pytest

from midweek.assignments.slots import Recurrence, Schedule
from midweek.overview.statistics import (
    Completion,
    compute_average_mood,
    compute_mood_trend,
    list_unanswered_slots,
    rank_emotions,
)
from midweek.overview.window import Window


@pytest.mark.parametrize(
    ("mood_values", "expected"), [([], None), ([7, 5, 4, 8, 8], 6.4), ([6, 6, 6, 7], 6.3), ([1, 1, 2], 1.3)]
)
def test_average_mood_rounds_half_up_to_one_decimal(mood_values, expected):
    assert compute_average_mood(mood_values) == expected


@pytest.mark.parametrize(("response_count", "due_slot_count", "expected"), [(0, 0, None), (5, 7, 71), (1, 8, 13)])
def test_completion_rounds_half_up_to_a_whole_percent(response_count, due_slot_count, expected):
    assert Completion(response_count, due_slot_count, open_slot_count=0).percent == expected


@pytest.mark.parametrize(
    ("mood_values", "previous_mood_values", "expected"),
    [
        ([5, 6], [5], "up"),
        ([4, 5], [5], "down"),
        ([5, 5, 6], [5], "flat"),
        ([4, 4, 5], [3, 4, 4, 4, 4, 4], "up"),
        ([5], [], None),
        ([], [5], None),
    ],
)
def test_mood_trend_changes_at_half_a_point(mood_values, previous_mood_values, expected):
    assert compute_mood_trend(mood_values, previous_mood_values) == expected


def test_emotions_rank_by_count_then_by_name():
    assert rank_emotions(["Tired", "Sad", "calm", "Tired"]) == [("Tired", 2), ("calm", 1), ("Sad", 1)]


@pytest.mark.parametrize(("end_day", "expected_count"), [(9, 0), (10, 1), (31, 1)])
def test_unanswered_once_slot_counts_in_every_window_from_its_date_on(end_day, expected_count):
    schedule = Schedule(Recurrence.ONCE, date(2027, 1, 10))

    slots = list_unanswered_slots(schedule, (), Window(date(2027, 1, end_day)), today=date(2027, 1, 31))

    assert len(slots) == expected_count
