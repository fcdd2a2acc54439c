"""The content rules of the built-in templates."""

import pytest

from midweek.templates.loader import read_library
from midweek.templates.models import Category, Modality
from tests.support.care import MEASURE_OPTIONS

LIBRARY = read_library()
UNSCORED_SLUGS = [slug for slug, template in LIBRARY.items() if template.measure is None]


def test_titles_are_unique():
    assert len({template.title for template in LIBRARY.values()}) == len(LIBRARY)


def test_every_category_has_a_template():
    assert {template.category for template in LIBRARY.values()} == set(Category)


def test_every_modality_has_a_template():
    assert {template.modality for template in LIBRARY.values()} == set(Modality)


@pytest.mark.parametrize("slug", LIBRARY)
def test_template_states_its_purpose_duration_and_source(slug):
    assert all([LIBRARY[slug].purpose, LIBRARY[slug].duration_minutes, LIBRARY[slug].source])


@pytest.mark.parametrize("slug", LIBRARY)
def test_last_prompt_is_an_optional_request_for_help(slug):
    last_prompt = LIBRARY[slug].prompts[-1]

    assert (last_prompt.type, last_prompt.required) == ("need_help", False)


@pytest.mark.parametrize("slug", UNSCORED_SLUGS)
def test_unscored_template_has_two_to_seven_prompts(slug):
    assert 2 <= len(LIBRARY[slug].prompts) <= 7


def test_daily_mood_check_in_requires_only_the_mood():
    prompts = LIBRARY["daily-mood-check-in"].prompts

    assert [(prompt.type, prompt.required) for prompt in prompts] == [
        ("mood_scale", True),
        ("emotion_tags", False),
        ("text", False),
        ("need_help", False),
    ]


def test_demanding_activities_are_introduced_in_session_first():
    titles = {template.title for template in LIBRARY.values() if template.introduce_in_session}

    assert titles == {"Chain analysis", "Exposure log", "Expressive writing"}


@pytest.mark.parametrize(("slug", "item_count"), [("phq-9", 9), ("gad-7", 7)])
def test_measure_has_its_items_in_order_with_the_published_options(slug, item_count):
    items = LIBRARY[slug].prompts[:-1]

    assert [(item.key, item.options) for item in items] == [
        (f"item_{number}", MEASURE_OPTIONS) for number in range(1, item_count + 1)
    ]
