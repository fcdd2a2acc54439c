import math
from dataclasses import dataclass
from datetime import datetime, timedelta

from midweek.core.errors import RateLimitedError

MAX_EVENTS_PER_WINDOW = 1000
WINDOW_SECONDS = 10


@dataclass(slots=True)
class EventRateLimiter:
    """Limits one socket to `MAX_EVENTS_PER_WINDOW` events in each fixed window of `WINDOW_SECONDS`."""

    window_ends_at: datetime | None = None
    event_count: int = 0

    def count_event(self, now: datetime) -> None:
        if self.window_ends_at is None or self.window_ends_at <= now:
            self.window_ends_at = now + timedelta(seconds=WINDOW_SECONDS)
            self.event_count = 0
        self.event_count += 1
        if self.event_count > MAX_EVENTS_PER_WINDOW:
            raise RateLimitedError(
                f"socket exceeded the limit of {MAX_EVENTS_PER_WINDOW} events in {WINDOW_SECONDS} seconds",
                retry_after_seconds=math.ceil((self.window_ends_at - now).total_seconds()),
            )
