import logging

import pytest

from tests.support.auth_flows import get_error
from tests.support.database import execute_sql

JSON_HEADERS = {"Content-Type": "application/json"}
MARKER = "marker-7c1f"


async def make_commits_fail(database_url):
    """Fail the commit of any profile change, with an error that quotes the new display name."""
    await execute_sql(
        database_url,
        "CREATE FUNCTION fail() RETURNS trigger LANGUAGE plpgsql AS $$ BEGIN RAISE '%', NEW.display_name; END $$",
    )
    await execute_sql(
        database_url,
        "CREATE CONSTRAINT TRIGGER fail AFTER UPDATE ON practitioner"
        " DEFERRABLE INITIALLY DEFERRED FOR EACH ROW EXECUTE FUNCTION fail()",
    )


async def test_unknown_route_has_the_error_shape(http_client):
    response = await http_client.get("/nowhere")

    assert (response.status_code, response.json()) == (404, {"code": "not_found", "message": "route not found"})


async def test_wrong_method_has_the_error_shape(http_client):
    response = await http_client.get("/auth/login")

    assert (get_error(response), response.headers["Allow"]) == ((405, "method_not_allowed"), "POST")


async def test_validation_error_names_the_parameter_and_the_length_of_its_value(auth_flows):
    response = await auth_flows.sign_up(password=MARKER)

    reason = "String should have at least 12 characters (got str of length 11)"
    assert response.json() == {
        "code": "validation_failed",
        "message": f"password: {reason}",
        "fields": {"password": reason},
    }


async def test_validation_error_omits_a_secret_that_was_sent_as_a_number(auth_flows):
    response = await auth_flows.log_in(password=938271604152)

    assert response.json()["fields"] == {"password": "Input should be a valid string (got int)"}


@pytest.mark.parametrize(
    "body", [b"", b"{", b"[]", b"\xff\xfe\xfd", b'{"email": NaN}', b"9" * 5000], ids=lambda body: repr(body[:16])
)
async def test_malformed_body_is_a_validation_error(http_client, body):
    response = await http_client.post("/auth/login", content=body, headers=JSON_HEADERS)

    assert get_error(response) == (422, "validation_failed")


@pytest.mark.parametrize("content_type", ["application/json", "multipart/form-data; boundary=x"])
async def test_body_over_one_mebibyte_is_refused(http_client, content_type):
    async def stream_body():
        yield b" " * 1024 * 1024
        yield b" "

    response = await http_client.post("/auth/login", content=stream_body(), headers={"Content-Type": content_type})

    assert get_error(response) == (413, "request_too_large")


@pytest.mark.parametrize(("depth", "expected_status"), [(16, 200), (17, 422), (100_000, 422)])
async def test_json_may_be_nested_16_levels_deep(practitioner, depth, expected_status):
    body = '{"sibling": [], "nested": ' + "[" * (depth - 1) + "]" * (depth - 1) + "}"

    response = await practitioner.patch("/me", content=body, headers=JSON_HEADERS)

    assert response.status_code == expected_status


async def test_brackets_in_text_are_not_nesting(practitioner):
    response = await practitioner.patch("/me", json={"availabilityNote": "[" * 100})

    assert response.status_code == 200


async def test_failed_commit_is_an_internal_error(practitioner, database_url):
    await make_commits_fail(database_url)

    response = await practitioner.patch("/me", json={"displayName": MARKER})

    assert response.status_code == 500
    assert response.json() == {"code": "internal_error", "message": "internal server error"}


async def test_internal_error_is_logged_with_its_sqlstate_and_without_row_values(practitioner, database_url, caplog):
    await make_commits_fail(database_url)

    await practitioner.patch("/me", json={"displayName": MARKER})

    assert "SQLSTATE P0001" in caplog.text
    assert MARKER not in caplog.text


async def test_request_log_holds_the_route_template_and_no_path_or_query(practitioner, caplog):
    caplog.set_level(logging.INFO, logger="midweek")

    await practitioner.delete(f"/auth/sessions/{MARKER}?name={MARKER}")

    assert "DELETE /auth/sessions/{auth_session_id} 422" in caplog.text
    assert MARKER not in caplog.text


async def test_every_response_forbids_caching_and_sniffing(practitioner, http_client, database_url):
    await make_commits_fail(database_url)

    responses = [
        await practitioner.get("/me"),
        await http_client.get("/me"),
        await http_client.get("/nowhere"),
        await practitioner.patch("/me", json={"displayName": "Dana"}),
    ]

    assert [
        (response.status_code, response.headers["Cache-Control"], response.headers["X-Content-Type-Options"])
        for response in responses
    ] == [(status_code, "no-store", "nosniff") for status_code in (200, 401, 404, 500)]
