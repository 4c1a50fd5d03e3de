import shutil
import time
from datetime import timedelta
from email import message_from_bytes, policy
from types import SimpleNamespace

import pytest
from aiosmtpd.controller import Controller

from tests.support.application import Application
from tests.support.device import EMAIL, OTHER_EMAIL, PASSWORD, Device
from tests.support.processes import Deployment, find_free_port


@pytest.fixture(scope="session")
def template_directory(tmp_path_factory):
    directory = tmp_path_factory.mktemp("template")
    application = Application(directory)
    assert application.run_command("db", "upgrade").exit_code == 0
    for email in (EMAIL, OTHER_EMAIL):
        result = application.run_command("accounts", "create", email, "--password", PASSWORD)
        assert result.exit_code == 0
    application.close()
    return directory


@pytest.fixture
def data_directory(template_directory, tmp_path):
    """A migrated data directory with two empty accounts."""
    return shutil.copytree(template_directory, tmp_path / "data")


@pytest.fixture
def open_application(data_directory):
    applications = []

    def open_application(directory=data_directory, **environment):
        applications.append(Application(directory, **environment))
        return applications[-1]

    yield open_application
    for application in applications:
        application.close()


@pytest.fixture
def application(open_application):
    return open_application()


@pytest.fixture
def client(application):
    return application.client


@pytest.fixture
def device(client):
    return Device(client)


@pytest.fixture
def deployment(data_directory, tmp_path):
    deployment = Deployment(data_directory, tmp_path / "server.log")
    yield deployment
    deployment.close()


@pytest.fixture(scope="module")
def module_deployment(template_directory, tmp_path_factory):
    directory = tmp_path_factory.mktemp("deployment")
    data_directory = shutil.copytree(template_directory, directory / "data")
    deployment = Deployment(data_directory, directory / "server.log")
    yield deployment
    deployment.close()


@pytest.fixture
def advance_clock(monkeypatch):
    """Move the in-process server's clock by the arguments of a timedelta."""

    def advance_clock(**duration):
        clock.offset_ns += int(timedelta(**duration).total_seconds() * 1e9)

    clock = SimpleNamespace(offset_ns=0, time_ns=lambda: time.time_ns() + clock.offset_ns)
    monkeypatch.setattr("tearsheet.clock.time", clock)
    return advance_clock


@pytest.fixture
def smtp_server():
    messages = []

    async def store_message(server, session, envelope):
        messages.append(message_from_bytes(envelope.content, policy=policy.default))
        return "250 OK"

    handler = SimpleNamespace(handle_DATA=store_message)
    controller = Controller(handler, "127.0.0.1", find_free_port(), ready_timeout=30)
    controller.start()
    environment = {
        "MAIL_SERVER": "127.0.0.1",
        "MAIL_PORT": str(controller.port),
        "MAIL_SECURITY": "none",
        "MAIL_DEFAULT_SENDER": "tearsheet@example.test",
    }
    yield SimpleNamespace(messages=messages, environment=environment)
    controller.stop()
