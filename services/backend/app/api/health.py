"""The route for monitoring."""

import asyncio

from fastapi import APIRouter
from sqlalchemy import select

from app.api.dependencies import ServicesDependency
from app.api.errors import declare_errors
from app.errors import ErrorCode
from app.models import Install
from app.schemas import HealthStatus

router = APIRouter(tags=["health"])


@router.get(
    "/health",
    operation_id="getHealth",
    responses=declare_errors(ErrorCode.STORAGE_UNAVAILABLE, ErrorCode.STORAGE_FULL),
)
async def get_health(services: ServicesDependency) -> HealthStatus:
    """Succeed when the database is readable and the storage directory accepts uploads."""
    async with services.sessions.begin() as session:
        await session.execute(select(Install.id).limit(1))
    await asyncio.to_thread(services.storage.check_writable)
    return HealthStatus(status="ok")
