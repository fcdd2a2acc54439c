"""Slot calculations. Every date is a calendar date in the client's time zone."""

from collections.abc import Collection
from dataclasses import dataclass
from datetime import date, timedelta
from enum import StrEnum

ONE_DAY = timedelta(days=1)
MISSED_SLOT_OFFER_PERIOD = timedelta(days=7)
MAX_OFFERED_SLOT_COUNT = MISSED_SLOT_OFFER_PERIOD.days + 1
LATE_RESPONSE_PERIOD = timedelta(days=30)


class Recurrence(StrEnum):
    ONCE = "once"
    DAILY = "daily"
    WEEKLY = "weekly"


class SlotStatus(StrEnum):
    COMPLETED = "completed"
    MISSED = "missed"
    DUE = "due"
    UPCOMING = "upcoming"


@dataclass(frozen=True)
class PauseInterval:
    """The dates from `start_date` up to, but not including, `resume_date`, which is None while the pause lasts."""

    start_date: date
    resume_date: date | None = None


@dataclass(frozen=True)
class Schedule:
    """The part of an assignment that determines its slots.

    `pause_intervals` are disjoint and in ascending order. `cutoff_date` is set by a cancellation: there is no slot on
    or after it.
    """

    recurrence: Recurrence
    start_date: date
    end_date: date | None = None
    interval_weeks: int | None = None
    pause_intervals: tuple[PauseInterval, ...] = ()
    cutoff_date: date | None = None

    @property
    def interval_days(self) -> int:
        return 7 * self.interval_weeks if self.interval_weeks else 1

    @property
    def is_paused(self) -> bool:
        return any(pause.resume_date is None for pause in self.pause_intervals)


@dataclass(frozen=True)
class Slot:
    due_date: date
    status: SlotStatus


def list_slots(
    schedule: Schedule, answered_dates: Collection[date], *, start_date: date, end_date: date, today: date
) -> list[Slot]:
    """Return the slots dated from `start_date` through `end_date`, in ascending order."""
    return [
        _build_slot(schedule, date.fromordinal(ordinal), answered_dates, today)
        for ordinals in _list_ordinal_ranges(schedule, start_date, end_date)
        for ordinal in ordinals
    ]


def list_recent_slots(schedule: Schedule, answered_dates: Collection[date], *, today: date, limit: int) -> list[Slot]:
    """Return the last `limit` slots dated `today` or earlier, in ascending order."""
    ordinal_ranges = _list_ordinal_ranges(schedule, schedule.start_date, today)
    recent_ordinals = [ordinal for ordinals in ordinal_ranges for ordinal in ordinals[-limit:]][-limit:]
    return [_build_slot(schedule, date.fromordinal(ordinal), answered_dates, today) for ordinal in recent_ordinals]


def count_slots(schedule: Schedule, *, today: date) -> int:
    """Return the number of slots dated `today` or earlier."""
    return sum(len(ordinals) for ordinals in _list_ordinal_ranges(schedule, schedule.start_date, today))


def find_due_slot(schedule: Schedule, answered_dates: Collection[date], *, today: date) -> Slot | None:
    """Return the unanswered slot that is due on `today`. A schedule has at most one."""
    latest_slots = list_recent_slots(schedule, answered_dates, today=today, limit=1)
    return next((slot for slot in latest_slots if slot.status is SlotStatus.DUE), None)


def list_offered_slots(schedule: Schedule, answered_dates: Collection[date], *, today: date) -> list[Slot]:
    """Return the slots that the companion app offers: the due one and those missed recently."""
    return [
        slot
        for slot in list_recent_slots(schedule, answered_dates, today=today, limit=MAX_OFFERED_SLOT_COUNT)
        if slot.status is not SlotStatus.COMPLETED
        and _is_answerable_within(MISSED_SLOT_OFFER_PERIOD, schedule, slot.due_date, today)
    ]


def is_slot_answerable(schedule: Schedule, due_date: date, *, today: date) -> bool:
    """Return whether `due_date` has a slot that accepts a response, or a replacement, on `today`."""
    has_slot = any(_list_ordinal_ranges(schedule, due_date, due_date))
    return has_slot and _is_answerable_within(LATE_RESPONSE_PERIOD, schedule, due_date, today)


def add_pause(schedule: Schedule, *, today: date) -> tuple[PauseInterval, ...]:
    """Return the pause intervals after a pause on `today`, whose own slot stays."""
    return (*schedule.pause_intervals, PauseInterval(today + ONE_DAY))


def end_pause(schedule: Schedule, *, today: date) -> tuple[PauseInterval, ...]:
    """Return the pause intervals after a resume on `today`. A pause that covered no date is dropped."""
    *earlier_pauses, open_pause = schedule.pause_intervals
    if today <= open_pause.start_date:
        return tuple(earlier_pauses)
    return (*earlier_pauses, PauseInterval(open_pause.start_date, today))


def get_cutoff_date(schedule: Schedule, answered_dates: Collection[date], *, today: date) -> date:
    """Return the cutoff for a cancellation on `today`, which keeps answered and missed slots and drops a due one."""
    due_slot = find_due_slot(schedule, answered_dates, today=today)
    return due_slot.due_date if due_slot else today + ONE_DAY


def _build_slot(schedule: Schedule, due_date: date, answered_dates: Collection[date], today: date) -> Slot:
    if due_date in answered_dates:
        return Slot(due_date, SlotStatus.COMPLETED)
    if today < due_date:
        return Slot(due_date, SlotStatus.UPCOMING)
    if today <= _get_deadline(schedule, due_date):
        return Slot(due_date, SlotStatus.DUE)
    return Slot(due_date, SlotStatus.MISSED)


def _is_answerable_within(period: timedelta, schedule: Schedule, due_date: date, today: date) -> bool:
    is_cancelled = schedule.cutoff_date is not None
    return not is_cancelled and due_date <= today and today - _get_deadline(schedule, due_date) <= period


def _get_deadline(schedule: Schedule, due_date: date) -> date:
    """Return the last date on which the slot of `due_date` is due."""
    if schedule.recurrence is Recurrence.ONCE:
        return date.max
    return min(due_date + timedelta(days=schedule.interval_days - 1), schedule.end_date or date.max)


def _list_ordinal_ranges(schedule: Schedule, start_date: date, end_date: date) -> list[range]:
    """Return the slot dates from `start_date` through `end_date` as ranges of ordinals, one between each two pauses.

    A range is counted and sliced in constant time, so the cost does not depend on the age of the assignment.
    """
    origin = schedule.start_date.toordinal()
    start = max(origin, start_date.toordinal())
    stop = min(end_date, schedule.end_date or date.max).toordinal() + 1
    if schedule.cutoff_date is not None:
        stop = min(stop, schedule.cutoff_date.toordinal())

    if schedule.recurrence is Recurrence.ONCE:
        return [] if schedule.is_paused else [range(start, min(stop, origin + 1))]

    unpaused_bounds = []
    for pause in schedule.pause_intervals:
        unpaused_bounds.append((start, min(stop, pause.start_date.toordinal())))
        start = max(start, (pause.resume_date or date.max).toordinal())
    unpaused_bounds.append((start, stop))

    step = schedule.interval_days
    return [range(lower + (origin - lower) % step, upper, step) for lower, upper in unpaused_bounds]
