import httpx
import pytest

from midweek.main import create_app
from midweek.serving import build_server_config
from tests.support.auth_flows import EMAIL, WRONG_PASSWORD
from tests.support.database import execute_sql


@pytest.mark.parametrize(
    ("peer_address", "expected_address"), [("10.0.0.5", "198.51.100.7"), ("203.0.113.1", "203.0.113.1")]
)
async def test_forwarded_address_counts_only_from_a_trusted_proxy(
    app, settings, database_url, peer_address, expected_address
):
    config = build_server_config(app, settings.model_copy(update={"trusted_proxies": "10.0.0.0/8"}), "127.0.0.1", 0)
    config.load()
    http_client = httpx.AsyncClient(transport=httpx.ASGITransport(config.loaded_app, client=(peer_address, 0)))

    await http_client.post(
        "http://midweek/auth/login",
        json={"email": EMAIL, "password": WRONG_PASSWORD},
        headers={"X-Forwarded-For": "192.0.2.1, 198.51.100.7"},
    )

    (event,) = await execute_sql(database_url, "SELECT ip_address FROM audit_event")
    assert event["ip_address"] == expected_address


async def test_http_reply_of_the_socket_server_has_the_security_headers(settings, services):
    http_client = httpx.AsyncClient(transport=httpx.ASGITransport(create_app(settings, services)))

    response = await http_client.get("http://midweek/socket.io/?EIO=4&transport=polling")

    assert (response.status_code, response.headers["Cache-Control"]) == (400, "no-store")
