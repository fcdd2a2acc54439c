from datetime import UTC, datetime, timedelta
from zoneinfo import ZoneInfo

from hypothesis import given, seed
from hypothesis import strategies as st

from midweek.links.sessions import (
    SessionEditScope,
    SessionSchedule,
    advance_sessions,
    reschedule_session,
    set_session_interval,
)

NEW_YORK = ZoneInfo("America/New_York")


def parse_local_time(text):
    return datetime.fromisoformat(text).replace(tzinfo=NEW_YORK).astimezone(UTC)


SINGLE_SESSION = SessionSchedule(parse_local_time("2027-03-09 14:00"))
WEEKLY_SESSIONS = set_session_interval(SINGLE_SESSION, 1)


def advance_schedule(schedule, now):
    return advance_sessions(schedule, now=parse_local_time(now), time_zone=NEW_YORK)


def move_session(schedule, next_session_at, *, now, scope=SessionEditScope.SERIES):
    return reschedule_session(
        schedule,
        next_session_at and parse_local_time(next_session_at),
        scope,
        now=parse_local_time(now),
        time_zone=NEW_YORK,
    )


def test_session_stays_next_until_its_day_ends():
    assert advance_schedule(SINGLE_SESSION, "2027-03-09 23:59") == SINGLE_SESSION


def test_session_becomes_last_when_its_day_ends():
    schedule = advance_schedule(SINGLE_SESSION, "2027-03-10 00:00")

    assert schedule == SessionSchedule(last_session_at=parse_local_time("2027-03-09 14:00"))


def test_session_becomes_last_when_a_later_day_is_set_after_its_start():
    schedule = move_session(SINGLE_SESSION, "2027-03-16 14:00", now="2027-03-09 14:50")

    assert schedule == SessionSchedule(parse_local_time("2027-03-16 14:00"), parse_local_time("2027-03-09 14:00"))


def test_session_postponed_before_its_start_does_not_become_last():
    assert move_session(SINGLE_SESSION, "2027-03-16 14:00", now="2027-03-09 13:00").last_session_at is None


def test_session_moved_within_its_day_does_not_become_last():
    assert move_session(SINGLE_SESSION, "2027-03-09 16:00", now="2027-03-09 14:10").last_session_at is None


def test_series_keeps_its_wall_clock_time_when_dst_starts():
    assert advance_schedule(WEEKLY_SESSIONS, "2027-03-10 08:00").next_session_at == datetime(
        2027, 3, 16, 18, tzinfo=UTC
    )


def test_series_keeps_its_wall_clock_time_when_dst_ends():
    assert advance_schedule(WEEKLY_SESSIONS, "2027-11-08 08:00").next_session_at == datetime(
        2027, 11, 9, 19, tzinfo=UTC
    )


def test_series_advances_over_several_occurrences():
    schedule = advance_schedule(set_session_interval(SINGLE_SESSION, 2), "2027-04-20 08:00")

    assert schedule.last_session_at == parse_local_time("2027-04-06 14:00")
    assert schedule.next_session_at == parse_local_time("2027-04-20 14:00")


def test_series_returns_to_its_regular_time_after_a_postponed_occurrence():
    moved = move_session(WEEKLY_SESSIONS, "2027-03-11 09:00", now="2027-03-08 08:00", scope=SessionEditScope.OCCURRENCE)

    schedule = advance_schedule(moved, "2027-03-12 08:00")

    assert schedule.last_session_at == parse_local_time("2027-03-11 09:00")
    assert schedule.next_session_at == parse_local_time("2027-03-16 14:00")


def test_occurrence_moved_earlier_is_not_repeated_at_its_regular_time():
    moved = move_session(WEEKLY_SESSIONS, "2027-03-08 09:00", now="2027-03-05 08:00", scope=SessionEditScope.OCCURRENCE)

    assert advance_schedule(moved, "2027-03-09 08:00").next_session_at == parse_local_time("2027-03-16 14:00")


def test_occurrence_set_after_a_session_replaces_the_following_one():
    moved = move_session(WEEKLY_SESSIONS, "2027-03-15 09:00", now="2027-03-09 15:00", scope=SessionEditScope.OCCURRENCE)

    assert advance_schedule(moved, "2027-03-16 08:00").next_session_at == parse_local_time("2027-03-23 14:00")


def test_series_edit_moves_later_occurrences_too():
    moved = move_session(WEEKLY_SESSIONS, "2027-03-11 09:00", now="2027-03-08 08:00")

    assert advance_schedule(moved, "2027-03-12 08:00").next_session_at == parse_local_time("2027-03-18 09:00")


def test_removing_one_occurrence_skips_to_the_following_one():
    schedule = move_session(WEEKLY_SESSIONS, None, now="2027-03-08 08:00", scope=SessionEditScope.OCCURRENCE)

    assert (schedule.next_session_at, schedule.last_session_at) == (parse_local_time("2027-03-16 14:00"), None)


def test_removing_the_series_leaves_no_session():
    assert move_session(WEEKLY_SESSIONS, None, now="2027-03-08 08:00") == SessionSchedule()


@seed(1)
@given(st.integers(1, 4), st.integers(0, 20_000), st.integers(0, 20_000))
def test_advancing_in_two_steps_equals_advancing_once(interval_weeks, first_hour_count, second_hour_count):
    schedule = set_session_interval(SINGLE_SESSION, interval_weeks)
    midpoint = parse_local_time("2027-03-01 00:00") + timedelta(hours=first_hour_count)
    now = midpoint + timedelta(hours=second_hour_count)

    intermediate_schedule = advance_sessions(schedule, now=midpoint, time_zone=NEW_YORK)

    assert advance_sessions(intermediate_schedule, now=now, time_zone=NEW_YORK) == advance_sessions(
        schedule, now=now, time_zone=NEW_YORK
    )
