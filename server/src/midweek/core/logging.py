"""Logs hold route templates, ids, statuses and durations: never a body, query string, name, email or token."""

import logging
import traceback
from typing import Any


def describe_exception(error: BaseException) -> str:
    """Return the type, SQLSTATE and frames of `error` and its causes. Messages are omitted: they quote row values."""
    sqlstate = getattr(error, "sqlstate", None)
    heading = f"{type(error).__module__}.{type(error).__qualname__}" + (f" (SQLSTATE {sqlstate})" if sqlstate else "")
    frames = [
        f"  {frame.f_code.co_filename}:{line_number} in {frame.f_code.co_name}"
        for frame, line_number in traceback.walk_tb(error.__traceback__)
    ]
    causes = error.exceptions if isinstance(error, BaseExceptionGroup) else filter(None, [error.__cause__])
    return "\n".join([heading, *frames, *(f"caused by {describe_exception(cause)}" for cause in causes)])


class RedactingFormatter(logging.Formatter):
    """Applies `describe_exception` to the exceptions that libraries log."""

    def formatException(self, ei: Any) -> str:  # noqa: N802
        return describe_exception(ei[1]) if ei[1] else ""


def configure_logging() -> None:
    handler = logging.StreamHandler()
    handler.setFormatter(RedactingFormatter("%(asctime)s %(levelname)s %(name)s %(message)s"))
    # At INFO, uvicorn logs query strings and Socket.IO logs payloads.
    logging.basicConfig(level=logging.WARNING, handlers=[handler])
    logging.getLogger("midweek").setLevel(logging.INFO)
