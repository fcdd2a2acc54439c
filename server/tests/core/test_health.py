from sqlalchemy import make_url

from tests.support.api import read_error
from tests.support.database import SERVER_URL, execute_sql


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


async def test_health_is_503_while_the_database_refuses_connections(http_client, database_url):
    await execute_sql(SERVER_URL, f"ALTER DATABASE {make_url(database_url).database} ALLOW_CONNECTIONS false")

    assert read_error(await http_client.get("/health")) == (503, "service_unavailable")
