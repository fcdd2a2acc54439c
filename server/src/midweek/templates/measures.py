"""Scoring rules of the PHQ-9 and the GAD-7.

The thresholds of reliable change are those of the NHS Talking Therapies manual.
"""

from dataclasses import dataclass
from enum import StrEnum

ITEM_OPTION_COUNT = 4


class Measure(StrEnum):
    PHQ9 = "phq9"
    GAD7 = "gad7"


class SeverityBand(StrEnum):
    MINIMAL = "minimal"
    MILD = "mild"
    MODERATE = "moderate"
    MODERATELY_SEVERE = "moderately_severe"
    SEVERE = "severe"


class ReliableChange(StrEnum):
    IMPROVEMENT = "improvement"
    DETERIORATION = "deterioration"


@dataclass(frozen=True)
class ScoringRules:
    """`band_minimums` maps each band, in ascending order, to its lowest total."""

    title: str
    item_count: int
    band_minimums: dict[SeverityBand, int]
    reliable_change_threshold: int
    self_harm_item_key: str | None = None

    @property
    def item_keys(self) -> list[str]:
        """The keys of the scored prompts. Each scores the index of the chosen option."""
        return [f"item_{number}" for number in range(1, self.item_count + 1)]

    @property
    def maximum_total(self) -> int:
        return self.item_count * (ITEM_OPTION_COUNT - 1)

    def get_severity_band(self, total: int) -> SeverityBand:
        return next(band for band, minimum in reversed(self.band_minimums.items()) if total >= minimum)

    def classify_change(self, change: int) -> ReliableChange | None:
        """Classify `change`, a later total minus an earlier one. None means that it is within measurement error."""
        if abs(change) < self.reliable_change_threshold:
            return None
        return ReliableChange.IMPROVEMENT if change < 0 else ReliableChange.DETERIORATION


SCORING_RULES = {
    Measure.PHQ9: ScoringRules(
        title="PHQ-9",
        item_count=9,
        band_minimums={
            SeverityBand.MINIMAL: 0,
            SeverityBand.MILD: 5,
            SeverityBand.MODERATE: 10,
            SeverityBand.MODERATELY_SEVERE: 15,
            SeverityBand.SEVERE: 20,
        },
        reliable_change_threshold=6,
        self_harm_item_key="item_9",
    ),
    Measure.GAD7: ScoringRules(
        title="GAD-7",
        item_count=7,
        band_minimums={
            SeverityBand.MINIMAL: 0,
            SeverityBand.MILD: 5,
            SeverityBand.MODERATE: 10,
            SeverityBand.SEVERE: 15,
        },
        reliable_change_threshold=4,
    ),
}
