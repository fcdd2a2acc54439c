"""Paths inside the export archive that extract safely on every operating system."""

import re
from collections.abc import Iterable
from itertools import count
from pathlib import PurePosixPath
from uuid import UUID

from midweek.files.content_type import FILE_EXTENSIONS
from midweek.files.models import SharedFile

FILES_DIRECTORY = "files"
# File systems allow 255 bytes, which must also hold the extension and a duplicate's number.
MAX_STEM_SIZE_BYTES = 200

_UNSAFE_CHARACTERS = re.compile(r'[/\\:*?"<>|]')
_WINDOWS_DEVICE_NAME = re.compile(r"(con|prn|aux|nul|com\d|lpt\d)(\.|$)", re.IGNORECASE)


def assign_archive_paths(shared_files: Iterable[SharedFile]) -> dict[UUID, str]:
    """Map each file's id to a path directly inside `FILES_DIRECTORY`, unique even where case is ignored."""
    paths_by_file_id: dict[UUID, str] = {}
    used_names: set[str] = set()
    for shared_file in shared_files:
        stem, extension = _split_safe_name(shared_file)
        candidate_names = (f"{stem} ({number}){extension}" if number > 1 else stem + extension for number in count(1))
        name = next(candidate for candidate in candidate_names if candidate.casefold() not in used_names)
        used_names.add(name.casefold())
        paths_by_file_id[shared_file.id] = f"{FILES_DIRECTORY}/{name}"
    return paths_by_file_id


def _split_safe_name(shared_file: SharedFile) -> tuple[str, str]:
    """Return a stem and an extension. The extension matches the content, so that no file opens as a program."""
    name = PurePosixPath(_UNSAFE_CHARACTERS.sub("_", shared_file.name))
    extensions = FILE_EXTENSIONS[shared_file.mime_type]
    stem, extension = (name.stem, name.suffix) if name.suffix.lower() in extensions else (name.name, extensions[0])
    stem = stem.encode()[:MAX_STEM_SIZE_BYTES].decode(errors="ignore").strip(". ") or "file"
    return f"_{stem}" if _WINDOWS_DEVICE_NAME.match(stem) else stem, extension
