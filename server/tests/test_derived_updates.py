import pytest

from tests.support.device import (
    ASSET_REF,
    build_create,
    build_delete,
    build_derived_update,
    build_update,
    get_timestamp,
)

COVER = {"assetRef": ASSET_REF, "width": 64, "height": 48, "blurhash": "cover"}


def test_older_derived_update_applies_and_keeps_modified_at(device):
    device.push(build_create("capture", "id", second=9))
    token = device.pull()["token"]
    device.push(build_derived_update("id", second=1, ocrText="pollen"))
    record = device.pull_records(token)["id"]
    assert (record["ocrText"], record["modifiedAt"]) == ("pollen", get_timestamp(9))


def test_offline_edit_survives_a_newer_derived_update(device):
    device.push(build_create("capture", "id"), build_derived_update("id", second=9, ocrText="a"))
    record = device.push_one(build_update("capture", "id", second=1, isFavorite=True))["record"]
    assert (record["isFavorite"], record["ocrText"]) == (True, "a")


def test_derived_update_does_not_restore(device):
    device.push(build_create("capture", "id"), build_delete("capture", "id"))
    assert device.push_one(build_derived_update("id", second=9, ocrText="a"))["record"]["deleted"]


@pytest.mark.parametrize(("title", "expected_title"), [(None, "Fetched"), ("Mine", "Mine")])
def test_title_is_filled_only_where_null(device, title, expected_title):
    device.push(build_create("capture", "id", title=title))
    result = device.push_one(build_derived_update("id", title="Fetched"))
    assert result["record"]["title"] == expected_title


def test_new_cover_makes_a_link_pending(device):
    device.upload()
    device.push(build_create("capture", "id", processingState="processed"))
    record = device.push_one(build_derived_update("id", **COVER))["record"]
    assert record.items() >= (COVER | {"processingState": "pending"}).items()


def test_second_cover_and_its_analysis_are_ignored(device):
    device.upload()
    device.upload(ref="second")
    stored = device.push_one(build_create("capture", "id", **COVER))["record"]
    change = build_derived_update("id", assetRef="second", width=1, blurhash="second")
    assert device.push_one(change)["record"] == stored


@pytest.mark.parametrize(
    "change",
    [
        build_derived_update("id", isFavorite=True),
        build_derived_update("id", deleted=True),
        build_delete("capture", "id") | {"isDerived": True},
    ],
)
def test_derived_change_cannot_make_a_user_edit(device, change):
    device.push(build_create("capture", "id"))
    assert device.push_one(change)["status"] == 422
