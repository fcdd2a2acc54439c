import shutil

import pytest

from midweek.core.context import open_context
from midweek.templates.loader import LIBRARY_DIRECTORY, InvalidTemplateFileError, load_builtin_templates, read_library
from tests.support.api import list_items
from tests.support.care import get_template


@pytest.fixture
def library_directory(tmp_path):
    return shutil.copytree(LIBRARY_DIRECTORY, tmp_path / "library")


async def load_library(runtime, directory):
    async with open_context(runtime) as context:
        await load_builtin_templates(context, directory)


def replace_text(path, old_text, new_text):
    path.write_text(path.read_text(encoding="utf-8").replace(old_text, new_text, 1), encoding="utf-8")


async def test_loading_again_changes_nothing(runtime, practitioner, library_directory):
    templates = await list_items(practitioner, "/templates")

    await load_library(runtime, library_directory)

    assert await list_items(practitioner, "/templates") == templates


async def test_changed_file_adds_a_version_to_the_same_template(runtime, practitioner, library_directory):
    template = await get_template(practitioner, "Open journal")
    replace_text(library_directory / "open-journal.yaml", "title: Open journal", "title: Free writing")

    await load_library(runtime, library_directory)

    assert await get_template(practitioner, "Free writing") == template | {"title": "Free writing", "version": 2}


async def test_removed_file_retires_its_template(runtime, practitioner, library_directory):
    (library_directory / "open-journal.yaml").unlink()

    await load_library(runtime, library_directory)

    assert "Open journal" not in [template["title"] for template in await list_items(practitioner, "/templates")]


@pytest.mark.parametrize(
    ("old_text", "new_text"),
    [
        pytest.param("measure:", "mesure:", id="unknown key"),
        pytest.param("key: item_9", "key: item_10", id="missing item"),
        pytest.param("required: true", "required: false", id="optional item"),
        pytest.param("title: ", "title: [", id="invalid YAML"),
    ],
)
def test_invalid_file_is_named_in_the_error(library_directory, old_text, new_text):
    replace_text(library_directory / "phq-9.yaml", old_text, new_text)

    with pytest.raises(InvalidTemplateFileError, match=r"phq-9\.yaml"):
        read_library(library_directory)
