import random
import struct
import zlib
from contextlib import suppress
from io import BytesIO

import pytest
from PIL import ExifTags, Image, ImageCms, ImageOps

from stallwatch.community.errors import ImageCorruptError, ImageFormatError, ImageResolutionError
from stallwatch.community.image_encoding import ImageSize, encode_image
from stallwatch.errors import ApiError
from tests.factories.community import create_image_bytes

FORMATS = ["JPEG", "PNG", "WEBP"]
RED = pytest.approx((255, 0, 0), abs=12)
SRGB_PROFILE = ImageCms.ImageCmsProfile(ImageCms.createProfile("sRGB")).tobytes()


def reencode_image(content, size=ImageSize.FULL):
    return Image.open(BytesIO(encode_image(BytesIO(content)).content_by_size[size]))


def create_noise_image():
    return Image.frombytes("RGB", (64, 64), random.Random(1).randbytes(64 * 64 * 3))


def create_phone_exif(orientation=1):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = orientation
    exif[ExifTags.Base.Make] = "PhoneMaker"
    exif[ExifTags.IFD.GPSInfo] = {
        ExifTags.GPS.GPSLatitudeRef: "N",
        ExifTags.GPS.GPSLatitude: (37.0, 33.0, 59.0),
    }
    return exif


def replace_png_dimensions(content, width, height):
    header_chunk = b"IHDR" + struct.pack(">II", width, height) + content[24:29]
    return content[:12] + header_chunk + struct.pack(">I", zlib.crc32(header_chunk)) + content[33:]


@pytest.mark.parametrize("image_format", FORMATS)
def test_applies_exif_rotation(image_format):
    sensor_image = Image.new("RGB", (80, 40), "blue")
    sensor_image.paste("red", (0, 0, 40, 40))

    image = reencode_image(
        create_image_bytes(sensor_image, image_format, exif=create_phone_exif(orientation=6))
    )

    assert image.size == (40, 80)
    assert image.getpixel((20, 10)) == RED


@pytest.mark.parametrize("image_format", FORMATS)
@pytest.mark.parametrize("size", ImageSize)
def test_removes_location_and_all_other_metadata(image_format, size):
    content = create_image_bytes(None, image_format, exif=create_phone_exif(), xmp=b"<gps>37</gps>")

    image = reencode_image(content, size)

    assert not {"exif", "xmp", "icc_profile"} & image.info.keys()


@pytest.mark.parametrize("orientation", range(1, 9))
def test_matches_pillow_for_each_orientation(orientation):
    sensor_image = Image.new("RGB", (80, 40), "black")
    sensor_image.paste("white", (0, 0, 20, 10))
    content = create_image_bytes(sensor_image, exif=create_phone_exif(orientation))

    bright_area = reencode_image(content).convert("1", dither=Image.Dither.NONE).getbbox()

    assert bright_area == ImageOps.exif_transpose(Image.open(BytesIO(content))).getbbox()


def test_accepts_corrupt_exif():
    content = create_image_bytes(None, "WEBP", exif=b"Exif\x00\x00not a TIFF header")

    assert reencode_image(content).size == (40, 20)


@pytest.mark.parametrize("mode", ["RGBA", "LA", "P"])
def test_keeps_transparency(mode):
    content = create_image_bytes(Image.new("RGBA", (8, 8), (0, 0, 0, 0)).convert(mode))

    assert reencode_image(content).getpixel((4, 4))[3] == 0


def test_converts_cmyk():
    content = create_image_bytes(Image.new("CMYK", (8, 8), (0, 255, 255, 0)), "JPEG")

    assert reencode_image(content).getpixel((4, 4)) == RED


def test_scales_16_bit_grayscale():
    content = create_image_bytes(Image.new("I;16", (8, 8), 32768))

    assert reencode_image(content).getpixel((4, 4)) == pytest.approx((128, 128, 128), abs=3)


