"""A valid payload for each socket event. An event that is missing here fails test_socket_access.py."""

from uuid import uuid4

from tests.support.practice import CONTENT_MARKER


def build_channel_payloads(link):
    channel = {"channelId": link.channel_id}
    return {
        "channel:join": channel,
        "message:send": channel | {"id": str(uuid4()), "text": CONTENT_MARKER},
        "message:read": channel | {"sequence": 1},
        "typing": channel,
    }


def build_payloads(link, caller):
    return build_channel_payloads(link) | {"token:renew": {"token": caller.access_token}}
