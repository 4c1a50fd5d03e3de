import resource
from concurrent.futures import ThreadPoolExecutor
from contextlib import suppress
from itertools import count

import httpx
from sqlalchemy import event

from tearsheet.database import db
from tests.support.database import assert_database_intact, list_files
from tests.support.device import Device, build_create, list_ids
from tests.support.images import create_noise_bytes, decode_response
from tests.support.processes import wait_until

PUSH_SIZE = 20


def build_large_push(prefix):
    return [
        build_create("capture", f"{prefix}:{index}", ocrText="private " * 1000)
        for index in range(PUSH_SIZE)
    ]


def test_sigkill_loses_nothing_acknowledged(deployment, data_directory):
    acknowledged_pushes = []
    acknowledged_assets = {}

    def push_until_killed(device, prefix):
        with suppress(httpx.TransportError):
            for index in count():
                device.push(*build_large_push(f"{prefix}-{index}"))
                acknowledged_pushes.append(f"{prefix}-{index}")

    def upload_until_killed(device, prefix):
        with suppress(httpx.TransportError):
            for index in count():
                content = create_noise_bytes((200, 200), seed=index)
                device.upload(content, f"{prefix}-{index}").raise_for_status()
                acknowledged_assets[f"{prefix}-{index}"] = content

    def count_renditions():
        return len(list_files(data_directory / "renditions"))

    def kill_during_writes(prefix):
        deployment.start_worker()
        device = Device(deployment.start_server())
        push_count, rendition_count = len(acknowledged_pushes), count_renditions()
        with ThreadPoolExecutor() as executor:
            writers = [
                executor.submit(write, device, prefix)
                for write in (push_until_killed, upload_until_killed)
            ]
            try:
                wait_until(lambda: len(acknowledged_pushes) > push_count)
                wait_until(lambda: count_renditions() > rendition_count + 2)
            finally:
                deployment.kill()
            for writer in writers:
                writer.result()

    kill_during_writes("first")
    kill_during_writes("second")

    device = Device(deployment.start_server())
    assert_database_intact(data_directory)
    record_ids = device.pull_records().keys()
    stored_pushes = {record_id.split(":")[0] for record_id in record_ids}
    assert stored_pushes >= set(acknowledged_pushes)
    assert len(record_ids) == len(stored_pushes) * PUSH_SIZE
    for ref, content in acknowledged_assets.items():
        assert device.get(f"/assets/{ref}").content == content
        assert decode_response(device.get(f"/assets/{ref}.thumb")).load()


def test_reader_misses_nothing_while_two_processes_write(deployment):
    clients = [deployment.start_server() for _ in range(2)]
    reader = Device(clients[0])

    def write_boards(writer_index):
        device = Device(clients[writer_index % 2])
        board_ids = [f"{writer_index}-{index}" for index in range(15)]
        for board_id in board_ids:
            assert device.push_one(build_create("board", board_id))["status"] == 200
        return board_ids

    seen_ids = []
    token = None
    with ThreadPoolExecutor(8) as executor:
        writers = [executor.submit(write_boards, index) for index in range(8)]
        while True:
            were_writers_done = all(writer.done() for writer in writers)
            page = reader.pull(token, limit=7)
            seen_ids += list_ids(page)
            token = page["token"]
            if were_writers_done and not page["hasMore"]:
                break
    assert sorted(seen_ids) == sorted(key for writer in writers for key in writer.result())


def test_full_database_refuses_the_whole_push_and_accepts_its_retry(application, device):
    def limit_page_count(connection, *arguments):
        connection.execute("PRAGMA max_page_count = 1")

    with application.flask.app_context():
        engine = db.engine
    changes = build_large_push("push")
    event.listen(engine, "checkout", limit_page_count)
    response = device.request("POST", "/changes", json={"changes": changes})
    assert (response.status_code, response.json()["code"]) == (507, "storage_full")
    assert device.pull_records() == {}

    event.remove(engine, "checkout", limit_page_count)
    engine.dispose()
    device.push(*changes)
    assert len(device.pull_records()) == PUSH_SIZE


def test_failing_writes_get_507_corrupt_nothing_and_log_no_content(deployment, data_directory):
    # The kernel fails writes past this file size, as it does on a full disk.
    device = Device(deployment.start_server({resource.RLIMIT_FSIZE: 512 * 1024}))
    upload = device.upload(create_noise_bytes((512, 512)))
    statuses = [
        device.request("POST", "/changes", json={"changes": build_large_push(index)}).status_code
        for index in range(5)
    ]
    assert (upload.status_code, upload.json()["code"]) == (507, "storage_full")
    assert set(statuses) == {200, 507}
    assert len(device.pull_records()) == statuses.count(200) * PUSH_SIZE
    assert list_files(data_directory / "tmp") == []

    deployment.kill()
    assert_database_intact(data_directory)
    log = deployment.read_log()
    assert "Request failed" in log
    assert "private" not in log
    assert device.token not in log


def test_worker_survives_a_message_cut_off_by_a_crash(deployment, data_directory):
    device = Device(deployment.start_server())
    device.upload(ref="first")
    (message_path,) = list_files(data_directory / "queue")
    message_path.write_bytes(message_path.read_bytes()[:100])
    device.upload(ref="second")
    deployment.start_worker()
    wait_until(lambda: list_files(data_directory / "renditions"))
