from sqlalchemy.orm import Mapped, mapped_column

from tearsheet.accounts.models import reference_account
from tearsheet.database import Base


class Asset(Base):
    __tablename__ = "assets"

    account_id: Mapped[str] = mapped_column(reference_account(), primary_key=True)
    ref: Mapped[str] = mapped_column(primary_key=True)
    # A random file name: refs are case-sensitive and reusable, and file names may not be.
    storage_key: Mapped[str] = mapped_column(unique=True)
    sha256: Mapped[str]
    media_type: Mapped[str]
    byte_size: Mapped[int]
    width: Mapped[int]
    height: Mapped[int]
    is_animated: Mapped[bool]
    # When a PUT last named the asset or a capture last replaced it.
    last_used_at: Mapped[int]
