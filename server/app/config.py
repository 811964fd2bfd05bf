"""Settings, each read from the environment variable of the same name in uppercase."""

from pathlib import Path
from typing import Annotated, Literal

import limits
from pydantic import AfterValidator, Field, PositiveFloat, PositiveInt, RedisDsn, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict


def validate_database_url(url: SecretStr) -> SecretStr:
    if not url.get_secret_value().startswith(("postgresql://", "postgres://")):
        raise ValueError("URL must start with postgresql://")
    return url


def validate_rate_limit(notation: str) -> str:
    limits.parse(notation)
    return notation


RateLimit = Annotated[str, AfterValidator(validate_rate_limit)]


class DatabaseSettings(BaseSettings):
    """The subset that migrations need."""

    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: Annotated[SecretStr, AfterValidator(validate_database_url)]
    database_pool_size: PositiveInt = 10
    database_timeout_seconds: PositiveFloat = 5


class Settings(DatabaseSettings):
    secret_key: SecretStr = Field(min_length=32)
    token_lifetime_seconds: PositiveFloat = 30 * 24 * 3600

    host: str = "127.0.0.1"
    port: int = Field(default=8000, ge=0, le=65535)
    # Comma-separated addresses or networks of the proxies whose X-Forwarded-For is trusted.
    forwarded_allow_ips: str = "127.0.0.1,::1"
    cors_origins: list[str] = []
    log_level: Literal["debug", "info", "warning", "error"] = "info"
    upload_directory: Path = Path("uploads")
    redis_url: RedisDsn | None = None
    sentry_dsn: str | None = None

    batch_interval_seconds: PositiveFloat = 0.65
    position_save_interval_seconds: PositiveFloat = 1
    presence_check_interval_seconds: PositiveFloat = 5
    presence_timeout_seconds: PositiveFloat = 60

    cleanup_interval_seconds: PositiveFloat = 60
    auto_end_timeout_seconds: PositiveFloat = 12 * 3600
    position_retention_seconds: PositiveFloat = 3600
    staged_image_retention_seconds: PositiveFloat = 24 * 3600
    ended_operation_retention_seconds: PositiveFloat = 24 * 3600

    enemy_marker_lifetime_seconds: PositiveFloat = 5 * 60
    announcement_lifetime_seconds: PositiveFloat = 15 * 60

    max_failed_attempts: PositiveInt = 5
    lockout_seconds: PositiveFloat = 60

    operation_page_size: PositiveInt = 50
    max_players_per_operation: PositiveInt = 2000
    max_active_operations_per_commander: PositiveInt = 10
    max_shared_markers_per_force: PositiveInt = 200
    max_game_day_lead_days: PositiveInt = 60
    max_json_body_bytes: PositiveInt = 64 * 1024
    max_socket_message_bytes: PositiveInt = 4 * 1024
    max_socket_messages_per_second: PositiveInt = 20
    max_socket_flood_seconds: PositiveInt = 5
    max_upload_bytes: PositiveInt = 20 * 1024 * 1024
    max_image_side_px: PositiveInt = 2048

    # Each rate limit applies per client address.
    failed_password_rate_limit: RateLimit = "100/10 minutes"
    new_device_rate_limit: RateLimit = "3000/hour"
    new_operation_rate_limit: RateLimit = "100/hour"
