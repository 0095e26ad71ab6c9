"""Configuration, read from environment variables."""

from functools import cache
from typing import Literal

from pydantic import DirectoryPath, Field, SecretStr, field_validator
from pydantic_settings import BaseSettings, SettingsConfigDict


class DatabaseSettings(BaseSettings):
    """What migrations and the command line need."""

    model_config = SettingsConfigDict(hide_input_in_errors=True, env_ignore_empty=True)

    database_url: str

    @field_validator("database_url")
    @classmethod
    def normalize_scheme(cls, url: str) -> str:
        """SQLAlchemy refuses the postgres:// scheme that many hosts hand out."""
        return url.replace("postgres://", "postgresql://", 1)


class Settings(DatabaseSettings):
    secret_key: SecretStr = Field(min_length=32)
    redis_url: str = "redis://127.0.0.1:6379/0"
    log_level: Literal["DEBUG", "INFO", "WARNING", "ERROR"] = "INFO"
    backoffice_directory: DirectoryPath | None = None


@cache
def get_settings() -> Settings:
    return Settings()
