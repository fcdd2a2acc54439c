"""Links, assignments and responses, created through the API."""

from dataclasses import dataclass
from datetime import date, timedelta
from uuid import uuid4

import pytest

from tests.support.accounts import Actor
from tests.support.api import list_items, read_json

DAILY_MOOD = "Daily mood check-in"
GRATITUDE_JOURNAL = "Gratitude journal"
MEASURE_OPTIONS = ["Not at all", "Several days", "More than half the days", "Nearly every day"]
MEASURE_ITEM_COUNTS = {"PHQ-9": 9, "GAD-7": 7}


def list_dates(first_date, day_count):
    return [str(date.fromisoformat(first_date) + timedelta(days=offset)) for offset in range(day_count)]


def build_measure_answers(title, total):
    """Return answers that score `total`, filling the items in order."""
    return {
        f"item_{index + 1}": MEASURE_OPTIONS[min(max(total - 3 * index, 0), 3)]
        for index in range(MEASURE_ITEM_COUNTS[title])
    }


async def get_template(practitioner, title):
    return next(template for template in await list_items(practitioner, "/templates") if template["title"] == title)


async def post_client_invitation(client, email):
    return await client.post("/companion/invitations", json={"inviteeEmail": email})


async def post_practitioner_invitation(practitioner, email, name="Maya O."):
    return await practitioner.post("/invitations", json={"inviteeName": name, "inviteeEmail": email})


async def redeem_code(client, code):
    return await client.post("/companion/invitations/redeem", json={"code": code})


async def post_assignment(practitioner, body, *, idempotency_key=None):
    return await practitioner.post(
        "/assignments", json=body, headers={"Idempotency-Key": idempotency_key or str(uuid4())}
    )


@dataclass(frozen=True)
class Link:
    """An active link and its two parties. Keyword arguments are fields of the API."""

    id: str
    channel_id: str
    practitioner: Actor
    client: Actor

    async def update_fields(self, **fields):
        return read_json(await self.practitioner.patch(f"/links/{self.id}", json=fields))

    async def get_detail(self):
        return read_json(await self.practitioner.get(f"/links/{self.id}"))

    async def get_summary(self):
        """Return this link's item of the client list."""
        return next(item for item in await list_items(self.practitioner, "/clients") if item["linkId"] == self.id)

    async def get_overview(self, **params):
        return read_json(await self.practitioner.get(f"/links/{self.id}/overview", params=params))

    async def build_assignment_body(self, title=DAILY_MOOD, recurrence="daily", **fields):
        template = await get_template(self.practitioner, title)
        return {"linkId": self.id, "templateId": template["id"], "recurrence": recurrence, **fields}

    async def assign_template(self, title=DAILY_MOOD, recurrence="daily", **fields):
        body = await self.build_assignment_body(title, recurrence, **fields)
        return read_json(await post_assignment(self.practitioner, body))

    async def update_assignment(self, assignment, **fields):
        return read_json(await self.practitioner.patch(f"/assignments/{assignment['id']}", json=fields))

    async def list_assignments(self):
        return await list_items(self.practitioner, f"/links/{self.id}/assignments")

    async def get_slot_statuses(self, assignment, **params):
        slots = await list_items(self.practitioner, f"/assignments/{assignment['id']}/slots", **params)
        return {slot["dueDate"]: slot["status"] for slot in slots}

    async def put_response(self, assignment, answers, due_date=None):
        """Send `answers` for `due_date`, by default the first slot, and return the HTTP response."""
        path = f"/companion/assignments/{assignment['id']}/responses/{due_date or assignment['startDate']}"
        return await self.client.put(path, json={"answers": answers})

    async def submit_answers(self, assignment, answers, due_date=None):
        return read_json(await self.put_response(assignment, answers, due_date))

    async def submit_check_in(self, **answers):
        """Send the daily mood check-in once, and answer it today."""
        return await self.submit_answers(await self.assign_template(DAILY_MOOD, "once"), {"mood": 5} | answers)

    async def answer_measure(self, title, total, **answers):
        return await self.submit_answers(
            await self.assign_template(title, "once"), build_measure_answers(title, total) | answers
        )

    async def list_responses(self):
        return await list_items(self.practitioner, f"/links/{self.id}/responses")


async def link_accounts(practitioner, client, name="Maya Okafor"):
    invitation = read_json(await post_practitioner_invitation(practitioner, client.email, name))
    link = read_json(await redeem_code(client, invitation["code"]))
    return Link(link["id"], link["chatChannelId"], practitioner, client)


@pytest.fixture
async def link(practitioner, client):
    return await link_accounts(practitioner, client)


@pytest.fixture
def create_link(practitioner, create_client):
    """Link a new client to `practitioner`."""

    async def link_new_client(name="Daniel Reyes", **profile_fields):
        return await link_accounts(practitioner, await create_client(**profile_fields), name)

    return link_new_client
