"""The events that a socket can send. A handler returns its acknowledgement, which is sent after the commit."""

from collections.abc import Awaitable, Callable
from dataclasses import dataclass
from functools import partial
from typing import TypeVar
from uuid import UUID

from pydantic import ValidationError

from midweek.accounts.authentication import authenticate_access_token
from midweek.core.context import Context
from midweek.core.errors import UnauthorizedError
from midweek.core.schemas import ApiModel
from midweek.core.validation import convert_validation_errors
from midweek.links.access import AuthorizedLink, authorize_channel
from midweek.messages import read_receipts
from midweek.messages import service as messages_service
from midweek.messages.schemas import ChannelReference, MessageRead, MessageSend, TypingEvent
from midweek.realtime.connection import Connection
from midweek.realtime.rooms import get_channel_room

PayloadT = TypeVar("PayloadT", bound=ApiModel)
Acknowledgement = dict[str, object]


class TokenRenewal(ApiModel):
    token: str


@dataclass(frozen=True)
class SocketEvent:
    context: Context
    connection: Connection
    payload: object

    def parse_payload(self, model: type[PayloadT]) -> PayloadT:
        try:
            return model.model_validate(self.payload)
        except ValidationError as error:
            raise convert_validation_errors(error.errors()) from None

    async def authorize_channel(self, channel_id: UUID) -> AuthorizedLink:
        account = await authenticate_access_token(self.context, self.connection.access_token)
        return await authorize_channel(self.context, account.profile, channel_id)


async def join_channel(event: SocketEvent) -> Acknowledgement:
    request = event.parse_payload(ChannelReference)
    await event.authorize_channel(request.channel_id)
    await event.connection.enter_room(get_channel_room(request.channel_id))
    return {}


async def send_message(event: SocketEvent) -> Acknowledgement:
    request = event.parse_payload(MessageSend)
    message = await messages_service.try_send_text_message(event.context, event.connection.sender, request)
    if message is None:
        link = await event.authorize_channel(request.channel_id)
        message = await messages_service.send_message(event.context, link, request)
    return {"message": message.model_dump(mode="json")}


async def mark_messages_read(event: SocketEvent) -> Acknowledgement:
    request = event.parse_payload(MessageRead)
    link = await event.authorize_channel(request.channel_id)
    await read_receipts.mark_messages_read(event.context, link, request.sequence)
    return {}


async def relay_typing(event: SocketEvent) -> Acknowledgement:
    request = event.parse_payload(ChannelReference)
    link = await event.authorize_channel(request.channel_id)
    messages_service.check_messaging_enabled(link)
    typing = TypingEvent(channel_id=request.channel_id, link_id=link.id, sender_id=link.actor_id)
    event.context.run_after_commit(
        partial(event.connection.emit_to_others, get_channel_room(request.channel_id), "typing", typing)
    )
    return {}


async def renew_token(event: SocketEvent) -> Acknowledgement:
    request = event.parse_payload(TokenRenewal)
    account = await authenticate_access_token(event.context, request.token)
    if account.auth_session_id != event.connection.sender.auth_session_id:
        raise UnauthorizedError(f"token is not for auth session {event.connection.sender.auth_session_id}")
    event.connection.set_access_token(request.token, expires_at=account.token_expires_at, now=event.context.now)
    return {}


EventHandler = Callable[[SocketEvent], Awaitable[Acknowledgement]]

EVENT_HANDLERS: dict[str, EventHandler] = {
    "channel:join": join_channel,
    "message:send": send_message,
    "message:read": mark_messages_read,
    "typing": relay_typing,
    "token:renew": renew_token,
}
