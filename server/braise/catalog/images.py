"""The catalog's images: one WebP file per image id."""

import re
from hashlib import sha256
from pathlib import Path

from PIL import Image, ImageOps

from braise.catalog.errors import CatalogError
from braise.catalog.source_schemas import SLUG_PATTERN

IMAGE_SIZE = (1080, 810)
WEBP_QUALITY = 82
PHOTO_FORMATS = ("JPEG", "PNG", "WEBP")
CONTENT_HASH_LENGTH = 8


def get_image_path(output_directory: Path, image_id: str) -> Path:
    return output_directory / "images" / f"{image_id}.webp"


def build_photo_uri(output_directory: Path, image_id: str) -> str:
    """Return the image's server path. It holds a content hash, so that a device downloads a replaced image."""
    image_path = get_image_path(output_directory, image_id)
    content_hash = sha256(image_path.read_bytes()).hexdigest()[:CONTENT_HASH_LENGTH]
    return f"/catalog/images/{image_path.name}?v={content_hash}"


def import_image(photo_path: Path, image_id: str, output_directory: Path) -> Path:
    """Store `photo_path` as `image_id`: upright, center-cropped to IMAGE_SIZE, without EXIF. Return the new path."""
    if not re.fullmatch(SLUG_PATTERN, image_id):
        raise CatalogError(f'{photo_path}: image_id "{image_id}" is not a kebab-case id such as "beef-pho"')
    try:
        with Image.open(photo_path, formats=PHOTO_FORMATS) as photo:
            # A CMYK or grayscale profile does not describe the converted pixels.
            icc_profile = photo.info.get("icc_profile") if photo.mode in ("RGB", "RGBA") else None
            upright_photo = ImageOps.exif_transpose(photo).convert("RGBA")
    except (OSError, Image.DecompressionBombError) as error:
        raise CatalogError(f"{photo_path}: not a readable JPEG, PNG or WebP file: {error}") from error

    image_path = get_image_path(output_directory, image_id)
    image = ImageOps.fit(upright_photo, IMAGE_SIZE, Image.Resampling.LANCZOS)
    image.save(image_path, quality=WEBP_QUALITY, icc_profile=icc_profile)
    return image_path
