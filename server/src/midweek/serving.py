"""The production configuration of uvicorn."""

import gc
import logging

import uvicorn
from starlette.types import ASGIApp

from midweek.core.body_limits import MAX_BODY_BYTES
from midweek.core.logging import configure_logging
from midweek.core.settings import Settings

# Longer than the usual 60 s of a reverse proxy, so that the proxy never reuses a connection that is closing.
KEEP_ALIVE_TIMEOUT_SECONDS = 65
SHUTDOWN_TIMEOUT_SECONDS = 10
# Above what one request allocates, so that most objects are freed before a garbage collection examines them.
GC_ALLOCATION_THRESHOLD = 20_000

logger = logging.getLogger(__name__)


def build_server_config(app: ASGIApp, settings: Settings, host: str, port: int) -> uvicorn.Config:
    return uvicorn.Config(
        app,
        host=host,
        port=port,
        forwarded_allow_ips=settings.trusted_proxies,
        # With these two, an idle socket takes less than a third of the memory.
        ws="websockets-sansio",
        ws_per_message_deflate=False,
        ws_max_size=MAX_BODY_BYTES,
        # uvicorn's access log holds paths and query strings; RequestLogMiddleware replaces it.
        access_log=False,
        log_config=None,
        server_header=False,
        timeout_keep_alive=KEEP_ALIVE_TIMEOUT_SECONDS,
        timeout_graceful_shutdown=SHUTDOWN_TIMEOUT_SECONDS,
    )


def serve_app(app: ASGIApp, settings: Settings, host: str, port: int) -> None:
    """Run until SIGINT or SIGTERM."""
    configure_logging()
    logger.info("starting on %s:%d", host, port)
    # A full garbage collection stops the event loop, and would otherwise traverse every imported module and schema.
    gc.collect()
    gc.freeze()
    gc.set_threshold(GC_ALLOCATION_THRESHOLD)
    uvicorn.Server(build_server_config(app, settings, host, port)).run()
