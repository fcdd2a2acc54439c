"""Composes the features into the ASGI application."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from importlib.metadata import version

import socketio
from fastapi import FastAPI
from pydantic.alias_generators import to_camel

from midweek.accounts import dependencies  # noqa: F401
from midweek.core import health
from midweek.core.body_limits import BodyLimitMiddleware
from midweek.core.context import Runtime, create_runtime
from midweek.core.error_handlers import register_error_handlers
from midweek.core.middleware import RequestLogMiddleware, SecurityHeadersMiddleware
from midweek.core.protocols import Services
from midweek.core.schemas import ErrorResponse
from midweek.core.settings import Settings
from midweek.files.router import router as files_router
from midweek.messages.router import router as messages_router
from midweek.notifications.router import router as notifications_router
from midweek.realtime.dispatcher import register_socket_handlers
from midweek.realtime.publisher import SocketEventPublisher
from midweek.realtime.server import create_socket_server

ROUTERS = [
    health.router,
    files_router,
    messages_router,
    notifications_router,
]


def create_app(settings: Settings, services: Services) -> FastAPI:
    app = create_api()
    socket_server = create_socket_server(settings)
    app.state.runtime = create_runtime(settings, services, SocketEventPublisher(socket_server))
    register_socket_handlers(socket_server, app.state.runtime)
    app.add_middleware(lambda api: socketio.ASGIApp(socket_server, other_asgi_app=api))
    return app


def create_api() -> FastAPI:
    """Return the HTTP routes. Serving them requires a `Runtime` in `state.runtime`."""
    api = FastAPI(
        title="Midweek API",
        version=version("midweek"),
        openapi_url=None,
        redirect_slashes=False,
        # Telemetry would export exception messages and validation errors, which can quote health data.
        telemetry={"tracing": False, "metrics": False, "logs": False, "auto_configure": False},
        lifespan=_manage_runtime,
        generate_unique_id_function=lambda route: to_camel(route.name),
        responses={
            "4XX": {"model": ErrorResponse, "description": "The request was refused."},
            "5XX": {"model": ErrorResponse, "description": "The server failed."},
        },
    )
    for router in ROUTERS:
        api.include_router(router)
    register_error_handlers(api)
    api.add_middleware(BodyLimitMiddleware)
    api.add_middleware(RequestLogMiddleware)
    api.add_middleware(SecurityHeadersMiddleware)
    return api


@asynccontextmanager
async def _manage_runtime(app: FastAPI) -> AsyncIterator[None]:
    runtime: Runtime = app.state.runtime
    yield
    await runtime.engine.dispose()
