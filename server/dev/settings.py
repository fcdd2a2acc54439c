import os
from pathlib import Path

from sqlalchemy import make_url

from midweek.core.settings import Settings

DEFAULT_DATABASE_URL = "postgresql://127.0.0.1:5432/midweek_dev"
DATA_DIRECTORY = Path(__file__).parents[2] / ".data"


def create_dev_settings() -> Settings:
    database_url = os.environ.get("DATABASE_URL") or DEFAULT_DATABASE_URL
    return Settings.model_validate(
        {
            "database_url": database_url,
            "jwt_secret": "development-only-jwt-secret-0123456789",
            "encryption_keys": [b"development-only-key-0123456789!"],
            "file_storage_directory": DATA_DIRECTORY / "files" / str(make_url(database_url).database),
            "smtp_url": "smtp://localhost",
            "mail_from": "Midweek <no-reply@example.com>",
            "redis_url": None,
        }
    )
