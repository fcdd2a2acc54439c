from functools import partial

from midweek.core.context import Context
from midweek.core.schemas import ApiModel
from midweek.links.access import AuthorizedLink


def emit_channel_event(context: Context, link: AuthorizedLink, event: str, payload: ApiModel) -> None:
    """After the commit, reach the sockets that joined the link's channel and all sockets of its practitioner."""
    context.run_after_commit(
        partial(
            context.event_publisher.emit_to_channel,
            link.record.chat_channel_id,
            event,
            payload.model_dump(mode="json"),
            practitioner_id=link.record.practitioner_id,
        )
    )
