"""A practice with one record of each kind. Its private values hold markers that a search for leaks can find."""

from dataclasses import dataclass
from functools import partial
from uuid import uuid4

import pytest

from midweek.accounts.models import Role
from tests.support.accounts import Actor, create_actor, register_push_token
from tests.support.api import list_items, read_json
from tests.support.auth_flows import AuthFlows
from tests.support.care import Link, link_accounts
from tests.support.files import PDF_CONTENT, upload_file

# Names and emails are readable in the database; content is encrypted.
NAME_MARKER = "qzxname"
CONTENT_MARKER = "qzxcontent"

FILE_NAME = f"{CONTENT_MARKER}.pdf"
FILE_CONTENT = PDF_CONTENT + CONTENT_MARKER.encode()
TEMPLATE_CONTENT = {
    "title": "Evening notes",
    "category": "other",
    "modality": "general",
    "prompts": [
        {"key": "mood", "type": "mood_scale", "label": "Mood", "required": False},
        {"key": "notes", "type": "text", "label": "Notes", "required": False},
        {"key": "help", "type": "need_help", "label": "Help", "required": False},
    ],
}


def generate_email():
    return f"{NAME_MARKER}-{uuid4().hex[:8]}@example.com"


def build_answers(mood):
    return {"mood": mood, "notes": f"{CONTENT_MARKER} notes", "help": f"{CONTENT_MARKER} help"}


async def create_marked_actor(auth_flows, runtime, role):
    return await create_actor(runtime, auth_flows.http_client, role, email=generate_email(), display_name=NAME_MARKER)


@dataclass(frozen=True)
class Practice:
    auth_flows: AuthFlows
    link: Link
    record_ids: dict[str, str]
    """Keyed by the name of the path parameter."""
    other_practitioner: Actor
    """Has a link of their own to the same client."""
    other_client: Actor
    """Has a link of their own to the same practitioner."""

    def get_party(self, role):
        return self.link.practitioner if role is Role.PRACTITIONER else self.link.client

    def get_unrelated_account(self, role):
        return self.other_practitioner if role is Role.PRACTITIONER else self.other_client

    async def create_account(self, role):
        return await create_marked_actor(self.auth_flows, self.link.client.runtime, role)


async def create_practice(auth_flows, runtime):
    create_account = partial(create_marked_actor, auth_flows, runtime)
    practitioner, client = await create_account(Role.PRACTITIONER), await create_account(Role.CLIENT)
    other_practitioner, other_client = await create_account(Role.PRACTITIONER), await create_account(Role.CLIENT)
    await link_accounts(other_practitioner, client, NAME_MARKER)
    await link_accounts(practitioner, other_client, NAME_MARKER)
    link = await link_accounts(practitioner, client, NAME_MARKER)
    await register_push_token(practitioner)
    return Practice(auth_flows, link, await _create_records(link), other_practitioner, other_client)


async def _create_records(link):
    """The assignment has one answered slot, yesterday's, and one due slot."""
    read_json(await link.practitioner.post("/templates", json=TEMPLATE_CONTENT))
    yesterday = (await link.get_overview())["dailyMoods"][-2]["date"]
    assignment = await link.assign_template(TEMPLATE_CONTENT["title"], startDate=yesterday, note=CONTENT_MARKER)
    response = await link.submit_answers(assignment, build_answers(mood=4))
    (help_request,) = (await link.get_overview())["helpRequests"]
    (notification,) = await list_items(link.practitioner, "/notifications")
    shared_file = await upload_file(link.client, link, FILE_NAME, FILE_CONTENT)
    return {
        "link_id": link.id,
        "channel_id": link.channel_id,
        "template_id": assignment["templateId"],
        "assignment_id": assignment["id"],
        "response_id": response["id"],
        "help_request_id": help_request["id"],
        "notification_id": notification["id"],
        "file_id": shared_file["id"],
    }


@pytest.fixture
async def practice(auth_flows, runtime):
    return await create_practice(auth_flows, runtime)
