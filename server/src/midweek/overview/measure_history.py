"""A client's scores on each measure over time."""

from collections.abc import Sequence
from datetime import date
from itertools import pairwise
from typing import Any
from uuid import UUID

from sqlalchemy import Select, bindparam, select, union
from sqlmodel import col

from midweek.core.context import Context
from midweek.links.access import AuthorizedLink
from midweek.overview.schemas import BandRange, MeasureHistory, MeasurePoint
from midweek.responses.models import Response
from midweek.templates.measures import SCORING_RULES, Measure, ScoringRules

RECENT_POINT_COUNT = 25


def _select_scores(measure: Measure) -> Select[*tuple[Any, ...]]:
    return select(
        col(Response.measure),
        col(Response.id),
        col(Response.entry_date),
        col(Response.score_total),
        col(Response.created_at),
    ).where(col(Response.link_id) == bindparam("link_id"), col(Response.measure) == measure)


_OLDEST_FIRST = (col(Response.entry_date), col(Response.created_at))
_NEWEST_FIRST = tuple(column.desc() for column in _OLDEST_FIRST)
_FIRST_AND_RECENT_SCORES = union(
    *(_select_scores(measure).order_by(*_OLDEST_FIRST).limit(1) for measure in Measure),
    *(_select_scores(measure).order_by(*_NEWEST_FIRST).limit(RECENT_POINT_COUNT) for measure in Measure),
).order_by("entry_date", "created_at")


async def list_measure_histories(context: Context, link: AuthorizedLink) -> list[MeasureHistory]:
    connection = await context.db_session.connection()
    result = await connection.execute(_FIRST_AND_RECENT_SCORES, {"link_id": link.id})
    scores_by_measure: dict[Measure, list[tuple[UUID, date, int]]] = {measure: [] for measure in Measure}
    for measure, response_id, entry_date, total, _ in result:
        scores_by_measure[measure].append((response_id, entry_date, total))
    return [_build_history(measure, scores) for measure, scores in scores_by_measure.items() if scores]


def _build_history(measure: Measure, scores: Sequence[tuple[UUID, date, int]]) -> MeasureHistory:
    rules = SCORING_RULES[measure]
    points = [
        MeasurePoint(
            response_id=response_id, date=entry_date, total=total, severity_band=rules.get_severity_band(total)
        )
        for response_id, entry_date, total in scores
    ]
    change = points[-1].total - points[0].total if len(points) > 1 else None
    return MeasureHistory(
        measure=measure,
        title=rules.title,
        maximum=rules.maximum_total,
        bands=_list_band_ranges(rules),
        points=points,
        change=change,
        reliable_change=None if change is None else rules.classify_change(change),
    )


def _list_band_ranges(rules: ScoringRules) -> list[BandRange]:
    boundaries = [*rules.band_minimums.values(), rules.maximum_total + 1]
    return [
        BandRange(severity_band=band, minimum=minimum, maximum=next_minimum - 1)
        for band, (minimum, next_minimum) in zip(rules.band_minimums, pairwise(boundaries), strict=True)
    ]
