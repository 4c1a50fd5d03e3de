import pytest

from tests.support.database import list_files, query_database
from tests.support.device import (
    ASSET_REF,
    EMAIL,
    OTHER_EMAIL,
    PASSWORD,
    Device,
    build_create,
    request_session,
)


def test_create_prompts_for_the_password(application, client):
    application.run_command(
        "accounts", "create", "New@Example.test", input="pass word\npass word\n"
    )
    assert request_session(client, "new@example.test", "pass word").status_code == 201


def test_password_matches_in_either_unicode_form(application, client):
    application.run_command("accounts", "set-password", EMAIL, "--password", "caf\u00e9 noir")
    assert request_session(client, password="cafe\u0301 noir").status_code == 201


def test_password_is_stored_as_an_argon2_hash(data_directory):
    hashes = query_database(data_directory, "SELECT password_hash FROM accounts")
    assert {password_hash.split("$")[1] for (password_hash,) in hashes} == {"argon2id"}


@pytest.mark.parametrize(
    ("arguments", "expected_message"),
    [
        (["create", EMAIL.upper(), "--password", PASSWORD], "exists"),
        (["create", "not-an-email", "--password", PASSWORD], "not an email address"),
        (["create", "new@example.test", "--password", "short"], "between 8 and 1024"),
        (["set-password", "new@example.test", "--password", PASSWORD], "No account"),
        (["delete", "new@example.test", "--yes"], "No account"),
    ],
)
def test_invalid_arguments_are_explained(application, arguments, expected_message):
    result = application.run_command("accounts", *arguments)
    assert result.exit_code != 0
    assert expected_message in result.output


def test_list_prints_emails_and_device_counts(application, device):
    rows = [
        line.split("\t") for line in application.run_command("accounts", "list").output.splitlines()
    ]
    assert [(email, count) for email, _, count in rows] == [(OTHER_EMAIL, "0"), (EMAIL, "1")]


def test_set_password_signs_out_every_device(application, client, device):
    application.run_command("accounts", "set-password", EMAIL, "--password", "a new password")
    assert device.get("/library").status_code == 401
    assert request_session(client, password="a new password").status_code == 201


def test_delete_needs_confirmation(application, device):
    application.run_command("accounts", "delete", EMAIL, input="n\n")
    assert device.get("/library").status_code == 200


def test_delete_removes_only_that_accounts_data(application, client, device, data_directory):
    other_device = Device(client, OTHER_EMAIL)
    for owner in (device, other_device):
        owner.upload()
        owner.get(f"/assets/{ASSET_REF}.thumb")
        owner.push(build_create("board", "board"))
    application.run_command("accounts", "delete", EMAIL, "--yes")
    assert device.get("/library").status_code == 401
    assert other_device.get(f"/assets/{ASSET_REF}").status_code == 200
    assert query_database(data_directory, "SELECT count(*) FROM records") == [(1,)]
    assert len(list_files(data_directory / "originals")) == 1
    assert len(list_files(data_directory / "renditions")) == 1
