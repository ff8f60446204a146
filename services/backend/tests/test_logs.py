"""The complete output of a real process, including uvicorn's own loggers."""

from uuid import uuid4

import pytest
from sqlalchemy import text

from dev.client import InstallClient
from dev.sample_photos import create_jpeg
from dev.server_process import wait_until
from tests.support import assert_error

CAPTION = "A caption that is private"
PHOTO_ID = uuid4()


@pytest.fixture(scope="module")
def client_and_log(server, tmp_path_factory):
    """Cause a success, a refusal, a storage failure and an unexpected database error."""
    log_path = tmp_path_factory.mktemp("logs") / "server.log"
    with server.run_second_process(log_path) as process, server.open_session() as session:
        client = InstallClient(process.http)
        client.upload_photo(PHOTO_ID, create_jpeg(), caption=CAPTION).raise_for_status()
        client.upload_photo(PHOTO_ID, create_jpeg(), caption=CAPTION + "\x00")

        server.list_files(client)[0].unlink()
        assert_error(client.download_photo(PHOTO_ID), 503, "storage_unavailable")

        # PostgreSQL quotes the whole failing row in the message of a constraint violation.
        constraint = f"CONSTRAINT reject_caption CHECK (caption <> '{CAPTION}') NOT VALID"
        session.execute(text(f"ALTER TABLE photos ADD {constraint}"))
        session.commit()
        response = client.upload_photo(uuid4(), create_jpeg(), caption=CAPTION)
        session.execute(text("ALTER TABLE photos DROP CONSTRAINT reject_caption"))
        session.commit()
        assert_error(response, 500, "internal_error")

        process.http.get(f"/unknown/{client.install_id}")
        wait_until(lambda: "(no route) 404" in log_path.read_text())
    return client, log_path.read_text()


def test_log_contains_no_id_token_or_caption(client_and_log):
    client, log = client_and_log
    identifiers = (client.install_id, client.install_id.hex, PHOTO_ID, PHOTO_ID.hex)

    for private_value in (*identifiers, client.token, CAPTION):
        assert str(private_value) not in log


def test_log_names_the_route_template_and_status(client_and_log):
    _, log = client_and_log

    assert "PUT /photos/{installId}/{photoId} 200" in log


def test_log_names_the_type_of_each_failure(client_and_log):
    _, log = client_and_log

    assert "Storage failure: FileNotFoundError (No such file or directory)" in log
    assert "Unexpected IntegrityError (psycopg CheckViolation)" in log
