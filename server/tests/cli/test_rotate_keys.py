import base64
from unittest.mock import patch

import pytest
from pydantic import SecretBytes

from midweek.core.context import create_runtime
from midweek.core.key_rotation import reencrypt_columns
from tests.support.commands import generate_encryption_key, run_command
from tests.support.database import execute_sql

NEW_KEY = generate_encryption_key()


@pytest.fixture
async def create_runtime_with_keys(settings, services, event_publisher):
    runtimes = []

    def create_tracked_runtime(*encoded_keys):
        keys = [SecretBytes(base64.b64decode(key)) for key in encoded_keys]
        runtimes.append(
            create_runtime(settings.model_copy(update={"encryption_keys": keys}), services, event_publisher)
        )
        return runtimes[-1]

    yield create_tracked_runtime
    for runtime in runtimes:
        await runtime.engine.dispose()


async def count_notes_under_current_key(runtime):
    rows = await execute_sql(runtime.settings.database_url, "SELECT availability_note FROM practitioner")
    return sum(runtime.keyring.uses_current_key(row["availability_note"]) for row in rows)


async def test_old_key_can_be_removed_after_the_rotation(
    app, auth_flows, create_practitioner, create_runtime_with_keys, environment
):
    practitioner = await create_practitioner(availability_note="Weekdays, 9 to 5")

    result = run_command(
        environment | {"ENCRYPTION_KEYS": f"{NEW_KEY}, {environment['ENCRYPTION_KEYS']}"}, "rotate-keys"
    )

    app.state.runtime = create_runtime_with_keys(NEW_KEY)
    profile = await auth_flows.get_profile(await auth_flows.sign_in(practitioner))
    assert result.returncode == 0
    assert profile.json()["availabilityNote"] == "Weekdays, 9 to 5"


async def test_missing_old_key_is_reported(environment, practitioner, runtime):
    result = run_command(environment | {"ENCRYPTION_KEYS": NEW_KEY}, "rotate-keys")

    key_id = runtime.keyring.current_key_id.hex()
    assert (result.returncode, result.stderr) == (1, f"midweek: ENCRYPTION_KEYS has no key with id {key_id}\n")


async def test_rerun_completes_an_interrupted_rotation(create_practitioner, create_runtime_with_keys, environment):
    for index in range(5):
        await create_practitioner(availability_note=f"note {index}")
    runtime = create_runtime_with_keys(NEW_KEY, environment["ENCRYPTION_KEYS"])
    encrypt = runtime.keyring.encrypt
    notes = []

    def encrypt_until_fourth_note(plaintext):
        if plaintext.startswith(b"note"):
            notes.append(plaintext)
        if len(notes) == 4:
            raise InterruptedError
        return encrypt(plaintext)

    with patch.object(runtime.keyring, "encrypt", encrypt_until_fourth_note), pytest.raises(InterruptedError):
        await reencrypt_columns(runtime, batch_size=2)
    count_after_interruption = await count_notes_under_current_key(runtime)
    await reencrypt_columns(runtime, batch_size=2)

    assert (count_after_interruption, await count_notes_under_current_key(runtime)) == (2, 5)


async def test_second_rotation_changes_nothing(create_runtime_with_keys, environment, practitioner):
    runtime = create_runtime_with_keys(NEW_KEY, environment["ENCRYPTION_KEYS"])

    first_count, second_count = await reencrypt_columns(runtime), await reencrypt_columns(runtime)

    assert first_count > 0
    assert second_count == 0
