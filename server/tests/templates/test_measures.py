import pytest

from midweek.templates.measures import SCORING_RULES, Measure


@pytest.mark.parametrize(
    ("measure", "change", "expected"),
    [
        (Measure.PHQ9, -6, "improvement"),
        (Measure.PHQ9, -5, None),
        (Measure.PHQ9, 5, None),
        (Measure.PHQ9, 6, "deterioration"),
        (Measure.GAD7, -4, "improvement"),
        (Measure.GAD7, 3, None),
        (Measure.GAD7, 4, "deterioration"),
    ],
)
def test_change_is_reliable_from_the_threshold_of_the_measure(measure, change, expected):
    assert SCORING_RULES[measure].classify_change(change) == expected
