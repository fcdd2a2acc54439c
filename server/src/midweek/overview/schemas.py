import datetime as dt
from enum import IntEnum, StrEnum
from uuid import UUID

from pydantic import Field

from midweek.core.schemas import ApiModel
from midweek.overview.statistics import MoodTrend
from midweek.responses.schemas import HelpRequestDetail, ResponseSummary
from midweek.templates.measures import Measure, ReliableChange, SeverityBand


class TriageSection(StrEnum):
    ATTENTION = "attention"
    TODAY = "today"
    ALL = "all"


class MoodHistoryDayCount(IntEnum):
    MONTH = 30
    QUARTER = 90


class ClientSummary(ApiModel):
    link_id: UUID
    display_name: str
    chat_channel_id: UUID
    client_time_zone: str
    section: TriageSection
    last_activity_at: dt.datetime | None
    next_session_at: dt.datetime | None
    unread_message_count: int
    response_count_since_last_session: int
    average_mood: float | None = Field(description="Of the last seven days.")
    mood_trend: MoodTrend | None
    open_help_request_count: int
    has_self_harm_request: bool
    days_without_check_in: int | None = Field(description="null under five days, or when no slot is due.")


class DailyMood(ApiModel):
    date: dt.date
    value: float | None


class MoodHistory(ApiModel):
    start_date: dt.date
    end_date: dt.date
    average_mood: float | None
    daily_moods: list[DailyMood] = Field(description="One for each date, oldest first.")


class EmotionCount(ApiModel):
    name: str
    count: int


class BandRange(ApiModel):
    severity_band: SeverityBand
    minimum: int
    maximum: int


class MeasurePoint(ApiModel):
    response_id: UUID
    date: dt.date
    total: int
    severity_band: SeverityBand


class MeasureHistory(ApiModel):
    measure: Measure
    title: str
    maximum: int
    bands: list[BandRange]
    points: list[MeasurePoint] = Field(description="The first score, then the most recent ones, oldest first.")
    change: int | None = Field(description="The last total minus the first; null with a single score.")
    reliable_change: ReliableChange | None


class Overview(MoodHistory):
    today: dt.date = Field(description="In the client's time zone, like every date of the overview.")
    previous_average_mood: float | None
    due_slot_count: int
    open_slot_count: int
    response_count: int
    completion_percent: int | None
    previous_completion_percent: int | None
    emotions: list[EmotionCount]
    journal_excerpts: list[ResponseSummary]
    help_requests: list[HelpRequestDetail]
    today_responses: list[ResponseSummary] = Field(
        description="On the session's day, the entries since the window ended; otherwise empty."
    )
    measures: list[MeasureHistory]
