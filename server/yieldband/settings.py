"""Configuration, read from environment variables."""

from functools import cache
from pathlib import Path
from typing import Literal

from pydantic import DirectoryPath, EmailStr, Field, HttpUrl, SecretStr, field_validator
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

    # The API and the Celery worker must agree on both.
    job_key_prefix: str = "yieldband:"
    upload_directory: Path = Path("uploads")

    # Mail is off until the first three are set. Its links start with `public_url`.
    public_url: HttpUrl | None = None
    mail_from: EmailStr | None = None
    smtp_host: str | None = None
    smtp_port: int = 587
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str = ""
    smtp_password: SecretStr = SecretStr("")


@cache
def get_settings() -> Settings:
    return Settings()
