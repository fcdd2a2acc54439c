from uuid import UUID, uuid4

import pytest

from tests.support.care import link_accounts
from tests.support.database import execute_sql

MARKER = "marker-7f3a"


@pytest.mark.parametrize(
    ("path", "expected_action", "expected_resource_type"),
    [
        ("/links/{link_id}", "list", "link"),
        ("/links/{link_id}/overview", "read", "overview"),
        ("/links/{link_id}/mood", "list", "mood"),
        ("/links/{link_id}/assignments", "list", "assignment"),
        ("/links/{link_id}/responses", "list", "response"),
        ("/assignments/{assignmentId}/slots", "list", "slot"),
        ("/responses/{id}", "read", "response"),
    ],
)
async def test_read_of_client_data_is_audited(link, database_url, path, expected_action, expected_resource_type):
    response = await link.submit_check_in()

    await link.practitioner.get(path.format(link_id=link.id, **response))

    (event,) = await execute_sql(
        database_url, "SELECT actor_id, link_id, action, resource_type FROM audit_event ORDER BY sequence DESC LIMIT 1"
    )
    assert tuple(event) == (link.practitioner.id, UUID(link.id), expected_action, expected_resource_type)


async def test_writes_of_client_data_are_audited(link, database_url):
    assignment = await link.assign_template()
    await link.submit_answers(assignment, {"mood": 5})
    await link.update_assignment(assignment, status="paused")
    await link.update_fields(displayName="Maya")

    events = await execute_sql(
        database_url, "SELECT action, resource_type FROM audit_event WHERE link_id = $1 ORDER BY sequence", link.id
    )

    assert [tuple(event) for event in events] == [
        ("create", "link"),
        ("create", "assignment"),
        ("create", "response"),
        ("update", "assignment"),
        ("update", "link"),
    ]


@pytest.mark.parametrize("table", ["assignment", "response", "response_revision", "help_request"])
async def test_free_text_is_unreadable_in_the_database(link, database_url, table):
    assignment = await link.assign_template(note=MARKER)
    for mood in (3, 4):
        await link.submit_answers(assignment, {"mood": mood, "reflection": MARKER, "need_help": MARKER})

    (row,) = await execute_sql(database_url, f"SELECT * FROM {table}")

    assert MARKER not in repr(tuple(row))


async def test_response_for_another_practitioner_of_the_client_looks_like_a_missing_one(link, create_practitioner):
    other_link = await link_accounts(await create_practitioner(), link.client)
    existing_id, missing_id = (await other_link.submit_check_in())["id"], str(uuid4())

    existing_reply = await link.practitioner.get(f"/responses/{existing_id}")
    missing_reply = await link.practitioner.get(f"/responses/{missing_id}")

    assert existing_reply.status_code == 404
    assert existing_reply.text.replace(existing_id, missing_id) == missing_reply.text
