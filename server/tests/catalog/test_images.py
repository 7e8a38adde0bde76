import pytest
from PIL import ExifTags, Image

from braise.catalog.errors import CatalogError
from braise.catalog.images import import_image

RED = (255, 0, 0)
BLUE = (0, 0, 255)


def read_image(path):
    with Image.open(path) as image:
        return image.copy()


@pytest.fixture
def sideways_photo_path(tmp_path):
    """A JPEG whose red top half is on the right when it is displayed upright."""
    photo = Image.new("RGB", (300, 400), BLUE)
    photo.paste(RED, (0, 0, 300, 200))
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    exif[ExifTags.Base.GPSInfo] = {ExifTags.GPS.GPSLatitudeRef: "N"}
    photo.save(tmp_path / "sideways.jpg", exif=exif)
    return tmp_path / "sideways.jpg"


@pytest.mark.parametrize(
    ("file_name", "mode", "size"),
    [
        ("IMG_0001.JPG", "RGB", (4032, 3024)),
        ("print.jpeg", "CMYK", (1600, 1200)),
        ("screenshot.png", "RGBA", (1600, 1200)),
        ("palette.png", "P", (640, 480)),
        ("photo.webp", "RGB", (1080, 810)),
        ("square.jpg", "L", (900, 900)),
    ],
)
def test_import_stores_a_photo_at_the_catalog_size(workspace, tmp_path, file_name, mode, size):
    Image.new(mode, size).save(tmp_path / file_name)

    image_path = import_image(tmp_path / file_name, "stew", workspace.output_directory)

    assert read_image(image_path).size == (1080, 810)


def test_import_applies_exif_orientation(workspace, sideways_photo_path):
    image_path = import_image(sideways_photo_path, "stew", workspace.output_directory)

    assert read_image(image_path).getpixel((1000, 750)) == pytest.approx(RED, abs=5)


def test_import_removes_exif(workspace, sideways_photo_path):
    image_path = import_image(sideways_photo_path, "stew", workspace.output_directory)

    assert dict(read_image(image_path).getexif()) == {}


def test_import_changes_the_photo_uri_of_the_next_build(workspace, sideways_photo_path):
    previous_uri = workspace.build_catalog().recipes[0].photo_uri

    import_image(sideways_photo_path, "stew", workspace.output_directory)

    assert workspace.build_catalog().recipes[0].photo_uri != previous_uri


def test_import_rejects_a_truncated_photo(workspace, sideways_photo_path):
    sideways_photo_path.write_bytes(sideways_photo_path.read_bytes()[:1000])

    with pytest.raises(CatalogError, match=r"sideways\.jpg: not a readable JPEG, PNG or WebP file"):
        import_image(sideways_photo_path, "stew", workspace.output_directory)


@pytest.mark.parametrize("image_id", ["Beef Stew", "stew.webp", "../stew"])
def test_import_rejects_an_id_that_is_not_a_slug(workspace, sideways_photo_path, image_id):
    with pytest.raises(CatalogError, match="is not a kebab-case id"):
        import_image(sideways_photo_path, image_id, workspace.output_directory)
