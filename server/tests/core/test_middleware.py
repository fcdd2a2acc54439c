import logging

from tests.support.database import execute_sql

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
