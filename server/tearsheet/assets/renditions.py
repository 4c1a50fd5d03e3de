"""Derives an asset's thumbnail, preview and segments, without metadata."""

import math
from dataclasses import dataclass
from pathlib import Path

from PIL import Image

from tearsheet.assets.animations import COPY_FUNCTIONS_BY_MEDIA_TYPE
from tearsheet.assets.decoding import convert_to_srgb, decode_upright, open_image
from tearsheet.assets.models import Asset
from tearsheet.assets.storage import get_original_path, get_rendition_path
from tearsheet.files import lock_path, publish_file, reserve_temporary_path
from tearsheet.settings import get_settings

MAX_ASPECT_RATIO = 2.2
MAX_THUMB_WIDTH = 540
MAX_SIDE_LENGTH = 4096
# Segments are rendered in groups: one decode serves many, and a 1-pixel-wide image stays cheap.
SEGMENT_GROUP_SIZE = 8

WebpOptions = dict[str, int]

THUMB_OPTIONS: WebpOptions = {"quality": 80, "method": 2}
PHOTO_OPTIONS: WebpOptions = {"quality": 88, "method": 2}
# For lossless encoding, `quality` is the compression effort.
ARTWORK_OPTIONS: WebpOptions = {"lossless": True, "quality": 25, "method": 1}


@dataclass(frozen=True)
class Rendition:
    """A full-width strip of the upright image from row `top` to row `bottom`, times `scale`."""

    name: str
    top: int
    bottom: int
    scale: float
    options: WebpOptions


def get_strip_height(asset: Asset) -> int:
    return round(asset.width * MAX_ASPECT_RATIO)


def count_segments(asset: Asset) -> int:
    strip_count = math.ceil(asset.height / get_strip_height(asset))
    return strip_count if strip_count > 1 else 0


def get_viewer_options(asset: Asset) -> WebpOptions:
    """Keep flat artwork lossless, so that the eyedropper reads its exact colors.

    A PNG or GIF of more than a byte per pixel is a photograph, which would be too large that way.
    """
    is_lossless_format = asset.media_type in ("image/png", "image/gif")
    is_artwork = is_lossless_format and asset.byte_size <= asset.width * asset.height
    return ARTWORK_OPTIONS if is_artwork else PHOTO_OPTIONS


def describe_thumb(asset: Asset) -> Rendition:
    bottom = min(asset.height, get_strip_height(asset))
    return Rendition(
        "thumb", 0, bottom, min(1, MAX_THUMB_WIDTH / asset.width), options=THUMB_OPTIONS
    )


def describe_preview(asset: Asset) -> Rendition:
    scale = min(1, MAX_SIDE_LENGTH / max(asset.width, asset.height))
    return Rendition("preview", 0, asset.height, scale, get_viewer_options(asset))


def describe_segment_group(asset: Asset, index: int) -> list[Rendition]:
    """Describe the group of segments that contains `index`."""
    height = get_strip_height(asset)
    scale = min(1, MAX_SIDE_LENGTH / height)
    first = index - index % SEGMENT_GROUP_SIZE
    return [
        Rendition(
            f"segment-{number}",
            number * height,
            min((number + 1) * height, asset.height),
            scale,
            get_viewer_options(asset),
        )
        for number in range(first, min(first + SEGMENT_GROUP_SIZE, count_segments(asset)))
    ]


def has_animated_preview(asset: Asset) -> bool:
    """Such a preview keeps its format, since every client plays GIF and WebP."""
    return asset.is_animated and describe_preview(asset).scale == 1


def ensure_preview(asset: Asset) -> None:
    path = get_rendition_path(asset, "preview")
    if not has_animated_preview(asset):
        ensure_renditions(asset, [describe_preview(asset)])
    elif not path.exists():
        with reserve_temporary_path(get_settings()) as temporary_path:
            with get_original_path(asset).open("rb") as source, temporary_path.open("wb") as target:
                COPY_FUNCTIONS_BY_MEDIA_TYPE[asset.media_type](source, target)
            publish_file(temporary_path, path)


def list_missing(asset: Asset, renditions: list[Rendition]) -> list[Rendition]:
    return [item for item in renditions if not get_rendition_path(asset, item.name).exists()]


def ensure_renditions(asset: Asset, renditions: list[Rendition]) -> None:
    """Render those of `renditions` that have no file yet."""
    if not list_missing(asset, renditions):
        return
    original_path = get_original_path(asset)
    # A request that arrives during the task waits for its result instead of repeating the work.
    with lock_path(original_path):
        if missing := list_missing(asset, renditions):
            with open_image(original_path) as image:
                upright = decode_upright(image, max(rendition.scale for rendition in missing))
                for rendition in missing:
                    strip = resize_strip(upright, asset, rendition)
                    output = convert_to_srgb(strip, image.info.get("icc_profile"))
                    save_webp(output, get_rendition_path(asset, rendition.name), rendition.options)


def resize_strip(upright: Image.Image, asset: Asset, rendition: Rendition) -> Image.Image:
    # A JPEG may have been decoded at a fraction of the asset's size.
    top = rendition.top * upright.height // asset.height
    bottom = math.ceil(rendition.bottom * upright.height / asset.height)
    is_whole = bottom - top == upright.height
    strip = upright if is_whole else upright.crop((0, top, upright.width, bottom))
    width = max(1, round(asset.width * rendition.scale))
    height = max(1, round((rendition.bottom - rendition.top) * rendition.scale))
    return strip.resize((width, height), Image.Resampling.LANCZOS, reducing_gap=2)


def save_webp(image: Image.Image, path: Path, options: WebpOptions) -> None:
    with reserve_temporary_path(get_settings()) as temporary_path:
        image.save(temporary_path, "WEBP", **options)
        publish_file(temporary_path, path)
