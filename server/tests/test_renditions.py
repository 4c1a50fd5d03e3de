import pytest
from PIL import ExifTags, Image, ImageCms, ImageOps

from tests.support.database import list_files
from tests.support.device import ASSET_REF
from tests.support.images import BLUE, RED, create_image_bytes, decode_response, encode_image


def get_rendition(device, name):
    return decode_response(device.get(f"/assets/{ASSET_REF}.{name}"))


def render_thumb(device, image, image_format="PNG", **options):
    device.upload(encode_image(image, image_format, **options)).raise_for_status()
    return get_rendition(device, "thumb")


def approximate_color(color):
    return pytest.approx(color, abs=10)


def create_marked_image(size, mark_size):
    image = Image.new("RGB", size, BLUE)
    image.paste(RED, (0, 0, *mark_size))
    return image


def create_exif(orientation):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = orientation
    exif[ExifTags.Base.Artist] = "Private"
    return exif.tobytes()


@pytest.mark.parametrize(
    ("size", "expected_thumb_size", "expected_preview_size"),
    [
        ((1, 1), (1, 1), (1, 1)),
        ((1080, 720), (540, 360), (1080, 720)),
        ((8192, 2), (540, 1), (4096, 1)),
        ((100, 8192), (100, 220), (50, 4096)),
    ],
)
def test_sizes(device, size, expected_thumb_size, expected_preview_size):
    device.upload(create_image_bytes(size))
    assert get_rendition(device, "thumb").size == expected_thumb_size
    assert get_rendition(device, "preview").size == expected_preview_size


@pytest.mark.parametrize(
    ("image_format", "orientation"),
    [*(("JPEG", value) for value in range(1, 9)), ("PNG", 6), ("WEBP", 6), ("HEIF", 6)],
)
def test_rendition_is_upright(device, image_format, orientation):
    stored = create_marked_image((128, 64), (64, 32))
    upload = device.upload(encode_image(stored, image_format, exif=create_exif(orientation))).json()
    stored.getexif()[ExifTags.Base.Orientation] = orientation
    expected = ImageOps.exif_transpose(stored)
    thumb = get_rendition(device, "thumb")
    assert thumb.size == (upload["width"], upload["height"]) == expected.size
    for point in [(x, y) for x in (8, expected.width - 8) for y in (8, expected.height - 8)]:
        assert thumb.getpixel(point) == approximate_color(expected.getpixel(point))


def test_metadata_is_removed(device):
    image = Image.new("RGB", (8, 8))
    thumb = render_thumb(device, image, "JPEG", exif=create_exif(1), xmp=b"<private/>")
    assert not thumb.info.keys() & {"exif", "xmp", "icc_profile"}


def test_embedded_profile_is_converted_to_srgb(device):
    srgb = ImageCms.ImageCmsProfile(ImageCms.createProfile("sRGB")).tobytes()
    swapped = srgb.replace(b"rXYZ", b"temp").replace(b"bXYZ", b"rXYZ").replace(b"temp", b"bXYZ")
    thumb = render_thumb(device, Image.new("RGBA", (8, 8), (*RED, 128)), icc_profile=swapped)
    assert thumb.getpixel((4, 4)) == approximate_color((*BLUE, 128))


@pytest.mark.parametrize(
    ("image", "image_format", "options", "expected_color"),
    [
        (Image.new("RGB", (8, 8), RED).convert("CMYK"), "JPEG", {}, RED),
        (Image.new("RGB", (8, 8), RED), "PNG", {"icc_profile": b"damaged"}, RED),
        (Image.new("RGB", (8, 8), RED), "JPEG", {"exif": b"Exif\0\0damaged"}, RED),
        (Image.new("RGB", (8, 8), RED).quantize(), "PNG", {}, RED),
        (Image.new("I;16", (8, 8), 0x8000), "PNG", {}, (128, 128, 128)),
        (Image.new("1", (8, 8), 1), "PNG", {}, (255, 255, 255)),
        (Image.new("LA", (8, 8), (255, 128)), "PNG", {}, (255, 255, 255, 128)),
    ],
    ids=[
        "CMYK",
        "damaged profile",
        "damaged EXIF",
        "palette",
        "16-bit gray",
        "1-bit",
        "gray alpha",
    ],
)
def test_color_is_preserved(device, image, image_format, options, expected_color):
    thumb = render_thumb(device, image, image_format, **options)
    assert thumb.getpixel((4, 4)) == approximate_color(expected_color)


