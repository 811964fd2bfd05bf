import json

from app.openapi import OUTPUT_PATH, build_document


def test_committed_document_is_current():
    assert json.loads(OUTPUT_PATH.read_text(encoding="utf-8")) == build_document()


def test_document_includes_socket_payloads():
    schema_names = set(build_document()["components"]["schemas"])

    assert schema_names >= {"JoinRequest", "OperationSnapshot", "PlayersEvent", "CountEvent"}
