import pytest

from tests.support.device import build_create, build_delete, build_update


@pytest.mark.parametrize("name", ["D\u00c9CO", " d\u00e9co ", "de\u0301co"])
def test_duplicate_name_gets_409_and_the_existing_tag(device, name):
    existing = device.push_one(build_create("tag", "a", name="D\u00e9co"))["record"]
    result = device.push_one(build_create("tag", "b", name=name))
    assert (result["status"], result["record"]) == (409, existing)


def test_replayed_duplicate_returns_the_existing_tag_again(device):
    duplicate = build_create("tag", "b")
    _, original = device.push(build_create("tag", "a"), duplicate)
    assert device.push_one(duplicate) == original


def test_rename_to_a_taken_name_gets_409(device):
    device.push(build_create("tag", "a", name="A"), build_create("tag", "b", name="B"))
    assert device.push_one(build_update("tag", "b", name="a"))["record"]["id"] == "a"


def test_restore_gets_409_once_the_name_is_taken(device):
    device.push(build_create("tag", "a"), build_delete("tag", "a"))
    assert device.push_one(build_create("tag", "b"))["status"] == 200
    assert device.push_one(build_update("tag", "a", deleted=False))["status"] == 409


def test_two_tags_can_swap_names_in_one_push(device):
    device.push(build_create("tag", "a", name="A"), build_create("tag", "b", name="B"))
    device.push(
        build_update("tag", "a", name="C"),
        build_update("tag", "b", name="A"),
        build_update("tag", "a", name="B"),
    )
    assert {key: tag["name"] for key, tag in device.pull_records().items()} == {"a": "B", "b": "A"}
