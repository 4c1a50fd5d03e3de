import threading
from concurrent.futures import ThreadPoolExecutor
from uuid import uuid4

import pytest

from tests.support.database import assert_database_intact
from tests.support.device import Device, build_create
from tests.support.images import create_image_bytes


@pytest.fixture
def backup_directory(tmp_path):
    return tmp_path / "backup"


def add_capture(device, name):
    device.upload(ref=name).raise_for_status()
    device.push(build_create("capture", name, assetRef=name))


def test_backup_taken_during_writes_restores_whole(deployment, open_application, backup_directory):
    device = Device(deployment.start_server())
    add_capture(device, "before")
    is_finished = threading.Event()

    def write_until_finished():
        while not is_finished.is_set():
            add_capture(device, str(uuid4()))

    with ThreadPoolExecutor() as executor:
        writer = executor.submit(write_until_finished)
        try:
            deployment.run_command("backup", str(backup_directory))
        finally:
            is_finished.set()
        writer.result()

    assert_database_intact(backup_directory)
    device.client = open_application(backup_directory).client
    records = device.pull_records()
    assert "before" in records
    assert {device.get(f"/assets/{ref}").content for ref in records} == {create_image_bytes()}


@pytest.mark.parametrize("limit", [1, 500], ids=["during first sync", "caught up"])
def test_restored_server_refuses_a_later_token_even_after_new_writes(
    application, device, open_application, backup_directory, limit
):
    device.push(build_create("board", "kept"))
    earlier_token = device.pull()["token"]
    application.run_command("backup", str(backup_directory))
    device.push(build_create("board", "lost"))
    later_token = device.pull(limit=limit)["token"]

    device.client = open_application(backup_directory).client
    device.push(build_create("board", "new"), build_create("board", "newer"))
    assert device.get("/changes", params={"token": later_token}).status_code == 410
    assert list(device.pull_records(earlier_token)) == ["new", "newer"]


def test_backup_never_overwrites(application, backup_directory):
    assert application.run_command("backup", str(backup_directory)).exit_code == 0
    assert "exists" in application.run_command("backup", str(backup_directory)).output


def test_backup_refuses_a_target_inside_the_data_directory(application, data_directory):
    assert "outside" in application.run_command("backup", str(data_directory / "copy")).output
