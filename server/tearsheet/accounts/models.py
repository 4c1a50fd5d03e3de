from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from tearsheet.database import Base


def reference_account() -> ForeignKey:
    return ForeignKey("accounts.id", ondelete="CASCADE")


class Account(Base):
    __tablename__ = "accounts"

    id: Mapped[str] = mapped_column(primary_key=True)
    email: Mapped[str] = mapped_column(unique=True)
    password_hash: Mapped[str]
    created_at: Mapped[int]


class DeviceSession(Base):
    """A signed-in device. Its token is valid for as long as this row exists."""

    __tablename__ = "sessions"

    id: Mapped[str] = mapped_column(primary_key=True)
    account_id: Mapped[str] = mapped_column(reference_account(), index=True)
    device_name: Mapped[str]
    created_at: Mapped[int]
    last_seen_at: Mapped[int]


class PasswordReset(Base):
    __tablename__ = "password_resets"

    account_id: Mapped[str] = mapped_column(reference_account(), primary_key=True)
    code_digest: Mapped[str]
    expires_at: Mapped[int]
    failed_attempt_count: Mapped[int]
