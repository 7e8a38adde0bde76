from typing import Literal

from pydantic import DirectoryPath, Field, PositiveFloat, PositiveInt, SecretStr, field_validator
from pydantic_settings import BaseSettings, SettingsConfigDict

from braise.database import parse_database_url


class EnvironmentSettings(BaseSettings):
    """Reads each field from the environment variable of the same name. Errors name the variable, never its value."""

    model_config = SettingsConfigDict(alias_generator=str.upper, validate_by_name=True, hide_input_in_errors=True)


class DatabaseSettings(EnvironmentSettings):
    database_url: str = Field(pattern=r"^postgres(ql)?://", repr=False)

    @field_validator("database_url")
    @classmethod
    def validate_url(cls, database_url: str) -> str:
        parse_database_url(database_url)
        return database_url


class Settings(EnvironmentSettings):
    secret_key: SecretStr = Field(min_length=32)
    catalog_directory: DirectoryPath
    session_lifetime_days: PositiveInt = 90
    hourly_codes_per_address: PositiveInt = 5
    hourly_codes_per_client: PositiveInt = 30
    max_pending_submissions: PositiveInt = 10


class SmtpSettings(EnvironmentSettings):
    smtp_host: str
    smtp_port: int = Field(default=587, ge=1, le=65535)
    smtp_security: Literal["starttls", "tls"] = "starttls"
    smtp_username: str = ""
    smtp_password: SecretStr = SecretStr("")
    smtp_sender: str
    smtp_timeout_seconds: PositiveFloat = 10