@pytest.mark.parametrize("name", ["preview", "segment-0"])
def test_flat_artwork_keeps_its_exact_color(device, name):
    device.upload(create_image_bytes((100, 300), (0xFF, 0x8A, 0x65)))
    assert get_rendition(device, name).getpixel((4, 4)) == (0xFF, 0x8A, 0x65)


def test_palette_transparency_is_kept(device):
    thumb = render_thumb(device, Image.new("P", (8, 8), 0), "GIF", transparency=0)
    assert thumb.getpixel((4, 4))[3] == 0


def test_jpeg_with_a_second_image_is_an_ordinary_still(device):
    image = Image.new("RGB", (8, 8), RED)
    content = encode_image(image, "MPO", save_all=True, append_images=[image])
    assert device.upload(content).json()["mediaType"] == "image/jpeg"
    assert get_rendition(device, "preview").format == "WEBP"


@pytest.mark.parametrize("image_format", ["GIF", "WEBP"])
def test_animation_plays_in_the_preview_only(device, image_format):
    first, second = (Image.new("RGB", (8, 8), color) for color in (RED, BLUE))
    thumb = render_thumb(device, first, image_format, save_all=True, append_images=[second])
    assert (thumb.n_frames, get_rendition(device, "preview").n_frames) == (1, 2)


@pytest.mark.parametrize(
    ("image_format", "metadata"),
    [("GIF", {"comment": b"Private"}), ("WEBP", {"exif": create_exif(1), "xmp": b"<Private/>"})],
)
def test_animated_preview_is_the_original_without_metadata(device, image_format, metadata):
    first, second = (Image.new("RGB", (8, 8), color) for color in (RED, BLUE))
    options = {"save_all": True, "append_images": [second], "duration": [40, 900], "loop": 3}
    content = encode_image(first, image_format, **options, **metadata)
    assert b"Private" in content
    device.upload(content)
    preview = device.get(f"/assets/{ASSET_REF}.preview")
    assert preview.content == encode_image(first, image_format, **options)
    assert preview.headers["Content-Type"] == f"image/{image_format.lower()}"


def test_preview_of_a_rotated_animation_is_upright(device):
    first, second = (Image.new("RGB", (16, 8), color) for color in (RED, BLUE))
    options = {"save_all": True, "append_images": [second], "exif": create_exif(6)}
    device.upload(encode_image(first, "WEBP", **options))
    assert get_rendition(device, "preview").size == (8, 16)


def test_tall_thumb_is_cropped_from_the_top(device):
    thumb = render_thumb(device, create_marked_image((100, 20_000), (100, 220)))
    assert thumb.getpixel((50, 215)) == approximate_color(RED)


def test_segments_are_consecutive_full_width_strips(device):
    device.upload(encode_image(create_marked_image((100, 2300), (100, 2200))))
    segments = [get_rendition(device, f"segment-{index}") for index in range(11)]
    assert [segment.size for segment in segments] == [(100, 220)] * 10 + [(100, 100)]
    assert segments[9].getpixel((50, 219)) == approximate_color(RED)
    assert segments[10].getpixel((50, 0)) == approximate_color(BLUE)
    assert device.get(f"/assets/{ASSET_REF}.segment-11").status_code == 404


def test_task_renders_every_rendition(application, device, data_directory):
    application.flask.extensions["celery"].conf.task_always_eager = True
    device.upload(create_image_bytes((10, 23)))
    names = {path.stem for path in list_files(data_directory / "renditions")}
    assert names == {"thumb", "preview", "segment-0", "segment-1"}
