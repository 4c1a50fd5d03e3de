import os

import pytest

from tearsheet.settings import ConfigurationError

PREVIEW_ORIGIN = "http://localhost:8082"


@pytest.mark.parametrize(
    ("environment", "expected_name"),
    [
        ({"TEARSHEET_PROXY_COUNT": "yes"}, "TEARSHEET_PROXY_COUNT"),
        ({"TEARSHEET_CORS_ORIGINS": "*"}, "TEARSHEET_CORS_ORIGINS"),
        ({"CELERY_BROKER_URL": "localhost"}, "CELERY_BROKER_URL"),
        ({"SOCKETIO_MESSAGE_QUEUE": "localhost"}, "SOCKETIO_MESSAGE_QUEUE"),
        ({"MAIL_SERVER": "127.0.0.1"}, "MAIL_DEFAULT_SENDER"),
        ({"MAIL_USERNAME": "owner"}, "MAIL_PASSWORD"),
        ({"MAIL_PORT": "0"}, "MAIL_PORT"),
    ],
)
def test_invalid_variable_is_named_at_start(open_application, environment, expected_name):
    with pytest.raises(ConfigurationError, match=expected_name):
        open_application(**environment)


def test_unusable_data_directory_is_named_at_start(open_application, tmp_path):
    (tmp_path / "file").touch()
    with pytest.raises(ConfigurationError, match="TEARSHEET_DATA_DIRECTORY"):
        open_application(tmp_path / "file")


def test_data_directory_may_contain_url_characters(open_application, tmp_path):
    directory = tmp_path / "my 100% library?#"
    assert open_application(directory).run_command("db", "upgrade").exit_code == 0
    assert (directory / "tearsheet.sqlite3").exists()


def test_each_data_directory_gets_its_own_private_key(open_application, tmp_path, data_directory):
    open_application(tmp_path / "new")
    key_path = tmp_path / "new" / "signing.key"
    assert key_path.read_text() != (data_directory / "signing.key").read_text()
    assert key_path.stat().st_mode & 0o077 == 0


def test_files_are_private_in_a_world_readable_directory(open_application, tmp_path):
    os.umask(0o022)
    directory = tmp_path / "public"
    directory.mkdir()
    open_application(directory).run_command("db", "upgrade")
    assert {path.stat().st_mode & 0o077 for path in directory.iterdir()} == {0}


def test_command_on_an_unmigrated_database_says_how_to_migrate(open_application, tmp_path):
    result = open_application(tmp_path / "new").run_command("accounts", "list")
    assert "db upgrade" in result.output


def test_no_browser_origin_is_allowed_by_default(client):
    response = client.get("/health", headers={"Origin": PREVIEW_ORIGIN})
    assert "Access-Control-Allow-Origin" not in response.headers


@pytest.mark.parametrize(
    ("origin", "expected_header"), [(PREVIEW_ORIGIN, PREVIEW_ORIGIN), ("http://localhost:1", None)]
)
def test_preflight_allows_only_listed_origins(open_application, origin, expected_header):
    client = open_application(TEARSHEET_CORS_ORIGINS=f"https://a.test,{PREVIEW_ORIGIN}").client
    headers = {"Origin": origin, "Access-Control-Request-Method": "POST"}
    response = client.options("/changes", headers=headers)
    assert response.headers.get("Access-Control-Allow-Origin") == expected_header
