from tests.support.database import execute_sql


async def test_health_is_ok_when_the_database_answers(http_client):
    response = await http_client.get("/health")

    assert (response.status_code, response.json()) == (200, {"status": "ok"})


async def test_first_request_after_terminated_connections_succeeds(practitioner, database_url):
    await execute_sql(
        database_url,
        "SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity"
        " WHERE datname = current_database() AND pid <> pg_backend_pid()",
    )

    response = await practitioner.get("/health")

    assert response.status_code == 200
