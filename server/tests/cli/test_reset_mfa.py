from midweek.accounts.second_factor_changes import reset_mfa
from midweek.core.context import open_context
from tests.support.auth_flows import EMAIL
from tests.support.commands import run_command
from tests.support.database import execute_sql


async def run_mfa_reset(runtime, email):
    async with open_context(runtime) as context:
        await reset_mfa(context, email)


async def test_next_sign_in_enrolls_a_new_authenticator(auth_flows, environment, practitioner):
    run_command(environment, "reset-mfa", practitioner.email.upper())

    challenge = await auth_flows.log_in(practitioner.email)
    response = await auth_flows.send_mfa_code(challenge, auth_flows.get_totp_code(challenge.json()["totpUri"]))

    assert practitioner.totp_secret not in challenge.json()["totpUri"]
    assert len(response.json()["recoveryCodes"]) == 10


def test_unknown_email_is_reported(environment):
    result = run_command(environment, "reset-mfa", EMAIL)

    assert (result.returncode, result.stderr) == (1, "midweek: no practitioner has the email dana@example.com\n")


async def test_old_recovery_codes_stop_working(auth_flows, runtime):
    recovery_code = (await auth_flows.enroll_practitioner())["recoveryCodes"][0]

    await run_mfa_reset(runtime, EMAIL)

    assert (await auth_flows.send_mfa_code(await auth_flows.log_in(), recovery_code)).status_code == 401


async def test_every_device_is_signed_out(practitioner, runtime):
    await run_mfa_reset(runtime, practitioner.email)

    assert (await practitioner.get("/me")).status_code == 401


async def test_reset_is_audited(database_url, practitioner, runtime):
    await run_mfa_reset(runtime, practitioner.email)

    rows = await execute_sql(database_url, "SELECT actor_id FROM audit_event WHERE action = 'reset_mfa'")

    assert [row["actor_id"] for row in rows] == [practitioner.id]
