from collections.abc import Sequence
from uuid import uuid4

from flask_jwt_extended import create_access_token
from sqlalchemy import select

from tearsheet.accounts.accounts import find_account
from tearsheet.accounts.models import Account, DeviceSession
from tearsheet.accounts.passwords import verify_password
from tearsheet.clock import get_time_ms
from tearsheet.database import db, write_transaction
from tearsheet.errors import ApiError


class InvalidCredentialsError(ApiError):
    def __init__(self) -> None:
        super().__init__(401, "invalid_credentials", "The email or password is incorrect.")


def create_session(email: str, password: str, device_name: str) -> DeviceSession:
    account = find_account(email)
    is_valid = verify_password(account.password_hash if account else None, password)
    if account is None or not is_valid:
        raise InvalidCredentialsError
    now = get_time_ms()
    session = DeviceSession(
        id=str(uuid4()),
        account_id=account.id,
        device_name=device_name,
        created_at=now,
        last_seen_at=now,
    )
    with write_transaction():
        # A reset during the verification must also end this sign-in.
        current_hash = db.session.scalar(select(Account.password_hash).filter_by(id=account.id))
        if current_hash != account.password_hash:
            raise InvalidCredentialsError
        db.session.add(session)
    return session


def create_token(session: DeviceSession) -> str:
    claims = {"sid": session.id}
    token: str = create_access_token(
        session.account_id, additional_claims=claims, expires_delta=False
    )
    return token


def list_sessions(account_id: str) -> Sequence[DeviceSession]:
    query = select(DeviceSession).filter_by(account_id=account_id)
    return db.session.scalars(query.order_by(DeviceSession.created_at.desc())).all()


def revoke_session(account_id: str, session_id: str) -> None:
    with write_transaction():
        session = db.session.get(DeviceSession, session_id)
        if session is None or session.account_id != account_id:
            raise ApiError(404, "not_found", "No session has this id.")
        db.session.delete(session)
