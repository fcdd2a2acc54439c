import asyncio
from collections import Counter
from dataclasses import replace

import pytest

from midweek.accounts.throttle import ThrottlePolicy, count_attempt, throttle_failures
from midweek.core.context import create_runtime, open_context
from midweek.core.errors import RateLimitedError
from tests.support.api import read_error
from tests.support.auth_flows import WRONG_CODE, WRONG_PASSWORD

POLICY = ThrottlePolicy("example", subject_and_ip_limit=1, subject_limit=2, ip_limit=3)


@pytest.fixture
def create_auth_flows(auth_flows, create_http_client):
    return lambda ip_address: replace(auth_flows, http_client=create_http_client(ip_address))


async def guess_passwords(auth_flows, email, guess_count):
    return [(await auth_flows.log_in(email, WRONG_PASSWORD)).status_code for _ in range(guess_count)]


async def is_attempt_allowed(runtime, subject, ip_address):
    try:
        async with open_context(runtime, ip_address) as context:
            await count_attempt(context, POLICY, subject)
    except RateLimitedError:
        return False
    return True


@pytest.mark.parametrize("is_registered", [True, False])
async def test_wrong_passwords_are_counted_although_each_is_answered_401(auth_flows, practitioner, is_registered):
    email = practitioner.email if is_registered else "nobody@example.com"

    assert await guess_passwords(auth_flows, email, 11) == [401] * 10 + [429]


async def test_throttled_sign_in_says_when_to_retry(auth_flows, clock, practitioner):
    await guess_passwords(auth_flows, practitioner.email, 10)
    clock.advance_time(minutes=5)

    response = await auth_flows.log_in(practitioner.email)

    assert (read_error(response), response.headers["Retry-After"]) == ((429, "rate_limited"), "600")


async def test_throttle_ends_with_its_window(auth_flows, clock, practitioner):
    await guess_passwords(auth_flows, practitioner.email, 11)

    clock.advance_time(minutes=15)

    assert (await auth_flows.log_in(practitioner.email)).status_code == 200


async def test_concurrent_guesses_cannot_exceed_the_limit(auth_flows, practitioner):
    responses = await asyncio.gather(*(auth_flows.log_in(practitioner.email, WRONG_PASSWORD) for _ in range(25)))

    assert Counter(response.status_code for response in responses) == {401: 10, 429: 15}


async def test_guesses_from_one_ip_address_do_not_block_the_owner(auth_flows, create_auth_flows, practitioner):
    await guess_passwords(create_auth_flows("198.51.100.1"), practitioner.email, 40)

    assert (await auth_flows.log_in(practitioner.email)).status_code == 200


async def test_guesses_from_many_addresses_block_all_but_a_signed_in_one(auth_flows, create_auth_flows, practitioner):
    await auth_flows.sign_in(practitioner)

    for index in range(3):
        await guess_passwords(create_auth_flows(f"198.51.100.{index}"), practitioner.email, 10)

    assert (await create_auth_flows("198.51.100.9").log_in(practitioner.email)).status_code == 429
    assert (await auth_flows.log_in(practitioner.email)).status_code == 200


async def test_another_account_at_the_same_address_is_not_blocked(auth_flows, practitioner):
    await guess_passwords(auth_flows, "colleague@example.com", 11)

    assert (await auth_flows.log_in(practitioner.email)).status_code == 200


async def test_successful_sign_ins_are_not_counted(auth_flows, mailer, client):
    statuses = []
    for _ in range(12):
        challenge = await auth_flows.log_in(client.email, role="client")
        statuses.append((await auth_flows.send_mfa_code(challenge, mailer.get_last_code())).status_code)

    assert statuses == [200] * 12


@pytest.mark.parametrize("wrong_code", [WRONG_CODE, "AAAAA-AAAAA"])
async def test_second_factor_guesses_are_counted_across_challenges(auth_flows, practitioner, wrong_code):
    responses = [
        await auth_flows.send_mfa_code(await auth_flows.log_in(practitioner.email), wrong_code) for _ in range(9)
    ]

    assert [response.status_code for response in responses] == [401] * 8 + [429]


async def test_sign_up_code_guesses_are_throttled(auth_flows):
    challenge = await auth_flows.sign_up()

    responses = [await auth_flows.verify_email(challenge, WRONG_CODE) for _ in range(9)]

    assert [response.status_code for response in responses] == [401] * 8 + [429]


async def test_reset_code_guesses_are_throttled(auth_flows, practitioner):
    challenge = await auth_flows.request_password_reset(practitioner.email)

    responses = [await auth_flows.reset_password(challenge, code=WRONG_CODE) for _ in range(9)]

    assert [response.status_code for response in responses] == [401] * 8 + [429]


async def test_reauthentication_guesses_are_throttled(practitioner):
    responses = [await practitioner.post("/auth/reauthenticate", json={"password": WRONG_PASSWORD}) for _ in range(11)]

    assert [response.status_code for response in responses] == [401] * 10 + [429]


async def test_mails_to_one_email_are_throttled(auth_flows, mailer):
    responses = [await auth_flows.request_password_reset() for _ in range(11)]

    assert (responses[-1].status_code, len(mailer.mails)) == (429, 10)


async def test_one_address_is_limited_across_subjects(runtime):
    results = [await is_attempt_allowed(runtime, subject, "198.51.100.1") for subject in "abcd"]

    assert results == [True, True, True, False]


async def test_successes_do_not_count_toward_the_limit_of_an_address(runtime):
    for subject in "abc":
        async with open_context(runtime, "198.51.100.1") as context, throttle_failures(context, POLICY, subject):
            pass

    assert await is_attempt_allowed(runtime, "d", "198.51.100.1")


async def test_addresses_of_one_ipv6_network_share_a_counter(runtime):
    results = [await is_attempt_allowed(runtime, "a", ip) for ip in ("2001:db8::1", "2001:db8::2", "2001:db8:1::1")]

    assert results == [True, False, True]


async def test_limit_holds_across_runtimes(runtime, settings, services, event_publisher):
    other_runtime = create_runtime(settings, services, event_publisher)

    results = [await is_attempt_allowed(each_runtime, "a", "198.51.100.1") for each_runtime in (runtime, other_runtime)]

    await other_runtime.engine.dispose()
    assert results == [True, False]
