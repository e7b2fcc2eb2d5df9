"""Configuration from environment variables."""

from pydantic import Field, NonNegativeInt, PositiveInt, ValidationError, field_validator
from pydantic_settings import BaseSettings, SettingsConfigDict

from app.limits import MEBIBYTE

SQLALCHEMY_SCHEME = "postgresql+psycopg"


class Settings(BaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True)

    database_url: str = Field(repr=False)
    max_data_set_bytes: PositiveInt = 256 * MEBIBYTE
    token_requests_per_minute: PositiveInt = 600
    address_requests_per_minute: PositiveInt = 3000
    trusted_proxy_count: NonNegativeInt = 0
    rate_limit_secret: str | None = Field(default=None, repr=False)

    @field_validator("database_url")
    @classmethod
    def select_psycopg_driver(cls, database_url: str) -> str:
        scheme, separator, remainder = database_url.partition("://")
        if not separator or scheme not in ("postgres", "postgresql", SQLALCHEMY_SCHEME):
            raise ValueError("must start with postgresql:// or postgres://")
        return f"{SQLALCHEMY_SCHEME}://{remainder}"


def load_settings() -> Settings:
    """Raises an error that names each invalid variable, but not its value, which may hold a password."""
    try:
        return Settings()
    except ValidationError as error:
        problems = "; ".join(f"{str(detail['loc'][0]).upper()}: {detail['msg']}" for detail in error.errors())
        raise RuntimeError(f"Invalid environment variable. {problems}") from None
