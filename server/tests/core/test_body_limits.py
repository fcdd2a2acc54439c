import pytest

from tests.support.api import JSON_HEADERS, read_error


@pytest.mark.parametrize("content_type", ["application/json", "multipart/form-data; boundary=x"])
async def test_body_over_one_mebibyte_is_refused(http_client, content_type):
    async def stream_body():
        yield b" " * 1024 * 1024
        yield b" "

    response = await http_client.post("/auth/login", content=stream_body(), headers={"Content-Type": content_type})

    assert read_error(response) == (413, "request_too_large")


@pytest.mark.parametrize(("depth", "expected_status"), [(16, 200), (17, 422), (100_000, 422)])
async def test_json_may_be_nested_16_levels_deep(practitioner, depth, expected_status):
    body = '{"sibling": [], "nested": ' + "[" * (depth - 1) + "]" * (depth - 1) + "}"

    response = await practitioner.patch("/me", content=body, headers=JSON_HEADERS)

    assert response.status_code == expected_status


async def test_brackets_in_text_are_not_nesting(practitioner):
    response = await practitioner.patch("/me", json={"availabilityNote": "[" * 100})

    assert response.status_code == 200
