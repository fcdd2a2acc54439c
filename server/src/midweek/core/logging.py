"""Logs hold route templates, ids, statuses and durations: never a body, query string, name, email or token."""

import copy
import logging
import traceback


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

    def format(self, record: logging.LogRecord) -> str:
        if record.exc_info and record.exc_info[1]:
            error = record.exc_info[1]
            record = copy.copy(record)
            record.exc_text = describe_exception(error)
            if record.name == "asyncio":
                # Its message holds the repr of the exception or of a callback's arguments.
                record.msg, record.args = "unhandled exception in the event loop", None
        return super().format(record)


def configure_logging() -> None:
    handler = logging.StreamHandler()
    handler.setFormatter(RedactingFormatter("%(asctime)s %(levelname)s %(name)s %(message)s"))
    # At INFO, uvicorn logs query strings and Socket.IO logs payloads.
    logging.basicConfig(level=logging.WARNING, handlers=[handler])
    logging.getLogger("midweek").setLevel(logging.INFO)
