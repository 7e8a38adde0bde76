from io import BytesIO

from PIL import Image

from braise.errors import MailUnavailableError
from braise.settings import Settings
from tests.support.paths import CATALOG_DIRECTORY

SECRET_KEY = "test-secret-key-of-at-least-32-characters"


class RecordingMailer:
    def __init__(self):
        self.codes_by_email = {}
        self.is_available = True

    def send_code(self, email, code, lifetime_minutes):
        if not self.is_available:
            raise MailUnavailableError
        self.codes_by_email[email] = code


def build_settings(**overrides):
    return Settings(**{"secret_key": SECRET_KEY, "catalog_directory": CATALOG_DIRECTORY, **overrides})


def build_row(**overrides):
    return {"name": "flank steak", "quantity": 500, "unit": "g", **overrides}


def build_recipe(**overrides):
    return {
        "name": "Seared Flank Steak",
        "servings": 4,
        "timeMin": 20,
        "tasteTags": ["savory"],
        "courseTags": ["main"],
        "methodTags": ["fry"],
        "cookware": ["skillet"],
        "ingredients": [build_row()],
        "steps": ["Sear the steak."],
        **overrides,
    }


def encode_image(image, image_format="JPEG", **options):
    output = BytesIO()
    image.save(output, image_format, **options)
    return output.getvalue()


def decode_image(data):
    return Image.open(BytesIO(data))


def build_photo(size=(40, 30), mode="RGB", **options):
    return encode_image(Image.new(mode, size), **options)
