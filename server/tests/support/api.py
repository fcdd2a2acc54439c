"""Reads the replies of the API."""

JSON_HEADERS = {"Content-Type": "application/json"}


def read_json(response):
    """Return the body of a request that is expected to succeed."""
    assert response.is_success, response.text
    return response.json()


def read_error(response):
    return response.status_code, response.json()["code"]


async def list_items(actor, path, **params):
    return read_json(await actor.get(path, params=params))["items"]
