import pytest

from tests.support.api import list_items, read_error, read_json
from tests.support.care import GRATITUDE_JOURNAL, get_template, post_assignment

TEXT_PROMPT = {"key": "walk", "type": "text", "label": "Where did you walk?", "required": True}
MOOD_PROMPT = {"key": "mood", "type": "mood_scale", "label": "Your mood", "required": False}
CHOICE_PROMPT = {"key": "pace", "type": "choice", "label": "Your pace", "required": False, "options": ["Slow", "Fast"]}
CONTENT = {"title": "Evening walk", "category": "other", "modality": "general", "prompts": [TEXT_PROMPT]}
EDITED_CONTENT = CONTENT | {"title": "Morning walk", "prompts": [MOOD_PROMPT]}


async def list_titles(practitioner, **params):
    return [template["title"] for template in await list_items(practitioner, "/templates", **params)]


@pytest.fixture
async def template(practitioner):
    return read_json(await practitioner.post("/templates", json=CONTENT))


async def test_own_template_comes_before_the_built_in_ones(practitioner, template):
    first_template, *_ = await list_items(practitioner, "/templates")

    assert (first_template["title"], first_template["isOwn"], first_template["version"]) == ("Evening walk", True, 1)


async def test_recently_sent_templates_come_first(link, template, clock):
    await link.assign_template("Thought record", "once")
    clock.advance_time(minutes=1)
    await link.assign_template("Sleep diary", "once")

    assert (await list_titles(link.practitioner))[:3] == ["Sleep diary", "Thought record", "Evening walk"]


async def test_sends_by_another_practitioner_do_not_count_as_recent(link, create_practitioner):
    await link.assign_template(GRATITUDE_JOURNAL, "once")

    assert (await get_template(await create_practitioner(), GRATITUDE_JOURNAL))["lastSentAt"] is None


async def test_library_is_filtered_by_category_and_modality(practitioner):
    assert await list_titles(practitioner, category="thought_reframing", modality="DBT") == ["Check the facts"]


async def test_own_template_is_not_listed_for_another_practitioner(template, create_practitioner):
    assert "Evening walk" not in await list_titles(await create_practitioner())


async def test_template_of_another_practitioner_cannot_be_assigned(link, create_practitioner):
    template = read_json(await (await create_practitioner()).post("/templates", json=CONTENT))

    response = await post_assignment(link.practitioner, await link.build_assignment_body(templateId=template["id"]))

    assert read_error(response) == (404, "not_found")


@pytest.mark.parametrize("method", ["PUT", "DELETE"])
async def test_built_in_template_cannot_be_changed(practitioner, method):
    template = await get_template(practitioner, GRATITUDE_JOURNAL)

    response = await practitioner.request(method, f"/templates/{template['id']}", json=CONTENT)

    assert read_error(response) == (404, "not_found")


async def test_copy_of_a_measure_claims_neither_its_scoring_nor_its_source(practitioner):
    copy = read_json(await practitioner.post("/templates", json=await get_template(practitioner, "GAD-7")))

    assert (copy["isOwn"], copy["measure"], copy["source"]) == (True, None, None)


@pytest.mark.parametrize(("content", "expected_version"), [(CONTENT, 1), (EDITED_CONTENT, 2)])
async def test_only_changed_content_makes_a_new_version(practitioner, template, content, expected_version):
    assert (
        read_json(await practitioner.put(f"/templates/{template['id']}", json=content))["version"] == expected_version
    )


async def test_response_keeps_its_prompts_after_the_template_is_edited(link, template):
    response = await link.submit_answers(await link.assign_template("Evening walk", "once"), {"walk": "The park"})

    await link.practitioner.put(f"/templates/{template['id']}", json=EDITED_CONTENT)

    detail = read_json(await link.practitioner.get(f"/responses/{response['id']}"))
    assert (detail["title"], detail["prompts"]) == ("Evening walk", [TEXT_PROMPT | {"options": None}])


async def test_new_assignment_takes_the_latest_version(link, template):
    await link.practitioner.put(f"/templates/{template['id']}", json=EDITED_CONTENT)

    assert (await link.assign_template("Morning walk"))["templateVersion"] == 2


async def test_response_to_optional_prompts_needs_one_answer(link, template):
    await link.practitioner.put(f"/templates/{template['id']}", json=EDITED_CONTENT)

    response = await link.put_response(await link.assign_template("Morning walk"), {"mood": None})

    assert list(response.json()["fields"]) == ["answers"]


async def test_retired_template_leaves_the_library(practitioner, template):
    await practitioner.delete(f"/templates/{template['id']}")

    assert "Evening walk" not in await list_titles(practitioner)


async def test_retired_template_cannot_be_assigned(link, template):
    body = await link.build_assignment_body("Evening walk")
    await link.practitioner.delete(f"/templates/{template['id']}")

    assert read_error(await post_assignment(link.practitioner, body)) == (409, "template_retired")


async def test_assignment_of_a_retired_template_can_still_be_answered(link, template):
    assignment = await link.assign_template("Evening walk")
    await link.practitioner.delete(f"/templates/{template['id']}")

    assert (await link.put_response(assignment, {"walk": "The park"})).status_code == 200


@pytest.mark.parametrize(
    ("fields", "expected_field"),
    [
        ({"title": " "}, "title"),
        ({"durationMinutes": 10**12}, "durationMinutes"),
        ({"prompts": []}, "prompts"),
        ({"prompts": [TEXT_PROMPT, TEXT_PROMPT]}, "prompts"),
        ({"prompts": [MOOD_PROMPT, MOOD_PROMPT | {"key": "mood_after"}]}, "prompts"),
        ({"prompts": [TEXT_PROMPT | {"label": "a\x00b"}]}, "prompts.0.label"),
        ({"prompts": [TEXT_PROMPT | {"options": ["Yes", "No"]}]}, "prompts.0"),
        ({"prompts": [CHOICE_PROMPT | {"options": ["Slow"]}]}, "prompts.0"),
        ({"prompts": [CHOICE_PROMPT | {"options": ["Slow", " Slow"]}]}, "prompts.0"),
    ],
)
async def test_invalid_edit_names_the_field_and_changes_nothing(practitioner, template, fields, expected_field):
    response = await practitioner.put(f"/templates/{template['id']}", json=CONTENT | fields)

    assert list(response.json()["fields"]) == [expected_field]
    assert await get_template(practitioner, "Evening walk") == template
