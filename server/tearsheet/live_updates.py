"""The Socket.IO event that tells an account's devices to pull."""

import logging
from typing import Any
from urllib.parse import urlsplit

from flask import Flask, current_app
from flask_socketio import SocketIO, join_room

from tearsheet.accounts.authentication import authenticate_token
from tearsheet.accounts.sessions import list_sessions
from tearsheet.errors import ApiError
from tearsheet.settings import Settings

logger = logging.getLogger(__name__)

MAX_PACKET_BYTE_COUNT = 16 * 1024


def is_same_host(origin: str, environ: dict[str, Any]) -> bool:
    """Compare host names only: React Native derives `Origin` from the public server address,
    whose scheme and port differ from ours behind a TLS proxy.
    """
    host = environ.get("HTTP_X_FORWARDED_HOST", environ.get("HTTP_HOST", "")).split(",")[0]
    try:
        return urlsplit(origin).hostname == urlsplit(f"//{host}").hostname
    except ValueError:
        return False


def accept_connection(auth: object = None) -> bool:
    token = auth.get("token") if isinstance(auth, dict) else None
    if not isinstance(token, str):
        return False
    try:
        join_room(authenticate_token(token).session_id)
    except ApiError:
        return False
    return True


def notify_account(account_id: str) -> None:
    """Emit `changes_available` to the sessions that `account_id` has now.

    Each session has its own room, so a socket gets nothing once any process has revoked it.
    """
    try:
        session_ids = [session.id for session in list_sessions(account_id)]
        # An empty list of rooms would address every socket.
        if session_ids:
            current_app.extensions["socketio"].emit("changes_available", to=session_ids)
    except Exception:
        # The changes are committed, and devices also pull on launch and on reconnect.
        logger.exception("Could not emit changes_available")


def init_live_updates(app: Flask, settings: Settings) -> None:
    def is_origin_allowed(origin: str | None, environ: dict[str, Any]) -> bool:
        return origin is not None and (
            origin in settings.cors_origins or is_same_host(origin, environ)
        )

    socketio = SocketIO(
        app,
        async_mode="threading",
        message_queue=settings.message_queue_url,
        cors_allowed_origins=is_origin_allowed,  # type: ignore[arg-type]
        max_http_buffer_size=MAX_PACKET_BYTE_COUNT,
    )
    socketio.on_event("connect", accept_connection)
