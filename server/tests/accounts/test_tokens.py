import secrets

import jwt
import pytest

from tests.support.accounts import PASSWORD
from tests.support.api import read_error
from tests.support.auth_flows import WRONG_PASSWORD
from tests.support.database import record_statements


def read_claims(token):
    return jwt.decode(token, options={"verify_signature": False})


def sign_claims(claims, secret):
    return {"accessToken": jwt.encode(claims, jwt.Key.load(secret, "HS256"), "HS256")}


async def test_request_without_a_token_is_unauthorized(http_client):
    assert read_error(await http_client.get("/me")) == (401, "unauthorized")


@pytest.mark.parametrize(("age_seconds", "expected_status"), [(599, 200), (600, 401)])
async def test_access_token_lasts_ten_minutes(auth_flows, clock, practitioner, age_seconds, expected_status):
    tokens = await auth_flows.sign_in(practitioner)

    clock.advance_time(seconds=age_seconds)

    assert (await auth_flows.get_profile(tokens)).status_code == expected_status


async def test_token_signed_with_another_secret_is_refused(auth_flows, practitioner):
    tokens = sign_claims(read_claims(practitioner.access_token), secrets.token_urlsafe(32))

    assert read_error(await auth_flows.get_profile(tokens)) == (401, "unauthorized")


async def test_token_without_an_expiry_is_refused(auth_flows, practitioner, settings):
    claims = read_claims(practitioner.access_token)
    del claims["exp"]

    response = await auth_flows.get_profile(sign_claims(claims, settings.jwt_secret.get_secret_value()))

    assert read_error(response) == (401, "unauthorized")


async def test_refresh_token_is_not_an_access_token(auth_flows, practitioner):
    tokens = await auth_flows.sign_in(practitioner)

    assert read_error(await auth_flows.get_profile({"accessToken": tokens["refreshToken"]})) == (401, "unauthorized")


async def test_access_token_is_not_a_refresh_token(auth_flows, practitioner):
    response = await auth_flows.refresh_tokens({"refreshToken": practitioner.access_token})

    assert read_error(response) == (401, "unauthorized")


async def test_client_token_is_refused_on_a_practitioner_route(client):
    assert read_error(await client.get("/me")) == (403, "forbidden")


async def test_practitioner_token_is_refused_on_a_client_route(practitioner):
    assert read_error(await practitioner.get("/companion/me")) == (403, "forbidden")


async def test_authentication_takes_one_query(client, runtime):
    with record_statements(runtime) as statements:
        response = await client.get("/companion/me")

    # The INSERT is the route's audit event.
    assert (response.status_code, [statement.split()[0] for statement in statements]) == (200, ["SELECT", "INSERT"])


async def test_reauthentication_with_a_wrong_password_is_refused(practitioner):
    response = await practitioner.post("/auth/reauthenticate", json={"password": WRONG_PASSWORD})

    assert read_error(response) == (401, "invalid_credentials")


@pytest.mark.parametrize("path", ["/auth/password/change", "/auth/recovery-codes", "/auth/authenticator"])
async def test_sign_in_settings_require_reauthentication(practitioner, path):
    response = await practitioner.post(path, json={"newPassword": PASSWORD})

    assert read_error(response) == (403, "reauthentication_required")


async def test_reauthentication_token_expires_after_five_minutes(practitioner, clock):
    headers = await practitioner.get_reauthentication_headers()
    clock.advance_time(minutes=5)

    response = await practitioner.post("/auth/recovery-codes", headers=headers)

    assert read_error(response) == (403, "reauthentication_required")


async def test_reauthentication_token_works_only_in_its_auth_session(auth_flows, practitioner):
    headers = await practitioner.get_reauthentication_headers()
    other_device = await auth_flows.sign_in(practitioner)

    response = await practitioner.post(
        "/auth/recovery-codes", headers=headers | {"Authorization": f"Bearer {other_device['accessToken']}"}
    )

    assert read_error(response) == (403, "reauthentication_required")


async def test_access_token_is_not_a_reauthentication_token(practitioner):
    headers = {"Reauthentication-Token": practitioner.access_token}

    response = await practitioner.post("/auth/recovery-codes", headers=headers)

    assert read_error(response) == (403, "reauthentication_required")
