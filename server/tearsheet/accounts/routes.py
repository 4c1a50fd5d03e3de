from flask import request
from flask_limiter import Limiter
from flask_limiter.util import get_remote_address

from tearsheet.accounts import password_resets, sessions
from tearsheet.accounts.accounts import normalize_email
from tearsheet.accounts.authentication import allow_anonymous, get_identity
from tearsheet.accounts.schemas import (
    PasswordResetConfirmationSchema,
    PasswordResetRequestSchema,
    SessionListSchema,
    SignInRequestSchema,
    SignInResponseSchema,
)
from tearsheet.accounts.tasks import send_reset_code
from tearsheet.blueprint import Blueprint
from tearsheet.clock import format_time_ms

blueprint = Blueprint("accounts", __name__)
limiter = Limiter(get_remote_address, headers_enabled=True)


def get_email_key() -> str:
    """Return the rate limit key of the request's email. Limits run before body validation."""
    try:
        return ascii(normalize_email(request.get_json(silent=True)["email"]))  # type: ignore[index]
    except (AttributeError, KeyError, RecursionError, TypeError):
        return "invalid"


def get_address_and_email_key() -> str:
    return f"{get_remote_address()} {get_email_key()}"


@blueprint.post("/sessions")
@allow_anonymous
@limiter.limit(
    "10 per 15 minutes",
    key_func=get_address_and_email_key,
    deduct_when=lambda response: response.status_code == 401,
    error_message="Too many failed sign-ins for this email. Retry in 15 minutes.",
)
@limiter.limit(
    "100 per 15 minutes",
    deduct_when=lambda response: response.status_code == 401,
    error_message="Too many failed sign-ins from this address. Retry in 15 minutes.",
)
@blueprint.doc(operationId="signIn", security=[])
@blueprint.arguments(SignInRequestSchema)
@blueprint.response(201, SignInResponseSchema)
@blueprint.errors(401, 429)
def sign_in(body: dict[str, str]) -> dict[str, str]:
    """Sign a device in."""
    session = sessions.create_session(body["email"], body["password"], body["deviceName"])
    return {"token": sessions.create_token(session), "accountId": session.account_id}


@blueprint.get("/sessions")
@blueprint.doc(operationId="listSessions")
@blueprint.response(200, SessionListSchema)
@blueprint.errors(401)
def list_sessions() -> dict[str, object]:
    """List the signed-in devices, most recent sign-in first."""
    identity = get_identity()
    return {
        "sessions": [
            {
                "id": session.id,
                "deviceName": session.device_name,
                "createdAt": format_time_ms(session.created_at),
                "lastSeenAt": format_time_ms(session.last_seen_at),
                "isCurrent": session.id == identity.session_id,
            }
            for session in sessions.list_sessions(identity.account_id)
        ]
    }


@blueprint.delete("/sessions/current")
@blueprint.doc(operationId="signOut")
@blueprint.response(204)
@blueprint.errors(401)
def sign_out() -> None:
    """Revoke the token of this request."""
    identity = get_identity()
    sessions.revoke_session(identity.account_id, identity.session_id)


@blueprint.delete("/sessions/<id>")
@blueprint.doc(operationId="revokeSession")
@blueprint.response(204)
@blueprint.errors(401, 404)
def revoke_session(id: str) -> None:
    """Revoke the token of one device."""
    sessions.revoke_session(get_identity().account_id, id)


@blueprint.post("/password-resets")
@allow_anonymous
@limiter.limit(
    "5 per hour",
    key_func=get_email_key,
    deduct_when=lambda response: response.status_code == 202,
    error_message="Too many reset codes were requested for this email. Retry in an hour.",
)
@limiter.limit("100 per hour", error_message="Too many reset requests. Retry in an hour.")
@blueprint.doc(operationId="requestPasswordReset", security=[])
@blueprint.arguments(PasswordResetRequestSchema)
@blueprint.response(202)
@blueprint.errors(429)
def request_password_reset(body: dict[str, str]) -> None:
    """Mail a reset code. The response is the same whether or not the account exists."""
    send_reset_code.delay(body["email"])


@blueprint.post("/password-resets/confirm")
@allow_anonymous
@limiter.limit("100 per hour", error_message="Too many reset attempts. Retry in an hour.")
@blueprint.doc(operationId="confirmPasswordReset", security=[])
@blueprint.arguments(PasswordResetConfirmationSchema)
@blueprint.response(204)
@blueprint.errors(429)
def confirm_password_reset(body: dict[str, str]) -> None:
    """Set a new password and revoke every session. A wrong code gets 422 `invalid_reset_code`."""
    password_resets.reset_password(body["email"], body["code"], body["password"])
