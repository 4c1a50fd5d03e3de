import io
import random
import struct
import zlib

from PIL import Image

RED = (220, 30, 30)
BLUE = (30, 30, 220)


def encode_image(image, image_format="PNG", **options):
    output = io.BytesIO()
    image.save(output, image_format, **options)
    return output.getvalue()


def create_image_bytes(size=(64, 48), color=RED, image_format="PNG"):
    return encode_image(Image.new("RGB", size, color), image_format)


def create_noise_bytes(size, image_format="PNG", seed=0, **options):
    pixels = random.Random(seed).randbytes(size[0] * size[1] * 3)
    return encode_image(Image.frombytes("RGB", size, pixels), image_format, **options)


def create_blank_png(width, height):
    """Write a black RGB PNG row by row, without holding its pixels in memory."""

    def create_chunk(chunk_type, data):
        checksum = zlib.crc32(chunk_type + data)
        return struct.pack(">I", len(data)) + chunk_type + data + struct.pack(">I", checksum)

    compressor = zlib.compressobj(1)
    row = bytes(1 + width * 3)
    pixels = b"".join(compressor.compress(row) for _ in range(height)) + compressor.flush()
    header = struct.pack(">IIBBBBB", width, height, 8, 2, 0, 0, 0)
    chunks = [(b"IHDR", header), (b"IDAT", pixels), (b"IEND", b"")]
    return b"\x89PNG\r\n\x1a\n" + b"".join(create_chunk(*chunk) for chunk in chunks)


def decode_response(response):
    return Image.open(io.BytesIO(response.raise_for_status().content))
