"""The content of record.json, which record.html also renders. Every list is oldest first."""

from datetime import date, datetime
from uuid import UUID

from midweek.accounts.models import Credential, Role
from midweek.assignments.models import AssignmentStatus
from midweek.assignments.slots import Recurrence
from midweek.core.schemas import ApiModel
from midweek.files.schemas import FileSummary
from midweek.messages.schemas import MessageDetail
from midweek.responses.models import Answers, HelpRequestKind
from midweek.responses.schemas import Score
from midweek.templates.prompts import Prompt


class ExportedPractitioner(ApiModel):
    id: UUID
    display_name: str
    credential: Credential | None
    time_zone: str


class ExportedClient(ApiModel):
    id: UUID
    display_name: str
    email: str
    time_zone: str


class ExportedLink(ApiModel):
    id: UUID
    created_at: datetime
    last_session_at: datetime | None
    next_session_at: datetime | None


class ExportedPauseInterval(ApiModel):
    start_date: date
    resume_date: date | None


class ExportedAssignment(ApiModel):
    id: UUID
    template_id: UUID
    template_version: int
    title: str
    instructions: str | None
    prompts: list[Prompt]
    recurrence: Recurrence
    interval_weeks: int | None
    time_of_day: str | None
    start_date: date
    end_date: date | None
    pause_intervals: list[ExportedPauseInterval]
    note: str
    status: AssignmentStatus
    created_at: datetime


class ExportedSubmission(ApiModel):
    answers: Answers
    score: Score | None
    submitted_at: datetime


class ExportedHelpRequest(ApiModel):
    id: UUID
    kind: HelpRequestKind
    text: str
    created_at: datetime
    addressed_at: datetime | None


class ExportedResponse(ExportedSubmission):
    """The inherited fields are of the latest submission, and `revisions` are those that it replaced."""

    id: UUID
    assignment_id: UUID
    due_date: date
    entry_date: date
    mood_value: int | None
    emotions: list[str]
    need_help: str | None
    revisions: list[ExportedSubmission]
    help_requests: list[ExportedHelpRequest]


class ExportedFile(FileSummary):
    """`path` is relative to the root of the archive."""

    path: str
    storage_key: str
    uploader_role: Role
    created_at: datetime


class ClientRecord(ApiModel):
    exported_at: datetime
    practitioner: ExportedPractitioner
    client: ExportedClient
    link: ExportedLink
    assignments: list[ExportedAssignment]
    responses: list[ExportedResponse]
    messages: list[MessageDetail]
    files: list[ExportedFile]
