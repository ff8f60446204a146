"""The route that begins a restore."""

from fastapi import APIRouter

from app.api.dependencies import ServicesDependency, TokenHashDependency
from app.api.errors import declare_errors
from app.errors import ErrorCode
from app.installs import get_install_id
from app.schemas import CurrentInstall

router = APIRouter(prefix="/installs", tags=["installs"])


@router.get(
    "/current",
    operation_id="getCurrentInstall",
    responses=declare_errors(ErrorCode.UNAUTHORIZED, ErrorCode.INSTALL_DELETED),
)
async def get_current_install(
    token_hash: TokenHashDependency, services: ServicesDependency
) -> CurrentInstall:
    """Return the install that the token is bound to. An unknown token gives 401."""
    async with services.sessions.begin() as session:
        return CurrentInstall(install_id=await get_install_id(session, token_hash))
