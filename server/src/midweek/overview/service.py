"""The overview of one client. It runs a fixed number of queries."""

from collections.abc import Sequence
from datetime import date
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import Date, bindparam, or_
from sqlmodel import col, select

from midweek.assignments.models import Assignment
from midweek.assignments.queries import is_running_since
from midweek.audit.models import AuditAction
from midweek.core.context import Context
from midweek.core.pagination import MAX_PAGE_SIZE, PageRequest
from midweek.links.access import AuthorizedLink, record_link_access
from midweek.overview.measure_history import list_measure_histories
from midweek.overview.schemas import DailyMood, EmotionCount, MoodHistory, Overview
from midweek.overview.statistics import (
    Completion,
    compute_average_mood,
    compute_completion,
    list_unanswered_slots,
    rank_emotions,
)
from midweek.overview.window import Window, get_default_window
from midweek.responses.help_requests import list_open_or_dated_help_requests
from midweek.responses.models import Response
from midweek.responses.schemas import ResponseSummary
from midweek.responses.service import list_latest_excerpts, list_response_summaries

JOURNAL_EXCERPT_COUNT = 3

_START_DATE = bindparam("start_date", type_=Date)
_ENTRIES = select(
    col(Response.assignment_id), col(Response.entry_date), col(Response.mood_value), col(Response.emotions)
).where(Response.link_id == bindparam("link_id"), col(Response.entry_date).between(_START_DATE, bindparam("end_date")))
_ASSIGNMENTS_WITH_SLOTS = select(Assignment).where(
    Assignment.link_id == bindparam("link_id"),
    or_(is_running_since(_START_DATE), col(Assignment.cutoff_date) > _START_DATE),
)


class _Entry(NamedTuple):
    """The part of a response that the figures need. A recurring assignment's `entry_date` is its slot's date."""

    assignment_id: UUID
    entry_date: date
    mood_value: int | None
    emotions: list[str]


async def get_overview(context: Context, link: AuthorizedLink, end_date: date | None) -> Overview:
    """Summarize the seven dates that end on `end_date`, or by default those before the next session."""
    today = link.get_client_date(context.now)
    next_session_at = link.get_sessions(context.now).next_session_at
    default_window = get_default_window(link.get_client_date(next_session_at) if next_session_at else None, today=today)
    window = Window(end_date) if end_date else default_window

    entries = await _list_entries(context, link, window.previous.start_date, window.end_date)
    assignments = await _list_assignments_with_slots(context, link, window.previous.start_date)
    completion = _compute_window_completion(assignments, entries, window, today)
    emotions = rank_emotions(name for entry in entries if entry.entry_date in window for name in entry.emotions)
    is_session_day = window == default_window and window.end_date < today

    await record_link_access(context, link, AuditAction.READ, "overview", link.id)
    return Overview(
        **dict(_build_mood_history(entries, window)),
        today=today,
        previous_average_mood=_build_mood_history(entries, window.previous).average_mood,
        due_slot_count=completion.due_slot_count,
        open_slot_count=completion.open_slot_count,
        response_count=completion.response_count,
        completion_percent=completion.percent,
        previous_completion_percent=_compute_window_completion(assignments, entries, window.previous, today).percent,
        emotions=[EmotionCount(name=name, count=count) for name, count in emotions],
        journal_excerpts=await list_latest_excerpts(context, link, JOURNAL_EXCERPT_COUNT),
        help_requests=await list_open_or_dated_help_requests(context, link, window.start_date, window.end_date),
        today_responses=await _list_responses_after(context, link, window) if is_session_day else [],
        measures=await list_measure_histories(context, link),
    )


async def get_mood_history(context: Context, link: AuthorizedLink, day_count: int) -> MoodHistory:
    window = Window(link.get_client_date(context.now), day_count)
    entries = await _list_entries(context, link, window.start_date, window.end_date)
    await record_link_access(context, link, AuditAction.LIST, "mood")
    return _build_mood_history(entries, window)


async def _list_entries(context: Context, link: AuthorizedLink, start_date: date, end_date: date) -> list[_Entry]:
    parameters = {"link_id": link.id, "start_date": start_date, "end_date": end_date}
    result = await context.db_session.exec(_ENTRIES, params=parameters)
    return [_Entry(*row) for row in result]


async def _list_assignments_with_slots(
    context: Context, link: AuthorizedLink, start_date: date
) -> Sequence[Assignment]:
    """Return every assignment that can have an unanswered slot that counts on or after `start_date`."""
    parameters = {"link_id": link.id, "start_date": start_date}
    result = await context.db_session.exec(_ASSIGNMENTS_WITH_SLOTS, params=parameters)
    return result.all()


async def _list_responses_after(context: Context, link: AuthorizedLink, window: Window) -> list[ResponseSummary]:
    page = await list_response_summaries(
        context, link, PageRequest(limit=MAX_PAGE_SIZE), col(Response.entry_date) > window.end_date
    )
    return page.items


def _compute_window_completion(
    assignments: Sequence[Assignment], entries: Sequence[_Entry], window: Window, today: date
) -> Completion:
    window_entries = [entry for entry in entries if entry.entry_date in window]
    unanswered_slots = []
    for assignment in assignments:
        answered_dates = {entry.entry_date for entry in window_entries if entry.assignment_id == assignment.id}
        unanswered_slots += list_unanswered_slots(assignment.get_schedule(), answered_dates, window, today=today)
    return compute_completion(len(window_entries), unanswered_slots)


def _build_mood_history(entries: Sequence[_Entry], window: Window) -> MoodHistory:
    mood_values_by_date: dict[date, list[int]] = {entry_date: [] for entry_date in window.list_dates()}
    for entry in entries:
        if entry.mood_value is not None and entry.entry_date in mood_values_by_date:
            mood_values_by_date[entry.entry_date].append(entry.mood_value)
    return MoodHistory(
        start_date=window.start_date,
        end_date=window.end_date,
        average_mood=compute_average_mood([value for values in mood_values_by_date.values() for value in values]),
        daily_moods=[
            DailyMood(date=entry_date, value=compute_average_mood(mood_values))
            for entry_date, mood_values in mood_values_by_date.items()
        ],
    )
