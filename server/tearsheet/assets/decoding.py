"""Identifies uploaded images by content and decodes them to upright sRGB."""

import io
import struct
import threading
from collections.abc import Iterator
from contextlib import contextmanager, suppress
from dataclasses import dataclass
from pathlib import Path

from PIL import ExifTags, Image, ImageCms, PngImagePlugin
from pillow_heif import register_heif_opener

from tearsheet.errors import ApiError

MAX_PIXEL_COUNT = 120_000_000
# A larger upload is checked for structure only, which bounds the memory of a request.
MAX_TEST_DECODED_PIXEL_COUNT = 13_000_000
ACCEPTED_FORMATS = ("JPEG", "PNG", "GIF", "WEBP", "HEIF")
MEDIA_TYPES = {
    "JPEG": "image/jpeg",
    "MPO": "image/jpeg",  # A JPEG with a gain map or a depth image appended.
    "PNG": "image/png",
    "GIF": "image/gif",
    "WEBP": "image/webp",
    "HEIF": "image/heic",
}
TRANSPOSITIONS_BY_ORIENTATION = {
    2: Image.Transpose.FLIP_LEFT_RIGHT,
    3: Image.Transpose.ROTATE_180,
    4: Image.Transpose.FLIP_TOP_BOTTOM,
    5: Image.Transpose.TRANSPOSE,
    6: Image.Transpose.ROTATE_270,
    7: Image.Transpose.TRANSVERSE,
    8: Image.Transpose.ROTATE_90,
}
SIDEWAYS_ORIENTATIONS = (5, 6, 7, 8)
# What Pillow's plugins raise for malformed data.
DECODER_ERRORS = (
    OSError,
    SyntaxError,
    ValueError,
    EOFError,
    RuntimeError,
    LookupError,
    struct.error,
)

register_heif_opener(thumbnails=False, depth_images=False, aux_images=False)
# Pillow warns above this value and raises above twice this value.
Image.MAX_IMAGE_PIXELS = MAX_PIXEL_COUNT
# Editors write XMP and color profiles that inflate past Pillow's default of 1 MiB a chunk.
PngImagePlugin.MAX_TEXT_CHUNK = 32 * 1024 * 1024
# Bounds the memory of concurrently decoded images.
decoder_slots = threading.BoundedSemaphore(2)


@dataclass(frozen=True)
class ImageProperties:
    media_type: str
    width: int
    height: int
    is_animated: bool


class TooManyPixelsError(ApiError):
    def __init__(self) -> None:
        super().__init__(413, "too_large", "The image exceeds 120 megapixels.")


@contextmanager
def open_image(path: Path) -> Iterator[Image.Image]:
    """Open `path` lazily, and report undecodable data in the block as a 415."""
    try:
        with decoder_slots, Image.open(path, formats=ACCEPTED_FORMATS) as image:
            if image.width * image.height > MAX_PIXEL_COUNT:
                raise TooManyPixelsError
            yield image
    except Image.DecompressionBombError as error:
        raise TooManyPixelsError from error
    except DECODER_ERRORS as error:
        if isinstance(error, OSError) and error.errno is not None:
            raise
        message = "The image is damaged, or is not HEIC, PNG, JPEG, GIF or WebP."
        raise ApiError(415, "unsupported_image", message) from error


def get_orientation(image: Image.Image) -> int | None:
    """Return the EXIF orientation without decoding. Damaged metadata counts as absent."""
    with suppress(*DECODER_ERRORS):
        # The PNG plugin's override would decode the whole image to look for trailing metadata.
        return Image.Image.getexif(image).get(ExifTags.Base.Orientation)
    return None


def require_complete_heif(path: Path) -> None:
    """Raise if the media data box ends past the file's end. libheif decodes such a file anyway."""
    file_size = path.stat().st_size
    offset = 0
    with path.open("rb") as file:
        while offset + 16 <= file_size:
            file.seek(offset)
            size, box_type, extended_size = struct.unpack(">I4sQ", file.read(16))
            box_size = extended_size if size == 1 else size
            offset += box_size
            if offset > file_size:
                raise EOFError(f"The {box_type!r} box is truncated.")
            if box_type == b"mdat" or box_size == 0:  # Size 0 means "to the end".
                return


def inspect_image(path: Path) -> ImageProperties:
    with open_image(path) as image:
        if image.format == "HEIF":
            require_complete_heif(path)
        orientation = get_orientation(image)
        is_sideways = orientation in SIDEWAYS_ORIENTATIONS
        has_frames = image.format in ("GIF", "WEBP") and getattr(image, "is_animated", False)
        properties = ImageProperties(
            media_type=MEDIA_TYPES[str(image.format)],
            width=image.height if is_sideways else image.width,
            height=image.width if is_sideways else image.height,
            # Frames are copied and not rotated, so a rotated animation is rendered as a still.
            is_animated=has_frames and orientation not in TRANSPOSITIONS_BY_ORIENTATION,
        )
        image.draft(None, (1, 1))  # A JPEG then decodes at one eighth of its size.
        if image.width * image.height <= MAX_TEST_DECODED_PIXEL_COUNT:
            image.load()
        else:
            image.verify()
    return properties


def decode_upright(image: Image.Image, scale: float) -> Image.Image:
    """Decode the first frame with 8-bit channels, at no less than `scale` times its size."""
    orientation = get_orientation(image)
    image.draft(None, (max(1, round(image.width * scale)), max(1, round(image.height * scale))))
    image.load()
    if image.mode.startswith("I"):
        image = image.point(lambda value: value / 257 + 0.5).convert("L")
    elif image.mode not in ("RGB", "RGBA", "L", "LA", "CMYK") or "transparency" in image.info:
        image = image.convert("RGBA" if image.has_transparency_data else "RGB")
    if orientation in TRANSPOSITIONS_BY_ORIENTATION:
        return image.transpose(TRANSPOSITIONS_BY_ORIENTATION[orientation])
    return image


def convert_to_srgb(image: Image.Image, icc_profile: bytes | None) -> Image.Image:
    """Return an RGB or RGBA copy. Without a usable profile, the values are taken as sRGB."""
    output_mode = "RGBA" if image.has_transparency_data else "RGB"
    if icc_profile:
        with suppress(ImageCms.PyCMSError, OSError):
            source = ImageCms.ImageCmsProfile(io.BytesIO(icc_profile))
            target = ImageCms.createProfile("sRGB")
            return ImageCms.buildTransform(source, target, image.mode, output_mode).apply(image)
    return image.convert(output_mode)
