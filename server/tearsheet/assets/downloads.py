import re
from dataclasses import dataclass
from pathlib import Path

from tearsheet.assets import renditions
from tearsheet.assets.models import Asset
from tearsheet.assets.schemas import REF_PATTERN
from tearsheet.assets.storage import get_original_path, get_rendition_path
from tearsheet.database import db
from tearsheet.errors import ApiError

DOWNLOAD_REF_PATTERN = re.compile(
    rf"(?P<ref>{REF_PATTERN})(\.(?P<name>thumb|preview|segment-(?P<index>0|[1-9][0-9]{{0,8}})))?"
)


@dataclass(frozen=True)
class Download:
    path: Path
    media_type: str
    etag: str


class AssetNotFoundError(ApiError):
    def __init__(self) -> None:
        super().__init__(404, "not_found", "ref names no asset or rendition.")


def find_asset(account_id: str, ref: str) -> Asset | None:
    asset = db.session.get(Asset, (account_id, ref))
    db.session.close()  # Rendering must not hold a read snapshot open.
    return asset if asset and get_original_path(asset).exists() else None


def find_download(account_id: str, download_ref: str) -> Download:
    """Resolve an original or a rendition, which is rendered now if the task has not done it."""
    match = DOWNLOAD_REF_PATTERN.fullmatch(download_ref)
    asset = find_asset(account_id, match["ref"]) if match else None
    if match is None or asset is None:
        raise AssetNotFoundError
    name = match["name"]
    if name is None:
        return Download(get_original_path(asset), asset.media_type, asset.sha256)
    if name == "thumb":
        renditions.ensure_renditions(asset, [renditions.describe_thumb(asset)])
    elif name == "preview":
        renditions.ensure_preview(asset)
    elif (index := int(match["index"])) < renditions.count_segments(asset):
        renditions.ensure_renditions(asset, renditions.describe_segment_group(asset, index))
    else:
        raise AssetNotFoundError
    is_animated = name == "preview" and renditions.has_animated_preview(asset)
    media_type = asset.media_type if is_animated else "image/webp"
    return Download(get_rendition_path(asset, name), media_type, f"{asset.sha256}.{name}")
