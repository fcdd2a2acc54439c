"""The seven dates that an overview covers, in the client's time zone."""

from dataclasses import dataclass
from datetime import date, timedelta

WINDOW_DAY_COUNT = 7


@dataclass(frozen=True)
class Window:
    end_date: date
    day_count: int = WINDOW_DAY_COUNT

    @property
    def start_date(self) -> date:
        return self.end_date - timedelta(days=self.day_count - 1)

    @property
    def previous(self) -> "Window":
        return Window(self.start_date - timedelta(days=1), self.day_count)

    def list_dates(self) -> list[date]:
        return [self.start_date + timedelta(days=offset) for offset in range(self.day_count)]

    def __contains__(self, value: date) -> bool:
        return self.start_date <= value <= self.end_date


def get_default_window(next_session_date: date | None, *, today: date) -> Window:
    """Return the dates before `next_session_date`, or those ending `today` while none of the former has ended."""
    if next_session_date is None or (next_session_date - today).days >= WINDOW_DAY_COUNT:
        return Window(today)
    return Window(next_session_date - timedelta(days=1))
