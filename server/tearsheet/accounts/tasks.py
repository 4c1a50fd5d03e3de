import logging

from celery import shared_task

from tearsheet.accounts.accounts import find_account
from tearsheet.accounts.mail import send_mail
from tearsheet.accounts.password_resets import CODE_LIFETIME_MINUTES, issue_code
from tearsheet.settings import get_settings

logger = logging.getLogger(__name__)


@shared_task(name="send_reset_code", expires=CODE_LIFETIME_MINUTES * 60)
def send_reset_code(email: str) -> None:
    """Issue the code here, so that it is never in the queue and the request reveals nothing."""
    if not get_settings().is_mail_configured:
        logger.warning("A password reset was requested, but MAIL_SERVER is not set")
        return
    account = find_account(email)
    if account is None:
        return
    body = (
        f"Your Tearsheet reset code is {issue_code(account.id)}\n\n"
        f"Enter it in the app within {CODE_LIFETIME_MINUTES} minutes to choose a new password.\n"
        "If you didn't ask for it, ignore this message. Your password stays the same.\n"
    )
    send_mail(account.email, "Your Tearsheet reset code", body)