@pytest.mark.parametrize("mode", ["RGB", "P"])
def test_converts_embedded_color_profile_to_srgb(mode):
    red_blue_swapped_profile = (
        SRGB_PROFILE.replace(b"rXYZ", b"tXYZ").replace(b"bXYZ", b"rXYZ").replace(b"tXYZ", b"bXYZ")
    )
    content = create_image_bytes(
        Image.new(mode, (8, 8), "blue"), icc_profile=red_blue_swapped_profile
    )

    assert reencode_image(content).getpixel((4, 4)) == RED


def test_keeps_transparent_color_of_image_with_color_profile():
    content = create_image_bytes(
        Image.new("RGB", (8, 8), "magenta"), transparency=(255, 0, 255), icc_profile=SRGB_PROFILE
    )

    assert reencode_image(content).convert("RGBA").getpixel((4, 4))[3] == 0


def test_ignores_unusable_color_profile():
    content = create_image_bytes(icc_profile=b"not a profile")

    assert reencode_image(content).getpixel((4, 4)) == RED


@pytest.mark.parametrize("image_format", ["PNG", "WEBP", "MPO"])
def test_keeps_first_frame_of_animation_or_multi_picture_photo(image_format):
    second_frame = Image.new("RGB", (40, 20), "blue")

    image = reencode_image(
        create_image_bytes(None, image_format, save_all=True, append_images=[second_frame])
    )

    assert image.n_frames == 1
    assert image.getpixel((4, 4)) == RED


def test_accepts_motion_photo_with_appended_video():
    content = create_image_bytes(None, "JPEG") + b"\x00\x00\x00\x18ftypmp42" + bytes(1000)

    assert reencode_image(content).size == (40, 20)


def test_downscales_each_size():
    content = create_image_bytes(Image.new("RGB", (5120, 64)), "JPEG", progressive=True)

    assert [reencode_image(content, size).size for size in ImageSize] == [(2560, 32), (800, 10)]


@pytest.mark.parametrize(
    ("original_size", "expected_sizes"),
    [((2561, 1), [(2560, 1), (800, 1)]), ((1, 2000), [(1, 2000), (1, 800)])],
)
def test_thin_image_keeps_one_pixel_on_its_short_edge(original_size, expected_sizes):
    content = create_image_bytes(Image.new("RGB", original_size))

    assert [reencode_image(content, size).size for size in ImageSize] == expected_sizes


@pytest.mark.parametrize("image_format", FORMATS)
@pytest.mark.parametrize("kept_fraction", [0.02, 0.5, 0.95])
def test_rejects_truncated_file(image_format, kept_fraction):
    content = create_image_bytes(create_noise_image(), image_format)

    with pytest.raises(ImageCorruptError):
        encode_image(BytesIO(content[: int(len(content) * kept_fraction)]))


@pytest.mark.parametrize(
    "content",
    [
        b"",
        b"<svg xmlns='http://www.w3.org/2000/svg'/>",
        b"\x00\x00\x00\x18ftypheic\x00\x00\x00\x00mif1heic",
        create_image_bytes(None, "GIF"),
        create_image_bytes(None, "BMP"),
    ],
    ids=["empty", "svg", "heic", "gif", "bmp"],
)
def test_rejects_other_format(content):
    with pytest.raises(ImageFormatError):
        encode_image(BytesIO(content))


@pytest.mark.parametrize("edge_pixels", [7072, 100_000])
def test_rejects_decompression_bomb_from_its_header(edge_pixels):
    content = replace_png_dimensions(create_image_bytes(), edge_pixels, edge_pixels)

    with pytest.raises(ImageResolutionError):
        encode_image(BytesIO(content))


@pytest.mark.filterwarnings("ignore:::PIL")
@pytest.mark.parametrize("image_format", FORMATS)
def test_damaged_file_is_encoded_or_refused_with_an_api_error(image_format):
    generator = random.Random(0)
    content = create_image_bytes(None, image_format, exif=create_phone_exif(orientation=6))

    for _ in range(300):
        damaged = bytearray(content)
        damaged[generator.randrange(len(damaged))] = generator.randrange(256)
        with suppress(ApiError):
            assert reencode_image(bytes(damaged)).format == "WEBP"
