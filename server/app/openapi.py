"""Writes openapi.json, from which the app's types are generated. Needs no database."""

import json
from pathlib import Path
from typing import Any

from pydantic.json_schema import models_json_schema

from app.api.application import create_api
from app.schemas.events import SOCKET_PAYLOADS

OUTPUT_PATH = Path(__file__).parents[1] / "openapi.json"


def build_document() -> dict[str, Any]:
    """Return the HTTP API's document with the socket payloads added to its components."""
    document = create_api().openapi()
    _, socket_schema = models_json_schema(
        [(payload, "serialization") for payload in SOCKET_PAYLOADS],
        ref_template="#/components/schemas/{model}",
    )
    schemas = socket_schema["$defs"] | document["components"]["schemas"]
    document["components"]["schemas"] = dict(sorted(schemas.items()))
    return document


if __name__ == "__main__":
    OUTPUT_PATH.write_text(json.dumps(build_document(), indent=2) + "\n", encoding="utf-8")
