"""Composes the features into the ASGI application."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from importlib.metadata import version

import socketio
from fastapi import FastAPI
from fastapi.middleware import Middleware
from pydantic.alias_generators import to_camel

from midweek.accounts.router import router as accounts_router
from midweek.assignments.router import router as assignments_router
from midweek.cleanup import delete_expired_data_periodically
from midweek.companion.router import router as companion_router
from midweek.core.body_limits import BodyLimitMiddleware
from midweek.core.context import Runtime, create_runtime
from midweek.core.error_handlers import register_error_handlers
from midweek.core.health import router as health_router
from midweek.core.middleware import RequestLogMiddleware, SecurityHeadersMiddleware
from midweek.core.protocols import Services
from midweek.core.schemas import ErrorResponse
from midweek.core.settings import Settings
from midweek.exports.router import router as exports_router
from midweek.files.router import router as files_router
from midweek.invitations.router import router as invitations_router
from midweek.links.router import router as links_router
from midweek.messages.router import router as messages_router
from midweek.notifications.router import router as notifications_router
from midweek.overview.router import router as overview_router
from midweek.realtime.dispatcher import register_socket_handlers
from midweek.realtime.publisher import SocketEventPublisher
from midweek.realtime.server import create_socket_server
from midweek.responses.router import router as responses_router
from midweek.templates.router import router as templates_router

ROUTERS = [
    health_router,
    accounts_router,
    links_router,
    templates_router,
    invitations_router,
    assignments_router,
    responses_router,
    overview_router,
    companion_router,
    files_router,
    messages_router,
    notifications_router,
    exports_router,
]


def create_app(settings: Settings, services: Services) -> FastAPI:
    socket_server = create_socket_server(settings)
    app = create_api(Middleware(lambda api: socketio.ASGIApp(socket_server, other_asgi_app=api)))
    app.state.runtime = create_runtime(settings, services, SocketEventPublisher(socket_server))
    register_socket_handlers(socket_server, app.state.runtime)
    return app


def create_api(*inner_middleware: Middleware) -> FastAPI:
    """Return the HTTP routes. Serving them requires a `Runtime` in `state.runtime`."""
    api = FastAPI(
        title="Midweek API",
        version=version("midweek"),
        openapi_url=None,
        redirect_slashes=False,
        # Telemetry would export exception messages and validation errors, which can quote health data.
        telemetry={"tracing": False, "metrics": False, "logs": False, "auto_configure": False},
        middleware=[
            Middleware(SecurityHeadersMiddleware),
            Middleware(RequestLogMiddleware),
            Middleware(BodyLimitMiddleware),
            *inner_middleware,
        ],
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
    return api


@asynccontextmanager
async def _manage_runtime(app: FastAPI) -> AsyncIterator[None]:
    runtime: Runtime = app.state.runtime
    async with asyncio.TaskGroup() as task_group:
        cleanup_task = task_group.create_task(delete_expired_data_periodically(runtime))
        yield
        cleanup_task.cancel()
    await runtime.engine.dispose()
