"""Authorization: which token may access which install."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import or_, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from app.errors import ApiError, ErrorCode
from app.models import Install


@dataclass(frozen=True)
class Credentials:
    """The install that a request names and the hash of its token, not yet verified."""

    install_id: UUID
    token_hash: bytes


async def get_install_id(session: AsyncSession, token_hash: bytes) -> UUID:
    """Return the id of the live install that `token_hash` is bound to."""
    install = await session.scalar(select(Install).where(Install.token_hash == token_hash))
    if install is None:
        raise ApiError(ErrorCode.UNAUTHORIZED)
    reject_deleted_install(install)
    return install.id


async def authorize_read(session: AsyncSession, credentials: Credentials) -> None:
    """Require a live install that is already bound to the token."""
    install = await session.get(Install, credentials.install_id)
    reject_deleted_install(_verify_credentials(install, credentials))


async def authorize_upload(session: AsyncSession, credentials: Credentials) -> None:
    """Require a live install bound to the token, or an unused id and token. Binds nothing."""
    installs = await session.scalars(
        select(Install).where(
            or_(Install.id == credentials.install_id, Install.token_hash == credentials.token_hash)
        )
    )
    for install in installs:
        reject_deleted_install(_verify_credentials(install, credentials))


async def lock_install(session: AsyncSession, credentials: Credentials) -> Install:
    """Lock the install's row until the transaction ends, binding an unused id and token first.

    Every write takes this lock, which serializes an install's writes across processes.
    """
    lock_query = select(Install).where(Install.id == credentials.install_id).with_for_update()
    install = await session.scalar(lock_query)
    if install is None:
        await session.execute(
            insert(Install)
            .values(id=credentials.install_id, token_hash=credentials.token_hash)
            .on_conflict_do_nothing()
        )
        install = await session.scalar(lock_query)
    return _verify_credentials(install, credentials)


def reject_deleted_install(install: Install) -> None:
    if install.is_deleted:
        raise ApiError(ErrorCode.INSTALL_DELETED)


def _verify_credentials(install: Install | None, credentials: Credentials) -> Install:
    if install is None or Credentials(install.id, install.token_hash) != credentials:
        raise ApiError(ErrorCode.UNAUTHORIZED)
    return install
