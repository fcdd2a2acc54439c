"""A client's scores on each measure over time."""

from collections.abc import Sequence
from datetime import date
from itertools import pairwise
from uuid import UUID

from sqlmodel import col, select

from midweek.core.context import Context
from midweek.links.access import AuthorizedLink
from midweek.overview.schemas import BandRange, MeasureHistory, MeasurePoint
from midweek.responses.models import Response
from midweek.templates.measures import SCORING_RULES, Measure, ScoringRules

RECENT_POINT_COUNT = 25


async def list_measure_histories(context: Context, link: AuthorizedLink) -> list[MeasureHistory]:
    result = await context.db_session.exec(
        select(col(Response.measure), col(Response.id), col(Response.entry_date), col(Response.score_total))
        .where(Response.link_id == link.id, col(Response.measure).is_not(None))
        .order_by(col(Response.entry_date), col(Response.created_at))
    )
    scores_by_measure: dict[Measure, list[tuple[UUID, date, int]]] = {measure: [] for measure in Measure}
    for measure, response_id, entry_date, total in result:
        if measure is not None and total is not None:
            scores_by_measure[measure].append((response_id, entry_date, total))
    return [_build_history(measure, scores) for measure, scores in scores_by_measure.items() if scores]


def _build_history(measure: Measure, scores: Sequence[tuple[UUID, date, int]]) -> MeasureHistory:
    rules = SCORING_RULES[measure]
    baseline_score, *later_scores = scores
    points = [
        MeasurePoint(
            response_id=response_id, date=entry_date, total=total, severity_band=rules.get_severity_band(total)
        )
        for response_id, entry_date, total in [baseline_score, *later_scores[-RECENT_POINT_COUNT:]]
    ]
    change = points[-1].total - points[0].total if later_scores else None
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
