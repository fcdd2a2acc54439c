"""Replays one client's history in time order, as the practitioner and the client would have made it."""

from collections.abc import Awaitable, Callable, Iterator
from datetime import datetime, timedelta
from functools import partial
from operator import itemgetter
from typing import Any
from uuid import uuid4
from zoneinfo import ZoneInfo

from dev.accounts import AccountSpecification
from dev.clock import override_time
from dev.seed.actor import Actor, create_actor
from dev.seed.conversation import mark_message_read, send_message
from dev.seed.sample_data import (
    SEED_TIME,
    AssignmentSample,
    ClientSample,
    MessageSample,
    ResponseSample,
    SessionSample,
    get_local_time,
)
from midweek.accounts.models import Role

Event = tuple[datetime, Callable[[], Awaitable[object]]]
Record = dict[str, Any]


class ClientHistory:
    _client: Actor
    _link_id: str

    def __init__(self, practitioner: Actor, sample: ClientSample, templates: list[Record]) -> None:
        self._practitioner = practitioner
        self._sample = sample
        self._templates_by_title = {template["title"]: template for template in templates}
        self._assignment_ids_by_title: dict[str, str] = {}
        self._response_ids_by_time: dict[datetime | None, str] = {}

    async def replay_events(self) -> None:
        for time, run_event in sorted(self._list_events(), key=itemgetter(0)):
            with override_time(min(time, SEED_TIME)):
                await run_event()

    def _list_events(self) -> Iterator[Event]:
        sample = self._sample
        yield sample.linked_at, self._create_link
        if sample.session:
            yield sample.linked_at, partial(self._schedule_sessions, sample.session)
        for assignment in sample.assignments:
            yield assignment.at, partial(self._create_assignment, assignment)
            if assignment.paused_at:
                yield assignment.paused_at, partial(self._pause_assignment, assignment)
            for response in assignment.responses:
                yield response.at, partial(self._submit_response, assignment, response)
                if response.addressed_at:
                    yield response.addressed_at, partial(self._address_help_requests, response)
        for message in sample.messages:
            yield message.at, partial(self._send_message, message)
        if sample.archived_at:
            yield sample.archived_at, partial(self._update_link, {"status": "archived"})

    async def _create_link(self) -> None:
        sample = self._sample
        self._client = await create_actor(
            self._practitioner.app,
            AccountSpecification(
                role=Role.CLIENT, email=sample.email, display_name=sample.name, time_zone=sample.time_zone
            ),
        )
        body = {"inviteeName": sample.name, "inviteeEmail": sample.email}
        invitation = await self._practitioner.send_request("POST", "/invitations", json=body)
        link = await self._client.send_request(
            "POST", "/companion/invitations/redeem", json={"code": invitation["code"]}
        )
        self._link_id = link["id"]

    async def _update_link(self, body: Record) -> None:
        await self._practitioner.send_request("PATCH", f"/links/{self._link_id}", json=body)

    async def _schedule_sessions(self, session: SessionSample) -> None:
        """Set the first session of the series that reaches `session.in_days`."""
        next_session_at = get_local_time(session.in_days, session.time)
        interval = timedelta(weeks=session.interval_weeks)
        first_session_at = next_session_at - (next_session_at - self._sample.linked_at) // interval * interval
        await self._update_link(
            {"nextSessionAt": first_session_at.isoformat(), "sessionIntervalWeeks": session.interval_weeks}
        )

    async def _create_assignment(self, assignment: AssignmentSample) -> None:
        body = {
            "linkId": self._link_id,
            "templateId": self._templates_by_title[assignment.template]["id"],
            "recurrence": "once",
            "endDate": assignment.ends_at and self._get_client_date(assignment.ends_at),
            **assignment.request,
        }
        headers = {"Idempotency-Key": str(uuid4())}
        record = await self._practitioner.send_request("POST", "/assignments", json=body, headers=headers)
        self._assignment_ids_by_title[assignment.template] = record["id"]

    async def _pause_assignment(self, assignment: AssignmentSample) -> None:
        path = f"/assignments/{self._assignment_ids_by_title[assignment.template]}"
        await self._practitioner.send_request("PATCH", path, json={"status": "paused"})

    async def _submit_response(self, assignment: AssignmentSample, response: ResponseSample) -> None:
        assignment_id = self._assignment_ids_by_title[assignment.template]
        slots = (await self._client.send_request("GET", "/companion/slots"))["items"]
        due_date = max(slot["dueDate"] for slot in slots if slot["assignmentId"] == assignment_id)
        prompts = self._templates_by_title[assignment.template]["prompts"]
        scored_answers = {
            prompt["key"]: prompt["options"][score]
            for prompt, score in zip(prompts, response.item_scores, strict=False)
        }
        record = await self._client.send_request(
            "PUT",
            f"/companion/assignments/{assignment_id}/responses/{due_date}",
            json={"answers": scored_answers | (response.model_extra or {})},
        )
        self._response_ids_by_time[response.at] = record["id"]
        if response.is_seen:
            await self._practitioner.send_request("POST", f"/responses/{record['id']}/seen")

    async def _address_help_requests(self, response: ResponseSample) -> None:
        record = await self._practitioner.send_request("GET", f"/responses/{self._response_ids_by_time[response.at]}")
        for help_request in record["helpRequests"]:
            await self._practitioner.send_request(
                "PATCH", f"/help-requests/{help_request['id']}", json={"addressed": True}
            )

    async def _send_message(self, message: MessageSample) -> None:
        is_from_client = message.sender is Role.CLIENT
        sender, recipient = (self._client, self._practitioner) if is_from_client else (self._practitioner, self._client)
        sequence = await send_message(sender, self._link_id, message, self._response_ids_by_time.get(message.quote))
        if message.is_read:
            await mark_message_read(recipient, self._link_id, sequence)

    def _get_client_date(self, time: datetime) -> str:
        return time.astimezone(ZoneInfo(self._sample.time_zone)).date().isoformat()
