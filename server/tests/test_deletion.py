import pytest

from tests.support.device import build_create, build_delete, build_update


@pytest.fixture
def canvas(device):
    device.push(
        build_create("board", "board", type="canvas"),
        build_create("capture", "capture", boardIds=["board"]),
        build_create("canvasItem", "image", kind="image", captureId="capture"),
        build_create("canvasItem", "note"),
        build_create("canvasItem", "elsewhere", boardId="other"),
    )


def get_deleted_ids(device):
    return {key for key, record in device.pull_records().items() if record["deleted"]}


def test_deleting_a_capture_deletes_its_canvas_items(device, canvas):
    token = device.pull()["token"]
    device.push(build_delete("capture", "capture"))
    assert get_deleted_ids(device) == set(device.pull_records(token)) == {"capture", "image"}


def test_deleting_a_board_deletes_its_items_and_keeps_its_captures(device, canvas):
    device.push(build_delete("board", "board"))
    assert get_deleted_ids(device) == {"board", "image", "note"}


def test_deletion_reaches_an_item_created_in_the_same_push(device, canvas):
    device.push(build_create("canvasItem", "new"), build_delete("board", "board"))
    assert "new" in get_deleted_ids(device)


@pytest.mark.parametrize("earlier", [("canvasItem", "image"), ("capture", "capture")])
def test_restore_skips_items_that_were_already_deleted(device, canvas, earlier):
    device.push(build_delete(*earlier), build_delete("board", "board", second=2))
    device.push(build_update("board", "board", second=3, deleted=False))
    assert get_deleted_ids(device) == {"image", earlier[1]}


def test_newer_edit_restores_a_record_and_its_items(device, canvas):
    device.push(build_delete("capture", "capture"))
    device.push(build_update("capture", "capture", second=2, title="Edited"))
    assert get_deleted_ids(device) == set()


def test_item_edit_older_than_the_board_deletion_gets_409(device, canvas):
    device.push(build_delete("board", "board", second=5))
    assert device.push_one(build_update("canvasItem", "note", second=4, x=9))["status"] == 409


def test_deletion_older_than_an_edit_gets_409(device, canvas):
    device.push(build_update("board", "board", second=5, name="Edited"))
    assert device.push_one(build_delete("board", "board", second=4))["status"] == 409
    assert get_deleted_ids(device) == set()


def test_deleted_captures_are_paged_newest_first(device, canvas):
    device.push(build_delete("board", "board"))
    for record_id, second in [("b", 5), ("a", 9), ("d", 2), ("c", 2)]:
        device.push(build_create("capture", record_id), build_delete("capture", record_id, second))
    first = device.get("/deleted-captures", params={"limit": 3}).json()
    last = device.get("/deleted-captures", params={"cursor": first["nextCursor"]}).json()
    assert [capture["id"] for capture in first["captures"] + last["captures"]] == list("abcd")
    assert last["nextCursor"] is None


def test_deleted_captures_end_after_30_days(device, canvas, advance_clock):
    device.push(build_delete("capture", "capture"))
    advance_clock(days=30)
    assert device.get("/deleted-captures").json()["captures"] == []
