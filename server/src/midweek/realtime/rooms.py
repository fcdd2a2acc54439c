"""Socket.IO room names."""

from uuid import UUID

AUTH_SESSION_ROOM_PREFIX = "auth_session:"


def get_account_room(account_id: UUID) -> str:
    return f"account:{account_id}"


def get_auth_session_room(auth_session_id: UUID) -> str:
    return f"{AUTH_SESSION_ROOM_PREFIX}{auth_session_id}"


def get_channel_room(channel_id: UUID) -> str:
    return f"channel:{channel_id}"
