from datetime import UTC, datetime

import pytest

from tests.support.api import read_error


async def test_renamed_client_appears_under_the_new_name(link):
    await link.update_fields(displayName=" Maya O. ")

    assert (await link.get_summary())["displayName"] == "Maya O."


async def test_update_leaves_omitted_fields_unchanged(link):
    await link.update_fields(nextSessionAt="2027-01-19T14:00:00-05:00", sessionIntervalWeeks=2)

    detail = await link.update_fields(messagingEnabled=False)

    assert (detail["nextSessionAt"], detail["sessionIntervalWeeks"]) == ("2027-01-19T19:00:00Z", 2)


async def test_weekly_2_pm_session_stays_at_2_pm_across_a_dst_change(link, clock):
    await link.update_fields(nextSessionAt="2027-03-09T14:00:00-05:00", sessionIntervalWeeks=1)

    clock.set_time(datetime(2027, 3, 10, 12, tzinfo=UTC))

    detail = await link.get_detail()
    assert datetime.fromisoformat(detail["nextSessionAt"]) == datetime.fromisoformat("2027-03-16T14:00:00-04:00")


async def test_session_day_ends_in_the_time_zone_of_the_practitioner(create_link, clock):
    link = await create_link(time_zone="Asia/Tokyo")
    await link.update_fields(nextSessionAt="2027-01-13T09:00:00-05:00")

    clock.set_time(datetime(2027, 1, 14, 4, 59, tzinfo=UTC))

    assert (await link.get_detail())["lastSessionAt"] is None


async def test_moved_occurrence_keeps_its_series(link, clock):
    await link.update_fields(nextSessionAt="2027-01-19T14:00:00-05:00", sessionIntervalWeeks=1)
    await link.update_fields(
        nextSessionAt="2027-01-20T09:00:00-05:00", sessionIntervalWeeks=1, sessionEditScope="occurrence"
    )

    clock.advance_time(days=8)

    detail = await link.get_detail()
    assert (detail["lastSessionAt"], detail["nextSessionAt"]) == ("2027-01-20T14:00:00Z", "2027-01-26T19:00:00Z")


async def test_removing_the_next_session_ends_its_series(link):
    await link.update_fields(nextSessionAt="2027-01-19T14:00:00-05:00", sessionIntervalWeeks=1)

    detail = await link.update_fields(nextSessionAt=None)

    assert (detail["nextSessionAt"], detail["sessionIntervalWeeks"]) == (None, None)


async def test_series_that_began_long_ago_continues_with_its_next_occurrence(link):
    detail = await link.update_fields(nextSessionAt="2000-01-04T14:00:00-05:00", sessionIntervalWeeks=1)

    assert detail["nextSessionAt"] == "2027-01-19T19:00:00Z"


@pytest.mark.parametrize(
    ("fields", "expected_field"),
    [
        ({"nextSessionAt": "2027-01-19T14:00:00"}, "nextSessionAt"),
        ({"nextSessionAt": "0001-01-01T00:00:00+14:00"}, "nextSessionAt"),
        ({"nextSessionAt": "9999-12-31T23:59:59-12:00"}, "nextSessionAt"),
        ({"sessionIntervalWeeks": 1}, "sessionIntervalWeeks"),
        ({"nextSessionAt": "2027-01-19T14:00:00Z", "sessionIntervalWeeks": 0}, "sessionIntervalWeeks"),
        ({"displayName": " "}, "displayName"),
        ({"displayName": "x" * 61}, "displayName"),
        ({"status": "deleted"}, "status"),
    ],
)
async def test_invalid_update_names_the_field_and_changes_nothing(link, fields, expected_field):
    detail = await link.get_detail()

    response = await link.practitioner.patch(f"/links/{link.id}", json={"messagingEnabled": False, **fields})

    assert read_error(response) == (422, "validation_failed")
    assert list(response.json()["fields"]) == [expected_field]
    assert await link.get_detail() == detail
