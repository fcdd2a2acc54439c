import base64

import pytest


def encode_cursor(text):
    return base64.urlsafe_b64encode(text.encode()).decode()


async def test_pages_hold_each_row_once_even_with_equal_timestamps(practitioner):
    for _ in range(3):
        await practitioner.add_auth_session()

    first_page = (await practitioner.get("/auth/sessions", params={"limit": 2})).json()
    last_page = (
        await practitioner.get("/auth/sessions", params={"limit": 2, "cursor": first_page["nextCursor"]})
    ).json()

    assert len({item["id"] for item in first_page["items"] + last_page["items"]}) == 4
    assert last_page["nextCursor"] is None


@pytest.mark.parametrize(("limit", "expected_status"), [(0, 422), (100, 200), (101, 422)])
async def test_page_size_is_1_to_100(practitioner, limit, expected_status):
    assert (await practitioner.get("/auth/sessions", params={"limit": limit})).status_code == expected_status


@pytest.mark.parametrize(
    "cursor", ["é", "abc", encode_cursor("7"), encode_cursor("[]"), encode_cursor('["2027-01-13T15:00:00Z", 7]')]
)
async def test_malformed_cursor_is_refused(practitioner, cursor):
    response = await practitioner.get("/auth/sessions", params={"cursor": cursor})

    assert (response.status_code, list(response.json()["fields"])) == (422, ["cursor"])
