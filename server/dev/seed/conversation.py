"""Messages, which have socket events instead of routes, so the seed calls their service."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from typing import Any
from uuid import UUID, uuid4

from dev.seed.actor import LOOPBACK_ADDRESS, Actor
from dev.seed.sample_data import MessageSample
from dev.seed.sample_files import create_sample_files
from midweek.accounts.authentication import authenticate_access_token
from midweek.core.context import Context, open_context
from midweek.links.access import AuthorizedLink, authorize_link
from midweek.messages import read_receipts, service
from midweek.messages.schemas import MessageSend


async def send_message(sender: Actor, link_id: str, sample: MessageSample, response_id: str | None) -> int:
    """Return the message's sequence."""
    fields: dict[str, Any] = {"id": uuid4(), "text": sample.text, "response_id": response_id}
    if sample.file:
        file = create_sample_files()[sample.file]
        record = await sender.send_request("POST", f"/links/{link_id}/files", files={"file": (file.name, file.content)})
        fields["attachment_key"] = record["storageKey"]
    async with _open_link(sender, link_id) as (context, link):
        request = MessageSend(channel_id=link.record.chat_channel_id, **fields)
        return (await service.send_message(context, link, request)).sequence


async def mark_message_read(reader: Actor, link_id: str, sequence: int) -> None:
    async with _open_link(reader, link_id) as (context, link):
        await read_receipts.mark_messages_read(context, link, sequence)


@asynccontextmanager
async def _open_link(actor: Actor, link_id: str) -> AsyncIterator[tuple[Context, AuthorizedLink]]:
    async with open_context(actor.runtime, LOOPBACK_ADDRESS) as context:
        account = await authenticate_access_token(context, actor.access_token)
        yield context, await authorize_link(context, account.profile, UUID(link_id))
