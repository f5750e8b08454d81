"""Re-encodes an uploaded image as upright sRGB WebP without metadata."""

import struct
from contextlib import suppress
from dataclasses import dataclass
from enum import StrEnum
from io import BytesIO
from typing import BinaryIO

from PIL import ExifTags, Image, ImageCms, UnidentifiedImageError

from stallwatch.community.errors import ImageCorruptError, ImageFormatError, ImageResolutionError

ACCEPTED_FORMATS = ["JPEG", "PNG", "WEBP"]
MAX_PIXEL_COUNT = 50_000_000
WEBP_QUALITY = 85

_TRANSPOSITION_BY_ORIENTATION = {
    2: Image.Transpose.FLIP_LEFT_RIGHT,
    3: Image.Transpose.ROTATE_180,
    4: Image.Transpose.FLIP_TOP_BOTTOM,
    5: Image.Transpose.TRANSPOSE,
    6: Image.Transpose.ROTATE_270,
    7: Image.Transpose.TRANSVERSE,
    8: Image.Transpose.ROTATE_90,
}


class ImageSize(StrEnum):
    FULL = "full"
    THUMBNAIL = "thumbnail"


MAX_EDGE_PIXELS = {ImageSize.FULL: 2560, ImageSize.THUMBNAIL: 800}


@dataclass(frozen=True)
class EncodedImage:
    width: int
    height: int
    content_by_size: dict[ImageSize, bytes]


def encode_image(source: BinaryIO) -> EncodedImage:
    """Blocks for up to seconds: call it in a thread. An animation yields its first frame."""
    image = _decode_image(source)
    content_by_size = {size: _encode_webp(image, MAX_EDGE_PIXELS[size]) for size in ImageSize}
    return EncodedImage(image.width, image.height, content_by_size)


def _decode_image(source: BinaryIO) -> Image.Image:
    resolution_error = ImageResolutionError(f"file has more than {MAX_PIXEL_COUNT:,} pixels")
    max_edge = MAX_EDGE_PIXELS[ImageSize.FULL]
    try:
        # Opening reads the header only, so the pixel count is checked before any allocation.
        with Image.open(source, formats=ACCEPTED_FORMATS) as original:
            if original.width * original.height > MAX_PIXEL_COUNT:
                raise resolution_error
            original.draft(None, (max_edge, max_edge))
            original.load()
            transposition = _read_transposition(original)
            image = _convert_to_srgb(original)
    except Image.DecompressionBombError as error:
        raise resolution_error from error
    except UnidentifiedImageError as error:
        raise ImageFormatError("file is not a JPEG, PNG or WebP image") from error
    except (OSError, SyntaxError, ValueError, struct.error) as error:
        raise ImageCorruptError("file is a truncated or corrupt image") from error
    image = _downscale_image(image, max_edge)
    image.info.clear()
    return image if transposition is None else image.transpose(transposition)


def _read_transposition(image: Image.Image) -> Image.Transpose | None:
    # `ImageOps.exif_transpose` rewrites all tags, and so fails on any malformed one.
    try:
        return _TRANSPOSITION_BY_ORIENTATION.get(image.getexif().get(ExifTags.Base.Orientation, 1))
    except (IndexError, SyntaxError, ValueError, struct.error):
        return None


def _convert_to_srgb(image: Image.Image) -> Image.Image:
    if image.mode == "I;16":
        # `convert` clips 16-bit samples to white instead of scaling them.
        image = image.point(lambda sample: sample / 256)
    mode = "RGBA" if image.has_transparency_data else "RGB"
    if icc_profile := image.info.get("icc_profile"):
        if image.mode in ("P", "RGB"):
            # The profile's transform reads no palette, and drops a PNG's transparent color.
            image = image.convert(mode)
        # Like image viewers, treat the pixels as sRGB when their profile is unusable.
        with suppress(ImageCms.PyCMSError):
            image = (
                ImageCms.profileToProfile(
                    image, BytesIO(icc_profile), ImageCms.createProfile("sRGB"), outputMode=mode
                )
                or image
            )
    return image.convert(mode)


def _downscale_image(image: Image.Image, max_edge: int) -> Image.Image:
    # `Image.thumbnail` rounds the short edge of a thin image to 0, which cannot be encoded.
    scale = min(1, max_edge / max(image.size))
    width, height = (max(1, round(edge * scale)) for edge in image.size)
    return image.resize((width, height), reducing_gap=2)


def _encode_webp(image: Image.Image, max_edge: int) -> bytes:
    output = BytesIO()
    _downscale_image(image, max_edge).save(output, "WEBP", quality=WEBP_QUALITY, method=2)
    return output.getvalue()
