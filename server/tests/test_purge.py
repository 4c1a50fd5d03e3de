import pytest

from tearsheet.changes.record_schemas import RECORD_SCHEMAS
from tests.support.database import list_files
from tests.support.device import ASSET_REF, build_create, build_delete, build_update

PRIVATE_PAYLOADS = {
    "capture": dict.fromkeys(["title", "sourceUrl", "siteDomain", "ocrText", "blurhash"], "private")
    | {"descriptors": ["private"], "tagIds": ["private"], "boardIds": ["private"]},
    "board": {"name": "private"},
    "canvasItem": {"text": "private"},
    "tag": {"name": "private"},
    "savedSearch": {"name": "private", "query": "private", "scope": "site:private"},
}


@pytest.fixture
def purge_after(application, advance_clock):
    def purge_after(**duration):
        advance_clock(**duration)
        assert application.run_command("purge").exit_code == 0

    return purge_after


def has_asset(device):
    return device.get(f"/assets/{ASSET_REF}").status_code == 200


@pytest.mark.parametrize("entity", RECORD_SCHEMAS)
def test_erased_tombstone_has_the_full_shape_and_no_content(device, purge_after, entity):
    device.push(build_create(entity, "id", **PRIVATE_PAYLOADS[entity]), build_delete(entity, "id"))
    token = device.pull()["token"]
    purge_after(days=30)
    tombstone = device.pull_records(token)["id"]
    assert RECORD_SCHEMAS[entity]().validate(tombstone) == {}
    assert tombstone["deleted"]
    assert "private" not in str(tombstone)


def test_deleted_capture_is_restorable_with_its_image_for_30_days(device, purge_after):
    device.upload()
    device.push(build_create("capture", "id", assetRef=ASSET_REF, title="Kept"))
    purge_after(days=40)
    device.push(build_delete("capture", "id"))
    purge_after(days=29)
    assert (
        device.push_one(build_update("capture", "id", deleted=False))["record"]["title"] == "Kept"
    )
    assert has_asset(device)


def test_update_of_an_erased_record_gets_404(device, purge_after):
    device.push(build_create("board", "id"), build_delete("board", "id"))
    purge_after(days=30)
    assert device.push_one(build_update("board", "id", deleted=False))["status"] == 404


@pytest.mark.parametrize("build_change", [build_create, build_update])
@pytest.mark.parametrize(
    ("entity", "payload"),
    [
        ("tag", {"name": "Type"}),
        ("canvasItem", {"boardId": "board", "kind": "image", "captureId": "capture", "w": 320}),
    ],
)
def test_erased_derived_id_is_usable_again(device, purge_after, build_change, entity, payload):
    device.push(build_create(entity, "id", **payload), build_delete(entity, "id"))
    purge_after(days=30)
    device.push(build_change(entity, "id", second=2, **payload))
    assert device.pull_records()["id"].items() >= (payload | {"deleted": False}).items()


def test_erased_canvas_item_is_not_restored_without_its_content(device, purge_after):
    device.push(build_create("canvasItem", "id"), build_delete("canvasItem", "id"))
    purge_after(days=30)
    assert device.push_one(build_update("canvasItem", "id", second=2, x=9))["status"] == 404


def test_create_does_not_bring_an_erased_capture_back(device, purge_after):
    device.push(build_create("capture", "id"), build_delete("capture", "id"))
    purge_after(days=30)
    assert device.push_one(build_create("capture", "id", second=2))["record"]["deleted"]


def test_erased_capture_keeps_its_ref_and_loses_its_files(device, purge_after, data_directory):
    device.upload()
    device.get(f"/assets/{ASSET_REF}.thumb")
    device.push(build_create("capture", "id", assetRef=ASSET_REF), build_delete("capture", "id"))
    purge_after(days=30)
    assert device.pull_records()["id"]["assetRef"] == ASSET_REF
    assert list_files(data_directory / "originals") == []
    assert list_files(data_directory / "renditions") == []


def test_asset_shared_with_a_live_capture_is_kept(device, purge_after):
    device.upload()
    device.push(*(build_create("capture", key, assetRef=ASSET_REF) for key in "ab"))
    device.push(build_delete("capture", "a"))
    purge_after(days=90)
    assert has_asset(device)


def test_put_restarts_the_retention_of_an_unused_asset(device, purge_after):
    device.upload()
    purge_after(days=29)
    device.upload()
    purge_after(days=29)
    assert has_asset(device)
    purge_after(days=1)
    assert not has_asset(device)


def test_replaced_cover_is_kept_for_30_days(device, purge_after):
    device.upload()
    device.push(build_create("capture", "id", assetRef=ASSET_REF))
    purge_after(days=40)
    device.push(build_update("capture", "id", assetRef=None))
    purge_after(days=29)
    assert has_asset(device)


def test_files_of_a_killed_upload_are_removed_after_a_day(device, purge_after, data_directory):
    device.upload()
    (original_path,) = list_files(data_directory / "originals")
    abandoned_paths = [data_directory / "tmp" / "partial", original_path.with_name("orphan")]
    for path in abandoned_paths:
        path.touch()
    purge_after(hours=23)
    assert all(path.exists() for path in abandoned_paths)
    purge_after(hours=2)
    assert not any(path.exists() for path in abandoned_paths)
    assert has_asset(device)


def test_originals_survive_the_loss_of_the_database(
    application, device, purge_after, data_directory
):
    device.upload()
    application.close()
    (data_directory / "tearsheet.sqlite3").unlink()
    application.run_command("db", "upgrade")
    purge_after(days=2)
    assert len(list_files(data_directory / "originals")) == 1


def test_schedule_names_a_registered_task(application):
    celery = application.flask.extensions["celery"]
    task = celery.tasks[celery.conf.beat_schedule["purge"]["task"]]
    assert task() == "Erased 0 records and 0 assets"
