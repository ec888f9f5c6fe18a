import json
from pathlib import Path

from farpanel.openapi import build_openapi_document

OPENAPI_PATH = Path(__file__).parents[1] / "openapi.json"


def test_committed_openapi_file_matches_the_routes():
    committed_document = json.loads(OPENAPI_PATH.read_text(encoding="utf-8"))

    assert committed_document == build_openapi_document(), "server/openapi.json is stale: run `npm run generate:api`"
