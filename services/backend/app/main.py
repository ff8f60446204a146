"""The application factory: `uvicorn --factory app.main:create_app`."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from datetime import UTC
from functools import partial

from apscheduler.schedulers.asyncio import AsyncIOScheduler
from apscheduler.triggers.cron import CronTrigger
from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware

from app.api import health, installs, photos
from app.api.dependencies import Services
from app.api.errors import register_error_handlers
from app.api.middleware import RequestMiddleware
from app.cleanup import run_cleanup_job
from app.database import SessionFactory, create_database_engine
from app.logs import configure_logging
from app.photos import PhotoService
from app.settings import Settings
from app.storage import PhotoStorage

CLEANUP_TRIGGER = CronTrigger(hour=3, jitter=3600, timezone=UTC)


def create_app(settings: Settings | None = None) -> FastAPI:
    settings = settings or Settings()
    app = FastAPI(
        title="Tenmoons photo server",
        version="1.0.0",
        lifespan=partial(_provide_services, settings),
        openapi_url=None,
        # A DELETE with an empty photoId must not be redirected to the delete-all route.
        redirect_slashes=False,
        # Telemetry records raw paths, which contain ids.
        telemetry={"tracing": False, "metrics": False, "logs": False, "auto_configure": False},
    )
    for router in (photos.router, installs.router, health.router):
        app.include_router(router)
    register_error_handlers(app)
    app.add_middleware(RequestMiddleware)
    if settings.cors_origins or settings.cors_origin_regex:
        app.add_middleware(
            CORSMiddleware,
            allow_origins=settings.cors_origins,
            allow_origin_regex=settings.cors_origin_regex,
            allow_methods=["GET", "PUT", "DELETE"],
            allow_headers=["Authorization"],
        )
    return app


@asynccontextmanager
async def _provide_services(
    settings: Settings, _app: FastAPI
) -> AsyncIterator[dict[str, Services]]:
    # Not in `create_app`: `uvicorn.run(app)` resets the loggers after the app is created.
    configure_logging()
    engine = create_database_engine(settings.database_url)
    sessions = SessionFactory(engine, expire_on_commit=False)
    storage = PhotoStorage(settings.storage_directory, settings.min_free_bytes)
    storage.create_directories()
    photo_service = PhotoService(sessions, storage, settings)

    scheduler = AsyncIOScheduler(timezone=UTC)
    scheduler.add_job(
        run_cleanup_job, CLEANUP_TRIGGER, (sessions, storage), misfire_grace_time=None
    )
    scheduler.start()
    try:
        yield {"services": Services(settings, sessions, storage, photo_service)}
    finally:
        scheduler.shutdown(wait=False)
        await engine.dispose()
