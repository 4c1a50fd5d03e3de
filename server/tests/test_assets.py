import pytest
from PIL import Image, PngImagePlugin

from tests.support.database import list_files
from tests.support.device import ASSET_REF
from tests.support.images import BLUE, create_image_bytes, create_noise_bytes, encode_image

PATH = f"/assets/{ASSET_REF}"
MEDIA_TYPES = {
    "PNG": "image/png",
    "JPEG": "image/jpeg",
    "GIF": "image/gif",
    "WEBP": "image/webp",
    "HEIF": "image/heic",
}


@pytest.mark.parametrize(("image_format", "expected_type"), MEDIA_TYPES.items())
def test_original_is_unchanged_and_typed_by_content(device, image_format, expected_type):
    content = create_image_bytes(image_format=image_format)
    upload = device.request("PUT", PATH, content=content, headers={"Content-Type": "text/html"})
    assert upload.status_code == 201
    download = device.get(PATH)
    assert (download.content, download.headers["Content-Type"]) == (content, expected_type)


def test_png_with_megabytes_of_compressed_xmp_is_accepted(device):
    metadata = PngImagePlugin.PngInfo()
    metadata.add_itxt("XML:com.adobe.xmp", "<rdf:li>xmp.did:0</rdf:li>" * 200_000, zip=True)
    assert (
        device.upload(encode_image(Image.new("RGB", (8, 8)), pnginfo=metadata)).status_code == 201
    )


def test_same_bytes_again_get_200(device):
    device.upload()
    assert device.upload().status_code == 200


def test_other_bytes_get_409_and_replace_nothing(device):
    device.upload()
    assert device.upload(create_image_bytes(color=BLUE)).status_code == 409
    assert device.get(PATH).content == create_image_bytes()


def test_upload_repairs_a_missing_file(device, data_directory):
    device.upload()
    list_files(data_directory / "originals")[0].unlink()
    assert device.get(PATH).status_code == 404
    device.upload()
    assert device.get(PATH).status_code == 200


@pytest.mark.parametrize(
    "content",
    [
        b"",
        b"%PDF-1.7\n",
        b'<svg xmlns="http://www.w3.org/2000/svg"/>',
        create_image_bytes(image_format="TIFF"),
        create_image_bytes(image_format="AVIF"),
    ],
    ids=["empty", "PDF", "SVG", "TIFF", "AVIF"],
)
def test_unsupported_format_gets_415_and_leaves_no_file(device, data_directory, content):
    response = device.upload(content)
    assert (response.status_code, response.json()["code"]) == (415, "unsupported_image")
    assert list_files(data_directory / "originals") == list_files(data_directory / "tmp") == []


@pytest.mark.parametrize("image_format", MEDIA_TYPES)
def test_truncated_image_gets_415(device, image_format):
    content = create_noise_bytes((64, 64), image_format)
    assert device.upload(content[: len(content) * 2 // 3]).status_code == 415


def test_body_shorter_than_content_length_is_not_stored(device):
    content = create_image_bytes()
    headers = {"Content-Length": str(len(content) + 1)}
    assert device.request("PUT", PATH, content=content, headers=headers).status_code == 400
    assert device.get(PATH).status_code == 404


@pytest.mark.parametrize("ref", ["a.thumb", "a b", "%2E%2E", "a%0A", "é", "x" * 129])
def test_invalid_ref_is_named(device, ref):
    response = device.upload(ref=ref)
    assert response.status_code == 422
    assert response.json()["message"].startswith("ref: ")


@pytest.mark.parametrize("suffix", ["x", ".large", ".segment-0", ".thumb.thumb"])
def test_unknown_asset_or_rendition_gets_404(device, suffix):
    device.upload()
    assert device.get(PATH + suffix).status_code == 404


def test_download_is_cached_privately_and_revalidated_by_etag(device):
    device.upload()
    headers = device.get(PATH).headers
    assert headers["Cache-Control"] == "private, max-age=31536000, immutable"
    assert device.get(PATH, headers={"If-None-Match": headers["ETag"]}).status_code == 304


def test_range_returns_part_of_the_file(device):
    device.upload()
    response = device.get(PATH, headers={"Range": "bytes=1-3"})
    assert (response.status_code, response.content) == (206, b"PNG")


def test_upload_succeeds_when_the_task_cannot_be_queued(device, data_directory):
    (data_directory / "queue").rmdir()
    assert device.upload().status_code == 201
    assert device.get(f"{PATH}.thumb").status_code == 200
