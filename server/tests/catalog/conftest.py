import pytest
import yaml

from braise.catalog.build import build_catalog
from braise.catalog.errors import CatalogError
from tests.catalog.factories import build_source_files


class Workspace:
    """A temporary source directory and output directory."""

    def __init__(self, root_directory):
        self.source_directory = root_directory / "source"
        self.output_directory = root_directory / "output"
        self.catalog_path = self.output_directory / "catalog.json"
        (self.output_directory / "images").mkdir(parents=True)

    def write_text(self, relative_path, text):
        path = self.source_directory / relative_path
        path.parent.mkdir(parents=True, exist_ok=True)
        path.write_text(text, encoding="utf-8")

    def write_yaml(self, relative_path, content):
        self.write_text(relative_path, yaml.safe_dump(content))

    def write_image(self, image_id, content=b"image"):
        (self.output_directory / "images" / f"{image_id}.webp").write_bytes(content)

    def build_catalog(self):
        return build_catalog(self.source_directory, self.output_directory)

    def build_ingredients_by_id(self):
        return {ingredient.id: ingredient for ingredient in self.build_catalog().ingredients}

    def get_build_error(self):
        """Return the message of the failed build, with relative paths."""
        with pytest.raises(CatalogError) as error_info:
            self.build_catalog()
        return str(error_info.value).replace(f"{self.source_directory}/", "").replace(f"{self.output_directory}/", "")


@pytest.fixture
def workspace(tmp_path):
    workspace = Workspace(tmp_path)
    for relative_path, content in build_source_files().items():
        workspace.write_yaml(relative_path, content)
    workspace.write_image("stew")
    workspace.write_image("pot")
    return workspace
