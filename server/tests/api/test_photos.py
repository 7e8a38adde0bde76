import struct

import pytest
from PIL import ExifTags, Image, TiffTags

from tests.support.databases import count_rows
from tests.support.factories import build_photo, decode_image, encode_image
from tests.support.requests import PHOTO, post_submission
from tests.support.responses import get_field_errors

DAMAGED_MESSAGE = "That photo is damaged or isn't a JPEG. Choose another."
MEGAPIXEL_MESSAGE = "Choose a photo of at most 16 megapixels."
NOISE_PHOTO = encode_image(Image.effect_noise((400, 300), 50))
TWO_MEGABYTES = 2 * 1024 * 1024


def build_photo_with_declared_size(width, height):
    """Return a small JPEG whose frame header declares width x height pixels."""
    size_offset = PHOTO.index(b"\xff\xc0") + 5
    return PHOTO[:size_offset] + height.to_bytes(2) + width.to_bytes(2) + PHOTO[size_offset + 4 :]


def build_photo_with_raw_exif(*entries):
    """Each entry is a TIFF directory entry: (tag, type, value count, value)."""
    directory = b"".join(struct.pack("<HHII", *entry) for entry in entries)
    return build_photo(exif=b"Exif\0\0II*\0" + struct.pack("<IH", 8, len(entries)) + directory + bytes(4))


@pytest.fixture
def rotated_photo():
    """1200x1600 with GPS data and orientation 6. Its left half, which is the top when upright, is white."""
    image = Image.new("RGB", (1200, 1600))
    image.paste("white", (0, 0, 600, 1600))
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSLatitude: (51, 30, 0)}
    return encode_image(image, exif=exif, comment="comment", xmp=b"<xmp/>", icc_profile=b"profile")


@pytest.fixture
def fetch_stored_image(author_client):
    def upload_and_download(photo, uri_key="photoUri"):
        uri = post_submission(author_client, photo=photo).json()["recipe"][uri_key]
        return decode_image(author_client.get(uri).content)

    return upload_and_download


def test_photo_is_stored_upright(fetch_stored_image, rotated_photo):
    image = fetch_stored_image(rotated_photo)

    assert (image.size, image.getpixel((1500, 100)), image.getpixel((100, 1100))) == (
        (1600, 1200),
        (255, 255, 255),
        (0, 0, 0),
    )


def test_orientation_applies_despite_another_malformed_tag(fetch_stored_image):
    photo = build_photo_with_raw_exif(
        (ExifTags.Base.Orientation, TiffTags.SHORT, 1, 6), (ExifTags.Base.XResolution, TiffTags.ASCII, 2, ord("a"))
    )

    assert fetch_stored_image(photo).size == (28, 21)


@pytest.mark.parametrize("uri_key", ["photoUri", "thumbnailUri"])
def test_stored_photo_has_no_metadata_segment(fetch_stored_image, rotated_photo, uri_key):
    assert dict(fetch_stored_image(rotated_photo, uri_key).applist).keys() == {"APP0"}


@pytest.mark.parametrize(
    ("size", "expected_size"),
    [((4000, 4000), (1600, 1200)), ((800, 800), (800, 600)), ((1920, 1080), (1440, 1080)), ((1, 1), (4, 3))],
)
def test_photo_is_cropped_to_4_by_3_within_1600_pixels(fetch_stored_image, size, expected_size):
    assert fetch_stored_image(build_photo(size)).size == expected_size


def test_thumbnail_is_480_by_360(fetch_stored_image):
    assert fetch_stored_image(build_photo((1600, 1200)), "thumbnailUri").size == (480, 360)


@pytest.mark.parametrize(
    "photo",
    [
        pytest.param(build_photo(mode="CMYK"), id="CMYK"),
        pytest.param(build_photo(mode="L"), id="grayscale"),
        pytest.param(build_photo(progressive=True), id="progressive"),
        pytest.param(build_photo(image_format="MPO", append_images=[Image.new("RGB", (40, 30))]), id="multi-picture"),
        pytest.param(PHOTO.ljust(TWO_MEGABYTES), id="exactly 2 MB"),
    ],
)
def test_jpeg_variant_is_stored_as_rgb_jpeg(fetch_stored_image, photo):
    image = fetch_stored_image(photo)

    assert (image.format, image.mode) == ("JPEG", "RGB")


@pytest.mark.parametrize(
    ("photo", "expected_message"),
    [
        pytest.param(None, "This is required.", id="missing"),
        pytest.param(b"", DAMAGED_MESSAGE, id="empty"),
        pytest.param(b"text", DAMAGED_MESSAGE, id="text"),
        pytest.param(build_photo(image_format="PNG"), DAMAGED_MESSAGE, id="PNG"),
        pytest.param(
            build_photo_with_raw_exif((ExifTags.Base.Orientation, TiffTags.SHORT, 1000, 0)),
            DAMAGED_MESSAGE,
            id="orientation past end of EXIF",
            marks=pytest.mark.filterwarnings("ignore::UserWarning:PIL"),
        ),
        pytest.param(NOISE_PHOTO[:100], DAMAGED_MESSAGE, id="truncated header"),
        pytest.param(NOISE_PHOTO[: len(NOISE_PHOTO) // 2], DAMAGED_MESSAGE, id="truncated pixels"),
        pytest.param(PHOTO.ljust(TWO_MEGABYTES + 1), "Choose a photo of at most 2 MB.", id="over 2 MB"),
        pytest.param(build_photo_with_declared_size(4001, 4000), MEGAPIXEL_MESSAGE, id="over 16 megapixels"),
        pytest.param(build_photo_with_declared_size(65000, 65000), MEGAPIXEL_MESSAGE, id="decompression bomb"),
    ],
)
def test_invalid_photo_is_refused_and_nothing_is_stored(author_client, engine, photo, expected_message):
    response = post_submission(author_client, photo=photo)

    assert get_field_errors(response) == {"photo": expected_message}
    assert count_rows(engine)["submissions"] == 0


@pytest.mark.parametrize(
    ("fixture_name", "expected_header"), [("pending_id", "private, no-store"), ("approved_id", "public, max-age=3600")]
)
def test_only_approved_photo_is_cacheable(author_client, request, fixture_name, expected_header):
    response = author_client.get(f"/submissions/{request.getfixturevalue(fixture_name)}/photo")

    assert response.headers["Cache-Control"] == expected_header
