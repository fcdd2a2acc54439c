import pytest

from tests.support.api import read_error
from tests.support.auth_flows import EMAIL, NEW_PASSWORD, WRONG_CODE


async def reset_practitioner_password(auth_flows, practitioner):
    challenge = await auth_flows.request_password_reset(practitioner.email)
    return await auth_flows.reset_password(challenge, second_factor_code=practitioner.get_totp_code())


async def test_reset_replaces_the_password(auth_flows, practitioner):
    response = await reset_practitioner_password(auth_flows, practitioner)

    assert response.status_code == 204
    assert (await auth_flows.log_in(practitioner.email)).status_code == 401
    assert (await auth_flows.log_in(practitioner.email, NEW_PASSWORD)).status_code == 200


async def test_reset_ends_every_auth_session(auth_flows, practitioner):
    await reset_practitioner_password(auth_flows, practitioner)

    assert (await practitioner.get("/me")).status_code == 401


async def test_reset_disconnects_every_socket(auth_flows, event_publisher, practitioner):
    await reset_practitioner_password(auth_flows, practitioner)

    assert event_publisher.disconnected_auth_session_ids == [practitioner.auth_session_id]


async def test_reset_ends_a_sign_in_that_used_the_old_password(auth_flows, clock, practitioner):
    challenge = await auth_flows.log_in(practitioner.email)
    await reset_practitioner_password(auth_flows, practitioner)
    clock.advance_time(seconds=30)

    response = await auth_flows.send_mfa_code(challenge, practitioner.get_totp_code())

    assert read_error(response) == (401, "challenge_expired")


@pytest.mark.parametrize("second_factor_code", [None, "", WRONG_CODE])
async def test_practitioner_needs_a_second_factor(auth_flows, practitioner, second_factor_code):
    challenge = await auth_flows.request_password_reset(practitioner.email)

    response = await auth_flows.reset_password(challenge, second_factor_code=second_factor_code)

    assert read_error(response) == (401, "invalid_credentials")


async def test_practitioner_needs_the_emailed_code(auth_flows, practitioner):
    challenge = await auth_flows.request_password_reset(practitioner.email)

    response = await auth_flows.reset_password(
        challenge, code=WRONG_CODE, second_factor_code=practitioner.get_totp_code()
    )

    assert read_error(response) == (401, "invalid_credentials")


async def test_recovery_code_serves_as_the_second_factor(auth_flows):
    recovery_code = (await auth_flows.enroll_practitioner())["recoveryCodes"][0]
    challenge = await auth_flows.request_password_reset()

    assert (await auth_flows.reset_password(challenge, second_factor_code=recovery_code)).status_code == 204


async def test_client_needs_only_the_emailed_code(auth_flows, client):
    challenge = await auth_flows.request_password_reset(client.email, "client")

    assert (await auth_flows.reset_password(challenge)).status_code == 204


async def test_reset_before_enrollment_needs_no_second_factor_and_replaces_the_secret(auth_flows):
    enrollment = await auth_flows.verify_email(await auth_flows.sign_up())

    await auth_flows.reset_password(await auth_flows.request_password_reset())

    challenge = await auth_flows.log_in(password=NEW_PASSWORD)
    assert challenge.json()["totpUri"] != enrollment.json()["totpUri"]


async def test_common_password_is_refused_without_consuming_the_codes(auth_flows, practitioner):
    challenge = await auth_flows.request_password_reset(practitioner.email)
    totp_code = practitioner.get_totp_code()

    refusal = await auth_flows.reset_password(challenge, second_factor_code=totp_code, password="password1234")
    retry = await auth_flows.reset_password(challenge, second_factor_code=totp_code)

    assert (read_error(refusal), retry.status_code) == ((422, "password_too_common"), 204)


async def test_replies_do_not_reveal_whether_an_email_is_registered(auth_flows, practitioner):
    async def get_replies(email):
        challenge = await auth_flows.request_password_reset(email)
        refusal = await auth_flows.reset_password(challenge, code=WRONG_CODE)
        return challenge.status_code, len(challenge.content), refusal.status_code, refusal.content

    assert await get_replies(practitioner.email) == await get_replies(EMAIL)


async def test_mail_failure_does_not_reveal_whether_an_email_is_registered(auth_flows, mailer, practitioner):
    mailer.is_available = False

    errors = [read_error(await auth_flows.request_password_reset(email)) for email in (practitioner.email, EMAIL)]

    assert errors == [(503, "mail_unavailable")] * 2


async def test_reset_challenge_does_not_sign_in(auth_flows, mailer, client):
    challenge = await auth_flows.request_password_reset(client.email, "client")

    assert read_error(await auth_flows.send_mfa_code(challenge, mailer.get_last_code())) == (401, "challenge_expired")
