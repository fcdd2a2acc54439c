import asyncio
from datetime import timedelta
from unittest.mock import patch

import pyotp
import pytest
from passlib.handlers.bcrypt import bcrypt_sha256

from tests.support.api import read_error
from tests.support.auth_flows import WRONG_CODE, WRONG_PASSWORD
from tests.support.database import record_statements


async def test_practitioner_signs_in_with_the_password_and_a_totp_code(auth_flows, practitioner):
    tokens = await auth_flows.sign_in(practitioner)

    assert sorted(tokens) == ["accessToken", "accountId", "expiresIn", "refreshToken"]
    assert (await auth_flows.get_profile(tokens)).json()["id"] == str(practitioner.id)


async def test_totp_uri_is_withheld_after_enrollment(auth_flows, practitioner):
    response = await auth_flows.log_in(practitioner.email)

    assert list(response.json()) == ["challengeToken"]


async def test_client_signs_in_with_the_password_and_an_emailed_code(auth_flows, mailer, client):
    challenge = await auth_flows.log_in(client.email, role="client")

    response = await auth_flows.send_mfa_code(challenge, mailer.get_last_code())

    assert response.json()["accountId"] == str(client.id)


async def test_wrong_emailed_code_is_refused(auth_flows, client):
    challenge = await auth_flows.log_in(client.email, role="client")

    assert read_error(await auth_flows.send_mfa_code(challenge, WRONG_CODE)) == (401, "invalid_credentials")


async def test_practitioner_cannot_get_an_emailed_code_instead_of_totp(auth_flows, practitioner):
    challenge = await auth_flows.log_in(practitioner.email)

    response = await auth_flows.answer_challenge("/auth/email/resend", challenge)

    assert read_error(response) == (401, "challenge_expired")


async def test_password_does_not_sign_in_to_the_other_role(auth_flows, client):
    assert read_error(await auth_flows.log_in(client.email, role="practitioner")) == (401, "invalid_credentials")


async def test_unknown_email_and_wrong_password_get_the_same_reply(auth_flows, practitioner):
    wrong_password = await auth_flows.log_in(practitioner.email, WRONG_PASSWORD)
    unknown_email = await auth_flows.log_in("nobody@example.com", WRONG_PASSWORD)

    assert read_error(wrong_password) == (401, "invalid_credentials")
    assert unknown_email.content == wrong_password.content


async def test_unknown_email_takes_the_same_queries_and_hashing_as_a_known_one(auth_flows, practitioner, runtime):
    async def count_work(email):
        with (
            record_statements(runtime) as statements,
            patch.object(
                bcrypt_sha256, "_calc_checksum", autospec=True, side_effect=bcrypt_sha256._calc_checksum
            ) as spy,
        ):
            await auth_flows.log_in(email, WRONG_PASSWORD)
        return {"statement_count": len(statements), "hash_count": spy.call_count}

    work = [await count_work(practitioner.email), await count_work("nobody@example.com")]

    assert work == [{"statement_count": 4, "hash_count": 1}] * 2


@pytest.mark.parametrize(("drift_steps", "expected_status"), [(-2, 401), (-1, 200), (1, 200), (2, 401)])
async def test_totp_code_may_drift_by_one_step(auth_flows, clock, practitioner, drift_steps, expected_status):
    code = pyotp.TOTP(practitioner.totp_secret).at(clock.get_current_time() + timedelta(seconds=30 * drift_steps))

    response = await auth_flows.send_mfa_code(await auth_flows.log_in(practitioner.email), code)

    assert response.status_code == expected_status


async def test_totp_code_may_hold_a_space(auth_flows, practitioner):
    code = practitioner.get_totp_code()

    response = await auth_flows.send_mfa_code(await auth_flows.log_in(practitioner.email), f"{code[:3]} {code[3:]}")

    assert response.status_code == 200


async def test_totp_code_used_twice_is_refused(auth_flows, practitioner):
    await auth_flows.sign_in(practitioner)

    response = await auth_flows.send_mfa_code(await auth_flows.log_in(practitioner.email), practitioner.get_totp_code())

    assert read_error(response) == (401, "invalid_credentials")


async def test_totp_code_sent_concurrently_is_accepted_once(auth_flows, practitioner):
    challenges = [await auth_flows.log_in(practitioner.email) for _ in range(5)]
    code = practitioner.get_totp_code()

    responses = await asyncio.gather(*(auth_flows.send_mfa_code(challenge, code) for challenge in challenges))

    assert sorted(response.status_code for response in responses) == [200, 401, 401, 401, 401]


async def test_recovery_code_signs_in_however_it_is_typed(auth_flows):
    recovery_code = (await auth_flows.enroll_practitioner())["recoveryCodes"][0]

    response = await auth_flows.send_mfa_code(await auth_flows.log_in(), recovery_code.lower().replace("-", " "))

    assert (await auth_flows.get_profile(response.json())).json()["remainingRecoveryCodeCount"] == 9


async def test_recovery_code_used_twice_is_refused(auth_flows):
    recovery_code = (await auth_flows.enroll_practitioner())["recoveryCodes"][0]

    responses = [await auth_flows.send_mfa_code(await auth_flows.log_in(), recovery_code) for _ in range(2)]

    assert [response.status_code for response in responses] == [200, 401]


async def test_challenge_token_succeeds_once(auth_flows, mailer, client):
    challenge = await auth_flows.log_in(client.email, role="client")

    responses = await asyncio.gather(*(auth_flows.send_mfa_code(challenge, mailer.get_last_code()) for _ in range(3)))

    assert sorted(response.status_code for response in responses) == [200, 401, 401]


async def test_challenge_token_expires_after_ten_minutes(auth_flows, clock, practitioner):
    challenge = await auth_flows.log_in(practitioner.email)
    clock.advance_time(minutes=10)

    response = await auth_flows.send_mfa_code(challenge, practitioner.get_totp_code())

    assert read_error(response) == (401, "challenge_expired")


async def test_challenge_token_is_not_an_access_token(auth_flows, practitioner):
    challenge = await auth_flows.log_in(practitioner.email)

    response = await auth_flows.get_profile({"accessToken": challenge.json()["challengeToken"]})

    assert read_error(response) == (401, "unauthorized")
