import json

import pytest

from tearsheet.changes import bodies
from tearsheet.changes.record_schemas import RECORD_SCHEMAS
from tests.support.device import (
    ASSET_REF,
    build_create,
    build_delete,
    build_update,
    get_timestamp,
)

FUTURE = "2999-01-01T00:00:00.000Z"


def list_statuses(results):
    return [result["status"] for result in results]


@pytest.mark.parametrize("entity", RECORD_SCHEMAS)
def test_created_record_has_every_field(device, entity):
    record = device.push_one(build_create(entity, "id"))["record"]
    assert RECORD_SCHEMAS[entity]().validate(record) == {}
    assert device.pull_records() == {"id": record}


@pytest.mark.parametrize("entity", RECORD_SCHEMAS)
def test_pulled_record_is_a_valid_create_payload(device, entity):
    record = device.push_one(build_create(entity, "id"))["record"]
    device.push(build_delete(entity, "id"))
    assert device.push_one(build_create(entity, "copy", **record))["record"] == record | {
        "id": "copy"
    }


def test_text_is_stored_unchanged(device):
    title = 'Łódź 東京 🎨 \u2028 \x00 "%s" \\ \'; --'
    device.push(build_create("capture", "id", title=title))
    assert device.pull_records()["id"]["title"] == title


def test_timestamps_are_normalized_to_utc(device):
    result = device.push_one(build_create("capture", "id", createdAt="2024-01-01T02:00:05+02:00"))
    assert result["record"]["createdAt"] == get_timestamp(5)


def test_thumb_ref_follows_asset_ref(device):
    device.upload()
    result = device.push_one(build_create("capture", "id", assetRef=ASSET_REF, thumbRef="other"))
    assert result["record"]["thumbRef"] == f"{ASSET_REF}.thumb"


def test_update_changes_only_the_named_fields(device):
    created = device.push_one(build_create("capture", "id", title="Kept", inInbox=False))["record"]
    updated = device.push_one(build_update("capture", "id", isFavorite=True))["record"]
    assert updated == created | {"isFavorite": True, "modifiedAt": get_timestamp(1)}


def test_set_operations_keep_members_that_they_do_not_name(device):
    device.push(build_create("capture", "id", tagIds=["a", "b"], boardIds=["x", "y"]))
    change = build_update("capture", "id", addTagIds=["b", "c"], removeBoardIds=["x", "z"])
    record = device.push_one(change)["record"]
    assert (record["tagIds"], record["boardIds"]) == (["a", "b", "c"], ["y"])


def test_older_change_gets_409_and_the_stored_record(device):
    stored = device.push_one(build_create("board", "id", second=5))["record"]
    result = device.push_one(build_update("board", "id", second=4, name="Older"))
    assert (result["status"], result["record"]) == (409, stored)


def test_later_arrival_wins_a_tie(device):
    device.push(build_create("board", "id"), build_update("board", "id", name="First"))
    assert device.push_one(build_update("board", "id", name="Second"))["record"]["name"] == "Second"


@pytest.mark.parametrize("change", [build_create("board", "new"), build_update("board", "id")])
def test_future_timestamp_is_clamped(device, change):
    device.push(build_create("board", "id"))
    body = {"changes": [change | {"modifiedAt": FUTURE}]}
    response = device.request("POST", "/changes", json=body).json()
    assert response["results"][0]["record"]["modifiedAt"] <= response["serverTime"]


def test_edit_applies_after_the_server_clock_is_set_back(device, advance_clock):
    created = device.push_one(build_create("board", "id") | {"modifiedAt": FUTURE})["record"]
    advance_clock(hours=-1)
    result = device.push_one(build_update("board", "id", name="New") | {"modifiedAt": FUTURE})
    assert result["record"] == created | {"name": "New"}


def test_create_for_an_existing_id_changes_nothing(device):
    stored = device.push_one(build_create("board", "id"))["record"]
    result = device.push_one(build_create("board", "id", second=9, name="Other"))
    assert (result["status"], result["record"]) == (200, stored)


