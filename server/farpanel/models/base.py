from datetime import datetime
from enum import StrEnum
from typing import Annotated, Any
from uuid import UUID, uuid4

from sqlalchemy import DateTime, Double, Enum, ForeignKey, MetaData, Text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import DeclarativeBase, mapped_column, registry


def _get_enum_values(enum_class: type[StrEnum]) -> list[str]:
    return [member.value for member in enum_class]


class Base(DeclarativeBase):
    registry = registry(
        metadata=MetaData(
            naming_convention={
                "pk": "pk_%(table_name)s",
                "fk": "fk_%(table_name)s_%(column_0_name)s",
                "uq": "uq_%(table_name)s_%(column_0_N_name)s",
                "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            }
        ),
        type_annotation_map={
            str: Text,
            float: Double,
            datetime: DateTime(timezone=True),
            dict[str, Any]: JSONB,
            # A text column lets a release add an enum member without a migration.
            StrEnum: Enum(StrEnum, native_enum=False, length=32, values_callable=_get_enum_values),
        },
    )


UuidPrimaryKey = Annotated[UUID, mapped_column(primary_key=True, default=uuid4)]
UserForeignKey = Annotated[UUID, mapped_column(ForeignKey("users.id", ondelete="CASCADE"))]
DeviceForeignKey = Annotated[UUID, mapped_column(ForeignKey("devices.id", ondelete="CASCADE"))]
ChannelForeignKey = Annotated[UUID, mapped_column(ForeignKey("channels.id", ondelete="CASCADE"))]

ActorId = Annotated[UUID, mapped_column()]
"""A user id without a foreign key: it outlives the account, and then resolves to "deleted user"."""
