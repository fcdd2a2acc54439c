import pytest

from tests.support.api import JSON_HEADERS, read_error


async def test_unknown_route_has_the_error_shape(http_client):
    response = await http_client.get("/nowhere")

    assert (response.status_code, response.json()) == (404, {"code": "not_found", "message": "route not found"})


async def test_wrong_method_has_the_error_shape(http_client):
    response = await http_client.get("/auth/login")

    assert (read_error(response), response.headers["Allow"]) == ((405, "method_not_allowed"), "POST")


async def test_validation_error_names_the_parameter_and_the_length_of_its_value(auth_flows):
    response = await auth_flows.sign_up(password="eleven char")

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

    assert read_error(response) == (422, "validation_failed")
