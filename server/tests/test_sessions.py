import pytest

from tests.support.device import EMAIL, OTHER_EMAIL, Device, request_session


def fail_sign_in(client, count, **options):
    for _ in range(count):
        assert request_session(client, password="wrong", **options).status_code == 401


def test_health_identifies_the_service(client):
    expected = {"service": "tearsheet", "version": "1.0.0", "passwordResetAvailable": False}
    assert client.get("/health").json() == expected


def test_email_ignores_case_and_surrounding_spaces(client):
    assert request_session(client, email=f" {EMAIL.upper()} ").status_code == 201


def test_wrong_password_and_unknown_email_get_the_same_response(client):
    wrong_password = request_session(client, password="wrong")
    unknown_email = request_session(client, email="nobody@example.test")
    assert wrong_password.status_code == unknown_email.status_code == 401
    assert wrong_password.json() == unknown_email.json()


def test_repeated_failures_block_even_the_correct_password(client):
    fail_sign_in(client, 10)
    response = request_session(client, email=EMAIL.upper())
    assert (response.status_code, response.json()["code"]) == (429, "rate_limited")
    assert int(response.headers["Retry-After"]) > 0


def test_failures_do_not_block_another_email(client):
    fail_sign_in(client, 10)
    assert request_session(client, OTHER_EMAIL).status_code == 201


def test_successful_sign_ins_are_not_limited(client):
    assert {request_session(client).status_code for _ in range(12)} == {201}


@pytest.mark.parametrize(("proxy_count", "expected_status"), [("0", 429), ("1", 201)])
def test_forwarded_address_counts_only_behind_a_proxy(
    open_application, proxy_count, expected_status
):
    client = open_application(TEARSHEET_PROXY_COUNT=proxy_count).client
    fail_sign_in(client, 10, headers={"X-Forwarded-For": "192.0.2.1"})
    response = request_session(client, headers={"X-Forwarded-For": "192.0.2.2"})
    assert response.status_code == expected_status


def test_list_marks_the_current_device(client, device):
    Device(client, name="Tablet")
    sessions = device.get("/sessions").json()["sessions"]
    assert {item["deviceName"]: item["isCurrent"] for item in sessions} == {
        "Phone": True,
        "Tablet": False,
    }


def test_last_seen_follows_requests(device, advance_clock):
    advance_clock(hours=1)
    (session,) = device.get("/sessions").json()["sessions"]
    assert session["lastSeenAt"] > session["createdAt"]


def test_revoking_one_device_keeps_the_others(client, device):
    tablet = Device(client, name="Tablet")
    sessions = device.get("/sessions").json()["sessions"]
    (tablet_id,) = [session["id"] for session in sessions if not session["isCurrent"]]
    assert device.request("DELETE", f"/sessions/{tablet_id}").status_code == 204
    assert tablet.get("/library").status_code == 401
    assert device.get("/library").status_code == 200


def test_token_survives_a_restart(device, open_application):
    device.client = open_application().client
    assert device.get("/library").status_code == 200


@pytest.mark.parametrize(
    ("content", "expected_status"),
    [(b"{", 400), (b"\xff", 400), (b"[" * 10_000, 400), (b"9" * 5000, 400), (b"[]", 422)],
    ids=["unterminated", "not UTF-8", "deeply nested", "long integer", "array"],
)
def test_malformed_body_is_refused(client, content, expected_status):
    headers = {"Content-Type": "application/json"}
    response = client.post("/sessions", content=content, headers=headers)
    assert response.status_code == expected_status
    assert response.json().keys() == {"code", "message"}


def test_missing_field_is_named(client):
    response = client.post("/sessions", json={"email": EMAIL, "password": "x"})
    assert response.status_code == 422
    assert response.json()["message"].startswith("deviceName: ")
