from uuid import UUID, uuid4

import pytest

from midweek.accounts.models import Client
from midweek.core.context import open_context
from midweek.links.access import authorize_link
from midweek.messages.schemas import MessageSend
from midweek.messages.service import send_message
from tests.support.api import list_items
from tests.support.care import GRATITUDE_JOURNAL
from tests.support.database import record_statements


async def send_client_message(runtime, link):
    async with open_context(runtime) as context:
        client = await context.db_session.get(Client, link.client.id)
        authorized_link = await authorize_link(context, client, UUID(link.id))
        await send_message(context, authorized_link, MessageSend(id=uuid4(), channel_id=link.channel_id, text="Hello"))


async def list_names(practitioner):
    return [item["displayName"] for item in await list_items(practitioner, "/clients")]


async def test_new_practitioner_has_no_clients(practitioner):
    assert (await practitioner.get("/clients")).json() == {"items": [], "nextCursor": None}


async def test_clients_come_in_triage_order_each_once(practitioner, create_link, runtime, clock):
    await (await create_link("Tomorrow")).update_fields(nextSessionAt="2027-01-14T09:00:00-05:00")
    await (await create_link("Afternoon")).update_fields(nextSessionAt="2027-01-13T23:00:00-05:00")
    await (await create_link("Morning")).update_fields(nextSessionAt="2027-01-13T09:00:00-05:00")
    await send_client_message(runtime, await create_link("Message"))
    await (await create_link("Older request")).submit_check_in(need_help="Help")
    clock.advance_time(minutes=1)
    await (await create_link("Newer request")).submit_check_in(need_help="Help")
    clock.advance_time(minutes=1)
    self_harm_link = await create_link("Self-harm item")
    await self_harm_link.answer_measure("PHQ-9", 0, item_9="Several days")
    await self_harm_link.update_fields(nextSessionAt="2027-01-13T12:00:00-05:00")

    clients = await list_items(practitioner, "/clients")

    assert [(item["displayName"], item["section"]) for item in clients] == [
        ("Self-harm item", "attention"),
        ("Older request", "attention"),
        ("Newer request", "attention"),
        ("Message", "attention"),
        ("Morning", "today"),
        ("Afternoon", "today"),
        ("Tomorrow", "all"),
    ]


async def test_names_sort_without_case_and_accents(practitioner, create_link):
    for name in ("Zoe", "Élodie", "de Vries", "Eva"):
        await create_link(name)

    assert await list_names(practitioner) == ["de Vries", "Élodie", "Eva", "Zoe"]


async def test_clients_with_the_same_name_are_both_listed(practitioner, create_link):
    await create_link("Sam")
    await create_link("Sam")

    assert await list_names(practitioner) == ["Sam", "Sam"]


async def test_mood_compares_the_last_seven_days_with_the_seven_before(link):
    assignment = await link.assign_template(startDate="2026-12-30")
    for due_date, mood in {"2026-12-30": 10, "2026-12-31": 5, "2027-01-06": 6, "2027-01-07": 6}.items():
        await link.submit_answers(assignment, {"mood": mood}, due_date)

    summary = await link.get_summary()

    assert (summary["averageMood"], summary["moodTrend"]) == (6, "up")


async def test_responses_count_from_the_creation_of_the_link_before_a_first_session(link):
    await link.submit_check_in()

    assert (await link.get_summary())["responseCountSinceLastSession"] == 1


async def test_responses_count_from_the_last_session(link, clock):
    await link.update_fields(nextSessionAt="2027-01-13T14:00:00-05:00")
    await link.submit_check_in()
    clock.advance_time(days=1)
    await link.submit_check_in()

    assert (await link.get_summary())["responseCountSinceLastSession"] == 1


async def test_response_count_restarts_when_a_session_has_passed(link, clock):
    await link.update_fields(nextSessionAt="2027-01-13T14:00:00-05:00")
    await link.submit_check_in()

    clock.advance_time(days=1)

    assert (await link.get_summary())["responseCountSinceLastSession"] == 0


async def test_response_after_a_session_counts_once_its_day_has_ended(link, clock):
    await link.update_fields(nextSessionAt="2027-01-13T14:00:00-05:00")
    await link.submit_check_in()
    clock.advance_time(hours=6)
    await link.submit_check_in()

    clock.advance_time(days=1)

    assert (await link.get_summary())["responseCountSinceLastSession"] == 1


async def test_last_activity_is_the_later_of_a_response_and_a_message(link, runtime, clock):
    await link.submit_check_in()
    clock.advance_time(hours=1)
    await send_client_message(runtime, link)

    assert (await link.get_summary())["lastActivityAt"] == "2027-01-13T16:00:00Z"


@pytest.mark.parametrize(("day_count", "expected"), [(4, None), (5, 5), (40, 40)])
async def test_days_without_check_in_count_from_the_last_response(link, clock, day_count, expected):
    await link.submit_answers(await link.assign_template(startDate="2027-01-01"), {"mood": 5})

    clock.advance_time(days=day_count)

    assert (await link.get_summary())["daysWithoutCheckIn"] == expected


@pytest.mark.parametrize(("start_date", "expected"), [("2027-01-09", None), ("2027-01-07", 6)])
async def test_days_without_any_response_count_from_the_start_of_the_assignment(link, start_date, expected):
    await link.assign_template(GRATITUDE_JOURNAL, "once", startDate=start_date)

    assert (await link.get_summary())["daysWithoutCheckIn"] == expected


async def test_client_with_no_due_slot_has_no_days_without_check_in(link, clock):
    await link.submit_answers(await link.assign_template(recurrence="weekly", intervalWeeks=2), {"mood": 5})

    clock.advance_time(days=10)

    assert (await link.get_summary())["daysWithoutCheckIn"] is None


@pytest.mark.parametrize("path", ["/clients", "/links/{link_id}/overview"])
async def test_query_count_is_the_same_for_1_client_as_for_20(link, create_link, runtime, clock, path):
    async def count_queries():
        with record_statements(runtime) as statements:
            response = await link.practitioner.get(path.format(link_id=link.id))
        assert response.status_code == 200
        return len(statements)

    await link.submit_check_in()
    single_client_count = await count_queries()
    for _ in range(19):
        other_link = await create_link()
        await other_link.submit_answers(await other_link.assign_template(), {"mood": 5, "need_help": "Help"})
        await link.submit_check_in(reflection="Rain", need_help="Help")
    clock.advance_time(days=6)

    assert await count_queries() == single_client_count


async def test_replaced_response_counts_once(link):
    assignment = await link.assign_template()
    await link.submit_answers(assignment, {"mood": 3})

    await link.submit_answers(assignment, {"mood": 4})

    assert (await link.get_summary())["responseCountSinceLastSession"] == 1
