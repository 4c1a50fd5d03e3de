from uuid import uuid4

from sqlalchemy import delete, select, update

from tearsheet.accounts.models import Account, DeviceSession, PasswordReset
from tearsheet.accounts.passwords import hash_password
from tearsheet.assets.storage import remove_account_files
from tearsheet.clock import get_time_ms
from tearsheet.database import db, write_transaction
from tearsheet.files import lock_maintenance


class DuplicateEmailError(Exception):
    pass


def normalize_email(email: str) -> str:
    return email.strip().lower()


def find_account(email: str) -> Account | None:
    return db.session.scalar(select(Account).where(Account.email == normalize_email(email)))


def create_account(email: str, password: str) -> Account:
    account = Account(
        id=str(uuid4()),
        email=normalize_email(email),
        password_hash=hash_password(password),
        created_at=get_time_ms(),
    )
    with write_transaction():
        if find_account(email):
            raise DuplicateEmailError
        db.session.add(account)
    return account


def replace_credentials(account_id: str, password: str) -> None:
    """Set the password and revoke every session and reset code. Needs a write transaction."""
    password_hash = hash_password(password)
    db.session.execute(update(Account).filter_by(id=account_id).values(password_hash=password_hash))
    db.session.execute(delete(DeviceSession).filter_by(account_id=account_id))
    db.session.execute(delete(PasswordReset).filter_by(account_id=account_id))


def delete_account(account_id: str) -> None:
    with lock_maintenance():
        with write_transaction():
            db.session.execute(delete(Account).filter_by(id=account_id))
        remove_account_files(account_id)
