import json
from typing import Any

from flask import Response, request
from isal import igzip

from tearsheet.accounts.authentication import get_identity
from tearsheet.blueprint import Blueprint
from tearsheet.changes import deleted_captures, feed, push
from tearsheet.changes.schemas import (
    MAX_PUSH_BYTE_COUNT,
    DeletedCapturePageSchema,
    DeletedCapturesQuerySchema,
    FeedPageSchema,
    FeedQuerySchema,
    LibrarySchema,
    PushEnvelopeSchema,
    PushResponseSchema,
    get_reference,
)
from tearsheet.clock import format_time_ms, get_time_ms
from tearsheet.live_updates import notify_account

MIN_COMPRESSED_BYTE_COUNT = 1024

blueprint = Blueprint("changes", __name__)


def create_json_response(body: bytes) -> Response:
    response = Response(body, mimetype="application/json")
    response.vary.add("Accept-Encoding")
    if len(body) >= MIN_COMPRESSED_BYTE_COUNT and request.accept_encodings["gzip"]:
        response.set_data(igzip.compress(body, compresslevel=1))
        response.content_encoding = "gzip"
    return response


def join_json_array(name: str, items: list[bytes], other_fields: dict[str, object]) -> bytes:
    """Build a JSON object around `items`, which are stored JSON and need no parsing."""
    other_members = json.dumps(other_fields).encode().removeprefix(b"{")
    return b'{"%s":[%s],%s' % (name.encode(), b",".join(items), other_members)


@blueprint.before_request
def raise_body_limit() -> None:
    request.max_content_length = MAX_PUSH_BYTE_COUNT


@blueprint.get("/library")
@blueprint.doc(operationId="getLibrary")
@blueprint.response(200, LibrarySchema)
@blueprint.errors(401)
def get_library() -> dict[str, bool]:
    """Report whether the account has any record."""
    return {"libraryFound": feed.has_records(get_identity().account_id)}


@blueprint.get("/changes")
@blueprint.doc(operationId="pullChanges")
@blueprint.arguments(FeedQuerySchema, location="query")
@blueprint.response(200, FeedPageSchema)
@blueprint.errors(401, 410)
def pull_changes(query: dict[str, Any]) -> Response:
    """Return the records changed after `token`, or start a first sync without one."""
    page = feed.read_page(get_identity().account_id, query.get("token"), query["limit"])
    other_fields = {
        "token": page.token,
        "hasMore": page.remaining_count > 0,
        "remainingCount": page.remaining_count,
        "serverTime": format_time_ms(get_time_ms()),
    }
    return create_json_response(join_json_array("changes", page.entries, other_fields))


@blueprint.post("/changes")
@blueprint.doc(
    operationId="pushChanges",
    requestBody={
        "required": True,
        "content": {"application/json": {"schema": get_reference("PushRequest")}},
    },
)
@blueprint.response(200, PushResponseSchema)
@blueprint.errors(401, 413, 422, 507)
def push_changes() -> Response:
    """Apply changes in order and return one result for each."""
    account_id = get_identity().account_id
    changes = blueprint.ARGUMENTS_PARSER.parse(PushEnvelopeSchema(), location="json")["changes"]
    outcome = push.apply_changes(account_id, changes)
    if outcome.has_changed_records:
        notify_account(account_id)
    body = {"results": outcome.results, "serverTime": format_time_ms(get_time_ms())}
    return create_json_response(json.dumps(body, separators=(",", ":")).encode())


@blueprint.get("/deleted-captures")
@blueprint.doc(operationId="listDeletedCaptures")
@blueprint.arguments(DeletedCapturesQuerySchema, location="query")
@blueprint.response(200, DeletedCapturePageSchema)
@blueprint.errors(401)
def list_deleted_captures(query: dict[str, Any]) -> Response:
    """List the captures deleted within 30 days, newest deletion first."""
    account_id = get_identity().account_id
    page = deleted_captures.read_page(account_id, query.get("cursor"), query["limit"])
    body = join_json_array("captures", page.captures, {"nextCursor": page.next_cursor})
    return create_json_response(body)
