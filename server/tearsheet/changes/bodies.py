"""Pure functions that compute the next JSON body of a record."""

import unicodedata
from typing import Any

from tearsheet.changes.parsing import ANALYSIS_FIELDS, COVER_FIELDS, Change
from tearsheet.changes.payload_schemas import MAX_SET_SIZE
from tearsheet.errors import InvalidInputError

Body = dict[str, Any]

SET_OPERATIONS = {
    "boardIds": ("addBoardIds", "removeBoardIds"),
    "tagIds": ("addTagIds", "removeTagIds"),
}
EMPTY_VALUES: dict[str, Body] = {
    "capture": {
        **dict.fromkeys(["title", "sourceUrl", "siteDomain", "byteSize", "thumbRef", "blurhash"]),
        **dict.fromkeys(["ocrText", "ocrLineBoxes"]),
        **dict.fromkeys(["boardIds", "tagIds", "descriptors", "palette"], ()),
        "width": 0,
        "height": 0,
        "isFavorite": False,
        "inInbox": False,
    },
    "board": {"name": "", "syncEnabled": False, "sortIndex": 0},
    "canvasItem": {"boardId": "", "captureId": None, "text": None, **dict.fromkeys("xywhz", 0)},
    "tag": {"name": ""},
    "savedSearch": {"name": "", "query": "", "colors": (), "scope": None},
}


def get_tag_key(name: str) -> str:
    return unicodedata.normalize("NFC", name.strip()).lower()


def create_body(change: Change, modified_at: str) -> Body:
    body = {"id": change.record_id, "modifiedAt": modified_at, **change.payload}
    if change.entity in ("capture", "savedSearch"):
        body.setdefault("createdAt", modified_at)
    return complete_body(change.entity, body)


def edit_body(body: Body, change: Change, modified_at: str) -> Body:
    """Apply a user's update or delete. An update restores a deleted record."""
    is_deleted = change.op == "delete"
    edited = {**body, "deleted": is_deleted, **change.payload, "modifiedAt": modified_at}
    return complete_body(change.entity, edited)


def derive_body(body: Body, payload: Body) -> Body:
    """Apply a derived update, which only fills a link's title and cover and never replaces them."""
    is_link = body["kind"] == "link"
    cover_ref = payload.get("assetRef")
    derived = dict(body)
    if is_link and body["title"] is None:
        derived["title"] = payload.get("title")
    if cover_ref is None or cover_ref == body["assetRef"]:
        derived |= pick_fields(payload, ANALYSIS_FIELDS)
    elif is_link and body["assetRef"] is None:
        derived |= pick_fields(payload, ANALYSIS_FIELDS | COVER_FIELDS)
        derived["processingState"] = "pending"
    # Otherwise the payload's palette and blurhash describe a cover that was not taken.
    return complete_body("capture", derived)


def erase_body(entity: str, body: Body) -> Body:
    return body | EMPTY_VALUES[entity]


def pick_fields(payload: Body, names: set[str]) -> Body:
    return {name: value for name, value in payload.items() if name in names}


def complete_body(entity: str, body: Body) -> Body:
    """Resolve computed fields in place, and check the rules that span several fields."""
    if entity == "canvasItem" and body["kind"] == "image" and body["captureId"] is None:
        raise InvalidInputError({"captureId": "Required when kind is image."})
    if entity == "capture":
        if body["kind"] == "image" and body["assetRef"] is None:
            raise InvalidInputError({"assetRef": "Required when kind is image."})
        body["thumbRef"] = body["assetRef"] and f"{body['assetRef']}.thumb"
        resolve_sets(body)
    return body


def resolve_sets(capture: Body) -> None:
    for name, (add_name, remove_name) in SET_OPERATIONS.items():
        removed = set(capture.pop(remove_name, []))
        kept = [member for member in capture[name] if member not in removed]
        capture[name] = list(dict.fromkeys(kept + capture.pop(add_name, [])))
        if len(capture[name]) > MAX_SET_SIZE:
            raise InvalidInputError({name: f"Must have at most {MAX_SET_SIZE} members."})
