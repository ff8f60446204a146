from unittest.mock import MagicMock

import pytest
from pydantic import ValidationError

from app.settings import Settings
from dev.serve import PROFILES

PREVIEW_ORIGIN = "http://localhost:5173"


def get_allowed_origin(server, origin):
    headers = {
        "Origin": origin,
        "Access-Control-Request-Method": "PUT",
        "Access-Control-Request-Headers": "authorization",
    }
    response = server.http.options("/photos/a/b", headers=headers)
    return response.headers.get("Access-Control-Allow-Origin") if response.is_success else None


def test_database_url_has_no_default(monkeypatch, tmp_path):
    monkeypatch.delenv("DATABASE_URL", raising=False)

    with pytest.raises(ValidationError, match="database_url"):
        Settings(storage_directory=tmp_path)


def test_storage_directory_must_exist(tmp_path):
    with pytest.raises(ValidationError, match="storage_directory"):
        Settings(database_url="postgresql:///photos", storage_directory=tmp_path / "absent")


@pytest.mark.parametrize(
    "provider_getter",
    ["opentelemetry.trace.get_tracer_provider", "opentelemetry.metrics.get_meter_provider"],
)
def test_configured_telemetry_provider_is_not_used(client, photo_id, monkeypatch, provider_getter):
    provider = MagicMock()
    monkeypatch.setattr(provider_getter, lambda: provider)

    client.delete_photo(photo_id).raise_for_status()

    assert provider.mock_calls == []


def test_cors_is_off_by_default(server):
    assert get_allowed_origin(server, PREVIEW_ORIGIN) is None


def test_error_response_is_readable_by_a_configured_origin(start_server):
    server = start_server(cors_origins=[PREVIEW_ORIGIN])

    response = server.http.get("/installs/current", headers={"Origin": PREVIEW_ORIGIN})

    assert response.status_code == 401
    assert response.headers["Access-Control-Allow-Origin"] == PREVIEW_ORIGIN


@pytest.mark.parametrize(
    ("profile", "allowed_origin", "refused_origin"),
    [
        ("development", PREVIEW_ORIGIN, "http://localhost:4000"),
        ("e2e", "http://127.0.0.1:4000", "http://localhost.example"),
    ],
)
def test_profile_allows_only_its_origins(start_server, profile, allowed_origin, refused_origin):
    server = start_server(cors_origin_regex=PROFILES[profile].cors_origin_regex)

    assert get_allowed_origin(server, allowed_origin) == allowed_origin
    assert get_allowed_origin(server, refused_origin) is None
