import pytest

from app.cli import load_settings


@pytest.fixture(autouse=True)
def set_required_variables(monkeypatch):
    monkeypatch.setenv("DATABASE_URL", "postgresql:///squadgrid")
    monkeypatch.setenv("SECRET_KEY", "x" * 32)


def test_settings_come_from_environment(monkeypatch):
    monkeypatch.setenv("PORT", "9000")

    assert load_settings().port == 9000


@pytest.mark.parametrize("name", ["DATABASE_URL", "SECRET_KEY"])
def test_missing_variable_stops_startup(monkeypatch, name):
    monkeypatch.delenv(name)

    with pytest.raises(SystemExit, match=f"^Invalid environment variable {name}: Field required$"):
        load_settings()


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("SECRET_KEY", "changethis"),
        ("DATABASE_URL", "sqlite:///squadgrid.db"),
        ("NEW_DEVICE_RATE_LIMIT", "many"),
        ("BATCH_INTERVAL_SECONDS", "0"),
    ],
)
def test_invalid_variable_stops_startup(monkeypatch, name, value):
    monkeypatch.setenv(name, value)

    with pytest.raises(SystemExit, match=f"^Invalid environment variable {name}: "):
        load_settings()
