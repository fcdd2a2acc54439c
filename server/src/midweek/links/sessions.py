"""Therapy session dates. Days and wall-clock times are those of the practitioner's time zone.

No scheduled job moves a session into the past: every reader applies `advance_sessions` to the stored schedule.
"""

from dataclasses import dataclass, replace
from datetime import UTC, date, datetime, timedelta
from enum import StrEnum
from functools import lru_cache
from zoneinfo import ZoneInfo

ADVANCED_SCHEDULE_CACHE_SIZE = 10_000


class SessionEditScope(StrEnum):
    OCCURRENCE = "occurrence"
    SERIES = "series"


@dataclass(frozen=True)
class SessionSeries:
    """Sessions that repeat.

    `anchor_at` is the regular time of the next session. It differs from `next_session_at` when only that occurrence
    was moved.
    """

    anchor_at: datetime
    interval_weeks: int


@dataclass(frozen=True)
class SessionSchedule:
    next_session_at: datetime | None = None
    last_session_at: datetime | None = None
    series: SessionSeries | None = None


def build_session_schedule(
    next_session_at: datetime | None,
    last_session_at: datetime | None,
    anchor_at: datetime | None,
    interval_weeks: int | None,
) -> SessionSchedule:
    """The parameters are the session columns of a link."""
    series = SessionSeries(anchor_at, interval_weeks) if anchor_at and interval_weeks else None
    return SessionSchedule(next_session_at, last_session_at, series)


def advance_sessions(schedule: SessionSchedule, *, now: datetime, time_zone: ZoneInfo) -> SessionSchedule:
    """Return `schedule` as of `now`: a session whose day has ended becomes the last session."""
    return _advance_to_date(schedule, now.astimezone(time_zone).date(), time_zone)


# The client list advances every link's schedule on each request, and the result changes once a day.
@lru_cache(maxsize=ADVANCED_SCHEDULE_CACHE_SIZE)
def _advance_to_date(schedule: SessionSchedule, today: date, time_zone: ZoneInfo) -> SessionSchedule:
    if schedule.next_session_at is None or schedule.next_session_at.astimezone(time_zone).date() >= today:
        return schedule
    if schedule.series is None:
        return SessionSchedule(last_session_at=schedule.next_session_at)

    series = _skip_occurrence(schedule.series, schedule.next_session_at, time_zone)
    elapsed_count = _count_occurrences_before(series, today, time_zone)
    last_session_at = (
        _shift_series(series, elapsed_count - 1, time_zone).anchor_at if elapsed_count else schedule.next_session_at
    )
    series = _shift_series(series, elapsed_count, time_zone)
    return SessionSchedule(series.anchor_at, last_session_at, series)


def reschedule_session(
    schedule: SessionSchedule,
    next_session_at: datetime | None,
    scope: SessionEditScope,
    *,
    now: datetime,
    time_zone: ZoneInfo,
) -> SessionSchedule:
    """Move the next session of an advanced `schedule`, or remove it when `next_session_at` is None."""
    current_session_at, last_session_at, series = schedule.next_session_at, schedule.last_session_at, schedule.series
    if current_session_at is None:
        return replace(schedule, next_session_at=next_session_at)

    if next_session_at is None:
        if series is None or scope is SessionEditScope.SERIES:
            return SessionSchedule(last_session_at=last_session_at)
        series = _skip_occurrence(series, current_session_at, time_zone)
        return SessionSchedule(series.anchor_at, last_session_at, series)

    is_later_day = next_session_at.astimezone(time_zone).date() > current_session_at.astimezone(time_zone).date()
    if current_session_at <= now and is_later_day:
        # The session took place, so the edit applies to the one after it.
        last_session_at = current_session_at
        series = series and _skip_occurrence(series, current_session_at, time_zone)
    if series is not None and scope is SessionEditScope.SERIES:
        series = replace(series, anchor_at=next_session_at)
    return SessionSchedule(next_session_at, last_session_at, series)


def set_session_interval(schedule: SessionSchedule, interval_weeks: int | None) -> SessionSchedule:
    """Repeat the next session every `interval_weeks`, or end the series when it is None."""
    if interval_weeks is None or schedule.next_session_at is None:
        return replace(schedule, series=None)
    anchor_at = schedule.series.anchor_at if schedule.series else schedule.next_session_at
    return replace(schedule, series=SessionSeries(anchor_at, interval_weeks))


def _skip_occurrence(series: SessionSeries, session_at: datetime, time_zone: ZoneInfo) -> SessionSeries:
    """Anchor `series` on the occurrence that follows both its anchor and the day of `session_at`."""
    following_date = session_at.astimezone(time_zone).date() + timedelta(days=1)
    return _shift_series(series, max(1, _count_occurrences_before(series, following_date, time_zone)), time_zone)


def _count_occurrences_before(series: SessionSeries, boundary_date: date, time_zone: ZoneInfo) -> int:
    day_count = (boundary_date - series.anchor_at.astimezone(time_zone).date()).days
    return len(range(0, day_count, 7 * series.interval_weeks))


def _shift_series(series: SessionSeries, occurrence_count: int, time_zone: ZoneInfo) -> SessionSeries:
    # Adding a timedelta to a zoned datetime keeps its wall-clock time across a DST change.
    anchor_at = series.anchor_at.astimezone(time_zone) + timedelta(weeks=series.interval_weeks * occurrence_count)
    return SessionSeries(anchor_at.astimezone(UTC), series.interval_weeks)
