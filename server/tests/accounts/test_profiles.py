import json

import pytest

from tests.support.api import JSON_HEADERS


async def test_profile_step_completes_the_profile(create_practitioner):
    practitioner = await create_practitioner(display_name="", credential=None)

    await practitioner.patch(
        "/me", json={"displayName": " Dr. Chen ", "credential": "coach", "timeZone": "Asia/Kolkata"}
    )

    profile = (await practitioner.get("/me")).json()
    expected = {"displayName": "Dr. Chen", "credential": "coach", "timeZone": "Asia/Kolkata", "isProfileComplete": True}
    assert {name: profile[name] for name in expected} == expected


async def test_update_changes_only_the_given_fields(create_practitioner):
    practitioner = await create_practitioner(availability_note="Weekdays, 9 to 5")
    profile = (await practitioner.get("/me")).json()

    response = await practitioner.patch("/me", json={"messagingEnabled": False, "displayName": None})

    assert response.json() == profile | {"messagingEnabled": False}


@pytest.mark.parametrize("note", [None, "  "])
async def test_null_or_blank_availability_note_removes_it(create_practitioner, note):
    practitioner = await create_practitioner(availability_note="Weekdays, 9 to 5")

    response = await practitioner.patch("/me", json={"availabilityNote": note})

    assert response.json()["availabilityNote"] is None


async def test_display_name_limit_counts_code_points(practitioner):
    response = await practitioner.patch("/me", json={"displayName": "🌱" * 60})

    assert response.json()["displayName"] == "🌱" * 60


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("displayName", "  "),
        ("displayName", "x" * 61),
        ("displayName", "two\nlines"),
        ("availabilityNote", "nul\x00"),
        ("availabilityNote", "lone \ud800 surrogate"),
        ("availabilityNote", "x" * 501),
        ("credential", "doctor"),
        ("timeZone", "../../etc/passwd"),
        ("autoLockMinutes", 0),
        ("autoLockMinutes", 16),
    ],
    ids=lambda value: ascii(value)[:20],
)
async def test_invalid_field_is_named_and_changes_nothing(practitioner, name, value):
    body = json.dumps({"messagingEnabled": False, name: value})

    response = await practitioner.patch("/me", content=body, headers=JSON_HEADERS)

    assert (response.status_code, list(response.json()["fields"])) == (422, [name])
    assert (await practitioner.get("/me")).json()["messagingEnabled"] is True


async def test_client_updates_the_name_and_time_zone(client):
    await client.patch("/companion/me", json={"displayName": "Maya O.", "timeZone": "Pacific/Auckland"})

    profile = (await client.get("/companion/me")).json()

    assert (profile["displayName"], profile["timeZone"]) == ("Maya O.", "Pacific/Auckland")
