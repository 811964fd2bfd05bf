"""Request bodies, built as the app builds them."""

import hashlib
from uuid import uuid4

SALT = "0123456789abcdef0123456789abcdef"
OPERATION_PASSWORD = "pine-ridge"
UNIT_PASSWORD = "beta-only"


def hash_password(password, salt=SALT):
    return hashlib.sha256((salt + password).encode()).hexdigest()


def build_credentials(password, salt=SALT):
    return {"salt": salt, "passwordHash": hash_password(password, salt)}


def build_force(name="BLUE", color="#1D63D8", **overrides):
    units = [{"name": "Alpha"}, {"name": "Beta", **build_credentials(UNIT_PASSWORD)}]
    return {"name": name, "color": color, "units": units, **overrides}


def build_operation(**overrides):
    """Return an operation with forces BLUE and RED, each of Alpha and Beta. Beta has a password."""
    return {
        "id": str(uuid4()),
        "name": "Pine Ridge",
        "commanderCallsign": "Overlord",
        **build_credentials(OPERATION_PASSWORD),
        "forces": [build_force(), build_force("RED", "#CF2E2E")],
        **overrides,
    }


def build_overlay(image_path, **overrides):
    return {
        "imagePath": image_path,
        "centerLat": 49.6,
        "centerLng": 14.2,
        "widthMeters": 500,
        "opacity": 0.5,
        **overrides,
    }
