from tests.support.api import read_error
from tests.support.auth_flows import NEW_PASSWORD, WRONG_CODE


async def post_reauthenticated(actor, path, **fields):
    return await actor.post(path, json=fields, headers=await actor.get_reauthentication_headers())


async def confirm_authenticator(actor, enrollment, code):
    body = {"challengeToken": enrollment["challengeToken"], "code": code}
    return await actor.post("/auth/authenticator/confirm", json=body)


async def get_sign_in_status(auth_flows, practitioner, code):
    return (await auth_flows.send_mfa_code(await auth_flows.log_in(practitioner.email), code)).status_code


async def test_password_change_replaces_the_password(auth_flows, practitioner):
    await post_reauthenticated(practitioner, "/auth/password/change", newPassword=NEW_PASSWORD)

    assert (await auth_flows.log_in(practitioner.email)).status_code == 401
    assert (await auth_flows.log_in(practitioner.email, NEW_PASSWORD)).status_code == 200


async def test_password_change_signs_out_only_the_other_devices(auth_flows, practitioner):
    other_device = await auth_flows.sign_in(practitioner)

    await post_reauthenticated(practitioner, "/auth/password/change", newPassword=NEW_PASSWORD)

    assert (await auth_flows.get_profile(other_device)).status_code == 401
    assert (await practitioner.get("/me")).status_code == 200


async def test_password_change_refuses_a_common_password(practitioner):
    response = await post_reauthenticated(practitioner, "/auth/password/change", newPassword="password1234")

    assert read_error(response) == (422, "password_too_common")


async def test_new_recovery_codes_replace_the_old_ones(auth_flows, practitioner):
    old_codes = (await post_reauthenticated(practitioner, "/auth/recovery-codes")).json()["recoveryCodes"]

    new_codes = (await post_reauthenticated(practitioner, "/auth/recovery-codes")).json()["recoveryCodes"]

    assert await get_sign_in_status(auth_flows, practitioner, old_codes[0]) == 401
    assert await get_sign_in_status(auth_flows, practitioner, new_codes[0]) == 200


async def test_client_has_no_recovery_codes(client):
    assert read_error(await post_reauthenticated(client, "/auth/recovery-codes")) == (403, "forbidden")


async def test_confirmed_authenticator_replaces_the_old_one(auth_flows, clock, practitioner):
    enrollment = (await post_reauthenticated(practitioner, "/auth/authenticator")).json()

    await confirm_authenticator(practitioner, enrollment, auth_flows.get_totp_code(enrollment["totpUri"]))

    clock.advance_time(seconds=30)
    assert await get_sign_in_status(auth_flows, practitioner, practitioner.get_totp_code()) == 401
    assert await get_sign_in_status(auth_flows, practitioner, auth_flows.get_totp_code(enrollment["totpUri"])) == 200


async def test_old_authenticator_works_until_the_new_one_is_confirmed(auth_flows, practitioner):
    enrollment = (await post_reauthenticated(practitioner, "/auth/authenticator")).json()

    response = await confirm_authenticator(practitioner, enrollment, WRONG_CODE)

    assert read_error(response) == (401, "invalid_credentials")
    assert await get_sign_in_status(auth_flows, practitioner, practitioner.get_totp_code()) == 200


async def test_another_practitioner_cannot_confirm_the_replacement(auth_flows, practitioner, create_practitioner):
    enrollment = (await post_reauthenticated(practitioner, "/auth/authenticator")).json()
    code = auth_flows.get_totp_code(enrollment["totpUri"])

    response = await confirm_authenticator(await create_practitioner(), enrollment, code)

    assert read_error(response) == (401, "challenge_expired")
