"""Tests of the limits lower them to stay quick, so the documented defaults are checked here."""

import pytest

from tests.support.server import build_settings


@pytest.mark.parametrize(
    ("name", "expected"),
    [
        ("max_players_per_operation", 2000),
        ("max_shared_markers_per_force", 200),
        ("failed_password_rate_limit", "100/10 minutes"),
        ("new_device_rate_limit", "3000/hour"),
        ("new_operation_rate_limit", "100/hour"),
    ],
)
def test_limit_has_documented_default(name, expected):
    assert getattr(build_settings(), name) == expected
