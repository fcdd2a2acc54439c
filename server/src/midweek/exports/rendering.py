"""Renders record.html: one self-contained, printable page."""

from datetime import date, datetime, time
from zoneinfo import ZoneInfo

from jinja2 import Environment, PackageLoader, StrictUndefined

from midweek.exports.schemas import ClientRecord

_environment = Environment(
    loader=PackageLoader("midweek.exports", "."),
    autoescape=True,
    undefined=StrictUndefined,
    trim_blocks=True,
    lstrip_blocks=True,
)


def render_record_html(record: ClientRecord) -> bytes:
    """Times are shown in the practitioner's time zone."""
    time_zone = ZoneInfo(record.practitioner.time_zone)

    def format_datetime(instant: datetime) -> str:
        local_time = instant.astimezone(time_zone)
        return f"{_format_date(local_time)}, {_format_time(local_time)} {local_time:%Z}"

    page = _environment.get_template("record.html.jinja").render(
        record=record,
        assignments_by_id={assignment.id: assignment for assignment in record.assignments},
        file_paths_by_id={exported_file.id: exported_file.path for exported_file in record.files},
        format_date=_format_date,
        format_datetime=format_datetime,
        format_time_of_day=lambda time_of_day: _format_time(time.fromisoformat(time_of_day)),
    )
    return page.encode()


def _format_date(value: date) -> str:
    return f"{value:%b} {value.day}, {value.year}"


def _format_time(value: datetime | time) -> str:
    return f"{value:%I:%M %p}".removeprefix("0")
