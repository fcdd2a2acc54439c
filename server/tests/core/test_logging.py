import asyncio
import logging

from midweek.core.logging import RedactingFormatter


def test_formatter_logs_the_types_of_an_exception_and_its_cause_without_their_messages(caplog):
    caplog.handler.setFormatter(RedactingFormatter())

    try:
        raise RuntimeError("private text") from ExceptionGroup("private text", [KeyError("private text")])
    except RuntimeError:
        logging.getLogger("library").exception("failed")

    assert "builtins.RuntimeError" in caplog.text
    assert "caused by builtins.KeyError" in caplog.text
    assert "private text" not in caplog.text


async def test_formatter_omits_the_exception_that_the_event_loop_quotes(caplog):
    caplog.handler.setFormatter(RedactingFormatter())
    future = asyncio.get_running_loop().create_future()
    future.set_exception(RuntimeError("private text"))

    del future

    assert "builtins.RuntimeError" in caplog.text
    assert "private text" not in caplog.text