@pytest.mark.parametrize("build", [build_update, build_delete])
def test_change_of_a_missing_record_gets_404(device, build):
    assert device.push_one(build("board", "missing"))["status"] == 404


def test_replay_has_no_effect_and_returns_the_current_record(device):
    change = build_update("board", "id", name="Replayed")
    device.push(build_create("board", "id"), change, build_update("board", "id", name="Current"))
    token = device.pull()["token"]
    result = device.push_one(change)
    assert (result["status"], result["record"]["name"]) == (200, "Current")
    assert device.pull(token)["changes"] == []


def test_replay_keeps_the_original_failure(device):
    change = build_update("board", "id", name="Early")
    original = device.push_one(change)
    device.push(build_create("board", "id"))
    assert device.push_one(change) == original


def test_id_repeated_within_a_push_applies_once(device):
    change = build_update("board", "id", name="Repeated")
    device.push(
        build_create("board", "id"), change, build_update("board", "id", name="Last"), change
    )
    assert device.pull_records()["id"]["name"] == "Last"


def test_invalid_change_does_not_affect_its_neighbors(device):
    results = device.push(
        build_create("board", "a"), build_create("board", "b", name=""), build_create("board", "c")
    )
    assert list_statuses(results) == [200, 422, 200]
    assert list(device.pull_records()) == ["a", "c"]


def test_unexpected_error_fails_only_its_change(device, monkeypatch):
    monkeypatch.setattr(bodies, "edit_body", lambda *arguments: 1 / 0)
    results = device.push(
        build_create("board", "a"), build_update("board", "a"), build_create("board", "b")
    )
    assert list_statuses(results) == [200, 500, 200]


@pytest.mark.parametrize(
    ("change", "expected_field"),
    [
        (build_create("board", "id") | {"entity": "unknown"}, "entity"),
        (build_create("board", "id") | {"modifiedAt": "2024-01-01T00:00:00"}, "modifiedAt"),
        (build_create("board", "id") | {"modifiedAt": "0001-01-01T00:00:00+09:00"}, "modifiedAt"),
        (build_create("board", "id") | {"payload": {}}, "name"),
        (build_create("board", "id", name="x" * 81), "name"),
        (build_create("board", "id", name="\ud83c"), "name"),
        (build_create("board", "id", syncEnabled="false"), "syncEnabled"),
        (build_create("tag", "id", name="  "), "name"),
        (build_create("capture", "id", kind="image"), "assetRef"),
        (build_create("capture", "id", assetRef="missing"), "assetRef"),
        (build_create("capture", "id", ocrText="x" * 100_001), "ocrText"),
        (build_create("capture", "id", ocrLineBoxes=[[0, 0, 1]]), "ocrLineBoxes.0"),
        (build_create("capture", "id", palette=[{"hex": "red", "weight": 1}]), "palette.0.hex"),
        (build_update("capture", "id", palette=[{"hex": "#ff0000"}]), "palette.0.weight"),
        (build_update("capture", "id", tagIds=[]), "tagIds"),
        (build_create("canvasItem", "id", kind="image"), "captureId"),
        (build_create("canvasItem", "id", x=float("nan")), "x"),
        (build_create("savedSearch", "id", colors=["#000000"] * 4), "colors"),
        (build_create("savedSearch", "id", scope="elsewhere"), "scope"),
    ],
)
def test_invalid_field_is_named_and_nothing_is_stored(device, change, expected_field):
    content = json.dumps({"changes": [change]})
    headers = {"Content-Type": "application/json"}
    (result,) = device.request("POST", "/changes", content=content, headers=headers).json()[
        "results"
    ]
    assert result["status"] == 422
    assert result["error"]["message"].startswith(f"{expected_field}: ")
    assert device.pull_records() == {}


def test_ocr_text_limit_counts_characters_not_bytes(device):
    assert device.push_one(build_create("capture", "id", ocrText="東" * 100_000))["status"] == 200


def test_change_without_an_id_fails_the_whole_push(device):
    response = device.request("POST", "/changes", json={"changes": [build_create("tag", "id"), {}]})
    assert response.status_code == 422
    assert response.json()["message"].startswith("changes.1.id: ")
    assert device.pull_records() == {}
