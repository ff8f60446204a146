"""Prints the OpenAPI document. It connects to no database."""

import json
from pathlib import Path
from typing import Any

from app.main import create_app
from app.settings import Settings


def build_openapi_document() -> dict[str, Any]:
    # Both settings are required, but only the lifespan uses them, and it does not run here.
    return create_app(Settings(database_url="", storage_directory=Path())).openapi()


if __name__ == "__main__":
    print(json.dumps(build_openapi_document(), indent=2))
