import pytest

from tests.support.care import build_measure_answers


@pytest.mark.parametrize(
    ("title", "total", "expected_band"),
    [
        ("PHQ-9", 0, "minimal"),
        ("PHQ-9", 4, "minimal"),
        ("PHQ-9", 5, "mild"),
        ("PHQ-9", 9, "mild"),
        ("PHQ-9", 10, "moderate"),
        ("PHQ-9", 14, "moderate"),
        ("PHQ-9", 15, "moderately_severe"),
        ("PHQ-9", 19, "moderately_severe"),
        ("PHQ-9", 20, "severe"),
        ("PHQ-9", 27, "severe"),
        ("GAD-7", 4, "minimal"),
        ("GAD-7", 5, "mild"),
        ("GAD-7", 9, "mild"),
        ("GAD-7", 10, "moderate"),
        ("GAD-7", 14, "moderate"),
        ("GAD-7", 15, "severe"),
    ],
)
async def test_total_falls_in_the_published_band(link, title, total, expected_band):
    await link.answer_measure(title, total)

    (response,) = await link.list_responses()

    assert (response["score"]["total"], response["score"]["severityBand"]) == (total, expected_band)


async def test_response_to_another_activity_has_no_score(link):
    assert (await link.submit_check_in())["score"] is None


@pytest.mark.parametrize("answer", [None, "Sometimes", 2])
async def test_measure_needs_one_of_the_options_for_every_item(link, answer):
    assignment = await link.assign_template("PHQ-9", "once")

    response = await link.put_response(assignment, build_measure_answers("PHQ-9", 0) | {"item_4": answer})

    assert list(response.json()["fields"]) == ["answers.item_4"]
