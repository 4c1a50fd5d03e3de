import pytest

from tests.support.device import build_create, build_delete, build_update, get_timestamp, list_ids


def push_captures(device, count):
    device.push(*(build_create("capture", f"c{index}", second=index) for index in range(count)))


def test_library_is_found_after_the_first_record(device):
    assert device.get("/library").json() == {"libraryFound": False}
    device.push(build_create("tag", "tag"))
    assert device.get("/library").json() == {"libraryFound": True}


def test_token_of_an_empty_library_continues(device):
    token = device.pull()["token"]
    device.push(build_create("tag", "tag"))
    assert list_ids(device.pull(token)) == ["tag"]


@pytest.mark.parametrize("limit", [1, 3, 500])
def test_first_sync_is_in_display_order(device, limit):
    device.push(
        build_create("capture", "deleted"),
        build_delete("capture", "deleted"),
        build_create("canvasItem", "item"),
        build_create("capture", "new", createdAt=get_timestamp(9)),
        build_create("capture", "old", createdAt="1969-01-01T00:00:00Z"),
        build_create("capture", "middle", createdAt=get_timestamp(5)),
        build_create("board", "board"),
        build_create("tag", "tag"),
        build_create("savedSearch", "search"),
    )
    ids = [record_id for page in device.pull_pages(limit=limit) for record_id in list_ids(page)]
    assert ids == ["board", "tag", "search", "new", "middle", "old", "item", "deleted"]


def test_captures_with_equal_timestamps_each_arrive_once(device):
    device.push(*(build_create("capture", f"c{index}") for index in range(5)))
    ids = [record_id for page in device.pull_pages(limit=2) for record_id in list_ids(page)]
    assert sorted(ids) == ["c0", "c1", "c2", "c3", "c4"]


@pytest.mark.parametrize("is_first_sync", [True, False])
def test_remaining_count_counts_down(device, is_first_sync):
    token = None if is_first_sync else device.pull()["token"]
    push_captures(device, 5)
    assert [page["remainingCount"] for page in device.pull_pages(token, limit=2)] == [3, 1, 0]


def test_first_sync_continues_with_changes_made_since_it_began(device):
    push_captures(device, 4)
    first_page = device.pull(limit=2)
    device.push(
        build_update("capture", "c3", second=9, title="delivered"),
        build_update("capture", "c0", second=9, title="undelivered"),
        build_create("board", "board"),
    )
    records = device.pull_records(first_page["token"])
    assert list(records) == ["c1", "c3", "c0", "board"]
    assert (records["c3"]["title"], records["c0"]["title"]) == ("delivered", "undelivered")


def test_incremental_pull_orders_by_arrival_not_by_client_clock(device):
    token = device.pull()["token"]
    device.push(build_create("board", "first", second=50))
    device.push(build_create("board", "second", second=1))
    assert list_ids(device.pull(token)) == ["first", "second"]


def test_pull_at_the_head_is_empty_and_keeps_the_token(device):
    push_captures(device, 2)
    token = device.pull()["token"]
    page = device.pull(token)
    assert (page["changes"], page["token"], page["hasMore"]) == ([], token, False)


def test_page_of_large_records_ends_early_without_losing_any(device, monkeypatch):
    monkeypatch.setattr("tearsheet.changes.feed.MAX_PAGE_BYTE_COUNT", 1500)
    device.push(*(build_create("capture", f"c{index}", ocrText="x" * 800) for index in range(3)))
    assert [len(page["changes"]) for page in device.pull_pages()] == [2, 1]


@pytest.mark.parametrize("token", ["nonsense", "1_1_1", "99_1_1", "9" * 40 + "_1_1", "0_0_0_1"])
def test_unusable_token_gets_410(device, token):
    push_captures(device, 2)
    response = device.get("/changes", params={"token": token})
    assert (response.status_code, response.json()["code"]) == (410, "token_expired")


@pytest.mark.parametrize("limit", ["0", "5001", "many"])
def test_invalid_limit_is_named(device, limit):
    response = device.get("/changes", params={"limit": limit})
    assert response.status_code == 422
    assert response.json()["message"].startswith("limit: ")


@pytest.mark.parametrize(("accepted", "expected"), [("gzip", "gzip"), ("identity", None)])
def test_page_is_compressed_only_on_request(device, accepted, expected):
    push_captures(device, 10)
    response = device.get("/changes", headers={"Accept-Encoding": accepted})
    assert response.headers.get("Content-Encoding") == expected
    assert len(response.json()["changes"]) == 10
