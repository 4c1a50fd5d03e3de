"""A signed-in API client, for the in-process application and for a real server alike."""

from uuid import uuid4

from tests.support.images import create_image_bytes

EMAIL = "owner@example.test"
OTHER_EMAIL = "other@example.test"
PASSWORD = "correct horse"
ASSET_REF = "default-asset"

DEFAULT_PAYLOADS = {
    "capture": {"kind": "link", "width": 0, "height": 0},
    "board": {"name": "Moodboard"},
    "canvasItem": {"boardId": "board", "kind": "note", "x": 0, "y": 0, "w": 100, "h": 100},
    "tag": {"name": "Type"},
    "savedSearch": {"name": "Warm"},
}


def get_timestamp(second):
    return f"2024-01-01T00:{second // 60:02}:{second % 60:02}.000Z"


def build_change(op, entity, record_id, payload, second):
    return {
        "id": str(uuid4()),
        "entity": entity,
        "entityId": record_id,
        "op": op,
        "modifiedAt": get_timestamp(second),
        "payload": payload,
    }


def build_create(entity, record_id, second=0, **payload):
    return build_change("create", entity, record_id, DEFAULT_PAYLOADS[entity] | payload, second)


def build_update(entity, record_id, second=1, **payload):
    return build_change("update", entity, record_id, payload, second)


def build_derived_update(record_id, second=1, **payload):
    return build_update("capture", record_id, second, **payload) | {"isDerived": True}


def build_delete(entity, record_id, second=1):
    return build_change("delete", entity, record_id, None, second)


def list_ids(page):
    return [entry["record"]["id"] for entry in page["changes"]]


def request_session(client, email=EMAIL, password=PASSWORD, device_name="Phone", **options):
    body = {"email": email, "password": password, "deviceName": device_name}
    return client.post("/sessions", json=body, **options)


class Device:
    def __init__(self, client, email=EMAIL, name="Phone"):
        self.client = client
        self.token = request_session(client, email, device_name=name).json()["token"]

    def request(self, method, path, headers=None, **options):
        headers = {"Authorization": f"Bearer {self.token}", **(headers or {})}
        return self.client.request(method, path, headers=headers, **options)

    def get(self, path, **options):
        return self.request("GET", path, **options)

    def push(self, *changes):
        response = self.request("POST", "/changes", json={"changes": changes})
        return response.raise_for_status().json()["results"]

    def push_one(self, change):
        return self.push(change)[0]

    def pull(self, token=None, limit=500):
        params = {"limit": limit} | ({"token": token} if token else {})
        return self.get("/changes", params=params).raise_for_status().json()

    def pull_pages(self, token=None, limit=500):
        pages = [self.pull(token, limit)]
        while pages[-1]["hasMore"]:
            pages.append(self.pull(pages[-1]["token"], limit))
        return pages

    def pull_records(self, token=None):
        entries = [entry for page in self.pull_pages(token) for entry in page["changes"]]
        return {entry["record"]["id"]: entry["record"] for entry in entries}

    def upload(self, content=None, ref=ASSET_REF):
        content = create_image_bytes() if content is None else content
        return self.request("PUT", f"/assets/{ref}", content=content)
