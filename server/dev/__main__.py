"""`python -m dev`: creates, migrates and seeds the database at DATABASE_URL, then serves it on loopback."""

import argparse
import asyncio
import logging
import sys
from contextlib import suppress

import asyncpg
import uvicorn
from sqlalchemy import make_url
from sqlmodel import select

from dev.app import create_dev_app
from dev.database import create_missing_database, delete_data
from dev.seed.practice import seed_practice
from dev.settings import create_dev_settings
from midweek.accounts.models import Account
from midweek.core.context import open_context
from midweek.core.logging import configure_logging
from midweek.core.migrations import upgrade_schema
from midweek.core.settings import Settings
from midweek.serving import build_server_config
from midweek.templates.loader import load_builtin_templates


def main() -> None:
    arguments = _parse_arguments()
    configure_logging()
    # The panel polls, so only warnings are logged instead of every request.
    logging.getLogger("midweek").setLevel(logging.WARNING)
    settings = create_dev_settings()
    asyncio.run(_prepare_database(settings, should_reset=arguments.reset))
    upgrade_schema(settings.database_url)
    asyncio.run(_load_data(settings))
    if arguments.serve:
        uvicorn.Server(build_server_config(create_dev_app(settings), settings, "127.0.0.1", arguments.port)).run()


def _parse_arguments() -> argparse.Namespace:
    parser = argparse.ArgumentParser(prog="python -m dev", description=__doc__)
    parser.add_argument("--port", type=int, default=8000)
    parser.add_argument("--reset", action="store_true", help="delete the database and its files first")
    parser.add_argument("--no-serve", dest="serve", action="store_false", help="exit once the database is ready")
    return parser.parse_args()


async def _prepare_database(settings: Settings, *, should_reset: bool) -> None:
    try:
        if should_reset:
            await delete_data(settings)
        await create_missing_database(settings)
    except (OSError, asyncpg.PostgresError) as error:
        sys.exit(
            f"Cannot use PostgreSQL at {make_url(settings.database_url)} ({error}). "
            "Start it, or set DATABASE_URL to postgresql://USER:PASSWORD@HOST:PORT/midweek_dev."
        )


async def _load_data(settings: Settings) -> None:
    app = create_dev_app(settings)
    try:
        async with open_context(app.state.runtime) as context:
            await load_builtin_templates(context)
            has_accounts = await context.db_session.scalar(select(Account.id).limit(1)) is not None
        if not has_accounts:
            print("Creating the sample practice…", flush=True)
            await seed_practice(app)
    finally:
        await app.state.runtime.engine.dispose()


if __name__ == "__main__":
    with suppress(KeyboardInterrupt):
        main()
