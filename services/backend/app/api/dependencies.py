"""The values that routes receive from FastAPI."""

import hashlib
from dataclasses import dataclass
from typing import Annotated
from uuid import UUID

from fastapi import Depends, Path, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from app.database import SessionFactory
from app.errors import ApiError, ErrorCode
from app.installs import Credentials
from app.photos import PhotoService
from app.settings import Settings
from app.storage import PhotoStorage

# The length of a recovery code. A shorter token would bind an install to a guessable secret.
MIN_TOKEN_LENGTH = 20

bearer_scheme = HTTPBearer(
    scheme_name="recoveryCode",
    description="The recovery code in canonical form: 20 upper-case characters, no separators.",
    auto_error=False,
)


@dataclass(frozen=True)
class Services:
    settings: Settings
    sessions: SessionFactory
    storage: PhotoStorage
    photos: PhotoService


async def get_services(request: Request) -> Services:
    services: Services = request.state.services
    return services


async def get_token_hash(
    authorization: Annotated[HTTPAuthorizationCredentials | None, Depends(bearer_scheme)],
) -> bytes:
    if authorization is None or len(authorization.credentials) < MIN_TOKEN_LENGTH:
        raise ApiError(ErrorCode.UNAUTHORIZED)
    return hashlib.sha256(authorization.credentials.encode()).digest()


ServicesDependency = Annotated[Services, Depends(get_services)]
TokenHashDependency = Annotated[bytes, Depends(get_token_hash)]


async def get_credentials(
    install_id: Annotated[UUID, Path(alias="installId")], token_hash: TokenHashDependency
) -> Credentials:
    return Credentials(install_id, token_hash)


CredentialsDependency = Annotated[Credentials, Depends(get_credentials)]
