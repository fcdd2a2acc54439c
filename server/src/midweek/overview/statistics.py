"""The figures of the overview and the client list. Means are exact fractions until they are rounded for display."""

import math
from collections import Counter
from collections.abc import Collection, Iterable
from dataclasses import dataclass
from datetime import date
from enum import StrEnum
from fractions import Fraction

from midweek.assignments.slots import Recurrence, Schedule, Slot, SlotStatus, list_slots
from midweek.overview.window import Window

MOOD_TREND_THRESHOLD = Fraction(1, 2)


class MoodTrend(StrEnum):
    UP = "up"
    DOWN = "down"
    FLAT = "flat"


@dataclass(frozen=True)
class Completion:
    response_count: int
    due_slot_count: int
    open_slot_count: int

    @property
    def percent(self) -> int | None:
        if self.due_slot_count == 0:
            return None
        return _round_half_up(Fraction(100 * self.response_count, self.due_slot_count))


def compute_mean(values: Collection[int]) -> Fraction | None:
    return Fraction(sum(values), len(values)) if values else None


def compute_average_mood(mood_values: Collection[int]) -> float | None:
    """Return the mean of `mood_values` to one decimal, or None when there is none."""
    mean = compute_mean(mood_values)
    return None if mean is None else _round_half_up(10 * mean) / 10


def compute_mood_trend(mood_values: Collection[int], previous_mood_values: Collection[int]) -> MoodTrend | None:
    mean, previous_mean = compute_mean(mood_values), compute_mean(previous_mood_values)
    if mean is None or previous_mean is None:
        return None
    if abs(mean - previous_mean) < MOOD_TREND_THRESHOLD:
        return MoodTrend.FLAT
    return MoodTrend.UP if mean > previous_mean else MoodTrend.DOWN


def rank_emotions(emotions: Iterable[str]) -> list[tuple[str, int]]:
    """Return each name with its count, by descending count and then by name."""
    return sorted(Counter(emotions).items(), key=lambda item: (-item[1], item[0].casefold()))


def list_unanswered_slots(
    schedule: Schedule, answered_dates: Collection[date], window: Window, *, today: date
) -> list[Slot]:
    """Return the due and missed slots that count in `window`. A once slot counts in every window from its date on."""
    start_date = schedule.start_date if schedule.recurrence is Recurrence.ONCE else window.start_date
    slots = list_slots(schedule, answered_dates, start_date=start_date, end_date=window.end_date, today=today)
    return [slot for slot in slots if slot.status in (SlotStatus.DUE, SlotStatus.MISSED)]


def compute_completion(response_count: int, unanswered_slots: Collection[Slot]) -> Completion:
    """Combine a window's unanswered slots with its responses, each of which answers one slot on its entry date."""
    return Completion(
        response_count=response_count,
        due_slot_count=response_count + len(unanswered_slots),
        open_slot_count=sum(slot.status is SlotStatus.DUE for slot in unanswered_slots),
    )


def _round_half_up(value: Fraction) -> int:
    return math.floor(value + Fraction(1, 2))
