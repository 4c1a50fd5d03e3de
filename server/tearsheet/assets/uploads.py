import hashlib
import secrets
from pathlib import Path
from typing import IO

from tearsheet.assets.decoding import inspect_image
from tearsheet.assets.models import Asset
from tearsheet.assets.storage import get_original_path
from tearsheet.clock import get_time_ms
from tearsheet.database import db, write_transaction
from tearsheet.errors import ApiError
from tearsheet.files import flush_to_disk, publish_file, reserve_temporary_path
from tearsheet.settings import get_settings

MAX_IMAGE_BYTE_COUNT = 50 * 1024 * 1024
CHUNK_BYTE_COUNT = 256 * 1024


def require_size_limit(byte_count: int) -> None:
    if byte_count > MAX_IMAGE_BYTE_COUNT:
        raise ApiError(
            413, "too_large", f"The image exceeds {MAX_IMAGE_BYTE_COUNT} bytes (50 MiB)."
        )


def receive_body(stream: IO[bytes], content_length: int | None, path: Path) -> str:
    """Copy `stream` to `path` and return its SHA-256 digest."""
    require_size_limit(content_length or 0)
    digest = hashlib.sha256()
    byte_count = 0
    with path.open("wb") as file:
        while chunk := stream.read(CHUNK_BYTE_COUNT):
            byte_count += len(chunk)
            require_size_limit(byte_count)
            digest.update(chunk)
            file.write(chunk)
    # gunicorn ends the stream without an error when the client disconnects.
    if content_length is not None and byte_count != content_length:
        message = f"The body has {byte_count} bytes, but Content-Length is {content_length}."
        raise ApiError(400, "bad_request", message)
    return digest.hexdigest()


def store_upload(
    account_id: str, ref: str, stream: IO[bytes], content_length: int | None
) -> tuple[Asset, bool]:
    """Store the image in `stream` as `ref`. Return its asset and whether that is new."""
    with reserve_temporary_path(get_settings()) as path:
        sha256 = receive_body(stream, content_length, path)
        uploaded = Asset(
            account_id=account_id,
            ref=ref,
            storage_key=secrets.token_hex(16),
            sha256=sha256,
            byte_size=path.stat().st_size,
            **vars(inspect_image(path)),
        )
        # The slow flush happens here, before the write lock is taken.
        flush_to_disk(path)
        with write_transaction():
            asset = db.session.get(Asset, (account_id, ref)) or uploaded
            if asset.sha256 != sha256:
                raise ApiError(
                    409, "asset_conflict", "ref already names an image with other bytes."
                )
            asset.last_used_at = get_time_ms()
            db.session.add(asset)
            # The file precedes the commit, so a row never names a missing file.
            if not get_original_path(asset).exists():
                publish_file(path, get_original_path(asset))
    return asset, asset is uploaded
