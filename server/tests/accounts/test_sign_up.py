import asyncio

import pytest

from tests.support.api import read_error
from tests.support.auth_flows import EMAIL, NEW_PASSWORD, WRONG_CODE
from tests.support.database import execute_sql


async def test_practitioner_sign_up_ends_signed_in_with_an_incomplete_profile(auth_flows):
    tokens = await auth_flows.enroll_practitioner()

    profile = (await auth_flows.get_profile(tokens)).json()

    assert (profile["id"], profile["email"], profile["isProfileComplete"]) == (tokens["accountId"], EMAIL, False)


async def test_enrollment_returns_ten_distinct_recovery_codes(auth_flows):
    tokens = await auth_flows.enroll_practitioner()

    assert len(set(tokens["recoveryCodes"])) == 10


async def test_client_sign_up_completes_with_the_emailed_code(auth_flows, mailer, http_client):
    challenge = await auth_flows.sign_up(role="client")

    tokens = (await auth_flows.send_mfa_code(challenge, mailer.get_last_code())).json()

    response = await http_client.get("/companion/me", headers={"Authorization": f"Bearer {tokens['accessToken']}"})
    assert response.json()["email"] == EMAIL


async def test_no_account_exists_before_the_email_is_confirmed(auth_flows):
    await auth_flows.sign_up()

    assert read_error(await auth_flows.log_in()) == (401, "invalid_credentials")


async def test_practitioner_cannot_skip_enrollment_with_the_emailed_code(auth_flows, mailer):
    challenge = await auth_flows.sign_up()

    response = await auth_flows.send_mfa_code(challenge, mailer.get_last_code())

    assert read_error(response) == (401, "challenge_expired")


async def test_interrupted_enrollment_resumes_at_the_next_sign_in(auth_flows):
    enrollment = await auth_flows.verify_email(await auth_flows.sign_up())

    challenge = await auth_flows.log_in()
    response = await auth_flows.send_mfa_code(challenge, auth_flows.get_totp_code(challenge.json()["totpUri"]))

    assert challenge.json()["totpUri"] == enrollment.json()["totpUri"]
    assert len(response.json()["recoveryCodes"]) == 10


async def test_reply_is_alike_for_a_registered_and_an_unregistered_email(auth_flows, practitioner):
    responses = [await auth_flows.sign_up(email) for email in (practitioner.email, EMAIL)]

    replies = [(response.status_code, list(response.json()), len(response.content)) for response in responses]
    assert replies == [(200, ["challengeToken"], 64)] * 2


async def test_registered_email_gets_a_notice_instead_of_a_code(auth_flows, mailer, practitioner):
    await auth_flows.sign_up(practitioner.email)

    (mail,) = mailer.mails
    assert mail.subject == "You already have a Midweek account"
    assert not any(character.isdigit() for character in mail.body)


@pytest.mark.parametrize("code", [WRONG_CODE, "-"])
async def test_sign_up_with_a_registered_email_cannot_be_confirmed(auth_flows, practitioner, code):
    challenge = await auth_flows.sign_up(practitioner.email, NEW_PASSWORD)

    response = await auth_flows.verify_email(challenge, code)

    assert read_error(response) == (401, "invalid_credentials")


async def test_sign_up_with_a_registered_email_keeps_the_owners_password(auth_flows, practitioner):
    await auth_flows.sign_up(practitioner.email, NEW_PASSWORD)

    assert (await auth_flows.log_in(practitioner.email, NEW_PASSWORD)).status_code == 401
    assert (await auth_flows.log_in(practitioner.email)).status_code == 200


async def test_owner_can_sign_up_after_another_person_used_the_email(auth_flows):
    await auth_flows.sign_up(password=NEW_PASSWORD)

    await auth_flows.enroll_practitioner()

    assert (await auth_flows.log_in()).status_code == 200
    assert (await auth_flows.log_in(password=NEW_PASSWORD)).status_code == 401


async def test_concurrent_sign_ups_with_one_email_create_one_account(auth_flows, mailer, database_url):
    sign_ups = [(await auth_flows.sign_up(), mailer.get_last_code()) for _ in range(3)]

    responses = await asyncio.gather(*(auth_flows.verify_email(challenge, code) for challenge, code in sign_ups))

    assert sorted(response.status_code for response in responses) == [200, 401, 401]
    assert len(await execute_sql(database_url, "SELECT id FROM account")) == 1


async def test_one_email_can_have_an_account_in_each_role(auth_flows, client):
    tokens = await auth_flows.enroll_practitioner(client.email)

    assert tokens["accountId"] != str(client.id)


async def test_email_is_trimmed_and_compared_without_case(auth_flows):
    await auth_flows.enroll_practitioner("  Dana@Example.COM ")

    assert (await auth_flows.log_in("DANA@example.com")).status_code == 200


@pytest.mark.parametrize("email", ["", "dana", "dana@example", "dana@example.com\r\nBcc: eve@example.com"])
async def test_malformed_email_is_refused(auth_flows, email):
    response = await auth_flows.sign_up(email)

    assert (response.status_code, list(response.json()["fields"])) == (422, ["email"])


async def test_wrong_emailed_code_leaves_the_challenge_usable(auth_flows):
    challenge = await auth_flows.sign_up()

    responses = [await auth_flows.verify_email(challenge, WRONG_CODE), await auth_flows.verify_email(challenge)]

    assert [response.status_code for response in responses] == [401, 200]


async def test_resent_code_works_with_the_new_challenge(auth_flows):
    challenge = await auth_flows.answer_challenge("/auth/email/resend", await auth_flows.sign_up())

    assert (await auth_flows.verify_email(challenge)).status_code == 200


async def test_resend_ends_the_previous_challenge(auth_flows, mailer):
    challenge = await auth_flows.sign_up()
    code = mailer.get_last_code()

    await auth_flows.answer_challenge("/auth/email/resend", challenge)

    assert read_error(await auth_flows.verify_email(challenge, code)) == (401, "challenge_expired")


async def test_failed_resend_keeps_the_previous_challenge(auth_flows, mailer):
    challenge = await auth_flows.sign_up()
    mailer.is_available = False

    await auth_flows.answer_challenge("/auth/email/resend", challenge)

    assert (await auth_flows.verify_email(challenge)).status_code == 200


async def test_resend_for_a_registered_email_mails_no_code(auth_flows, mailer, practitioner):
    challenge = await auth_flows.sign_up(practitioner.email)

    await auth_flows.answer_challenge("/auth/email/resend", challenge)

    assert [mail.subject for mail in mailer.mails] == ["You already have a Midweek account"] * 2


async def test_unavailable_mail_server_gives_a_clear_error(auth_flows, mailer):
    mailer.is_available = False

    assert read_error(await auth_flows.sign_up()) == (503, "mail_unavailable")
