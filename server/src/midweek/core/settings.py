"""Configuration, read from environment variables."""

import base64
from pathlib import Path
from typing import Annotated

from pydantic import AnyUrl, Field, NameEmail, SecretBytes, SecretStr, UrlConstraints, field_validator
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict

ENCRYPTION_KEY_BYTES = 32
MIN_JWT_SECRET_LENGTH = 32
MIN_DISTINCT_SECRET_VALUES = 10


class DatabaseSettings(BaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: Annotated[str, Field(pattern=r"^postgres(ql)?://", repr=False)]
    database_pool_size: Annotated[int, Field(ge=1)] = 20


class Settings(DatabaseSettings):
    jwt_secret: SecretStr
    encryption_keys: Annotated[list[SecretBytes], NoDecode, Field(min_length=1)]
    file_storage_directory: Path
    smtp_url: Annotated[AnyUrl, UrlConstraints(allowed_schemes=["smtp", "smtps"], host_required=True)] = Field(
        repr=False
    )
    mail_from: NameEmail
    redis_url: Annotated[str | None, Field(pattern=r"^(rediss?|unix)://", repr=False)] = None
    trusted_proxies: str = "127.0.0.1,::1"
    """Comma-separated addresses or networks whose X-Forwarded-For header gives the client's IP address."""

    @field_validator("jwt_secret")
    @classmethod
    def check_jwt_secret(cls, jwt_secret: SecretStr) -> SecretStr:
        value = jwt_secret.get_secret_value()
        if len(value) < MIN_JWT_SECRET_LENGTH or len(set(value)) < MIN_DISTINCT_SECRET_VALUES:
            raise ValueError(
                f"expected at least {MIN_JWT_SECRET_LENGTH} random characters, got {len(value)} "
                f"({len(set(value))} distinct); generate a value with `openssl rand -base64 32`"
            )
        return jwt_secret

    @field_validator("encryption_keys", mode="before")
    @classmethod
    def decode_encryption_keys(cls, value: object) -> object:
        if not isinstance(value, str):
            return value
        return [base64.b64decode(encoded_key.strip(), validate=True) for encoded_key in value.split(",")]

    @field_validator("encryption_keys")
    @classmethod
    def check_encryption_keys(cls, encryption_keys: list[SecretBytes]) -> list[SecretBytes]:
        for index, encryption_key in enumerate(encryption_keys):
            value = encryption_key.get_secret_value()
            if len(value) != ENCRYPTION_KEY_BYTES or len(set(value)) < MIN_DISTINCT_SECRET_VALUES:
                raise ValueError(
                    f"expected {ENCRYPTION_KEY_BYTES} random bytes at index {index}, got {len(value)} "
                    f"({len(set(value))} distinct); generate a key with `openssl rand -base64 32`"
                )
        return encryption_keys
