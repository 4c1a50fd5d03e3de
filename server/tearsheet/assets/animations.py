"""Copies an animation without its metadata. Encoding its frames again could take minutes."""

import struct
from typing import BinaryIO

GIF_EXTENSION, GIF_FRAME, GIF_TRAILER = b"!", b",", b";"
# Frame timing and the loop count. Other extensions hold comments, XMP and the like.
GIF_PLAYBACK_EXTENSIONS = (b"\xf9", b"\xff\x0bNETSCAPE2.0", b"\xff\x0bANIMEXTS1.0")
WEBP_PLAYBACK_CHUNKS = (b"VP8X", b"ICCP", b"ANIM", b"ANMF")
WEBP_EXIF_AND_XMP_FLAGS = 0b1100


def read_color_table(source: BinaryIO, packed_fields: bytes) -> bytes:
    flags = int.from_bytes(packed_fields)
    color_count = 2 << (flags & 0x07) if flags & 0x80 else 0
    return source.read(3 * color_count)


def read_sub_blocks(source: BinaryIO) -> bytes:
    """Read length-prefixed GIF blocks up to and including the empty one."""
    blocks = bytearray()
    while length := int.from_bytes(source.read(1)):
        blocks.append(length)
        blocks += source.read(length)
    return bytes(blocks) + b"\0"


def copy_gif(source: BinaryIO, target: BinaryIO) -> None:
    header = source.read(13)
    target.write(header + read_color_table(source, header[10:11]))
    while (introducer := source.read(1)) not in (GIF_TRAILER, b""):
        if introducer == GIF_FRAME:
            descriptor = source.read(9)
            color_table = read_color_table(source, descriptor[8:])
            code_size = source.read(1)
            target.write(GIF_FRAME + descriptor + color_table + code_size + read_sub_blocks(source))
        elif introducer == GIF_EXTENSION:
            extension = source.read(1) + read_sub_blocks(source)
            if extension.startswith(GIF_PLAYBACK_EXTENSIONS):
                target.write(GIF_EXTENSION + extension)
    target.write(GIF_TRAILER)


def copy_webp(source: BinaryIO, target: BinaryIO) -> None:
    target.write(source.read(12))
    while len(header := source.read(8)) == 8:
        chunk_type, size = struct.unpack("<4sI", header)
        padded_size = size + size % 2
        if chunk_type not in WEBP_PLAYBACK_CHUNKS:
            source.seek(source.tell() + padded_size)
            continue
        data = bytearray(source.read(padded_size))
        if chunk_type == b"VP8X" and data:
            data[0] &= ~WEBP_EXIF_AND_XMP_FLAGS
        target.write(header + data)
    riff_size = target.tell() - 8
    target.seek(4)
    target.write(struct.pack("<I", riff_size))


COPY_FUNCTIONS_BY_MEDIA_TYPE = {"image/gif": copy_gif, "image/webp": copy_webp}
