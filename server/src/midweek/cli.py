"""The `midweek` command, which is the production entry point."""

import argparse
import asyncio
import json
import sys
from collections.abc import AsyncIterator, Sequence
from contextlib import asynccontextmanager

from pydantic import TypeAdapter, ValidationError
from sqlalchemy.exc import DBAPIError

from midweek.accounts.passwords import BcryptPasswordHasher
from midweek.accounts.second_factor_changes import reset_mfa
from midweek.core.clock import SystemClock
from midweek.core.context import Runtime, create_runtime, open_context
from midweek.core.database import DatabaseUnavailableError, check_database_connection
from midweek.core.encryption import UnknownKeyError
from midweek.core.errors import NotFoundError
from midweek.core.key_rotation import reencrypt_columns
from midweek.core.logging import describe_exception
from midweek.core.mail import SmtpMailer
from midweek.core.migrations import upgrade_schema
from midweek.core.protocols import Services
from midweek.core.push import NullPushSender
from midweek.core.schemas import Email
from midweek.core.settings import Settings
from midweek.files.key_rotation import reencrypt_files
from midweek.files.storage import DirectoryFileStorage
from midweek.main import create_api, create_app
from midweek.realtime.publisher import SocketEventPublisher
from midweek.realtime.server import create_socket_server
from midweek.serving import serve_app
from midweek.templates.loader import load_builtin_templates


def main(command_line: Sequence[str] | None = None) -> None:
    arguments = _build_parser().parse_args(command_line)
    try:
        arguments.run_command(arguments)
    except (DatabaseUnavailableError, UnknownKeyError) as error:
        sys.exit(f"midweek: {error}")
    except DBAPIError as error:
        sys.exit(f"midweek: a database statement failed: {describe_exception(error)}")


def _build_parser() -> argparse.ArgumentParser:
    parser = argparse.ArgumentParser(
        prog="midweek", description="The Midweek server. Settings come from the environment."
    )
    commands = parser.add_subparsers(title="commands", required=True, dest="command")

    migrate = commands.add_parser("migrate", help="apply the database migrations and load the built-in templates")
    migrate.set_defaults(run_command=lambda _: asyncio.run(_migrate_database()))

    serve = commands.add_parser("serve", help="run the server")
    serve.add_argument("--host", default="127.0.0.1", help="the address to listen on (default: %(default)s)")
    serve.add_argument("--port", type=int, default=8000, help="the port to listen on (default: %(default)s)")
    serve.set_defaults(run_command=lambda arguments: _run_server(arguments.host, arguments.port))

    rotate = commands.add_parser("rotate-keys", help="re-encrypt all data under the first key; safe to rerun")
    rotate.set_defaults(run_command=lambda _: asyncio.run(_rotate_keys()))

    reset = commands.add_parser("reset-mfa", help="sign a practitioner out and have them enroll a new authenticator")
    reset.add_argument("email", type=parse_email, help="the practitioner's email; confirm their identity first")
    reset.set_defaults(run_command=lambda arguments: asyncio.run(_reset_mfa(arguments.email)))

    openapi = commands.add_parser("openapi", help="print the OpenAPI document; needs no settings")
    openapi.set_defaults(run_command=lambda _: print(json.dumps(create_api().openapi(), indent=2)))
    return parser


def parse_email(value: str) -> str:
    return TypeAdapter[str](Email).validate_python(value)


def _load_settings() -> Settings:
    try:
        return Settings()
    except ValidationError as error:
        reasons = [f"  {str(detail['loc'][0]).upper()}: {detail['msg']}" for detail in error.errors()]
        sys.exit("\n".join(["midweek: invalid environment variables", *reasons]))


def create_services(settings: Settings) -> Services:
    return Services(
        clock=SystemClock(),
        mailer=SmtpMailer(settings.smtp_url, settings.mail_from),
        push_sender=NullPushSender(),
        file_storage=DirectoryFileStorage(settings.file_storage_directory),
        password_hasher=BcryptPasswordHasher(),
    )


@asynccontextmanager
async def _open_runtime() -> AsyncIterator[Runtime]:
    settings = _load_settings()
    # This process holds no sockets; with REDIS_URL its events reach those of the servers.
    event_publisher = SocketEventPublisher(create_socket_server(settings))
    runtime = create_runtime(settings, create_services(settings), event_publisher)
    try:
        await check_database_connection(runtime.engine)
        yield runtime
    finally:
        await runtime.engine.dispose()


def _run_server(host: str, port: int) -> None:
    settings = _load_settings()
    serve_app(create_app(settings, create_services(settings)), settings, host, port)


async def _migrate_database() -> None:
    async with _open_runtime() as runtime:
        await asyncio.to_thread(upgrade_schema, runtime.settings.database_url)
        async with open_context(runtime) as context:
            await load_builtin_templates(context)
    print("The schema and the built-in templates are up to date.")


async def _rotate_keys() -> None:
    async with _open_runtime() as runtime:
        print(f"Re-encrypted {await reencrypt_columns(runtime)} column values.")
        print(f"Re-encrypted {await reencrypt_files(runtime)} files.")


async def _reset_mfa(email: str) -> None:
    try:
        async with _open_runtime() as runtime, open_context(runtime) as context:
            await reset_mfa(context, email)
    except NotFoundError:
        sys.exit(f"midweek: no practitioner has the email {email}")
    print("The practitioner is signed out everywhere, and enrolls a new authenticator at the next sign-in.")
