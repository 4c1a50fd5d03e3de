import hmac
import secrets

from flask import current_app

from tearsheet.accounts.accounts import find_account, replace_credentials
from tearsheet.accounts.models import PasswordReset
from tearsheet.clock import MINUTE_MS, get_time_ms
from tearsheet.database import db, write_transaction
from tearsheet.errors import ApiError

CODE_DIGIT_COUNT = 8
CODE_LIFETIME_MINUTES = 15
MAX_FAILED_ATTEMPT_COUNT = 5


def digest_code(code: str) -> str:
    key = current_app.config["JWT_SECRET_KEY"].encode()
    digits = "".join(code.split())
    return hmac.new(key, f"password-reset:{digits}".encode(), "sha256").hexdigest()


def issue_code(account_id: str) -> str:
    """Return a new code, which replaces the account's previous one."""
    code = str(secrets.randbelow(10**CODE_DIGIT_COUNT)).zfill(CODE_DIGIT_COUNT)
    reset = PasswordReset(
        account_id=account_id,
        code_digest=digest_code(code),
        expires_at=get_time_ms() + CODE_LIFETIME_MINUTES * MINUTE_MS,
        failed_attempt_count=0,
    )
    with write_transaction():
        db.session.merge(reset)
    return code


def find_usable_reset(email: str) -> PasswordReset | None:
    account = find_account(email)
    reset = db.session.get(PasswordReset, account.id) if account else None
    if reset is None or reset.expires_at <= get_time_ms():
        return None
    return reset if reset.failed_attempt_count < MAX_FAILED_ATTEMPT_COUNT else None


def reset_password(email: str, code: str, password: str) -> None:
    with write_transaction():
        if reset := find_usable_reset(email):
            if hmac.compare_digest(reset.code_digest, digest_code(code)):
                replace_credentials(reset.account_id, password)
                return
            reset.failed_attempt_count += 1
    raise ApiError(422, "invalid_reset_code", "code: Incorrect, expired or already used.")
