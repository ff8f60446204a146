"""The database tables."""

from datetime import date, datetime
from uuid import UUID

from sqlalchemy import DateTime, ForeignKey, MetaData, Text, func
from sqlalchemy.orm import DeclarativeBase, Mapped, mapped_column


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_name)s",
            "uq": "uq_%(table_name)s_%(column_0_name)s",
        }
    )


class Install(Base):
    """The owner of a set of photos. With `is_deleted` set, the row is a tombstone."""

    __tablename__ = "installs"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    token_hash: Mapped[bytes] = mapped_column(unique=True)
    is_deleted: Mapped[bool] = mapped_column(default=False)


class Photo(Base):
    """An acknowledged upload. A row is never updated."""

    __tablename__ = "photos"

    install_id: Mapped[UUID] = mapped_column(ForeignKey(Install.id), primary_key=True)
    id: Mapped[UUID] = mapped_column(primary_key=True)
    file_name: Mapped[str] = mapped_column(Text)
    size_bytes: Mapped[int]
    caption: Mapped[str | None] = mapped_column(Text)
    taken_at: Mapped[date | None]
    uploaded_at: Mapped[datetime] = mapped_column(
        DateTime(timezone=True), server_default=func.now()
    )


class PhotoTombstone(Base):
    """A deleted photo id, kept so that a late PUT cannot store the photo again."""

    __tablename__ = "photo_tombstones"

    install_id: Mapped[UUID] = mapped_column(ForeignKey(Install.id), primary_key=True)
    photo_id: Mapped[UUID] = mapped_column(primary_key=True)
