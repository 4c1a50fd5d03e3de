"""`flask --app tearsheet accounts ...`"""

import click
from flask.cli import with_appcontext
from marshmallow import ValidationError, validate
from sqlalchemy import select

from tearsheet.accounts import accounts, sessions
from tearsheet.accounts.models import Account
from tearsheet.accounts.schemas import PasswordResetConfirmationSchema
from tearsheet.clock import format_time_ms
from tearsheet.database import db, require_current_schema, write_transaction
from tearsheet.errors import describe_messages


def validate_email(context: click.Context, parameter: click.Parameter, value: str) -> str:
    try:
        return validate.Email()(accounts.normalize_email(value))
    except ValidationError as error:
        raise click.BadParameter(f"{value!r} is not an email address.") from error


def validate_password(context: click.Context, parameter: click.Parameter, value: str) -> str:
    if errors := PasswordResetConfirmationSchema().validate({"password": value}, partial=True):
        raise click.BadParameter(describe_messages(errors))
    return value


def get_account(email: str) -> Account:
    account = accounts.find_account(email)
    if account is None:
        raise click.ClickException(f"No account has the email {email!r}.")
    return account


@click.group("accounts")
@with_appcontext
def accounts_command() -> None:
    """Manage accounts."""
    require_current_schema()


@accounts_command.command("create")
@click.argument("email", callback=validate_email)
@click.password_option(callback=validate_password, help="Prompted for when omitted.")
def create_account(email: str, password: str) -> None:
    """Create an account."""
    try:
        account = accounts.create_account(email, password)
    except accounts.DuplicateEmailError as error:
        raise click.ClickException(f"An account with the email {email!r} exists.") from error
    click.echo(f"Created {account.email}")


@accounts_command.command("list")
def list_accounts() -> None:
    """Print each account's email, creation time and number of signed-in devices."""
    for account in db.session.scalars(select(Account).order_by(Account.email)).all():
        device_count = len(sessions.list_sessions(account.id))
        click.echo(f"{account.email}\t{format_time_ms(account.created_at)}\t{device_count}")


@accounts_command.command("set-password")
@click.argument("email")
@click.password_option(callback=validate_password, help="Prompted for when omitted.")
def set_password(email: str, password: str) -> None:
    """Set an account's password and sign out all of its devices."""
    with write_transaction():
        account = get_account(email)
        accounts.replace_credentials(account.id, password)
    click.echo(f"Set the password of {account.email}")


@accounts_command.command("delete")
@click.argument("email")
@click.confirmation_option(prompt="Permanently delete this account and its whole library?")
def delete_account(email: str) -> None:
    """Delete an account with its records and images."""
    account = get_account(email)
    accounts.delete_account(account.id)
    click.echo(f"Deleted {account.email}")
