import logging
import re

from flask import Response, request, send_file

from tearsheet.accounts.authentication import get_identity
from tearsheet.assets import downloads, uploads
from tearsheet.assets.schemas import REF_PATTERN, AssetSchema
from tearsheet.assets.tasks import render_asset
from tearsheet.blueprint import Blueprint
from tearsheet.errors import InvalidInputError

logger = logging.getLogger(__name__)

IMAGE_CONTENT = {"image/*": {"schema": {"type": "string", "format": "binary"}}}

blueprint = Blueprint("assets", __name__)


@blueprint.put("/assets/<ref>")
@blueprint.doc(operationId="uploadAsset", requestBody={"required": True, "content": IMAGE_CONTENT})
@blueprint.response(201, AssetSchema)
@blueprint.alt_response(200, schema=AssetSchema, description="Already stored", success=True)
@blueprint.errors(401, 409, 413, 415, 422, 507)
def upload_asset(ref: str) -> tuple[dict[str, object], int]:
    """Store a HEIC, PNG, JPEG, GIF or WebP image of at most 50 MiB and 120 megapixels."""
    if not re.fullmatch(REF_PATTERN, ref):
        raise InvalidInputError({"ref": f"Must match {REF_PATTERN}."})
    # store_upload counts the bytes itself, which also covers a chunked body.
    request.max_content_length = 2**63
    account_id = get_identity().account_id
    asset, is_new = uploads.store_upload(account_id, ref, request.stream, request.content_length)
    if is_new:
        try:
            render_asset.apply_async((account_id, ref), retry=False)
        except Exception:
            # The upload is stored, and the first GET of a rendition renders it.
            logger.exception("Could not queue render_asset")
    body = {
        "ref": ref,
        "mediaType": asset.media_type,
        "byteSize": asset.byte_size,
        "width": asset.width,
        "height": asset.height,
    }
    return body, 201 if is_new else 200


@blueprint.get("/assets/<ref>")
@blueprint.doc(
    operationId="downloadAsset",
    responses={
        200: {"description": "The image", "content": IMAGE_CONTENT},
        206: {"description": "The requested byte range", "content": IMAGE_CONTENT},
        304: {"description": "Not modified"},
    },
)
@blueprint.errors(401, 404, 416)
def download_asset(ref: str) -> Response:
    """Return an original, or its rendition `{ref}.thumb`, `.preview` or `.segment-{index}`."""
    download = downloads.find_download(get_identity().account_id, ref)
    response = send_file(download.path, download.media_type, download_name=ref, etag=download.etag)
    response.headers["Cache-Control"] = "private, max-age=31536000, immutable"
    response.vary.add("Authorization")
    return response
