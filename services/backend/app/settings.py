"""Configuration, read from environment variables of the same names in upper case."""

from pydantic import DirectoryPath, NonNegativeInt, PositiveFloat, PositiveInt
from pydantic_settings import BaseSettings, SettingsConfigDict


class DatabaseSettings(BaseSettings):
    """The subset that migrations need."""

    # A validation error must not print `database_url`, which can contain a password.
    model_config = SettingsConfigDict(hide_input_in_errors=True)

    database_url: str


class Settings(DatabaseSettings):
    storage_directory: DirectoryPath
    cors_origins: list[str] = []
    cors_origin_regex: str | None = None
    max_photos_per_install: PositiveInt = 2_000
    max_bytes_per_install: PositiveInt = 5 * 1024**3
    min_free_bytes: NonNegativeInt = 1024**3
    upload_timeout_seconds: PositiveFloat = 120
