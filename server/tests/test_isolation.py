"""No token, a revoked token and another account's token obtain nothing."""

import jwt
import pytest

from tests.support.device import (
    ASSET_REF,
    OTHER_EMAIL,
    Device,
    build_create,
    build_delete,
    build_update,
)
from tests.support.images import BLUE, create_image_bytes

ANONYMOUS_ROUTES = {
    ("GET", "/health"),
    ("POST", "/sessions"),
    ("POST", "/password-resets"),
    ("POST", "/password-resets/confirm"),
}


@pytest.fixture
def other_device(client, device):
    """A device of a second account, while the first account has a library."""
    device.upload()
    device.push(
        build_create("capture", "capture", assetRef=ASSET_REF),
        build_create("tag", "tag"),
        build_create("capture", "deleted"),
        build_delete("capture", "deleted"),
    )
    return Device(client, OTHER_EMAIL)


def request_protected_routes(application, authorization):
    """Return the distinct statuses of every registered route that is not anonymous."""
    headers = {"Authorization": authorization} if authorization else {}
    return {
        application.client.request(
            method, rule.rule.replace("<ref>", ASSET_REF), headers=headers
        ).status_code
        for rule in application.flask.url_map.iter_rules()
        for method in rule.methods - {"OPTIONS"}
        if (method.replace("HEAD", "GET"), rule.rule) not in ANONYMOUS_ROUTES
    }


@pytest.mark.parametrize("authorization", [None, "Bearer", "Bearer a.b.c", "Basic YTpi"])
def test_every_route_refuses_a_missing_or_malformed_token(application, authorization):
    assert request_protected_routes(application, authorization) == {401}


def test_every_route_refuses_a_revoked_token(application, device):
    assert device.request("DELETE", "/sessions/current").status_code == 204
    assert request_protected_routes(application, f"Bearer {device.token}") == {401}


@pytest.mark.parametrize(("key", "algorithm"), [("k" * 64, "HS256"), (None, "none")])
def test_every_route_refuses_a_token_that_the_server_did_not_sign(
    application, device, key, algorithm
):
    claims = jwt.decode(device.token, options={"verify_signature": False})
    token = jwt.encode(claims, key, algorithm)
    assert request_protected_routes(application, f"Bearer {token}") == {401}


def test_other_account_reads_no_records(other_device):
    assert other_device.get("/library").json() == {"libraryFound": False}
    assert other_device.pull_records() == {}
    assert other_device.get("/deleted-captures").json()["captures"] == []


def test_other_account_cannot_continue_a_feed_token(device, other_device):
    other_device.push(*(build_create("board", key) for key in "abcdef"))
    assert other_device.get("/changes", params={"token": device.pull()["token"]}).status_code == 410


@pytest.mark.parametrize("suffix", ["", ".thumb", ".preview"])
def test_other_account_reads_no_assets(device, other_device, suffix):
    assert device.get(f"/assets/{ASSET_REF}{suffix}").status_code == 200
    assert other_device.get(f"/assets/{ASSET_REF}{suffix}").status_code == 404


def test_other_account_has_its_own_refs(device, other_device):
    assert other_device.upload(create_image_bytes(color=BLUE)).status_code == 201
    assert device.get(f"/assets/{ASSET_REF}").content == create_image_bytes()


def test_other_account_changes_only_its_own_records(device, other_device):
    before = device.pull_records()
    results = other_device.push(
        build_update("capture", "capture", title="Changed"),
        build_delete("capture", "capture"),
        build_create("capture", "capture", assetRef=ASSET_REF),
        build_create("tag", "other-tag"),
    )
    assert [result["status"] for result in results] == [404, 404, 422, 200]
    assert device.pull_records() == before


def test_other_account_has_its_own_change_ids(device, other_device):
    change = build_create("board", "board")
    device.push(change)
    result = other_device.push_one(change | {"payload": {"name": "Own"}})
    assert result["record"]["name"] == "Own"


def test_other_account_neither_lists_nor_revokes_sessions(device, other_device):
    (session,) = device.get("/sessions").json()["sessions"]
    assert session["id"] not in other_device.get("/sessions").text
    assert other_device.request("DELETE", f"/sessions/{session['id']}").status_code == 404
    assert device.get("/library").status_code == 200
