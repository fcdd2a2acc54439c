"""A practitioner's clients in triage order. It runs a fixed number of queries."""

import unicodedata
from datetime import date, datetime
from enum import IntEnum

from midweek.accounts.models import Practitioner
from midweek.audit.models import AuditAction
from midweek.audit.service import record_audit_event
from midweek.core.context import Context
from midweek.overview.client_activity import ClientActivity, get_client_activities, get_due_assignment_start_dates
from midweek.overview.listed_links import ListedLink, list_active_links
from midweek.overview.schemas import ClientSummary, TriageSection
from midweek.overview.statistics import compute_average_mood, compute_mood_trend

MIN_DAYS_WITHOUT_CHECK_IN = 5


class _Priority(IntEnum):
    SELF_HARM_REQUEST = 1
    HELP_REQUEST = 2
    UNREAD_MESSAGE = 3
    SESSION_TODAY = 4
    NONE = 5


_SECTIONS = {
    _Priority.SELF_HARM_REQUEST: TriageSection.ATTENTION,
    _Priority.HELP_REQUEST: TriageSection.ATTENTION,
    _Priority.UNREAD_MESSAGE: TriageSection.ATTENTION,
    _Priority.SESSION_TODAY: TriageSection.TODAY,
    _Priority.NONE: TriageSection.ALL,
}


async def list_clients(context: Context, practitioner: Practitioner) -> list[ClientSummary]:
    links = await list_active_links(context, practitioner)
    activities = await get_client_activities(context, links)
    links_without_recent_response = [link for link in links if not _has_recent_response(link, activities[link.id])]
    due_start_dates = await get_due_assignment_start_dates(context, links_without_recent_response)
    await record_audit_event(context, actor_id=practitioner.id, action=AuditAction.LIST, resource_type="link")

    ranked_summaries = []
    for link in links:
        activity = activities[link.id]
        priority, priority_time = _get_priority(link, activity)
        summary = ClientSummary(
            link_id=link.id,
            display_name=link.display_name,
            chat_channel_id=link.channel_id,
            client_time_zone=link.client_time_zone.key,
            section=_SECTIONS[priority],
            last_activity_at=max(filter(None, (activity.last_response_at, activity.last_message_at)), default=None),
            next_session_at=link.next_session_at,
            unread_message_count=activity.unread_message_count,
            response_count_since_last_session=activity.response_count_since_last_session,
            average_mood=compute_average_mood(activity.mood_values),
            mood_trend=compute_mood_trend(activity.mood_values, activity.previous_mood_values),
            open_help_request_count=activity.open_help_request_count,
            has_self_harm_request=activity.oldest_self_harm_request_at is not None,
            days_without_check_in=_count_days_without_check_in(link, activity, due_start_dates.get(link.id)),
        )
        ranked_summaries.append(((priority, priority_time, _get_collation_key(summary.display_name), link.id), summary))
    return [summary for _, summary in sorted(ranked_summaries)]


def _get_priority(link: ListedLink, activity: ClientActivity) -> tuple[_Priority, datetime | None]:
    """Return the link's priority, and the time that orders links of equal priority, earliest first."""
    if activity.oldest_self_harm_request_at is not None:
        return _Priority.SELF_HARM_REQUEST, activity.oldest_self_harm_request_at
    if activity.oldest_help_request_at is not None:
        return _Priority.HELP_REQUEST, activity.oldest_help_request_at
    if activity.unread_message_count > 0:
        return _Priority.UNREAD_MESSAGE, activity.last_message_at
    if link.has_session_today:
        return _Priority.SESSION_TODAY, link.next_session_at
    return _Priority.NONE, None


def _has_recent_response(link: ListedLink, activity: ClientActivity) -> bool:
    if activity.last_response_at is None:
        return False
    return (link.today - link.get_client_date(activity.last_response_at)).days < MIN_DAYS_WITHOUT_CHECK_IN


def _count_days_without_check_in(link: ListedLink, activity: ClientActivity, due_start_date: date | None) -> int | None:
    """Count from the last response or, for a client who has never responded, from `due_start_date`."""
    if due_start_date is None:
        return None
    start_date = link.get_client_date(activity.last_response_at) if activity.last_response_at else due_start_date
    day_count = (link.today - start_date).days
    return day_count if day_count >= MIN_DAYS_WITHOUT_CHECK_IN else None


def _get_collation_key(name: str) -> str:
    """Return `name` without case and accents."""
    if name.isascii():
        return name.casefold()
    characters = unicodedata.normalize("NFKD", name.casefold())
    return "".join(character for character in characters if not unicodedata.combining(character))
