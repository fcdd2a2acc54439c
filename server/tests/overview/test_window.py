from datetime import date

import pytest
from hypothesis import given, seed
from hypothesis import strategies as st

from midweek.overview.window import Window, get_default_window

TODAY = date(2027, 1, 11)

session_dates = st.none() | st.dates(TODAY, date(2027, 3, 1))


@pytest.mark.parametrize(
    ("next_session_date", "expected_start_date", "expected_end_date"),
    [
        pytest.param(None, date(2027, 1, 5), date(2027, 1, 11), id="no session"),
        pytest.param(date(2027, 1, 11), date(2027, 1, 4), date(2027, 1, 10), id="today"),
        pytest.param(date(2027, 1, 17), date(2027, 1, 10), date(2027, 1, 16), id="in six days"),
        pytest.param(date(2027, 1, 18), date(2027, 1, 5), date(2027, 1, 11), id="in seven days"),
    ],
)
def test_default_window_follows_the_next_session(next_session_date, expected_start_date, expected_end_date):
    window = get_default_window(next_session_date, today=TODAY)

    assert (window.start_date, window.end_date) == (expected_start_date, expected_end_date)


@seed(1)
@given(session_dates)
def test_default_window_includes_a_day_that_has_ended(next_session_date):
    assert get_default_window(next_session_date, today=TODAY).start_date < TODAY


@seed(1)
@given(session_dates)
def test_default_window_excludes_the_day_of_the_session(next_session_date):
    assert next_session_date not in get_default_window(next_session_date, today=TODAY).list_dates()


@seed(1)
@given(st.dates(date(2020, 1, 1), date(2040, 1, 1)))
def test_window_and_its_predecessor_cover_fourteen_consecutive_dates(end_date):
    window = Window(end_date)

    covered_dates = window.previous.list_dates() + window.list_dates()

    assert [(end_date - covered_date).days for covered_date in covered_dates] == list(range(13, -1, -1))
