"""The request and response bodies."""

from datetime import date
from typing import Annotated, Literal
from uuid import UUID

from pydantic import BaseModel, ConfigDict, Field, field_validator
from pydantic.alias_generators import to_camel

from app.errors import ErrorCode

MAX_CAPTION_LENGTH = 500


class ApiModel(BaseModel):
    model_config = ConfigDict(alias_generator=to_camel, validate_by_name=True)


class PhotoMetadata(ApiModel):
    """The text fields of an upload."""

    caption: Annotated[
        str | None,
        # PostgreSQL cannot store NUL in a text column.
        Field(max_length=MAX_CAPTION_LENGTH, pattern=r"^[^\x00]*$"),
    ] = None
    taken_at: date | None = None

    @field_validator("taken_at", mode="before")
    @classmethod
    def parse_iso_date(cls, value: bytes) -> date:
        # Pydantic alone would also accept a Unix timestamp.
        return date.fromisoformat(value.decode())


class UploadResult(ApiModel):
    remote_id: UUID


class PhotoSummary(ApiModel):
    remote_id: UUID
    caption: str | None
    taken_at: date | None
    size_bytes: int


class PhotoList(ApiModel):
    photos: list[PhotoSummary]


class CurrentInstall(ApiModel):
    install_id: UUID


class HealthStatus(ApiModel):
    status: Literal["ok"]


class ErrorResponse(ApiModel):
    code: ErrorCode
    message: str = Field(description="An explanation for developers, not for display.")
