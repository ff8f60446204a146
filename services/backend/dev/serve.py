"""Migrates a local database and serves the API on localhost."""

import argparse
import sys
from dataclasses import dataclass

import uvicorn
from sqlalchemy.exc import ArgumentError, DBAPIError

from app.main import create_app
from app.settings import Settings
from dev.database import PROJECT_DIRECTORY, get_database_url, prepare_database


@dataclass(frozen=True)
class Profile:
    database_name_suffix: str
    cors_origin_regex: str


PROFILES = {
    "development": Profile("", r"http://(localhost|127\.0\.0\.1):5173"),
    "e2e": Profile("_e2e", r"http://(localhost|127\.0\.0\.1)(:\d+)?"),
}


def prepare_profile_database(profile: Profile) -> str:
    """Return the URL of the profile's migrated database, or exit with instructions."""
    try:
        database_url = get_database_url(profile.database_name_suffix)
        prepare_database(database_url)
    except (ArgumentError, DBAPIError) as error:
        reason = str(error.orig if isinstance(error, DBAPIError) else error).splitlines()[0]
        sys.exit(
            f"The photo server did not start because it cannot use PostgreSQL ({reason}). "
            "Start PostgreSQL and give your user a role that can create databases "
            "(sudo -u postgres createuser --createdb $USER), or set DATABASE_URL, for example to "
            "postgresql://user:password@localhost/tenmoons."
        )
    return database_url


def main() -> None:
    parser = argparse.ArgumentParser(prog="python -m dev.serve", description=__doc__)
    parser.add_argument("--port", type=int, default=8000)
    parser.add_argument("--profile", choices=PROFILES, default="development")
    arguments = parser.parse_args()

    profile = PROFILES[arguments.profile]
    database_url = prepare_profile_database(profile)
    storage_directory = PROJECT_DIRECTORY / ".storage" / arguments.profile
    storage_directory.mkdir(parents=True, exist_ok=True)
    settings = Settings(
        database_url=database_url,
        storage_directory=storage_directory,
        cors_origin_regex=profile.cors_origin_regex,
    )
    uvicorn.run(create_app(settings), port=arguments.port, ws="none", timeout_graceful_shutdown=2)


if __name__ == "__main__":
    main()
