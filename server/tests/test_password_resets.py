import re

import pytest

from tests.support.device import EMAIL, OTHER_EMAIL, Device, request_session
from tests.support.processes import wait_until

NEW_PASSWORD = "a new password"


@pytest.fixture
def application(open_application, smtp_server):
    application = open_application(**smtp_server.environment)
    application.flask.extensions["celery"].conf.task_always_eager = True
    return application


@pytest.fixture
def code(client, smtp_server):
    request_reset(client)
    return read_code(smtp_server.messages[-1])


def request_reset(client, email=EMAIL):
    return client.post("/password-resets", json={"email": email})


def read_code(message):
    return re.search(r"\d{8}", message.get_content())[0]


def confirm_reset(client, code, email=EMAIL, password=NEW_PASSWORD):
    body = {"email": email, "code": code, "password": password}
    return client.post("/password-resets/confirm", json=body)


def test_worker_mails_a_code_that_sets_the_password(deployment, smtp_server):
    deployment.environment |= smtp_server.environment
    deployment.start_worker()
    client = deployment.start_server()
    assert client.get("/health").json()["passwordResetAvailable"]
    assert request_reset(client).status_code == 202
    wait_until(lambda: smtp_server.messages)
    (message,) = smtp_server.messages
    assert message["To"] == EMAIL
    assert confirm_reset(client, read_code(message)).status_code == 204
    assert request_session(client, password=NEW_PASSWORD).status_code == 201
    assert read_code(message) not in deployment.read_log()


def test_mail_does_not_wait_for_a_backlog_of_renditions(deployment, smtp_server):
    upload_count = 10
    deployment.environment |= smtp_server.environment
    device = Device(deployment.start_server())
    for index in range(upload_count):
        device.upload(ref=str(index))
    request_reset(device.client)
    deployment.start_worker()
    wait_until(lambda: "send_reset_code[" in deployment.read_log())
    assert deployment.read_log().split("send_reset_code[")[0].count("succeeded") < upload_count


def test_unknown_email_gets_202_and_no_mail(client, smtp_server):
    assert request_reset(client, "nobody@example.test").status_code == 202
    assert smtp_server.messages == []


def test_reset_revokes_sessions_and_the_old_password(client, device, code):
    confirm_reset(client, code)
    assert device.get("/library").status_code == 401
    assert request_session(client).status_code == 401


def test_code_works_once(client, code):
    assert confirm_reset(client, code).status_code == 204
    assert confirm_reset(client, code).json()["code"] == "invalid_reset_code"


def test_code_expires(client, code, advance_clock):
    advance_clock(minutes=15)
    assert confirm_reset(client, code).status_code == 422


@pytest.mark.parametrize(("failure_count", "expected_status"), [(4, 204), (5, 422)])
def test_code_allows_five_attempts(client, code, failure_count, expected_status):
    for _ in range(failure_count):
        confirm_reset(client, "wrong")
    assert confirm_reset(client, code).status_code == expected_status


def test_code_belongs_to_one_account(client, code):
    request_reset(client, OTHER_EMAIL)
    assert confirm_reset(client, code, OTHER_EMAIL).status_code == 422


def test_new_code_replaces_the_previous_one(client, code):
    request_reset(client)
    assert confirm_reset(client, code).status_code == 422


def test_short_password_is_refused_and_keeps_the_code(client, code):
    assert confirm_reset(client, code, password="short").json()["message"].startswith("password: ")
    assert confirm_reset(client, code).status_code == 204


def test_requests_for_one_email_are_limited(client):
    assert [request_reset(client).status_code for _ in range(6)] == [202] * 5 + [429]


def test_mail_is_not_sent_in_plain_text_by_default(open_application, smtp_server):
    application = open_application(**smtp_server.environment | {"MAIL_SECURITY": ""})
    application.flask.extensions["celery"].conf.task_always_eager = True
    assert request_reset(application.client).status_code == 202
    assert smtp_server.messages == []
