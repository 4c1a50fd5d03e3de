"""Every route needs a bearer token unless it is marked with `allow_anonymous`."""

from contextlib import suppress
from dataclasses import dataclass
from datetime import timedelta
from typing import cast

from flask import Flask, current_app, g, request
from flask_jwt_extended import JWTManager, decode_token
from flask_jwt_extended.exceptions import JWTExtendedException
from jwt import PyJWTError
from sqlalchemy import select, update
from sqlalchemy.exc import OperationalError

from tearsheet.accounts.models import DeviceSession
from tearsheet.blueprint import View
from tearsheet.clock import MINUTE_MS, get_time_ms
from tearsheet.database import db, write_transaction
from tearsheet.errors import ApiError
from tearsheet.settings import Settings

LAST_SEEN_RESOLUTION_MS = 10 * MINUTE_MS


@dataclass(frozen=True)
class Identity:
    account_id: str
    session_id: str


class UnauthorizedError(ApiError):
    def __init__(self) -> None:
        message = "Authorization must carry the bearer token of a signed-in device."
        super().__init__(401, "unauthorized", message)


def allow_anonymous(view: View) -> View:
    vars(view)["allows_anonymous"] = True
    return view


def authenticate_token(token: str) -> Identity:
    try:
        session_id = decode_token(token)["sid"]
    except (JWTExtendedException, PyJWTError, UnicodeError) as error:
        raise UnauthorizedError from error
    query = select(DeviceSession.account_id, DeviceSession.last_seen_at).filter_by(id=session_id)
    session = db.session.execute(query).first()
    # A slow request body must not hold a snapshot open, which would block WAL checkpoints.
    db.session.close()
    if session is None:
        raise UnauthorizedError
    if get_time_ms() - session.last_seen_at > LAST_SEEN_RESOLUTION_MS:
        update_last_seen(session_id)
    return Identity(session.account_id, session_id)


def update_last_seen(session_id: str) -> None:
    # Reads must keep working on a full disk.
    with suppress(OperationalError), write_transaction():
        statement = update(DeviceSession).filter_by(id=session_id)
        db.session.execute(statement.values(last_seen_at=get_time_ms()))


def authenticate_request() -> None:
    if request.endpoint is None or request.method == "OPTIONS":
        return
    if getattr(current_app.view_functions[request.endpoint], "allows_anonymous", False):
        return
    credentials = request.authorization
    if credentials is None or credentials.type != "bearer" or not credentials.token:
        raise UnauthorizedError
    g.identity = authenticate_token(credentials.token)


def get_identity() -> Identity:
    return cast(Identity, g.identity)


def init_authentication(app: Flask, settings: Settings) -> None:
    app.config.update(
        JWT_SECRET_KEY=settings.signing_key_path.read_text(),
        JWT_ENCODE_NBF=False,
        # A token stays valid when the server's clock is set back past its issue time.
        JWT_DECODE_LEEWAY=timedelta(days=365),
    )
    JWTManager(app)
    app.before_request(authenticate_request)
