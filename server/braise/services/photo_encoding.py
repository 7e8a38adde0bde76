from io import BytesIO

from PIL import Image, ImageOps

from braise.errors import InvalidFieldsError
from braise.models import PhotoVariant
from braise.schemas.submission_input import MAX_PHOTO_BYTES, MAX_PHOTO_MEGABYTES

MAX_MEGAPIXELS = 16
MAX_WIDTHS = {PhotoVariant.FULL: 1600, PhotoVariant.THUMBNAIL: 480}
ASPECT_WIDTH, ASPECT_HEIGHT = 4, 3
JPEG_QUALITY = 82


def encode_photo(upload: bytes) -> dict[PhotoVariant, bytes]:
    """Return each variant as a new upright 4:3 JPEG without metadata, or raise InvalidFieldsError."""
    if len(upload) > MAX_PHOTO_BYTES:
        raise InvalidFieldsError({"photo": f"Choose a photo of at most {MAX_PHOTO_MEGABYTES} MB."})
    try:
        image = _decode_jpeg(upload)
    except Image.DecompressionBombError as error:
        raise InvalidFieldsError({"photo": f"Choose a photo of at most {MAX_MEGAPIXELS} megapixels."}) from error
    except Exception as error:
        # Pillow's parsers raise many exception types for malformed input, IndexError among them.
        raise InvalidFieldsError({"photo": "That photo is damaged or isn't a JPEG. Choose another."}) from error
    return {variant: _encode_jpeg(image, max_width) for variant, max_width in MAX_WIDTHS.items()}


def _decode_jpeg(upload: bytes) -> Image.Image:
    image = Image.open(BytesIO(upload), formats=["JPEG"])
    if image.width * image.height > MAX_MEGAPIXELS * 1_000_000:
        raise Image.DecompressionBombError(f"size {image.size} exceeds {MAX_MEGAPIXELS} megapixels")
    # Decoding at a reduced scale still reads the whole stream, with a quarter of the memory or less.
    image.draft("RGB", (MAX_WIDTHS[PhotoVariant.FULL],) * 2)
    image.load()
    # getexif caches the orientation. With info cleared, exif_transpose does not rewrite tags, which can be malformed.
    image.getexif()
    image.info.clear()
    ImageOps.exif_transpose(image, in_place=True)
    return image if image.mode == "RGB" else image.convert("RGB")


def _encode_jpeg(image: Image.Image, max_width: int) -> bytes:
    scale = max(1, min(min(image.width, max_width) // ASPECT_WIDTH, image.height // ASPECT_HEIGHT))
    output = BytesIO()
    ImageOps.fit(image, (scale * ASPECT_WIDTH, scale * ASPECT_HEIGHT)).save(output, "JPEG", quality=JPEG_QUALITY)
    return output.getvalue()
