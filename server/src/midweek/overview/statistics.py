"""The figures of the overview and the client list. Integer arithmetic keeps thresholds and rounding exact."""

from collections import Counter
from collections.abc import Collection, Iterable
from dataclasses import dataclass
from datetime import date
from enum import StrEnum

from midweek.assignments.slots import Recurrence, Schedule, Slot, SlotStatus, list_slots
from midweek.overview.window import Window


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
        return _divide_half_up(100 * self.response_count, self.due_slot_count)


def compute_average_mood(mood_values: Collection[int]) -> float | None:
    """Return the mean of `mood_values` to one decimal, or None when there is none."""
    return _divide_half_up(10 * sum(mood_values), len(mood_values)) / 10 if mood_values else None


def compute_mood_trend(mood_values: Collection[int], previous_mood_values: Collection[int]) -> MoodTrend | None:
    """Compare the unrounded means. The trend is flat while they differ by less than 0.5."""
    if not mood_values or not previous_mood_values:
        return None
    # The difference of the means is `numerator / denominator`.
    numerator = sum(mood_values) * len(previous_mood_values) - sum(previous_mood_values) * len(mood_values)
    denominator = len(mood_values) * len(previous_mood_values)
    if 2 * abs(numerator) < denominator:
        return MoodTrend.FLAT
    return MoodTrend.UP if numerator > 0 else MoodTrend.DOWN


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


def _divide_half_up(dividend: int, divisor: int) -> int:
    return (2 * dividend + divisor) // (2 * divisor)
