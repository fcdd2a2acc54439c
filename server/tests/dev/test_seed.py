import httpx
import pytest

from dev.app import create_dev_app
from dev.seed.practice import seed_practice


@pytest.fixture
async def dev_app(settings):
    app = create_dev_app(settings)
    yield app
    await app.state.runtime.engine.dispose()


async def test_seed_gives_the_practitioner_a_caseload_in_triage_order(dev_app):
    await seed_practice(dev_app)

    async with httpx.AsyncClient(transport=httpx.ASGITransport(dev_app), base_url="http://localhost") as http_client:
        login = {"role": "practitioner", "email": "elena.hart@example.com"}
        access_token = (await http_client.post("/dev/auth-sessions", json=login)).json()["accessToken"]
        response = await http_client.get("/clients", headers={"Authorization": f"Bearer {access_token}"})

    assert [(item["displayName"], item["section"]) for item in response.json()["items"]] == [
        ("Maya Okafor", "attention"),
        ("Daniel Reyes", "today"),
        ("Aisha Brennan", "all"),
        ("Hannah Cho", "all"),
        ("Jonas Lindqvist", "all"),
        ("Marcus Webb", "all"),
        ("Owen Gallagher", "all"),
        ("Priya Natarajan", "all"),
    ]
