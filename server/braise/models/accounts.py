from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlmodel import Field, Relationship, SQLModel


class Role(StrEnum):
    USER = "user"
    MODERATOR = "moderator"


class ProfileRecord(SQLModel, table=True):
    __tablename__ = "profiles"

    user_id: UUID = Field(default_factory=uuid4, primary_key=True)
    email: str = Field(unique=True)
    display_name: str | None = None
    role: Role = Role.USER

    @property
    def is_moderator(self) -> bool:
        return self.role is Role.MODERATOR


class SessionRecord(SQLModel, table=True):
    """A signed-in device. Its token is valid only while this row exists."""

    __tablename__ = "sessions"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    user_id: UUID = Field(foreign_key="profiles.user_id", ondelete="CASCADE", index=True)
    expires_at: datetime = Field(index=True)

    profile: ProfileRecord = Relationship(sa_relationship_kwargs={"lazy": "joined", "innerjoin": True})


class SignInCodeRecord(SQLModel, table=True):
    """The latest one-time code sent to an address."""

    __tablename__ = "sign_in_codes"

    email: str = Field(primary_key=True)
    code_hash: str
    attempt_count: int
    expires_at: datetime


class RateLimitRecord(SQLModel, table=True):
    """A fixed-window counter. The key is a keyed hash, so no email or IP address is stored."""

    __tablename__ = "rate_limits"

    key: str = Field(primary_key=True)
    request_count: int
    expires_at: datetime
