"""Input at and past each limit, against a server whose memory the kernel caps at 300 MB."""

import json
import resource
from contextlib import closing
from http.client import HTTPConnection

import pytest

from tests.support.device import Device, build_create
from tests.support.images import create_blank_png, create_noise_bytes
from tests.support.processes import TIMEOUT_SECONDS

MEBIBYTE = 1024 * 1024


@pytest.fixture(scope="module")
def device(module_deployment):
    return Device(module_deployment.start_server({resource.RLIMIT_DATA: 300_000_000}))


def post_json(device, path, content):
    headers = {"Content-Type": "application/json"}
    return device.request("POST", path, content=content, headers=headers)


def test_image_of_50_mib_is_accepted(device):
    content = create_noise_bytes((4096, 4096), compress_level=0).ljust(50 * MEBIBYTE, b"\0")
    assert device.upload(content, "at-byte-limit").status_code == 201


def test_image_past_50_mib_gets_413(device):
    assert device.upload(bytes(50 * MEBIBYTE + 1)).status_code == 413


def test_chunked_image_past_50_mib_gets_413(device):
    assert device.upload(bytes(MEBIBYTE) for _ in range(51)).status_code == 413


def test_image_of_120_megapixels_is_accepted(device):
    assert device.upload(create_blank_png(12_000, 10_000), "at-pixel-limit").status_code == 201


def test_image_past_120_megapixels_gets_413(device):
    response = device.upload(create_blank_png(12_000, 10_001))
    assert response.status_code == 413
    assert "120 megapixels" in response.json()["message"]


@pytest.mark.parametrize(("change_count", "expected_status"), [(500, 200), (501, 422)])
def test_push_takes_at_most_500_changes(device, change_count, expected_status):
    changes = [build_create("board", str(index)) for index in range(change_count)]
    assert (
        device.request("POST", "/changes", json={"changes": changes}).status_code == expected_status
    )


@pytest.mark.parametrize("is_chunked", [False, True])
@pytest.mark.parametrize(("excess", "expected_status"), [(0, 200), (1, 413)])
def test_push_takes_at_most_8_mib(device, excess, expected_status, is_chunked):
    content = b'{"changes": []}'.ljust(8 * MEBIBYTE + excess)
    response = post_json(device, "/changes", iter([content]) if is_chunked else content)
    assert response.status_code == expected_status


def test_very_long_list_is_refused_without_validating_its_items(device):
    change = build_create("capture", "id", tagIds=[0] * 2_000_000)
    (result,) = post_json(device, "/changes", json.dumps({"changes": [change]})).json()["results"]
    assert result["error"]["message"].startswith("tagIds: Length")


def test_refusal_reaches_a_client_that_reads_only_after_sending(device):
    connection = HTTPConnection(device.client.base_url.netloc.decode(), timeout=TIMEOUT_SECONDS)
    with closing(connection):
        connection.request("PUT", "/assets/unauthorized", bytes(40 * MEBIBYTE))
        assert connection.getresponse().status == 401


def test_anonymous_route_takes_only_a_small_body(device):
    assert post_json(device, "/sessions", b" " * 17 * 1024).status_code == 413
