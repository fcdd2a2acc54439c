from pathlib import Path

from alembic import command
from alembic.config import Config

PYPROJECT_PATH = Path(__file__).parents[3] / "pyproject.toml"


def upgrade_schema(database_url: str) -> None:
    """Apply the pending Alembic migrations. This runs its own event loop, so call it outside of one."""
    command.upgrade(Config(toml_file=PYPROJECT_PATH, attributes={"database_url": database_url}), "head")
